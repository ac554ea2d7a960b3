import RefreshCwIcon from 'lucide-react-native/icons/refresh-cw';
import { RefreshControl, StyleSheet } from 'react-native';
import { useAction } from '../hooks/useAction';
import type { Pages } from '../hooks/usePages';
import type { Resource } from '../hooks/useResource';
import { t } from '../locales/translate';
import { codeOf } from '../services/callError';
import { colors, sizes, space } from '../theme';
import { errorText } from '../utils/errorText';
import { updatedText } from '../utils/timeText';
import { Button } from './Button';
import { Callout } from './Callout';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** Says when a resource was last updated. Pressing it refreshes, since a browser has no pull to refresh. */
export function Freshness({ resource }: { resource: Resource<unknown> }) {
  const { run, isBusy } = useAction(() => resource.reload());
  if (!resource.updatedAt) return null;
  return (
    <Tappable onPress={run} disabled={isBusy} style={styles.line}>
      <RefreshCwIcon size={14} color={colors.inkSoft} />
      <Text variant="caption" style={styles.words}>
        {updatedText(resource.updatedAt)}
      </Text>
    </Tappable>
  );
}

/** Says that what is shown could not be refreshed. The connection bar covers the case of no signal. */
export function RefreshFailure({ resource: { data, error } }: { resource: Resource<unknown> }) {
  return data !== undefined && error && codeOf(error) !== 'unreachable' ? (
    <Callout tone="waiting" text={errorText(error)} />
  ) : null;
}

export function usePullToRefresh(resource: Resource<unknown> | undefined) {
  const { run, isBusy } = useAction(async () => resource?.reload());
  return resource && <RefreshControl refreshing={isBusy} onRefresh={run} colors={[colors.accentInk]} />;
}

/** The foot of a list that has more pages. */
export function MorePages({ pages: { loadMore, isLoadingMore } }: { pages: Pages<unknown> }) {
  return (
    loadMore && (
      <Button kind="plain" isSmall label={t('common.loadMore')} isBusy={isLoadingMore} onPress={loadMore} />
    )
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
  },
  words: { flexShrink: 1 },
});
