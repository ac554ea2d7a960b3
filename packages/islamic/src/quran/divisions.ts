import pageOpenings from '../../data/page-openings.json';
import { JUZ_COUNT, juzSpan, type Span, VERSE_COUNT } from './passages';

/** A page is one of the 604 in the Madinah mushaf, which ends each with a verse. */
export type Division = 'juz' | 'page';

export const PAGE_COUNT = pageOpenings.length;

export const divisionCount: Record<Division, number> = { juz: JUZ_COUNT, page: PAGE_COUNT };

const openings: Record<Division, readonly number[]> = {
  juz: Array.from({ length: JUZ_COUNT }, (_, index) => juzSpan(index + 1)[0]),
  page: pageOpenings,
};

function numberAt(division: Division, verse: number): number {
  const next = openings[division].findIndex((opening) => opening > verse);
  return next < 0 ? divisionCount[division] : next;
}

/** The verses of one juz or page, or of several in a row. */
export const divisionSpan = (division: Division, first: number, last = first): Span => [
  openings[division][first - 1] ?? 1,
  (openings[division][last] ?? VERSE_COUNT + 1) - 1,
];

/** The first and the last juz or page that a span touches. */
export const divisionRange = (division: Division, span: Span) => ({
  first: numberAt(division, span[0]),
  last: numberAt(division, span[1]),
});

/** Every juz or page that a span touches. */
export function divisionsIn(division: Division, span: Span): number[] {
  const { first, last } = divisionRange(division, span);
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

/** The range of juz or pages, if the span fills them exactly. */
export function wholeDivisions(division: Division, span: Span) {
  const range = divisionRange(division, span);
  const [first, last] = divisionSpan(division, range.first, range.last);
  return first === span[0] && last === span[1] ? range : undefined;
}
