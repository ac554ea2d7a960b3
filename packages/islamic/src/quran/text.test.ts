import { openSync } from 'fontkit';
import { createRequire } from 'node:module';
import { describe, expect, test } from 'vitest';
import {
  juzOpening,
  loadBasmalah,
  loadDevotions,
  loadSurah,
  searchQuran,
  surahHeading,
  withVerseMark,
} from '../texts';
import { surahFiles } from './surahFiles';
import { surahName } from './surahs';

const fromPackages = createRequire(import.meta.url);
const surahs = Array.from({ length: 114 }, (_, index) => index + 1);
const source = (language) => fromPackages(`quran-json/dist/quran_${language}.json`);
const shown = (await Promise.all(surahs.map(loadSurah))).flat();
const devotionsIn = async (language) =>
  (
    await Promise.all(['supplication', 'dhikr', 'hadith'].map((kind) => loadDevotions(kind, language)))
  ).flat();

test("the 6,236 bundled verses and both translations equal the source package's", async () => {
  const files = await Promise.all(surahFiles.map(async (load) => (await load()).default));
  const column = (language, field) =>
    source(language).map(({ verses }) => verses.map((verse) => verse[field]));
  expect(files.map(({ ar }) => ar)).toEqual(column('id', 'text'));
  expect(files.map(({ id }) => id)).toEqual(column('id', 'translation'));
  expect(files.map(({ en }) => en)).toEqual(column('en', 'translation'));
  expect(files.flatMap(({ ar }) => ar)).toHaveLength(6236);
});

test('the Arabic that is shown differs from the source only in the code points of the open tanwin', () => {
  const original = source('id').flatMap(({ verses }) => verses.map(({ text }) => text));
  const undo = (text) =>
    text.replaceAll('\u08F0', '\u0657').replaceAll('\u08F1', '\u065E').replaceAll('\u08F2', '\u0656');
  expect(shown.map(({ arabic }) => undo(arabic))).toEqual(original);
  expect(shown.filter(({ arabic }, index) => arabic !== original[index])).toHaveLength(3518);
});

test('the Indonesian that is shown loses its footnote numbers and none of its words', () => {
  const words = (text) => text.match(/\p{L}+/gu).join(' ');
  const original = source('id').flatMap(({ verses }) => verses.map(({ translation }) => words(translation)));
  expect(shown.map(({ meaning }) => words(meaning.id))).toEqual(original);
  expect(shown.filter(({ meaning }) => /\d|^\([^)]*$/.test(meaning.id))).toEqual([]);
});

test('the bundled font covers every Arabic character shown', async () => {
  const font = openSync(
    fromPackages.resolve('@expo-google-fonts/amiri-quran/400Regular/AmiriQuran_400Regular.ttf'),
  );
  const characters = new Set(
    [
      ...shown.map(withVerseMark),
      ...surahs.map((surah) => surahHeading(surah).arabicName),
      ...(await devotionsIn('id')).map(({ arabic }) => arabic),
    ].join(''),
  );
  expect(characters.size).toBeGreaterThan(70);
  expect([...characters].filter((character) => !font.hasGlyphForCodePoint(character.codePointAt(0)))).toEqual(
    [],
  );
});

test('every surah opens with the basmalah, except Al-Fatihah and At-Taubah', async () => {
  const openings = await Promise.all(surahs.map(loadBasmalah));
  expect(surahs.filter((surah) => openings[surah - 1] !== shown[0].arabic)).toEqual([1, 9]);
});

test('a surah that does not exist is refused by name', () =>
  expect(loadSurah(115)).rejects.toThrow('no surah 115'));

test.each(['id', 'en'])(
  'every prayer, dhikr and hadith has its words, meaning and source in %s',
  async (language) => {
    const devotions = await devotionsIn(language);
    for (const devotion of devotions) {
      expect(devotion).toMatchObject({
        arabic: expect.stringMatching(/^\p{Script=Arabic}/u),
        meaning: expect.stringMatching(/\w+ \w+/),
        source: expect.stringMatching(/^(Bukhari|Muslim) \d+$| \d+:\d+(–\d+)?$/),
      });
    }
    expect(new Set(devotions.map(({ title }) => title)).size).toBe(45);
    const throneVerse = (await loadSurah(2))[254];
    expect(devotions.find(({ source }) => source === 'Al-Baqarah 2:255')).toMatchObject({
      arabic: `${throneVerse.arabic}\u00A0\u06DD٢٥٥`,
      meaning: throneVerse.meaning[language],
    });
  },
);

describe('searching', () => {
  test.each([
    ['yasin', { surah: 36 }],
    ['Yaa Siin', { surah: 36 }],
    ['surat al baqoroh', { surah: 2 }],
    ['Al-Kahfi', { surah: 18 }],
    ['adh-dhuha', { surah: 93 }],
    ['al kautsar', { surah: 108 }],
    ['Al-Waqi’ah ', { surah: 56 }],
    ['67', { surah: 67 }],
    ['2:', { surah: 2 }],
    ['2:255', { surah: 2, verse: 255 }],
    ['QS. Al-Baqarah ayat 255', { surah: 2, verse: 255 }],
    ['Juz 2', { surah: 2, verse: 142 }],
  ])('"%s" finds %o', (query, found) => expect(searchQuran(query)).toEqual([found]));

  test.each(['115', '1:8', '2:0', 'juz 31', 'xyz', '???'])('"%s" finds nothing', (query) =>
    expect(searchQuran(query)).toEqual([]),
  );

  test('every surah is found by its own name, and all of them by none', () => {
    for (const surah of surahs) expect(searchQuran(surahName(surah))).toContainEqual({ surah });
    expect(searchQuran(' ')).toHaveLength(114);
    expect(juzOpening(30)).toEqual({ surah: 78, verse: 1 });
  });
});
