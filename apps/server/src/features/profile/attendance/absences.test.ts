import { DAY_MS, MINUTE_MS } from '@pesantren/contract';
import { expect, test } from 'vitest';
import { testSchool } from '../../../../test';
import { emptyStorage } from '../../../../test/storage';
import { staffedSchool } from '../../../../test/staffed';
import { assignGroups } from '../../students/history/assignments';

const at = staffedSchool();
const date = '2027-01-20';

function mark(status, session = 'madrasah', fields = {}) {
  const markedAt = at.school.clock.advance(1);
  return at.teacher.markAttendance({
    marks: [{ studentId: at.studentId, date, session, status, markedAt, ...fields }],
  });
}
async function wait(minutes) {
  at.school.clock.advance(minutes * MINUTE_MS);
  await at.school.runJobs();
}
const inbox = async (user = at.guardian) =>
  (await user.listNotices({})).items
    .filter(({ kind }) => kind.startsWith('absence'))
    .map(({ kind, subject }) => `${kind} ${subject}`.trim());

test('the other leads hear at once, and the guardians after 30 minutes, once a day', async () => {
  const subjectTeacher = await at.school.addUser({ roles: ['teacher'] });
  await at.school.write((tx) => assignGroups(tx, subjectTeacher.id, [{ ...at.group, role: 'teacher' }]));
  // Tapped hours ago without signal: the leads still get their half hour.
  await mark('absent', 'subuh', { markedAt: '2027-01-19T21:40:00Z' });
  await mark('absent', 'subuh');
  expect(await inbox(at.colleague)).toEqual(['absence_marked Subuh berjamaah']);
  await wait(29);
  for (const user of [at.teacher, subjectTeacher, at.admin, at.guardian])
    expect(await inbox(user)).toEqual([]);
  await wait(1);
  expect(await inbox()).toEqual(['absence_standing']);
  await mark('absent');
  await wait(30);
  expect(await inbox()).toHaveLength(1);

  at.school.clock.advance(DAY_MS);
  await mark('absent', 'subuh', { date: '2027-01-21' });
  await wait(30);
  expect(await inbox()).toHaveLength(2);
});

test('a correction in time tells no guardian, and a new absence waits its own half hour', async () => {
  await mark('absent');
  await wait(20);
  await mark('sick');
  expect(await inbox(at.colleague)).toEqual([]);
  await mark('absent', 'subuh');
  await wait(20);
  expect(await inbox()).toEqual([]);
  await wait(10);
  expect(await inbox()).toHaveLength(1);
});

test("the guardians' notice is taken back with the day's last absence, also days later", async () => {
  await mark('absent');
  await mark('absent', 'subuh');
  await wait(30);
  await mark('present');
  expect([await inbox(), await inbox(at.colleague)]).toEqual([
    ['absence_standing'],
    ['absence_marked Subuh berjamaah'],
  ]);
  at.school.clock.advance(3 * DAY_MS);
  await at.teacher.removeMark({ studentId: at.studentId, date, session: 'subuh' });
  expect([await inbox(), await inbox(at.colleague)]).toEqual([[], []]);
});

test("yesterday's roll alerts nobody, but an absence just before midnight is still told", async () => {
  await mark('absent', 'madrasah', { date: '2027-01-19' });
  await wait(30);
  expect([await inbox(), await inbox(at.colleague)]).toEqual([[], []]);
  at.school.clock.set('2027-01-20T23:50:00+07:00');
  await mark('absent', 'halaqah');
  await wait(30);
  expect(await inbox()).toHaveLength(1);
});

test('a session can be turned off for guardians, even while an absence waits, and an old phone leaves it off', async () => {
  const { sessions } = (await at.admin.getMe()).school;
  await mark('absent', 'subuh');
  await at.admin.updateSchool({
    sessions: sessions.map((one) => ({ ...one, tellsGuardians: one.key !== 'subuh' })),
  });
  await at.admin.updateSchool({
    sessions: sessions.map(({ key, name, startsAt }) => ({ key, name, startsAt })),
  });
  await wait(30);
  expect([await inbox(), await inbox(at.colleague)]).toEqual([[], ['absence_marked Subuh berjamaah']]);
  await mark('absent');
  await wait(30);
  expect(await inbox()).toHaveLength(1);
  await mark('permitted');
  expect(await inbox()).toEqual([]);
});

test('servers that start later tell the guardians once, even two at once on PostgreSQL', async () => {
  const { location } = await emptyStorage();
  const first = await testSchool({ location });
  const student = await first.addStudent();
  const guardian = await first.addUser({ children: [student] });
  const admin = await first.addUser({ roles: ['admin'] });
  const tap = { studentId: student.id, date, status: 'absent', markedAt: first.clock.now() };
  await admin.markAttendance({ marks: ['subuh', 'madrasah'].map((session) => ({ ...tap, session })) });

  const later = { location, isStored: true, now: first.clock.advance(45 * MINUTE_MS) };
  const restarted = await testSchool(later);
  // Two SQLite connections on one thread would wait for each other.
  const servers = [restarted, location.postgresUrl ? await testSchool(later) : restarted];
  await Promise.all(servers.map((server) => server.runJobs()));
  expect(await inbox(guardian)).toEqual(['absence_standing']);
});
