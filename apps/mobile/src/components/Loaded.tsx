import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import LockIcon from 'lucide-react-native/icons/lock';
import WifiOffIcon from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAction } from '../hooks/useAction';
import type { Resource } from '../hooks/useResource';
import { t } from '../locales/translate';
import { codeOf, isDenial } from '../services/callError';
import { colors, radii } from '../theme';
import { errorText } from '../utils/errorText';
import { Stack } from './Layout';
import { Placeholder } from './Placeholder';
import { Pulse } from './Pulse';

export function Skeleton() {
  return (
    <Pulse role="progressbar" aria-label={t('common.loading')}>
      <Stack>
        {[88, 150, 64].map((height) => (
          <View key={height} style={[styles.block, { height }]} />
        ))}
      </Stack>
    </Pulse>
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
