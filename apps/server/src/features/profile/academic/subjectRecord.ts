import { type InputOf, type OutputOf, taughtKinds } from '@pesantren/contract';
import { sql } from 'kysely';
import { holds, inTerm, overlaps } from '../../../access/teaching';
import { prepared } from '../../../platform/db/prepared';
import type { Db } from '../../../platform/db/tables';
import type { RequestContext } from '../../../platform/services';
import { assessedScores } from '../../students/records/assessed';

type Wanted = InputOf<'getSubjectRecord'>;

const signedScores = (db: Db) =>
  assessedScores(db)
    .leftJoin('users', 'users.id', 'a.teacherId')
    .select([
      'subjectId',
      'term',
      'kind',
      'title',
      'date',
      'scoreHundredths',
      'comment',
      'users.name as teacherName',
    ])
    .orderBy('date', 'desc')
    .orderBy('a.key', 'desc');

type SignedRow = Awaited<ReturnType<ReturnType<typeof signedScores>['execute']>>[number];

const shown = ({ scoreHundredths, comment, teacherName, ...heading }: SignedRow) => ({
  ...heading,
  score: scoreHundredths / 100,
  comment: comment ?? '',
  teacherName: teacherName ?? '',
});

const selectCommented = prepared(['studentId'], (db, { studentId }) =>
  signedScores(db).where('k.id', '=', studentId).where('comment', 'is not', null).limit(sql.lit(1)),
);

export const latestComment = async (db: Db, studentId: string) =>
  (await selectCommented(db, { studentId })).map(shown)[0];

/** Only those whose assignment names the subject: "any subject" would list every teacher of the class. */
async function assignedTeachers(context: RequestContext, { studentId, subjectId, term }: Wanted) {
  const when = inTerm(context, term);
  const assignments = await context.db
    .selectFrom('memberships as m')
    .innerJoin('assignments as a', 'a.groupId', 'm.groupId')
    .innerJoin('users', 'users.id', 'a.userId')
    .select(['users.name', 'a.subjectIds'])
    .where('m.studentId', '=', studentId)
    .where('m.kind', 'in', taughtKinds)
    .where(holds('m', when))
    .where(overlaps('a', when))
    .whereRef('a.firstDay', '<=', 'm.lastDay')
    .whereRef('a.lastDay', '>=', 'm.firstDay')
    .orderBy('users.name')
    .execute();
  return assignments
    .filter(({ subjectIds }) => (JSON.parse(subjectIds) as string[]).includes(subjectId))
    .map(({ name }) => name);
}

export async function subjectRecord(
  context: RequestContext,
  wanted: Wanted,
): Promise<OutputOf<'getSubjectRecord'>> {
  const { studentId, subjectId, term } = wanted;
  const rows = await signedScores(context.db)
    .where('k.id', '=', studentId)
    .where((eb) => eb.and({ subjectId, term }))
    .execute();
  const entered = await context.db
    .selectFrom('grades')
    .leftJoin('users', 'users.id', 'teacherId')
    .select('users.name as teacherName')
    .where((eb) => eb.and({ 'grades.studentId': studentId, subjectId, term }))
    .execute();
  const assigned = await assignedTeachers(context, wanted);
  const authors = (rows.length ? rows : entered).map(({ teacherName }) => teacherName ?? '');
  return {
    assessments: rows.map(shown),
    teachers: [...new Set(assigned.length ? assigned : authors)].filter(Boolean),
    isEntered: entered.length > 0,
  };
}
