import { StyleSheet, View } from 'react-native';
import { useTapShield } from '../stores/lastTap';
import { sizes } from '../theme';

export interface Band {
  top: number;
  height: number;
}

/** An unseen layer that takes the taps on its parent, or on a band across it. Browser tests wait for it to go. */
export function TapCover({ band }: { band?: Band }) {
  return <View collapsable={false} style={band ? [styles.band, band] : StyleSheet.absoluteFill} />;
}

/** Covers the place of the last tap, for a moment after what was tapped has gone. */
export function TapShield() {
  const { y } = useTapShield();
  return y !== undefined && <TapCover band={{ top: y - sizes.target, height: 2 * sizes.target }} />;
}

const styles = StyleSheet.create({ band: { position: 'absolute', left: 0, right: 0 } });
