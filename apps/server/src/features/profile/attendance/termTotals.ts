import { attendanceTotals, findSession, type TermAttendance, termDates } from '@pesantren/contract';
import { dateOfEpochDay, epochDay } from '../../../platform/db/epoch';
import type { RequestContext } from '../../../platform/services';
import { ofStudent } from '../../students/records/keys';

/** Sessions are in the order of the day, under the names that they had when last marked. */
export async function termAttendanceOf(
  { db, school }: RequestContext,
  studentId: string,
  term: string,
): Promise<TermAttendance> {
  const { first, last } = termDates(term, school);
  const own = db.selectFrom('attendance').where(ofStudent(studentId));
  const marks = await own
    .select(['day', 'session', 'status'])
    .where('day', '>=', epochDay(first))
    .where('day', '<=', epochDay(last))
    .orderBy('day')
    .execute();
  const earlier = await own.select('day').where('day', '<', epochDay(first)).limit(1).execute();

  const lastDays = new Map(marks.map(({ session, day }) => [session, day]));
  const sessions = [...lastDays]
    .map(([key, day]) => ({ key, name: key, startsAt: '', ...findSession(school, key, dateOfEpochDay(day)) }))
    .sort((a, b) => a.startsAt.localeCompare(b.startsAt) || a.key.localeCompare(b.key))
    .map(({ key, name }) => ({
      key,
      name,
      ...attendanceTotals(marks.filter(({ session }) => session === key)),
    }));
  return { term, sessions, hasEarlier: earlier.length > 0 };
}
