import { monogramLetters } from '@pesantren/contract';
import type { LucideIcon } from 'lucide-react-native';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { colors, radii, sizes, type Tone, tones } from '../theme';
import { Text } from './Text';

export function Pill({ label, tone = 'good' }: { label: string; tone?: Tone }) {
  return (
    <View style={[styles.pill, { backgroundColor: tones[tone].tint }]}>
      <Text variant="label" style={{ color: tones[tone].ink }}>
        {label}
      </Text>
    </View>
  );
}

export function IconTile({ icon: Icon, tone = 'good' }: { icon: LucideIcon; tone?: Tone }) {
  return (
    <View style={[styles.tile, { backgroundColor: tones[tone].tint }]}>
      <Icon size={20} color={tones[tone].ink} />
    </View>
  );
}

export function Monogram({ name, size = sizes.target }: { name: string; size?: number }) {
  return (
    <View style={[styles.monogram, { width: size, height: size }]} aria-hidden>
      <Text
        variant="subtitle"
        color="white"
        maxFontSizeMultiplier={1.2}
        style={{ fontSize: size * 0.36, lineHeight: size / 2 }}
      >
        {monogramLetters(name)}
      </Text>
    </View>
  );
}

export function NewDot({ style }: { style?: StyleProp<ViewStyle> }) {
  return <View style={[styles.dot, style]} />;
}

const styles = StyleSheet.create({
  pill: { paddingHorizontal: 10, paddingVertical: 3, borderRadius: radii.full },
  tile: { width: 40, height: 40, borderRadius: radii.tile, alignItems: 'center', justifyContent: 'center' },
  monogram: {
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentInk,
  },
  dot: { width: 8, height: 8, borderRadius: radii.full, backgroundColor: colors.gold },
});
