import type { Language } from '@pesantren/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface Preferences {
  language: Language;
  /** Whether a notice that arrives shows as a banner. The inbox gets it either way. */
  showsNotices: boolean;
  clockOffsetMs: number;
}

/** What belongs to the phone, whoever is signed in. */
export const usePreferences = create(
  persist<Preferences>(() => ({ language: 'id', showsNotices: true, clockOffsetMs: 0 }), {
    name: 'preferences',
    storage: createJSONStorage(() => ({
      ...AsyncStorage,
      // On a full phone they last until the app is closed.
      setItem: (name, value) => AsyncStorage.setItem(name, value).catch(() => {}),
    })),
    skipHydration: true,
  }),
);
