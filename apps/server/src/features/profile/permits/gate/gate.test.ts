import { HOUR_MS, later, whereaboutsIn } from '@pesantren/contract';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { refusal, TEST_NOW } from '../../../../../test';
import { staffedSchool } from '../../../../../test/staffed';

const at = staffedSchool();
const inHours = (hours) => later(TEST_NOW, hours * HOUR_MS);
const goTo = (hours) => at.school.clock.set(inHours(hours));

async function approved(from = 0, to = 6, { studentId, guardian } = at) {
  const request = { reason: 'Periksa gigi', collectedBy: 'Ayah', from: inHours(from), to: inHours(to) };
  const { id } = await guardian.requestPermit({ studentId, ...request });
  await at.permits.approvePermit({ studentId, id });
  return { studentId, id };
}
const tap = ({ studentId, id }, direction, hours) => ({
  id: randomUUID(),
  studentId,
  permitId: id,
  direction,
  at: inHours(hours),
});
const send = (...passings) => at.security.recordPassings({ passings });
const byHand = (direction, hours) =>
  at.security.addGateEntry({ studentId: at.studentId, direction, at: inHours(hours) });
const permitNow = async ({ studentId, id }) =>
  (await at.admin.listPermits({ studentId })).items.find((permit) => permit.id === id);
const profile = () => at.guardian.getProfile({ studentId: at.studentId });
const where = async () =>
  whereaboutsIn(await profile(), at.school.clock.now(), (await at.guardian.getMe()).school).kind;
const timelineStatus = async () => (await profile()).timeline.items[0].status;
const told = async (user = at.guardian) =>
  (await user.listNotices()).items
    .filter(({ kind }) => kind !== 'permit_approved')
    .map(({ kind }) => kind)
    .sort();
const audited = () =>
  at.school.db
    .selectFrom('audit')
    .select(['action', 'detail'])
    .where('studentId', '=', at.studentId)
    .where('action', 'like', 'gate.%')
    .orderBy('id')
    .execute();

test('a child who came back on time while the gate had no signal is not late, and the alarm is withdrawn', async () => {
  const permit = await approved();
  await send(tap(permit, 'out', 0));
  goTo(8);
  await at.school.runJobs();
  expect(await told()).toEqual(['permit_left', 'permit_overdue']);
  await send(tap(permit, 'in', 5));
  expect(await permitNow(permit)).toMatchObject({ status: 'returned', returnedAt: inHours(5) });
  expect(await told()).toEqual(['permit_left', 'permit_returned']);
  expect((await at.guardian.listNotices()).items[0].subject).toMatch(/^20\/01 \d\d:\d\d WIB$/);
  expect(await timelineStatus()).toBe('returned');
});

test('taps from two phones, repeats, corrections and an undoing give one result in any order, on PostgreSQL too', async () => {
  const anyOrder = fc.shuffledSubarray([0, 1, 2, 3, 4, 5, 6, 7, 8], { minLength: 9 });
  for (const [run, order] of fc.sample(anyOrder, { seed: 16, numRuns: 8 }).entries()) {
    goTo(0);
    const student = await at.school.addStudent();
    const guardian = await at.school.addUser({ children: [student] });
    const permit = await approved(0, 6, { studentId: student.id, guardian });
    goTo(10);
    const [exit, back, slip] = [tap(permit, 'out', 1), tap(permit, 'in', 8), tap(permit, 'in', 2)];
    const passings = [
      exit,
      exit,
      tap(permit, 'out', 1.1),
      slip,
      { ...slip, isUndone: true },
      back,
      { ...back, at: inHours(7), revisedAt: inHours(8.5) },
      { ...back, at: inHours(5), revisedAt: inHours(9) },
      tap(permit, 'in', 8.1),
    ];
    if (run % 2) await Promise.all(order.map((index) => send(passings[index])));
    else for (const index of order) await send(passings[index]);
    expect(await permitNow(permit)).toMatchObject({
      status: 'returned',
      leftAt: inHours(1),
      returnedAt: inHours(5),
    });
    expect(await told(guardian)).toEqual(['permit_left', 'permit_returned']);
  }
});

test('an exit tapped before the permit was cancelled stands, as if it had arrived at once', async () => {
  const permit = await approved();
  goTo(2);
  await at.permits.cancelPermit(permit);
  const exit = tap(permit, 'out', 1);
  expect(await send(exit)).toEqual({ leftWithoutPermit: 0 });
  expect([(await permitNow(permit)).status, await where()]).toEqual(['out', 'out']);
  await send({ ...exit, isUndone: true });
  expect(await permitNow(permit)).toMatchObject({ status: 'cancelled', leftAt: null });
});

test('an exit tapped after the cancellation is one without a permit, and family and desk hear of it', async () => {
  const permit = await approved();
  await at.permits.cancelPermit(permit);
  goTo(2);
  expect(await send(tap(permit, 'out', 1))).toEqual({ leftWithoutPermit: 1 });
  expect([(await permitNow(permit)).status, await where()]).toEqual(['cancelled', 'gate']);
  for (const user of [at.guardian, at.permits]) expect(await told(user)).toContain('left_without_permit');
  const listed = async () =>
    (await at.security.getGateList()).withoutPermit.filter(({ studentId }) => studentId === at.studentId);
  expect(await listed()).toEqual([expect.not.objectContaining({ in: expect.anything() })]);

  await send(tap({ studentId: at.studentId }, 'in', 2));
  expect(await listed()).toMatchObject([{ out: { at: inHours(1) }, in: { at: inHours(2) } }]);
  expect(await where()).toBe('entered');
  expect(await told()).toContain('permit_returned');
});

test('a late return is corrected by another guard, and then undone, with an audit entry each', async () => {
  const permit = await approved();
  await at.security.checkOut(permit);
  goTo(7);
  await at.permits.checkIn(permit);
  const [{ id }] = (await at.security.listGateEntries({ search: at.student.name })).items;
  const correct = (hours) =>
    at.security.correctGateEntry({ id, studentId: at.studentId, direction: 'in', at: inHours(hours) });
  expect((await refusal(correct(-1))).code).toBe('return_before_exit');
  await correct(5);
  expect([(await permitNow(permit)).status, await timelineStatus()]).toEqual(['returned', 'returned']);
  expect(await told()).toEqual(['permit_left', 'permit_returned']);

  await at.guardian.markNoticesRead({ through: inHours(7) });
  await at.security.removeGateEntry({ id });
  expect(await where()).toBe('overdue');
  expect(await told()).toEqual(['passing_undone', 'permit_left']);
  expect(await audited()).toEqual([
    { action: 'gate.corrected', detail: JSON.stringify({ from: inHours(7), to: inHours(5) }) },
    { action: 'gate.removed', detail: JSON.stringify({ direction: 'in', at: inHours(5) }) },
  ]);
});

test('both times can be moved at once, but not past each other', async () => {
  const permit = await approved();
  goTo(6);
  const [exit, back] = [tap(permit, 'out', 4), tap(permit, 'in', 5)];
  await send(exit, back);
  const moved = (passing, hours) => ({ ...passing, at: inHours(hours), revisedAt: inHours(6) });
  expect((await refusal(send(moved(back, 2)))).code).toBe('return_before_exit');
  await send(moved(back, 2), moved(exit, 1));
  expect(await permitNow(permit)).toMatchObject({ leftAt: inHours(1), returnedAt: inHours(2) });
});

test('an undone check-out leaves no trace for the family, and the permit can still be used', async () => {
  const permit = await approved();
  const exit = tap(permit, 'out', 0);
  await send(exit);
  await send({ ...exit, isUndone: true });
  expect([await where(), await timelineStatus(), await told()]).toEqual(['unrecorded', 'approved', []]);
  expect(await at.security.checkOut(permit)).toEqual({ status: 'out' });
});

test('entries by hand move the permit, but an errand before it begins does not use it up', async () => {
  const permit = await approved(3, 6);
  goTo(1);
  await byHand('out', 0);
  await byHand('in', 1);
  expect([(await permitNow(permit)).status, await told()]).toEqual(['approved', []]);
  goTo(4);
  await byHand('out', 3);
  expect(await where()).toBe('out');
  await byHand('in', 4);
  expect(await permitNow(permit)).toMatchObject({
    status: 'returned',
    leftAt: inHours(3),
    returnedAt: inHours(4),
  });
});

test('a permit that is approved after he was logged out takes that exit', async () => {
  await byHand('out', 0);
  expect(await permitNow(await approved())).toMatchObject({ status: 'out', leftAt: TEST_NOW });
});

test("an entry that is moved to another student gives back the first one's permit", async () => {
  const permit = await approved();
  const { id } = await byHand('out', 0);
  const other = await at.school.addStudent();
  await at.security.correctGateEntry({ id, studentId: other.id, direction: 'out', at: TEST_NOW });
  expect([(await permitNow(permit)).status, await told()]).toEqual(['approved', []]);
});

test('an entry by hand that is sent again is stored once, and stays removed', async () => {
  const entry = { id: randomUUID(), visitorName: 'Pak Darto', direction: 'in', at: TEST_NOW };
  const count = async () => (await at.security.listGateEntries({ search: 'darto' })).items.length;
  await Promise.all([at.security.addGateEntry(entry), at.security.addGateEntry(entry)]);
  expect(await count()).toBe(1);
  await at.security.removeGateEntry({ id: entry.id });
  await at.security.addGateEntry(entry);
  expect(await count()).toBe(0);
});

test("a passing names its student's own permit and entry, and is dated now at the latest", async () => {
  const permit = await approved();
  const other = await at.school.addStudent();
  const exit = tap(permit, 'out', 3);
  const strangers = { ...exit, studentId: other.id };
  expect(await refusal(send(strangers))).toMatchObject({ code: 'not_found', studentId: other.id });
  expect((await refusal(send(exit, exit))).code).toBe('invalid_input');
  await send(exit);
  expect((await refusal(send({ ...strangers, permitId: undefined, isUndone: true }))).code).toBe('not_found');
  expect((await permitNow(permit)).leftAt).toBe(TEST_NOW);
});

test("the gate's list holds the coming days' permits and their passings, and no reason", async () => {
  const [today, tomorrow] = [await approved(), await approved(24, 30), await approved(200, 210)];
  const exit = tap(today, 'out', 0);
  await send(exit);
  const list = await at.security.getGateList();
  const own = list.periods
    .flatMap(({ trips }) => trips)
    .filter(({ studentId }) => studentId === at.studentId);
  expect(own).toMatchObject([
    { permitId: today.id, class: at.group.name, out: { id: exit.id, at: TEST_NOW } },
    { permitId: tomorrow.id },
  ]);
  expect(JSON.stringify(list)).not.toContain('gigi');
});
