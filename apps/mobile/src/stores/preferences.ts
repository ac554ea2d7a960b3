import type { Language } from '@pesantren/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface Preferences {
  language: Language;
  /** The language that the account is known to have. Any other `language` was chosen here, and is yet to be sent. */
  accountLanguage: Language | null;
  /** As last heard from the server. Kept here, since it is needed before sign-in and without signal. */
  officePhone: string;
  /** The tokens of sign-outs that have not reached the server. */
  unsentSignOuts: string[];
  /** Whether a notice that arrives shows as a banner. The inbox gets it either way. */
  showsNotices: boolean;
  clockOffsetMs: number;
}

/** What belongs to the phone, whoever is signed in. */
export const usePreferences = create(
  persist<Preferences>(
    () => ({
      language: 'id',
      accountLanguage: 'id',
      officePhone: '',
      unsentSignOuts: [],
      showsNotices: true,
      clockOffsetMs: 0,
    }),
    {
      name: 'preferences',
      storage: createJSONStorage(() => ({
        ...AsyncStorage,
        // On a full phone they last until the app is closed.
        setItem: (name, value) => AsyncStorage.setItem(name, value).catch(() => {}),
      })),
      skipHydration: true,
    },
  ),
);

/** A copy of the school's settings from release 0.1.0 has no such field. */
export const keepOfficePhone = (officePhone = ''): void => void usePreferences.setState({ officePhone });

/** At sign-in the phone takes the account's language, unless one was just chosen here or the account has yet to choose. */
export const meetAccountLanguage = (
  accountLanguage: Language,
  { isNewAccount }: { isNewAccount: boolean },
): void =>
  void usePreferences.setState((before) => ({
    accountLanguage,
    language: isNewAccount || before.language !== before.accountLanguage ? before.language : accountLanguage,
  }));
