import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { colors, radii, shadows, space } from '../theme';
import { Stack } from './Layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface CardProps extends PropsWithChildren {
  onPress?: () => unknown;
  style?: StyleProp<ViewStyle>;
}

export function Card({ onPress, style, children }: CardProps) {
  const look = [cardStyles.surface, cardStyles.padded, style];
  return onPress ? (
    <Tappable onPress={onPress} style={look}>
      {children}
    </Tappable>
  ) : (
    <View style={look}>{children}</View>
  );
}

/** A card of rows with hairlines between them. */
export function Rows({ children }: PropsWithChildren) {
  return (
    <View style={[cardStyles.surface, cardStyles.rows]}>
      {Children.toArray(children).map((child, index) => (
        <View key={(child as ReactElement).key} style={index > 0 && cardStyles.divided}>
          {child}
        </View>
      ))}
    </View>
  );
}

/** A small-capitals label over its content. */
export function Section({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <Stack gap="s">
      <Text role="heading" aria-level={2} variant="label" color="inkSoft" style={cardStyles.sectionTitle}>
        {title}
      </Text>
      {children}
    </Stack>
  );
}

export const cardStyles = StyleSheet.create({
  surface: {
    backgroundColor: colors.white,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    ...shadows.card,
  },
  padded: { padding: space.l, gap: space.m },
  rows: { paddingHorizontal: space.l, paddingVertical: space.xs },
  divided: { borderTopWidth: 1, borderTopColor: colors.hairline },
  sectionTitle: { textTransform: 'uppercase', letterSpacing: 0.4, marginTop: space.xs },
});
