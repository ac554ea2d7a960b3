import type { InputOf } from '@pesantren/contract';
import { type JoinBuilder, type RawBuilder, sql, type SqlBool } from 'kysely';
import { isDeepStrictEqual } from 'node:util';
import { type Caller, isAdmin } from '../../../access/caller';
import { requireStudent, type Viewer } from '../../../access/students';
import { inTerm, isTaughtBy, lastGroup } from '../../../access/teaching';
import { audit } from '../../../platform/audit';
import { inBatches, insertMany } from '../../../platform/db/batches';
import type { Db, Row, Tables } from '../../../platform/db/tables';
import { Refusal } from '../../../platform/errors';
import { type RequestContext } from '../../../platform/services';
import type { Transaction } from '../../../platform/transaction';
import { subjectById } from '../../school/curriculum';
import { studentColumnsThen } from '../../students/members';
import { lockStudents } from '../../students/records/changes';
import { termStudents } from '../../students/selection';

export const findHomeroomNote = (db: Db, studentId: string, term: string) =>
  db
    .selectFrom('homeroomNotes')
    .selectAll()
    .where((eb) => eb.and({ studentId, term }))
    .executeTakeFirst();

export const descriptionsOf = (db: Db, studentIds: readonly string[], term: string) =>
  inBatches(studentIds, (ids) =>
    db
      .selectFrom('subjectDescriptions')
      .selectAll()
      .where('studentId', 'in', ids)
      .where('term', '=', term)
      .execute(),
  );

/** One student's, by subject. */
export const descriptionsBySubject = (rows: readonly Row<'subjectDescriptions'>[], studentId: string) =>
  Object.fromEntries(
    rows
      .filter((row) => row.studentId === studentId)
      .map(({ subjectId, description }) => [subjectId, description]),
  );

const onNoteOf = (term: string) => (join: JoinBuilder<Tables, 'students' | 'homeroomNotes'>) =>
  join.onRef('homeroomNotes.studentId', '=', 'students.id').on('homeroomNotes.term', '=', term);

export const studentsWithNotes = (context: RequestContext, only: Parameters<typeof termStudents>[1]) =>
  termStudents(context, only)
    .leftJoin('homeroomNotes', onNoteOf(only.term))
    .select([...studentColumnsThen(inTerm(context, only.term)), 'note', 'conduct', 'authorId']);

/** The class's lead writes the note, and replaces one that is not another lead's. An author corrects her own. */
export function mayWriteNote(viewer: Viewer, term: string) {
  const when = inTerm(viewer, term);
  const leads = (userId: string | RawBuilder<string>) =>
    isTaughtBy(userId, when, sql`a.role = 'lead' and m."groupId" = ${lastGroup('groupId', 'class', when)}`);
  const { caller } = viewer;
  const author = sql.ref<string>('homeroomNotes.authorId');
  return sql<SqlBool>`(${isAdmin(caller) ? sql`1 = 1` : sql`${author} = ${caller.id} or (${leads(caller.id)} and not ${leads(author)})`})`;
}

/** A conduct grade or a description that is not sent stays as it is. */
export async function saveHomeroomNote(
  tx: Transaction,
  caller: Caller,
  { studentId, term, note, ...sent }: InputOf<'saveHomeroomNote'>,
): Promise<void> {
  await lockStudents(tx, [studentId]);
  const before = await findHomeroomNote(tx.db, studentId, term);
  if (before?.authorId !== caller.id) {
    const viewer = { ...tx, caller, when: inTerm(tx, term) };
    await requireStudent(viewer, studentId, 'writeHomeroomNote');
    const allowed = tx.db
      .selectFrom('students')
      .leftJoin('homeroomNotes', onNoteOf(term))
      .select('id')
      .where('id', '=', studentId)
      .where(mayWriteNote(viewer, term));
    if (!(await allowed.executeTakeFirst())) throw new Refusal(before ? 'not_author' : 'not_the_lead');
  }
  for (const subjectId of Object.keys(sent.descriptions ?? {})) subjectById(tx.school, subjectId);
  const described = descriptionsBySubject(await descriptionsOf(tx.db, [studentId], term), studentId);
  const descriptions = Object.entries({ ...described, ...sent.descriptions }).filter(([, text]) => text);
  const conduct = sent.conduct ?? before?.conduct ?? '';
  const stored = [before?.note ?? '', before?.conduct ?? '', described];
  if (isDeepStrictEqual(stored, [note, conduct, Object.fromEntries(descriptions)])) return;

  for (const table of ['homeroomNotes', 'subjectDescriptions'] as const)
    await tx.db
      .deleteFrom(table)
      .where((eb) => eb.and({ studentId, term }))
      .execute();
  const isKept = Boolean(note || conduct || descriptions.length);
  const authorId = isAdmin(caller) ? (before?.authorId ?? caller.id) : caller.id;
  if (isKept) await insertMany(tx.db, 'homeroomNotes', [{ studentId, term, note, conduct, authorId }]);
  await insertMany(
    tx.db,
    'subjectDescriptions',
    descriptions.map(([subjectId, description]) => ({ studentId, term, subjectId, description })),
  );
  const verb = !before ? 'added' : isKept ? 'corrected' : 'removed';
  await audit(tx, { action: `homeroom_note.${verb}`, studentId, detail: { term } });
}
