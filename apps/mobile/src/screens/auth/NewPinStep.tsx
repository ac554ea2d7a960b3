import { field, type InputOf, resetCode, shape } from '@pesantren/contract';
import { SubmitButton } from '../../components/form/FormScreen';
import { PinField, TextField } from '../../components/form/TextFields';
import { inputStyles } from '../../components/inputs/inputStyles';
import { NightScreen } from '../../components/NightHeader';
import { useEntryForm } from '../../hooks/useEntryForm';
import { t } from '../../locales/translate';
import { completeSignIn } from '../../services/account';
import { api } from '../../services/api';
import { codeOf } from '../../services/callError';
import type { SignInSteps, StepProps } from './steps';

const newPinForm = ({ needsName, needsResetCode }: SignInSteps['NewPin']) =>
  shape.refine(
    shape.object({
      name: needsName ? field.label : shape.optional(field.label),
      resetCode: needsResetCode ? resetCode : shape.optional(resetCode),
      pin: field.pin,
      repeated: field.pin,
    }),
    (values) => {
      if (values.pin !== values.repeated) throw new shape.Fault('mismatch', { field: 'repeated' });
      return values;
    },
  );

async function setPin(entry: InputOf<'setFirstPin'>): Promise<void> {
  try {
    await api.setFirstPin(entry);
  } catch (error) {
    // The reply to an earlier try was lost.
    if (codeOf(error) !== 'pin_already_set') throw error;
    await api.checkPin({ pin: entry.pin });
  }
}

/** For a new account, and after the office has reset the PIN. */
export function NewPinStep({ route: { params } }: StepProps<'NewPin'>) {
  const { locked, needsName, needsResetCode } = params;
  const form = useEntryForm({
    schema: newPinForm(params),
    initial: { name: '', resetCode: '', pin: '', repeated: '' },
    fieldOfError: { wrong_reset_code: 'resetCode', reset_code_needed: 'resetCode' },
    send: ({ repeated, ...entry }) => completeSignIn(locked, () => setPin(entry)),
  });
  return (
    <NightScreen
      title={t(needsResetCode ? 'auth.resetTitle' : 'auth.accountTitle')}
      text={t(needsResetCode ? 'auth.resetText' : 'auth.accountText')}
      footer={<SubmitButton form={form} label={t('auth.start')} />}
    >
      {needsResetCode && (
        <TextField
          form={form}
          name="resetCode"
          label={t('auth.resetCode')}
          hint={t('auth.resetCodeHint')}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          style={inputStyles.code}
        />
      )}
      {needsName && (
        <TextField
          form={form}
          name="name"
          label={t('auth.name')}
          autoComplete="name"
          autoCapitalize="words"
          autoFocus={!needsResetCode}
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('pin')}
        />
      )}
      <PinField
        form={form}
        name="pin"
        label={t('auth.newPin')}
        onChange={({ nativeEvent }) => nativeEvent.text.length === 6 && form.setFocus('repeated')}
      />
      <PinField form={form} name="repeated" label={t('auth.repeatPin')} onSubmitEditing={form.submit} />
    </NightScreen>
  );
}
