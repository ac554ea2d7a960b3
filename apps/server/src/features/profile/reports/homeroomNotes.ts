import type { InputOf } from '@pesantren/contract';
import { type Caller, requireAuthor } from '../../../access/caller';
import { studentColumns } from '../../../access/students';
import { audit } from '../../../platform/audit';
import { insertMany } from '../../../platform/db/batches';
import type { Db } from '../../../platform/db/tables';
import type { Transaction } from '../../../platform/transaction';
import { lockStudents } from '../../students/records/changes';
import { selectedStudents, type StudentSelection } from '../../students/selection';

export const findHomeroomNote = (db: Db, studentId: string, term: string) =>
  db
    .selectFrom('homeroomNotes')
    .selectAll()
    .where((eb) => eb.and({ studentId, term }))
    .executeTakeFirst();

export const studentsWithNotes = (db: Db, { term, ...only }: StudentSelection & { term: string }) =>
  selectedStudents(db, only)
    .leftJoin('homeroomNotes', (join) =>
      join.onRef('homeroomNotes.studentId', '=', 'students.id').on('homeroomNotes.term', '=', term),
    )
    .select([...studentColumns, 'note', 'authorId']);

export async function saveHomeroomNote(
  tx: Transaction,
  caller: Caller,
  { studentId, term, note }: InputOf<'saveHomeroomNote'>,
): Promise<void> {
  await lockStudents(tx, [studentId]);
  const before = await findHomeroomNote(tx.db, studentId, term);
  if (note === (before?.note ?? '')) return;
  if (before) requireAuthor(caller, before.authorId);

  await tx.db
    .deleteFrom('homeroomNotes')
    .where((eb) => eb.and({ studentId, term }))
    .execute();
  if (note)
    await insertMany(tx.db, 'homeroomNotes', [
      { studentId, term, note, authorId: before?.authorId ?? caller.id },
    ]);
  const verb = !before ? 'added' : note ? 'corrected' : 'removed';
  await audit(tx, { action: `homeroom_note.${verb}`, studentId, detail: { term } });
}
