import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMovedRows } from '../hooks/useHold';
import type { Pages } from '../hooks/usePages';
import { colors, radii, space } from '../theme';
import { cardStyles, ListPlace } from './Card';
import { Frame } from './Frame';
import { Freshness, MorePages, RefreshFailure, usePullToRefresh } from './Freshness';
import { Stack } from './Layout';
import { Loaded } from './Loaded';
import { Placeholder, type PlaceholderProps } from './Placeholder';
import { TopBar, type TopBarProps } from './TopBar';

interface Props<Item> extends TopBarProps {
  /** From `usePages`, or any resource that holds an array. */
  pages: Pages<Item>;
  /** Returns a Row; or a whole Card, with `hasCards`. */
  renderItem: (item: Item) => ReactNode;
  hasCards?: boolean;
  empty: PlaceholderProps;
  /** Filters or a search box, above the items. */
  header?: ReactNode;
  footer?: ReactNode;
}

/** An item without an id is known by its content. */
const identityOf = (item: unknown) =>
  item && typeof item === 'object' && 'id' in item ? item.id : JSON.stringify(item);

/** A list of any length, which pages as it scrolls, with its loading, empty, error and offline states. */
export function ListScreen<Item>({
  pages,
  renderItem,
  hasCards,
  empty,
  header,
  footer,
  ...topBar
}: Props<Item>) {
  const { bottom } = useSafeAreaInsets();
  const items = pages.data ?? [];
  const hasMoved = useMovedRows(items.map(identityOf));

  const renderCell = ({ item, index }: { item: Item; index: number }) =>
    hasCards ? (
      <ListPlace hasMoved={hasMoved(index)} style={styles.spaced}>
        {renderItem(item)}
      </ListPlace>
    ) : (
      <View style={[styles.cell, index === 0 && styles.first, index === items.length - 1 && styles.last]}>
        <ListPlace hasMoved={hasMoved(index)} style={index > 0 && cardStyles.divided}>
          {renderItem(item)}
        </ListPlace>
      </View>
    );

  return (
    <Frame footer={footer} updatedAt={pages.updatedAt}>
      <TopBar {...topBar} />
      <FlashList
        data={items}
        renderItem={renderCell}
        onEndReached={pages.loadMore}
        refreshControl={usePullToRefresh(pages)}
        keyboardShouldPersistTaps="handled"
        tabIndex={Platform.OS === 'web' ? 0 : undefined}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: space.gutter, paddingBottom: bottom + space.l }}
        ListHeaderComponent={
          <Stack style={[styles.header, Boolean(header) && styles.spaced]}>
            {header}
            <RefreshFailure resource={pages} />
          </Stack>
        }
        ListEmptyComponent={<Loaded resource={pages}>{() => <Placeholder {...empty} />}</Loaded>}
        ListFooterComponent={
          <>
            <MorePages pages={pages} />
            <Freshness resource={pages} />
          </>
        }
      />
    </Frame>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: space.l },
  spaced: { paddingBottom: space.m },
  cell: {
    backgroundColor: colors.white,
    paddingHorizontal: space.l,
    borderColor: colors.hairline,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomWidth: 1, borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
});
