import {
  JUZ_COUNT,
  juzCoverage,
  juzSpan,
  type Passage,
  passagesOf,
  type Span,
  spanOf,
  SURAH_COUNT,
  verseCount,
} from '@pesantren/islamic';
import type { Recitation, RecitationKind } from '../areas/profile/recitation';

const USUAL_VERSES = 5;

/** The usual order of memorising: Juz 30, 29 and 28, then from the beginning. */
export const usualJuzOrder = [30, 29, 28, ...Array.from({ length: JUZ_COUNT - 3 }, (_, index) => index + 1)];

export const addsToMemorisation = ({ kind, grade }: Pick<Recitation, 'kind' | 'grade'>): boolean =>
  kind === 'memorisation' && grade !== 'repeat';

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

function nextStretch(kind: RecitationKind, last: Passage | undefined, known: readonly Span[]) {
  if (kind === 'memorisation') return (last && unlearntNear(last, known)) ?? firstUnlearnt(known);
  if (last) return stretchAfter(last);
  return kind === 'review' && known[0] ? passagesOf(known[0])[0] : undefined;
}

/** What a student is likely to recite next, given their last recitation of that kind and what they know. */
export function nextPassage(
  kind: RecitationKind,
  last: (Passage & Pick<Recitation, 'grade'>) | undefined,
  known: readonly Span[],
): Passage {
  if (last?.grade === 'repeat')
    return { surah: last.surah, fromVerse: last.fromVerse, toVerse: last.toVerse };
  const stretch = nextStretch(kind, last, known) ?? restOfSurah(1);
  const lastLength = last ? last.toVerse - last.fromVerse + 1 : 0;
  // The end of a surah may have cut the last passage short.
  const length = last && !endsSurah(last) ? lastLength : Math.max(lastLength, USUAL_VERSES);
  return { ...stretch, toVerse: Math.min(stretch.toVerse, stretch.fromVerse + length - 1) };
}
