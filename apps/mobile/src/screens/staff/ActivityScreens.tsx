import { endpoints, type Group, type GroupActivity, type InputOf } from '@pesantren/contract';
import { useNavigation } from '@react-navigation/native';
import SparklesIcon from 'lucide-react-native/icons/sparkles';
import type { FieldPath } from 'react-hook-form';
import { DateField } from '../../components/form/DateFields';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextFields';
import { Select } from '../../components/inputs/Select';
import { type EntryForm, useEntryForm } from '../../hooks/useEntryForm';
import { usePages } from '../../hooks/usePages';
import { t } from '../../locales/translate';
import { api } from '../../services/api';
import { schoolToday } from '../../services/clock';
import { activityLine } from './entryLines';
import { Logbook } from './Logbook';
import { ParticipantsField } from './ParticipantsField';
import { useGroupChoice, useOwnGroups } from './useGroupChoice';
import { NoGroupScreen } from './NoGroupScreen';

export function ActivitiesScreen() {
  const groups = useOwnGroups();
  const navigation = useNavigation();
  const { group, picker } = useGroupChoice(groups.data ?? [], 'activities');
  const pages = usePages('listGroupActivities', group ?? null);
  if (!group) return <NoGroupScreen title={t('staff.activity.title')} groups={groups} />;
  return (
    <Logbook
      title={t('staff.activity.title')}
      header={<Select {...picker} />}
      pages={pages}
      empty={{ icon: SparklesIcon, title: t('staff.activity.none'), text: t('staff.shownToFamily') }}
      add={{ label: t('staff.activity.add'), onPress: () => navigation.navigate('NewActivity', { group }) }}
      lineOf={(activity) => activityLine(activity, navigation)}
    />
  );
}

function ActivityFields<Values extends Omit<InputOf<'addActivity'>, 'studentIds'>>({
  form,
}: {
  form: EntryForm<Values>;
}) {
  return (
    <>
      <TextField form={form} name={'title' as FieldPath<Values>} label={t('staff.activity.name')} />
      <DateField form={form} name={'date' as FieldPath<Values>} label={t('staff.date')} />
      <TextField
        form={form}
        name={'note' as FieldPath<Values>}
        label={t('staff.note')}
        hint={t('staff.optional')}
        multiline
      />
    </>
  );
}

export function NewActivityScreen({ group }: { group: Group }) {
  const form = useEntryForm({
    schema: endpoints.addActivity.input,
    initial: { title: '', date: schoolToday(), note: '', studentIds: [] },
    send: api.addActivity,
  });
  return (
    <FormScreen form={form} title={t('staff.activity.add')} subtitle={group.name}>
      <ActivityFields form={form} />
      <ParticipantsField form={form} group={group} />
    </FormScreen>
  );
}

export function ActivityCorrectionScreen({
  activity: { records, title, date, note },
}: {
  activity: GroupActivity;
}) {
  const form = useEntryForm({
    schema: endpoints.correctActivity.input,
    initial: { ids: records.map(({ id }) => id), title, date, note },
    send: api.correctActivity,
  });
  return (
    <FormScreen
      form={form}
      title={t('staff.correction')}
      subtitle={t('staff.studentCount', { count: records.length })}
    >
      <ActivityFields form={form} />
    </FormScreen>
  );
}
