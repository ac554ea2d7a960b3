import { sessionsDueOn } from '@pesantren/contract';
import { expect, test } from 'vitest';
import { familySchool, refusal } from '../../../test';

const dueOn = async (user, date) => sessionsDueOn((await user.getMe()).school, date).map(({ key }) => key);

test('a holiday is added, corrected and removed once, however often each is sent', async () => {
  const { school, admin, teacher } = await familySchool();
  const other = await school.addUser({ roles: ['admin'] });
  const eid = { name: 'Idulfitri', first: '2027-03-01', last: '2027-03-20' };
  const [{ id }, twin] = await Promise.all([
    admin.addHoliday(eid),
    other.addHoliday(eid),
    other.addHoliday({ name: 'Haul', first: '2027-02-05', last: '2027-02-05' }),
  ]);
  expect(twin).toEqual({ id });
  expect((await teacher.getMe()).school.holidays.map(({ name }) => name)).toEqual(['Haul', 'Idulfitri']);
  expect(await dueOn(teacher, '2027-03-20')).toEqual([]);

  const { fields } = await refusal(admin.correctHoliday({ id, ...eid, last: '2027-02-28' }));
  expect(fields).toEqual({ last: { code: 'before_start' } });
  for (let sent = 0; sent < 2; sent++) await admin.correctHoliday({ id, ...eid, last: '2027-03-19' });
  expect(await dueOn(teacher, '2027-03-20')).toHaveLength(3);
  for (let sent = 0; sent < 2; sent++) await admin.removeHoliday({ id });
  expect(await dueOn(teacher, '2027-03-10')).toHaveLength(3);
  expect((await refusal(other.correctHoliday({ id, ...eid }))).code).toBe('not_found');

  const logged = await school.db
    .selectFrom('audit')
    .select('action')
    .where('recordId', '=', id)
    .orderBy('id')
    .execute();
  expect(logged.map(({ action }) => action)).toEqual([
    'holiday.added',
    'holiday.corrected',
    'holiday.removed',
  ]);
});

test("a session's kind and weekdays hold from today, and survive an app that knows neither", async () => {
  const { school, admin, teacher, studentId } = await familySchool();
  await teacher.markAttendance({
    marks: [
      { studentId, date: '2027-01-15', session: 'madrasah', status: 'present', markedAt: school.clock.now() },
    ],
  });
  const [subuh, madrasah] = (await admin.getMe()).school.sessions;
  const changed = await admin.updateSchool({
    sessions: [
      { ...subuh, kind: 'room' },
      { ...madrasah, weekdays: [6, 0, 1, 2, 3, 5] },
    ],
  });
  const { sessions } = await admin.updateSchool({
    sessions: changed.sessions.map(({ key, name, startsAt }) => ({ key, name, startsAt })),
  });
  expect(sessions).toMatchObject([{ kind: 'room' }, { weekdays: [0, 1, 2, 3, 5, 6] }]);
  const [lastFriday, nextFriday] = ['2027-01-15', '2027-01-22'];
  expect(await dueOn(teacher, lastFriday)).toContain('madrasah');
  expect(await dueOn(teacher, nextFriday)).toEqual(['subuh']);
});

test("of two admins who edit the sessions at once one is told, and the other's resend passes", async () => {
  const { admin } = await familySchool();
  const sessionsBefore = (await admin.getMe()).school.sessions;
  const without = (index) =>
    admin.updateSchool({ sessions: sessionsBefore.toSpliced(index, 1), sessionsBefore });
  const outcomes = await Promise.allSettled([without(0), without(1)]);
  const first = outcomes.findIndex(({ status }) => status === 'fulfilled');
  expect((await refusal(without(1 - first))).code).toBe('sessions_changed');
  expect((await without(first)).sessions).toEqual(sessionsBefore.toSpliced(first, 1));
});
