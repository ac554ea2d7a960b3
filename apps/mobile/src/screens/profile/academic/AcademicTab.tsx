import { previousTerm, subjectSections } from '@pesantren/contract';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useFirstScreenful } from '../../../components/BelowTheFold';
import { Card, Rows, Section } from '../../../components/Card';
import { Chips } from '../../../components/inputs/Chips';
import { Stack } from '../../../components/Layout';
import { Placeholder } from '../../../components/Placeholder';
import { ScrollBody } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useMe } from '../../../hooks/useMe';
import { t } from '../../../locales/translate';
import { joinWithDots, scoreText, termText } from '../../../utils/recordText';
import { dayText } from '../../../utils/timeText';
import { emptyTab, type TabProps } from '../tabs';
import { AverageCard } from './AverageCard';
import { GradeRow } from './GradeRow';
import { termStandings } from './standings';
import { TeacherComment } from './TeacherComment';

export function AcademicTab({ profile, resource }: TabProps) {
  const navigation = useNavigation();
  const { curriculum } = useMe().school;
  const standings = termStandings(profile);
  const [chosenTerm, setChosenTerm] = useState<string>();
  const shown = standings.find(({ term }) => term === chosenTerm) ?? standings[0];
  const sectionOf = ({ subjectId }: { subjectId: string }) =>
    curriculum.find(({ id }) => id === subjectId)?.section ?? 'formal';
  const inOrder = subjectSections.flatMap(
    (section) => shown?.scores.filter((one) => sectionOf(one) === section) ?? [],
  );
  const subjects = useFirstScreenful(inOrder, 5);
  if (!shown)
    return (
      <ScrollBody resource={resource}>
        <Placeholder {...emptyTab('academic', profile)} />
      </ScrollBody>
    );

  const open = ({ subjectId }: { subjectId: string }) =>
    navigation.navigate('SubjectRecord', { studentId: profile.student.id, subjectId, term: shown.term });
  const commented = profile.latestComment?.term === shown.term ? profile.latestComment : undefined;
  return (
    <ScrollBody resource={resource}>
      <Chips
        scrolls
        label={t('profile.academic.term')}
        value={shown.term}
        onPress={setChosenTerm}
        choices={standings.map(({ term }) => ({ value: term, label: termText(term) }))}
      />
      <AverageCard standings={standings} shown={shown} />
      {commented && (
        <Section title={t('assessments.family.teachersWord')}>
          <Card onPress={() => open(commented)}>
            <Stack gap="none">
              <Text variant="strong">{curriculum.find(({ id }) => id === commented.subjectId)?.name}</Text>
              <Text variant="caption">
                {joinWithDots(`${commented.title}: ${scoreText(commented.score)}`, dayText(commented.date))}
              </Text>
            </Stack>
            <TeacherComment {...commented} />
          </Card>
        </Section>
      )}
      {[...new Set(subjects.map(sectionOf))].map((section) => (
        <Section
          key={section}
          title={t(`profile.academic.${section}`, { passMark: scoreText(shown.passMark) })}
        >
          <Rows>
            {subjects
              .filter((subject) => sectionOf(subject) === section)
              .map((subject) => (
                <GradeRow
                  key={subject.subjectId}
                  title={subject.subject}
                  grade={subject}
                  caption={
                    subject.passMark === shown.passMark
                      ? undefined
                      : t('profile.academic.ownPassMark', { passMark: scoreText(subject.passMark) })
                  }
                  onPress={() => open(subject)}
                />
              ))}
          </Rows>
        </Section>
      ))}
      {shown.change !== undefined && (
        <Text variant="caption">
          {t('profile.academic.comparedWith', { term: termText(previousTerm(shown.term)) })}
        </Text>
      )}
    </ScrollBody>
  );
}
