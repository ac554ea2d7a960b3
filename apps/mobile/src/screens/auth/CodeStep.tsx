import { endpoints, limits } from '@pesantren/contract';
import Constants from 'expo-constants';
import { Button } from '../../components/Button';
import { SubmitButton } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextFields';
import { inputStyles } from '../../components/inputs/inputStyles';
import { NightScreen } from '../../components/NightHeader';
import { useAction } from '../../hooks/useAction';
import { useEntryForm } from '../../hooks/useEntryForm';
import { t } from '../../locales/translate';
import { api } from '../../services/api';
import { showToast } from '../../stores/overlays';
import { meetAccountLanguage } from '../../stores/preferences';
import { phoneText } from '../../utils/recordText';
import type { StepProps } from './steps';

/** The model or the browser, by which the user tells her sign-ins apart. */
const device = Constants.deviceName?.trim().slice(0, limits.nameLength) || undefined;

export function CodeStep({ navigation, route }: StepProps<'Code'>) {
  const { phone } = route.params;
  const form = useEntryForm({
    schema: endpoints.verifyCode.input,
    initial: { phone, code: '' },
    fieldOfError: { wrong_code: 'code' },
    async send(values) {
      const { hasPin, hasName, needsResetCode, language, ...locked } = await api.verifyCode({
        ...values,
        device,
      });
      meetAccountLanguage(language, { isNewAccount: !hasPin && !needsResetCode });
      if (hasPin) navigation.replace('Pin', locked);
      // Someone whom an admin added may respell the name that the admin typed.
      else navigation.replace('NewPin', { locked, needsResetCode, needsName: !(needsResetCode && hasName) });
    },
  });
  const resend = useAction(async () => {
    await api.requestCode({ phone });
    form.resetField('code');
    showToast(t('auth.resent'));
  });

  return (
    <NightScreen
      title={t('auth.codeTitle')}
      text={t('auth.codeText', { phone: phoneText(phone) })}
      footer={<SubmitButton form={form} label={t('common.next')} />}
    >
      <TextField
        form={form}
        name="code"
        label={t('auth.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        maxLength={6}
        autoFocus
        onSubmitEditing={form.submit}
        style={inputStyles.code}
      />
      <Button kind="plain" label={t('auth.resend')} isBusy={resend.isBusy} onPress={resend.run} />
    </NightScreen>
  );
}
