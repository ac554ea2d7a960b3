import { announce } from '../../access/announce';
import { readersOf } from '../../access/readers';
import { audit, type AuditEntry } from '../../platform/audit';
import { lock } from '../../platform/db/lock';
import type { Transaction } from '../../platform/transaction';
import { touchStudents } from './records/changes';

/** Two writers at once would both find a student missing, a NISN free or a class empty. */
export const lockRoster = (tx: Transaction) => lock(tx, 'roster');

/** Tells staff and each family, whose switcher shows the name and class. */
export async function announceRosterChanges(tx: Transaction, studentIds: readonly string[]): Promise<void> {
  if (!studentIds.length) return;
  await touchStudents(tx, studentIds, 'roster');
  await announce(tx, 'groups');
  const familyOf = await readersOf(tx, studentIds, 'guardians', ['guardian', 'student']);
  tx.emit(studentIds.flatMap(familyOf), 'me:changed', {});
}

export async function recordRosterChanges(
  tx: Transaction,
  entries: readonly (AuditEntry & { studentId: string })[],
): Promise<void> {
  await audit(tx, entries);
  await announceRosterChanges(
    tx,
    entries.map(({ studentId }) => studentId),
  );
}
