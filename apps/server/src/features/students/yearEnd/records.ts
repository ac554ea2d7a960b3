import { termIn } from '@pesantren/contract';
import { sql } from 'kysely';
import type { RequestContext } from '../../../platform/services';
import { recordedDay } from '../records/recordedDays';

// Only what is kept by class counts. A permit or a clinic visit in the holidays reads the same in any class.

/** The last day with a record, if it is `since` or later. */
export async function lastRecordDay(
  { db, today }: RequestContext,
  since: string,
): Promise<string | undefined> {
  if (today < since) return undefined;
  const { journalled } = await db
    .selectFrom('journals')
    .select((eb) => eb.fn.max<string | null>('date').as('journalled'))
    .where((eb) => eb.between('date', since, today))
    .executeTakeFirstOrThrow();
  const recorded = await recordedDay(db, 'max', { first: since, last: today });
  return journalled && journalled > (recorded ?? '') ? journalled : recorded;
}

/** Whether anything is recorded in the classes that a plan makes. */
export async function hasRecordsAfter(
  context: RequestContext,
  { year, firstDay }: { year: number; firstDay: string },
): Promise<boolean> {
  const byTerm = (['grades', 'homeroomNotes', 'reports'] as const).map(
    (table) =>
      sql`(select max(term) from ${sql.table(table)} where "studentId" = students.id) >= ${termIn(year + 1, 1)}`,
  );
  const isAssessed = sql`(select max(term) from assessments) >= ${termIn(year + 1, 1)}`;
  const { rows } =
    await sql`select 1 from students where ${sql.join([isAssessed, ...byTerm], sql` or `)} limit 1`.execute(
      context.db,
    );
  return rows.length > 0 || Boolean(await lastRecordDay(context, firstDay));
}
