import { HOUR_MS, later, whereaboutsIn } from '@pesantren/contract';
import { expect, test } from 'vitest';
import { refusal, TEST_NOW, testSchool } from '../../../../../test';
import { refreshSpells } from '../../attendance/spells/refresh';

const inHours = (hours) => later(TEST_NOW, hours * HOUR_MS);
const period = (from, to) => ({ from: inHours(from), to: inHours(to) });
const holiday = { reason: 'Libur Ramadan', ...period(2, 100) };

async function schoolOf(...classes) {
  const school = await testSchool();
  const students = [];
  for (const [index, name] of classes.entries())
    students.push(await school.addStudent({ name: `Santri ${index}`, class: name }));
  const desk = await school.addUser({ roles: ['permits'] });
  const permitsOf = async ({ id }) => (await desk.listPermits({ studentId: id })).items;
  const keyOf = async (student) => ({ studentId: student.id, id: (await permitsOf(student))[0].id });
  const file = async (student, from, to) => ({
    studentId: student.id,
    ...(await desk.requestPermit({
      studentId: student.id,
      reason: 'Sendiri',
      collectedBy: 'Ibu',
      ...period(from, to),
    })),
  });
  return { school, students, desk, permitsOf, keyOf, file };
}
const inbox = async (user) => (await user.listNotices()).items.reverse();

test('everyone who is enrolled on the first day gets a permit, and each guardian one notice', async () => {
  const { school, students, desk, permitsOf } = await schoolOf('VII-A', 'VII-B', 'VII-B', 'VII-B');
  const arriving = await school.addStudent({ firstDay: '2027-01-22' });
  const arrivingLater = await school.addStudent({ firstDay: '2027-03-01' });
  await (
    await school.addUser({ roles: ['admin'] })
  ).updateStudent({ studentId: students[3].id, status: 'withdrawn' });
  const mother = await school.addUser({ children: students.slice(0, 2) });
  const other = await school.addUser({ children: [students[2]] });
  const terms = { ...holiday, ...period(72, 100) };

  expect(await desk.previewLeave(terms)).toMatchObject({ granted: 4, overlaps: [] });
  expect((await desk.listLeaves()).items).toEqual([]);
  const { id } = await desk.grantLeave(terms);
  for (const student of [...students.slice(0, 3), arriving])
    expect(await permitsOf(student)).toMatchObject([{ ...terms, status: 'approved', leaveId: id }]);
  for (const student of [students[3], arrivingLater]) expect(await permitsOf(student)).toEqual([]);
  expect((await desk.getLeave({ id })).counts).toEqual({ approved: 4, out: 0, overdue: 0, closed: 0 });
  const notice = { kind: 'permit_approved', subject: 'Libur Ramadan' };
  expect(await inbox(mother)).toMatchObject([{ ...notice, studentName: null }]);
  expect(await inbox(other)).toMatchObject([{ ...notice, studentName: 'Santri 2' }]);
});

test('sent twice at once, on PostgreSQL too, it grants once; an unknown group grants nothing', async () => {
  const { students, desk, permitsOf } = await schoolOf('VII-A', 'VII-B', 'IX-A');
  const groups = ['VII-A', 'VII-B'].map((name) => ({ kind: 'class', name }));
  expect(
    await refusal(desk.grantLeave({ ...holiday, groups: [...groups, { kind: 'room', name: 'VII-A' }] })),
  ).toMatchObject({
    code: 'nobody_in_group',
  });
  const [a, b] = await Promise.all(
    [groups, groups.toReversed()].map((some) => desk.grantLeave({ ...holiday, groups: some })),
  );
  expect([a.id, a.granted + b.granted]).toEqual([b.id, 2]);
  expect((await Promise.all(students.map(permitsOf))).map(({ length }) => length)).toEqual([1, 1, 0]);
  expect((await desk.listLeaves()).items).toMatchObject([{ groups }]);
});

test('an unused permit inside the leave is replaced, any other is kept, and a repeat adds the missing', async () => {
  const { school, students, desk, permitsOf, file } = await schoolOf('A', 'A', 'A');
  const mother = await school.addUser({ children: [students[0]] });
  await mother.requestPermit({
    studentId: students[0].id,
    reason: 'Pulang',
    collectedBy: 'Ibu',
    ...period(10, 20),
  });
  await file(students[1], 90, 120);
  const dentist = await file(students[2], 3, 5);
  await desk.checkOut(dentist);

  const effect = { granted: 1, replaced: 1, kept: 2 };
  expect(await desk.previewLeave(holiday)).toMatchObject({
    ...effect,
    overlaps: ['replaced', 'kept', 'kept'].map((outcome, index) => ({
      studentName: `Santri ${index}`,
      outcome,
    })),
  });
  expect(await desk.grantLeave(holiday)).toMatchObject(effect);
  expect(await permitsOf(students[0])).toMatchObject([
    { status: 'cancelled', changes: [{ kind: 'replaced', note: 'Libur Ramadan' }] },
    { status: 'approved', ...holiday },
  ]);
  expect(await inbox(mother)).toMatchObject([{ kind: 'permit_replaced' }]);
  expect(await inbox(desk)).toEqual([]);
  expect(await permitsOf(students[2])).toMatchObject([{ status: 'out', to: inHours(5) }]);

  await desk.checkIn(dentist);
  expect(await desk.grantLeave(holiday)).toMatchObject({ granted: 1, kept: 1 });
});

test('a correction spares what was changed for one student, and a cancellation those who are out', async () => {
  const { school, students, desk, permitsOf, keyOf, file } = await schoolOf('A', 'A', 'A', 'A', 'A');
  const [usual, changed, out, cancelled, blocked] = students;
  const mother = await school.addUser({ children: [usual, out] });
  const { id } = await desk.grantLeave(holiday);
  await desk.correctPermit({ ...(await keyOf(changed)), ...holiday, collectedBy: 'Paman', to: inHours(50) });
  await desk.checkOut(await keyOf(out));
  await desk.cancelPermit(await keyOf(cancelled));
  await file(blocked, 110, 130);

  const terms = { ...holiday, id, ...period(4, 120) };
  expect(await desk.previewLeave(terms)).toMatchObject({ granted: 0, changed: 3, kept: 1 });
  await desk.correctLeave({ ...terms, note: 'Banjir' });
  expect(await desk.correctLeave(terms)).toMatchObject({ granted: 0, changed: 0 });
  expect(await Promise.all(students.map(permitsOf))).toMatchObject([
    [{ ...period(4, 120), changes: [{ kind: 'extended', note: 'Banjir' }, { kind: 'rescheduled' }] }],
    [{ ...period(4, 50), collectedBy: 'Paman' }],
    [period(2, 120)],
    [{ status: 'cancelled' }],
    [period(110, 130), period(2, 100)],
  ]);

  expect(await desk.cancelLeave({ id, note: 'Ditunda' })).toEqual({ cancelled: 3, stillOut: 1 });
  expect((await permitsOf(usual))[0].changes.at(-1)).toMatchObject({ kind: 'cancelled', note: 'Ditunda' });
  expect((await inbox(mother)).filter(({ subject }) => subject === holiday.reason)).toMatchObject([
    { kind: 'permit_approved' },
    { kind: 'permit_changed' },
    { kind: 'permit_cancelled', studentName: usual.name },
  ]);
  const spells = () => school.db.selectFrom('spells').selectAll().orderBy('recordId').execute();
  const kept = await spells();
  await school.write((tx) =>
    refreshSpells(
      tx,
      students.map((student) => student.id),
    ),
  );
  expect([kept.length, kept]).toEqual([2, await spells()]);
  expect((await refusal(desk.correctLeave(terms))).code).toBe('wrong_status');
  expect(await desk.grantLeave(holiday)).toMatchObject({ granted: 4, kept: 1 });
});

test('the desk gets one row and one overdue notice for a leave, and a family one for each child', async () => {
  const { school, students, desk, keyOf, file } = await schoolOf('A', 'A', 'A', 'A', 'A', 'B');
  const mother = await school.addUser({ children: students.slice(0, 2) });
  const { id } = await desk.grantLeave({ ...holiday, groups: [{ kind: 'class', name: 'A' }] });
  await file(students[5], 2, 100);
  for (const student of students) await desk.checkOut(await keyOf(student));
  school.clock.set(inHours(101));
  await Promise.all([school.runJobs(), school.runJobs()]);

  const namesIn = async (filter) =>
    (await desk.listDeskPermits({ stage: 'overdue', ...filter })).items.map(({ studentName }) => studentName);
  expect(await namesIn({ withoutLeaves: true })).toEqual(['Santri 5']);
  expect(await namesIn({ leaveId: id, limit: 2 })).toEqual(['Santri 0', 'Santri 1']);
  expect(await namesIn({})).toHaveLength(6);
  expect((await desk.listLeaves({ stage: 'overdue' })).items).toMatchObject([{ id, count: 5 }]);
  expect((await desk.listLeaves({ stage: 'out' })).items).toEqual([]);

  await desk.checkIn(await keyOf(students[0]));
  expect((await inbox(desk)).map(({ studentName, subject }) => studentName ?? subject).sort()).toEqual([
    'Libur Ramadan (5)',
    'Santri 5',
  ]);
  const alarms = (await inbox(mother)).filter(({ kind }) => kind === 'permit_overdue');
  expect(alarms.map(({ studentName }) => studentName).sort()).toEqual(['Santri 0', 'Santri 1']);
});

test('a student whom the gate let out before the leave was entered is out on it', async () => {
  const { school, students, desk, permitsOf } = await schoolOf('A', 'A');
  const guard = await school.addUser({ roles: ['security'] });
  await guard.addGateEntry({ studentId: students[0].id, direction: 'out', at: inHours(-1) });
  await desk.grantLeave({ ...holiday, from: inHours(-2) });
  expect(await Promise.all(students.map(permitsOf))).toMatchObject([
    [{ status: 'out', leftAt: inHours(-1) }],
    [{ status: 'approved' }],
  ]);
});

test('nobody waits for a graduate who went home for the holiday, though he is enrolled until it ends', async () => {
  const { school, students, desk, keyOf, file } = await schoolOf('VIII-A', 'IX-A', 'IX-A');
  const [, graduate, onErrand] = students;
  const admin = await school.addUser({ roles: ['admin'] });
  const mother = await school.addUser({ children: students });
  await admin.addHoliday({ name: 'Libur', first: '2027-01-20', last: '2027-01-30' });
  for (const { id } of [graduate, onErrand])
    await admin.updateStudent({ studentId: id, status: 'graduated', from: '2027-02-01' });
  await file(onErrand, 0, 240);
  await desk.checkOut(await keyOf(onErrand));
  const { id } = await desk.grantLeave({ reason: 'Libur', ...period(0, 240) });
  for (const student of students.slice(0, 2)) await desk.checkOut(await keyOf(student));

  school.clock.set(inHours(241));
  await school.runJobs();

  const awaited = ['Santri 0', 'Santri 2'];
  const told = (await inbox(mother)).filter(({ kind }) => kind === 'permit_overdue');
  expect(told.map(({ studentName }) => studentName).sort()).toEqual(awaited);
  const { items } = await desk.listDeskPermits({ stage: 'overdue' });
  expect(items.map(({ studentName }) => studentName).sort()).toEqual(awaited);
  const { periods } = await desk.getGateList();
  expect(periods.flatMap(({ trips }) => trips.map(({ name }) => name)).sort()).toEqual(awaited);
  expect((await desk.getLeave({ id })).counts).toMatchObject({ overdue: 1, closed: 1 });
  expect(await admin.getToday()).toMatchObject({ overdue: 2, out: 1 });
  const profile = await mother.getProfile({ studentId: graduate.id });
  expect(whereaboutsIn(profile, inHours(241), (await mother.getMe()).school)).toMatchObject({
    kind: 'out',
    until: null,
  });
});
