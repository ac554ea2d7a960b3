import { genders, groupKinds, type Infer, type OutputOf, relations, studentForm } from '@pesantren/contract';
import PlusIcon from 'lucide-react-native/icons/plus';
import { Fragment } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { Button } from '../../components/Button';
import { Section } from '../../components/Card';
import { ChoiceField } from '../../components/form/ChoiceFields';
import { DateField } from '../../components/form/DateFields';
import { FormScreen } from '../../components/form/FormScreen';
import { StudentGroupFields } from '../../components/form/StudentGroupFields';
import { TextField } from '../../components/form/TextFields';
import { Inline, Stack } from '../../components/Layout';
import { type EntryForm, useEntryForm } from '../../hooks/useEntryForm';
import { t } from '../../locales/translate';
import { api } from '../../services/api';
import { statusChoices } from '../../utils/peopleText';
import { phoneText } from '../../utils/recordText';

type Entry = Infer<typeof studentForm>;
type Stored = OutputOf<'getStudent'>;

const datedFields = [...groupKinds, 'status'] as const;

const blankEntry: Entry = {
  studentNo: '',
  name: '',
  nisn: '',
  gender: '',
  birthDate: '',
  class: '',
  dorm: '',
  halaqah: '',
  diniyah: '',
  room: '',
  status: 'active',
  contacts: [],
};

const entryOf = ({
  id,
  account,
  applicationId,
  history,
  yearEndDay,
  status,
  firstDay,
  ...fields
}: Stored): Entry => ({
  ...fields,
  status: status === 'incoming' ? 'active' : status,
  firstDay: firstDay ?? undefined,
});

/** What was left alone is not sent, so it is not dated anew and can't undo a change made meanwhile. */
const changesIn = (values: Entry, initial: Entry): Partial<Entry> =>
  Object.fromEntries(
    Object.entries(values).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(initial[name as keyof Entry]),
    ),
  );

function ContactFields({ form }: { form: EntryForm<Entry> }) {
  const { fields, append } = useFieldArray({ control: form.control, name: 'contacts' });
  const missing = relations.filter((relation) => !fields.some((contact) => contact.relation === relation));
  return (
    <Section title={t('students.roster.contacts')}>
      <Stack gap="l">
        {fields.map(({ id, relation }, index) => (
          <Fragment key={id}>
            <TextField
              form={form}
              name={`contacts.${index}.name`}
              label={t(`students.roster.${relation}Name`)}
              autoCapitalize="words"
              autoCorrect={false}
            />
            <TextField
              form={form}
              name={`contacts.${index}.phone`}
              label={t(`students.roster.${relation}Phone`)}
              hint={t('students.roster.contactHint')}
              inputMode="tel"
            />
          </Fragment>
        ))}
        <Inline wraps gap="s">
          {missing.map((relation) => (
            <Button
              key={relation}
              kind="outline"
              isSmall
              icon={PlusIcon}
              label={t(`records.relation.${relation}`)}
              onPress={() => append({ relation, name: '', phone: '' })}
            />
          ))}
        </Inline>
      </Stack>
    </Section>
  );
}

export function RosterEntryFormScreen({ student }: { student?: Stored }) {
  const initial = student ? entryOf(student) : blankEntry;
  const form = useEntryForm({
    schema: studentForm,
    initial: {
      ...initial,
      contacts: initial.contacts.map((contact) => ({ ...contact, phone: phoneText(contact.phone) })),
    },
    fieldOfError: { student_no_taken: 'studentNo', nisn_taken: 'nisn' },
    send: ({ from, ...values }) =>
      student
        ? api.updateStudent({ studentId: student.id, from, ...changesIn(values, initial) })
        : api.addStudent(values),
  });
  const typed = useWatch({ control: form.control, name: datedFields });
  const isMoved = datedFields.some((name, index) => typed[index] !== initial[name]);
  const field = (name: Exclude<keyof Entry, 'contacts'>) => ({
    form,
    name,
    label: t(`students.roster.${name}`),
  });

  return (
    <FormScreen title={t(student ? 'students.roster.edit' : 'students.roster.add')} form={form}>
      <TextField form={form} name="name" label={t('auth.name')} autoCapitalize="words" autoCorrect={false} />
      <TextField {...field('studentNo')} autoCapitalize="none" autoCorrect={false} />
      <TextField {...field('nisn')} inputMode="numeric" />
      <StudentGroupFields form={form} />
      <ChoiceField {...field('status')} choices={statusChoices()} />
      {student && student.status !== 'incoming' && isMoved && (
        <DateField {...field('from')} hint={t('students.roster.fromHint')} />
      )}
      <DateField
        {...field('firstDay')}
        hint={t(student ? 'students.roster.firstDayHint' : 'students.roster.newFirstDayHint')}
      />
      <ChoiceField
        {...field('gender')}
        choices={genders.map((value) => ({ value, label: t(`admission.genders.${value}`) }))}
      />
      <DateField {...field('birthDate')} />
      <ContactFields form={form} />
    </FormScreen>
  );
}
