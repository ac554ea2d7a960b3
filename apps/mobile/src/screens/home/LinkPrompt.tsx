import { useNavigation } from '@react-navigation/native';
import LinkIcon from 'lucide-react-native/icons/link';
import { Button } from '../../components/Button';
import { Stack } from '../../components/Layout';
import { Text } from '../../components/Text';
import { t } from '../../locales/translate';
import { NightCard } from './NightCard';

export function LinkPrompt() {
  const navigation = useNavigation();
  return (
    <NightCard>
      <Stack gap="xs">
        <Text variant="subtitle" color="white">
          {t('home.linkPrompt')}
        </Text>
        <Text variant="caption" color="accentSoft">
          {t('home.linkPromptText')}
        </Text>
      </Stack>
      <Button icon={LinkIcon} label={t('linking.title')} onPress={() => navigation.navigate('LinkStudent')} />
    </NightCard>
  );
}
