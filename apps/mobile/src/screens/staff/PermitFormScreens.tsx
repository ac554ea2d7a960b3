import { type DeskPermit, endpoints, type InputOf, instantAt, shiftDate } from '@pesantren/contract';
import { StudentField } from '../../components/form/ChoiceFields';
import { InstantField } from '../../components/form/DateFields';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextFields';
import { useEntryForm } from '../../hooks/useEntryForm';
import { t } from '../../locales/translate';
import { api } from '../../services/api';
import { schoolToday, schoolZone, serverNow } from '../../services/clock';

const usualReturn = () => instantAt(shiftDate(schoolToday(), 1), '17:00', schoolZone());

export function DeskPermitFormScreen({
  id,
  studentId,
  studentName,
  reason = '',
  collectedBy = '',
  from = serverNow(),
  to = usualReturn(),
}: Partial<DeskPermit>) {
  const form = useEntryForm<InputOf<'requestPermit'> & { note?: string }>({
    schema: id ? endpoints.correctPermit.input : endpoints.requestPermit.input,
    initial: { studentId, reason, collectedBy, from, to, ...(id && { id, note: '' }) },
    send: (values) => (id ? api.correctPermit({ ...values, id }) : api.requestPermit(values)),
    fieldOfError: { student_not_enrolled: 'studentId' },
  });
  return (
    <FormScreen
      form={form}
      title={t(id ? 'staff.permit.correct' : 'staff.permit.add')}
      subtitle={studentName}
      doneText={id ? undefined : t('permits.filed')}
    >
      {!id && <StudentField form={form} name="studentId" label={t('common.student')} />}
      <TextField form={form} name="reason" label={t('profile.permits.reason')} />
      <TextField
        form={form}
        name="collectedBy"
        label={t('profile.permits.collectedBy')}
        autoCapitalize="words"
      />
      <InstantField form={form} name="from" label={t('profile.permits.from')} />
      <InstantField form={form} name="to" label={t('profile.permits.to')} />
      {id ? (
        <TextField form={form} name="note" label={t('permits.note')} hint={t('staff.shownToFamily')} />
      ) : null}
    </FormScreen>
  );
}

export function PermitRejectionScreen({ id, studentId, studentName }: DeskPermit) {
  const form = useEntryForm({
    schema: endpoints.rejectPermit.input,
    initial: { studentId, id, note: '' },
    send: api.rejectPermit,
  });
  return (
    <FormScreen
      form={form}
      title={t('staff.permit.rejectTitle')}
      subtitle={studentName}
      submitLabel={t('staff.permit.rejectTitle')}
    >
      <TextField
        form={form}
        name="note"
        label={t('staff.permit.rejection')}
        hint={t('staff.shownToFamily')}
        multiline
        autoFocus
      />
    </FormScreen>
  );
}
