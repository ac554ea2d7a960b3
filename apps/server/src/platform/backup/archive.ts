import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { createReadStream, createWriteStream, existsSync } from 'node:fs';
import { mkdir, mkdtemp, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import { copyTables } from '../db/copy';
import { appliedMigrations, migrate, type Migrations } from '../db/migrate';
import { type Database, type DatabaseLocation, withDatabase } from '../db/open';
import { found } from '../errors';
import { findSchoolState } from '../schoolState';
import { SECRET_FILE } from '../secrets';

// On either engine a backup is a gzipped SQLite database, with one more table for the secret.
const secretTable = sql.table('backupSecret');
const CHUNK_BYTES = 1024 * 1024;

/** Where a school is kept. */
export interface Storage {
  dataDir: string;
  location: DatabaseLocation;
  migrations: Migrations;
}

/** Work happens in a private folder beside `path`, so that what appears there is always complete. */
async function withDraft(path: string, run: (draftPath: string) => Promise<void>): Promise<void> {
  const folder = await mkdtemp(`${path}.partial-`);
  await run(join(folder, 'draft')).finally(() => rm(folder, { recursive: true, force: true }));
}

const reading = (path: string) => createReadStream(path, { highWaterMark: CHUNK_BYTES });
const writing = (path: string) => createWriteStream(path, { mode: 0o600, flush: true });

async function snapshot({ location, migrations }: Storage, sqlitePath: string, signal?: AbortSignal) {
  if ('postgresUrl' in location) {
    return withDatabase(location, (source) =>
      withDatabase({ sqlitePath }, async (copy) => {
        await migrate(copy, await appliedMigrations(source, migrations));
        await copyTables(source, copy);
      }),
    );
  }
  const source = new Sqlite(location.sqlitePath, { fileMustExist: true });
  const pagesPerTurn = 500;
  try {
    // An open read keeps one moment in view. Without it, SQLite starts the copy again after every write.
    source.exec('begin; select 1 from school');
    await source.backup(sqlitePath, { progress: () => (signal?.throwIfAborted(), pagesPerTurn) });
  } finally {
    source.close();
  }
}

/** Safe while the school is being served. */
export function writeBackup(storage: Storage, file: string, signal?: AbortSignal): Promise<void> {
  return withDraft(file, async (sqlitePath) => {
    const secret = await readFile(join(storage.dataDir, SECRET_FILE));
    await snapshot(storage, sqlitePath, signal);
    await withDatabase({ sqlitePath }, ({ db }) =>
      sql`create table ${secretTable} as select ${secret} as secret`.execute(db),
    );
    const packed = `${sqlitePath}.gz`;
    await pipeline(reading(sqlitePath), createGzip({ level: 3, chunkSize: CHUNK_BYTES }), writing(packed), {
      signal,
    });
    await rename(packed, file);
  });
}

/** Leaves the school's database at `sqlitePath`, and returns its secret. */
async function unpack(file: string, sqlitePath: string): Promise<Buffer> {
  try {
    await pipeline(reading(file), createGunzip({ chunkSize: CHUNK_BYTES }), writing(sqlitePath));
    return await withDatabase({ sqlitePath }, async ({ db }) => {
      const { rows } = await sql<{ secret: Buffer }>`select secret from ${secretTable}`.execute(db);
      await sql`drop table ${secretTable}`.execute(db);
      return found(rows[0]).secret;
    });
  } catch (cause) {
    const { code = '', message } = cause as NodeJS.ErrnoException;
    if (!/^(Z_|SQLITE_(NOTADB|CORRUPT|ERROR))/.test(code)) throw cause;
    throw new Error(`${file} is not a backup, or is damaged (${message}).`, { cause });
  }
}

export const holdsSchool = async (database: Database, migrations: Migrations): Promise<boolean> =>
  Object.keys(await appliedMigrations(database, migrations)).length > 0 &&
  (await findSchoolState(database.db)) !== undefined;

/** Fills an empty data folder or database. It never replaces a school. */
export async function restoreBackup({ dataDir, location, migrations }: Storage, file: string): Promise<void> {
  const occupied = (place: string) =>
    new Error(
      `${place} belongs to a school already. Restore into an empty DATA_DIR and database. Nothing was changed.`,
    );
  if ('sqlitePath' in location) {
    // A log left behind by the earlier database would be replayed into the restored one.
    const present = [location.sqlitePath, `${location.sqlitePath}-wal`].find(existsSync);
    if (present) throw occupied(present);
  } else if (await withDatabase(location, (target) => holdsSchool(target, migrations)))
    throw occupied('That database');

  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  await withDraft(join(dataDir, 'restore'), async (sqlitePath) => {
    const secret = await unpack(file, sqlitePath);
    const secretPath = join(dataDir, SECRET_FILE);
    const hasSecret = existsSync(secretPath);
    if (hasSecret && !secret.equals(await readFile(secretPath))) throw occupied(secretPath);

    await withDatabase({ sqlitePath }, async (restored) => {
      await migrate(restored, migrations);
      // Phones hold ETags from after the backup. Counting on from here would reach them again with other records.
      await restored.db.updateTable('school').set({ version: Date.now() }).execute();
      if (!hasSecret) await writeFile(secretPath, secret, { mode: 0o600, flush: true });
      if ('sqlitePath' in location) return;
      await withDatabase(location, async (target) => {
        await migrate(target, migrations);
        await copyTables(restored, target);
      });
    });
    if ('sqlitePath' in location) await rename(sqlitePath, location.sqlitePath);
  });
}
