import { type RawBuilder, sql } from 'kysely';
import { inBatches } from '../../../platform/db/batches';
import type { Db } from '../../../platform/db/tables';
import { found } from '../../../platform/errors';

// The tables with hundreds of rows per student and year name people by a small integer, since two ids would be most of a row.
type KeyTable = 'studentKeys' | 'userKeys';

export type KeyOf = (id: string) => number;

/** For writing. Whoever has no key yet is given one. */
export async function keysOf(db: Db, table: KeyTable, ids: readonly string[]): Promise<KeyOf> {
  const rows = await inBatches([...new Set(ids)].sort(), async (batch) => {
    const select = db.selectFrom(table).selectAll().where('id', 'in', batch);
    const known = await select.execute();
    if (known.length === batch.length) return known;
    await db
      .insertInto(table)
      .values(batch.map((id) => ({ id })))
      .onConflict((conflict) => conflict.column('id').doNothing())
      .execute();
    return select.execute();
  });
  const keys = new Map(rows.map(({ id, key }) => [id, key]));
  return (id) => found(keys.get(id));
}

/** A condition on a table with a `studentKey`. */
export const ofStudent = (id: string | RawBuilder<unknown>) =>
  sql<boolean>`"studentKey" = (select k.key from "studentKeys" k where k.id = ${id})`;

/** The id that a key column stands for. */
export const idOf = (table: KeyTable, column: string) =>
  sql<string>`(select k.id from ${sql.table(table)} k where k.key = ${sql.ref(column)})`;
