import { sql } from 'kysely';
import type { Database } from './open';
import { damagedPages } from './pages';

/** Describes any damage to the database or to the files in it. */
export async function checkDatabase({ db, location }: Database): Promise<string[]> {
  const problems: string[] = [];
  if ('sqlitePath' in location) {
    const pages = damagedPages(location.sqlitePath);
    if (pages.length) return pages.map((fault) => `The database is damaged: ${fault}`);
    const orphans = await sql<{
      table: string;
      parent: string;
      count: number;
    }>`select "table", parent, count(*) as count from pragma_foreign_key_check group by 1, 2`.execute(db);
    for (const { table, parent, count } of orphans.rows)
      problems.push(`Rows of ${table} that refer to missing ${parent}: ${count}.`);
  } else {
    // PostgreSQL always enforces its keys, and reports a damaged page when it is read.
    for (const { schema, name } of await db.introspection.getTables())
      await sql`select count(t) from ${sql.table(`${schema}.${name}`)} t`.execute(db);
  }
  const cutShort = await db
    .selectFrom('files')
    .select('id')
    .where('sizeBytes', '<>', sql<number>`length(bytes)`)
    .execute();
  return [...problems, ...cutShort.map(({ id }) => `File ${id} is not the size that was stored.`)];
}
