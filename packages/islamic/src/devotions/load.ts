import { surahName } from '../quran/surahs';
import { loadSurah, type Translated, withVerseMark } from '../quran/text';
import { dhikr } from './dhikr';
import type { DevotionEntry } from './entry';
import { hadith } from './hadith';
import { supplications } from './supplications';

const lists = { supplication: supplications, dhikr, hadith };

export interface Devotion {
  title: string;
  arabic: string;
  meaning: string;
  origin: 'quran' | 'hadith';
  /** Such as `Al-Baqarah 2:201` or `Bukhari 5027`. */
  source: string;
  /** How often it is repeated. */
  times?: number;
}

async function wordingOf(entry: DevotionEntry, language: keyof Translated): Promise<Omit<Devotion, 'title'>> {
  if ('collection' in entry) {
    const { arabic, meaning, collection, number } = entry;
    return { arabic, meaning: meaning[language], origin: 'hadith', source: `${collection} ${number}` };
  }
  const { surah, fromVerse, toVerse } = entry;
  const verses = (await loadSurah(surah)).slice(fromVerse - 1, toVerse);
  return {
    arabic: verses.map(withVerseMark).join(' '),
    meaning: verses.map(({ meaning }) => meaning[language]).join('\n'),
    origin: 'quran',
    source: `${surahName(surah)} ${surah}:${fromVerse}${toVerse > fromVerse ? `–${toVerse}` : ''}`,
  };
}

export const loadDevotions = (kind: keyof typeof lists, language: keyof Translated): Promise<Devotion[]> =>
  Promise.all(
    lists[kind].map(async (entry) => ({
      title: entry.title[language],
      times: entry.times,
      ...(await wordingOf(entry, language)),
    })),
  );
