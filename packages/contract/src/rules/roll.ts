import type { ExpectedAbsence } from '../areas/profile/attendance';
import { type Mark } from '../areas/profile/attendance';
import type { SchoolSession, SchoolSettings } from '../areas/school/settings';
import { type Holiday } from '../areas/school/settings';
import type { Student } from '../areas/students/directory';
import { DAY_MS, instantAt, MINUTE_MS, msIntoDay, msOfDay, schoolDate, weekdayOf } from './schoolTime';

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
export function sessionsDueOn(school: Timetable, date: string): SchoolSession[] {
  const weekday = weekdayOf(date);
  return holidayOn(school, date)
    ? []
    : sessionsOn(school, date).filter(({ weekdays }) => weekdays.includes(weekday));
}

// In numbers, since the board asks this for hundreds of marks, and writing out an instant costs more than all the rest.
function sessionUnderWay(school: Timetable, date: string, intoDayMs: number): SchoolSession | undefined {
  const due = sessionsDueOn(school, date);
  let [first, lastBegun]: (SchoolSession | undefined)[] = [];
  for (const session of due.length ? due : sessionsOn(school, date)) {
    const { startsAt } = session;
    if (!first || startsAt < first.startsAt) first = session;
    if (msOfDay(startsAt) <= intoDayMs + GATHERING_MS && startsAt >= (lastBegun?.startsAt ?? ''))
      lastBegun = session;
  }
  return lastBegun ?? first;
}

/** The session that a roll taken now is most likely for: the last that has begun, or the day's first. */
export function sessionAt(now: string, school: Timetable): SchoolSession | undefined {
  const today = schoolDate(now, school.timeZone);
  return sessionUnderWay(school, today, msIntoDay(now, today, school.timeZone));
}

/** The moment that a roll describes: now while its session lasts, and otherwise the session's start. */
export function rollMoment(date: string, session: SchoolSession, now: string, school: Timetable): string {
  const intoDayMs = msIntoDay(now, date, school.timeZone);
  const isUnderWay =
    intoDayMs >= 0 && intoDayMs < DAY_MS && sessionUnderWay(school, date, intoDayMs)?.key === session.key;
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
