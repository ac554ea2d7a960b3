import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useMovedRows } from '../hooks/useHold';
import { colors, radii, shadows, space } from '../theme';
import { Stack } from './Layout';
import { useMovingCard } from './MovingCards';
import { TapCover } from './TapCover';
import { InListContext, Tappable } from './Tappable';
import { Text } from './Text';

interface CardProps extends PropsWithChildren {
  onPress?: () => unknown;
  style?: StyleProp<ViewStyle>;
}

export function Card({ onPress, style, children }: CardProps) {
  const look = [cardStyles.surface, cardStyles.padded, style];
  const card = useMovingCard();
  return (
    <InListContext value>
      {onPress ? (
        <Tappable ref={card} onPress={onPress} style={look}>
          {children}
        </Tappable>
      ) : (
        <View ref={card} style={look}>
          {children}
        </View>
      )}
    </InListContext>
  );
}

/** One place in a list. It takes no taps while `hasMoved`. */
export function ListPlace({
  hasMoved,
  style,
  children,
}: PropsWithChildren<{ hasMoved: boolean; style?: StyleProp<ViewStyle> }>) {
  return (
    <View style={style}>
      <InListContext value>{children}</InListContext>
      {hasMoved && <TapCover />}
    </View>
  );
}

/** A card of rows with hairlines between them. */
export function Rows({ children }: PropsWithChildren) {
  const rows = Children.toArray(children) as ReactElement[];
  const hasMoved = useMovedRows(rows.map(({ key }) => key));
  return (
    <View ref={useMovingCard()} style={[cardStyles.surface, cardStyles.rows]}>
      {rows.map((row, index) => (
        <ListPlace key={row.key} hasMoved={hasMoved(index)} style={index > 0 && cardStyles.divided}>
          {row}
        </ListPlace>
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
