import type { ExpectedAbsence } from '../areas/profile/attendance';
import type { SchoolSession, SchoolSettings } from '../areas/school/settings';
import type { Student } from '../areas/students/directory';
import { instantAt, later, MINUTE_MS, schoolDate } from './schoolTime';

// Students gather, and are counted, a little before a session starts.
const GATHERING_MS = 30 * MINUTE_MS;

type Timetable = Pick<SchoolSettings, 'sessions' | 'timeZone'>;

/** The session that a roll taken now is most likely for: the last that has begun, or the day's first. */
export function sessionAt(now: string, { sessions, timeZone }: Timetable): SchoolSession | undefined {
  const today = schoolDate(now, timeZone);
  const inOrder = [...sessions].sort((a, b) => a.startsAt.localeCompare(b.startsAt));
  const begun = inOrder.filter(
    ({ startsAt }) => instantAt(today, startsAt, timeZone) <= later(now, GATHERING_MS),
  );
  return begun[begun.length - 1] ?? inOrder[0];
}

/** The moment that a roll describes: now while its session lasts, and otherwise the session's start. */
export function rollMoment(date: string, session: SchoolSession, now: string, school: Timetable): string {
  const isUnderWay = date === schoolDate(now, school.timeZone) && sessionAt(now, school)?.key === session.key;
  return isUnderWay ? now : instantAt(date, session.startsAt, school.timeZone);
}

/** A student who was sent home from the clinic is sick rather than permitted. */
export function suggestedStatus(
  student: Pick<Student, 'id' | 'status'>,
  absences: readonly ExpectedAbsence[],
  moment: string,
): ExpectedAbsence['status'] | undefined {
  const current = absences.filter(
    ({ studentId, from, to }) => studentId === student.id && from <= moment && (!to || moment < to),
  );
  if (current.some(({ status }) => status === 'sick')) return 'sick';
  return current.length || student.status === 'on_leave' ? 'permitted' : undefined;
}
