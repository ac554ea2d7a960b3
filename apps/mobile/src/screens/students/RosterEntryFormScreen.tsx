import { type Infer, studentForm } from '@pesantren/contract';
import { ChoiceField } from '../../components/form/ChoiceFields';
import { FormScreen } from '../../components/form/FormScreen';
import { GroupNameField } from '../../components/form/GroupFields';
import { TextField } from '../../components/form/TextFields';
import { useEntryForm } from '../../hooks/useEntryForm';
import { t } from '../../locales/translate';
import { api } from '../../services/api';
import { statusChoices } from '../../utils/peopleText';

type Entry = Infer<typeof studentForm> & { id?: string };

const blankEntry: Entry = {
  studentNo: '',
  name: '',
  nisn: '',
  class: '',
  dorm: '',
  halaqah: '',
  diniyah: '',
  room: '',
  status: 'active',
};

export function RosterEntryFormScreen({ student: { id, ...initial } = blankEntry }: { student?: Entry }) {
  const form = useEntryForm({
    schema: studentForm,
    initial,
    fieldOfError: { student_no_taken: 'studentNo', nisn_taken: 'nisn' },
    send: (values) => (id ? api.updateStudent({ studentId: id, ...values }) : api.addStudent(values)),
  });
  return (
    <FormScreen title={t(id ? 'students.roster.edit' : 'students.roster.add')} form={form}>
      <TextField form={form} name="name" label={t('auth.name')} autoCapitalize="words" autoCorrect={false} />
      <TextField
        form={form}
        name="studentNo"
        label={t('students.roster.studentNo')}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <TextField form={form} name="nisn" label={t('students.roster.nisn')} inputMode="numeric" />
      <GroupNameField form={form} name="class" kind="class" label={t('students.roster.class')} />
      <TextField form={form} name="dorm" label={t('students.roster.dorm')} autoCapitalize="words" />
      <GroupNameField form={form} name="halaqah" kind="halaqah" label={t('students.roster.halaqah')} />
      <ChoiceField form={form} name="status" label={t('students.roster.status')} choices={statusChoices()} />
    </FormScreen>
  );
}
