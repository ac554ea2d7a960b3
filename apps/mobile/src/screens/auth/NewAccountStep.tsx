import { field, shape } from '@pesantren/contract';
import { SubmitButton } from '../../components/form/FormScreen';
import { PinField, TextField } from '../../components/form/TextFields';
import { NightScreen } from '../../components/NightHeader';
import { useEntryForm } from '../../hooks/useEntryForm';
import { t } from '../../locales/translate';
import { completeSignIn } from '../../services/account';
import { api } from '../../services/api';
import { codeOf } from '../../services/callError';
import type { StepProps } from './steps';

const newAccount = shape.refine(
  shape.object({ name: field.label, pin: field.pin, repeated: field.pin }),
  (values) => {
    if (values.pin !== values.repeated) throw new shape.Fault('mismatch', { field: 'repeated' });
    return values;
  },
);

async function createAccount(name: string, pin: string): Promise<void> {
  try {
    await api.setFirstPin({ name, pin });
  } catch (error) {
    // The reply to an earlier try was lost.
    if (codeOf(error) !== 'pin_already_set') throw error;
    await api.checkPin({ pin });
  }
}

export function NewAccountStep({ route }: StepProps<'NewAccount'>) {
  const form = useEntryForm({
    schema: newAccount,
    initial: { name: '', pin: '', repeated: '' },
    send: ({ name, pin }) => completeSignIn(route.params, () => createAccount(name, pin)),
  });
  return (
    <NightScreen
      title={t('auth.accountTitle')}
      text={t('auth.accountText')}
      footer={<SubmitButton form={form} label={t('auth.start')} />}
    >
      <TextField form={form} name="name" label={t('auth.name')} autoComplete="name" autoCapitalize="words" />
      <PinField form={form} name="pin" label={t('auth.newPin')} />
      <PinField form={form} name="repeated" label={t('auth.repeatPin')} onSubmitEditing={form.submit} />
    </NightScreen>
  );
}
