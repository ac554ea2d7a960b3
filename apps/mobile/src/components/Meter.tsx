import { StyleSheet, View } from 'react-native';
import { type ColorName, colors, radii } from '../theme';

interface Props {
  /** From 0 to 1, like `mark`. */
  share: number;
  mark?: number;
  color?: ColorName;
}

const percent = (share: number) => `${Math.min(1, Math.max(0, share)) * 100}%` as const;

/** A progress bar. Its figure must stand beside it in words. */
export function Meter({ share, mark, color = 'accent' }: Props) {
  return (
    <View style={styles.track} aria-hidden>
      <View style={[styles.track, { width: percent(share), backgroundColor: colors[color] }]} />
      {mark !== undefined && <View style={[styles.mark, { left: percent(mark) }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radii.full, backgroundColor: colors.well },
  mark: { position: 'absolute', top: -3, width: 2, height: 12, backgroundColor: colors.ink },
});
