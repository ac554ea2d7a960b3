import { type ClinicVisit, endpoints } from '@pesantren/contract';
import { useNavigation } from '@react-navigation/native';
import StethoscopeIcon from 'lucide-react-native/icons/stethoscope';
import { StudentField } from '../../components/form/ChoiceFields';
import { InstantField } from '../../components/form/DateFields';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextFields';
import { useEntryForm } from '../../hooks/useEntryForm';
import { useListSearch } from '../../hooks/useListSearch';
import { usePages } from '../../hooks/usePages';
import { t } from '../../locales/translate';
import { api } from '../../services/api';
import { serverNow } from '../../services/clock';
import { joinWithDots } from '../../utils/recordText';
import { momentText } from '../../utils/timeText';
import { Logbook } from './Logbook';

export function ClinicScreen() {
  const navigation = useNavigation();
  const { search, ...searching } = useListSearch({
    icon: StethoscopeIcon,
    title: t('staff.clinic.none'),
    text: t('staff.shownToFamily'),
  });
  return (
    <Logbook
      {...searching}
      title={t('staff.clinic.title')}
      pages={usePages('listClinicVisits', { search })}
      add={{ label: t('staff.clinic.add'), onPress: () => navigation.navigate('ClinicForm') }}
      lineOf={(visit) => ({
        title: visit.studentName,
        caption: `${visit.complaint}\n${joinWithDots(visit.studentClass, momentText(visit.date))}`,
        facts: [
          [t('staff.time'), momentText(visit.date)],
          [t('staff.clinic.complaint'), visit.complaint],
          [t('staff.clinic.action'), visit.action],
          [t('staff.author'), visit.staffName],
        ],
        changes: {
          authorId: visit.staffId,
          correct: () => navigation.navigate('ClinicForm', visit),
          remove: () => api.removeHealthVisit({ studentId: visit.studentId, id: visit.id }),
        },
      })}
    />
  );
}

export function ClinicFormScreen({
  id,
  studentId,
  studentName,
  date = serverNow(),
  complaint = '',
  action = '',
}: Partial<ClinicVisit>) {
  const form = useEntryForm({
    schema: endpoints.addHealthVisit.input,
    initial: { studentId, date, complaint, action },
    send: (values) => (id ? api.correctHealthVisit({ ...values, id }) : api.addHealthVisit(values)),
  });
  return (
    <FormScreen form={form} title={t(id ? 'staff.correction' : 'staff.clinic.add')} subtitle={studentName}>
      {!id && <StudentField form={form} name="studentId" label={t('common.student')} />}
      <TextField form={form} name="complaint" label={t('staff.clinic.complaint')} />
      <TextField
        form={form}
        name="action"
        label={t('staff.clinic.action')}
        hint={t('staff.shownToFamily')}
        multiline
      />
      <InstantField form={form} name="date" label={t('staff.time')} />
    </FormScreen>
  );
}
