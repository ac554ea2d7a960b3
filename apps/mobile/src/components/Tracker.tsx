import CircleIcon from 'lucide-react-native/icons/circle';
import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../theme';
import { Stack } from './Layout';
import { Text } from './Text';

export interface TrackerStep {
  title: string;
  caption?: string;
  state: 'done' | 'waiting' | 'failed';
}

const marks = {
  done: { Icon: CircleCheckIcon, color: colors.accentInk },
  waiting: { Icon: CircleIcon, color: colors.inkSoft },
  failed: { Icon: CircleAlertIcon, color: colors.danger },
};

/** The steps of a workflow, top to bottom. */
export function Tracker({ steps }: { steps: TrackerStep[] }) {
  return (
    <View>
      {steps.map(({ title, caption, state }, index) => {
        const { Icon, color } = marks[state];
        const isLast = index === steps.length - 1;
        return (
          <View key={index} style={styles.step}>
            <View style={styles.rail}>
              <Icon size={20} color={color} />
              {!isLast && <View style={styles.line} />}
            </View>
            <Stack fills gap="none" style={!isLast && styles.spaced}>
              <Text
                variant="strong"
                color={({ done: 'ink', waiting: 'inkSoft', failed: 'danger' } as const)[state]}
              >
                {title}
              </Text>
              {caption ? <Text variant="caption">{caption}</Text> : null}
            </Stack>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: space.m },
  rail: { alignItems: 'center' },
  line: { flex: 1, width: 2, backgroundColor: colors.hairline },
  spaced: { paddingBottom: space.m },
});
