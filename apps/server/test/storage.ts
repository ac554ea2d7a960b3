import Sqlite from 'better-sqlite3';
import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { migrations } from '../src/migrations';
import { emptyDatabase } from './database';
import { testFolder } from './folders';

export function embeddedStorage() {
  const dataDir = testFolder();
  return { dataDir, migrations, location: { sqlitePath: join(dataDir, 'school.db') } };
}

/** An empty data folder, with a database on the engine that this test project runs on. */
export async function emptyStorage() {
  const location = await emptyDatabase();
  return { ...embeddedStorage(), ...(location.postgresUrl && { location }) };
}

/** Zeroes the first page of the students. From another process, since closing a file drops this one's locks on it. */
export function damagePage(sqlitePath) {
  const database = new Sqlite(sqlitePath);
  database.pragma('wal_checkpoint(truncate)');
  const page = database.prepare("select rootpage from sqlite_master where name = 'students'").pluck().get();
  const size = database.pragma('page_size', { simple: true });
  database.close();
  const where = [`of=${sqlitePath}`, `bs=${size}`, `seek=${page - 1}`];
  execFileSync('dd', ['if=/dev/zero', ...where, 'count=1', 'conv=notrunc'], { stdio: 'ignore' });
}
