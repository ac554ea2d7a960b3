import type { Group, RollSheet } from '@pesantren/contract';
import { type Resource, useResource } from '../../hooks/useResource';
import { schoolToday } from '../../services/clock';
import { useIsOnline } from '../../stores/connection';

/** Who was or will be in the group on another day, as far as this sheet knows. */
function studentsOn(date: string, { students, otherDays }: RollSheet) {
  if (!otherDays) return students;
  const ids = otherDays.stays.flatMap(({ studentId, first, last }) =>
    first <= date && date <= last ? studentId : [],
  );
  return [...students, ...otherDays.students]
    .filter(({ id }) => ids.includes(id))
    .sort((a, b) => (a.name < b.name ? -1 : Number(a.name > b.name)));
}

/**
 * A group's sheet for a date. The latest sheet is always on the phone, so without signal it gives the students
 * of any other day; `lacksMarks` then says that the server's marks are unknown.
 */
export function useRollSheet(
  group: Group | undefined,
  date: string | undefined,
): Resource<RollSheet> & { lacksMarks?: boolean } {
  const latest = useResource('getRollSheet', group ?? null);
  const isOtherDay = date !== undefined && date !== (latest.data?.date ?? schoolToday());
  const dated = useResource('getRollSheet', group && isOtherDay ? { ...group, date } : null);
  // A retry clears the error for a moment, which would shift the rows under the teacher's finger.
  const lacksMarks = !useIsOnline() || Boolean(dated.error);
  if (!isOtherDay) return latest;
  // A new day need not wait for a request that may take long to fail.
  if (dated.data || !latest.data || (!lacksMarks && date < latest.data.date)) return dated;
  const students = studentsOn(date, latest.data);
  return students.length
    ? { ...dated, data: { ...latest.data, date, students, marks: [] }, lacksMarks }
    : dated;
}
