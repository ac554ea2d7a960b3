import { findSubject } from '@pesantren/contract';
import { isAdmin } from '../../../access/caller';
import type { Handlers } from '../../../access/handlers';
import { permittedStudents } from '../../../access/students';
import { inTerm } from '../../../access/teaching';
import { wholeList } from '../../../platform/db/paging';
import { isInGroup, studentColumnsThen, wasInGroup } from '../../students/members';

export const getScoreSheet: Handlers['getScoreSheet'] = async (call) => {
  const { db, school, caller, input } = call;
  const when = inTerm(call, input.term);
  const subjectId = findSubject(school, input.subject)?.id ?? '';
  const rows = await db
    .selectFrom('students')
    .leftJoin('grades', (join) =>
      join.onRef('grades.studentId', '=', 'students.id').on((eb) => eb.and({ term: input.term, subjectId })),
    )
    .select([...studentColumnsThen(when), 'scoreHundredths', 'teacherId'])
    .where(wasInGroup(input, when))
    // A student who moved on during the term stays on the sheet of the teacher who graded them.
    .where((eb) =>
      eb.or([
        eb.and([isInGroup(input, when), permittedStudents({ ...call, when }, 'writeAcademic')]),
        eb('teacherId', '=', isAdmin(caller) ? '' : caller.id),
      ]),
    )
    .orderBy('name')
    .orderBy('students.id')
    .execute();
  return wholeList(
    rows.map(({ scoreHundredths, teacherId, ...student }) => ({
      student,
      score: scoreHundredths === null ? null : scoreHundredths / 100,
      teacherId,
    })),
  );
};
