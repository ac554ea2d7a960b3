import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  type Dialect,
  type SqliteDialectConfig,
} from 'kysely';
import { LRUCache } from 'lru-cache';

class ImmediateDriver extends SqliteDriver {
  // Taking the write lock first makes a second process wait, where upgrading a read would fail.
  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

class TransactionalAdapter extends SqliteAdapter {
  // Without this, Kysely leaves a failed migration half applied.
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

export function sqliteDialect(path: string): Dialect {
  const database = new Sqlite(path, { timeout: 30_000 });
  database.pragma('journal_mode = WAL');
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  database.pragma('secure_delete = ON');

  const statements = new LRUCache<string, Sqlite.Statement>({
    max: 500,
    memoMethod: (text) => database.prepare(text),
  });
  const config: SqliteDialectConfig = {
    database: { prepare: (text) => statements.memo(text), close: () => database.close() },
  };
  return Object.assign(new SqliteDialect(config), {
    createDriver: () => new ImmediateDriver(config),
    createAdapter: () => new TransactionalAdapter(),
  });
}
