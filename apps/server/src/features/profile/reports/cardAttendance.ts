import {
  attendanceTotals,
  type AttendanceStatus,
  type AttendanceTotals,
  type CardSettings,
  dayStatus,
  findSession,
  termDates,
} from '@pesantren/contract';
import { dateOfEpochDay, epochDay } from '../../../platform/db/epoch';
import type { RequestContext } from '../../../platform/services';
import { ofStudent } from '../../students/records/keys';

export function marksIn({ db, school }: RequestContext, studentId: string, term: string) {
  const { first, last } = termDates(term, school);
  return db
    .selectFrom('attendance')
    .select(['day', 'session', 'status'])
    .where(ofStudent(studentId))
    .where((eb) => eb.between('day', epochDay(first), epochDay(last)))
    .execute();
}

/** Each day counts once, under its most serious status. */
export async function attendanceDays(
  context: RequestContext,
  studentId: string,
  term: string,
  picked: CardSettings['sessions'],
): Promise<AttendanceTotals> {
  const byDay = new Map<number, { session: string; status: AttendanceStatus }[]>();
  for (const mark of await marksIn(context, studentId, term))
    byDay.set(mark.day, [...(byDay.get(mark.day) ?? []), mark]);

  return attendanceTotals(
    [...byDay].flatMap(([day, marks]) => {
      const date = dateOfEpochDay(day);
      // A session that release 0.1.0 removed left no kind behind.
      const isByClass = (key: string) =>
        (findSession(context.school, key, date)?.kind ?? 'class') === 'class';
      const status = dayStatus(
        marks.filter(({ session }) => picked?.includes(session) ?? isByClass(session)),
      );
      return status ? { status } : [];
    }),
  );
}
