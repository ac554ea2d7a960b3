import { type Announcement, type AnnouncementType, announcementTypes } from '@pesantren/contract';
import { useNavigation } from '@react-navigation/native';
import NewspaperIcon from 'lucide-react-native/icons/newspaper';
import PlusIcon from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { Pill } from '../../components/Badges';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Inline, Stack } from '../../components/Layout';
import { ListScreen } from '../../components/ListScreen';
import { TabStrip } from '../../components/TabStrip';
import { Text } from '../../components/Text';
import { useOpener } from '../../hooks/useMenu';
import { t } from '../../locales/translate';
import { dayOfText, weekdayDateText } from '../../utils/timeText';
import { typeLooks, useFeed } from './feed';

function NewsItem({ item }: { item: Announcement }) {
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('Announcement', { id: item.id })}>
      <Inline gap="s" wraps>
        <Pill tone={typeLooks[item.type].tone} label={t(`news.type.${item.type}`)} />
        <Text variant="caption">{dayOfText(item.publishedAt)}</Text>
      </Inline>
      <Stack gap="xs">
        <Text variant="subtitle">{item.title}</Text>
        {item.eventDate && (
          <Text variant="label" color="accentInk">
            {weekdayDateText(item.eventDate)}
          </Text>
        )}
        <Text color="inkSoft" numberOfLines={2}>
          {item.body.slice(0, 200).replace(/\s+/g, ' ')}
        </Text>
      </Stack>
    </Card>
  );
}

export function NewsScreen() {
  const [type, setType] = useState<AnnouncementType | 'all'>('all');
  const feed = useFeed(type === 'all' ? undefined : type);
  const write = useOpener('WriteAnnouncement');
  const tabs = [
    { value: 'all' as const, label: t('common.all') },
    ...announcementTypes.map((value) => ({ value, label: t(`news.type.${value}`) })),
  ];
  return (
    <ListScreen
      title={t('news.tab')}
      action={write && <IconButton icon={PlusIcon} label={t('news.write')} onPress={write} />}
      below={<TabStrip tabs={tabs} value={type} onChange={setType} />}
      pages={feed}
      hasCards
      renderItem={(item) => <NewsItem item={item} />}
      empty={{ icon: NewspaperIcon, title: t('news.empty'), text: t('news.emptyText') }}
    />
  );
}
