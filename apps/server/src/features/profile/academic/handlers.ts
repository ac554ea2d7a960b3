import { activeTerm, gradeEndpoints } from '@pesantren/contract';
import type { HandlersFor } from '../../../access/handlers';
import { requireStudents } from '../../../access/students';
import { mapPage, readPage } from '../../../platform/db/paging';
import { importReply } from '../../students/import/remarks';
import { refuseFutureTerm } from '../../students/records/guards';
import { ledgerSpreadsheet } from './export';
import { importGrades } from './import';
import { saveGrades } from './save';
import { getScoreSheet } from './scoreSheet';

export const gradeHandlers: HandlersFor<typeof gradeEndpoints> = {
  async listGrades({ db, input }) {
    let query = db.selectFrom('grades').selectAll().where('studentId', '=', input.studentId);
    if (input.term) query = query.where('term', '=', input.term);
    return mapPage(await readPage(query, ['term', 'subject'], input), (grade) => ({
      ...grade,
      score: grade.scoreHundredths / 100,
    }));
  },

  async saveGrades(call) {
    const { subject, scores, term = activeTerm(call.school, call.today) } = call.input;
    refuseFutureTerm(call, term);
    const studentOf = await requireStudents(
      call,
      scores.map(({ studentId }) => studentId),
      'writeAcademic',
    );
    const entries = scores.map(({ studentId, score }) => ({ student: studentOf(studentId), subject, score }));
    const changes = await call.write((tx) => saveGrades(tx, term, entries, call.caller));
    return { term, changed: changes.length };
  },

  getScoreSheet,
  importGrades: async ({ services, file, input, caller }) =>
    importReply(await importGrades(services, file, { ...input, caller }), input.dryRun),
  exportGrades: (call) => ledgerSpreadsheet(call, call.input),
};
