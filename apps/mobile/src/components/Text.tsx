import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { type ColorName, colors, typeScale } from '../theme';

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  color?: ColorName;
  isCentred?: boolean;
}

export function Text({
  variant = 'body',
  color = variant === 'caption' ? 'inkSoft' : 'ink',
  isCentred,
  style,
  ...rest
}: Props) {
  return (
    <NativeText style={[variants[variant], inks[color], isCentred && styles.centred, style]} {...rest} />
  );
}

// Registered styles, unlike inline ones, are converted only once on the web.
const inks = StyleSheet.create(
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);
const variants = StyleSheet.create(typeScale);
const styles = StyleSheet.create({ centred: { textAlign: 'center' } });
