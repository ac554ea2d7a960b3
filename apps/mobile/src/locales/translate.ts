import type { Language } from '@pesantren/contract';
import i18next from 'i18next';
import { usePreferences } from '../stores/preferences';
import type { wording } from './index';
import { officeNumberText, withOfficeNumber } from './officeNumber';
import { signInWording } from './signInWording';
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

void i18next.init({ initAsync: false, lng: 'id', resources: {}, interpolation: { escapeValue: false } });

let sections: Wording = signInWording;
const preparedSections = new Set<string>();

/** Takes the place of `signInWording`, once the rest of the app has loaded. */
export function adoptWording(everything: typeof wording): void {
  sections = everything;
  preparedSections.clear();
}

export const currentLanguage = (): Language => usePreferences.getState().language;

/** Hands i18next a key's section in the current language at its first use, which spares the start the rest. */
function prepare(key: string): Language {
  const language = currentLanguage();
  const name = key.slice(0, key.indexOf('.'));
  const section = sections[name];
  if (section && !preparedSections.has(language + name)) {
    preparedSections.add(language + name);
    i18next.addResourceBundle(language, 'translation', inLanguage({ [name]: section }, language));
  }
  return language;
}

/** Call it while rendering: screens are drawn afresh when the language changes. */
export const t = (key: TextKey, values?: Record<string, string | number | undefined>): string =>
  i18next.t(key, {
    lng: prepare(key),
    replace: { ...values, officeNumber: officeNumberText() },
    count: values?.count as number | undefined,
  });

export const hasText = (key: string): key is TextKey => i18next.exists(key, { lng: prepare(key), count: 2 });
