import PhoneIcon from 'lucide-react-native/icons/phone';
import { Linking } from 'react-native';
import { officeNumberText } from '../locales/officeNumber';
import { t } from '../locales/translate';
import { showToast } from '../stores/overlays';
import { usePreferences } from '../stores/preferences';
import { phoneText } from '../utils/phoneText';
import { Button } from './Button';
import { IconButton } from './IconButton';

/** Opens the phone's dialler. A tablet may have none. */
export const dial = (phone: string) =>
  Linking.openURL(`tel:${phone}`).catch(() =>
    showToast(t('auth.noDialler', { phone: phoneText(phone) }), { isFailure: true }),
  );

export function CallButton({ name, phone }: { name: string; phone: string }) {
  return <IconButton icon={PhoneIcon} label={t('people.call', { name })} onPress={() => dial(phone)} />;
}

/** Goes under any text, and shows only if that text gives the office's number. */
export function CallOffice({ under }: { under: string | undefined }) {
  const { officePhone } = usePreferences.getState();
  if (!officePhone || !under?.includes(officeNumberText())) return null;
  return (
    <Button
      kind="outline"
      isSmall
      icon={PhoneIcon}
      label={t('auth.callOffice')}
      onPress={() => dial(officePhone)}
    />
  );
}
