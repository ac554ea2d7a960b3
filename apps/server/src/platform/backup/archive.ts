import { sql } from 'kysely';
import { once } from 'node:events';
import { createReadStream, createWriteStream, existsSync } from 'node:fs';
import { mkdir, open, readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import { copyTables } from '../db/copy';
import { appliedMigrations, migrate, type Migrations } from '../db/migrate';
import { type Database, type DatabaseLocation, withDatabase } from '../db/open';
import type { Db } from '../db/tables';
import { found } from '../errors';
import { findSchoolState } from '../schoolState';
import { isNotedSecret, SECRET_FILE, secretIn, secretsFrom, WrongSecret } from '../secrets';
import { unpackFailure } from '../threadFailure';
import { startWorker } from '../threads';
import type { CheckAnswer, CheckOrder } from './checkWorker';
import { withDraft } from './drafts';

// On either engine a backup is a gzipped SQLite database, with one more table for the secret.
const secretTable = sql.table('backupSecret');
const CHUNK_BYTES = 1024 * 1024;

/** Where a school is kept. */
export interface Storage {
  dataDir: string;
  location: DatabaseLocation;
  migrations: Migrations;
}

export class DamagedData extends Error {}

const reading = (path: string) => createReadStream(path, { highWaterMark: CHUNK_BYTES });
const writing = (path: string) => createWriteStream(path, { mode: 0o600, flush: true });

const isBadGzip = (error: unknown) => (error as NodeJS.ErrnoException).code?.startsWith('Z_');

/** Whether the file still has every byte that was written, by its checksum. */
export async function isWhole(file: string): Promise<boolean> {
  try {
    await pipeline(reading(file), createGunzip({ chunkSize: CHUNK_BYTES }).resume());
    return true;
  } catch (error) {
    if (isBadGzip(error)) return false;
    throw error;
  }
}

/** On a thread of its own, so that the school is served meanwhile. */
async function firstDamageIn(order: CheckOrder, signal?: AbortSignal): Promise<string | undefined> {
  signal?.throwIfAborted();
  const worker = startWorker(import.meta.url, 'checkWorker', { workerData: order });
  const stop = () => worker.postMessage('stop');
  signal?.addEventListener('abort', stop);
  const [answer] = (await once(worker, 'message')) as [CheckAnswer];
  signal?.removeEventListener('abort', stop);
  signal?.throwIfAborted();
  if (!Array.isArray(answer)) throw unpackFailure(answer);
  return answer[0]?.replaceAll('\n', ' ').slice(0, 200);
}

async function copyPostgres({ location, migrations }: Storage, sqlitePath: string, signal?: AbortSignal) {
  await withDatabase(location, (source) =>
    withDatabase({ sqlitePath }, async (copy) => {
      // A draft need not survive a power cut, and the commit would hold this thread until all of it was on the disk.
      await sql`pragma journal_mode = memory`.execute(copy.db);
      await sql`pragma synchronous = off`.execute(copy.db);
      await migrate(copy, await appliedMigrations(source, migrations));
      await copyTables(source, copy, signal);
    }),
  );
  // Or the next write to it would.
  const draft = await open(sqlitePath, 'r+');
  await draft.sync().finally(() => draft.close());
}

/** Safe while the school is being served. The file appears only if it could be restored. */
export function writeBackup(storage: Storage, file: string, signal?: AbortSignal): Promise<void> {
  return withDraft(file, async (sqlitePath) => {
    const secret = await readFile(join(storage.dataDir, SECRET_FILE));
    const { location } = storage;
    if ('postgresUrl' in location) await copyPostgres(storage, sqlitePath, signal);
    const copyOf = 'sqlitePath' in location ? location.sqlitePath : undefined;
    const damage = await firstDamageIn({ sqlitePath, copyOf }, signal);
    if (damage)
      throw new DamagedData(
        `The database is damaged (${damage}), so no backup was made. Restore the last good one.`,
      );
    await withDatabase({ sqlitePath }, async ({ db }) => {
      // The file may have been changed since the server read it.
      if ((await isNotedSecret(db, secretsFrom(secret))) === false)
        throw new WrongSecret(storage.dataDir, secret);
      await sql`create table ${secretTable} as select ${secret} as secret`.execute(db);
    });
    const packed = `${sqlitePath}.gz`;
    await pipeline(reading(sqlitePath), createGzip({ level: 3, chunkSize: CHUNK_BYTES }), writing(packed), {
      signal,
    });
    if (!(await isWhole(packed))) throw new Error(`${file} did not read back as it was written.`);
    await rename(packed, file);
  });
}

async function unpack(file: string, sqlitePath: string): Promise<Buffer> {
  const damaged = (reason: string) => new DamagedData(`${file} is not a backup, or is damaged (${reason}).`);
  try {
    await pipeline(reading(file), createGunzip({ chunkSize: CHUNK_BYTES }), writing(sqlitePath));
    const damage = await firstDamageIn({ sqlitePath });
    if (damage) throw damaged(damage);
    return await withDatabase({ sqlitePath }, async ({ db }) => {
      const { rows } = await sql<{ secret: Buffer }>`select secret from ${secretTable}`.execute(db);
      await sql`drop table ${secretTable}`.execute(db);
      return found(rows[0]).secret;
    });
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    throw isBadGzip(error) || code === 'SQLITE_ERROR' ? damaged(message) : error;
  }
}

const withUnpacked = <T>(
  dataDir: string,
  file: string,
  run: (sqlitePath: string, secret: Buffer) => Promise<T>,
): Promise<T> =>
  withDraft(join(dataDir, 'restore'), async (sqlitePath) => run(sqlitePath, await unpack(file, sqlitePath)));

/** Checks a backup and looks into it, as its release wrote it. */
export const readBackup = <T>(
  { dataDir }: Storage,
  file: string,
  read: (backup: { db: Db; secret: Buffer }) => Promise<T>,
): Promise<T> =>
  withUnpacked(dataDir, file, (sqlitePath, secret) =>
    withDatabase({ sqlitePath }, ({ db }) => read({ db, secret })),
  );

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
  await withUnpacked(dataDir, file, async (sqlitePath, secret) => {
    const secretPath = join(dataDir, SECRET_FILE);
    // An empty one is nobody's key. A restore by release 0.1.0 left it when it was cut short.
    const present = secretIn(dataDir);
    if (present?.length && !secret.equals(present)) throw occupied(secretPath);

    await withDatabase({ sqlitePath }, async (restored) => {
      await migrate(restored, migrations);
      // Phones hold ETags from after the backup. Counting on from here would reach them again with other records.
      await restored.db.updateTable('students').set({ version: Date.now() }).execute();
      await writeFile(`${sqlitePath}.key`, secret, { mode: 0o600, flush: true });
      await rename(`${sqlitePath}.key`, secretPath);
      if ('sqlitePath' in location) return;
      await withDatabase(location, async (target) => {
        await migrate(target, migrations);
        await copyTables(restored, target);
      });
    });
    if ('sqlitePath' in location) await rename(sqlitePath, location.sqlitePath);
  });
}
