import { endpoints } from '@pesantren/contract';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextFields';
import { Text } from '../../components/Text';
import { useEntryForm } from '../../hooks/useEntryForm';
import { t } from '../../locales/translate';
import { api } from '../../services/api';
import { LinkBlocksCard } from './LinkBlocksScreen';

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
      title={t('linking.desk.unblockAccount')}
      submitLabel={t('linking.desk.lift')}
      doneText={t('linking.desk.lifted')}
    >
      <Text color="inkSoft">{t('linking.desk.unblockText')}</Text>
      <TextField form={form} name="phone" label={t('linking.desk.guardianPhone')} inputMode="tel" />
      <LinkBlocksCard />
    </FormScreen>
  );
}
