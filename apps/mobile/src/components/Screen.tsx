import type { PropsWithChildren, ReactNode } from 'react';
import { Platform, StyleSheet, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Resource } from '../hooks/useResource';
import { space } from '../theme';
import { BelowTheFold } from './BelowTheFold';
import { Frame } from './Frame';
import { Freshness, RefreshFailure, usePullToRefresh } from './Freshness';
import { Stack } from './Layout';
import { Loaded } from './Loaded';
import { Scroller } from './Scroller';
import { TopBar, type TopBarProps } from './TopBar';

const NEAR_END = 400;

interface BodyProps extends PropsWithChildren {
  /** What the screen shows: it gives pull to refresh and the "last updated" line. */
  resource?: Resource<unknown>;
  /** Scrolls with the content, edge to edge. */
  top?: ReactNode;
  onEndReached?: () => void;
}

export function ScrollBody({ resource, top, onEndReached, children }: BodyProps) {
  const { bottom } = useSafeAreaInsets();
  return (
    <Scroller
      refreshControl={usePullToRefresh(resource)}
      onScroll={({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
        if (contentSize.height - contentOffset.y - layoutMeasurement.height < NEAR_END) onEndReached?.();
      }}
      // Lets a keyboard scroll a page that holds no control.
      tabIndex={Platform.OS === 'web' ? 0 : undefined}
      style={styles.body}
    >
      {top}
      <Stack style={{ padding: space.gutter, paddingTop: space.l, paddingBottom: bottom + space.l }}>
        {resource && <RefreshFailure resource={resource} />}
        {children}
        <BelowTheFold>{resource && <Freshness resource={resource} />}</BelowTheFold>
      </Stack>
    </Scroller>
  );
}

export interface ScreenProps extends TopBarProps, PropsWithChildren {
  resource?: Resource<unknown>;
  footer?: ReactNode;
}

/** A scrolling screen under a white header. */
export function Screen({ resource, footer, children, ...topBar }: ScreenProps) {
  return (
    <Frame footer={footer} updatedAt={resource?.updatedAt}>
      <TopBar {...topBar} />
      <ScrollBody resource={resource}>{children}</ScrollBody>
    </Frame>
  );
}

interface LoadedScreenProps<T> extends Omit<ScreenProps, 'children'> {
  resource: Resource<T>;
  children: (data: T) => ReactNode;
}

/** A screen about one resource, with its loading, error and offline states. */
export function LoadedScreen<T>({ children, ...screen }: LoadedScreenProps<T>) {
  return (
    <Screen {...screen}>
      <Loaded resource={screen.resource}>{children}</Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // A browser would take a sideways swipe for a scroll, and end it.
  body: Platform.select({ web: { touchAction: 'pan-y pinch-zoom' } as ViewStyle, default: {} }),
});
