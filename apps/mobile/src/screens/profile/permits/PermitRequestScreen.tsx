import { endpoints, instantAt, isPermitted, shiftDate, type Student } from '@pesantren/contract';
import { useNavigation } from '@react-navigation/native';
import PlusIcon from 'lucide-react-native/icons/plus';
import { Button } from '../../../components/Button';
import { InstantField } from '../../../components/form/DateFields';
import { FormScreen } from '../../../components/form/FormScreen';
import { TextField } from '../../../components/form/TextFields';
import { useEntryForm } from '../../../hooks/useEntryForm';
import { useMe } from '../../../hooks/useMe';
import { t } from '../../../locales/translate';
import { api } from '../../../services/api';
import { schoolToday, schoolZone } from '../../../services/clock';

export function PermitRequestButton({ student }: { student: Student }) {
  const navigation = useNavigation();
  return (
    <Button
      icon={PlusIcon}
      label={t('profile.permits.request')}
      onPress={() => navigation.navigate('PermitRequest', { student })}
    />
  );
}

export function PermitRequestScreen({ student }: { student: Student }) {
  const tomorrowAt = (time: string) => instantAt(shiftDate(schoolToday(), 1), time, schoolZone());
  const { name, roles, flags } = useMe();
  const form = useEntryForm({
    schema: endpoints.requestPermit.input,
    initial: {
      studentId: student.id,
      reason: '',
      from: tomorrowAt('08:00'),
      to: tomorrowAt('17:00'),
      collectedBy: name,
    },
    send: api.requestPermit,
  });
  return (
    <FormScreen
      form={form}
      title={t('profile.permits.request')}
      subtitle={student.name}
      submitLabel={t('profile.permits.submit')}
      doneText={t(isPermitted('decidePermit', roles, flags) ? 'permits.filed' : 'profile.permits.sent')}
    >
      <TextField form={form} name="reason" label={t('profile.permits.reason')} multiline />
      <InstantField form={form} name="from" label={t('profile.permits.from')} />
      <InstantField form={form} name="to" label={t('profile.permits.to')} />
      <TextField
        form={form}
        name="collectedBy"
        label={t('profile.permits.collectedBy')}
        autoCapitalize="words"
      />
    </FormScreen>
  );
}
