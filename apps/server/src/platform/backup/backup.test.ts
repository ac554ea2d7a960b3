import { randomBytes } from 'node:crypto';
import { mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { expect, test, vi } from 'vitest';
import { TEST_NOW, testSchool } from '../../../test';
import { dumpOf } from '../../../test/dump';
import { testFolder } from '../../../test/folders';
import { damagePage, embeddedStorage, emptyStorage } from '../../../test/storage';
import { migrations } from '../../migrations';
import { checkDatabase } from '../db/check';
import { migrate } from '../db/migrate';
import { withDatabase } from '../db/open';
import { storeFile } from '../files';
import { loadSecrets } from '../secrets';
import { restoreBackup, writeBackup } from './archive';
import { backUpBeforeUpgrade } from './automatic';

const nextRelease = { ...migrations, '999-next': (ddl) => ddl.addColumn('students', 'nickname', 'text?') };

async function schoolIn(storage, options) {
  const school = await testSchool({
    location: storage.location,
    secrets: loadSecrets(storage.dataDir),
    ...options,
  });
  return { storage, school, file: join(testFolder(), 'school.backup') };
}

async function restored(file, storage) {
  await restoreBackup(storage, file);
  return storage;
}

const contentsOf = ({ location, dataDir }) =>
  withDatabase(location, async (database) => ({
    ...(await dumpOf(database.db)),
    students: (await database.db.selectFrom('students').selectAll().orderBy('id').execute()).map(
      ({ version, ...student }) => student,
    ),
    secret: loadSecrets(dataDir).key('pins'),
    problems: await checkDatabase(database),
  }));

test('a restore equals the original, files and secret included, into SQLite and back', async () => {
  const { storage, school, file } = await schoolIn(await emptyStorage(), { demo: { students: 4, years: 1 } });
  await school.write((tx) => storeFile(tx, randomBytes(50_000), 'image/jpeg'));
  const original = await contentsOf(storage);
  expect(original.problems).toEqual([]);

  await writeBackup(storage, file);
  expect(statSync(file).mode & 0o077).toBe(0);
  const embedded = await restored(file, embeddedStorage());
  expect(await contentsOf(embedded)).toEqual(original);
  expect(readdirSync(embedded.dataDir)).toEqual(['school.db', 'secret.key']);

  await writeBackup(embedded, file);
  const moved = await restored(file, await emptyStorage());
  expect(await contentsOf(moved)).toEqual(original);
  await withDatabase(moved.location, async ({ db }) => {
    await expect(db.deleteFrom('students').execute()).rejects.toThrow(/foreign key/i);
    // ETags that phones got after the backup must never match again.
    const versionsIn = async (one) =>
      (await one.selectFrom('students').select('version').execute()).map(({ version }) => version);
    expect(Math.min(...(await versionsIn(db)))).toBeGreaterThan(
      Math.max(...(await versionsIn(school.db))) + 1e6,
    );
  });
});

test('a backup taken amid writes holds each of them whole or not at all', async () => {
  const { storage, school, file } = await schoolIn(await emptyStorage());
  await school.write((tx) => storeFile(tx, Buffer.alloc(10_000_000), 'application/pdf'));
  const admin = await school.addUser({ roles: ['admin'] });
  const activity = { studentIds: [(await school.addStudent()).id], title: 'Pramuka', date: '2027-01-20' };
  await admin.addActivity(activity);

  let isDone = false;
  const backup = writeBackup(storage, file).finally(() => (isDone = true));
  while (!isDone) await Promise.all([admin.addActivity(activity), new Promise(setImmediate)]);
  await backup;

  await withDatabase((await restored(file, embeddedStorage())).location, async ({ db }) => {
    const idsIn = (table) => db.selectFrom(table).select('id').orderBy('id').execute();
    expect((await idsIn('activities')).length).toBeGreaterThan(0);
    expect(await idsIn('timeline')).toEqual(await idsIn('activities'));
  });
});

test('a restore never replaces a school or its secret', async () => {
  const { storage, school, file } = await schoolIn(await emptyStorage());
  await writeBackup(storage, file);
  await school.addStudent();
  const before = await contentsOf(storage);
  await expect(restoreBackup(storage, file)).rejects.toThrow('belongs to a school already');
  expect(await contentsOf(storage)).toEqual(before);

  const other = await emptyStorage();
  loadSecrets(other.dataDir);
  await expect(restoreBackup(other, file)).rejects.toThrow('secret.key belongs to a school already');
});

test('a damaged or foreign file is refused, and leaves nothing behind', async () => {
  const { storage, file } = await schoolIn(await emptyStorage());
  await writeBackup(storage, file);
  const good = readFileSync(file);
  const flipped = good.map((byte, index) => (index === good.length >> 1 ? ~byte : byte));
  const target = await emptyStorage();
  for (const bytes of [good.subarray(0, -100), flipped, '', 'NIS;Nama', gzipSync('NIS;Nama'.repeat(100))]) {
    writeFileSync(file, bytes);
    await expect(restoreBackup(target, file)).rejects.toThrow('is not a backup, or is damaged');
    expect(readdirSync(target.dataDir)).toEqual([]);
  }
});

test('a database or a backup from a newer release is refused', async () => {
  const { storage, school, file } = await schoolIn(await emptyStorage());
  await migrate(school.services, nextRelease);
  await expect(migrate(school.services, migrations)).rejects.toThrow(/newer release.*999-next/);
  await writeBackup({ ...storage, migrations: nextRelease }, file);
  await expect(restoreBackup(await emptyStorage(), file)).rejects.toThrow('newer release');
});

test('an upgrade first takes a backup that the earlier release can restore', async () => {
  const { storage, school } = await schoolIn(await emptyStorage());
  await school.addStudent();
  const before = await contentsOf(storage);
  const backUp = vi.fn(() => backUpBeforeUpgrade({ ...storage, migrations: nextRelease }, TEST_NOW));
  const start = () => migrate(school.services, nextRelease, backUp);
  // On PostgreSQL several processes start together.
  await Promise.all('postgresUrl' in storage.location ? [start(), start(), start()] : [start()]);
  await start();
  expect(backUp).toHaveBeenCalledOnce();

  const file = join(storage.dataDir, 'backups', '2027-01-20-before-999-next.backup');
  expect(await contentsOf(await restored(file, await emptyStorage()))).toEqual(before);
  const upgraded = await restored(file, { ...(await emptyStorage()), migrations: nextRelease });
  expect(await contentsOf(upgraded)).toEqual(await contentsOf(storage));
});

test('a damaged page is not backed up, and a backup that has one is not restored', async () => {
  const { storage, school, file } = await schoolIn(embeddedStorage());
  await school.addStudent();
  await writeBackup(storage, file);

  const unpacked = join(testFolder(), 'unpacked');
  writeFileSync(unpacked, gunzipSync(readFileSync(file)));
  damagePage(unpacked);
  writeFileSync(file, gzipSync(readFileSync(unpacked)));
  const target = await emptyStorage();
  await expect(restoreBackup(target, file)).rejects.toThrow('is not a backup, or is damaged');
  expect(readdirSync(target.dataDir)).toEqual([]);

  damagePage(storage.location.sqlitePath);
  const folder = testFolder();
  await expect(writeBackup(storage, join(folder, 'new.backup'))).rejects.toThrow('The database is damaged');
  expect(readdirSync(folder)).toEqual([]);
  expect(await checkDatabase(school.services)).toContainEqual(expect.stringContaining('is damaged'));
});

test('a restore that a power cut ended can be run again, and leaves no copy', async () => {
  const { storage, file } = await schoolIn(embeddedStorage());
  await writeBackup(storage, file);
  const target = await emptyStorage();
  writeFileSync(join(target.dataDir, 'secret.key'), '');
  mkdirSync(join(target.dataDir, 'restore.partial-a1B2c3'));
  writeFileSync(join(target.dataDir, 'restore.partial-a1B2c3', 'draft'), 'everything');

  expect(await contentsOf(await restored(file, target))).toEqual(await contentsOf(storage));
  expect(readdirSync(target.dataDir).join()).not.toContain('partial');
});
