import {
  addsToMemorisation,
  type Memorisation,
  mondayOf,
  type Recitation,
  shiftDate,
} from '@pesantren/contract';
import { countVerses, juzMemorised, juzSpan, mergeSpans, type Span, spanOf } from '@pesantren/islamic';
import { prepared } from '../../../platform/db/prepared';
import type { Row } from '../../../platform/db/tables';
import type { RequestContext } from '../../../platform/services';
import type { Transaction } from '../../../platform/transaction';
import { ofStudent } from '../../students/records/keys';

const PACE_WEEKS = 8;

type Counted = Pick<Recitation, 'date' | 'kind' | 'grade' | 'surah' | 'fromVerse' | 'toVerse'>;

/** Replays recitations, oldest first. A verse counts in the week in which it was first passed. */
function replayMemorisation(recitations: readonly Counted[], knownJuz: readonly number[]) {
  let spans = mergeSpans(knownJuz.map(juzSpan));
  const versesByWeek = new Map<string, number>();
  for (const recitation of recitations) {
    if (!addsToMemorisation(recitation)) continue;
    const before = countVerses(spans);
    spans = mergeSpans([...spans, spanOf(recitation)]);
    const monday = mondayOf(recitation.date);
    versesByWeek.set(monday, (versesByWeek.get(monday) ?? 0) + countVerses(spans) - before);
  }
  return { spans, versesByWeek };
}

export function memorisationRow(
  studentId: string,
  recitations: readonly Counted[],
  knownJuz: readonly number[],
): Row<'memorisation'> {
  const { spans, versesByWeek } = replayMemorisation(recitations, knownJuz);
  return {
    studentId,
    knownJuz: JSON.stringify(knownJuz),
    spans: JSON.stringify(spans),
    versesByWeek: JSON.stringify(Object.fromEntries([...versesByWeek].slice(-PACE_WEEKS))),
  };
}

const selectMemorisation = prepared(['studentId'], (db, { studentId }) =>
  db.selectFrom('memorisation').selectAll().where('studentId', '=', studentId),
);

export async function memorisationOf(
  { db, today }: RequestContext,
  studentId: string,
): Promise<Memorisation> {
  const [row = memorisationRow(studentId, [], [])] = await selectMemorisation(db, { studentId });
  const spans = JSON.parse(row.spans) as Span[];
  const versesByWeek = JSON.parse(row.versesByWeek) as Record<string, number>;
  const thisMonday = mondayOf(today);
  return {
    juz: juzMemorised(spans),
    verses: countVerses(spans),
    spans,
    knownJuz: JSON.parse(row.knownJuz) as number[],
    weeks: Array.from({ length: PACE_WEEKS }, (_, index) => {
      const monday = shiftDate(thisMonday, 7 * (index + 1 - PACE_WEEKS));
      return { monday, verses: versesByWeek[monday] ?? 0 };
    }),
  };
}

/** The student must be locked. */
export async function recountMemorisation(
  tx: Transaction,
  studentId: string,
  newKnownJuz?: readonly number[],
): Promise<void> {
  const knownJuz = newKnownJuz ?? (await memorisationOf(tx, studentId)).knownJuz;
  const recitations = await tx.db
    .selectFrom('recitations')
    .select(['date', 'kind', 'grade', 'surah', 'fromVerse', 'toVerse'])
    .where(ofStudent(studentId))
    .where('kind', '=', 'memorisation')
    .orderBy('date')
    .execute();
  const row = memorisationRow(studentId, recitations, knownJuz);
  await tx.db
    .insertInto('memorisation')
    .values(row)
    .onConflict((conflict) => conflict.column('studentId').doUpdateSet(row))
    .execute();
}
