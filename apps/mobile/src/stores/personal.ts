import { Platform } from 'react-native';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { t } from '../locales/translate';
import { vault } from '../services/vault';
import { askToConfirm } from './overlays';

const stores: { load: () => Promise<void> | void; reset: () => unknown }[] = [];

/** Stores whose stored state failed to load. It may load next time, so nothing is written over it. */
const unreadable = new Set<string>();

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
  const storedName = `store/${name}`;
  const store = create(
    persist(() => initial, {
      name: storedName,
      storage: createJSONStorage(() => ({ ...vault, setItem })),
      skipHydration: true,
      onRehydrateStorage: () => (state) =>
        state ? unreadable.delete(storedName) : unreadable.add(storedName),
    }),
  );
  stores.push({ load: store.persist.rehydrate, reset: () => store.setState(initial, true) });
  // Browser tabs share the storage, and one would otherwise overwrite the other's unsent entries.
  if (Platform.OS === 'web')
    window.addEventListener('storage', ({ key }) => key?.endsWith(storedName) && store.persist.rehydrate());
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
  await Promise.all(stores.map(({ load }) => load()));
  if (unreadable.size) void offerToDiscardUnreadable();
}

/** Empties them in memory. The vault must be closed first, so that what it holds is not overwritten. */
export const resetPersonalStores = () => Promise.allSettled(stores.map(({ reset }) => reset()));
