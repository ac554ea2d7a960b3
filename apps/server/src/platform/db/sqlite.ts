import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  sql,
  SqliteAdapter,
  SqliteDialect,
  type SqliteDialectConfig,
  SqliteDriver,
  type SqliteStatement,
} from 'kysely';
import { LRUCache } from 'lru-cache';
import { rowBuilder } from './rows';
import type { Db } from './tables';

const BUSY_TIMEOUT_MS = 30_000;

class ImmediateDriver extends SqliteDriver {
  constructor(
    config: SqliteDialectConfig,
    private readonly database: Sqlite.Database,
  ) {
    super(config);
  }

  // Taking the write lock first makes a second process wait, where upgrading a read would fail.
  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }

  // SQLite has rolled back already if the commit found the disk full, and a second try would hide that error.
  override async rollbackTransaction(connection: DatabaseConnection): Promise<void> {
    if (this.database.inTransaction) await super.rollbackTransaction(connection);
  }
}

class TransactionalAdapter extends SqliteAdapter {
  // Without this, Kysely leaves a failed migration half applied.
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

/** Rows are built here from arrays: the driver's own objects take half as long again to make and to read. */
function withQuickRows(statement: Sqlite.Statement<unknown[], unknown[]>): SqliteStatement {
  if (!statement.reader) return statement;
  statement.raw();
  let built: { length: number; row: ReturnType<typeof rowBuilder> } | undefined;
  const toRow = (values: unknown[]) => {
    // A migration can add a column to `select *`.
    if (built?.length !== values.length)
      built = { length: values.length, row: rowBuilder(statement.columns().map(({ name }) => name)) };
    return built.row(values);
  };
  return {
    reader: true,
    run: (parameters) => statement.run(parameters),
    all: (parameters) => statement.all(parameters).map(toRow),
    *iterate(parameters) {
      for (const values of statement.iterate(parameters)) yield toRow(values);
    },
  };
}

export function sqliteDialect(path: string): Dialect {
  const database = new Sqlite(path, { timeout: BUSY_TIMEOUT_MS });
  database.pragma('journal_mode = WAL');
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  database.pragma('secure_delete = ON');
  database.pragma(`journal_size_limit = ${64 * 2 ** 20}`);

  const statements = new LRUCache<string, SqliteStatement>({
    // By length of SQL, since a batch insert compiles to hundreds of times the memory of a read.
    maxSize: 500_000,
    sizeCalculation: (_statement, text) => text.length,
    memoMethod: (text) => withQuickRows(database.prepare(text)),
  });
  const config: SqliteDialectConfig = {
    database: { prepare: (text) => statements.memo(text), close: () => database.close() },
  };
  return Object.assign(new SqliteDialect(config), {
    createDriver: () => new ImmediateDriver(config, database),
    createAdapter: () => new TransactionalAdapter(),
  });
}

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

/** Gives up quickly while a backup is reading, since waiting would stop the whole process. */
export const emptyWriteAheadLog = (db: Db): Promise<void> =>
  db.connection().execute(async (connection) => {
    const pragma = (text: string) => sql.raw(`pragma ${text}`).execute(connection);
    await pragma('busy_timeout = 100');
    await pragma('wal_checkpoint(truncate)').finally(() => pragma(`busy_timeout = ${BUSY_TIMEOUT_MS}`));
  });
