import { readersOf } from '../../access/readers';
import { audit, type AuditEntry } from '../../platform/audit';
import { takeTurn } from '../../platform/counters';
import type { Work } from '../../platform/work';
import { touchStudents } from '../records/changes';

/** Two writers at once would both find a student missing, a NISN free or a class empty. */
export const lockRoster = (work: Work) => takeTurn(work, 'roster');

/** Logs changes to roster entries, and tells staff and each family, whose switcher shows the name and class. */
export async function recordRosterChanges(
  work: Work,
  entries: readonly (AuditEntry & { studentId: string })[],
): Promise<void> {
  const studentIds = entries.map(({ studentId }) => studentId);
  await touchStudents(work, studentIds, 'directory');
  await audit(work, entries);
  const familyOf = await readersOf(work, studentIds, 'guardians', ['guardian', 'student']);
  work.emit(studentIds.flatMap(familyOf), 'me:changed', {});
}
