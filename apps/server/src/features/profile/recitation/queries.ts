import type { Recitation } from '@pesantren/contract';
import { studentPages } from '../../../platform/db/paging';
import type { Db, Row } from '../../../platform/db/tables';
import { idOf, keysOf, ofStudent } from '../../students/records/keys';

export async function recitationRows(
  db: Db,
  recitations: readonly Recitation[],
): Promise<Row<'recitations'>[]> {
  const studentKey = await keysOf(
    db,
    'studentKeys',
    recitations.map(({ studentId }) => studentId),
  );
  const userKey = await keysOf(
    db,
    'userKeys',
    recitations.map(({ teacherId }) => teacherId),
  );
  return recitations.map(({ studentId, teacherId, ...fields }) => ({
    studentKey: studentKey(studentId),
    teacherKey: userKey(teacherId),
    ...fields,
  }));
}

export const selectRecitations = (db: Db) =>
  db
    .selectFrom('recitations')
    .select(['id', 'date', 'surah', 'fromVerse', 'toVerse', 'grade', 'kind'])
    .select([
      idOf('studentKeys', 'studentKey').as('studentId'),
      idOf('userKeys', 'teacherKey').as('teacherId'),
    ]);

export const recitationsOf = studentPages(
  (db, studentId) => selectRecitations(db).where(ofStudent(studentId)),
  ['date', 'id'],
);
