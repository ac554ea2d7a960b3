import fc from 'fast-check';
import { createHafs } from 'quran-meta';
import { describe, expect, test } from 'vitest';
import {
  amountOf,
  countVerses,
  extentOf,
  juzCoverage,
  juzMemorised,
  juzShares,
  mergeSpans,
  roundJuz,
} from './memorisation';
import { divisionRange, divisionSpan, PAGE_COUNT } from './quran/divisions';
import { juzSpan, passageOf, passagesOf, spanOf } from './quran/passages';
import { SURAH_COUNT, verseCount } from './quran/surahs';

// The model: a plain set of "surah:verse", with lengths and juz boundaries from an independent package.
const hafs = createHafs();
const range = (first, last) => Array.from({ length: last - first + 1 }, (_, index) => first + index);
const versesIn = ({ surah, fromVerse, toVerse }) =>
  range(fromVerse, toVerse).map((verse) => `${surah}:${verse}`);
const setOf = (passages) => new Set(passages.flatMap(versesIn));

const versesOfJuz = range(1, 30).map(() => []);
for (const surah of range(1, 114)) {
  for (const verse of range(1, hafs.getAyahCountInSurah(surah)))
    versesOfJuz[hafs.findJuz(surah, verse) - 1].push(`${surah}:${verse}`);
}

const knownFrom = (passages) => mergeSpans(passages.map(spanOf));

// Mostly a few neighbouring surahs, so that ranges often overlap, touch and cross a juz boundary.
const passage = fc
  .oneof(fc.integer({ min: 1, max: 3 }), fc.integer({ min: 110, max: 114 }), fc.integer({ min: 1, max: 114 }))
  .chain((surah) => {
    const verse = fc.integer({ min: 1, max: hafs.getAyahCountInSurah(surah) });
    return fc
      .tuple(verse, verse)
      .map((ends) => ({ surah, fromVerse: Math.min(...ends), toVerse: Math.max(...ends) }));
  });
const history = fc.array(passage, { maxLength: 40, size: 'max' });
const always = (...property) => fc.assert(fc.property(...property), { seed: 114, numRuns: 150 });

test('surah lengths and juz boundaries are those of the Hafs reading', () => {
  expect(range(1, SURAH_COUNT).map(verseCount)).toEqual(
    range(1, 114).map((n) => hafs.getAyahCountInSurah(n)),
  );
  expect(range(1, 30).map((juz) => passagesOf(juzSpan(juz)).flatMap(versesIn))).toEqual(versesOfJuz);
  expect(versesOfJuz.flat()).toHaveLength(6236);
});

describe('against a plain set of verses', () => {
  test('merged spans hold exactly the recorded verses, each once', () =>
    always(history, (passages) => {
      const known = knownFrom(passages);
      expect(known.flatMap(passagesOf).flatMap(versesIn).sort()).toEqual([...setOf(passages)].sort());
      expect(countVerses(known)).toBe(setOf(passages).size);
    }));

  test('merged spans are sorted and apart, whatever the order or repetition of the records', () =>
    always(history, (passages) => {
      const known = knownFrom(passages);
      expect(known.filter((span, index) => index > 0 && span[0] <= known[index - 1][1] + 1)).toEqual([]);
      expect(knownFrom([...passages.toReversed(), ...passages])).toEqual(known);
      expect(passages.reduce((spans, next) => mergeSpans([...spans, spanOf(next)]), [])).toEqual(known);
    }));

  test('progress is the sum of the known share of each juz', () =>
    always(history, (passages) => {
      const set = setOf(passages);
      const shares = versesOfJuz.map((verses) => verses.filter((key) => set.has(key)).length / verses.length);
      const known = knownFrom(passages);
      expect(juzShares(known)).toEqual(shares.map((share) => expect.closeTo(share, 12)));
      expect(juzMemorised(known)).toBeCloseTo(
        shares.reduce((a, b) => a + b),
        10,
      );
    }));

  test("a juz's coverage lists exactly its unknown verses as gaps", () =>
    always(
      history,
      fc.oneof(fc.constantFrom(1, 2, 3, 30), fc.integer({ min: 1, max: 30 })),
      (passages, juz) => {
        const set = setOf(passages);
        const coverage = juzCoverage(knownFrom(passages), juz);
        expect(coverage.flatMap(({ gaps }) => gaps.flatMap(versesIn))).toEqual(
          versesOfJuz[juz - 1].filter((key) => !set.has(key)),
        );
        expect(coverage.map(({ knownVerses }) => knownVerses)).toEqual(
          coverage.map((part) => versesIn(part).filter((key) => set.has(key)).length),
        );
      },
    ));
});

test('whole juz count as whole, and one missing verse keeps the total below it', () =>
  always(fc.subarray(range(1, 30), { minLength: 1 }), (whole) => {
    const [[first, last], ...rest] = whole.map(juzSpan);
    expect(roundJuz(juzMemorised(mergeSpans([[first, last], ...rest])))).toBe(whole.length);
    expect(roundJuz(juzMemorised(mergeSpans([[first + 1, last], ...rest])))).toBeCloseTo(whole.length - 0.1);
  }));

test('2:141 counts in Juz 1 and 2:142 in Juz 2, and a range recorded twice counts once', () => {
  const acrossTheBoundary = { surah: 2, fromVerse: 141, toVerse: 142 };
  const known = knownFrom([acrossTheBoundary, acrossTheBoundary]);
  expect(countVerses(known)).toBe(2);
  expect(juzShares(known).slice(0, 3)).toEqual([expect.closeTo(1 / 148, 12), expect.closeTo(1 / 111, 12), 0]);
});

test('all of Juz 30 is one juz, although it holds 564 verses', () => {
  const known = knownFrom(
    range(78, 114).map((surah) => ({ surah, fromVerse: 1, toVerse: verseCount(surah) })),
  );
  expect([countVerses(known), juzMemorised(known)]).toEqual([564, 1]);
});

test('pages are those of the 604-page mushaf', () => {
  expect(range(1, PAGE_COUNT).map((page) => passageOf(divisionSpan('page', page)))).toEqual(
    range(1, 604).map((page) => {
      const { first, last } = hafs.getPageMeta(page);
      return {
        surah: first[0],
        fromVerse: first[1],
        toSurah: last[0] > first[0] ? last[0] : undefined,
        toVerse: last[1],
      };
    }),
  );
});

test('any span is one passage, and lies on the pages of its first and last verse', () => {
  const verse = fc.integer({ min: 1, max: 6236 });
  always(verse, verse, (a, b) => {
    const span = [Math.min(a, b), Math.max(a, b)];
    expect(spanOf(passageOf(span))).toEqual(span);
    const [first, last] = span.map((id) => hafs.findPagebyAyahId(id));
    expect(divisionRange('page', span)).toEqual({ first, last });
  });
});

test.each([
  [
    { surah: 78, fromVerse: 1, toVerse: 12 },
    { unit: 'verses', count: 12 },
  ],
  [
    { surah: 78, fromVerse: 1, toVerse: 40 },
    { unit: 'pages', count: 1.4 },
  ],
  [
    { surah: 78, fromVerse: 1, toSurah: 114, toVerse: 5 },
    { unit: 'pages', count: 22.9 },
  ],
  [
    { surah: 78, fromVerse: 1, toSurah: 114, toVerse: 6 },
    { unit: 'juz', count: 1 },
  ],
])('%j is told as %j', (known, amount) => {
  expect(amountOf(extentOf([spanOf(known)]))).toEqual(amount);
});
