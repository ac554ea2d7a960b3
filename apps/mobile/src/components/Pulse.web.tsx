import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { pulse } from '../theme';

/** In CSS, since Animated would add a tenth to what loads before the sign-in screen. */
export const Pulse = (props: ViewProps) => (
  <View {...props} style={!matchMedia('(prefers-reduced-motion: reduce)').matches && styles.pulsing} />
);

const styles = StyleSheet.create({
  pulsing: {
    animationKeyframes: [{ to: { opacity: pulse.opacity } }],
    animationDuration: `${pulse.ms}ms`,
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
  } as ViewStyle,
});
