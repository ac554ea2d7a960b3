import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { Stack } from '../../components/Layout';
import { colors, radii, space } from '../../theme';

export function NightCard({ children }: PropsWithChildren) {
  return <Stack style={styles.card}>{children}</Stack>;
}

const styles = StyleSheet.create({
  card: {
    padding: space.l,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.nightBorder,
    backgroundColor: colors.nightCard,
  },
});
