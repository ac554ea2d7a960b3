import { endpoints, type MentoringNote } from '@pesantren/contract';
import { useNavigation } from '@react-navigation/native';
import HeartHandshakeIcon from 'lucide-react-native/icons/heart-handshake';
import { StudentField } from '../../components/form/ChoiceFields';
import { DateField } from '../../components/form/DateFields';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextFields';
import { useEntryForm } from '../../hooks/useEntryForm';
import { useListSearch } from '../../hooks/useListSearch';
import { usePages } from '../../hooks/usePages';
import { t } from '../../locales/translate';
import { api } from '../../services/api';
import { schoolToday } from '../../services/clock';
import { joinWithDots } from '../../utils/recordText';
import { dateText, dayText } from '../../utils/timeText';
import { Logbook } from './Logbook';

export function MentoringScreen() {
  const navigation = useNavigation();
  const { search, ...searching } = useListSearch({
    icon: HeartHandshakeIcon,
    title: t('staff.mentoring.none'),
    text: t('staff.privateToAuthor'),
  });
  return (
    <Logbook
      {...searching}
      title={t('staff.mentoring.title')}
      pages={usePages('listMentoringNotes', { search })}
      add={{ label: t('staff.mentoring.add'), onPress: () => navigation.navigate('MentoringForm') }}
      // The note itself stays off the list, where a student beside the teacher could read it.
      lineOf={(entry) => ({
        title: entry.studentName,
        caption: joinWithDots(entry.studentClass, dayText(entry.date)),
        facts: [
          [t('staff.note'), entry.note],
          [t('staff.date'), dateText(entry.date)],
          [t('staff.author'), entry.mentorName],
        ],
        changes: {
          authorId: entry.mentorId,
          correct: () => navigation.navigate('MentoringForm', entry),
          remove: () => api.removeMentoringNote({ studentId: entry.studentId, id: entry.id }),
        },
      })}
    />
  );
}

export function MentoringFormScreen({
  id,
  studentId,
  studentName,
  date = schoolToday(),
  note = '',
}: Partial<MentoringNote>) {
  const form = useEntryForm({
    schema: endpoints.addMentoringNote.input,
    initial: { studentId, date, note },
    send: (values) => (id ? api.correctMentoringNote({ ...values, id }) : api.addMentoringNote(values)),
  });
  return (
    <FormScreen form={form} title={t(id ? 'staff.correction' : 'staff.mentoring.add')} subtitle={studentName}>
      {!id && <StudentField form={form} name="studentId" label={t('common.student')} />}
      <DateField form={form} name="date" label={t('staff.date')} />
      <TextField
        form={form}
        name="note"
        label={t('staff.note')}
        hint={t('staff.privateToAuthor')}
        multiline
      />
    </FormScreen>
  );
}
