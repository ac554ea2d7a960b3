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
    <NativeText
      style={[variants[variant], { color: colors[color] }, isCentred && styles.centred, style]}
      {...rest}
    />
  );
}

const variants = StyleSheet.create(typeScale);
const styles = StyleSheet.create({ centred: { textAlign: 'center' } });
