import { healthNoteEndpoints, limits } from '@pesantren/contract';
import type { HandlersFor } from '../../../access/handlers';
import type { StudentView } from '../../../access/students';
import { audit } from '../../../platform/audit';
import { found, invalidField, Refusal } from '../../../platform/errors';
import { newId } from '../../../platform/ids';
import type { Transaction } from '../../../platform/transaction';
import { lockStudents, touchStudents } from '../../students/records/changes';
import { healthNotesOf, mayChangeNote } from './notes';

async function lockNotes(tx: Transaction, student: StudentView) {
  await lockStudents(tx, [student.id]);
  return (await healthNotesOf(tx, student)).items;
}

async function requireOwnNote(tx: Transaction, student: StudentView, id: string): Promise<void> {
  const { source } = found((await lockNotes(tx, student)).find((note) => note.id === id));
  if (!mayChangeNote(student.roles, source)) throw new Refusal('not_author');
}

async function recordNoteChange(tx: Transaction, studentId: string, recordId: string, verb: string) {
  await audit(tx, { action: `health_note.${verb}`, studentId, recordId });
  await touchStudents(tx, [studentId], 'roster');
}

export const healthNoteHandlers: HandlersFor<typeof healthNoteEndpoints> = {
  listHealthNotes: (call) => healthNotesOf(call, call.student),

  addHealthNote: ({ student, input, write }) =>
    write(async (tx) => {
      const source = student.roles.includes('guardian') ? 'family' : 'clinic';
      const notes = await lockNotes(tx, student);
      if (notes.filter((note) => note.source === source).length >= limits.healthNotesPerSource)
        throw invalidField('text', 'too_many', limits.healthNotesPerSource);
      const id = newId();
      await tx.db
        .insertInto('healthNotes')
        .values({ id, ...input, source, updatedAt: tx.now })
        .execute();
      await recordNoteChange(tx, student.id, id, 'added');
      return { id };
    }),

  changeHealthNote: ({ student, input: { id, kind, text }, write }) =>
    write(async (tx) => {
      await requireOwnNote(tx, student, id);
      await tx.db
        .updateTable('healthNotes')
        .set({ kind, text, updatedAt: tx.now })
        .where('id', '=', id)
        .execute();
      await recordNoteChange(tx, student.id, id, 'changed');
    }),

  removeHealthNote: ({ student, input: { id }, write }) =>
    write(async (tx) => {
      await requireOwnNote(tx, student, id);
      await tx.db.deleteFrom('healthNotes').where('id', '=', id).execute();
      await recordNoteChange(tx, student.id, id, 'removed');
    }),
};
