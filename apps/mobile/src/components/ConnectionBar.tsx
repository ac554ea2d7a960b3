import CircleArrowUpIcon from 'lucide-react-native/icons/circle-arrow-up';
import CloudUploadIcon from 'lucide-react-native/icons/cloud-upload';
import WifiOffIcon from 'lucide-react-native/icons/wifi-off';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAction } from '../hooks/useAction';
import { t } from '../locales/translate';
import { takeNewRelease } from '../services/release';
import { useConnection } from '../stores/connection';
import { colors, sizes, space } from '../theme';
import { joinWithDots } from '../utils/recordText';
import { updatedText } from '../utils/timeText';
import { Button } from './Button';
import { Inline, Stack } from './Layout';
import { Text } from './Text';

const isWeb = Platform.OS === 'web';

export const useHasConnectionBar = () =>
  useConnection(({ isOnline, isOutdated, hasNewRelease, unsent }) =>
    Boolean(!isOnline || isOutdated || hasNewRelease || unsent?.count),
  );

/** Says that the server is out of reach or needs a newer app, how old the screen is, and how many entries wait. */
export function ConnectionBar({ updatedAt }: { updatedAt?: number }) {
  const { isOnline, isOutdated, hasNewRelease, hasUnstored, unsent } = useConnection();
  const update = useAction(takeNewRelease);
  // A release that can wait gives way to news of the signal and of unsent entries.
  const offersUpdate = isOutdated || (hasNewRelease && isOnline && !unsent?.count);
  const { top } = useSafeAreaInsets();
  const Icon = offersUpdate ? CircleArrowUpIcon : isOnline ? CloudUploadIcon : WifiOffIcon;
  const cause = offersUpdate
    ? t(isWeb ? 'common.newVersion' : 'common.updateApp')
    : !isOnline && t('common.offline');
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
            {joinWithDots(cause, detail, hasUnstored && t('common.unstored'))}
          </Text>
        </Stack>
        {offersUpdate ? (
          isWeb && (
            <Button
              kind="outline"
              isSmall
              label={t('common.reload')}
              isBusy={update.isBusy}
              onPress={() => update.run()}
            />
          )
        ) : unsent?.count ? (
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
