import { type FileMatch, limits, type NamedFile } from '@pesantren/contract';
import type { Db } from '../../../platform/db/tables';
import { matchFiles } from '../fileMatching';

export async function matchPhotos(db: Db, files: readonly NamedFile[]): Promise<FileMatch[]> {
  const students = await db
    .selectFrom('students')
    .leftJoin('studentPhotos', 'studentPhotos.studentId', 'students.id')
    .select(['students.id', 'studentNo', 'nisn', 'name', 'class', 'studentPhotos.id as photoId', 'source'])
    .orderBy('studentNo')
    .execute();
  return matchFiles(
    files,
    students.map((student) => ({ ...student, hasFile: Boolean(student.photoId) })),
    { extension: /\.(jpe?g|png|webp)$/i, maxBytes: limits.imageBytes },
  );
}
