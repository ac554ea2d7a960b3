import { DEFAULT_MIGRATION_TABLE, Migrator, sql } from 'kysely';
import { type Ddl, ddlFor } from './ddl';
import { lock } from './lock';
import type { Database } from './open';
import { releaseFreePages } from './sqlite';
import type { Db } from './tables';

export type Migrations = Record<string, (ddl: Ddl) => Promise<void>>;

/** The migrations that the database has had. One that a later release has migrated is refused. */
export async function appliedMigrations({ db }: Database, migrations: Migrations): Promise<Migrations> {
  const tables = await db.introspection.getTables({ withInternalKyselyTables: true });
  if (!tables.some(({ name }) => name === DEFAULT_MIGRATION_TABLE)) return {};
  const { rows } = await sql<{
    name: string;
  }>`select name from ${sql.table(DEFAULT_MIGRATION_TABLE)}`.execute(db);
  const applied: Migrations = {};
  for (const { name } of rows) {
    if (!migrations[name])
      throw new Error(
        `This data is from a newer release (it has migration ${name}). Upgrade the server. Nothing was changed.`,
      );
    applied[name] = migrations[name];
  }
  return applied;
}

/** `beforeUpgrade` runs only if the database is from an earlier release. */
export async function migrate(
  database: Database,
  migrations: Migrations,
  beforeUpgrade?: () => Promise<void>,
): Promise<void> {
  const { db, engine } = database;
  const steps = Object.entries(migrations).map(
    ([name, up]) => [name, { up: (trx: Db) => up(ddlFor(trx, engine)) }] as const,
  );
  const countApplied = async () => Object.keys(await appliedMigrations(database, migrations)).length;
  if ((await countApplied()) === steps.length) return;

  async function upgrade() {
    const applied = await countApplied();
    if (applied && applied < steps.length) await beforeUpgrade?.();
    const migrator = new Migrator({ db, provider: { getMigrations: async () => Object.fromEntries(steps) } });
    const { error } = await migrator.migrateToLatest();
    if (error) throw error;
    if (applied && engine === 'sqlite') await releaseFreePages(db);
  }
  if (engine === 'sqlite') return upgrade();
  // Processes that start together take turns, so that none migrates under another's backup.
  await db.transaction().execute(async (holder) => {
    await lock({ db: holder, engine }, 'upgrade');
    await upgrade();
  });
}
