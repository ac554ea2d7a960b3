import { endpoints } from '@pesantren/contract';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextFields';
import { Text } from '../../components/Text';
import { useEntryForm } from '../../hooks/useEntryForm';
import { t } from '../../locales/translate';
import { api } from '../../services/api';

export function LinkUnblockScreen() {
  const form = useEntryForm({
    schema: endpoints.liftAccountBlock.input,
    initial: { phone: '' },
    send: (values) => api.liftAccountBlock(values),
    fieldOfError: { unknown_phone: 'phone' },
  });
  return (
    <FormScreen
      form={form}
      title={t('office.links.unblockAccount')}
      submitLabel={t('office.links.lift')}
      doneText={t('office.links.lifted')}
    >
      <Text color="inkSoft">{t('office.links.unblockText')}</Text>
      <TextField form={form} name="phone" label={t('office.links.guardianPhone')} inputMode="tel" />
    </FormScreen>
  );
}
