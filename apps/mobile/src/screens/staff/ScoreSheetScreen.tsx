import type { SubjectGrade } from '@pesantren/contract';
import { useNavigation } from '@react-navigation/native';
import GraduationCapIcon from 'lucide-react-native/icons/graduation-cap';
import { Button } from '../../components/Button';
import { Section } from '../../components/Card';
import { Select } from '../../components/inputs/Select';
import { Grid } from '../../components/Layout';
import { Loaded } from '../../components/Loaded';
import { Placeholder } from '../../components/Placeholder';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { useIsAdmin } from '../../hooks/useMe';
import { useOpener } from '../../hooks/useMenu';
import { useNoGroups } from '../../hooks/useNoStudents';
import { useTermPicker } from '../../hooks/usePickers';
import { useResource } from '../../hooks/useResource';
import { t } from '../../locales/translate';
import { api } from '../../services/api';
import { joinWithDots, scoreText, termText } from '../../utils/recordText';
import { AssessmentList } from './scores/AssessmentList';
import { ScoreRows } from './scores/ScoreRows';
import { useScoreDraft } from './scores/useScoreDraft';
import { useDraftGuard } from './useDraftGuard';
import { useGroupChoice, useRememberedChoice } from './useGroupChoice';

const computedText = ({ score, isSoFar }: SubjectGrade) =>
  t('assessments.sheet.computed', { score: scoreText(score) }) +
  (isSoFar ? ` (${t('assessments.soFar')})` : '');

export function ScoreSheetScreen() {
  const noGroups = useNoGroups();
  const isAdmin = useIsAdmin();
  const navigation = useNavigation();
  const { term, termPicker } = useTermPicker();
  const groups = useResource('listScoreSheets', { term });
  const { group, groupName, picker } = useGroupChoice(groups.data?.items ?? [], 'scores');
  const { chosen: chosenSubject, choose: chooseSubject } = useRememberedChoice('subject');
  const subjects = group?.subjects ?? [];
  const subject = subjects.find((name) => name === chosenSubject) ?? subjects[0];
  const hasNotes = Boolean(useOpener('HomeroomNotes'));
  const openSubjects = useOpener('SchoolSubjects');
  const chosen = group && subject ? { kind: group.kind, name: group.name, subject, term } : null;
  const sheet = useResource('getScoreSheet', chosen);

  const draft = useScoreDraft(
    (sheet.data?.items ?? []).map((line) => ({
      ...line,
      caption: line.computed && computedText(line.computed),
    })),
  );
  const { changed } = draft;
  const leavingDraft = useDraftGuard(changed.length > 0, draft.discard);
  const save = useAction((savedSubject: string) =>
    draft.save(changed, (scores) => api.saveGrades({ subject: savedSubject, term, scores })),
  );

  return (
    <Screen
      title={t('staff.scores.title')}
      subtitle={joinWithDots(groupName, subject, termText(term))}
      resource={subject ? sheet : groups}
      footer={
        subject &&
        changed.length > 0 && (
          <Button
            label={t('staff.scores.save', { count: changed.length })}
            isBusy={save.isBusy}
            onPress={() => save.run(subject)}
          />
        )
      }
    >
      <Grid>
        <Select {...picker} onChange={leavingDraft(picker.onChange)} />
        <Select
          label={t('staff.scores.subject')}
          choices={subjects.map((name) => ({ value: name, label: name }))}
          value={subject}
          onChange={leavingDraft(chooseSubject)}
        />
      </Grid>
      <Select {...termPicker} onChange={leavingDraft<string>(termPicker.onChange)} />
      <Grid>
        <TermLink screen="GradeImport" label={t('imports.grades.title')} term={term} />
        {hasNotes && <TermLink screen="HomeroomNotes" label={t('reports.notes.title')} term={term} />}
      </Grid>
      {chosen ? (
        <Loaded resource={sheet}>
          {({ items }) => (
            <>
              <AssessmentList
                lines={items}
                onOpen={(title) => navigation.navigate('Assessment', { ...chosen, title })}
              />
              <Section title={t('assessments.sheet.grades')}>
                <Text variant="caption">{t('assessments.sheet.gradesHint')}</Text>
                <ScoreRows draft={draft} />
              </Section>
            </>
          )}
        </Loaded>
      ) : !group ? (
        <Loaded resource={groups}>
          {() => (
            <Placeholder
              {...noGroups}
              title={t('staff.scores.noGroups')}
              text={isAdmin ? noGroups.text : t('staff.scores.noGroupsHint')}
            />
          )}
        </Loaded>
      ) : (
        <Placeholder
          icon={GraduationCapIcon}
          title={t('staff.scores.noSubjects')}
          text={t('staff.scores.noSubjectsHint')}
          action={openSubjects && { label: t('school.setup.step.subjects'), onPress: openSubjects }}
        />
      )}
    </Screen>
  );
}

/** Opens a related tool on the same term. */
function TermLink({
  screen,
  label,
  term,
}: {
  screen: 'GradeImport' | 'HomeroomNotes';
  label: string;
  term: string;
}) {
  const navigation = useNavigation();
  return (
    <Button kind="outline" isSmall label={label} onPress={() => navigation.navigate(screen, { term })} />
  );
}
