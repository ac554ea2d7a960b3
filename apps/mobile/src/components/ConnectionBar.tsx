import CloudUploadIcon from 'lucide-react-native/icons/cloud-upload';
import WifiOffIcon from 'lucide-react-native/icons/wifi-off';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../locales/translate';
import { useConnection } from '../stores/connection';
import { colors, sizes, space } from '../theme';
import { joinWithDots } from '../utils/recordText';
import { updatedText } from '../utils/timeText';
import { Button } from './Button';
import { Inline, Stack } from './Layout';
import { Text } from './Text';

export const useHasConnectionBar = () =>
  useConnection(({ isOnline, unsent }) => !isOnline || Boolean(unsent?.count));

/** Says that the server is out of reach, how old the screen is, and how many entries wait. */
export function ConnectionBar({ updatedAt }: { updatedAt?: number }) {
  const { isOnline, unsent } = useConnection();
  const { top } = useSafeAreaInsets();
  const Icon = isOnline ? CloudUploadIcon : WifiOffIcon;
  const detail = unsent?.count
    ? t('common.unsent', { count: unsent.count })
    : updatedAt
      ? updatedText(updatedAt)
      : undefined;
  return (
    <View style={[styles.bar, { paddingTop: top }]}>
      <Inline role="status" style={styles.content}>
        <Icon size={18} color={colors.white} />
        <Stack fills>
          <Text variant="label" color="white">
            {joinWithDots(!isOnline && t('common.offline'), detail)}
          </Text>
        </Stack>
        {unsent?.count ? (
          <Button kind="outline" isSmall label={t('common.send')} onPress={unsent.send} />
        ) : null}
      </Inline>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.charcoal },
  content: { minHeight: sizes.connectionBar, paddingHorizontal: space.gutter, paddingVertical: space.xs },
});
