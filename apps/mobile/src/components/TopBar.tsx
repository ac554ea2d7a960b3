import { useNavigation } from '@react-navigation/native';
import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../locales/translate';
import { colors, sizes, space } from '../theme';
import { useIsTab } from './Frame';
import { IconButton } from './IconButton';
import { Inline, Stack } from './Layout';
import { Text } from './Text';

export interface TopBarProps {
  title: string;
  subtitle?: string;
  /** Between the back button and the title. */
  leading?: ReactNode;
  /** At the right, usually an IconButton. */
  action?: ReactNode;
  /** Under the title, usually a TabStrip. */
  below?: ReactNode;
}

export const BackButton = memo(function BackButton({ look }: { look?: 'onDark' }) {
  const navigation = useNavigation();
  return (
    <IconButton look={look} icon={ChevronLeftIcon} label={t('common.back')} onPress={navigation.goBack} />
  );
});

export function TopBar({ title, subtitle, leading, action, below }: TopBarProps) {
  const { top } = useSafeAreaInsets();
  const isTab = useIsTab();
  const { width, fontScale } = useWindowDimensions();
  const hasRoomForLeading = width / fontScale >= 340;
  return (
    <View style={[styles.bar, { paddingTop: top }]}>
      <Inline style={styles.titleLine}>
        {!isTab && <BackButton />}
        {hasRoomForLeading && leading}
        <Stack fills gap="none" style={isTab && styles.tabTitle}>
          <Text
            role="heading"
            variant={isTab ? 'title' : 'heading'}
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" numberOfLines={2} maxFontSizeMultiplier={1.4}>
              {subtitle}
            </Text>
          ) : null}
        </Stack>
        {action}
      </Inline>
      {below}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.white, borderBottomWidth: 1, borderBottomColor: colors.hairline },
  titleLine: { minHeight: sizes.topBar, paddingHorizontal: space.l, paddingVertical: space.s },
  tabTitle: { paddingLeft: space.xs },
});
