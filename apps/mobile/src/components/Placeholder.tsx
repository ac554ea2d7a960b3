import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { radii, space, type Tone, tones } from '../theme';
import { Button, type ButtonProps } from './Button';
import { CallOffice } from './CallButtons';
import { Stack } from './Layout';
import { Text } from './Text';

export interface PlaceholderProps {
  icon: LucideIcon;
  title: string;
  text?: string;
  tone?: Tone;
  action?: ButtonProps;
}

/** Stands where content would: an icon, a sentence and what to do next. */
export function Placeholder({ icon: Icon, title, text, tone = 'good', action }: PlaceholderProps) {
  return (
    <Stack style={styles.placeholder}>
      <View style={[styles.disc, { backgroundColor: tones[tone].tint }]}>
        <Icon size={30} color={tones[tone].ink} />
      </View>
      <Text variant="heading" isCentred>
        {title}
      </Text>
      {text ? (
        <Text color="inkSoft" isCentred>
          {text}
        </Text>
      ) : null}
      {action && <Button kind="outline" {...action} />}
      <CallOffice under={text} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  placeholder: { alignItems: 'center', paddingVertical: space.xxl, paddingHorizontal: space.m },
  disc: { width: 72, height: 72, borderRadius: radii.full, alignItems: 'center', justifyContent: 'center' },
});
