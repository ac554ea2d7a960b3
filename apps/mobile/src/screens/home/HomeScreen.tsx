import { useNavigation } from '@react-navigation/native';
import BellIcon from 'lucide-react-native/icons/bell';
import SettingsIcon from 'lucide-react-native/icons/settings';
import { Pill } from '../../components/Badges';
import { Frame } from '../../components/Frame';
import { IconButton } from '../../components/IconButton';
import { Inline, Stack } from '../../components/Layout';
import { NightHeader } from '../../components/NightHeader';
import { ScrollBody } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useMe, useSelectedStudent } from '../../hooks/useMe';
import { useMenu, useOpener } from '../../hooks/useMenu';
import { usePages } from '../../hooks/usePages';
import { useResource } from '../../hooks/useResource';
import { t } from '../../locales/translate';
import { queryClient } from '../../services/queryCache';
import { LinkPrompt } from './LinkPrompt';
import { StudentsOverview } from './StudentsOverview';
import { Tiles } from './Tiles';

function Greeting() {
  const navigation = useNavigation();
  const { name, isDemo } = useMe();
  const openSettings = useOpener('Settings');
  const hasUnread = usePages('listNotices', {}).data?.some(({ readAt }) => !readAt);
  return (
    <Inline gap="s">
      <Stack fills gap="none">
        <Inline gap="s" wraps>
          <Text variant="caption" color="accentSoft">
            {t('home.greeting')}
          </Text>
          {isDemo && <Pill tone="waiting" label={t('home.demo')} />}
        </Inline>
        <Text role="heading" variant="title" color="white" numberOfLines={2}>
          {name}
        </Text>
      </Stack>
      <IconButton
        look="onDark"
        icon={BellIcon}
        label={t('home.inbox')}
        hasDot={hasUnread}
        onPress={() => navigation.navigate('Inbox')}
      />
      {openSettings && (
        <IconButton look="onDark" icon={SettingsIcon} label={t('home.settings')} onPress={openSettings} />
      )}
    </Inline>
  );
}

export function HomeScreen() {
  const student = useSelectedStudent();
  const cards = useMenu('homeCard');
  const everything = { ...useResource('getMe', {}), reload: () => queryClient.invalidateQueries() };
  const renderCard = ({ name, component: HomeCard }: (typeof cards)[number]) => <HomeCard key={name} />;

  const top = (
    <NightHeader>
      <Greeting />
      {student ? <StudentsOverview selected={student} /> : <LinkPrompt />}
    </NightHeader>
  );
  return (
    <Frame hasDarkTop updatedAt={everything.updatedAt}>
      <ScrollBody top={top} resource={everything}>
        {cards.filter(({ order }) => order < 0).map(renderCard)}
        <Tiles />
        {cards.filter(({ order }) => order >= 0).map(renderCard)}
      </ScrollBody>
    </Frame>
  );
}
