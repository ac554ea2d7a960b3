import {
  type Division,
  divisionCount,
  divisionsIn,
  divisionSpan,
  finishedJuz,
  gapsWithin,
  JUZ_COUNT,
  juzCoverage,
  juzSpan,
  type Passage,
  passageOf,
  passagesOf,
  type Span,
  spanOf,
  SURAH_COUNT,
  VERSE_COUNT,
  verseCount,
  wholeDivisions,
} from '@pesantren/islamic/quran';
import type { JuzExam, Recitation, RecitationKind } from '../areas/profile/recitation';

const USUAL_VERSES = 5;

/** The usual order of memorising: Juz 30, 29 and 28, then from the beginning. */
export const usualJuzOrder = [30, 29, 28, ...Array.from({ length: JUZ_COUNT - 3 }, (_, index) => index + 1)];

export const addsToMemorisation = ({ kind, grade }: Pick<Recitation, 'kind' | 'grade'>): boolean =>
  kind === 'memorisation' && grade !== 'repeat';

export const passedJuz = (exams: readonly JuzExam[] = []): number[] =>
  exams.flatMap(({ juz, grade }) => (grade === 'repeat' ? [] : juz));

// The first two pages are so short that a few verses fill them by chance.
const FIRST_FULL_PAGE = 3;

/** The whole juz or pages that a passage was most likely given as. */
export function divisionsOf(
  passage: Passage,
): { division: Division; first: number; last: number } | undefined {
  const span = spanOf(passage);
  const juz = wholeDivisions('juz', span);
  if (juz) return { division: 'juz', ...juz };
  const pages = wholeDivisions('page', span);
  return pages && pages.last >= FIRST_FULL_PAGE ? { division: 'page', ...pages } : undefined;
}

const restOfSurah = (surah: number, fromVerse = 1): Passage => ({
  surah,
  fromVerse,
  toVerse: verseCount(surah),
});

const endsSurah = ({ surah, toVerse }: Passage) => toVerse === verseCount(surah);

const stretchAfter = (last: Passage): Passage =>
  endsSurah(last) ? restOfSurah((last.surah % SURAH_COUNT) + 1) : restOfSurah(last.surah, last.toVerse + 1);

const gapsOf = (known: readonly Span[], juz: number) => juzCoverage(known, juz).flatMap(({ gaps }) => gaps);

/** What is still to be learnt of the juz in which a passage starts. */
function gapsAround(known: readonly Span[], passage: Passage): Passage[] {
  const [verse] = spanOf(passage);
  return usualJuzOrder
    .filter((juz) => juzSpan(juz)[0] <= verse && verse <= juzSpan(juz)[1])
    .flatMap((juz) => gapsOf(known, juz));
}

function unlearntNear(last: Passage, known: readonly Span[]): Passage | undefined {
  const after = stretchAfter(last);
  const onward = gapsAround(known, after).find(
    ({ surah, toVerse }) => surah === after.surah && surah >= last.surah && toVerse >= after.fromVerse,
  );
  if (onward) return { ...onward, fromVerse: Math.max(onward.fromVerse, after.fromVerse) };
  // Many learn a juz from its last surah backwards.
  const gaps = gapsAround(known, last);
  return gaps.find(({ surah }) => surah === last.surah - 1) ?? gaps[0];
}

function firstUnlearnt(known: readonly Span[]): Passage | undefined {
  const juz = usualJuzOrder.find((candidate) => gapsOf(known, candidate).length);
  return juz ? gapsOf(known, juz)[0] : undefined;
}

/** A review that ended on known verses goes on with the next known ones, round and round. */
function nextToReview(last: Passage | undefined, known: readonly Span[]): Passage | undefined {
  const end = last ? spanOf(last)[1] : 0;
  if (last && gapsWithin(known, [end, end]).length) return stretchAfter(last);
  const onward = known.find((span) => span[1] > end);
  const span: Span | undefined = onward ? [Math.max(onward[0], end + 1), onward[1]] : known[0];
  return span && passagesOf(span)[0];
}

/** The verses to go on with, as far as one surah holds them. `last` lies within one surah too. */
function nextStretch(kind: RecitationKind, last: Passage | undefined, known: readonly Span[]) {
  if (kind === 'memorisation') return (last && unlearntNear(last, known)) ?? firstUnlearnt(known);
  return kind === 'review' ? nextToReview(last, known) : last && stretchAfter(last);
}

/** The last verse of a passage that starts with the stretch and is as long as the one before. */
function usualEnd(stretch: Passage, last: Passage | undefined): number {
  const [start, endOfStretch] = spanOf(stretch);
  if (!last) return Math.min(endOfStretch, start + USUAL_VERSES - 1);
  const whole = divisionsOf(last);
  if (whole) {
    const [opening = 1] = divisionsIn(whole.division, [start, start]);
    const closing = Math.min(opening + whole.last - whole.first, divisionCount[whole.division]);
    return divisionSpan(whole.division, closing)[1];
  }
  const [from, to] = spanOf(last);
  if (last.toSurah) return Math.min(VERSE_COUNT, start + to - from);
  // The end of a surah may have cut the last passage short.
  return Math.min(endOfStretch, start + Math.max(to - from, endsSurah(last) ? USUAL_VERSES - 1 : 0));
}

/** What a student is likely to recite next, given their last recitation of that kind and what they know. */
export function nextPassage(
  kind: RecitationKind,
  last: (Passage & Pick<Recitation, 'grade'>) | undefined,
  known: readonly Span[],
): Passage {
  const recited = last && passageOf(spanOf(last));
  if (recited && last.grade === 'repeat') return recited;
  const stretch = nextStretch(kind, recited && passagesOf(spanOf(recited)).pop(), known) ?? restOfSurah(1);
  const span: Span = [spanOf(stretch)[0], usualEnd(stretch, recited)];
  // Memorising stops where known verses begin, and a review where they end.
  const [gap] = gapsWithin(known, span);
  if (kind === 'memorisation' && gap) return passageOf(gap);
  return passageOf(kind === 'review' && gap && gap[0] > span[0] ? [span[0], gap[0] - 1] : span);
}

/** The first juz that is memorised and not yet passed, or else the one that is being learnt. */
export function nextExam(known: readonly Span[], exams: readonly JuzExam[]): Passage {
  const [finished, passed] = [finishedJuz(known), passedJuz(exams)];
  const open = usualJuzOrder.filter((juz) => !passed.includes(juz));
  return passageOf(juzSpan(open.find((juz) => finished.includes(juz)) ?? open[0] ?? 1));
}
