import { parseScore, score, type ScoreLine, shape, validate } from '@pesantren/contract';
import { useNavigation } from '@react-navigation/native';
import GraduationCapIcon from 'lucide-react-native/icons/graduation-cap';
import { useRef, useState } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';
import { Pill } from '../../components/Badges';
import { Button } from '../../components/Button';
import { Rows } from '../../components/Card';
import { Labelled } from '../../components/form/Labelled';
import { Select } from '../../components/inputs/Select';
import { TextBox } from '../../components/inputs/TextBox';
import { Grid } from '../../components/Layout';
import { Loaded } from '../../components/Loaded';
import { Placeholder } from '../../components/Placeholder';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { useAction } from '../../hooks/useAction';
import { useOpener } from '../../hooks/useMenu';
import { useNoGroups } from '../../hooks/useNoStudents';
import { useTermPicker } from '../../hooks/usePickers';
import { useResource } from '../../hooks/useResource';
import { t } from '../../locales/translate';
import { api } from '../../services/api';
import { showToast } from '../../stores/overlays';
import { radii, sizes, space } from '../../theme';
import { faultText } from '../../utils/errorText';
import { joinWithDots, scoreText, termText } from '../../utils/recordText';
import { useDraftGuard } from './useDraftGuard';
import { useGroupChoice, useRememberedChoice } from './useGroupChoice';
import { useMayCorrect } from './useMayCorrect';

const scoreOrNone = shape.nullable(score);

/** A cleared box removes the score. */
const readScore = (typed: string) => validate(scoreOrNone, typed.trim() ? (parseScore(typed) ?? NaN) : null);

export function ScoreSheetScreen() {
  const noGroups = useNoGroups();
  const mayCorrect = useMayCorrect();
  const { term, termPicker } = useTermPicker();
  const groups = useResource('listScoreSheets', { term });
  const { group, groupName, picker } = useGroupChoice(groups.data?.items ?? [], 'scores');
  const { chosen: chosenSubject, choose: chooseSubject } = useRememberedChoice('subject');
  const subjects = group?.subjects ?? [];
  const subject = subjects.find((name) => name === chosenSubject) ?? subjects[0];
  const hasNotes = Boolean(useOpener('HomeroomNotes'));
  const openSubjects = useOpener('SchoolSubjects');
  const sheet = useResource(
    'getScoreSheet',
    group && subject ? { kind: group.kind, name: group.name, subject, term } : null,
  );

  const [typed, setTyped] = useState<Record<string, string>>({});
  const boxes = useRef<(TextInput | null)[]>([]);
  const lines = sheet.data?.items ?? [];
  const textOf = (line: ScoreLine) =>
    typed[line.student.id] ?? (line.score === null ? '' : scoreText(line.score));
  const changed = lines.filter((line) => readScore(textOf(line)).value !== line.score);
  const leavingDraft = useDraftGuard(changed.length > 0, () => setTyped({}));

  const save = useAction(async (savedSubject: string) => {
    const faulty = lines.findIndex((line) => readScore(textOf(line)).faults);
    if (faulty >= 0) {
      boxes.current[faulty]?.focus();
      return showToast(t('common.checkFields'), { isFailure: true });
    }
    const scores = changed.map((line) => ({
      studentId: line.student.id,
      score: readScore(textOf(line)).value ?? null,
    }));
    await api.saveGrades({ subject: savedSubject, term, scores });
    await sheet.reload();
    // What was typed meanwhile is still to be saved.
    setTyped((now) => Object.fromEntries(Object.entries(now).filter(([id, text]) => text !== typed[id])));
    showToast(t('common.saved'));
  });

  function renderLine(line: ScoreLine, index: number) {
    const { id, name, studentNo } = line.student;
    const [fault] = Object.values(readScore(textOf(line)).faults ?? {});
    const isOwn = !line.teacherId || mayCorrect(line.teacherId);
    const box = (
      <TextBox
        ref={(input) => void (boxes.current[index] = input)}
        label={name}
        value={textOf(line)}
        onChangeText={(text) => setTyped((before) => ({ ...before, [id]: text }))}
        onSubmitEditing={() =>
          boxes.current
            .slice(index + 1)
            .find(Boolean)
            ?.focus()
        }
        submitBehavior="submit"
        enterKeyHint="next"
        inputMode="decimal"
        selectTextOnFocus
        isInvalid={Boolean(fault)}
        style={styles.box}
      />
    );
    return (
      <View key={id} style={fault && styles.faulty}>
        <Labelled error={fault && faultText(fault)}>
          <Row
            title={name}
            caption={isOwn ? studentNo : t('staff.scores.byColleague')}
            trailing={isOwn ? box : <Pill tone="neutral" label={textOf(line)} />}
          />
        </Labelled>
      </View>
    );
  }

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
      {subject ? (
        <Loaded resource={sheet}>{() => <Rows>{lines.map(renderLine)}</Rows>}</Loaded>
      ) : !group ? (
        <Loaded resource={groups}>
          {() => <Placeholder {...noGroups} title={t('staff.scores.noGroups')} />}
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

const styles = StyleSheet.create({
  faulty: { paddingBottom: space.m },
  box: {
    width: 88,
    minHeight: sizes.target,
    paddingHorizontal: space.s,
    borderRadius: radii.tile,
    textAlign: 'center',
  },
});
