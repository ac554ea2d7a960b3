import { StyleSheet, View } from 'react-native';
import { colors, space, tones } from '../../theme';
import { Card } from '../Card';
import { Text } from '../Text';

/** Says what a file should hold, over a few rows drawn as a spreadsheet. */
export function SampleSheet({ title, text, rows }: { title: string; text: string; rows: string[][] }) {
  return (
    <Card>
      <Text variant="subtitle">{title}</Text>
      <View style={styles.sheet}>
        {rows.map((cells, row) => (
          <View key={row} style={[styles.row, row === 0 && styles.heading]}>
            {cells.map((cell, column) => (
              <Text
                key={column}
                variant={row === 0 ? 'label' : 'caption'}
                numberOfLines={1}
                style={styles.cell}
              >
                {cell}
              </Text>
            ))}
          </View>
        ))}
      </View>
      <Text color="inkSoft">{text}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  sheet: { borderTopWidth: 1, borderLeftWidth: 1, borderColor: colors.hairline },
  row: { flexDirection: 'row' },
  heading: { backgroundColor: tones.good.tint },
  cell: {
    flex: 1,
    padding: space.xs,
    borderRightWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
});
