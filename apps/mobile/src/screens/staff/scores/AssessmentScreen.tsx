import {
  assessmentFields,
  assessmentKinds,
  type InputOf,
  type ScoreLine,
  shape,
  termDates,
} from '@pesantren/contract';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { DestructiveButton } from '../../../components/DestructiveButton';
import { ChoiceField } from '../../../components/form/ChoiceFields';
import { DateField } from '../../../components/form/DateFields';
import { SubmitButton } from '../../../components/form/FormScreen';
import { TextField } from '../../../components/form/TextFields';
import { Fact } from '../../../components/Row';
import { LoadedScreen, Screen, type ScreenProps } from '../../../components/Screen';
import { useEntryForm } from '../../../hooks/useEntryForm';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useMe } from '../../../hooks/useMe';
import { useResource } from '../../../hooks/useResource';
import { t } from '../../../locales/translate';
import { api } from '../../../services/api';
import { schoolToday } from '../../../services/clock';
import { showToast } from '../../../stores/overlays';
import { joinWithDots, termText } from '../../../utils/recordText';
import { dateText } from '../../../utils/timeText';
import { ScoreRows } from './ScoreRows';
import { assessmentsOn, isAmong, usualTitle } from './sheetAssessments';
import { useScoreDraft } from './useScoreDraft';

/** Without a title, a new assessment. */
type Props = InputOf<'getScoreSheet'> & { title?: string };

const headingSchema = shape.object({ ...assessmentFields, title: shape.optional(assessmentFields.title) });

function AssessmentForm({
  subject,
  term,
  title: openedTitle,
  lines,
  screen,
}: Props & { lines: ScoreLine[]; screen: ScreenProps }) {
  const navigation = useNavigation();
  const { school } = useMe();
  const [all] = useState(() => assessmentsOn(lines));
  const [stored, setStored] = useState(() => all.find((one) => openedTitle && isAmong([one], openedTitle)));
  const [others] = useState(all.filter((one) => one !== stored));
  const [lastDay] = [schoolToday(), termDates(term, school).last].sort();

  const form = useEntryForm({
    schema: headingSchema,
    initial: { kind: stored?.kind ?? 'daily', title: stored?.title ?? '', date: stored?.date ?? lastDay },
    send: ({ kind, date }): Promise<void> => send({ kind, date, title }),
  });
  const [kind, typedTitle] = useWatch({ control: form.control, name: ['kind', 'title'] });
  const title = typedTitle?.trim() || usualTitle(kind, others);
  const isTaken = isAmong(others, title);

  // A colleague may start the same new assessment meanwhile, and her scores then show here.
  const titles = stored ? [stored] : isTaken ? [] : [{ title }];
  const draft = useScoreDraft(
    lines.flatMap(({ student, assessments, hasMovedOn }) => {
      const held = assessments.find((one) => isAmong(titles, one.title));
      if (hasMovedOn && !held) return [];
      return {
        student,
        score: held?.score ?? null,
        comment: held?.comment ?? '',
        teacherId: held?.teacherId ?? null,
      };
    }),
  );
  const own = draft.lines.filter((line) => !line.isLocked && line.stored.score !== null);
  const isShared = Boolean(stored) && draft.lines.some(({ isLocked }) => isLocked);
  const { isDirty } = form.formState;
  const allowLeaving = useLeaveGuard((isDirty || draft.changed.length > 0) && !form.isBusy);

  function leave() {
    allowLeaving();
    if (navigation.isFocused()) navigation.goBack();
  }

  async function send(heading: Pick<InputOf<'saveAssessment'>, 'kind' | 'title' | 'date'>) {
    if (isTaken) return showToast(t('assessments.sheet.titleTaken'), { isFailure: true });
    const saved = draft.lines.filter((line) => line.isChanged || (isDirty && own.includes(line)));
    if (!saved.length)
      return stored || own.length ? leave() : showToast(t('assessments.sheet.noScores'), { isFailure: true });
    const isWhole = await draft.save(saved, async (scores) => {
      const reply = await api.saveAssessment({
        subject,
        term,
        ...heading,
        formerTitle: stored?.title,
        scores,
      });
      setStored({ ...heading, count: scores.length });
      form.reset(heading);
      return reply;
    });
    if (isWhole) leave();
  }

  async function remove(heading: NonNullable<typeof stored>) {
    const { kind: storedKind, title: storedTitle, date } = heading;
    const scores = own.map(({ stored: { student } }) => ({ studentId: student.id, score: null }));
    await api.saveAssessment({ subject, term, kind: storedKind, title: storedTitle, date, scores });
    leave();
  }

  const count = draft.changed.length;
  return (
    <Screen
      {...screen}
      action={
        stored &&
        own.length > 0 && (
          <DestructiveButton
            kind="icon"
            label={t('assessments.sheet.remove')}
            effect={t('assessments.sheet.removeEffect', { count: own.length })}
            act={() => remove(stored)}
            doneText={t('assessments.sheet.removed')}
          />
        )
      }
      footer={<SubmitButton form={form} label={count ? t('staff.scores.save', { count }) : undefined} />}
    >
      {stored && isShared ? (
        <Fact
          label={joinWithDots(t(`assessments.kind.${stored.kind}`), dateText(stored.date))}
          value={stored.title}
        />
      ) : (
        <>
          <ChoiceField
            form={form}
            name="kind"
            label={t('assessments.sheet.kind')}
            choices={assessmentKinds.map((value) => ({ value, label: t(`assessments.kind.${value}`) }))}
          />
          <TextField
            form={form}
            name="title"
            label={t('assessments.sheet.title')}
            placeholder={title}
            hint={isTaken ? t('assessments.sheet.titleTaken') : undefined}
          />
          <DateField form={form} name="date" label={t('staff.date')} />
        </>
      )}
      <ScoreRows draft={draft} />
    </Screen>
  );
}

export function AssessmentScreen(props: Props) {
  const { kind, name, subject, term } = props;
  const resource = useResource('getScoreSheet', { kind, name, subject, term });
  const screen = {
    title: t('assessments.name'),
    subtitle: joinWithDots(name, subject, termText(term)),
    resource,
  };
  if (!resource.data) return <LoadedScreen {...screen}>{() => null}</LoadedScreen>;
  return <AssessmentForm {...props} lines={resource.data.items} screen={screen} />;
}
