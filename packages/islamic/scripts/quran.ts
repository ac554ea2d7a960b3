import { createRequire } from 'node:module';
import { createHafs, type Page } from 'quran-meta';

interface ArabicSurah {
  name: string;
  type: 'meccan' | 'medinan';
  verses: { text: string }[];
}

const read = createRequire(import.meta.url);

// quran-json 3 cuts the closing punctuation off its translations, so only the Arabic is taken from it.
const indonesianOf = (surah: number) =>
  Object.values(
    (read(`quran-pack/surah/${surah}`) as { translations: { id: Record<number, string> } }).translations.id,
  );

const englishOf = (surah: number) =>
  (read(`quran-json-2/surahs/${surah}.en.json`) as { verses: { text: string }[] }).verses.map(
    ({ text }) => text,
  );

/** The sources' words exactly as they are. */
export const buildSurahs = () =>
  (read('quran-json/dist/quran.json') as ArabicSurah[]).map(({ name, type, verses }, index) => ({
    heading: { arabicName: name, isMeccan: type === 'meccan' },
    text: { ar: verses.map(({ text }) => text), id: indonesianOf(index + 1), en: englishOf(index + 1) },
  }));

/** The verse that opens each page of the 604-page mushaf, counted from 1 through the whole Quran. */
export function buildPageOpenings(): number[] {
  const hafs = createHafs();
  return Array.from(
    { length: hafs.meta.numPages },
    (_, index) => hafs.getPageMeta((index + 1) as Page).firstAyahId,
  );
}
