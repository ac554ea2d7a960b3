import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { dropConfirmingToast } from '../stores/overlays';

export interface TappableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress?: () => unknown;
}

/** Anything that can be pressed: it shrinks slightly at once. */
export function Tappable({ style, role = 'button', onPress, ...rest }: TappableProps) {
  return (
    <Pressable
      role={role}
      onPress={() => {
        dropConfirmingToast();
        onPress?.();
      }}
      style={({ pressed }) => [style, pressed && styles.pressed, rest.disabled && styles.disabled]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.85, transform: [{ scale: 0.98 }] },
  disabled: { opacity: 0.45 },
});
