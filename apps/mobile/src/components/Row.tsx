import type { LucideIcon } from 'lucide-react-native';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import type { PropsWithChildren, ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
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

const WORDS_WIDTH = 120;

/** On a narrow screen or with large text, what trails drops below the words, sooner than squeeze them. */
export function RowWords({
  caption,
  trailing,
  children,
}: PropsWithChildren<Pick<RowProps, 'caption' | 'trailing'>>) {
  const scale = PixelRatio.getFontScale();
  return (
    <Inline fills wraps gap="s">
      <View style={[styles.words, scale > 1 && { flexBasis: WORDS_WIDTH * scale }]}>
        {children}
        {caption ? <Text variant="caption">{caption}</Text> : null}
      </View>
      {trailing}
    </Inline>
  );
}

export function Row({ title, caption, icon, tone, leading, trailing, onPress }: RowProps) {
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <RowWords caption={caption} trailing={trailing}>
        <Text variant="strong">{title}</Text>
      </RowWords>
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
  words: { flexGrow: 1, flexShrink: 1, flexBasis: WORDS_WIDTH },
});
