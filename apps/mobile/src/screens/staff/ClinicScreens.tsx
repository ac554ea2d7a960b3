import { type ClinicVisit, endpoints } from '@pesantren/contract';
import { useNavigation } from '@react-navigation/native';
import StethoscopeIcon from 'lucide-react-native/icons/stethoscope';
import { useWatch } from 'react-hook-form';
import { Pill } from '../../components/Badges';
import { Button } from '../../components/Button';
import { CallFamily } from '../../components/CallFamily';
import { ChoiceField, StudentField } from '../../components/form/ChoiceFields';
import { DateField, InstantField } from '../../components/form/DateFields';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextFields';
import { useEntryForm } from '../../hooks/useEntryForm';
import { useIllnessNow } from '../../hooks/useIllnessNow';
import { useListSearch } from '../../hooks/useListSearch';
import { usePages } from '../../hooks/usePages';
import { t } from '../../locales/translate';
import { api } from '../../services/api';
import { schoolToday, serverNow } from '../../services/clock';
import { decisionText, outcomeChoices, stateBadge } from '../../utils/illnessText';
import { joinWithDots } from '../../utils/recordText';
import { momentText } from '../../utils/timeText';
import { PatientCases, PatientNotes } from './clinic/PatientFacts';
import { Logbook } from './Logbook';

export function ClinicScreen() {
  const navigation = useNavigation();
  const stateOf = useIllnessNow();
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
        trailing: stateOf(visit).state !== 'back' && <Pill {...stateBadge(stateOf(visit))} />,
        facts: [
          [t('staff.time'), momentText(visit.date)],
          [t('staff.clinic.complaint'), visit.complaint],
          [t('staff.clinic.action'), visit.action],
          [t('illness.clinic.outcome'), decisionText(visit.outcome, visit.until) ?? null],
          [t('staff.author'), visit.staffName],
        ],
        step: (
          <>
            <Button
              label={t('illness.clinic.openCase')}
              onPress={() => navigation.navigate('ClinicCase', { studentId: visit.studentId, id: visit.id })}
            />
            <CallFamily studentId={visit.studentId} studentName={visit.studentName} />
          </>
        ),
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
  outcome = 'back',
  until,
}: Partial<ClinicVisit>) {
  const form = useEntryForm({
    schema: endpoints.addHealthVisit.input,
    initial: { studentId, date, complaint, action, outcome, until: until ?? schoolToday() },
    send: (values) => (id ? api.correctHealthVisit({ ...values, id }) : api.addHealthVisit(values)),
  });
  const [patientId, chosenOutcome] = useWatch({ control: form.control, name: ['studentId', 'outcome'] });
  return (
    <FormScreen form={form} title={t(id ? 'staff.correction' : 'staff.clinic.add')} subtitle={studentName}>
      {!id && <StudentField form={form} name="studentId" label={t('common.student')} />}
      {patientId ? <PatientNotes studentId={patientId} /> : null}
      {patientId && !id ? <PatientCases studentId={patientId} /> : null}
      <TextField form={form} name="complaint" label={t('staff.clinic.complaint')} />
      <TextField
        form={form}
        name="action"
        label={t('staff.clinic.action')}
        hint={t('staff.shownToFamily')}
        multiline
      />
      <ChoiceField
        form={form}
        name="outcome"
        label={t('illness.clinic.outcome')}
        choices={outcomeChoices()}
      />
      {chosenOutcome !== 'back' && (
        <DateField
          form={form}
          name="until"
          label={t('illness.clinic.until')}
          hint={t('illness.clinic.untilHint')}
        />
      )}
      <InstantField form={form} name="date" label={t('staff.time')} />
    </FormScreen>
  );
}
