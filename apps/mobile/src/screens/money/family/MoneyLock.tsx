import { useNavigation } from '@react-navigation/native';
import IdCardIcon from 'lucide-react-native/icons/id-card';
import WifiOffIcon from 'lucide-react-native/icons/wifi-off';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { useMe } from '../../../hooks/useMe';
import { t } from '../../../locales/translate';
import { useIsOnline } from '../../../stores/connection';

export function useMayMoveMoney(): boolean {
  const isOnline = useIsOnline();
  return useMe().identityStatus === 'verified' && isOnline;
}

/** Says why a family's money actions are disabled, if they are. */
export function MoneyLock() {
  const { identityStatus } = useMe();
  const isOnline = useIsOnline();
  const navigation = useNavigation();
  if (!isOnline) return <Callout tone="neutral" icon={WifiOffIcon} text={t('money.offline')} />;
  if (identityStatus === 'verified') return null;
  return (
    <>
      <Callout tone="waiting" icon={IdCardIcon} text={t(`money.unverified.${identityStatus}`)} />
      <Button kind="outline" label={t('identity.title')} onPress={() => navigation.navigate('Identity')} />
    </>
  );
}
