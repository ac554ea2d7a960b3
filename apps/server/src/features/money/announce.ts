import type { StudentPermission } from '@pesantren/contract';
import { readersOf } from '../../access/readers';
import type { Work } from '../../platform/work';

/** Tells everyone who reads these students' bills or accounts to look again, with one event. */
export async function announceMoney(
  work: Work,
  studentIds: readonly string[],
  permission: StudentPermission,
): Promise<void> {
  const readers = await readersOf(work, studentIds, permission);
  work.emit([...new Set(studentIds.flatMap(readers))], 'money:changed', {});
}
