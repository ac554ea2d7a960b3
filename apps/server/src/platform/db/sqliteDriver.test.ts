import { DAY_MS, MINUTE_MS } from '@pesantren/contract';
import Sqlite from 'better-sqlite3';
import { expect, onTestFinished, test } from 'vitest';
import { familySchool } from '../../../test';
import { embeddedStorage } from '../../../test/storage';
import { touchStudents } from '../../features/students/records/changes';
import { watchClock } from '../clockWatch';
import { touchSchool } from '../schoolState';

const onSqlite = test.skipIf(process.env.TEST_ENGINE === 'postgres');

async function schoolOnFile() {
  const { location } = embeddedStorage();
  const family = await familySchool({ location });
  const { school, studentId, guardian } = family;
  async function profile(etag?: string) {
    const { statusCode, headers, body } = await school.app.inject({
      url: `/students/${studentId}/profile`,
      headers: { authorization: `Bearer ${guardian.accessToken}`, ...(etag && { 'if-none-match': etag }) },
    });
    return { statusCode, etag: headers.etag, name: body && JSON.parse(body).student.name };
  }
  const otherProcess = new Sqlite(location.sqlitePath);
  onTestFinished(() => void otherProcess.close());
  return { ...family, profile, otherProcess };
}

onSqlite('readers are answered while a write is open, and see none of it until its commit', async () => {
  const { school, studentId, guardian, admin, profile } = await schoolOnFile();
  const before = await profile();
  const rename = (name: string, end: () => void) =>
    school.write(async (tx) => {
      await tx.db.updateTable('students').set({ name }).execute();
      await touchStudents(tx, [studentId], 'roster');
      const settings = JSON.stringify({ ...tx.school, name });
      await tx.db.updateTable('school').set({ settings }).execute();
      await touchSchool(tx.db);
      expect(await profile()).toEqual(before);
      expect((await guardian.getMe()).school.name).toBe('Pesantren Uji');
      end();
    });

  await expect(rename('Batal', () => expect.fail('rolled back'))).rejects.toThrow('rolled back');
  expect((await profile(before.etag)).statusCode).toBe(304);

  let queued;
  await rename('Baru', () => (queued = admin.addSubjects({ names: ['Falak'] })));
  expect(await profile(before.etag)).toMatchObject({ statusCode: 200, name: 'Baru' });
  await queued;
  expect((await guardian.getMe()).school).toMatchObject({
    name: 'Baru',
    subjects: expect.arrayContaining(['Falak']),
  });
});

onSqlite('behind another process’s write, writes wait and reads do not, even those that write', async () => {
  const { school, guardian, admin, profile, otherProcess } = await schoolOnFile();
  const { clock, db } = school;
  const watch = watchClock(school.services, []);
  const renewing = await school.addUser();
  clock.advance(DAY_MS);
  const renewed = school.withToken(
    (await school.anonymous.refreshTokens({ refreshToken: renewing.refreshToken })).accessToken,
  );
  await watch.check();

  otherProcess.exec("begin immediate; update students set name = 'Baru', version = version + 1");
  clock.advance(MINUTE_MS);
  const writes = [watch.check(), admin.addSubjects({ names: ['Falak'] })];
  await watch.catchUp();
  const ticking = setInterval(() => clock.advance(50), 1);
  // The day's turn is due, and the renewed sign-in has its last token to forget.
  const [during] = await Promise.all([profile(), renewed.getMe()]).finally(() => clearInterval(ticking));
  expect(during.name).toBe('Ahmad Fauzan');

  otherProcess.exec('commit');
  await Promise.all(writes);
  expect(await profile(during.etag)).toMatchObject({ statusCode: 200, name: 'Baru' });
  expect((await guardian.getMe()).school.subjects).toContain('Falak');
  await school.write(async () => {});
  expect(await db.selectFrom('school').select('rosterDay').execute()).toEqual([{ rosterDay: '2027-01-21' }]);
  expect(
    await db.selectFrom('signIns').select('id').where('previousRefreshHash', 'is not', null).execute(),
  ).toEqual([]);

  // A commit between two reads of one request shows in neither.
  const name = async () => (await db.selectFrom('students').select('name').executeTakeFirstOrThrow()).name;
  await name();
  otherProcess.exec("update students set name = 'Lain'");
  expect(await name()).toBe('Baru');
  await new Promise(setImmediate);
  expect(await name()).toBe('Lain');

  // A write that never pauses of itself still lets a reader in.
  let seen;
  await school.write(async (tx) => {
    setImmediate(() => void profile().then((answer) => (seen = answer.name)));
    for (let round = 0; !seen && round < 1e6; round++)
      await tx.db.updateTable('students').set({ name: 'Lama' }).execute();
  });
  expect(seen).toBe('Lain');
});
