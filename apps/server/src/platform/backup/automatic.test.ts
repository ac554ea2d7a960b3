import { DAY_MS, HOUR_MS, shiftDate } from '@pesantren/contract';
import { randomBytes } from 'node:crypto';
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { refusal, testSchool } from '../../../test';
import { testFolder } from '../../../test/folders';
import { damagePage, embeddedStorage, emptyStorage } from '../../../test/storage';
import { loadSecrets, noteSecret } from '../secrets';
import { dailyBackups } from './automatic';

const TODAY = '2027-02-01';
const daily = (days) => `${shiftDate(TODAY, days)}-daily.backup`;
const dailies = (from, to) => Array.from({ length: to - from + 1 }, (_, index) => daily(from + index));

/** Just after the school's midnight, when it is still the day before in UTC. */
async function schoolIn(storage, names = []) {
  const school = await testSchool({ location: storage.location, now: `${TODAY}T00:01:00+07:00` });
  await noteSecret(school.db, loadSecrets(storage.dataDir));
  const folder = join(storage.dataDir, 'backups');
  mkdirSync(folder);
  for (const name of names) writeFileSync(join(folder, name), gzipSync(name));
  return { storage, school, folder, admin: await school.addUser({ roles: ['admin'] }) };
}

test('a backup is made each day, and only old automatic ones are deleted', async () => {
  const names = ['2020-01-01-mine.backup', '2027-01-02-before-002-records.backup', ...dailies(-15, -1)];
  const { storage, school, folder, admin } = await schoolIn(await emptyStorage(), names);
  mkdirSync(join(folder, `${daily(-1)}.partial-a1B2c3`));
  const job = dailyBackups(storage, 14);
  await job(school.services);
  expect(readdirSync(folder)).toEqual(['2020-01-01-mine.backup', ...dailies(-14, 0)]);
  expect(await admin.getBackupStatus()).toMatchObject({
    state: 'good',
    lastGood: { at: school.clock.now(), fileName: daily(0) },
  });
  const teacher = await school.addUser({ roles: ['teacher'] });
  expect((await refusal(teacher.getBackupStatus())).code).toBe('forbidden');

  school.clock.advance(37 * HOUR_MS);
  expect((await admin.getBackupStatus()).state).toBe('overdue');
  await job(school.services);
  expect((await admin.getBackupStatus()).state).toBe('good');
  expect(readdirSync(folder)).toEqual(['2020-01-01-mine.backup', ...dailies(-13, 1)]);
});

test('the newest seven good backups outlast any date, and one from the future ages like the rest', async () => {
  const { storage, school, folder } = await schoolIn(await emptyStorage(), dailies(-10, -1));
  writeFileSync(join(folder, daily(-2)), gzipSync('cut short').subarray(0, -4));
  const job = dailyBackups(storage, 14);
  school.clock.advance(365 * DAY_MS);
  await job(school.services);
  const kept = [...dailies(-7, -3), daily(-1)];
  expect(readdirSync(folder)).toEqual([...kept, daily(365)]);

  school.clock.advance(-365 * DAY_MS);
  await job(school.services);
  expect(readdirSync(folder)).toEqual([...kept, daily(0), `${TODAY}-dated-${daily(365)}`]);
});

test('admins see a failed backup with its cause, nothing is deleted, and it is tried again', async () => {
  const { storage, school, folder, admin } = await schoolIn(await emptyStorage(), dailies(-30, -20));
  const keyPath = join(storage.dataDir, 'secret.key');
  const key = readFileSync(keyPath);
  writeFileSync(keyPath, randomBytes(32));
  const job = dailyBackups(storage, 14);
  await expect(job(school.services)).rejects.toThrow("secret.key is not this school's key");
  expect(await admin.getBackupStatus()).toEqual({
    state: 'failed',
    lastGood: null,
    failure: { at: school.clock.now(), cause: 'wrong_key' },
  });
  expect(readdirSync(folder)).toEqual(dailies(-30, -20));

  writeFileSync(keyPath, key);
  school.clock.advance(HOUR_MS);
  await job(school.services);
  expect(await admin.getBackupStatus()).toMatchObject({ state: 'good', failure: null });
});

test('a damaged database shows as the cause', async () => {
  const { storage, school, admin } = await schoolIn(embeddedStorage());
  damagePage(storage.location.sqlitePath);
  await expect(dailyBackups(storage, 14)(school.services)).rejects.toThrow('The database is damaged');
  expect((await admin.getBackupStatus()).failure.cause).toBe('damaged');
});

test('processes that share a folder make one backup, and one that makes none does not hide it', async () => {
  const { storage, school, folder, admin } = await schoolIn(await emptyStorage(), [daily(0)]);
  const idle = dailyBackups({ ...storage, dataDir: testFolder() }, 0);
  await idle(school.services);
  expect((await admin.getBackupStatus()).state).toBe('off');

  await Promise.all([1, 2].map(() => dailyBackups(storage, 14)(school.services)));
  await idle(school.services);
  expect(readdirSync(folder)).toEqual([daily(0)]);
  const { state, lastGood } = await admin.getBackupStatus();
  // The file that was there was no backup at all.
  expect([state, lastGood.sizeBytes > 1000]).toEqual(['good', true]);
});
