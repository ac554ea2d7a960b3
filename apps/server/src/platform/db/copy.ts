import { sql } from 'kysely';
import { insertMany } from './batches';
import type { Database } from './open';
import type { Db, NewRow, Tables } from './tables';

type Table = keyof Tables;

async function* readRows(
  { db, engine }: Database,
  table: Table,
  size: number,
): AsyncGenerator<NewRow<Table>[]> {
  const everything = db.selectFrom(table).selectAll();
  let rows: NewRow<Table>[] = [];
  if (engine === 'sqlite') {
    for await (const row of everything.stream())
      if (rows.push(row as NewRow<Table>) === size) yield rows.splice(0);
    return yield rows;
  }
  await sql`declare copying cursor for ${everything}`.execute(db);
  do {
    ({ rows } = await sql<NewRow<Table>>`fetch ${sql.lit(size)} from copying`.execute(db));
    yield rows;
  } while (rows.length);
  await sql`close copying`.execute(db);
}

/** PostgreSQL's sequences don't notice rows that are inserted with their numbers. */
async function continueNumbering(db: Db): Promise<void> {
  const { rows } = await sql<{ table: string; column: string }>`
    select table_name as "table", column_name as "column" from information_schema.columns
    where is_identity = 'YES' and table_schema = current_schema()`.execute(db);
  for (const { table, column } of rows)
    await sql`select setval(pg_get_serial_sequence(quote_ident(${table}), ${column}), max(${sql.ref(column)}))
      from ${sql.table(table)}`.execute(db);
}

/** One transaction in which tables can be filled in any order. */
async function withoutForeignKeys({ db, engine }: Database, fill: (db: Db) => Promise<void>): Promise<void> {
  if (engine === 'sqlite') {
    await sql`pragma foreign_keys = off`.execute(db);
    return db
      .transaction()
      .execute(fill)
      .finally(() => sql`pragma foreign_keys = on`.execute(db));
  }
  await db.transaction().execute(async (trx) => {
    const { rows: keys } = await sql<{ drop: string; add: string }>`
      select format('alter table %s drop constraint %I', conrelid::regclass, conname) as drop,
        format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as add
      from pg_constraint where contype = 'f' and connamespace = current_schema()::regnamespace`.execute(trx);
    for (const { drop } of keys) await sql.raw(drop).execute(trx);
    await fill(trx);
    for (const { add } of keys) await sql.raw(add).execute(trx);
    await continueNumbering(trx);
    await sql`analyze`.execute(trx);
  });
}

/** Makes the target's rows those that the source had at one moment. One is SQLite; both have the same migrations. */
export async function copyTables(source: Database, target: Database, signal?: AbortSignal): Promise<void> {
  // Only the embedded side is sure to hold nothing but the school's tables.
  const tables = await (source.engine === 'sqlite' ? source : target).db.introspection.getTables();
  const snapshot = source.db.transaction().setIsolationLevel('repeatable read');
  await snapshot.execute((from) =>
    withoutForeignKeys(target, async (into) => {
      for (const { name, columns } of tables) {
        const table = name as Table;
        const holdsFiles = columns.some(({ dataType }) => /blob/i.test(dataType));
        await into.deleteFrom(table).execute();
        for await (const rows of readRows({ ...source, db: from }, table, holdsFiles ? 4 : 2000)) {
          signal?.throwIfAborted();
          await insertMany(into, table, rows);
        }
      }
    }),
  );
}
