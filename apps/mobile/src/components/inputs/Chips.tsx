import { ScrollView, StyleSheet } from 'react-native';
import { colors, radii, sizes, space } from '../../theme';
import { Inline } from '../Layout';
import { Tappable } from '../Tappable';
import { Text } from '../Text';

export interface Choice<Value> {
  value: Value;
  label: string;
}

interface Props<Value> {
  label: string;
  choices: readonly Choice<Value>[];
  /** An array lets several be chosen. */
  value: Value | readonly Value[] | undefined;
  onPress: (value: Value) => void;
  /** One line that scrolls, in place of wrapping. */
  scrolls?: boolean;
}

export function Chips<Value extends string | number>({
  label,
  choices,
  value,
  onPress,
  scrolls,
}: Props<Value>) {
  const isMultiple = Array.isArray(value);
  const chips = (
    <Inline role={isMultiple ? 'group' : 'radiogroup'} aria-label={label} wraps={!scrolls} gap="s">
      {choices.map((choice) => {
        const isChosen = isMultiple ? value.includes(choice.value) : value === choice.value;
        return (
          <Tappable
            key={choice.value}
            role={isMultiple ? 'checkbox' : 'radio'}
            aria-checked={isChosen}
            onPress={() => onPress(choice.value)}
            style={[styles.chip, isChosen && styles.chosen]}
          >
            <Text variant="label" color={isChosen ? 'white' : 'ink'}>
              {choice.label}
            </Text>
          </Tappable>
        );
      })}
    </Inline>
  );
  if (!scrolls) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.line}
      contentContainerStyle={styles.lineContent}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.target,
    // Wide enough for two digits, so that rows of numbers line up.
    minWidth: sizes.target + 6,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.l,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.white,
  },
  chosen: { backgroundColor: colors.accentInk, borderColor: colors.accentInk },
  line: { flexGrow: 0, marginHorizontal: -space.gutter },
  lineContent: { paddingHorizontal: space.gutter },
});
