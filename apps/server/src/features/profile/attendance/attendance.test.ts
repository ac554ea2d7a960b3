import { DAY_MS, HOUR_MS, later, MINUTE_MS, shiftDate } from '@pesantren/contract';
import { expect, test } from 'vitest';
import { refusal, TEST_NOW } from '../../../../test';
import { staffedSchool } from '../../../../test/staffed';

const at = staffedSchool();
const minutesAgo = (minutes) => later(TEST_NOW, -minutes * MINUTE_MS);
const mark = (status, fields) => ({
  studentId: at.studentId,
  date: '2027-01-20',
  session: 'subuh',
  status,
  markedAt: at.school.clock.now(),
  ...fields,
});
const send = (user, ...marks) => user.markAttendance({ marks });
const calendar = async (month) => (await at.guardian.getAttendance({ studentId: at.studentId, month })).items;

test.each([
  ['in the order of the taps', [0, 1]],
  ['in the other order', [1, 0]],
])('the last tap wins when two phones upload %s', async (_order, turns) => {
  const uploads = [
    () => send(at.teacher, mark('absent', { markedAt: minutesAgo(10) })),
    () => send(at.colleague, mark('sick', { markedAt: minutesAgo(5) })),
  ];
  for (const turn of turns) await uploads[turn]();
  expect(await calendar()).toMatchObject([{ status: 'sick', recordedBy: at.colleague.id }]);
});

test('the last tap wins among uploads that arrive together', async () => {
  await Promise.all(
    [3, 1, 6, 2, 5, 4].map((age) =>
      send(at.teacher, mark(age === 1 ? 'sick' : 'absent', { markedAt: minutesAgo(age) })),
    ),
  );
  expect(await calendar()).toMatchObject([{ status: 'sick' }]);
});

test('a phone whose clock is a day ahead does not outvote a later correction', async () => {
  await send(at.teacher, mark('absent', { markedAt: later(TEST_NOW, DAY_MS) }));
  at.school.clock.advance(MINUTE_MS);
  await send(at.colleague, mark('present'));
  expect(await calendar()).toMatchObject([{ status: 'present' }]);
});

test('a roll at 04:45 WIB on the first of a month lands on the first', async () => {
  at.school.clock.set('2027-01-31T21:45:00Z');
  const { date } = await at.teacher.getRollSheet(at.group);
  await send(at.teacher, mark('present', { date, markedAt: '2027-01-31T13:45:00-08:00' }));
  expect(await calendar()).toMatchObject([{ date: '2027-02-01', markedAt: '2027-01-31T21:45:00.000Z' }]);
  expect(await calendar('2027-01')).toEqual([]);
});

test("last week's roll still lists a student who has moved class, and its teacher can correct it", async () => {
  const { school, teacher, group, studentId } = at;
  const date = '2027-01-13';
  const stays = await school.addStudent({ class: group.name });
  await send(teacher, mark('sick', { date }), mark('absent', { date, studentId: stays.id }));
  await at.admin.updateStudent({ studentId, class: 'IX-Z' });

  school.clock.advance(MINUTE_MS);
  const { students } = await at.colleague.getRollSheet({ ...group, date });
  const again = students.map(({ id }) => mark('present', { date, studentId: id }));
  expect(await send(at.colleague, ...again)).toEqual({ changed: 2 });
  expect(await calendar()).toMatchObject([{ date, status: 'present', class: group.name }]);

  expect((await teacher.getRollSheet(group)).students).toMatchObject([{ id: stays.id }]);
  expect(await refusal(send(teacher, ...again, mark('present')))).toMatchObject({
    code: 'not_found',
    studentId,
  });
});

test('a roll that is sent twice is stored once', async () => {
  const roll = mark('absent');
  expect(await send(at.teacher, roll)).toEqual({ changed: 1 });
  at.school.clock.advance(HOUR_MS);
  expect(await send(at.teacher, roll)).toEqual({ changed: 0 });
  expect((await at.guardian.listTimeline({ studentId: at.studentId })).items).toMatchObject([
    { status: 'absent', at: TEST_NOW },
  ]);
});

test('an absence that is corrected to present leaves the timeline', async () => {
  await send(at.teacher, mark('absent', { markedAt: minutesAgo(1) }));
  await send(at.teacher, mark('present'));
  expect((await at.guardian.listTimeline({ studentId: at.studentId })).items).toEqual([]);
});

test.each([
  ['date', '2027-01-21', 'in_future'],
  ['date', '2026-02-30', 'bad_date'],
  ['session', 'tahajud', 'not_a_choice'],
  ['status', 'late', 'not_a_choice'],
])('a roll with %s %s is refused whole', async (field, value, code) => {
  const { fields } = await refusal(
    send(at.teacher, mark('present', { session: 'madrasah' }), mark('present', { [field]: value })),
  );
  expect(fields).toEqual({ [`marks.1.${field}`]: { code } });
  expect(await calendar()).toEqual([]);
});

test('only its author or an admin removes a mark', async () => {
  const key = { studentId: at.studentId, date: '2027-01-20', session: 'subuh' };
  await send(at.teacher, mark('absent'), mark('absent', { session: 'madrasah' }));
  expect((await refusal(at.colleague.removeMark(key))).code).toBe('not_author');
  expect(await calendar()).toHaveLength(2);
  await at.teacher.removeMark(key);
  await at.admin.removeMark({ ...key, session: 'madrasah' });
  expect(await calendar()).toEqual([]);
});

test('a removal outvotes an earlier tap that is uploaded later, but not a later tap', async () => {
  await send(at.teacher, mark('absent', { markedAt: minutesAgo(9) }));
  await at.teacher.removeMark({ studentId: at.studentId, date: '2027-01-20', session: 'subuh' });
  await send(at.colleague, mark('absent', { markedAt: minutesAgo(5) }));
  expect(await calendar()).toEqual([]);
  await send(at.colleague, mark('sick'));
  expect(await calendar()).toMatchObject([{ status: 'sick' }]);
});

test('an upload takes up to 1,000 marks, new or corrected', async () => {
  const days = (count, status) =>
    Array.from({ length: count }, (_, ago) => mark(status, { date: shiftDate('2027-01-20', -ago) }));
  for (const status of ['absent', 'sick'])
    expect(await send(at.teacher, ...days(1000, status))).toEqual({ changed: 1000 });
  expect((await refusal(send(at.teacher, ...days(1001, 'present')))).fields).toEqual({
    marks: { code: 'too_many', limit: 1000 },
  });
});

test('a roll is logged as one entry, with one more for each absence, correction and removal', async () => {
  const { school, teacher, admin, group, studentId } = at;
  const [second, third] = [
    await school.addStudent({ class: group.name }),
    await school.addStudent({ class: group.name }),
  ];
  await send(
    teacher,
    mark('present'),
    mark('present', { studentId: second.id }),
    mark('absent', { studentId: third.id }),
  );
  school.clock.advance(MINUTE_MS);
  await send(teacher, mark('present', { studentId: third.id }));
  await teacher.removeMark({ studentId, date: '2027-01-20', session: 'subuh' });
  school.clock.advance(MINUTE_MS);
  await send(teacher, mark('present'));

  const { items } = await admin.listAudit({ actorId: teacher.id });
  expect(items.reverse().map((line) => [line.action, line.studentId, JSON.parse(line.detail)])).toEqual([
    ['attendance.taken', null, { date: '2027-01-20', session: expect.stringMatching(/Subuh/), present: 2 }],
    ['attendance.added', third.id, { to: 'absent' }],
    ['attendance.corrected', third.id, { from: 'absent', to: 'present' }],
    ['attendance.removed', studentId, { from: 'present' }],
    ['attendance.added', studentId, { to: 'present' }],
  ]);
});

test('correcting one absence leaves the same roll on the timeline of another student', async () => {
  const other = await at.school.addStudent({ class: at.group.name });
  const theirs = (status, fields) => mark(status, { studentId: other.id, ...fields });
  const madrasah = { session: 'madrasah' };
  await send(
    at.teacher,
    mark('absent'),
    mark('absent', madrasah),
    theirs('absent'),
    theirs('absent', madrasah),
  );
  await send(at.teacher, mark('present'), theirs('present', madrasah));
  const sessionsOf = async (studentId) =>
    (await at.admin.listTimeline({ studentId })).items.flatMap(({ session }) => session ?? []);
  expect([await sessionsOf(at.studentId), await sessionsOf(other.id)]).toEqual([['madrasah'], ['subuh']]);
});

test('first marks that arrive together, by one teacher for several students, are all stored', async () => {
  const students = [];
  while (students.length < 5) students.push(await at.school.addStudent({ class: at.group.name }));
  await Promise.all(students.map(({ id }) => send(at.teacher, mark('sick', { studentId: id }))));
  expect((await at.teacher.getRollSheet(at.group)).marks).toMatchObject(
    students.map(({ id }) => ({ studentId: id, recordedBy: at.teacher.id })),
  );
});

test('a mark keeps its class when the student is withdrawn that day', async () => {
  await send(at.teacher, mark('present'));
  await at.admin.updateStudent({ studentId: at.studentId, status: 'withdrawn' });
  expect(await calendar()).toMatchObject([{ class: at.group.name }]);
});
