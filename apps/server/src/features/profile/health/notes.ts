import {
  type HealthNote,
  healthNoteKinds,
  type HealthNotes,
  isFeatureOn,
  isPermitted,
  type Role,
} from '@pesantren/contract';
import { sql } from 'kysely';
import type { StudentView, Viewer } from '../../../access/students';
import { isTaughtBy } from '../../../access/teaching';
import { prepared } from '../../../platform/db/prepared';
import type { RequestContext } from '../../../platform/services';

/** Whoever may read the Health tab, and the lead of the room or dorm that the student is in today. */
export async function mayReadHealthNotes(
  { db, caller, flags }: Viewer,
  { id, roles }: StudentView,
): Promise<boolean> {
  if (isPermitted('health', roles, flags)) return true;
  if (!roles.includes('teacher') || !isFeatureOn(flags, 'health', ['teacher'])) return false;
  const housed = isTaughtBy(caller.id, undefined, sql`a.role = 'lead' and m.kind in ('room', 'dorm')`);
  return Boolean(
    await db.selectFrom('students').select('id').where('id', '=', id).where(housed).executeTakeFirst(),
  );
}

const keepers: Record<HealthNote['source'], Role> = { clinic: 'health', family: 'guardian' };

export const mayChangeNote = (roles: readonly Role[], source: HealthNote['source']): boolean =>
  roles.includes('admin') || roles.includes(keepers[source]);

const selectNotes = prepared(['studentId'], (db, { studentId }) =>
  db.selectFrom('healthNotes').selectAll().where('studentId', '=', studentId).orderBy('id'),
);

/** Allergies come first. */
export async function healthNotesOf(
  { db, flags }: RequestContext,
  student: StudentView,
): Promise<HealthNotes> {
  const canAdd = isPermitted('writeHealthNotes', student.roles, flags);
  const notes = await selectNotes(db, { studentId: student.id });
  return {
    canAdd,
    items: notes
      .map((note) => ({ ...note, canChange: canAdd && mayChangeNote(student.roles, note.source) }))
      .sort((a, b) => healthNoteKinds.indexOf(a.kind) - healthNoteKinds.indexOf(b.kind)),
  };
}
