import { sql } from 'kysely';
import type { Ddl } from '../platform/db/ddl';

/** Wrong link codes are counted under a student number without its leading zeros. A block that stands moves there. */
export async function countLinkFailuresWithoutZeros({ db, engine }: Ddl): Promise<void> {
  const prefix = 'link:student:';
  const padded = sql`key like ${sql.lit(`${prefix}0%`)}`;
  const bareKey = sql`${sql.lit(prefix)} || ltrim(substr(key, ${sql.lit(prefix.length + 1)}), '0')`;
  const greater = sql.raw(engine === 'sqlite' ? 'max' : 'greatest');
  await sql`insert into counters (key, count, "expiresAt")
    select ${bareKey}, max(count), max("expiresAt") from counters where ${padded} group by 1
    on conflict (key) do update set count = ${greater}(counters.count, excluded.count),
      "expiresAt" = ${greater}(counters."expiresAt", excluded."expiresAt")`.execute(db);
  await sql`delete from counters where ${padded}`.execute(db);
  await sql`create index "students_bareNo" on students (ltrim("studentNo", '0'))`.execute(db);
}
