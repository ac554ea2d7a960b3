import { Migrator } from 'kysely';
import { type Ddl, ddlFor } from './ddl';
import type { Database } from './open';
import type { Db } from './tables';

export type Migrations = Record<string, (ddl: Ddl) => Promise<void>>;

export function migratorFor({ db, engine }: Database, migrations: Migrations): Migrator {
  const steps = Object.entries(migrations).map(
    ([name, up]) => [name, { up: (trx: Db) => up(ddlFor(trx, engine)) }] as const,
  );
  return new Migrator({ db, provider: { getMigrations: async () => Object.fromEntries(steps) } });
}

export async function migrate(database: Database, migrations: Migrations): Promise<void> {
  const { error } = await migratorFor(database, migrations).migrateToLatest();
  if (error) throw error;
}
