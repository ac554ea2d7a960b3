import { type TextMessage, textSettingsOf, type TextStatus } from '@pesantren/contract';
import { useNavigation } from '@react-navigation/native';
import { openURL } from 'expo-linking';
import GaugeIcon from 'lucide-react-native/icons/gauge';
import MessageSquareTextIcon from 'lucide-react-native/icons/message-square-text';
import PhoneIcon from 'lucide-react-native/icons/phone';
import { useState } from 'react';
import { Pill } from '../../components/Badges';
import { Button } from '../../components/Button';
import { Card, Rows } from '../../components/Card';
import { Chips } from '../../components/inputs/Chips';
import { SwitchRow } from '../../components/inputs/Toggles';
import { ListScreen } from '../../components/ListScreen';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { useMe } from '../../hooks/useMe';
import { usePages } from '../../hooks/usePages';
import { useResource } from '../../hooks/useResource';
import { useSavedSwitch } from '../../hooks/useSavedSwitch';
import { t } from '../../locales/translate';
import { api } from '../../services/api';
import type { Tone } from '../../theme';
import { joinWithDots, numberText, phoneText } from '../../utils/recordText';
import { momentText } from '../../utils/timeText';

const statusTones: Record<TextStatus, Tone> = {
  waiting: 'waiting',
  sent: 'good',
  failed: 'bad',
  cancelled: 'neutral',
};

/** Urgent texts have a filter of their own, or a school's invitations would bury them. */
const filters = ['all', 'urgent', 'failed', 'waiting', 'sent'] as const;
type Filter = (typeof filters)[number];

const inputFor = (filter: Filter) =>
  filter === 'all' ? {} : filter === 'urgent' ? { kind: filter } : { status: filter };

function filterLabel(filter: Filter): string {
  if (filter === 'all') return t('common.all');
  return filter === 'urgent' ? t('texts.urgent') : t(`texts.status.${filter}`);
}

/** On Home while a family has not been reached. */
export function UnsentTextsCard() {
  const navigation = useNavigation();
  const count = useResource('getTextTotals', {}).data?.urgentUnsent;
  if (!count) return null;
  return (
    <Rows>
      <Row
        icon={MessageSquareTextIcon}
        tone="bad"
        title={t('texts.unsent', { count })}
        caption={t('texts.unsentHint')}
        onPress={() => navigation.navigate('TextMessages', { filter: 'urgent' })}
      />
    </Rows>
  );
}

function MessageCard({ message }: { message: TextMessage }) {
  const { kind, topic, phone, userName, studentNames, status, cause, httpStatus } = message;
  const call = useAction(() => openURL(`tel:${phone}`));
  const why = cause && t(`texts.cause.${cause}`, { httpStatus: httpStatus ?? '' });
  return (
    <Card>
      <Row
        title={joinWithDots(t(`texts.topic.${topic ?? 'invitation'}`), studentNames.join(', '))}
        caption={`${joinWithDots(userName, phoneText(phone))}\n${momentText(message.settledAt ?? message.createdAt)}`}
        trailing={<Pill tone={statusTones[status]} label={t(`texts.status.${status}`)} />}
      />
      {why && <Text>{status === 'waiting' ? `${why} ${t('texts.triedAgain')}` : why}</Text>}
      {status === 'cancelled' && <Text variant="caption">{t('texts.cancelledHint')}</Text>}
      {why && kind === 'urgent' && (
        <Button kind="outline" icon={PhoneIcon} label={t('texts.call')} onPress={call.run} />
      )}
    </Card>
  );
}

function SchoolControls() {
  const navigation = useNavigation();
  const settings = textSettingsOf(useMe().school);
  const toggle = useSavedSwitch(settings.urgentTexts, (urgentTexts) => api.updateSchool({ urgentTexts }));
  const totals = useResource('getTextTotals', {}).data;
  return (
    <Rows>
      <SwitchRow label={t('texts.settings.urgentTexts')} caption={t('texts.schoolHint')} {...toggle} />
      <Row
        icon={GaugeIcon}
        title={t('texts.limits')}
        caption={
          totals &&
          t('texts.sentToday', {
            urgent: numberText(totals.urgentToday),
            invitations: numberText(totals.invitationsToday),
          })
        }
        onPress={() => navigation.navigate('TextLimits')}
      />
    </Rows>
  );
}

export function TextMessagesScreen({ filter: first = 'all' }: { filter?: Filter }) {
  const [filter, setFilter] = useState<Filter>(filters.includes(first) ? first : 'all');
  return (
    <ListScreen
      title={t('texts.title')}
      pages={usePages('listTexts', inputFor(filter))}
      header={
        <>
          <SchoolControls />
          <Chips
            scrolls
            label={t('texts.show')}
            choices={filters.map((value) => ({ value, label: filterLabel(value) }))}
            value={filter}
            onPress={setFilter}
          />
        </>
      }
      hasCards
      renderItem={(message) => <MessageCard message={message} />}
      empty={{ icon: MessageSquareTextIcon, title: t('texts.empty'), text: t('texts.emptyText') }}
    />
  );
}
