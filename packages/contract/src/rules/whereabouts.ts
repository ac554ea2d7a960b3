import type { AttendanceRecord } from '../areas/profile/attendance';
import { isOverdue, type Permit } from '../areas/profile/permits';
import type { Profile } from '../areas/profile/summary';
import type { SchoolSettings } from '../areas/school/settings';
import { isEnrolled, type StudentStatus } from '../areas/students/directory';
import { instantAt, schoolDate } from './schoolTime';

export type Whereabouts =
  | { kind: 'overdue' | 'out'; permit: Permit }
  | { kind: 'not_enrolled'; status: Exclude<StudentStatus, 'active'> }
  | { kind: 'clinic' | 'returned'; at: string }
  | { kind: 'marked'; record: AttendanceRecord }
  | { kind: 'unrecorded' };

/**
 * Where a student is, from recorded facts only. It takes the time as an argument, so that a cached
 * profile turns overdue, and stops claiming "at school" after midnight, without the network.
 */
export function whereaboutsOf(profile: Profile, now: string, school: SchoolSettings): Whereabouts {
  const { outOn, student } = profile;
  if (outOn && isEnrolled(student)) return { kind: isOverdue(outOn, now) ? 'overdue' : 'out', permit: outOn };
  if (student.status !== 'active') return { kind: 'not_enrolled', status: student.status };

  const zone = school.timeZone;
  const today = schoolDate(now, zone);
  const visit = profile.health?.items.find(({ date }) => schoolDate(date, zone) === today);
  if (visit) return { kind: 'clinic', at: visit.date };

  // Sessions go by their start, since a morning roll may be corrected after the evening's.
  const heldAt = (record: AttendanceRecord) => {
    const session = school.sessions.find(({ key }) => key === record.session);
    return session ? instantAt(today, session.startsAt, zone) : record.markedAt;
  };
  const [record] = (profile.attendance?.items ?? [])
    .filter(({ date }) => date === today)
    .sort((a, b) => Date.parse(heldAt(b)) - Date.parse(heldAt(a)));
  const returnedAt = profile.permits?.items
    .map((permit) => permit.returnedAt)
    .find((at) => at && schoolDate(at, zone) === today);
  if (returnedAt && (!record || returnedAt > heldAt(record))) return { kind: 'returned', at: returnedAt };
  return record ? { kind: 'marked', record } : { kind: 'unrecorded' };
}
