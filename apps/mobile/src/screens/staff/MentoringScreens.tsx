import { endpoints, isFeatureOn, type MentoringNote, noteAudiences } from '@pesantren/contract';
import { useNavigation } from '@react-navigation/native';
import HeartHandshakeIcon from 'lucide-react-native/icons/heart-handshake';
import { useWatch } from 'react-hook-form';
import { Pill } from '../../components/Badges';
import { ChoiceField, StudentField } from '../../components/form/ChoiceFields';
import { DateField } from '../../components/form/DateFields';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextFields';
import { useEntryForm } from '../../hooks/useEntryForm';
import { useListSearch } from '../../hooks/useListSearch';
import { useMe } from '../../hooks/useMe';
import { usePages } from '../../hooks/usePages';
import { t } from '../../locales/translate';
import { api } from '../../services/api';
import { schoolToday } from '../../services/clock';
import { joinWithDots } from '../../utils/recordText';
import { dateText, dayText } from '../../utils/timeText';
import { Logbook } from './Logbook';

export function MentoringScreen() {
  const navigation = useNavigation();
  const me = useMe();
  const { search, ...searching } = useListSearch({
    icon: HeartHandshakeIcon,
    title: t('staff.mentoring.none'),
    text: t('activities.notes.privateUnlessShared'),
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
        caption: joinWithDots(
          entry.mentorId !== me.id && entry.mentorName,
          entry.studentClass,
          dayText(entry.date),
        ),
        trailing:
          entry.sharedWith === 'nobody' ? undefined : (
            <Pill tone="info" label={t(`activities.notes.audience.${entry.sharedWith}`)} />
          ),
        facts: [
          [t('staff.note'), entry.note],
          [t('staff.date'), dateText(entry.date)],
          [t('staff.author'), entry.mentorName],
          [t('activities.notes.readers'), t(`activities.notes.effect.${entry.sharedWith}`)],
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
  sharedWith = 'nobody',
  mentorId,
}: Partial<MentoringNote>) {
  const form = useEntryForm({
    schema: endpoints.addMentoringNote.input,
    initial: { studentId, date, note, sharedWith },
    send: (values) => (id ? api.correctMentoringNote({ ...values, id }) : api.addMentoringNote(values)),
  });
  const chosen = useWatch({ control: form.control, name: 'sharedWith' }) ?? sharedWith;
  const me = useMe();
  const isAuthor = !id || mentorId === me.id;
  const reachesFamily =
    isFeatureOn(me.flags, 'activities', ['guardian']) && isFeatureOn(me.flags, 'mentoring', ['guardian']);
  // An admin can only take another's sharing back.
  const offered = noteAudiences.filter(
    (audience, rank) =>
      rank <= noteAudiences.indexOf(sharedWith) || (isAuthor && (audience !== 'family' || reachesFamily)),
  );
  return (
    <FormScreen form={form} title={t(id ? 'staff.correction' : 'staff.mentoring.add')} subtitle={studentName}>
      {!id && <StudentField form={form} name="studentId" label={t('common.student')} />}
      <DateField form={form} name="date" label={t('staff.date')} />
      <TextField form={form} name="note" label={t('staff.note')} multiline />
      <ChoiceField
        form={form}
        name="sharedWith"
        label={t('activities.notes.readers')}
        hint={t(`activities.notes.effect.${chosen}`)}
        choices={offered.map((value) => ({ value, label: t(`activities.notes.audience.${value}`) }))}
      />
    </FormScreen>
  );
}
