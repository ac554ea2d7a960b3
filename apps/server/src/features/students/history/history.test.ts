import { expect, test } from 'vitest';
import { refusal, testSchool } from '../../../../test';
import { csvUpload, pdfText } from '../../../../test/documents';

const [odd, even] = ['2026/2027-1', '2026/2027-2'];
const inClass = (name) => ({ kind: 'class', name });
const namesOf = (students) => students.map(({ name }) => name);

/** VII-A, VIII-A and IX-A, each with one student and its lead. */
async function threeClasses() {
  const school = await testSchool({ settings: { subjects: ['Fiqih', 'Nahwu'] } });
  const at = { school, admin: await school.addUser({ roles: ['admin'] }), leads: {} };
  for (const [name, className] of Object.entries({ ahmad: 'VII-A', bilal: 'VIII-A', daffa: 'IX-A' })) {
    at[name] = (await school.addStudent({ name, class: className })).id;
    at.leads[className] = await school.addUser({ roles: ['teacher'], teaches: [className] });
  }
  const goTo = (date) => school.clock.set(`${date}T03:00:00Z`);
  const grade = (user, studentId, score, term = even, subject = 'Fiqih') =>
    user.saveGrades({ subject, term, scores: [{ studentId, score }] });
  const mark = (user, studentId, date, status = 'absent') =>
    user.markAttendance({
      marks: [{ studentId, date, session: 'madrasah', status, markedAt: school.clock.now() }],
    });
  const card = async (studentId, term = even) => {
    const { id, isNew } = await at.admin.publishReportCard({ studentId, term });
    return { isNew, text: await pdfText(await at.admin.getReportFile({ id })) };
  };
  async function moveUp() {
    await at.admin.graduateClass({ class: 'IX-A' });
    await at.admin.moveClass({ from: 'VIII-A', to: 'IX-A' });
    await at.admin.moveClass({ from: 'VII-A', to: 'VIII-A' });
    await at.admin.addStudent({ studentNo: '27001', name: 'newcomer', class: 'VII-A' });
  }
  return { ...at, goTo, grade, mark, card, moveUp };
}

test.each(['2027-02-10', '2027-06-25', '2027-07-01', '2027-07-12'])(
  'classes that move up on %s leave last year as it was',
  async (day) => {
    const { admin, leads, ahmad, daffa, goTo, grade, mark, card, moveUp } = await threeClasses();
    await grade(leads['VII-A'], ahmad, 77);
    await grade(leads['IX-A'], daffa, 90);
    await mark(leads['VII-A'], ahmad, '2027-01-19');
    await card(ahmad);
    goTo(day);
    await moveUp();
    goTo('2027-07-20');

    expect((await card(ahmad)).isNew).toBe(false);
    await grade(leads['VII-A'], ahmad, 80, even, 'Nahwu');
    expect((await card(ahmad)).text).toMatch(/Kelas\s+VII-A/);
    const sheet = await leads['VII-A'].getScoreSheet({ ...inClass('VII-A'), term: even, subject: 'Fiqih' });
    expect(sheet.items).toMatchObject([{ student: { id: ahmad, class: 'VII-A' }, score: 77 }]);
    expect(namesOf((await admin.getRollSheet({ ...inClass('VII-A'), date: '2027-01-19' })).students)).toEqual(
      ['ahmad'],
    );
    expect(namesOf((await admin.listCardStatuses({ term: even, class: 'IX-A' })).items)).toEqual(['daffa']);
    expect((await admin.startReportRun({ term: even })).total).toBe(3);

    expect(namesOf((await leads['VII-A'].getRollSheet(inClass('VII-A'))).students)).toEqual(['newcomer']);
    expect(namesOf((await leads['VIII-A'].getRollSheet(inClass('VIII-A'))).students)).toEqual(['ahmad']);
    expect((await refusal(leads['VII-A'].getProfile({ studentId: ahmad }))).httpStatus).toBe(404);
  },
);

test("a higher pass mark leaves earlier terms' verdicts and cards alone", async () => {
  const { admin, ahmad, grade, card } = await threeClasses();
  for (const term of [odd, even]) await grade(admin, ahmad, 77, term);
  await card(ahmad, odd);
  await admin.updateSchool({ passMark: 80 });

  expect((await admin.getProfile({ studentId: ahmad })).academic).toMatchObject([
    { term: even, passMark: 80, scores: [{ passMark: 80 }] },
    { term: odd, passMark: 75, scores: [{ passMark: 75 }] },
  ]);
  expect((await card(ahmad, odd)).isNew).toBe(false);
  expect((await card(ahmad, even)).text).toContain('Belum tuntas');
});

test('a newcomer is on no roll and no bill before his first day', async () => {
  const { admin, leads, ahmad, goTo, mark } = await threeClasses();
  await mark(admin, ahmad, '2027-01-19');
  const today = await admin.addStudent({ studentNo: '1', name: 'today', class: 'VII-A' });
  const july = await admin.addStudent({
    studentNo: '2',
    name: 'july',
    class: 'VII-A',
    firstDay: '2027-07-01',
  });
  const billed = async (period) =>
    (await admin.previewBills({ period, amount: 100_000, dueDate: `${period}-10`, class: 'VII-A' })).count;
  const roll = async () => namesOf((await leads['VII-A'].getRollSheet(inClass('VII-A'))).students);

  expect((await refusal(mark(leads['VII-A'], today.id, '2027-01-19'))).code).toBe('not_enrolled_then');
  expect((await refusal(mark(admin, july.id, '2027-01-20'))).code).toBe('not_enrolled_then');
  expect([await billed('2026-12'), await billed('2027-02'), await billed('2027-07')]).toEqual([1, 2, 3]);
  expect(await roll()).toEqual(['ahmad', 'today']);
  expect(await admin.getStudent({ studentId: july.id })).toMatchObject({
    status: 'incoming',
    class: 'VII-A',
  });

  goTo('2027-07-01');
  expect(await roll()).toEqual(['ahmad', 'july', 'today']);
  expect((await admin.getStudent({ studentId: july.id })).status).toBe('active');
  goTo('2027-01-21');
  expect((await admin.getStudent({ studentId: july.id })).status).toBe('incoming');
});

test('an author reads and corrects her own records after the student has moved on, and sees nothing newer', async () => {
  const { admin, leads, ahmad: studentId, goTo, grade, mark } = await threeClasses();
  const [former, next] = [leads['VII-A'], leads['VIII-A']];
  const note = await former.addMentoringNote({ studentId, date: '2027-01-19', note: 'Rindu rumah' });
  await mark(former, studentId, '2027-01-19');
  await grade(former, studentId, 70, odd);
  await admin.updateStudent({ studentId, class: 'VIII-A' });
  await admin.updateUser({ id: former.id, groups: [] });
  goTo('2027-01-25');
  await mark(next, studentId, '2027-01-22');

  await former.correctMentoringNote({ ...note, studentId, date: '2027-01-19', note: 'Sudah betah' });
  expect((await former.listMentoringNotes()).items).toMatchObject([
    { note: 'Sudah betah', studentClass: 'VII-A' },
  ]);
  expect(await mark(former, studentId, '2027-01-19', 'sick')).toEqual({ changed: 1 });
  expect((await grade(former, studentId, 72, odd)).changed).toBe(1);
  const newer = [
    former.getProfile({ studentId }),
    mark(former, studentId, '2027-01-22', 'present'),
    former.removeMark({ studentId, date: '2027-01-22', session: 'madrasah' }),
    grade(former, studentId, 50, even),
  ];
  for (const { httpStatus } of await Promise.all(newer.map(refusal))) expect(httpStatus).toBe(404);
});

test('a respelt subject stays one subject, and a replaced one keeps its grades', async () => {
  const { admin, ahmad, grade } = await threeClasses();
  await grade(admin, ahmad, 70);
  await grade(admin, ahmad, 60, even, 'Nahwu');
  await admin.updateSchool({ subjects: ['Fikih', 'Fisika'] });
  await grade(admin, ahmad, 80, even, 'Fikih');
  await grade(admin, ahmad, 82, even, 'fiqih');

  const { academic, timeline } = await admin.getProfile({ studentId: ahmad });
  expect(academic[0].scores).toMatchObject([
    { subject: 'Fikih', score: 82 },
    { subject: 'Nahwu', score: 60 },
  ]);
  expect(timeline.items.map(({ title }) => title).sort()).toEqual(['Fikih', 'Nahwu']);
  expect((await admin.getMe()).school.subjects).toEqual(['Fikih', 'Fisika']);
});

test("a teacher grades only her subjects, and only the class's lead writes the homeroom note", async () => {
  const { school, admin, leads, ahmad: studentId, grade } = await threeClasses();
  await admin.updateStudent({ studentId, halaqah: 'Halaqah 1', room: 'Kamar 3' });
  const [fiqih] = (await admin.getMe()).school.curriculum;
  async function hire(group) {
    const user = await school.addUser({ roles: ['teacher'] });
    await admin.updateUser({ id: user.id, groups: [group] });
    return user;
  }
  const subjectTeacher = await hire({ ...inClass('VII-A'), role: 'teacher', subjectIds: [fiqih.id] });
  const halaqahTeacher = await hire({ kind: 'halaqah', name: 'Halaqah 1' });
  const musyrif = await hire({ kind: 'room', name: 'Kamar 3' });

  expect((await grade(subjectTeacher, studentId, 80)).changed).toBe(1);
  for (const user of [subjectTeacher, musyrif])
    expect((await refusal(grade(user, studentId, 80, even, 'Nahwu'))).code).toBe('not_your_subject');
  const note = { studentId, term: even, note: 'Rajin' };
  for (const user of [subjectTeacher, halaqahTeacher, musyrif])
    expect((await refusal(user.saveHomeroomNote(note))).code).toBe('not_the_lead');
  await leads['VII-A'].saveHomeroomNote(note);
});

test('a musyrif takes the roll of his room, and sees none of its classes', async () => {
  const { school, admin, ahmad, bilal, daffa, mark } = await threeClasses();
  for (const studentId of [ahmad, daffa]) await admin.updateStudent({ studentId, room: 'Kamar 3' });
  const musyrif = await school.addUser({ roles: ['teacher'] });
  const room = { kind: 'room', name: 'Kamar 3' };
  await admin.updateUser({ id: musyrif.id, groups: [room] });

  expect((await musyrif.listGroups()).items).toMatchObject([{ ...room, size: 2 }]);
  expect(namesOf((await musyrif.getRollSheet(room)).students)).toEqual(['ahmad', 'daffa']);
  expect(await mark(musyrif, daffa, '2027-01-20')).toEqual({ changed: 1 });
  expect((await refusal(mark(musyrif, bilal, '2027-01-20'))).httpStatus).toBe(404);
});

test('a graduate who returns to class X keeps his history, and classes sort by level', async () => {
  const { admin, daffa, goTo, grade } = await threeClasses();
  await grade(admin, daffa, 90);
  await admin.graduateClass({ class: 'IX-A' });
  goTo('2027-07-12');
  await admin.updateStudent({ studentId: daffa, status: 'active', class: 'X-A' });
  await admin.importStudents({}, csvUpload('NIS,Nama,Kelas', '9,Umar,IX-B'));

  expect((await admin.getProfile({ studentId: daffa })).academic).toMatchObject([{ class: 'IX-A' }]);
  expect((await admin.getRollSheet({ ...inClass('X-A'), date: '2027-07-11' })).students).toEqual([]);
  expect(namesOf((await admin.listGroups()).items)).toEqual(['VII-A', 'VIII-A', 'IX-B', 'X-A']);
});
