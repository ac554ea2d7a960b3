import {
  assessmentKinds,
  type KindMeans,
  type SchoolSettings,
  type SubjectGrade,
  weightedGrade,
  weightsIn,
} from '@pesantren/contract';
import { sql } from 'kysely';
import { inBatches } from '../../../platform/db/batches';
import { prepared, preparedList } from '../../../platform/db/prepared';
import type { Db, Row } from '../../../platform/db/tables';
import type { RequestContext } from '../../../platform/services';
import { assessedScores } from '../../students/records/assessed';

type GradeOf = Pick<Row<'grades'>, 'studentId' | 'term' | 'subjectId'>;

/** `id` and `teacherId` are those of an entered grade. */
export type HeldGrade = GradeOf & SubjectGrade & Partial<Pick<Row<'grades'>, 'id' | 'teacherId'>>;

export const gradeKey = (studentId: string, subjectId: string) => `${studentId} ${subjectId}`;

const kindMeans = (db: Db) =>
  assessedScores(db)
    .select(['a.term', 'a.subjectId'])
    .select(
      assessmentKinds.map((kind) =>
        sql<number | null>`avg(cast(s."scoreHundredths" as double precision))
          filter (where a.kind = ${sql.lit(kind)})`.as(kind),
      ),
    )
    .groupBy(['a.term', 'a.subjectId']);

function computed(
  school: SchoolSettings,
  studentId: string,
  means: Omit<GradeOf, 'studentId'> & KindMeans,
): HeldGrade {
  const { score, isSoFar } = weightedGrade(means, weightsIn(school, means.term));
  return { studentId, term: means.term, subjectId: means.subjectId, score, isSoFar };
}

const entered = (
  studentId: string,
  { id, term, subjectId, scoreHundredths, teacherId }: Omit<Row<'grades'>, 'studentId'>,
): HeldGrade => ({ studentId, term, subjectId, score: scoreHundredths / 100, isSoFar: false, id, teacherId });

const selectEntered = preparedList(['studentId'], (db, { studentId }) =>
  db
    .selectFrom('grades')
    .select(['id', 'term', 'subjectId', 'scoreHundredths', 'teacherId'])
    .where('studentId', '=', studentId),
);

/** An entered grade takes the place of what the assessments give. */
const isNotEntered = sql<boolean>`not exists (select 1 from grades g
  where g."studentId" = k.id and g.term = a.term and g."subjectId" = a."subjectId")`;

const selectMeans = prepared(['studentId'], (db, { studentId }) =>
  kindMeans(db).where('k.id', '=', studentId).where(isNotEntered),
);

/** One student's grades in every term, in no order. */
export const studentGrades = async (
  { db, school }: RequestContext,
  studentId: string,
): Promise<HeldGrade[]> => [
  ...(await selectEntered(db, { studentId })).map((row) => entered(studentId, row)),
  ...(await selectMeans(db, { studentId })).map((means) => computed(school, studentId, means)),
];

/** What the assessments give to these students, by default whether or not a grade was entered. */
export async function computedGrades(
  { db, school }: RequestContext,
  term: string,
  studentIds: readonly string[],
  only = sql<boolean>`1 = 1`,
): Promise<HeldGrade[]> {
  const rows = await inBatches(studentIds, (ids) =>
    kindMeans(db)
      .select('k.id as studentId')
      .groupBy('k.id')
      .where('k.id', 'in', ids)
      .where('a.term', '=', term)
      .where(only)
      .execute(),
  );
  return rows.map((means) => computed(school, means.studentId, means));
}

export const enteredGrades = (db: Db, term: string, studentIds: readonly string[]) =>
  inBatches(studentIds, (ids) =>
    db.selectFrom('grades').selectAll().where('studentId', 'in', ids).where('term', '=', term).execute(),
  );

/** These students' grades in one term, in no order. */
export const termGrades = async (
  context: RequestContext,
  term: string,
  studentIds: readonly string[],
): Promise<HeldGrade[]> => [
  ...(await enteredGrades(context.db, term, studentIds)).map((row) => entered(row.studentId, row)),
  ...(await computedGrades(context, term, studentIds, isNotEntered)),
];
