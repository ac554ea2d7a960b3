import { useNavigation } from '@react-navigation/native';
import IdCardIcon from 'lucide-react-native/icons/id-card';
import { Rows } from '../../components/Card';
import { ListScreen } from '../../components/ListScreen';
import { Row } from '../../components/Row';
import { usePages } from '../../hooks/usePages';
import { t } from '../../locales/translate';
import { joinWithDots } from '../../utils/recordText';
import { inlineMomentText, momentText } from '../../utils/timeText';

/** On an admin's Home, since nobody who waits here can pay. */
export function IdentitiesWaitingCard() {
  const navigation = useNavigation();
  const oldest = usePages('listIdentityClaims', {}).data?.[0];
  return (
    oldest && (
      <Rows>
        <Row
          icon={IdCardIcon}
          tone="waiting"
          title={t('identity.queue')}
          caption={t('identity.waitingSince', { when: inlineMomentText(oldest.submittedAt) })}
          onPress={() => navigation.navigate('IdentityQueue')}
        />
      </Rows>
    )
  );
}

export function IdentityQueueScreen() {
  const navigation = useNavigation();
  return (
    <ListScreen
      title={t('identity.queue')}
      pages={usePages('listIdentityClaims', {})}
      empty={{ icon: IdCardIcon, title: t('identity.queueEmpty'), text: t('identity.queueEmptyHint') }}
      renderItem={({ id, name, card, submittedAt }) => (
        <Row
          icon={IdCardIcon}
          tone="waiting"
          title={name}
          caption={joinWithDots(t(`identity.cards.${card}`), momentText(submittedAt))}
          onPress={() => navigation.navigate('IdentityReview', { id })}
        />
      )}
    />
  );
}
