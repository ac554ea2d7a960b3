import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { sqliteDialect } from './sqlite';
import type { Db, Engine, Tables } from './tables';

export type DatabaseLocation = { postgresUrl: string } | { sqlitePath: string };

export interface Database {
  db: Db;
  engine: Engine;
  /** Only on PostgreSQL. */
  pool?: pg.Pool;
}

// Counts, sums and rupiah all fit a double exactly, and SQLite returns them as numbers too.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);

export function openDatabase(location: DatabaseLocation): Database {
  if ('sqlitePath' in location) {
    return { engine: 'sqlite', db: new Kysely<Tables>({ dialect: sqliteDialect(location.sqlitePath) }) };
  }
  const pool = new pg.Pool({ connectionString: location.postgresUrl, connectionTimeoutMillis: 10_000 });
  // A dropped connection fails the query that uses it; without listeners it would also end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return { engine: 'postgres', pool, db: new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) }) };
}
