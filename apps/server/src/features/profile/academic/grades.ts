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
import { prepared } from '../../../platform/db/prepared';
import type { Db, Row } from '../../../platform/db/tables';
import type { RequestContext } from '../../../platform/services';
import { assessedScores } from '../../students/records/assessed';

type GradeOf = Pick<Row<'grades'>, 'studentId' | 'term' | 'subjectId'>;

/** `id` and `teacherId` are those of an entered grade. */
export type HeldGrade = GradeOf & SubjectGrade & Partial<Pick<Row<'grades'>, 'id' | 'teacherId'>>;

export const gradeKey = (studentId: string, subjectId: string) => `${studentId} ${subjectId}`;

const kindMeans = (db: Db) =>
  assessedScores(db)
    .select(['k.id as studentId', 'a.term', 'a.subjectId'])
    .select(
      assessmentKinds.map((kind) =>
        sql<number | null>`avg(cast(s."scoreHundredths" as double precision))
          filter (where a.kind = ${sql.lit(kind)})`.as(kind),
      ),
    )
    .groupBy(['k.id', 'a.term', 'a.subjectId']);

const computed = (school: SchoolSettings, means: GradeOf & KindMeans): HeldGrade => ({
  studentId: means.studentId,
  term: means.term,
  subjectId: means.subjectId,
  ...weightedGrade(means, weightsIn(school, means.term)),
});

/** An entered grade takes the place of what the assessments give. */
function enteredOrElse(entered: readonly Row<'grades'>[], others: readonly HeldGrade[]): HeldGrade[] {
  const grades = [
    ...others,
    ...entered.map(({ scoreHundredths, ...grade }) => ({
      ...grade,
      score: scoreHundredths / 100,
      isSoFar: false,
    })),
  ];
  return [
    ...new Map(grades.map((one) => [`${one.term} ${gradeKey(one.studentId, one.subjectId)}`, one])).values(),
  ];
}

const selectEntered = prepared(['studentId'], (db, { studentId }) =>
  db.selectFrom('grades').selectAll().where('studentId', '=', studentId),
);
const selectMeans = prepared(['studentId'], (db, { studentId }) =>
  kindMeans(db).where('k.id', '=', studentId),
);

/** One student's grades in every term, in no order. */
export const studentGrades = async (
  { db, school }: RequestContext,
  studentId: string,
): Promise<HeldGrade[]> =>
  enteredOrElse(
    await selectEntered(db, { studentId }),
    (await selectMeans(db, { studentId })).map((means) => computed(school, means)),
  );

/** What the assessments give to these students, whether or not a grade was entered. */
export async function computedGrades(
  { db, school }: RequestContext,
  term: string,
  studentIds: readonly string[],
): Promise<HeldGrade[]> {
  const rows = await inBatches(studentIds, (ids) =>
    kindMeans(db).where('k.id', 'in', ids).where('a.term', '=', term).execute(),
  );
  return rows.map((means) => computed(school, means));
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
): Promise<HeldGrade[]> =>
  enteredOrElse(
    await enteredGrades(context.db, term, studentIds),
    await computedGrades(context, term, studentIds),
  );
