import { expect, test } from 'vitest';
import { refusal } from '../../../../test';
import { csvUpload } from '../../../../test/documents';
import { staffedSchool } from '../../../../test/staffed';

const at = staffedSchool();
const save = (user, score, fields) =>
  user.saveGrades({ subject: 'Fikih', scores: [{ studentId: at.studentId, score }], ...fields });
const grades = async () => (await at.guardian.listGrades({ studentId: at.studentId })).items;

test("a grade entered in February 2027 shows under that school year's second term", async () => {
  at.school.clock.set('2027-02-10T03:00:00Z');
  await save(at.teacher, 85.5);
  expect((await at.guardian.getProfile({ studentId: at.studentId })).academic).toMatchObject([
    { term: '2026/2027-2', class: at.group.name, scores: [{ subject: 'Fikih', score: 85.5 }] },
  ]);
});

test('a student has one grade per subject and term, however the subject is typed', async () => {
  await Promise.all([save(at.teacher, 70), save(at.teacher, 71)]);
  await save(at.teacher, 74.99, { subject: ' fikih ' });
  await save(at.teacher, 0, { term: '2026/2027-1' });
  expect(await grades()).toMatchObject([
    { term: '2026/2027-2', subject: 'Fikih', score: 74.99 },
    { term: '2026/2027-1', score: 0 },
  ]);
});

test.each([
  [101, 'too_large'],
  [-1, 'too_small'],
  [85.555, 'too_precise'],
  ['baik', 'not_a_number'],
])('a score of %s is refused', async (score, code) => {
  expect((await refusal(save(at.teacher, score))).fields).toMatchObject({ 'scores.0.score': { code } });
  expect(await grades()).toEqual([]);
});

test('a term that has not begun is refused', async () => {
  expect((await refusal(save(at.teacher, 80, { term: '2027/2028-1' }))).fields).toEqual({
    term: { code: 'in_future' },
  });
});

test('only its author or an admin changes a grade', async () => {
  await save(at.teacher, 80);
  for (const score of [90, null]) expect((await refusal(save(at.colleague, score))).code).toBe('not_author');
  expect((await save(at.colleague, 80)).changed).toBe(0);
  await save(at.admin, 82);
  expect(await grades()).toMatchObject([{ score: 82, teacherId: at.teacher.id }]);
  await save(at.teacher, null);
  expect(await at.guardian.getProfile({ studentId: at.studentId })).toMatchObject({
    academic: [],
    timeline: { items: [] },
  });
});

test("the score sheet holds the group's enrolled students with that subject's scores", async () => {
  await at.school.addStudent({ name: 'Bilal', class: at.group.name });
  await at.school.addStudent({ name: 'Alumnus', class: at.group.name, status: 'graduated' });
  await save(at.teacher, 85.5);
  await save(at.teacher, 60, { subject: 'Nahwu' });
  await save(at.teacher, 61, { term: '2026/2027-1' });
  expect(
    (await at.colleague.getScoreSheet({ ...at.group, subject: 'fikih', term: '2026/2027-2' })).items,
  ).toMatchObject([
    { student: { id: at.studentId }, score: 85.5, teacherId: at.teacher.id },
    { student: { name: 'Bilal' }, score: null, teacherId: null },
  ]);
});

test("a late grade joins the class of that term's other grades, after the student has moved up", async () => {
  const term = '2026/2027-1';
  await save(at.teacher, 80, { term });
  await at.admin.updateStudent({ studentId: at.studentId, class: 'IX-Z' });
  await save(at.admin, 90, { term, subject: 'Akidah' });
  const { academic } = await at.guardian.getProfile({ studentId: at.studentId });
  expect(academic).toMatchObject([{ term, class: at.group.name }]);
});

test("a term that has not begun can't be graded through an import either", async () => {
  const ledger = csvUpload('NIS,Fikih', `${at.student.studentNo},80`);
  expect((await refusal(at.teacher.importGrades({ term: '2027/2028-1' }, ledger))).fields).toEqual({
    term: { code: 'in_future' },
  });
});
