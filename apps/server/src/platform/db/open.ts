import { Kysely, PostgresDialect } from 'kysely';
import { responsivePool } from './responsivePool';
import { sqliteDialect } from './sqlite';
import type { Db, Engine, Tables } from './tables';

export type DatabaseLocation = { postgresUrl: string } | { sqlitePath: string };

export interface Database {
  db: Db;
  engine: Engine;
  location: DatabaseLocation;
}

export function openDatabase(location: DatabaseLocation): Database {
  const isEmbedded = 'sqlitePath' in location;
  const dialect = isEmbedded
    ? sqliteDialect(location.sqlitePath)
    : new PostgresDialect({ pool: responsivePool(location.postgresUrl) });
  return { location, engine: isEmbedded ? 'sqlite' : 'postgres', db: new Kysely<Tables>({ dialect }) };
}

export async function withDatabase<T>(
  location: DatabaseLocation,
  run: (database: Database) => Promise<T>,
): Promise<T> {
  const database = openDatabase(location);
  try {
    return await run(database);
  } finally {
    await database.db.destroy();
  }
}
