import type { CompiledQuery } from 'kysely';
import type { Db, NewRow, Tables } from './tables';

const BATCH_ROWS = 500;

/** Keeps a statement under the engines' limits on parameters. */
export function* batchesOf<T>(items: readonly T[], size = BATCH_ROWS): Generator<T[]> {
  for (let start = 0; start < items.length; start += size) yield items.slice(start, start + size);
}

export async function inBatches<T, R>(items: readonly T[], run: (batch: T[]) => Promise<R[]>): Promise<R[]> {
  const results: R[] = [];
  for (const batch of batchesOf(items)) results.push(...(await run(batch)));
  return results;
}

/** Every row must have the same keys, in any order. Full batches share one compiled statement. */
export async function insertMany<T extends keyof Tables>(
  db: Db,
  table: T,
  rows: readonly NewRow<T>[],
): Promise<void> {
  let columns: (keyof NewRow<T> & string)[] = [];
  let statement: CompiledQuery | undefined;
  for (const batch of batchesOf(rows)) {
    if (statement?.parameters.length !== batch.length * columns.length) {
      statement = db.insertInto(table).values(batch).compile();
      // A statement has its columns in the order of its own first row.
      columns = Object.keys(batch[0] ?? {}) as typeof columns;
    }
    const parameters: unknown[] = [];
    for (const row of batch) for (const column of columns) parameters.push(row[column]);
    await db.executeQuery({ ...statement, parameters });
  }
}
