import Sqlite from 'better-sqlite3';
import { type Dialect, sql, SqliteAdapter, SqliteIntrospector, SqliteQueryCompiler } from 'kysely';
import { checkpoint, SqliteDriver } from './sqliteDriver';
import type { Db } from './tables';

class TransactionalAdapter extends SqliteAdapter {
  // Without this, Kysely leaves a failed migration half applied.
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

export const sqliteDialect = (path: string): Dialect => ({
  createDriver: () => new SqliteDriver(path),
  createAdapter: () => new TransactionalAdapter(),
  createQueryCompiler: () => new SqliteQueryCompiler(),
  createIntrospector: (db) => new SqliteIntrospector(db),
});

/** Shrinks the file to its rows. Without the room or the lock for that, later writes fill its gaps. */
export async function releaseFreePages(db: Db): Promise<void> {
  try {
    await emptyWriteAheadLog(db);
    await sql`vacuum`.execute(db);
    await emptyWriteAheadLog(db);
  } catch (error) {
    if (!(error instanceof Sqlite.SqliteError && ['SQLITE_FULL', 'SQLITE_BUSY'].includes(error.code)))
      throw error;
  }
}

/** Gives up quickly while a backup is reading. */
export const emptyWriteAheadLog = (db: Db): Promise<void> =>
  checkpoint('truncate', (text) => sql.raw(text).execute(db));
