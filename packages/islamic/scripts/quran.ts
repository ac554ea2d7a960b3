import { createRequire } from 'node:module';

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
