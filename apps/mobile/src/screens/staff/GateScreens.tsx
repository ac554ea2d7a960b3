import { gateDirections, type GateEntry, gatePassing, type InputOf } from '@pesantren/contract';
import { useNavigation } from '@react-navigation/native';
import LogInIcon from 'lucide-react-native/icons/log-in';
import LogOutIcon from 'lucide-react-native/icons/log-out';
import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import { Button } from '../../components/Button';
import { ChoiceField, StudentField } from '../../components/form/ChoiceFields';
import { InstantField } from '../../components/form/DateFields';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextFields';
import { Grid } from '../../components/Layout';
import { useEntryForm } from '../../hooks/useEntryForm';
import { useListSearch } from '../../hooks/useListSearch';
import { useMe } from '../../hooks/useMe';
import { usePages } from '../../hooks/usePages';
import { t } from '../../locales/translate';
import { api } from '../../services/api';
import { CallError } from '../../services/callError';
import { serverNow } from '../../services/clock';
import { enqueue } from '../../services/sendQueue';
import { joinWithDots } from '../../utils/recordText';
import { momentText } from '../../utils/timeText';
import { Logbook } from './Logbook';
import { OutboxPrompt } from './OutboxPrompt';

const looks = { in: { icon: LogInIcon, tone: 'good' }, out: { icon: LogOutIcon, tone: 'info' } } as const;

export function GateLogScreen() {
  const navigation = useNavigation();
  const me = useMe();
  const { search, header, empty } = useListSearch(
    { icon: ShieldCheckIcon, title: t('staff.gate.none'), text: t('staff.gate.noneHint') },
    t('staff.gate.find'),
  );
  return (
    <Logbook
      empty={empty}
      header={
        <>
          <OutboxPrompt />
          {header}
        </>
      }
      title={t('staff.gate.title')}
      pages={usePages('listGateEntries', { search })}
      footer={
        <Grid>
          <Button
            kind="outline"
            label={t('staff.gate.addStudent')}
            onPress={() => navigation.navigate('GateForm', { isStudent: true })}
          />
          <Button label={t('staff.gate.addVisitor')} onPress={() => navigation.navigate('GateForm')} />
        </Grid>
      }
      lineOf={(entry) => {
        const direction = t(`staff.gate.${entry.direction}`);
        const who = t(
          entry.permitId ? 'staff.gate.onPermit' : entry.studentId ? 'common.student' : 'staff.gate.visitor',
        );
        const changes = {
          // Any guard may put right a passing on a permit.
          authorId: entry.permitId ? me.id : entry.recordedBy,
          correct: () => navigation.navigate('GateForm', entry),
          remove: () => api.removeGateEntry({ id: entry.id }),
        };
        return {
          ...looks[entry.direction],
          title: entry.studentName ?? entry.visitorName ?? '',
          caption: `${joinWithDots(direction, who)}\n${momentText(entry.at)}`,
          facts: [
            [joinWithDots(direction, who), momentText(entry.at)],
            [t('staff.gate.purpose'), entry.note],
          ],
          changes,
        };
      }}
    />
  );
}

type Props = Partial<GateEntry> & { isStudent?: boolean };

export function GateFormScreen({
  id,
  studentId,
  studentName,
  visitorName,
  isStudent = Boolean(studentId),
  direction,
  at = serverNow(),
  note = '',
}: Props) {
  const navigation = useNavigation();
  const form = useEntryForm<InputOf<'addGateEntry'>>({
    schema: isStudent ? gatePassing.ofStudent : gatePassing.ofVisitor,
    initial: {
      ...(isStudent ? { studentId: studentId ?? '' } : { visitorName: visitorName ?? '' }),
      direction,
      at,
      note,
    },
    fieldOfError: { return_before_exit: 'at' },
    send(values) {
      if (id) return api.correctGateEntry({ ...values, id });
      if (values.at > serverNow())
        throw new CallError('invalid_input', 422, { fields: { at: { code: 'in_future' } } });
      return enqueue({ kind: 'gateEntry', entry: values });
    },
  });
  return (
    <FormScreen
      form={form}
      title={t(id ? 'staff.correction' : isStudent ? 'staff.gate.addStudent' : 'staff.gate.addVisitor')}
      onDone={id ? undefined : navigation.goBack}
    >
      {isStudent ? (
        <StudentField
          form={form}
          name="studentId"
          label={t('common.student')}
          hint={t('staff.gate.studentHint')}
          initialName={studentName ?? undefined}
        />
      ) : (
        <TextField
          form={form}
          name="visitorName"
          label={t('staff.gate.visitorName')}
          autoCapitalize="words"
        />
      )}
      <ChoiceField
        form={form}
        name="direction"
        label={t('staff.gate.direction')}
        choices={gateDirections.map((value) => ({ value, label: t(`staff.gate.${value}`) }))}
      />
      <TextField form={form} name="note" label={t('staff.gate.purpose')} hint={t('staff.optional')} />
      <InstantField form={form} name="at" label={t('staff.time')} />
    </FormScreen>
  );
}
