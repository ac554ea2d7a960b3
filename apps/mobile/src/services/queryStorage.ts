import { type Endpoint, type EndpointName, endpoints } from '@pesantren/contract';
import { vault } from './vault';

export const QUERY_PREFIX = 'answer';
// Android caps AsyncStorage at 2 MB a value and 6 MB in all, and encoding adds a third.
const MAX_VALUE_LENGTH = 500_000;
/** Holds the gate's list when 3,000 students leave at once. */
const MAX_NEEDED_VALUE_LENGTH = 1_300_000;
const MAX_TOTAL_LENGTH = 2_500_000;

export interface QueryInput {
  id?: string;
  studentId?: string;
  type?: string;
  kind?: string;
  name?: string;
  search?: string;
}

/** Chooses among queries by their endpoint's declaration and their input. */
export type QueryFilter = (endpoint: Endpoint, input: QueryInput) => boolean;

export function keyMatches(filter: QueryFilter, queryKey: readonly unknown[]): boolean {
  const [name, input] = queryKey as [EndpointName, QueryInput];
  return name in endpoints && filter(endpoints[name], input);
}

/** The persister names an entry by its prefix and its query's key in JSON. */
const storedMatches = (filter: QueryFilter, name: string) =>
  keyMatches(filter, JSON.parse(name.slice(QUERY_PREFIX.length + 1)) as unknown[]);

let lengthsByAge: Promise<Map<string, number>> | undefined;
const storedLengths = () =>
  (lengthsByAge ??= vault
    .sizes()
    .then((sizes) => new Map(sizes.filter(([name]) => name.startsWith(QUERY_PREFIX)))));

async function removeItem(name: string): Promise<void> {
  await vault.removeItem(name);
  (await storedLengths()).delete(name);
}

const isNeededOffline = (name: string) => storedMatches(({ neededOffline }) => Boolean(neededOffline), name);

async function setItem(name: string, value: string): Promise<void> {
  if (value.length > (isNeededOffline(name) ? MAX_NEEDED_VALUE_LENGTH : MAX_VALUE_LENGTH))
    return removeItem(name);
  await vault.setItem(name, value);
  const lengths = await storedLengths();
  lengths.delete(name);
  lengths.set(name, value.length);
  let total = [...lengths.values()].reduce((sum, length) => sum + length, 0);
  if (total <= MAX_TOTAL_LENGTH) return;
  const rank = (stored: string) => Number(isNeededOffline(stored));
  for (const [oldest, length] of [...lengths].sort(([a], [b]) => rank(a) - rank(b))) {
    if (total <= MAX_TOTAL_LENGTH) break;
    total -= length;
    await removeItem(oldest);
  }
}

/** The query cache in the vault, within a size limit: the longest unrefreshed go first. */
export const queryStorage = { getItem: vault.getItem, setItem, removeItem };

/** Without a filter, all of them. */
export async function removeStoredQueries(filter?: QueryFilter): Promise<void> {
  const names = [...(await storedLengths()).keys()];
  await Promise.all(names.filter((name) => !filter || storedMatches(filter, name)).map(removeItem));
}
