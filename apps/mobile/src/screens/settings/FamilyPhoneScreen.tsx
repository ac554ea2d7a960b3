import { field, shape } from '@pesantren/contract';
import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { Button } from '../../components/Button';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextFields';
import { Text } from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { useEntryForm } from '../../hooks/useEntryForm';
import { useMe } from '../../hooks/useMe';
import { t } from '../../locales/translate';
import { api } from '../../services/api';
import { showToast } from '../../stores/overlays';
import { phoneText } from '../../utils/recordText';

const entry = shape.object({ familyPhone: shape.orBlank(field.phone) });

export function FamilyPhoneScreen() {
  const navigation = useNavigation();
  const { phone, familyPhone = '' } = useMe();
  const form = useEntryForm({
    schema: entry,
    initial: { familyPhone: phoneText(familyPhone) },
    send: api.updateMe,
  });
  const typed = useWatch({ control: form.control, name: 'familyPhone' });
  const withdraw = useAction(async () => {
    await api.updateMe({ familyPhone: '' });
    showToast(t('settings.familyPhone.withdrawn'));
    if (navigation.isFocused()) navigation.goBack();
  });
  return (
    <FormScreen title={t('settings.familyPhone.title')} form={form}>
      <Text>{t('settings.familyPhone.text')}</Text>
      <TextField
        form={form}
        name="familyPhone"
        label={t('auth.phone')}
        hint={t('settings.familyPhone.hint')}
        inputMode="tel"
      />
      {typed ? null : (
        <Button
          kind="outline"
          label={t('settings.familyPhone.useOwn', { phone: phoneText(phone) })}
          onPress={() => form.setValue('familyPhone', phoneText(phone), { shouldDirty: true })}
        />
      )}
      {familyPhone ? (
        <Button
          kind="danger"
          label={t('settings.familyPhone.withdraw')}
          isBusy={withdraw.isBusy}
          onPress={withdraw.run}
        />
      ) : null}
    </FormScreen>
  );
}
