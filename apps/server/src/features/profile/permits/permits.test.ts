import { HOUR_MS, later, MINUTE_MS, whereaboutsIn } from '@pesantren/contract';
import { expect, test } from 'vitest';
import { refusal, TEST_NOW } from '../../../../test';
import { eventsFor } from '../../../../test/sockets';
import { staffedSchool } from '../../../../test/staffed';

const at = staffedSchool();
const inHours = (hours) => later(TEST_NOW, hours * HOUR_MS);
const period = (from = 1, to = 6) => ({
  studentId: at.studentId,
  reason: 'Periksa gigi',
  collectedBy: 'Ayah',
  from: inHours(from),
  to: inHours(to),
});
const requested = async (...hours) => ({
  studentId: at.studentId,
  ...(await at.guardian.requestPermit(period(...hours))),
});
async function approved(...hours) {
  const permit = await requested(...hours);
  await at.permits.approvePermit(permit);
  return permit;
}
async function out(...hours) {
  const permit = await approved(...hours);
  await at.security.checkOut(permit);
  return permit;
}
const gateLog = async () => (await at.security.listGateEntries({ search: at.student.name })).items;
const noticesOf = async (user) =>
  (await user.listNotices()).items.filter(({ studentName }) => studentName === at.student.name);
const kindsTold = async (user) => (await noticesOf(user)).map(({ kind }) => kind).reverse();

async function stagesOf({ id }) {
  const stages = [];
  for (const stage of ['waiting', 'approved', 'out', 'overdue', 'closed']) {
    const { items } = await at.permits.listDeskPermits({ stage, search: at.student.name });
    if (items.some((permit) => permit.id === id)) stages.push(stage);
  }
  return stages;
}

test("a permit passes through the desk's lists, and writes the gate log", async () => {
  const gateEvents = await eventsFor(at.school, at.security);
  const permit = await requested();
  expect(await stagesOf(permit)).toEqual(['waiting']);
  await at.permits.approvePermit(permit);
  expect(await stagesOf(permit)).toEqual(['approved']);
  await at.security.checkOut(permit);
  expect(await stagesOf(permit)).toEqual(['out']);
  at.school.clock.set(inHours(6));
  expect(await at.security.checkIn(permit)).toEqual({ status: 'returned' });
  expect(await stagesOf(permit)).toEqual(['closed']);
  expect(await gateLog()).toMatchObject([
    { direction: 'in', at: inHours(6) },
    { direction: 'out', at: TEST_NOW },
  ]);
  expect(await kindsTold(at.guardian)).toEqual(['permit_approved', 'permit_left', 'permit_returned']);
  expect((await gateEvents('data:changed')).filter(({ topic }) => topic === 'permits')).toHaveLength(4);
});

test('an overdue child is announced once, and the late return again, with permit:late', async () => {
  const { school, guardian, studentId } = at;
  const [family, desk, stranger] = [
    await eventsFor(school, guardian),
    await eventsFor(school, at.permits),
    await eventsFor(school, await school.addUser({ children: [await school.addStudent()] })),
  ];
  const permit = await out();
  const lateness = { studentId, permitId: permit.id };
  await school.runJobs();
  expect(await family('permit:late')).toEqual([]);

  school.clock.set(later(inHours(6), MINUTE_MS));
  await Promise.all([school.runJobs(), school.runJobs()]);
  await school.runJobs();
  expect(await stagesOf(permit)).toEqual(['overdue']);
  expect(await family('permit:late')).toEqual([lateness]);

  expect(await at.security.checkIn(permit)).toEqual({ status: 'late' });
  expect(await family('permit:late')).toEqual([lateness, lateness]);
  expect((await desk('permit:late')).filter((event) => event.studentId === studentId)).toHaveLength(2);
  expect(await stranger('permit:late')).toEqual([]);
  expect(await kindsTold(guardian)).toEqual([
    'permit_approved',
    'permit_left',
    'permit_overdue',
    'permit_late',
  ]);
});

test("the desk's notice leads to the desk, since it may not open a profile", async () => {
  await requested();
  expect(await noticesOf(at.permits)).toMatchObject([
    { kind: 'permit_requested', path: 'staff/permits?stage=waiting' },
  ]);
});

test('an extended permit is no longer overdue, and can become so again', async () => {
  const permit = await out();
  at.school.clock.set(inHours(7));
  await at.school.runJobs();
  await at.permits.correctPermit({ ...period(1, 9), ...permit });
  expect(await stagesOf(permit)).toEqual(['out']);
  at.school.clock.set(inHours(10));
  await at.school.runJobs();
  expect(await kindsTold(at.guardian)).toEqual([
    'permit_approved',
    'permit_left',
    'permit_overdue',
    'permit_overdue',
  ]);
});

test('a check-out without approval is refused and stores nothing', async () => {
  const permit = await requested();
  expect((await refusal(at.security.checkOut(permit))).code).toBe('permit_not_approved');
  await at.permits.rejectPermit({ ...permit, note: 'Pekan ujian' });
  expect((await refusal(at.security.checkOut(permit))).code).toBe('permit_not_approved');
  expect((await refusal(at.security.checkIn(permit))).code).toBe('wrong_status');
  expect(await gateLog()).toEqual([]);
  expect((await at.guardian.listPermits({ studentId: at.studentId })).items).toMatchObject([
    { status: 'rejected', decisionNote: 'Pekan ujian', leftAt: null },
  ]);
});

test('a child leaves neither days early, nor after the deadline, nor while still out', async () => {
  expect((await refusal(at.security.checkOut(await approved(48, 50)))).code).toBe('permit_not_current');
  await out(1, 2);
  const next = await approved(3, 4);
  expect((await refusal(at.security.checkOut(next))).code).toBe('already_out');
  at.school.clock.set(inHours(5));
  expect((await refusal(at.security.checkOut(next))).code).toBe('permit_not_current');
  expect(await stagesOf(next)).toEqual(['closed']);
});

test('of two check-outs, or two overlapping requests, at the same moment, one succeeds', async () => {
  const outcomes = async (calls) =>
    (await Promise.allSettled(calls)).map(({ reason }) => reason?.code ?? 'done').sort();
  const permit = await approved();
  expect(await outcomes([at.security.checkOut(permit), at.permits.checkOut(permit)])).toEqual([
    'done',
    'wrong_status',
  ]);
  expect(await gateLog()).toHaveLength(1);
  expect(await outcomes([requested(10, 20), requested(15, 25)])).toEqual(['done', 'permit_overlaps']);
});

test('a cancelled request frees its period', async () => {
  await at.guardian.cancelPermit(await approved());
  expect(await stagesOf(await requested())).toEqual(['waiting']);
});

test.each([
  [[5, 2], 'before_start'],
  [[-5, -2], 'in_past'],
])('a period of %j hours from now is refused', async (hours, code) => {
  expect((await refusal(requested(...hours))).fields).toEqual({ to: { code } });
});

test('security reads approved permits without their reasons, and no requests', async () => {
  await approved();
  const asked = { stage: 'approved', search: at.student.name };
  const { items } = await at.security.listDeskPermits(asked);
  expect(items).toMatchObject([{ studentName: at.student.name, collectedBy: 'Ayah' }]);
  expect(JSON.stringify(items)).not.toContain('gigi');
  expect((await at.permits.listDeskPermits(asked)).items).toMatchObject([{ reason: 'Periksa gigi' }]);
  for (const stage of ['waiting', 'closed'])
    expect((await refusal(at.security.listDeskPermits({ stage }))).code).toBe('forbidden');
});

test('the permits of a student who has left the school are closed, and raise no alarm', async () => {
  const [gone, unused, undecided] = [await out(1, 2), await approved(3, 8), await requested(9, 10)];
  await at.admin.updateStudent({ studentId: at.studentId, status: 'withdrawn' });
  at.school.clock.set(inHours(4));
  await at.school.runJobs();

  expect(await kindsTold(at.guardian)).not.toContain('permit_overdue');
  for (const permit of [gone, unused, undecided]) expect(await stagesOf(permit)).toEqual(['closed']);
  expect((await refusal(at.security.checkOut(unused))).code).toBe('student_not_enrolled');
  expect((await refusal(at.permits.approvePermit(undecided))).code).toBe('student_not_enrolled');
  const profile = await at.guardian.getProfile({ studentId: at.studentId });
  const { school } = await at.guardian.getMe();
  expect(whereaboutsIn(profile, inHours(4), school)).toEqual({ kind: 'not_enrolled', status: 'withdrawn' });
});
