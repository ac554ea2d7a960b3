import { expect, test } from 'vitest';
import { refusal, testSchool } from '../../../test';

const term = '2026/2027-2';
const seventh = { kind: 'class', name: 'VII-A' };
const namesOf = (items) => items.map(({ name }) => name);
const passage = { surah: 78, fromVerse: 1, toVerse: 5, grade: 'A' };

/** Ahmad and Bilal in VII-A, and Daffa in IX-A. */
async function classroom() {
  const school = await testSchool({ settings: { subjects: ['Fikih', 'Nahwu'] } });
  const at = { school, admin: await school.addUser({ roles: ['admin'] }) };
  for (const [name, className] of Object.entries({ ahmad: 'VII-A', bilal: 'VII-A', daffa: 'IX-A' }))
    at[name] = (await school.addStudent({ name, class: className })).id;
  return {
    ...at,
    teacher: await school.addUser({ roles: ['teacher'], teaches: ['VII-A'] }),
    next: await school.addUser({ roles: ['teacher'], teaches: ['IX-A', 'VII-B'] }),
    goTo: (date) => school.clock.set(`${date}T03:00:00Z`),
    async writeAbout(user, studentId, date, subject) {
      await user.addRecitation({ studentId, date, ...passage });
      await user.addActivity({ studentIds: [studentId], title: 'Pramuka', date });
      await user.saveGrades({ subject, scores: [{ studentId, score: 70 }] });
      const mark = { studentId, date, session: 'madrasah', status: 'absent', markedAt: school.clock.now() };
      await user.markAttendance({ marks: [mark] });
    },
  };
}

test('an author without a group finds her own entries about a former student, and no others', async () => {
  const { admin, teacher, next, ahmad: studentId, goTo, writeAbout } = await classroom();
  await writeAbout(teacher, studentId, '2027-01-20', 'Fikih');
  expect((await teacher.listFormerStudents()).items).toEqual([]);
  goTo('2027-01-22');
  await admin.updateStudent({ studentId, class: 'VII-B' });
  await admin.updateUser({ id: teacher.id, groups: [] });
  await writeAbout(next, studentId, '2027-01-22', 'Nahwu');

  expect((await teacher.listFormerStudents()).items).toEqual([
    { id: studentId, name: 'ahmad', studentNo: expect.any(String) },
  ]);
  const own = async (section) => (await teacher.listOwnEntries({ studentId, section })).items;
  expect(await own('attendance')).toMatchObject([{ mark: { date: '2027-01-20', status: 'absent' } }]);
  const earlier = {
    studentId,
    date: '2027-01-20',
    session: 'subuh',
    status: 'sick',
    markedAt: '2027-01-20T00:00:00Z',
  };
  await teacher.markAttendance({ marks: [earlier] });
  const page = (cursor) => teacher.listOwnEntries({ studentId, section: 'attendance', limit: 1, cursor });
  expect(await page((await page()).nextCursor)).toMatchObject({
    items: [{ mark: { session: 'madrasah' } }],
    nextCursor: null,
  });
  expect(await own('academic')).toMatchObject([{ grade: { subject: 'Fikih', term, score: 70 } }]);
  expect(await own('activities')).toMatchObject([{ activity: { date: '2027-01-20' } }]);
  const [{ recitation }] = await own('recitation');
  await teacher.correctRecitation({
    studentId,
    id: recitation.id,
    date: recitation.date,
    ...passage,
    grade: 'B',
  });
  expect(await own('recitation')).toMatchObject([{ recitation: { date: '2027-01-20', grade: 'B' } }]);

  await admin.setFlag({ key: 'recitation', enabled: false });
  expect((await refusal(own('recitation'))).code).toBe('feature_off');
});

test('a search finds a former student although no assignment is left to show it', async () => {
  const { admin, teacher, ahmad, writeAbout } = await classroom();
  await writeAbout(teacher, ahmad, '2027-01-20', 'Fikih');
  await admin.updateUser({ id: teacher.id, groups: [] });
  expect(namesOf((await teacher.listFormerStudents({ search: 'a' })).items)).toEqual(['ahmad']);
});

test('a recitation that waited while the student moved arrives once, and a later one is refused', async () => {
  const { admin, teacher, ahmad: studentId, daffa, goTo } = await classroom();
  const recite = (date, fields) => teacher.addRecitation({ studentId, date, ...passage, ...fields });
  goTo('2027-01-22');
  await admin.updateStudent({ studentId, class: 'VII-B' });
  goTo('2027-01-25');

  await recite('2027-01-21');
  for (let sent = 0; sent < 2; sent++) await recite('2027-01-22', { id: 'queued' });
  expect((await admin.listRecitations({ studentId })).items).toHaveLength(2);
  for (const late of [
    () => recite('2027-01-23', { id: 'late' }),
    () => recite('2027-01-21', { studentId: daffa }),
  ])
    expect((await refusal(late())).httpStatus).toBe(404);
});

test("an earlier day's roll and a term's score sheet tell nothing newer", async () => {
  const { admin, teacher, ahmad: studentId, goTo, writeAbout } = await classroom();
  await writeAbout(teacher, studentId, '2027-01-20', 'Fikih');
  goTo('2027-01-22');
  await admin.updateStudent({ studentId, class: 'VII-B', room: 'Kamar 3' });
  const period = { from: '2027-01-23T03:00:00Z', to: '2027-01-24T03:00:00Z' };
  const { id } = await admin.requestPermit({ studentId, reason: 'Pulang', collectedBy: 'Ibu', ...period });
  await admin.approvePermit({ studentId, id });
  await admin.updateStudent({ studentId, status: 'on_leave' });

  const then = { name: 'ahmad', class: 'VII-A', room: '', status: 'active' };
  expect(await teacher.getRollSheet({ ...seventh, date: '2027-01-20' })).toMatchObject({
    students: [then, { name: 'bilal' }],
    absences: [],
  });
  const sheet = await teacher.getScoreSheet({ ...seventh, term, subject: 'Fikih' });
  expect(sheet.items[0]).toMatchObject({ student: then, score: 70 });
});

test("today's roll sheet says who left lately and who is about to come", async () => {
  const { admin, teacher, ahmad, bilal } = await classroom();
  await admin.updateStudent({ studentId: ahmad, class: 'VII-B' });
  const umar = await admin.addStudent({
    studentNo: '9',
    name: 'umar',
    class: 'VII-A',
    firstDay: '2027-01-21',
  });

  const { students, otherDays } = await teacher.getRollSheet(seventh);
  const on = (date) =>
    otherDays.stays
      .flatMap(({ studentId, first, last }) => (first <= date && date <= last ? studentId : []))
      .sort();
  expect([namesOf(students), namesOf(otherDays.students).sort()]).toEqual([['bilal'], ['ahmad', 'umar']]);
  expect([on('2027-01-19'), on('2027-01-21')]).toEqual([[ahmad, bilal].sort(), [bilal, umar.id].sort()]);
});

test("score sheets are the term's groups, with the teacher's own subjects", async () => {
  const { admin, teacher, next, ahmad, daffa, goTo } = await classroom();
  const [, nahwu] = (await admin.getMe()).school.curriculum;
  await admin.updateStudent({ studentId: ahmad, room: 'Kamar 3' });
  const groups = [
    { ...seventh, role: 'teacher', subjectIds: [nahwu.id] },
    { kind: 'room', name: 'Kamar 3' },
  ];
  await admin.updateUser({ id: teacher.id, groups });
  await next.saveGrades({ subject: 'Fikih', scores: [{ studentId: daffa, score: 80 }] });
  goTo('2027-06-25');
  await admin.updateStudent({ studentId: daffa, status: 'graduated' });
  goTo('2027-07-20');
  await admin.updateSchool({ subjects: ['Nahwu'] });

  const sheets = async (user, asked = term) => (await user.listScoreSheets({ term: asked })).items;
  expect(await sheets(teacher)).toEqual([{ ...seventh, subjects: ['Nahwu'] }]);
  expect(await sheets(next)).toMatchObject([
    { name: 'IX-A', subjects: expect.arrayContaining(['Fikih', 'Nahwu']) },
  ]);
  expect(await sheets(next, '2027/2028-1')).toEqual([]);
  expect(namesOf(await sheets(admin))).toEqual(['VII-A', 'IX-A']);
});

test("a group's activity keeps the participant who moved on, for its author", async () => {
  const { school, admin, teacher, ahmad, bilal } = await classroom();
  await teacher.addActivity({ studentIds: [ahmad, bilal], title: 'Pramuka', date: '2027-01-19' });
  await admin.updateStudent({ studentId: ahmad, class: 'VII-B' });
  const colleague = await school.addUser({ roles: ['teacher'], teaches: ['VII-A'] });
  const count = async (user) => (await user.listGroupActivities(seventh)).items[0].records.length;
  expect([await count(teacher), await count(colleague)]).toEqual([2, 1]);
});

test('a journal tells a class from the diniyah class of the same name', async () => {
  const { admin, teacher, ahmad } = await classroom();
  await admin.updateStudent({ studentId: ahmad, diniyah: 'VII-A' });
  const add = () => teacher.addJournal({ class: 'VII-A (Kelas diniyah)', date: '2027-01-20', topic: 'Wudu' });
  expect((await refusal(add())).code).toBe('invalid_input');
  await admin.updateUser({ id: teacher.id, groups: [seventh, { kind: 'diniyah', name: 'VII-A' }] });
  await add();
  expect((await teacher.listJournals()).items).toMatchObject([{ class: 'VII-A (Kelas diniyah)' }]);
});

test('a first day that is put off takes the group away until then', async () => {
  const { admin, teacher, goTo } = await classroom();
  goTo('2027-01-22');
  await admin.updateUser({ id: teacher.id, groups: [{ ...seventh, from: '2027-02-01' }] });
  expect((await teacher.listGroups()).items).toEqual([]);
  goTo('2027-02-01');
  expect(namesOf((await teacher.listGroups()).items)).toEqual(['VII-A']);
});

test('taking a group away also ends the days before a planned change', async () => {
  const { admin, teacher, goTo } = await classroom();
  goTo('2027-01-22');
  await admin.updateUser({ id: teacher.id, groups: [{ ...seventh, role: 'teacher', from: '2027-02-01' }] });
  expect(namesOf((await teacher.listGroups()).items)).toEqual(['VII-A']);
  await admin.updateUser({ id: teacher.id, groups: [] });
  expect((await teacher.listGroups()).items).toEqual([]);
});
