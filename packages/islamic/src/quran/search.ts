import { JUZ_COUNT, juzSpan, passagesOf } from './passages';
import { SURAH_COUNT, surahName, verseCount } from './surahs';

export interface VersePointer {
  surah: number;
  verse?: number;
}

export function juzOpening(juz: number): Required<VersePointer> {
  const [first] = juz >= 1 && juz <= JUZ_COUNT ? passagesOf(juzSpan(juz)) : [];
  if (!first) throw new RangeError(`There is no juz ${juz}.`);
  return { surah: first.surah, verse: first.fromVerse };
}

/** Folds the many ways to spell a name in Latin letters: Al-Baqoroh, Yaa Siin, Adh-Dhuha, Al-Kautsar. */
const soundOf = (spelling: string) =>
  spelling
    .toLowerCase()
    .replace(/[^a-z]/g, '')
    .replace(/ts|sy|sh/g, 's')
    .replace(/dz|zh/g, 'z')
    .replace(/([dtg])h/g, '$1')
    .replace(/ee/g, 'i')
    .replace(/oo/g, 'u')
    .replace(/o/g, 'a')
    .replace(/q/g, 'k')
    .replace(/(.)\1+/g, '$1');

/** Names that are in common use beside the listed one. */
const otherNames: Record<number, string> = {
  3: 'Al Imran',
  9: 'At-Tawbah',
  18: 'Al-Kahfi',
  58: 'Al-Mujadilah',
  94: 'Al-Insyirah',
  111: 'Al-Masad',
};

const everySurah = Array.from({ length: SURAH_COUNT }, (_, index) => index + 1);

function surahsCalled(typed: string): number[] {
  if (!typed) return everySurah;
  if (/^\d+$/.test(typed)) return everySurah.filter((surah) => surah === Number(typed));
  const sound = soundOf(typed);
  if (!sound) return [];
  return everySurah.filter((surah) =>
    [surahName(surah), otherNames[surah] ?? ''].some((name) => soundOf(name).includes(sound)),
  );
}

/** Takes a surah's name or number with an optional verse (`yasin`, `2:255`, `baqarah 255`), or `juz 30`. */
export function searchQuran(query: string): VersePointer[] {
  const typed = query.replace(/\b(qs\b\.?|sura[ht]\b|ayat\b|verse\b)/gi, '').trim();
  const juz = /^juz\s*(\d+)$/i.exec(typed)?.[1];
  if (juz) return Number(juz) >= 1 && Number(juz) <= JUZ_COUNT ? [juzOpening(Number(juz))] : [];

  const [, name = typed, digits] = /^(.+?)[\s:.]+(\d*)$/.exec(typed) ?? [];
  if (!digits) return surahsCalled(name).map((surah) => ({ surah }));
  const verse = Number(digits);
  return surahsCalled(name)
    .filter((surah) => verse >= 1 && verse <= verseCount(surah))
    .map((surah) => ({ surah, verse }));
}
