import type { LucideIcon } from 'lucide-react-native';
import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import InfoIcon from 'lucide-react-native/icons/info';
import { StyleSheet } from 'react-native';
import { radii, space, type Tone, tones } from '../theme';
import { CallOffice } from './CallButtons';
import { Inline, Stack } from './Layout';
import { Text } from './Text';

interface Props {
  title?: string;
  text?: string;
  tone?: Tone;
  icon?: LucideIcon;
}

/** A tinted note that stands out from the cards. */
export function Callout({
  title,
  text,
  tone = 'good',
  icon: Icon = tone === 'bad' ? CircleAlertIcon : InfoIcon,
}: Props) {
  const isAlert = tone === 'bad';
  return (
    <Stack
      role={isAlert ? 'alert' : undefined}
      style={[styles.callout, { backgroundColor: tones[tone].tint }]}
    >
      <Inline>
        <Icon size={22} color={tones[tone].ink} />
        <Stack fills gap="none">
          {title ? (
            <Text variant="subtitle" color={isAlert ? 'danger' : 'ink'}>
              {title}
            </Text>
          ) : null}
          {text ? (
            <Text variant="caption" color={isAlert ? 'danger' : 'inkOnTint'}>
              {text}
            </Text>
          ) : null}
        </Stack>
      </Inline>
      <CallOffice under={text} />
    </Stack>
  );
}

const styles = StyleSheet.create({ callout: { padding: space.l, borderRadius: radii.card } });
