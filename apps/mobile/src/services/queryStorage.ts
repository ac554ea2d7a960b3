import { vault } from './vault';

export const QUERY_PREFIX = 'answer';

// Android caps AsyncStorage at 2 MB a value and 6 MB in all, and encoding adds a third.
const MAX_VALUE_LENGTH = 500_000;
const MAX_TOTAL_LENGTH = 2_500_000;
const ESSENTIAL = /"(getMe|getProfile)"/;

let lengthsByAge: Promise<Map<string, number>> | undefined;

const storedLengths = () =>
  (lengthsByAge ??= vault
    .sizes()
    .then((sizes) => new Map(sizes.filter(([name]) => name.startsWith(QUERY_PREFIX)))));

async function removeItem(name: string): Promise<void> {
  await vault.removeItem(name);
  (await storedLengths()).delete(name);
}

async function setItem(name: string, value: string): Promise<void> {
  if (value.length > MAX_VALUE_LENGTH) return removeItem(name);
  await vault.setItem(name, value);
  const lengths = await storedLengths();
  lengths.delete(name);
  lengths.set(name, value.length);

  let total = [...lengths.values()].reduce((sum, length) => sum + length, 0);
  const firstToGo = [...lengths].sort(([a], [b]) => Number(ESSENTIAL.test(a)) - Number(ESSENTIAL.test(b)));
  for (const [oldest, length] of firstToGo) {
    if (total <= MAX_TOTAL_LENGTH) break;
    total -= length;
    await removeItem(oldest);
  }
}

/** The server's answers in the vault, within a size limit: the longest unrefreshed go first. */
export const queryStorage = { getItem: vault.getItem, setItem, removeItem };

export async function removeStoredQueries(namePart = ''): Promise<void> {
  const names = [...(await storedLengths()).keys()];
  await Promise.all(names.filter((name) => name.includes(namePart)).map(removeItem));
}
