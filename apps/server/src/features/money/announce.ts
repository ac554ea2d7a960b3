import type { StudentPermission } from '@pesantren/contract';
import { readersOf } from '../../access/readers';
import type { Transaction } from '../../platform/transaction';

/** Tells everyone who reads these students' bills or accounts to look again, with one event. */
export async function announceMoney(
  tx: Transaction,
  studentIds: readonly string[],
  permission: StudentPermission,
): Promise<void> {
  const readers = await readersOf(tx, studentIds, permission);
  tx.emit([...new Set(studentIds.flatMap(readers))], 'money:changed', {});
}
