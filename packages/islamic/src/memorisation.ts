import { divisionsIn, divisionSpan } from './quran/divisions';
import { JUZ_COUNT, juzSpan, passagesOf, spanOf, type Passage, type Span } from './quran/passages';

const lengthOf = ([first, last]: Span) => last - first + 1;

export const countVerses = (spans: readonly Span[]): number =>
  spans.reduce((total, span) => total + lengthOf(span), 0);

/** The same verses as sorted spans that neither overlap nor touch. The rest of this file expects that form. */
export function mergeSpans(spans: readonly Span[]): Span[] {
  const merged: [number, number][] = [];
  for (const [first, last] of [...spans].sort((a, b) => a[0] - b[0])) {
    const previous = merged[merged.length - 1];
    if (previous && first <= previous[1] + 1) previous[1] = Math.max(previous[1], last);
    else merged.push([first, last]);
  }
  return merged;
}

/** The parts of a span that are not known. */
export function gapsWithin(known: readonly Span[], [first, last]: Span): Span[] {
  const gaps: Span[] = [];
  let next = first;
  for (const span of known) {
    if (span[0] > last) break;
    if (span[0] > next) gaps.push([next, span[0] - 1]);
    next = Math.max(next, span[1] + 1);
  }
  return next <= last ? [...gaps, [next, last]] : gaps;
}

/** The memorised share of each juz, from 0 to 1, in juz order. */
export const juzShares = (known: readonly Span[]): number[] =>
  Array.from({ length: JUZ_COUNT }, (_, index) => {
    const span = juzSpan(index + 1);
    return 1 - countVerses(gapsWithin(known, span)) / lengthOf(span);
  });

/** Each juz weighs the same, however many verses it holds. */
export const juzMemorised = (known: readonly Span[]): number =>
  juzShares(known).reduce((total, share) => total + share, 0);

export const finishedJuz = (known: readonly Span[]): number[] =>
  juzShares(known).flatMap((share, index) => (share === 1 ? index + 1 : []));

/** A page that is partly known counts by its share of verses. */
function pagesMemorised(known: readonly Span[]): number {
  let pages = 0;
  for (const span of known)
    for (const number of divisionsIn('page', span)) {
      const page = divisionSpan('page', number);
      pages += lengthOf([Math.max(span[0], page[0]), Math.min(span[1], page[1])]) / lengthOf(page);
    }
  return pages;
}

/** The same verses, measured in three ways. */
export interface Extent {
  juz: number;
  pages: number;
  verses: number;
}

export const extentOf = (known: readonly Span[]): Extent => ({
  juz: juzMemorised(known),
  pages: pagesMemorised(known),
  verses: countVerses(known),
});

/** Rounds down to a tenth, so that an unfinished juz never shows as whole. */
export const roundJuz = (juz: number): number => Math.floor(juz * 10 + 1e-9) / 10;

export interface Amount {
  unit: keyof Extent;
  count: number;
}

/** How an extent is told: in the largest unit of which it holds a whole one, so never as "0 juz". */
export function amountOf({ juz = 0, pages = 0, verses = 0 }: Partial<Extent>): Amount {
  const larger: Amount[] = [
    { unit: 'juz', count: roundJuz(juz) },
    { unit: 'pages', count: roundJuz(pages) },
  ];
  return larger.find(({ count }) => count >= 1) ?? { unit: 'verses', count: verses };
}

export interface SurahCoverage extends Passage {
  knownVerses: number;
  gaps: Passage[];
}

/** The part of each surah that lies in a juz, with what is still to be learnt of it. */
export const juzCoverage = (known: readonly Span[], juz: number): SurahCoverage[] =>
  passagesOf(juzSpan(juz)).map((passage) => {
    const span = spanOf(passage);
    const gaps = gapsWithin(known, span);
    return { ...passage, knownVerses: lengthOf(span) - countVerses(gaps), gaps: gaps.flatMap(passagesOf) };
  });
