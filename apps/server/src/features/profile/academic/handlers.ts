import { activeTerm, gradeEndpoints } from '@pesantren/contract';
import type { HandlersFor } from '../../../access/handlers';
import { requireStudents } from '../../../access/students';
import { inTerm } from '../../../access/teaching';
import { inBatches } from '../../../platform/db/batches';
import { mapPage, readPage } from '../../../platform/db/paging';
import { importReply } from '../../students/import/remarks';
import { refuseFutureTerm } from '../../students/records/guards';
import { ledgerSpreadsheet } from './export';
import { importGrades } from './import';
import { termClasses } from './queries';
import { saveGrades } from './save';
import { getScoreSheet, listScoreSheets } from './scoreSheet';
import { subjectName } from './subjects';

export const gradeHandlers: HandlersFor<typeof gradeEndpoints> = {
  async listGrades(call) {
    const { db, school, input } = call;
    const classIn = await termClasses(call, input.studentId);
    let query = db.selectFrom('grades').selectAll().where('studentId', '=', input.studentId);
    if (input.term) query = query.where('term', '=', input.term);
    return mapPage(await readPage(query, ['term', 'subjectId'], input), (grade) => ({
      ...grade,
      subject: subjectName(school, grade.subjectId),
      class: classIn(grade.term),
      score: grade.scoreHundredths / 100,
    }));
  },

  async saveGrades(call) {
    const { subject, scores, term = activeTerm(call.school, call.today) } = call.input;
    refuseFutureTerm(call, term);
    const ids = scores.map(({ studentId }) => studentId);
    const own = await inBatches(ids, (batch) =>
      call.db
        .selectFrom('grades')
        .select('studentId')
        .where('studentId', 'in', batch)
        .where((eb) => eb.and({ term, teacherId: call.caller.id }))
        .execute(),
    );
    await requireStudents(
      { ...call, when: inTerm(call, term) },
      ids.filter((id) => !own.some(({ studentId }) => studentId === id)),
      'writeAcademic',
      ids.length > 1,
    );
    const entries = scores.map((entry) => ({ ...entry, subject, isTyped: true }));
    const { changes } = await call.write((tx) => saveGrades(tx, term, entries, call.caller));
    return { term, changed: changes.length };
  },

  listScoreSheets,
  getScoreSheet,
  importGrades: async ({ services, file, input, caller }) =>
    importReply(await importGrades(services, file, { ...input, caller }), input.dryRun),
  exportGrades: (call) => ledgerSpreadsheet(call, call.input),
};
