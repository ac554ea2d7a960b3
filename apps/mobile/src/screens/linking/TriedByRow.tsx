import type { StudentLinks } from '@pesantren/contract';
import { useNavigation } from '@react-navigation/native';
import { Pill } from '../../components/Badges';
import { Row } from '../../components/Row';
import { t } from '../../locales/translate';
import { nameOfUser } from '../../utils/peopleText';
import { joinWithDots, phoneText } from '../../utils/recordText';

/** An account that entered wrong codes for a student's number. */
export function TriedByRow({ userId, name, phone, failures, blockedUntil }: StudentLinks['triedBy'][number]) {
  const navigation = useNavigation();
  return (
    <Row
      title={nameOfUser({ name })}
      caption={joinWithDots(phone && phoneText(phone), t('linking.blocks.failures', { count: failures }))}
      trailing={blockedUntil !== null && <Pill tone="bad" label={t('linking.blocks.accountBlocked')} />}
      onPress={() => navigation.navigate('User', { id: userId })}
    />
  );
}
