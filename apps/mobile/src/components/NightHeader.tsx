import { LinearGradient } from 'expo-linear-gradient';
import { type PropsWithChildren, type ReactNode, useId } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { colors, gradients, radii, type Sky, space } from '../theme';
import { Frame } from './Frame';
import { Stack } from './Layout';
import { ScrollBody } from './Screen';
import { Text } from './Text';
import { BackButton } from './TopBar';

const darkGreen: Sky = { gradient: gradients.night, glow: colors.accent };

/** The dark header, with its soft glow. */
export function NightHeader({ sky = darkGreen, children }: PropsWithChildren<{ sky?: Sky }>) {
  const { top } = useSafeAreaInsets();
  const glowId = useId();
  return (
    <LinearGradient colors={sky.gradient} style={[styles.header, { backgroundColor: sky.gradient[0] }]}>
      <Svg style={StyleSheet.absoluteFill} width="100%" height="100%" aria-hidden>
        <Defs>
          <RadialGradient id={glowId} cx="100%" cy="0%" r="80%">
            <Stop offset={0} stopColor={sky.glow} stopOpacity={0.3} />
            <Stop offset={1} stopColor={sky.glow} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${glowId})`} />
      </Svg>
      <Stack style={{ padding: space.gutter, paddingTop: top + space.xl }}>{children}</Stack>
    </LinearGradient>
  );
}

interface Props extends PropsWithChildren {
  title: string;
  text: string;
  /** Above the title. By default, the back button. */
  lead?: ReactNode;
  footer?: ReactNode;
}

/** A screen that opens with a title and a sentence on the dark header. */
export function NightScreen({ title, text, lead = <BackButton look="onDark" />, footer, children }: Props) {
  const top = (
    <NightHeader>
      {lead}
      <Stack gap="xs">
        <Text role="heading" variant="display" color="white">
          {title}
        </Text>
        <Text color="accentSoft">{text}</Text>
      </Stack>
    </NightHeader>
  );
  return (
    <Frame hasDarkTop footer={footer}>
      <ScrollBody top={top}>{children}</ScrollBody>
    </Frame>
  );
}

const styles = StyleSheet.create({
  header: {
    borderBottomLeftRadius: radii.header,
    borderBottomRightRadius: radii.header,
    overflow: 'hidden',
  },
});
