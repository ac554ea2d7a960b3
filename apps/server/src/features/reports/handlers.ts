import { reportEndpoints } from '@pesantren/contract';
import { isAdmin } from '../../access/caller';
import type { HandlersFor } from '../../access/handlers';
import { requireStudent } from '../../access/students';
import { mapPage, type PageRequest, studentPages } from '../../platform/db/paging';
import type { Db } from '../../platform/db/tables';
import { found, Refusal } from '../../platform/errors';
import { readStoredFile } from '../../platform/files';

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

export const reportHandlers: HandlersFor<typeof reportEndpoints> = {
  listReports: ({ db, input }) => reportsOf(db, input.studentId, input),

  async getReportFile(call) {
    const report = found(
      await call.db.selectFrom('reports').selectAll().where('id', '=', call.input.id).executeTakeFirst(),
    );
    const student = await requireStudent(call, report.studentId, 'reports');
    // An upload may have been replaced because it was another child's card.
    if (report.replacedAt && !isAdmin(call.caller)) throw new Refusal('not_found');
    return readStoredFile(call.db, report.fileId, `Rapor ${student.name} ${report.term}.pdf`);
  },
};
