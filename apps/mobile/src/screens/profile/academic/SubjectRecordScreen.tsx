import {
  assessmentKinds,
  averageScore,
  hasPassed,
  type InputOf,
  type SignedScore,
  weightsIn,
} from '@pesantren/contract';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Pill } from '../../../components/Badges';
import { Card, Rows, Section } from '../../../components/Card';
import { Inline, Stack } from '../../../components/Layout';
import { Loaded } from '../../../components/Loaded';
import { Placeholder } from '../../../components/Placeholder';
import { Fact, Row } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useMe } from '../../../hooks/useMe';
import { useResource } from '../../../hooks/useResource';
import { t } from '../../../locales/translate';
import { space } from '../../../theme';
import { joinWithDots, scoreText, termText } from '../../../utils/recordText';
import { dayText } from '../../../utils/timeText';
import { weightsText } from '../../../utils/weightsText';
import { emptyTab } from '../tabs';
import { GradeMeter, GradeRow, ShortfallPill } from './GradeRow';
import { changeText, type SubjectStanding, termStandings } from './standings';
import { TeacherComment } from './TeacherComment';

function GradeCard({ grade, teachers = [] }: { grade: SubjectStanding; teachers?: string[] }) {
  const { score, passMark, change, isSoFar } = grade;
  return (
    <Card>
      <Inline>
        <Stack fills gap="none">
          <Text variant="caption">
            {t(isSoFar ? 'assessments.family.gradeSoFar' : 'assessments.family.grade')}
          </Text>
          <Text variant="display" color="accentInk">
            {scoreText(score)}
          </Text>
        </Stack>
        {!isSoFar && hasPassed(score, passMark) && <Pill label={t('assessments.family.passed')} />}
        <ShortfallPill {...grade} />
      </Inline>
      <GradeMeter {...grade} />
      <Text variant="caption">
        {joinWithDots(
          t('assessments.family.passMark', { passMark: scoreText(passMark) }),
          change !== undefined && changeText(change),
        )}
      </Text>
      {teachers.length > 0 && <Fact label={t('assessments.family.teacher')} value={teachers.join('\n')} />}
    </Card>
  );
}

function Assessments({ assessments }: { assessments: SignedScore[] }) {
  if (!assessments.length) return <Text variant="caption">{t('assessments.family.none')}</Text>;
  return assessmentKinds.map((kind) => {
    const scores = assessments.filter((one) => one.kind === kind);
    if (!scores.length) return null;
    const name = t(`assessments.kind.${kind}`);
    const mean = scoreText(averageScore(scores.map(({ score }) => score)));
    return (
      <Section
        key={kind}
        title={scores.length > 1 ? t('assessments.family.kindMean', { kind: name, mean }) : name}
      >
        <Rows>
          {scores.map((one) => (
            <View key={one.title} style={Boolean(one.comment) && styles.commented}>
              <Row
                title={one.title}
                caption={dayText(one.date)}
                trailing={<Text variant="subtitle">{scoreText(one.score)}</Text>}
              />
              {one.comment ? <TeacherComment {...one} /> : null}
            </View>
          ))}
        </Rows>
      </Section>
    );
  });
}

export function SubjectRecordScreen({ studentId, subjectId, term }: InputOf<'getSubjectRecord'>) {
  const navigation = useNavigation();
  const { school } = useMe();
  const profile = useResource('getProfile', { studentId });
  const record = useResource('getSubjectRecord', { studentId, subjectId, term });
  const history = termStandings(profile.data ?? {}).flatMap((standing) =>
    standing.scores.flatMap((grade) => (grade.subjectId === subjectId ? { ...standing, grade } : [])),
  );
  const grade = history.find((one) => one.term === term)?.grade;
  const weighing = t('assessments.family.weighed', { weights: weightsText(weightsIn(school, term)) });

  return (
    <Screen
      // Another term starts at the top.
      key={term}
      title={school.curriculum.find(({ id }) => id === subjectId)?.name ?? t('records.section.academic')}
      subtitle={joinWithDots(profile.data?.student.name, termText(term))}
      resource={record}
    >
      <Loaded resource={profile}>
        {(loaded) =>
          grade ? (
            <>
              <GradeCard grade={grade} teachers={record.data?.teachers} />
              <Loaded resource={record}>
                {({ assessments, isEntered }) => (
                  <>
                    <Assessments assessments={assessments} />
                    {assessments.length > 0 && (
                      <Text variant="caption">
                        {isEntered ? t('assessments.family.entered') : weighing}
                        {grade.isSoFar && ` ${t('assessments.family.soFarHint')}`}
                      </Text>
                    )}
                  </>
                )}
              </Loaded>
            </>
          ) : (
            <Placeholder {...emptyTab('academic', loaded)} />
          )
        }
      </Loaded>
      {history.some((one) => one.term !== term) && (
        <Section title={t('assessments.family.history')}>
          <Rows>
            {history.map((one) => (
              <GradeRow
                key={one.term}
                title={termText(one.term)}
                grade={one.grade}
                onPress={
                  one.term === term
                    ? undefined
                    : () => navigation.navigate('SubjectRecord', { studentId, subjectId, term: one.term })
                }
              />
            ))}
          </Rows>
        </Section>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ commented: { paddingBottom: space.m } });
