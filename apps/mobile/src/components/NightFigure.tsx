import { StyleSheet } from 'react-native';
import { sizes } from '../theme';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** One figure on the student's dark card. A value that is not known shows as a dash, never as zero. */
export function NightFigure({
  label,
  value = '–',
  onPress,
}: {
  label: string;
  value?: string;
  onPress: () => void;
}) {
  return (
    <Tappable onPress={onPress} style={styles.figure}>
      <Text variant="caption" color="accentSoft">
        {label}
      </Text>
      <Text variant="strong" color="white">
        {value}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, minHeight: sizes.target, justifyContent: 'center' },
});
