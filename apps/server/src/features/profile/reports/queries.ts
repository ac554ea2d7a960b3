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
