import { Platform } from 'react-native';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { vault } from '../services/vault';

const stores: { load: () => Promise<void> | void; reset: () => unknown }[] = [];

/** A store that is kept encrypted for the signed-in user. Its `setState` resolves once the state is stored. */
export function personalStore<State extends object>(name: string, initial: State) {
  const store = create(
    persist(() => initial, {
      name: `store/${name}`,
      storage: createJSONStorage(() => vault),
      skipHydration: true,
    }),
  );
  stores.push({ load: store.persist.rehydrate, reset: () => store.setState(initial, true) });
  // Browser tabs share the storage, and one would otherwise overwrite the other's unsent entries.
  if (Platform.OS === 'web')
    window.addEventListener(
      'storage',
      ({ key }) => key?.endsWith(`store/${name}`) && store.persist.rehydrate(),
    );
  return store;
}

export const loadPersonalStores = () => Promise.all(stores.map(({ load }) => load()));

/** Empties them in memory. The vault must be closed first, so that what it holds is not overwritten. */
export const resetPersonalStores = () => Promise.allSettled(stores.map(({ reset }) => reset()));
