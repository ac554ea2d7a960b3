import { endpoints } from '@pesantren/contract';
import { Callout } from '../../../components/Callout';
import { DateField } from '../../../components/form/DateFields';
import { FormScreen } from '../../../components/form/FormScreen';
import { StudentGroupFields } from '../../../components/form/StudentGroupFields';
import { TextField } from '../../../components/form/TextFields';
import { useEntryForm } from '../../../hooks/useEntryForm';
import { t } from '../../../locales/translate';
import { api } from '../../../services/api';
import { schoolToday } from '../../../services/clock';

export function EnrolmentScreen({ id, applicantName }: { id: string; applicantName: string }) {
  const form = useEntryForm({
    schema: endpoints.enrolApplicant.input,
    initial: { id, studentNo: '', firstDay: schoolToday() },
    send: api.enrolApplicant,
    fieldOfError: { student_no_taken: 'studentNo' },
  });
  return (
    <FormScreen
      form={form}
      title={t('selection.enrol')}
      subtitle={applicantName}
      doneText={t('selection.familyTold')}
    >
      <Callout text={t('selection.enrolHint')} />
      <TextField form={form} name="studentNo" label={t('students.roster.studentNo')} autoCorrect={false} />
      <DateField
        form={form}
        name="firstDay"
        label={t('students.roster.firstDay')}
        hint={t('students.roster.firstDayHint')}
      />
      <StudentGroupFields form={form} />
    </FormScreen>
  );
}
