import {
  attendanceRate,
  attendanceTotals,
  type AttendanceTotals,
  passMarkOf,
  type Period,
  type SchoolSettings,
  type Student,
  termDates,
} from '@pesantren/contract';
import { roundJuz } from '@pesantren/islamic';
import { hash } from 'node:crypto';
import { epochDay } from '../../../platform/db/epoch';
import type { Db } from '../../../platform/db/tables';
import type { RequestContext } from '../../../platform/services';
import { ofStudent } from '../../students/records/keys';
import { termClasses, termResults } from '../academic/queries';
import { termMemorisation } from '../recitation/termMemorisation';
import { findHomeroomNote } from './homeroomNotes';
import type { CardTemplate } from './template';

/** Everything that a report card says, apart from its date. */
export interface CardContent {
  school: Pick<SchoolSettings, 'name' | 'address' | 'passMark'>;
  student: Pick<Student, 'studentNo' | 'name' | 'class'>;
  term: string;
  /** `passMark` only where the subject has its own. */
  scores: { subject: string; score: number; passMark?: number }[];
  attendance: AttendanceTotals;
  memorisation: { juz: number; verses: number; wholeJuz: number[]; newVerses: number; sittings: number };
  activities: { title: string; times: number }[];
  note: string;
}

async function attendanceIn(db: Db, studentId: string, { first, last }: Period) {
  const groups = await db
    .selectFrom('attendance')
    .select((eb) => ['status', eb.fn.countAll<number>().as('marks')])
    .where(ofStudent(studentId))
    .where((eb) => eb.between('day', epochDay(first), epochDay(last)))
    .groupBy('status')
    .execute();
  const totals = attendanceTotals([]);
  for (const { status, marks } of groups) totals[status] = marks;
  return totals;
}

async function memorisationIn(context: RequestContext, studentId: string, term: string) {
  const { total, wholeJuz, learnt, sittings } = await termMemorisation(context, studentId, term);
  return { juz: roundJuz(total.juz), verses: total.verses, wholeJuz, newVerses: learnt.verses, sittings };
}

async function activitiesIn(db: Db, studentId: string, days: Period) {
  const { activities, achievements } = await activitySummaryOf(db, studentId, days);
  return [...achievements.map(({ title }) => ({ title, times: 1 })), ...activities];
}
import { activitySummaryOf } from '../activities/queries';

export async function readCardContent(
  context: RequestContext,
  student: Student,
  term: string,
  { name, address, subjects }: CardTemplate,
): Promise<CardContent> {
  const { db, school } = context;
  const result = (await termResults(context, student.id)).find((candidate) => candidate.term === term);
  const days = termDates(term, school);
  const passMark = passMarkOf(school, term);
  return {
    school: { name, address, passMark },
    student: {
      studentNo: student.studentNo,
      name: student.name,
      class: (await termClasses(context, student.id))(term),
    },
    term,
    scores: subjects.flatMap(({ id, name: subject }) => {
      const grade = result?.scores.find(({ subjectId }) => subjectId === id);
      if (!grade) return [];
      return {
        subject,
        score: grade.score,
        ...(grade.passMark !== passMark && { passMark: grade.passMark }),
      };
    }),
    attendance: await attendanceIn(db, student.id, days),
    memorisation: await memorisationIn(context, student.id, term),
    activities: await activitiesIn(db, student.id, days),
    note: (await findHomeroomNote(db, student.id, term))?.note ?? '',
  };
}

export const isEmptyCard = ({ scores, attendance, memorisation, activities, note }: CardContent): boolean =>
  !scores.length && !attendanceRate(attendance) && !memorisation.sittings && !activities.length && !note;

/** Published cards hold this hash, so a part that is added to the content must be left out where it is unused. */
export const cardFingerprint = (content: CardContent): string =>
  hash('sha256', JSON.stringify(content), 'base64url');
