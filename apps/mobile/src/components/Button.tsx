import { LinearGradient } from 'expo-linear-gradient';
import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, gradients, radii, shadows, sizes, space, tones } from '../theme';
import { Tappable } from './Tappable';
import { Text } from './Text';

export interface ButtonProps {
  label: string;
  onPress: () => unknown;
  kind?: 'primary' | 'outline' | 'danger' | 'plain';
  icon?: LucideIcon;
  isSmall?: boolean;
  isBusy?: boolean;
  disabled?: boolean;
}

const inks = { primary: 'white', outline: 'accentInk', danger: 'danger', plain: 'accentInk' } as const;

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon: Icon,
  isSmall,
  isBusy,
  disabled,
}: ButtonProps) {
  const ink = inks[kind];
  return (
    <Tappable
      onPress={onPress}
      disabled={disabled || isBusy}
      aria-busy={isBusy}
      style={[styles.button, styles[kind], isSmall && styles.small]}
    >
      {kind === 'primary' && (
        <LinearGradient colors={gradients.button} end={{ x: 1, y: 1 }} style={styles.fill} />
      )}
      <View aria-hidden>
        {isBusy ? (
          <ActivityIndicator color={colors[ink]} style={styles.icon} />
        ) : (
          Icon && <Icon size={20} color={colors[ink]} style={styles.icon} />
        )}
      </View>
      <Text variant={isSmall ? 'label' : 'subtitle'} color={ink} isCentred style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.gutter,
    paddingVertical: space.s,
    borderRadius: radii.full,
  },
  small: { minHeight: sizes.target, paddingHorizontal: space.l },
  primary: { backgroundColor: colors.accentInk, ...shadows.raised },
  outline: { backgroundColor: colors.white, borderWidth: 1, borderColor: colors.hairline },
  danger: { backgroundColor: tones.bad.tint },
  plain: {},
  fill: { position: 'absolute', inset: 0, borderRadius: radii.full },
  icon: { marginRight: space.s },
  label: { flexShrink: 1 },
});
