import { type DeletionRequest, schoolDate } from '@pesantren/contract';
import { useNavigation } from '@react-navigation/native';
import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import UserXIcon from 'lucide-react-native/icons/user-x';
import { Pill } from '../../components/Badges';
import { Card, Rows } from '../../components/Card';
import { DestructiveButton } from '../../components/DestructiveButton';
import { Inline } from '../../components/Layout';
import { ListScreen } from '../../components/ListScreen';
import { Row } from '../../components/Row';
import { usePages } from '../../hooks/usePages';
import { t } from '../../locales/translate';
import { api } from '../../services/api';
import { schoolZone, serverNow } from '../../services/clock';
import { nameOfUser } from '../../utils/peopleText';
import { joinWithDots, phoneText } from '../../utils/recordText';
import { dateText, inlineMomentText } from '../../utils/timeText';

function deadlineOf({ dueAt }: DeletionRequest) {
  const date = dateText(schoolDate(dueAt, schoolZone()));
  return dueAt < serverNow()
    ? { tone: 'bad' as const, label: t('users.deletion.overdue', { date }) }
    : { tone: 'waiting' as const, label: t('users.deletion.due', { date }) };
}

/** On Home while any request is open, so that its deadline is not missed. */
export function DeletionsDueCard() {
  const navigation = useNavigation();
  const [nearest] = usePages('listDeletionRequests', {}).data ?? [];
  if (!nearest) return null;
  const { tone, label } = deadlineOf(nearest);
  return (
    <Rows>
      <Row
        icon={UserXIcon}
        tone={tone}
        title={t('users.deletion.title')}
        caption={label}
        onPress={() => navigation.navigate('DeletionRequests')}
      />
    </Rows>
  );
}

function RequestCard({ request }: { request: DeletionRequest }) {
  const navigation = useNavigation();
  const { id } = request;

  return (
    <Card>
      <Inline>
        <Pill {...deadlineOf(request)} />
      </Inline>
      <Row
        title={nameOfUser(request)}
        caption={joinWithDots(
          phoneText(request.phone),
          t('users.deletion.askedAt', { when: inlineMomentText(request.requestedAt) }),
        )}
        onPress={() => navigation.navigate('User', { id })}
      />
      <DestructiveButton
        label={t('users.deletion.complete')}
        question={t('users.deletion.question', { name: nameOfUser(request) })}
        effect={t('users.deletion.effect')}
        act={() => api.completeDeletion({ id })}
        doneText={t('users.deletion.completed')}
      />
    </Card>
  );
}

export function DeletionRequestsScreen() {
  return (
    <ListScreen
      title={t('users.deletion.title')}
      pages={usePages('listDeletionRequests', {})}
      hasCards
      renderItem={(request) => <RequestCard request={request} />}
      empty={{ icon: ShieldCheckIcon, title: t('users.deletion.empty'), text: t('users.deletion.emptyText') }}
    />
  );
}
