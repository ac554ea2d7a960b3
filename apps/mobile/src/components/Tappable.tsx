import { createContext, type Ref, useContext, useId, useLayoutEffect } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle,
} from 'react-native';
import { noteTap, shieldLastTap, wasTappedLast } from '../stores/lastTap';
import { dropConfirmingToast } from '../stores/overlays';

export interface TappableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress?: () => unknown;
  ref?: Ref<View>;
}

/** True in a row or a card, where another control takes the place of one that goes. */
export const InListContext = createContext(false);

/** Anything that can be pressed: it shrinks slightly at once. */
export function Tappable({ style, role = 'button', onPress, ...rest }: TappableProps) {
  const id = useId();
  const isInList = useContext(InListContext);
  useLayoutEffect(
    () => () => {
      if (isInList && wasTappedLast(id)) shieldLastTap();
    },
    [id, isInList],
  );
  return (
    <Pressable
      role={role}
      onPress={(event) => {
        noteTap(event, id);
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
