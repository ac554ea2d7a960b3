import { DAY_MS, HOUR_MS, later } from '@pesantren/contract';
import { expect, test } from 'vitest';
import { familySchool, refusal, TEST_NOW } from '../../test';
import { reissueCode } from '../features/links/codes';
import { timedColumns } from '../features/timedColumns';
import { watchClock } from './clockWatch';
import { lockCounter, saveCounter } from './counters';

const YEAR_MS = 365 * DAY_MS;

async function watchedSchool() {
  const family = await familySchool();
  const { school } = family;
  const watch = watchClock(school.services, timedColumns);
  /** A minute of the server's schedule, at this distance from the right time. Tells whether jobs ran. */
  async function minuteAt(offsetMs) {
    school.clock.set(later(TEST_NOW, offsetMs));
    const mayRun = await watch.check();
    if (mayRun) await school.runJobs();
    return mayRun;
  }
  async function resume({ refreshToken }) {
    const tokens = await school.anonymous.refreshTokens({ refreshToken });
    return { ...tokens, ...school.withToken(tokens.accessToken) };
  }
  const codeExpiry = async () =>
    (await school.db.selectFrom('students').select('linkCodeExpiresAt').executeTakeFirst()).linkCodeExpiresAt;
  await minuteAt(0);
  return { ...family, watch, minuteAt, resume, codeExpiry };
}

test('a clock a year ahead deletes no sign-in or resend key, and jobs give it an hour to be set right', async () => {
  const { school, studentId, guardian, admin, minuteAt, resume } = await watchedSchool();
  const activity = { studentIds: [studentId], title: 'Pramuka', date: '2027-01-20' };
  const options = { headers: { 'idempotency-key': 'first' } };
  const office = await resume(admin);
  await office.addActivity(activity, options);

  expect(await minuteAt(YEAR_MS)).toBe(false);
  expect(await minuteAt(YEAR_MS + HOUR_MS)).toBe(true);
  expect(await minuteAt(2 * HOUR_MS)).toBe(true);

  await (await resume(office)).addActivity(activity, options);
  expect((await (await resume(guardian)).listActivities({ studentId })).items).toHaveLength(1);
  const signIns = await school.db.selectFrom('signIns').select('refreshExpiresAt').execute();
  for (const { refreshExpiresAt } of signIns)
    expect(refreshExpiresAt).toBe(later(school.clock.now(), 180 * DAY_MS));
});

test('once the clock is right, nothing that it set a year ahead stands in the way', async () => {
  const { school, studentId, guardian, teacher, minuteAt, resume, codeExpiry } = await watchedSchool();
  const mark = (user, status) =>
    user.markAttendance({
      marks: [{ studentId, date: '2027-01-20', session: 'subuh', status, markedAt: school.clock.now() }],
    });
  const count = () => school.write((tx) => lockCounter(tx, 'tries', DAY_MS));

  await minuteAt(YEAR_MS);
  const [mother, ustadz] = [await resume(guardian), await resume(teacher)];
  for (let guess = 0; guess < 5; guess++) await refusal(mother.checkPin({ pin: '000001' }));
  await mark(ustadz, 'absent');
  const counter = await count();
  await school.write((tx) => saveCounter(tx, { ...counter, count: 99 }));
  await school.write((tx) => reissueCode(tx, studentId));

  await minuteAt(0);
  const again = await resume(mother);
  expect(await again.checkPin({ pin: '123456' })).toHaveProperty('pinToken');
  expect((await count()).count).toBe(0);
  expect(await codeExpiry()).toBe(later(TEST_NOW, 30 * DAY_MS));
  await mark(await resume(ustadz), 'present');
  expect((await again.getAttendance({ studentId, month: '2027-01' })).items).toMatchObject([
    { status: 'present' },
  ]);
});

test('a clock that falls years behind, twice, costs no sign-in and no printed code', async () => {
  const { school, studentId, guardian, minuteAt, resume, codeExpiry } = await watchedSchool();
  await school.write((tx) => reissueCode(tx, studentId));
  let mother = guardian;
  for (let boot = 0; boot < 2; boot++) {
    await minuteAt(-7 * YEAR_MS);
    mother = await resume(mother);
    await minuteAt(0);
  }
  expect((await (await resume(mother)).listOwnStudents()).items).toHaveLength(1);
  expect(await codeExpiry()).toBe(later(TEST_NOW, 30 * DAY_MS));
});

test('a leap between two checks is caught up with before a request', async () => {
  const { school, guardian, watch, resume } = await watchedSchool();
  school.clock.advance(YEAR_MS);
  await watch.catchUp();
  expect(await resume(guardian)).toHaveProperty('accessToken');
});

test('time that passes in the ordinary way lifts no lock early, and still ends an unused sign-in', async () => {
  const { guardian, teacher, minuteAt, resume } = await watchedSchool();
  const mother = await resume(guardian);
  for (let guess = 0; guess < 5; guess++) await refusal(mother.checkPin({ pin: '000001' }));
  await minuteAt(60_000);
  expect((await refusal(mother.checkPin({ pin: '123456' }))).code).toBe('pin_locked');

  for (let days = 20; days <= 200; days += 20) expect(await minuteAt(days * DAY_MS)).toBe(true);
  expect((await refusal(resume(teacher))).code).toBe('unauthenticated');
});
