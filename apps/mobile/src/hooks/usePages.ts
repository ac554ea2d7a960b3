import { describeCall, type EndpointName, type InputOf, type OutputOf, type Page } from '@pesantren/contract';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { sendAuthenticated } from '../services/credentials';
import { useLoadError } from './useLoadError';
import type { Resource } from './useResource';

export type ListName = {
  [Name in EndpointName]: OutputOf<Name> extends Page<unknown> ? Name : never;
}[EndpointName];
export type ItemOf<Name extends ListName> = OutputOf<Name> extends Page<infer Item> ? Item : never;

export interface Pages<Item> extends Resource<Item[]> {
  /** Present while there is another page. */
  loadMore?: () => void;
  isLoadingMore?: boolean;
}

/** Reads a paged list through the cache. Pass `null` as the input to wait. */
export function usePages<Name extends ListName>(
  name: Name,
  input: InputOf<Name> | null,
): Pages<ItemOf<Name>> {
  const query = useInfiniteQuery({
    queryKey: [name, input ?? {}, 'pages'],
    enabled: input !== null,
    initialPageParam: {},
    async queryFn({ pageParam, signal }) {
      const call = describeCall(name, { ...(input as object), ...pageParam });
      return (await sendAuthenticated({ ...call, signal })).data as Page<ItemOf<Name>>;
    },
    getNextPageParam: ({ nextCursor }) => (nextCursor ? { cursor: nextCursor } : undefined),
  });
  const data = useMemo(() => query.data?.pages.flatMap((page) => page.items), [query.data]);
  return {
    data,
    error: useLoadError(query),
    updatedAt: data && query.dataUpdatedAt,
    reload: query.refetch,
    loadMore: query.hasNextPage ? () => void query.fetchNextPage({ cancelRefetch: false }) : undefined,
    isLoadingMore: query.isFetchingNextPage,
  };
}
