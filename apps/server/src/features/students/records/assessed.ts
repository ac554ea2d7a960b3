import { sql, type SqlBool } from 'kysely';
import type { Db } from '../../../platform/db/tables';

/** Assessments' scores, each with its assessment `a` and its student's id `k.id`. */
export const assessedScores = (db: Db) =>
  db
    .selectFrom('studentKeys as k')
    .innerJoin('assessmentScores as s', 's.studentKey', 'k.key')
    .innerJoin('assessments as a', 'a.key', 's.assessmentKey');

/** A condition on the `students` table: has a grade or an assessment's score with these values. */
export function scoresGiven(values: { term: string; subjectId?: string; teacherId?: string }) {
  const matches = sql.join(
    Object.entries(values).map(([column, value]) => sql`${sql.ref(`given.${column}`)} = ${value}`),
    sql` and `,
  );
  return sql<SqlBool>`(exists (select 1 from grades given where given."studentId" = students.id and ${matches})
    or exists (select 1 from "studentKeys" k, "assessmentScores" s, assessments given
      where k.id = students.id and s."studentKey" = k.key and given.key = s."assessmentKey" and ${matches}))`;
}

/** Whether any student has a grade in the term. With `isFinished`, one so far does not count. */
export async function isTermGraded(db: Db, term: string, { isFinished = false } = {}): Promise<boolean> {
  const assessed = db
    .selectFrom('assessments')
    .select('term')
    .$if(isFinished, (all) => all.where('kind', '=', 'final'));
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
