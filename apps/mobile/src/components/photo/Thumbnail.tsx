import { Image } from 'expo-image';
import ImageIcon from 'lucide-react-native/icons/image';
import ImageOffIcon from 'lucide-react-native/icons/image-off';
import { StyleSheet, View } from 'react-native';
import { t } from '../../locales/translate';
import { colors, space } from '../../theme';
import { Text } from '../Text';
import { useJpegSource } from './useJpegSource';

/** Fills its parent, with an icon until the photo is there. */
export function Thumbnail({
  data,
  error,
  label,
}: {
  data: Uint8Array | undefined;
  error?: unknown;
  label: string;
}) {
  const source = useJpegSource(data);
  if (source)
    return <Image source={source} accessibilityLabel={label} cachePolicy="none" style={styles.frame} />;
  const Icon = error ? ImageOffIcon : ImageIcon;
  return (
    <View style={[styles.frame, styles.empty]}>
      <Icon size={22} color={colors.inkSoft} />
      {error ? (
        <Text variant="caption" color="inkOnTint" isCentred numberOfLines={2}>
          {t('activities.photo.notLoaded')}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colors.well },
  empty: { alignItems: 'center', justifyContent: 'center', gap: space.xs, padding: space.xs },
});
