import type { ExpectedAbsence } from '../areas/profile/attendance';
import { type Mark } from '../areas/profile/attendance';
import type { SchoolSession, SchoolSettings } from '../areas/school/settings';
import { type Holiday } from '../areas/school/settings';
import type { Student } from '../areas/students/directory';
import { instantAt, later, MINUTE_MS, schoolDate, weekdayOf } from './schoolTime';

// Students gather, and are counted, a little before a session starts.
const GATHERING_MS = 30 * MINUTE_MS;

type Timetable = Pick<SchoolSettings, 'sessions' | 'pastSessions' | 'holidays' | 'timeZone'>;

/** The school's sessions as they were set up on that day. */
export const sessionsOn = ({ sessions, pastSessions }: Timetable, date: string): SchoolSession[] =>
  pastSessions.find(({ last }) => date <= last)?.sessions ?? sessions;

/** A session that was added or removed since is found too, for a roll that is entered late. */
export const findSession = (school: Timetable, key: string, date: string): SchoolSession | undefined =>
  [...sessionsOn(school, date), ...school.sessions].find((session) => session.key === key);

export const holidayOn = ({ holidays }: Timetable, date: string): Holiday | undefined =>
  holidays.find(({ first, last }) => first <= date && date <= last);

/** The sessions for which a roll is expected on that day. */
export const sessionsDueOn = (school: Timetable, date: string): SchoolSession[] =>
  holidayOn(school, date)
    ? []
    : sessionsOn(school, date).filter(({ weekdays }) => weekdays.includes(weekdayOf(date)));

/** The session that a roll taken now is most likely for: the last that has begun, or the day's first. */
export function sessionAt(now: string, school: Timetable): SchoolSession | undefined {
  const { timeZone } = school;
  const today = schoolDate(now, timeZone);
  const due = sessionsDueOn(school, today);
  const inOrder = [...(due.length ? due : sessionsOn(school, today))].sort((a, b) =>
    a.startsAt.localeCompare(b.startsAt),
  );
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

/** The moment that a mark describes. A morning roll that is corrected in the evening still describes the morning. */
export function markMoment(
  { date, session: key, markedAt }: Pick<Mark, 'date' | 'session' | 'markedAt'>,
  school: Timetable,
): string {
  const session = findSession(school, key, date);
  const moment = session ? rollMoment(date, session, markedAt, school) : markedAt;
  return moment < markedAt ? moment : markedAt;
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
