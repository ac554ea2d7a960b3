import { activeTerm, gradeEndpoints } from '@pesantren/contract';
import type { HandlersFor } from '../../../access/handlers';
import { mapPage, pageOfList } from '../../../platform/db/paging';
import { refuseFutureTerm } from '../../students/records/guards';
import { ledgerSpreadsheet } from './export';
import { studentGrades } from './grades';
import { termClasses } from './queries';
import { saveGrades } from './save';
import { getScoreSheet, listScoreSheets } from './scoreSheet';
import { requireSheetStudents, savedReply } from './sheetRequest';
import { subjectName } from './subjects';

export const gradeHandlers: HandlersFor<typeof gradeEndpoints> = {
  async listGrades(call) {
    const { school, input } = call;
    const classIn = await termClasses(call, input.studentId);
    const grades = (await studentGrades(call, input.studentId)).filter(
      ({ term }) => term === (input.term ?? term),
    );
    return mapPage(pageOfList(grades, ['term', 'subjectId'], input), ({ isSoFar, ...grade }) => ({
      id: `${grade.term} ${grade.subjectId}`,
      teacherId: null,
      ...grade,
      subject: subjectName(school, grade.subjectId),
      class: classIn(grade.term),
      ...(isSoFar && { isSoFar }),
    }));
  },

  async saveGrades(call) {
    const { subject, scores, term = activeTerm(call.school, call.today) } = call.input;
    refuseFutureTerm(call, term);
    await requireSheetStudents(call, term, scores);
    const entries = scores.map((entry) => ({ ...entry, subject, isTyped: true }));
    return savedReply(term, await call.write((tx) => saveGrades(tx, term, entries, call.caller)));
  },

  listScoreSheets,
  getScoreSheet,
  exportGrades: (call) => ledgerSpreadsheet(call, call.input),
};
