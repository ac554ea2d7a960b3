import { mapPage, type PageRequest, studentPages } from '../../../platform/db/paging';
import type { Db } from '../../../platform/db/tables';

const currentReportsOf = studentPages(
  (db, studentId) =>
    db.selectFrom('reports').selectAll().where('studentId', '=', studentId).where('replacedAt', 'is', null),
  ['term'],
);

export async function reportsOf(db: Db, studentId: string, request: PageRequest) {
  return mapPage(await currentReportsOf(db, studentId, request), (report) => ({
    ...report,
    fileUrl: `/reports/${report.id}/file`,
  }));
}

/** A withdrawn card keeps its number, so that no two papers of a term ever bear the same one. */
export async function nextRevision(db: Db, studentId: string, term: string): Promise<number> {
  const { latest } = await db
    .selectFrom('reports')
    .select((eb) => eb.fn.max<number | null>('revision').as('latest'))
    .where((eb) => eb.and({ studentId, term }))
    .executeTakeFirstOrThrow();
  return (latest ?? 0) + 1;
}
