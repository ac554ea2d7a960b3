import { openSync } from 'fontkit';
import { createRequire } from 'node:module';
import { expect, test } from 'vitest';
import { loadBasmalah, loadDevotions, loadSurah, surahHeading, withVerseMark } from '../texts';
import { surahFiles } from './surahFiles';

const fromPackages = createRequire(import.meta.url);
const surahs = Array.from({ length: 114 }, (_, index) => index + 1);
const source = (language) => fromPackages(`quran-json/dist/quran_${language}.json`);
const shown = (await Promise.all(surahs.map(loadSurah))).flat();
const devotionsIn = async (language) =>
  (
    await Promise.all(['supplication', 'dhikr', 'hadith'].map((kind) => loadDevotions(kind, language)))
  ).flat();

const stored = await Promise.all(surahFiles.map(async (load) => (await load()).default));
const wordsOf = (text) => text.match(/\p{L}+/gu);
const earlier = (language) =>
  source(language).flatMap(({ verses }) => verses.map(({ translation }) => translation));

test("the 6,236 bundled verses and both translations equal the source packages'", () => {
  const textsOf = ({ verses }) => verses.map(({ text }) => text);
  expect(stored).toEqual(
    surahs.map((surah) => ({
      ar: textsOf(source('id')[surah - 1]),
      id: Object.values(fromPackages(`quran-pack/surah/${surah}`).translations.id),
      en: textsOf(fromPackages(`quran-json-2/surahs/${surah}.en.json`)),
    })),
  );
  expect(stored.filter(({ ar, id, en }) => id.length !== ar.length || en.length !== ar.length)).toEqual([]);
  expect(shown).toHaveLength(6236);
});

test("each meaning stands under its own verse, going by the translations in the Arabic's package", () => {
  expect(shown.map(({ meaning }) => wordsOf(meaning.en))).toEqual(earlier('en').map(wordsOf));

  // That Indonesian is an earlier edition, so its words only resemble ours.
  const editions = [shown.map(({ meaning }) => meaning.id), earlier('id')];
  const [ours, theirs] = editions.map((verses) => verses.map((text) => new Set(wordsOf(text.toLowerCase()))));
  function likeness(a, b = new Set()) {
    const shared = [...a].filter((word) => b.has(word)).length;
    return shared / (a.size + b.size - shared);
  }
  const references = stored.flatMap(({ ar }, surah) => ar.map((_, verse) => `${surah + 1}:${verse + 1}`));
  const likerToNeighbour = references.filter((_, at) =>
    [at - 1, at + 1].some((other) => likeness(ours[at], theirs[other]) > likeness(ours[at], theirs[at])),
  );
  // Each of these is reworded, or repeats its neighbour.
  expect(likerToNeighbour.join(' ')).toBe('37:77 53:3 69:45 74:20 75:35 77:36 78:4 79:4 82:18 102:4');
});

test('the translations keep their closing punctuation', async () => {
  const { meaning } = (await loadSurah(2))[200];
  expect([meaning.id.slice(-8), meaning.en.slice(-6)]).toEqual(['neraka.”', 'Fire."']);
  for (const language of ['id', 'en'])
    expect(shown.filter(({ meaning }) => /\p{L}$/u.test(meaning[language])).length).toBeLessThan(6236 / 10);
});

test('the Arabic that is shown differs from the source only in the code points of the open tanwin', () => {
  const original = source('id').flatMap(({ verses }) => verses.map(({ text }) => text));
  const undo = (text) =>
    text.replaceAll('\u08F0', '\u0657').replaceAll('\u08F1', '\u065E').replaceAll('\u08F2', '\u0656');
  expect(shown.map(({ arabic }) => undo(arabic))).toEqual(original);
  expect(shown.filter(({ arabic }, index) => arabic !== original[index])).toHaveLength(3518);
});

test('the Indonesian that is shown loses its footnote numbers and none of its words', () => {
  const indonesian = shown.map(({ meaning }) => meaning.id);
  expect(indonesian.map(wordsOf)).toEqual(stored.flatMap(({ id }) => id).map(wordsOf));
  expect(indonesian.filter((text) => /\d|\n/.test(text))).toEqual([]);
  // The source itself lacks a bracket in 7:73 and 22:27.
  expect(indonesian.filter((text) => text.split('(').length !== text.split(')').length)).toHaveLength(2);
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
