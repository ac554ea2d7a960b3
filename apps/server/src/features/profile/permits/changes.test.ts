import { HOUR_MS, later } from '@pesantren/contract';
import { expect, test } from 'vitest';
import { refusal, TEST_NOW } from '../../../../test';
import { staffedSchool } from '../../../../test/staffed';

const at = staffedSchool();
const inHours = (hours) => later(TEST_NOW, hours * HOUR_MS);
const terms = (from = 1, to = 6) => ({
  studentId: at.studentId,
  reason: 'Periksa gigi',
  collectedBy: 'Ayah',
  from: inHours(from),
  to: inHours(to),
});
const file = async (user, ...hours) => ({
  studentId: at.studentId,
  ...(await user.requestPermit(terms(...hours))),
});
const cards = async () => (await at.guardian.listPermits({ studentId: at.studentId })).items;
const kindsTold = async (user) =>
  (await user.listNotices()).items
    .filter(({ studentName, kind }) => studentName === at.student.name && kind.startsWith('permit_'))
    .map(({ kind }) => kind)
    .reverse();
const nameOf = async (user) => (await user.getMe()).name;

test('the family hears of each change, and the card says who made it and why', async () => {
  const father = await at.school.addUser({ children: [at.student], name: 'Pak Umar' });
  const permit = await file(father);
  await at.permits.approvePermit(permit);
  await at.permits.correctPermit({ ...terms(1, 4), ...permit, note: 'Ujian dimajukan' });
  await at.permits.correctPermit({ ...terms(1, 8), ...permit });
  for (let sent = 0; sent < 2; sent++)
    await at.permits.correctPermit({ ...terms(1, 8), ...permit, collectedBy: 'Paman' });
  await at.permits.correctPermit({ ...terms(2, 9), ...permit, collectedBy: 'Paman' });
  await father.cancelPermit({ ...permit, note: 'Mobil rusak' });

  const byDesk = ['approved', 'shortened', 'extended', 'collector_changed', 'changed'].map(
    (kind) => `permit_${kind}`,
  );
  expect(await kindsTold(at.guardian)).toEqual(['permit_requested', ...byDesk, 'permit_cancelled']);
  expect(await kindsTold(father)).toEqual(byDesk);
  const byName = await nameOf(at.permits);
  expect((await at.guardian.getProfile({ studentId: at.studentId })).permits.items).toMatchObject([
    {
      requestedByName: 'Pak Umar',
      approvedByName: byName,
      changes: [
        { kind: 'shortened', byName, note: 'Ujian dimajukan', before: inHours(6), after: inHours(4) },
        { kind: 'extended', byName, note: '' },
        { kind: 'collector', before: 'Ayah', after: 'Paman' },
        { kind: 'extended' },
        { kind: 'rescheduled' },
        { kind: 'cancelled', byName: 'Pak Umar', note: 'Mobil rusak' },
      ],
    },
  ]);
});

test('one that the desk files is approved at once, and approving it again changes nothing', async () => {
  const permit = await file(at.permits);
  const [filed] = await cards();
  expect(filed).toMatchObject({ status: 'approved', approvedBy: at.permits.id });
  expect(await at.admin.approvePermit(permit)).toEqual({ status: 'approved' });
  expect(await cards()).toEqual([filed]);
  expect(await kindsTold(at.guardian)).toEqual(['permit_approved']);
});

test('unused permits lapse in every list, under a status that release 0.1.0 knows', async () => {
  const { studentId, school } = at;
  const [unused] = [
    await file(at.permits, 1, 2),
    await file(at.guardian, 3, 4),
    await file(at.permits, 30, 40),
  ];
  const tagOf = async () =>
    (
      await school.app.inject({
        url: `/students/${studentId}/profile`,
        headers: { authorization: `Bearer ${at.guardian.accessToken}` },
      })
    ).headers.etag;
  const before = await tagOf();
  school.clock.set(inHours(5));
  await school.runJobs();
  const after = await tagOf();
  await school.runJobs();
  expect([after === before, after === (await tagOf())]).toEqual([false, true]);

  const expected = [
    { status: 'approved', isLapsed: false },
    { status: 'requested', isLapsed: true },
    { status: 'approved', isLapsed: true },
  ];
  const { permits, timeline } = await at.guardian.getProfile({ studentId });
  expect([permits.items, timeline.items]).toMatchObject([expected, expected]);
  const closed = await at.permits.listDeskPermits({ stage: 'closed', search: at.student.name });
  expect(closed.items).toMatchObject(expected.slice(1));
  expect((await refusal(at.guardian.cancelPermit(unused))).code).toBe('permit_not_current');
  await file(at.permits, 1, 9);
});

test('a departure more than a day ago is refused, unless it was stored before', async () => {
  expect((await refusal(file(at.guardian, -365 * 24, 6))).fields).toEqual({ from: { code: 'in_past' } });
  const permit = await file(at.permits, -23, 100);
  at.school.clock.set(inHours(50));
  await at.permits.correctPermit({ ...terms(-23, 120), ...permit });
  expect((await refusal(at.permits.correctPermit({ ...terms(-22, 120), ...permit }))).fields).toEqual({
    from: { code: 'in_past' },
  });
});

test("an overdue permit's collector is corrected, and it stays overdue without a second alarm", async () => {
  const permit = await file(at.permits);
  await at.security.checkOut(permit);
  at.school.clock.set(inHours(7));
  await at.school.runJobs();
  await at.permits.correctPermit({ ...terms(), ...permit, collectedBy: 'Paman', note: 'Ayah sakit' });
  await at.school.runJobs();

  const told = await kindsTold(at.guardian);
  expect(told.slice(told.indexOf('permit_overdue'))).toEqual(['permit_overdue', 'permit_collector_changed']);
  const { outOn, timeline } = await at.guardian.getProfile({ studentId: at.studentId });
  expect(outOn).toMatchObject({ collectedBy: 'Paman', checkedOutByName: await nameOf(at.security) });
  expect(timeline.items).toMatchObject([{ status: 'overdue' }]);
  const { items } = await at.security.listDeskPermits({ stage: 'overdue', search: at.student.name });
  expect(items).toMatchObject([{ collectedBy: 'Paman', changes: [] }]);
});
