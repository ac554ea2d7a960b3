import type { Handlers } from '../../../access/handlers';
import { wholeList } from '../../../platform/db/paging';
import { readMembers } from '../../students/members';
import { gradeKey } from './save';

export const getScoreSheet: Handlers['getScoreSheet'] = async (call) => {
  const { db, input } = call;
  const { students, ids } = await readMembers(call, input, 'writeAcademic');
  const ofTerm = await db
    .selectFrom('grades')
    .selectAll()
    .where('studentId', 'in', ids)
    .where('term', '=', input.term)
    .execute();
  const grades = new Map(ofTerm.map((grade) => [gradeKey(grade.studentId, grade.subject), grade]));
  return wholeList(
    students.map((student) => {
      const grade = grades.get(gradeKey(student.id, input.subject));
      return {
        student,
        score: grade ? grade.scoreHundredths / 100 : null,
        teacherId: grade?.teacherId ?? null,
      };
    }),
  );
};
