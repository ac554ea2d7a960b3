import { distinctGroupName, endpoints, type Group, type Journal } from '@pesantren/contract';
import { useNavigation } from '@react-navigation/native';
import NotebookPenIcon from 'lucide-react-native/icons/notebook-pen';
import { SelectField } from '../../components/form/ChoiceFields';
import { DateField } from '../../components/form/DateFields';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextFields';
import { useEntryForm } from '../../hooks/useEntryForm';
import { useMe } from '../../hooks/useMe';
import { useNoGroups } from '../../hooks/useNoStudents';
import { usePages } from '../../hooks/usePages';
import { t } from '../../locales/translate';
import { api } from '../../services/api';
import { schoolToday } from '../../services/clock';
import { joinWithDots } from '../../utils/recordText';
import { dateText, dayText } from '../../utils/timeText';
import { Logbook } from './Logbook';
import { useOwnGroups } from './useGroupChoice';

/** An entry keeps its group as text. */
const namesOf = (groups: readonly Group[] = []) => groups.map((group) => distinctGroupName(group, groups));

export function JournalScreen() {
  const navigation = useNavigation();
  const me = useMe();
  const pages = usePages('listJournals', {});
  const groupNames = namesOf(useOwnGroups().data);
  const usualClass = groupNames.find((name) => name === pages.data?.[0]?.class) ?? groupNames[0];
  return (
    <Logbook
      title={t('staff.journal.title')}
      pages={pages}
      empty={{ icon: NotebookPenIcon, title: t('staff.journal.none'), text: t('staff.privateToAuthor') }}
      add={{
        label: t('staff.journal.add'),
        onPress: () => navigation.navigate('JournalForm', { class: usualClass }),
      }}
      lineOf={(journal) => ({
        title: journal.topic,
        caption: joinWithDots(
          journal.teacherId !== me.id && journal.teacherName,
          journal.class,
          dayText(journal.date),
        ),
        facts: [
          [t('staff.group'), journal.class],
          [t('staff.date'), dateText(journal.date)],
          [t('staff.note'), journal.notes],
          [t('staff.author'), journal.teacherName],
        ],
        changes: {
          authorId: journal.teacherId,
          correct: () => navigation.navigate('JournalForm', journal),
          remove: () => api.removeJournal({ id: journal.id }),
        },
      })}
    />
  );
}

export function JournalFormScreen({
  id,
  class: group = '',
  date = schoolToday(),
  topic = '',
  notes = '',
}: Partial<Journal>) {
  const noGroups = useNoGroups();
  const form = useEntryForm({
    schema: endpoints.addJournal.input,
    initial: { class: group, date, topic, notes },
    send: (values) => (id ? api.correctJournal({ ...values, id }) : api.addJournal(values)),
  });
  const groups = useOwnGroups(form.watch('date')).data;
  const names = new Set([...namesOf(groups), group, form.watch('class')].filter(Boolean));
  return (
    <FormScreen form={form} title={t(id ? 'staff.correction' : 'staff.journal.add')}>
      <SelectField
        form={form}
        name="class"
        label={t('staff.group')}
        hint={groups?.length === 0 ? noGroups.text : undefined}
        choices={[...names].map((name) => ({ value: name, label: name }))}
      />
      <DateField form={form} name="date" label={t('staff.date')} />
      <TextField form={form} name="topic" label={t('staff.journal.topic')} />
      <TextField form={form} name="notes" label={t('staff.note')} hint={t('staff.optional')} multiline />
    </FormScreen>
  );
}
