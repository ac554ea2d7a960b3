import { createRequire } from 'node:module';
import { createHafs, type Page } from 'quran-meta';

interface SourceSurah {
  name: string;
  type: 'meccan' | 'medinan';
  verses: { text: string; translation: string }[];
}

const readEdition = (language: string) =>
  createRequire(import.meta.url)(`quran-json/dist/quran_${language}.json`) as SourceSurah[];

/** The source's words exactly as they are, with the Arabic stored once for both translations. */
export function buildSurahs() {
  const english = readEdition('en');
  return readEdition('id').map(({ name, type, verses }, index) => ({
    heading: { arabicName: name, isMeccan: type === 'meccan' },
    text: {
      ar: verses.map(({ text }) => text),
      id: verses.map(({ translation }) => translation),
      en: english[index]?.verses.map(({ translation }) => translation),
    },
  }));
}

/** The verse that opens each page of the 604-page mushaf, counted from 1 through the whole Quran. */
export function buildPageOpenings(): number[] {
  const hafs = createHafs();
  return Array.from(
    { length: hafs.meta.numPages },
    (_, index) => hafs.getPageMeta((index + 1) as Page).firstAyahId,
  );
}
