import { termIn } from '@pesantren/contract';
import { sql } from 'kysely';
import type { RequestContext } from '../../../platform/services';

// Only what is kept by class counts. A permit or a clinic visit in the holidays reads the same in any class.

/** The last day with a record, if it is `since` or later. */
export async function lastRecordDay(
  { db, today }: RequestContext,
  since: string,
): Promise<string | undefined> {
  if (today < since) return undefined;
  const inPeriod = sql`date between ${since} and ${today}`;
  // These tables are keyed by student, so one look-up each beats a scan.
  const byStudent = (['attendance', 'recitations', 'activities'] as const).map(
    (table) =>
      sql`select max((select max(date) from ${sql.table(table)} where "studentId" = students.id and ${inPeriod})) from students`,
  );
  const { rows } = await sql<{ day: string | null }>`select max(day) as day from (
    select max(date) as day from journals where ${inPeriod} union all ${sql.join(byStudent, sql` union all `)}
  ) as days`.execute(db);
  return rows[0]?.day ?? undefined;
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
  const { rows } = await sql`select 1 from students where ${sql.join(byTerm, sql` or `)} limit 1`.execute(
    context.db,
  );
  return rows.length > 0 || Boolean(await lastRecordDay(context, firstDay));
}
