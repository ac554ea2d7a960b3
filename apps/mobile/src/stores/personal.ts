import { Platform } from 'react-native';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { t } from '../locales/translate';
import { vault } from '../services/vault';
import { askToConfirm } from './overlays';

const PREFIX = 'store/';

const stores = new Map<string, { load: () => Promise<void> | void; reset: () => unknown }>();

/** Stores whose stored state failed to load. It may load next time, so nothing is written over it. */
const unreadable = new Set<string>();

/** What the vault held at sign-in. A store whose code loads later starts from it, before anything can write. */
const storedStates = new Map<string, string | null>();

async function read(name: string): Promise<void> {
  try {
    storedStates.set(name, await vault.getItem(name));
    unreadable.delete(name);
  } catch {
    unreadable.add(name);
  }
}

// Browser tabs share the storage, and one would otherwise overwrite the other's unsent entries.
if (Platform.OS === 'web')
  window.addEventListener('storage', async ({ key }) => {
    const name = key?.slice(key.indexOf('/') + 1);
    if (!name?.startsWith(PREFIX)) return;
    await read(name);
    await stores.get(name)?.load();
  });

function setItem(name: string, value: string): Promise<void> {
  const write = unreadable.has(name)
    ? Promise.reject(new Error(`${name} could not be read.`))
    : vault.setItem(name, value);
  // Only a caller that awaits the write needs to hear of its failure.
  write.catch(() => {});
  return write;
}

/**
 * A store that is kept encrypted for the signed-in user. Its `setState` resolves once the state is stored,
 * and rejects if the state is in memory only.
 */
export function personalStore<State extends object>(name: string, initial: State) {
  const storedName = PREFIX + name;
  const store = create(
    persist(() => initial, {
      name: storedName,
      storage: createJSONStorage(() => ({
        getItem: (key) => storedStates.get(key) ?? null,
        setItem,
        removeItem: vault.removeItem,
      })),
    }),
  );
  stores.set(storedName, { load: store.persist.rehydrate, reset: () => store.setState(initial, true) });
  return store;
}

async function offerToDiscardUnreadable(): Promise<void> {
  const isConfirmed = await askToConfirm({
    title: t('common.unreadable'),
    text: t('common.unreadableEffect'),
    confirmLabel: t('common.discard'),
    isDestructive: true,
  });
  if (!isConfirmed) return;
  const names = [...unreadable];
  unreadable.clear();
  await Promise.allSettled(names.map(vault.removeItem));
}

export async function loadPersonalStores(): Promise<void> {
  unreadable.clear();
  const names = await vault.names().catch(() => [...stores.keys()]);
  await Promise.all(names.filter((name) => name.startsWith(PREFIX)).map(read));
  await Promise.all([...stores.values()].map(({ load }) => load()));
  if (unreadable.size) void offerToDiscardUnreadable();
}

/** Empties them in memory. The vault must be closed first, so that what it holds is not overwritten. */
export function resetPersonalStores() {
  storedStates.clear();
  return Promise.allSettled([...stores.values()].map(({ reset }) => reset()));
}
