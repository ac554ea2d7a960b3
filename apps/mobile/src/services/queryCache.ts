import {
  describeCall,
  type EndpointName,
  fitsOutput,
  type InputOf,
  loadValidators,
  type OutputOf,
  type Topic,
} from '@pesantren/contract';
import { experimental_createQueryPersister, type PersistedQuery } from '@tanstack/query-persist-client-core';
import { type InfiniteData, type Query, QueryCache, QueryClient, queryOptions } from '@tanstack/react-query';
import Constants from 'expo-constants';
import { isDenial } from './callError';
import { sendAuthenticated } from './credentials';
import { keyMatches, QUERY_PREFIX, type QueryFilter, type QueryInput, queryStorage } from './queryStorage';

const KEPT_PAGES = 5;
/** Raised when a stored field changes its meaning. */
const QUERY_FORMAT = 3;
const buster = `${Constants.expoConfig?.version}/${QUERY_FORMAT}`;

/** Cuts a list that was scrolled far, whose every page would be read again when it is next shown. */
function firstPagesOf(answer: unknown): unknown {
  const { pages, pageParams } = (answer ?? {}) as Partial<InfiniteData<unknown>>;
  return pages && pageParams
    ? { pages: pages.slice(0, KEPT_PAGES), pageParams: pageParams.slice(0, KEPT_PAGES) }
    : answer;
}

/** An update may arrive without signal, so what an earlier release stored is kept if it still fits. */
async function restored(text: string): Promise<PersistedQuery> {
  const stored = JSON.parse(text) as PersistedQuery;
  if (stored.buster === buster || !stored.buster.endsWith(`/${QUERY_FORMAT}`)) return stored;
  await loadValidators();
  const { pages = [stored.state.data] } = stored.state.data as Partial<InfiniteData<unknown>>;
  const fits = pages.every((page) => fitsOutput(stored.queryKey[0] as EndpointName, page));
  return fits ? { ...stored, buster } : stored;
}

const { persisterFn } = experimental_createQueryPersister({
  storage: queryStorage,
  prefix: QUERY_PREFIX,
  maxAge: Infinity,
  buster,
  deserialize: restored,
  serialize: (stored) =>
    JSON.stringify({ ...stored, state: { ...stored.state, data: firstPagesOf(stored.state.data) } }),
  refetchOnRestore: 'always',
  filters: { predicate: ({ queryKey }) => !(queryKey[1] as QueryInput).search },
});

export const queryClient = new QueryClient({
  queryCache: new QueryCache({
    onError(error, query) {
      if (!isDenial(error)) return;
      query.setState({ data: undefined });
      void queryStorage.removeItem(`${QUERY_PREFIX}-${query.queryHash}`);
    },
  }),
  // Retrying is left to the live connection, which polls while it is down and refreshes when it is back.
  defaultOptions: {
    queries: {
      persister: persisterFn,
      networkMode: 'always',
      retry: false,
      staleTime: 5_000,
      refetchOnReconnect: false,
    },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

queryClient.getQueryCache().subscribe(({ type, query }) => {
  if (type === 'observerRemoved' && !query.getObserversCount())
    query.setState({ data: firstPagesOf(query.state.data) });
});

type Tagged = { etag?: string } | undefined;

/** An endpoint's answer: painted from the phone's copy at once, then asked for with its ETag. */
export const queryFor = <Name extends EndpointName>(name: Name, input: InputOf<Name>) =>
  queryOptions({
    queryKey: [name, input] as readonly unknown[],
    async queryFn({ queryKey, signal }) {
      const known = queryClient.getQueryData<Tagged>(queryKey);
      const headers = known?.etag ? { 'if-none-match': known.etag } : undefined;
      const { data, etag, isUnchanged } = await sendAuthenticated({
        ...describeCall(name, input as object, { headers }),
        signal,
      });
      return (isUnchanged ? known : etag ? { ...(data as object), etag } : data) as OutputOf<Name>;
    },
  });

export interface Change {
  topics: readonly Topic[];
  /** Left out, it may be about any student. */
  studentId?: string;
}

/** Refetches the queries on screen, and the rest when they are next shown. One that is under way finishes first. */
export async function refetchActive(
  predicate?: (query: Query) => boolean,
  cancelRefetch = false,
): Promise<void> {
  await queryClient.invalidateQueries({ predicate, refetchType: 'none' });
  // A phone sends five or six requests at a time, so the screen on top goes before those under it.
  const newestFirst = queryClient.getQueryCache().findAll({ predicate, type: 'active' }).reverse();
  await Promise.all(
    newestFirst.map(({ queryKey }) =>
      queryClient.refetchQueries({ queryKey, exact: true }, { cancelRefetch }),
    ),
  );
}

/** Refetches what reads these topics, and resolves once the screens have it. */
export async function invalidate(changes: readonly Change[]): Promise<void> {
  const isTouched: QueryFilter = ({ reads }, input) =>
    changes.some(
      ({ topics, studentId = input.studentId }) =>
        topics.some((topic) => reads?.includes(topic)) && studentId === (input.studentId ?? studentId),
    );
  const predicate = ({ queryKey }: Query) => keyMatches(isTouched, queryKey);
  // An answer that is under way may predate the change, and React Query lets a first one finish.
  await queryClient.cancelQueries({
    predicate: (query) => predicate(query) && query.state.data === undefined,
  });
  await refetchActive(predicate, true);
}
