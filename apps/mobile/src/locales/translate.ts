import { type Language, languages } from '@pesantren/contract';
import i18next from 'i18next';
import { usePreferences } from '../stores/preferences';
import { wording } from './index';
import { officeNumberText, withOfficeNumber } from './officeNumber';
import type { KeysOf, Phrase, Wording } from './wording';

export type TextKey = KeysOf<typeof wording>;

const isPhrase = (entry: Phrase | Wording): entry is Phrase => Array.isArray(entry);

const inLanguage = (tree: Wording, language: Language): object =>
  Object.fromEntries(
    Object.entries(tree).flatMap(([key, entry]): [string, unknown][] => {
      if (!isPhrase(entry)) return [[key, inLanguage(entry, language)]];
      const [one, other] = language === 'id' ? [entry[0], entry[0]] : [entry[1], entry[2]];
      // Hermes has no plural rules, and i18next then counts every language like English.
      return entry.length === 2
        ? [[key, withOfficeNumber(one)]]
        : [
            [`${key}_one`, withOfficeNumber(one)],
            [`${key}_other`, withOfficeNumber(other ?? one)],
          ];
    }),
  );

void i18next.init({
  initAsync: false,
  lng: 'id',
  resources: Object.fromEntries(
    languages.map((language) => [language, { translation: inLanguage(wording, language) }]),
  ),
  interpolation: { escapeValue: false },
});

export const currentLanguage = (): Language => usePreferences.getState().language;

/** Call it while rendering: screens are drawn afresh when the language changes. */
export const t = (key: TextKey, values?: Record<string, string | number | undefined>): string =>
  i18next.t(key, {
    lng: currentLanguage(),
    replace: { ...values, officeNumber: officeNumberText() },
    count: values?.count as number | undefined,
  });

export const hasText = (key: string): key is TextKey => i18next.exists(key, { count: 2 });
