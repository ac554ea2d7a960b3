import { field, type InputOf, shape } from '@pesantren/contract';
import KeyRoundIcon from 'lucide-react-native/icons/key-round';
import { useRef, useState } from 'react';
import { Button } from '../../components/Button';
import { FormScreen } from '../../components/form/FormScreen';
import { PinField, TextField } from '../../components/form/TextFields';
import { Placeholder } from '../../components/Placeholder';
import { Screen } from '../../components/Screen';
import { useAction } from '../../hooks/useAction';
import { useEntryForm } from '../../hooks/useEntryForm';
import { useMe } from '../../hooks/useMe';
import { t } from '../../locales/translate';
import { api } from '../../services/api';
import { codeOf, isOutcomeUnknown } from '../../services/callError';
import { showToast } from '../../stores/overlays';
import { phoneText } from '../../utils/recordText';

const pinChange = shape.refine(
  shape.object({ oldPin: field.pin, newPin: field.pin, repeated: field.pin, code: field.digits(6) }),
  (values) => {
    if (values.newPin !== values.repeated) throw new shape.Fault('mismatch', { field: 'repeated' });
    return values;
  },
);

export function ChangePinScreen() {
  const { phone } = useMe();
  const [isCodeSent, setCodeSent] = useState(false);

  const unansweredPin = useRef<string>(undefined);
  async function changePin(change: InputOf<'changePin'>) {
    try {
      await api.changePin(change).catch((error: unknown) => {
        if (codeOf(error) !== 'wrong_pin' || unansweredPin.current !== change.newPin) throw error;
        // If the unanswered try went through, the old PIN is wrong because the new one holds.
        return api.checkPin({ pin: change.newPin });
      });
    } catch (error) {
      unansweredPin.current = isOutcomeUnknown(error) ? change.newPin : undefined;
      throw error;
    }
  }

  const form = useEntryForm({
    schema: pinChange,
    initial: { oldPin: '', newPin: '', repeated: '', code: '' },
    fieldOfError: { wrong_pin: 'oldPin', wrong_code: 'code', pin_unchanged: 'newPin' },
    send: ({ repeated, ...change }) => changePin(change),
  });
  const sendCode = useAction(async () => {
    await api.requestCode({ phone });
    form.resetField('code');
    if (isCodeSent) showToast(t('auth.resent'));
    setCodeSent(true);
  });
  const codeButton = { isBusy: sendCode.isBusy, onPress: sendCode.run };

  if (!isCodeSent) {
    return (
      <Screen
        title={t('settings.changePin')}
        footer={
          <>
            <Button label={t('auth.sendCode')} {...codeButton} />
            {sendCode.error ? (
              <Button kind="plain" label={t('auth.haveCode')} onPress={() => setCodeSent(true)} />
            ) : null}
          </>
        }
      >
        <Placeholder
          icon={KeyRoundIcon}
          title={t('settings.codeFirst')}
          text={t('settings.codeFirstText', { phone: phoneText(phone) })}
        />
      </Screen>
    );
  }
  return (
    <FormScreen title={t('settings.changePin')} form={form}>
      <TextField
        form={form}
        name="code"
        label={t('auth.code')}
        hint={t('auth.codeText', { phone: phoneText(phone) })}
        inputMode="numeric"
        autoComplete="one-time-code"
        maxLength={6}
      />
      <PinField form={form} name="oldPin" label={t('settings.oldPin')} hint={t('auth.pinText')} />
      <PinField form={form} name="newPin" label={t('auth.newPin')} hint={t('settings.newPinHint')} />
      <PinField form={form} name="repeated" label={t('auth.repeatPin')} />
      <Button kind="plain" label={t('auth.resend')} {...codeButton} />
    </FormScreen>
  );
}
