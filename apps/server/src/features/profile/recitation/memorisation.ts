import {
  type JuzExam,
  type JuzReview,
  type Memorisation,
  mondayOf,
  previousTerm,
  shiftDate,
  type TermCalendar,
  termOf,
} from '@pesantren/contract';
import { countVerses, juzMemorised, type Span } from '@pesantren/islamic';
import { prepared } from '../../../platform/db/prepared';
import type { Row } from '../../../platform/db/tables';
import type { RequestContext } from '../../../platform/services';
import type { Transaction } from '../../../platform/transaction';
import { wholeHistory } from './queries';
import { type Counted, replay, type TermWork } from './replay';
import { targetProgress } from './targets';

const PACE_WEEKS = 8;
/** This term and the one before. */
const TERMS_SHOWN = 2;

export interface Digest {
  reviews: JuzReview[];
  exams: JuzExam[];
  firstRecorded?: string;
  /** A term's boundary can't move past a recorded day, so these stay true. */
  terms: Record<string, TermWork>;
}

export function memorisationRow(
  calendar: TermCalendar,
  studentId: string,
  recitations: readonly Counted[],
  knownJuz: readonly number[],
): Row<'memorisation'> {
  const { spans, versesByWeek, terms, ...rest } = replay(calendar, recitations, knownJuz);
  return {
    studentId,
    knownJuz: JSON.stringify(knownJuz),
    spans: JSON.stringify(spans),
    versesByWeek: JSON.stringify(Object.fromEntries([...versesByWeek].slice(-PACE_WEEKS))),
    digest: JSON.stringify({
      ...rest,
      terms: Object.fromEntries(terms.slice(-TERMS_SHOWN)),
    } satisfies Digest),
  };
}

const selectMemorisation = prepared(['studentId'], (db, { studentId }) =>
  db
    .selectFrom('memorisation')
    .select(['studentId', 'knownJuz', 'spans', 'versesByWeek', 'digest'])
    .where('studentId', '=', studentId),
);

async function rowOf({ db, school }: RequestContext, studentId: string): Promise<Row<'memorisation'>> {
  const [row] = await selectMemorisation(db, { studentId });
  return row ?? memorisationRow(school, studentId, [], []);
}

export const knownJuzOf = async (context: RequestContext, studentId: string): Promise<number[]> =>
  JSON.parse((await rowOf(context, studentId)).knownJuz) as number[];

export async function memorisationOf(context: RequestContext, studentId: string): Promise<Memorisation> {
  const row = await rowOf(context, studentId);
  const spans = JSON.parse(row.spans) as Span[];
  const versesByWeek = JSON.parse(row.versesByWeek) as Record<string, number>;
  const { reviews, exams, firstRecorded, terms } = JSON.parse(row.digest) as Digest;
  const thisMonday = mondayOf(context.today);
  const verses = countVerses(spans);
  const progressIn = (term: string) =>
    targetProgress(context, studentId, term, { firstRecorded, knownVerses: verses, ...terms[term] });
  const term = termOf(context.today, context.school);
  const thisTerm = await progressIn(term);
  const hasBegun = thisTerm && thisTerm.standing !== 'too_early' && thisTerm.standing !== 'unrecorded';
  return {
    juz: juzMemorised(spans),
    verses,
    spans,
    knownJuz: JSON.parse(row.knownJuz) as number[],
    weeks: Array.from({ length: PACE_WEEKS }, (_, index) => {
      const monday = shiftDate(thisMonday, 7 * (index + 1 - PACE_WEEKS));
      return { monday, verses: versesByWeek[monday] ?? 0 };
    }),
    firstRecorded,
    reviews,
    exams,
    thisTerm,
    lastTerm: hasBegun ? undefined : await progressIn(previousTerm(term)),
  };
}

/** The student must be locked. */
export async function recountMemorisation(
  tx: Transaction,
  studentId: string,
  newKnownJuz?: readonly number[],
): Promise<void> {
  const knownJuz = newKnownJuz ?? (await knownJuzOf(tx, studentId));
  const row = memorisationRow(tx.school, studentId, await wholeHistory(tx.db, studentId), knownJuz);
  await tx.db
    .insertInto('memorisation')
    .values(row)
    .onConflict((conflict) => conflict.column('studentId').doUpdateSet(row))
    .execute();
}
