import type { LucideIcon } from 'lucide-react-native';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, space, type Tone } from '../theme';
import { IconTile } from './Badges';
import { Inline } from './Layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

export interface RowProps {
  title: string;
  caption?: string;
  icon?: LucideIcon;
  tone?: Tone;
  /** In place of the icon. */
  leading?: ReactNode;
  /** A pill, a figure or a button. Without it, a row that can be pressed shows a chevron. */
  trailing?: ReactNode;
  onPress?: () => unknown;
}

export function Row({ title, caption, icon, tone, leading, trailing, onPress }: RowProps) {
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <Inline fills wraps gap="s">
        <View style={styles.words}>
          <Text variant="strong">{title}</Text>
          {caption ? <Text variant="caption">{caption}</Text> : null}
        </View>
        {trailing}
      </Inline>
      {onPress && !trailing && <ChevronRightIcon size={20} color={colors.inkSoft} />}
    </>
  );
  return onPress ? (
    <Tappable onPress={onPress} style={styles.row}>
      {content}
    </Tappable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

/** A label over its value. */
export function Fact({ label, value }: { label: string; value: string }) {
  return (
    <View>
      <Text variant="caption">{label}</Text>
      <Text selectable>{value}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingVertical: space.m,
    minHeight: sizes.target,
  },
  // On a narrow screen the pill drops below the words, sooner than squeeze them.
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
});
