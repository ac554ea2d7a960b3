import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import LockIcon from 'lucide-react-native/icons/lock';
import WifiOffIcon from 'lucide-react-native/icons/wifi-off';
import { type ReactNode, useEffect, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useAction } from '../hooks/useAction';
import type { Resource } from '../hooks/useResource';
import { t } from '../locales/translate';
import { codeOf, isDenial } from '../services/callError';
import { easeTo, useMayMove } from '../stores/motion';
import { colors, radii } from '../theme';
import { errorText } from '../utils/errorText';
import { Stack } from './Layout';
import { Placeholder } from './Placeholder';

const PULSE_MS = 700;

export function Skeleton() {
  const [opacity] = useState(() => new Animated.Value(1));
  const mayMove = useMayMove();
  useEffect(() => {
    if (!mayMove) return;
    const pulse = Animated.loop(Animated.sequence([0.4, 1].map((to) => easeTo(opacity, to, PULSE_MS))));
    // A short wait ends before the pulse could take time from it.
    const timer = setTimeout(() => pulse.start(), PULSE_MS / 2);
    return () => {
      clearTimeout(timer);
      pulse.stop();
    };
  }, [opacity, mayMove]);
  return (
    <Animated.View role="progressbar" aria-label={t('common.loading')} style={{ opacity }}>
      <Stack>
        {[88, 150, 64].map((height) => (
          <View key={height} style={[styles.block, { height }]} />
        ))}
      </Stack>
    </Animated.View>
  );
}

export function LoadFailure({ error, reload }: Pick<Resource<unknown>, 'error' | 'reload'>) {
  const { run, isBusy } = useAction(() => reload());
  if (isDenial(error))
    return (
      <Placeholder
        icon={LockIcon}
        tone="neutral"
        title={t('common.notAvailable')}
        text={codeOf(error) === 'feature_off' ? undefined : errorText(error)}
      />
    );
  const isOffline = codeOf(error) === 'unreachable';
  return (
    <Placeholder
      icon={isOffline ? WifiOffIcon : CircleAlertIcon}
      tone={isOffline ? 'neutral' : 'bad'}
      title={t(isOffline ? 'common.noConnection' : 'common.loadFailed')}
      text={errorText(error)}
      action={{ label: t('common.retry'), isBusy, onPress: run }}
    />
  );
}

/** A skeleton while a resource loads, the reason if that fails, and its content once there is any. */
export function Loaded<T>({
  resource,
  children,
}: {
  resource: Resource<T>;
  children: (data: T) => ReactNode;
}) {
  if (resource.data !== undefined) return children(resource.data);
  return resource.error ? <LoadFailure {...resource} /> : <Skeleton />;
}

const styles = StyleSheet.create({
  block: { borderRadius: radii.card, backgroundColor: colors.hairline, opacity: 0.6 },
});
