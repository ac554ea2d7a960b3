import { limits, type Recitation, recitationGrades } from '@pesantren/contract';
import type { Passage } from '@pesantren/islamic';
import { StackActions, useNavigation } from '@react-navigation/native';
import BookCheckIcon from 'lucide-react-native/icons/book-check';
import ListIcon from 'lucide-react-native/icons/list';
import TargetIcon from 'lucide-react-native/icons/target';
import { useWatch } from 'react-hook-form';
import { Rows } from '../../components/Card';
import { ChoiceField } from '../../components/form/ChoiceFields';
import { DateField } from '../../components/form/DateFields';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextFields';
import { Chips } from '../../components/inputs/Chips';
import { Row } from '../../components/Row';
import { type EntryForm, useEntryForm } from '../../hooks/useEntryForm';
import { t } from '../../locales/translate';
import { api } from '../../services/api';
import { CallError } from '../../services/callError';
import { schoolToday } from '../../services/clock';
import { discardEntry, enqueue } from '../../services/sendQueue';
import { kindChoices, rangeOf, type RecitationEntry, recitationEntry, recitationIn } from './recitationEntry';
import { RecitationRangeFields } from './RecitationRangeFields';
import { RecitationsWaiting } from './RecitationsWaiting';

const usualReasons = ['fluency', 'tajwid', 'order'] as const;

/** "Repeat" asks for its reason, which one tap can give. */
function GradeFields({ form }: { form: EntryForm<RecitationEntry> }) {
  const [kind, grade, comment] = useWatch({ control: form.control, name: ['kind', 'grade', 'comment'] });
  const words = kind === 'exam' ? 'recitation.result' : 'records.recitationGrade';
  const reasons = usualReasons.map((reason) => t(`recitation.form.reason.${reason}`));
  const isRepeat = grade === 'repeat';
  return (
    <>
      <ChoiceField
        form={form}
        name="grade"
        label={t(kind === 'exam' ? 'recitation.form.result' : 'staff.recitation.grade')}
        choices={recitationGrades.map((value) => ({ value, label: t(`${words}.${value}`) }))}
      />
      <TextField
        form={form}
        name="comment"
        label={t(isRepeat ? 'recitation.form.whyRepeat' : 'recitation.comment')}
        hint={t('recitation.form.commentHint')}
        maxLength={limits.commentLength}
        multiline
      />
      {isRepeat && (!comment || reasons.includes(comment)) && (
        <Chips
          label={t('recitation.form.usualReasons')}
          choices={reasons.map((reason) => ({ value: reason, label: reason }))}
          value={comment}
          onPress={(reason) => form.setValue('comment', reason, { shouldDirty: true })}
        />
      )}
    </>
  );
}

interface Props {
  studentName: string;
  /** With an id it is corrected; without, it is the suggestion for a new one. */
  recitation: Partial<Recitation> & Passage & Pick<Recitation, 'studentId' | 'kind'>;
  /** The outbox entry that holds it, if it waits on the phone. */
  waitingId?: string;
}

export function RecitationFormScreen({ studentName, recitation: opened, waitingId }: Props) {
  const navigation = useNavigation();
  const { id, studentId, isExam, grade, comment, date = schoolToday() } = opened;
  const isQueued = !id || Boolean(waitingId);
  const form = useEntryForm({
    schema: recitationEntry,
    initial: { studentId, kind: isExam ? 'exam' : opened.kind, grade, comment, date, ...rangeOf(opened) },
    async send(entry) {
      const recitation = recitationIn(entry);
      if (id && !isQueued) return api.correctRecitation({ ...recitation, id });
      // The server would refuse it only once the teacher has moved on.
      if (entry.date > schoolToday())
        throw new CallError('invalid_input', 422, { fields: { date: { code: 'in_future' } } });
      // In this order, so that the phone holds one of the two whenever it dies.
      await enqueue({ kind: 'recitation', studentName, recitation, corrects: id });
      if (waitingId) await discardEntry(waitingId);
    },
  });
  // Some of these may change what comes next, so this form's suggestion must not be returned to.
  const leaveFor = (screen: 'RecitationLog' | 'KnownJuz' | 'StudentTarget') => () =>
    navigation.dispatch(StackActions.replace(screen, { studentId, studentName }));
  return (
    <FormScreen
      form={form}
      title={studentName}
      subtitle={t(isExam ? 'recitation.exam' : 'staff.recitation.title')}
      onDone={isQueued ? navigation.goBack : undefined}
    >
      <RecitationRangeFields form={form} suggested={opened} />
      <GradeFields form={form} />
      <ChoiceField form={form} name="kind" label={t('staff.recitation.kind')} choices={kindChoices()} />
      <DateField form={form} name="date" label={t('staff.date')} />
      {!id && (
        <>
          <RecitationsWaiting studentId={studentId} />
          <Rows>
            <Row icon={ListIcon} title={t('staff.recitation.history')} onPress={leaveFor('RecitationLog')} />
            <Row icon={BookCheckIcon} title={t('staff.recitation.knownJuz')} onPress={leaveFor('KnownJuz')} />
            <Row
              icon={TargetIcon}
              title={t('recitation.target.source.student')}
              onPress={leaveFor('StudentTarget')}
            />
          </Rows>
        </>
      )}
    </FormScreen>
  );
}
