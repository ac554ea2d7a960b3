import {
  addsToMemorisation,
  type JuzExam,
  type JuzReview,
  mondayOf,
  type Recitation,
  type TermCalendar,
  termDates,
  termOf,
} from '@pesantren/contract';
import {
  countVerses,
  divisionsIn,
  type Extent,
  extentOf,
  gapsWithin,
  juzSpan,
  mergeSpans,
  type Span,
  spanOf,
} from '@pesantren/islamic';

export type Counted = Omit<Recitation, 'id' | 'studentId' | 'teacherId'>;

export interface TermWork {
  learnt: Extent;
  /** The term's last memorisation, whatever its grade. */
  lastRecorded: string;
}

const inJuzOrder = <T extends { juz: number }>(byJuz: Map<number, T>) =>
  [...byJuz.values()].sort((a, b) => a.juz - b.juz);

/** The latest review and exam in each juz. */
function juzRecords(recitations: readonly Counted[]): { reviews: JuzReview[]; exams: JuzExam[] } {
  const reviews = new Map<number, { juz: number; date: string; spans: Span[] }>();
  const exams = new Map<number, JuzExam>();
  for (const recitation of recitations) {
    const { kind, date, grade, isExam } = recitation;
    if (kind !== 'review') continue;
    const span = spanOf(recitation);
    for (const juz of divisionsIn('juz', span)) {
      const earlier = reviews.get(juz);
      reviews.set(juz, { juz, date, spans: earlier?.date === date ? [...earlier.spans, span] : [span] });
      if (isExam) exams.set(juz, { juz, date, grade });
    }
  }
  return {
    reviews: inJuzOrder(reviews).map(({ juz, date, spans }) => ({
      juz,
      date,
      isWhole: !gapsWithin(mergeSpans(spans), juzSpan(juz)).length,
    })),
    exams: inJuzOrder(exams),
  };
}

/** Rounded so that it is short to store and send, and finely enough that a whole juz stays whole. */
function storedExtent(spans: readonly Span[]): Extent {
  const { juz, pages, verses } = extentOf(mergeSpans(spans));
  return { juz: Number(juz.toFixed(4)), pages: Number(pages.toFixed(3)), verses };
}

/**
 * Replays recitations, oldest first. A verse counts in the week and term in which it was first passed.
 * A passed exam shows that its juz are known, but not when they were learnt.
 */
export function replay(calendar: TermCalendar, recitations: readonly Counted[], knownJuz: readonly number[]) {
  let spans = mergeSpans(knownJuz.map(juzSpan));
  const versesByWeek = new Map<string, number>();
  const terms: { term: string; last: string; lastRecorded: string; gained: Span[] }[] = [];
  for (const recitation of recitations) {
    const { kind, date, grade, isExam } = recitation;
    if (isExam && grade !== 'repeat') spans = mergeSpans([...spans, spanOf(recitation)]);
    if (kind !== 'memorisation') continue;
    let work = terms.at(-1);
    if (!work || date > work.last) {
      const term = termOf(date, calendar);
      terms.push((work = { term, last: termDates(term, calendar).last, lastRecorded: date, gained: [] }));
    }
    work.lastRecorded = date;
    if (!addsToMemorisation(recitation)) continue;
    const gained = gapsWithin(spans, spanOf(recitation));
    spans = mergeSpans([...spans, ...gained]);
    work.gained.push(...gained);
    const monday = mondayOf(date);
    versesByWeek.set(monday, (versesByWeek.get(monday) ?? 0) + countVerses(gained));
  }
  return {
    spans,
    versesByWeek,
    ...juzRecords(recitations),
    firstRecorded: recitations[0]?.date,
    terms: terms.map(({ term, lastRecorded, gained }): [string, TermWork] => [
      term,
      { learnt: storedExtent(gained), lastRecorded },
    ]),
  };
}
