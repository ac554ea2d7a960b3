import type { Page, Recitation } from '@pesantren/contract';
import { mapPage, type PageRequest, studentPages } from '../../../platform/db/paging';
import type { Db, Row } from '../../../platform/db/tables';
import { idOf, keysOf, ofStudent } from '../../students/records/keys';

type Details = Pick<Recitation, 'surah' | 'toSurah' | 'isExam' | 'comment'>;
type StoredDetails = Pick<Row<'recitations'>, keyof Details>;

/** What an ordinary recitation lacks is null, which takes a byte. */
export const storedDetails = ({ surah, toSurah = surah, isExam, comment }: Details): StoredDetails => ({
  surah,
  toSurah: toSurah === surah ? null : toSurah,
  isExam: isExam ? 1 : null,
  comment: comment || null,
});

export const recitationOf = <Stored extends StoredDetails>(stored: Stored) => ({
  ...(stored as Omit<Stored, 'toSurah' | 'isExam' | 'comment'>),
  toSurah: stored.toSurah ?? undefined,
  isExam: stored.isExam ? true : undefined,
  comment: stored.comment ?? undefined,
});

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
    ...storedDetails(fields),
  }));
}

export const selectRecitations = (db: Db) =>
  db
    .selectFrom('recitations')
    .select(['id', 'date', 'surah', 'fromVerse', 'toSurah', 'toVerse', 'grade', 'kind', 'isExam', 'comment'])
    .select([
      idOf('studentKeys', 'studentKey').as('studentId'),
      idOf('userKeys', 'teacherKey').as('teacherId'),
    ]);

const rowsOf = studentPages(
  (db, studentId) => selectRecitations(db).where(ofStudent(studentId)),
  ['date', 'id'],
);

export const recitationsOf = async (
  db: Db,
  studentId: string,
  request: PageRequest,
): Promise<Page<Recitation>> => mapPage(await rowsOf(db, studentId, request), recitationOf);

/** Oldest first. */
export async function wholeHistory(db: Db, studentId: string) {
  const rows = await db
    .selectFrom('recitations')
    .select(['date', 'kind', 'grade', 'surah', 'fromVerse', 'toSurah', 'toVerse', 'isExam'])
    .where(ofStudent(studentId))
    .orderBy('date')
    .orderBy('id')
    .execute();
  return rows.map((row) => recitationOf({ ...row, comment: null }));
}
