import { readersOf } from '../../access/readers';
import { audit, type AuditEntry } from '../../platform/audit';
import { lock } from '../../platform/db/lock';
import type { Transaction } from '../../platform/transaction';
import { touchStudents } from './records/changes';

/** Two writers at once would both find a student missing, a NISN free or a class empty. */
export const lockRoster = (tx: Transaction) => lock(tx, 'roster');

/** Logs changes to roster entries, and tells staff and each family, whose switcher shows the name and class. */
export async function recordRosterChanges(
  tx: Transaction,
  entries: readonly (AuditEntry & { studentId: string })[],
): Promise<void> {
  const studentIds = entries.map(({ studentId }) => studentId);
  await touchStudents(tx, studentIds, 'roster');
  await audit(tx, entries);
  const familyOf = await readersOf(tx, studentIds, 'guardians', ['guardian', 'student']);
  tx.emit(studentIds.flatMap(familyOf), 'me:changed', {});
}
