import { sql } from 'kysely';
import type { Transaction } from '../transaction';
import { batchesOf } from './batches';
import type { Tables } from './tables';

/** Rows by id, or a name for what is no single row, such as the roster. */
type LockTarget = { table: keyof Tables; ids: readonly (string | number)[] } | string;

/** Holds off every other transaction that locks the same thing, or changes those rows, until the commit. */
export async function lock(
  { db, engine }: Pick<Transaction, 'db' | 'engine'>,
  target: LockTarget,
): Promise<void> {
  // A SQLite transaction has the whole database from its start.
  if (engine === 'sqlite') return;
  if (typeof target === 'string') {
    await sql`select pg_advisory_xact_lock(hashtextextended(current_schema() || ${target}, 0))`.execute(db);
    return;
  }
  // In one order, so that two transactions can't each hold what the other waits for.
  for (const ids of batchesOf([...new Set(target.ids)].sort()))
    await sql`select from ${sql.table(target.table)} where id in (${sql.join(ids)}) order by id for no key update`.execute(
      db,
    );
}
