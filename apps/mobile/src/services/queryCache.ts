import { describeCall, type EndpointName, type InputOf, type OutputOf } from '@pesantren/contract';
import { experimental_createQueryPersister } from '@tanstack/query-persist-client-core';
import { type InfiniteData, type Query, QueryCache, QueryClient, queryOptions } from '@tanstack/react-query';
import Constants from 'expo-constants';
import { isDenial } from './callError';
import { sendAuthenticated } from './credentials';
import { fileStore } from './fileStore';
import { QUERY_PREFIX, queryStorage, removeStoredQueries } from './queryStorage';

const KEPT_PAGES = 5;

/** Cuts a list that was scrolled far, whose every page would be read again when it is next shown. */
function firstPagesOf(answer: unknown): unknown {
  const { pages, pageParams } = (answer ?? {}) as Partial<InfiniteData<unknown>>;
  return pages && pageParams
    ? { pages: pages.slice(0, KEPT_PAGES), pageParams: pageParams.slice(0, KEPT_PAGES) }
    : answer;
}

const { persisterFn } = experimental_createQueryPersister({
  storage: queryStorage,
  prefix: QUERY_PREFIX,
  maxAge: Infinity,
  // A new release may expect fields that an old answer lacks.
  buster: Constants.expoConfig?.version,
  serialize: (stored) =>
    JSON.stringify({ ...stored, state: { ...stored.state, data: firstPagesOf(stored.state.data) } }),
  refetchOnRestore: 'always',
  filters: { predicate: ({ queryKey }) => !(queryKey[1] as { search?: string } | undefined)?.search },
});

export const queryClient = new QueryClient({
  queryCache: new QueryCache({
    onError(error, query) {
      if (!isDenial(error)) return;
      query.setState({ data: undefined });
      void removeStoredQueries(query.queryHash);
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

export type QueryFilter = (name: EndpointName, input: { studentId?: string }) => boolean;

/** Asks again for the answers on screen, letting a request that is under way finish. */
export async function refetchActive(predicate?: (query: Query) => boolean): Promise<void> {
  await queryClient.invalidateQueries({ predicate, refetchType: 'none' });
  // A phone sends five or six requests at a time, so the screen on top goes before those under it.
  const newestFirst = queryClient.getQueryCache().findAll({ predicate, type: 'active' }).reverse();
  await Promise.all(
    newestFirst.map(({ queryKey }) =>
      queryClient.refetchQueries({ queryKey, exact: true }, { cancelRefetch: false }),
    ),
  );
}

const BATCH_MS = 20;
const SHOWING_LIMIT_MS = 4_000;

let outdated: QueryFilter[] = [];
let latestRefresh: Promise<void> | undefined;

async function refreshOutdated(): Promise<void> {
  await new Promise((resolve) => setTimeout(resolve, BATCH_MS));
  const filters = outdated;
  outdated = [];
  const predicate = ({ queryKey }: Query) =>
    filters.some((matches) => matches(...(queryKey as Parameters<QueryFilter>)));
  // An answer that is under way may predate the change.
  await queryClient.cancelQueries({ predicate, type: 'active' });
  await refetchActive(predicate);
}

/** Asks again for the answers on screen, and for the rest when they are next shown. A burst counts as one. */
export function invalidateQueries(filter: QueryFilter = () => true): void {
  if (outdated.push(filter) === 1) latestRefresh = refreshOutdated();
}

/** Runs a write, then waits a little for the screens to show it: on a slow link it would seem lost. */
export async function untilShown<T>(write: () => Promise<T>): Promise<T> {
  let awaited = latestRefresh;
  const result = await write();
  // A later refresh cancels the requests of an earlier one.
  async function refreshes() {
    while (awaited !== latestRefresh) await (awaited = latestRefresh);
  }
  let limit: ReturnType<typeof setTimeout> | undefined;
  await Promise.race([
    refreshes(),
    new Promise((resolve) => (limit = setTimeout(resolve, SHOWING_LIMIT_MS))),
  ]);
  clearTimeout(limit);
  return result;
}

export async function forgetStudent(studentId: string): Promise<void> {
  await Promise.all([removeStoredQueries(studentId), fileStore.removeAll(studentId)]);
  await queryClient.resetQueries({ predicate: ({ queryHash }) => queryHash.includes(studentId) });
}
