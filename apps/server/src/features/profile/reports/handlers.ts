import { reportEndpoints } from '@pesantren/contract';
import { isAdmin } from '../../../access/caller';
import type { HandlersFor } from '../../../access/handlers';
import { requireStudent } from '../../../access/students';
import { found, Refusal } from '../../../platform/errors';
import { readStoredFile } from '../../../platform/files';
import { reportsOf } from './queries';

export const reportHandlers: HandlersFor<typeof reportEndpoints> = {
  listReports: ({ db, input }) => reportsOf(db, input.studentId, input),

  async getReportFile(call) {
    const report = found(
      await call.db.selectFrom('reports').selectAll().where('id', '=', call.input.id).executeTakeFirst(),
    );
    const student = await requireStudent(call, report.studentId, 'reports');
    // An upload may have been replaced or withdrawn because it was another child's card.
    if (report.replacedAt && !isAdmin(call.caller)) throw new Refusal('not_found');
    return readStoredFile(call.db, report.fileId, `Rapor ${student.name} ${report.term}.pdf`);
  },
};
