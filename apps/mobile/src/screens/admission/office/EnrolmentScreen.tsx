import { endpoints } from '@pesantren/contract';
import { Callout } from '../../../components/Callout';
import { FormScreen } from '../../../components/form/FormScreen';
import { GroupNameField } from '../../../components/form/GroupFields';
import { TextField } from '../../../components/form/TextFields';
import { useEntryForm } from '../../../hooks/useEntryForm';
import { t } from '../../../locales/translate';
import { api } from '../../../services/api';

export function EnrolmentScreen({ id, applicantName }: { id: string; applicantName: string }) {
  const form = useEntryForm({
    schema: endpoints.enrolApplicant.input,
    initial: { id, studentNo: '', class: '', dorm: '' },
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
      <GroupNameField form={form} name="class" kind="class" label={t('students.roster.class')} />
      <TextField form={form} name="dorm" label={t('students.roster.dorm')} autoCapitalize="words" />
    </FormScreen>
  );
}
