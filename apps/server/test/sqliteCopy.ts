import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { migrations } from '../src/migrations';
import { migrate } from '../src/platform/db/migrate';
import { withDatabase } from '../src/platform/db/open';

let migrated;

function newFile() {
  const folder = mkdtempSync(join(tmpdir(), 'pesantren-'));
  return { sqlitePath: join(folder, 'school.db'), remove: () => rmSync(folder, { recursive: true }) };
}

async function migratedBytes() {
  const { sqlitePath, remove } = newFile();
  await withDatabase({ sqlitePath }, (database) => migrate(database, migrations));
  const bytes = readFileSync(sqlitePath);
  remove();
  return bytes;
}

/** A copy of a database that was migrated once: migrating took half of a usual test's time. */
export async function migratedSqlite() {
  const file = newFile();
  writeFileSync(file.sqlitePath, await (migrated ??= migratedBytes()));
  return file;
}
