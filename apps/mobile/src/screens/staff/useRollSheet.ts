import type { Group, RollSheet } from '@pesantren/contract';
import { type Resource, useResource } from '../../hooks/useResource';
import { useIsOnline } from '../../stores/connection';

/**
 * A group's sheet for a date. The latest sheet is always on the phone, so without signal its students
 * stand in for those of any other day; `lacksMarks` then says that the server's marks are unknown.
 */
export function useRollSheet(
  group: Group,
  date: string | undefined,
): Resource<RollSheet> & { lacksMarks?: boolean } {
  const latest = useResource('getRollSheet', group);
  const isOtherDay = date !== undefined && latest.data !== undefined && latest.data.date !== date;
  const dated = useResource('getRollSheet', isOtherDay ? { ...group, date } : null);
  // A retry clears the error for a moment, which would shift the rows under the teacher's finger.
  const lacksMarks = !useIsOnline() || Boolean(dated.error);
  if (!isOtherDay || !latest.data) return latest;
  // A new day need not wait for a request that may take long to fail.
  if (dated.data || (!lacksMarks && date < latest.data.date)) return dated;
  return {
    ...dated,
    data: { ...latest.data, date, marks: [] },
    lacksMarks,
  };
}
