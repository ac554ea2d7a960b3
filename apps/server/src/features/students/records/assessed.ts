import type { Db } from '../../../platform/db/tables';

/** Assessments' scores, each with its assessment `a` and its student's id `k.id`. */
export const assessedScores = (db: Db) =>
  db
    .selectFrom('studentKeys as k')
    .innerJoin('assessmentScores as s', 's.studentKey', 'k.key')
    .innerJoin('assessments as a', 'a.key', 's.assessmentKey');

/** Whether any student has a grade or an assessment in the term. */
export async function isTermGraded(db: Db, term: string): Promise<boolean> {
  const assessed = db.selectFrom('assessments').select('term');
  // Through the students, since grades are stored by student first.
  const graded = db
    .selectFrom('students')
    .innerJoin('grades', 'grades.studentId', 'students.id')
    .select('term');
  return Boolean(
    (await assessed.where('term', '=', term).limit(1).executeTakeFirst()) ??
    (await graded.where('term', '=', term).limit(1).executeTakeFirst()),
  );
}
