import { activeTerm, gradeEndpoints } from '@pesantren/contract';
import type { HandlersFor } from '../../access/handlers';
import { requireStudents } from '../../access/students';
import { mapPage, readPage } from '../../platform/db/paging';
import { refuseFutureTerm } from '../records/guards';
import { saveGrades } from './save';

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
    const changes = await call.write((work) => saveGrades(work, term, entries, call.caller));
    return { term, changed: changes.length };
  },
};
