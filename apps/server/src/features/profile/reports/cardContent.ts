import {
  addsToMemorisation,
  attendanceRate,
  attendanceTotals,
  type AttendanceTotals,
  type SchoolSettings,
  type Student,
  termDates,
  type TermResult,
} from '@pesantren/contract';
import {
  countVerses,
  juzMemorised,
  juzShares,
  juzSpan,
  mergeSpans,
  roundJuz,
  spanOf,
} from '@pesantren/islamic';
import { hash } from 'node:crypto';
import type { Db } from '../../../platform/db/tables';
import type { RequestContext } from '../../../platform/services';
import { termResults } from '../academic/queries';
import { memorisationOf } from '../recitation/memorisation';
import { findHomeroomNote } from './homeroomNotes';

/** Everything that a report card says, apart from its date. */
export interface CardContent {
  school: Pick<SchoolSettings, 'name' | 'address' | 'passMark'>;
  student: Pick<Student, 'studentNo' | 'name' | 'class'>;
  term: string;
  scores: TermResult['scores'];
  attendance: AttendanceTotals;
  memorisation: { juz: number; verses: number; wholeJuz: number[]; newVerses: number; sittings: number };
  activities: { title: string; times: number }[];
  note: string;
}

async function attendanceIn(db: Db, studentId: string, term: string) {
  const { first, last } = termDates(term);
  const groups = await db
    .selectFrom('attendance')
    .select((eb) => ['status', 'class', eb.fn.countAll<number>().as('marks')])
    .where('studentId', '=', studentId)
    .where((eb) => eb.between('date', first, last))
    .groupBy(['status', 'class'])
    .orderBy((eb) => eb.fn.max('date'))
    .orderBy('class')
    .execute();
  const totals = attendanceTotals([]);
  for (const { status, marks } of groups) totals[status] += marks;
  return { totals, lastClass: groups.at(-1)?.class };
}

/** As it stood at the term's end, so that an old card does not grow with later progress. */
async function memorisationIn(context: RequestContext, studentId: string, term: string) {
  const { first, last } = termDates(term);
  const { knownJuz } = await memorisationOf(context, studentId);
  const recitations = await context.db
    .selectFrom('recitations')
    .select(['date', 'kind', 'grade', 'surah', 'fromVerse', 'toVerse'])
    .where('studentId', '=', studentId)
    .where('date', '<=', last)
    .execute();
  const earlier = recitations.filter(({ date }) => date < first);
  const spansOf = (counted: typeof recitations) =>
    mergeSpans([...knownJuz.map(juzSpan), ...counted.filter(addsToMemorisation).map(spanOf)]);
  const spans = spansOf(recitations);
  return {
    juz: roundJuz(juzMemorised(spans)),
    verses: countVerses(spans),
    wholeJuz: juzShares(spans).flatMap((share, index) => (share === 1 ? index + 1 : [])),
    newVerses: countVerses(spans) - countVerses(spansOf(earlier)),
    sittings: recitations.length - earlier.length,
  };
}

function activitiesIn(db: Db, studentId: string, term: string) {
  const { first, last } = termDates(term);
  return db
    .selectFrom('activities')
    .select((eb) => ['title', eb.fn.countAll<number>().as('times')])
    .where('studentId', '=', studentId)
    .where((eb) => eb.between('date', first, last))
    .groupBy('title')
    .orderBy('title')
    .execute();
}

/** The school's own order of subjects first, then any others. */
function inSchoolOrder(scores: TermResult['scores'], subjects: readonly string[]) {
  const place = (subject: string) =>
    subjects.includes(subject) ? subjects.indexOf(subject) : subjects.length;
  return scores.toSorted((a, b) => place(a.subject) - place(b.subject));
}

export async function readCardContent(
  context: RequestContext,
  student: Student,
  term: string,
): Promise<CardContent> {
  const { db, school } = context;
  const result = (await termResults(db, student.id)).find((candidate) => candidate.term === term);
  const { totals, lastClass } = await attendanceIn(db, student.id, term);
  return {
    school: { name: school.name, address: school.address, passMark: school.passMark },
    student: {
      studentNo: student.studentNo,
      name: student.name,
      class: result?.class || lastClass || student.class,
    },
    term,
    scores: inSchoolOrder(result?.scores ?? [], school.subjects),
    attendance: totals,
    memorisation: await memorisationIn(context, student.id, term),
    activities: await activitiesIn(db, student.id, term),
    note: (await findHomeroomNote(db, student.id, term))?.note ?? '',
  };
}

export const isEmptyCard = ({ scores, attendance, memorisation, activities, note }: CardContent): boolean =>
  !scores.length && !attendanceRate(attendance) && !memorisation.sittings && !activities.length && !note;

export const cardFingerprint = (content: CardContent): string =>
  hash('sha256', JSON.stringify(content), 'base64url');
