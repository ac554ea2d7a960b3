import { expect, test } from 'vitest';
import { refusal, testSchool } from '../../../../test';
import { csvUpload } from '../../../../test/documents';
import { staffedSchool } from '../../../../test/staffed';

const term = '2026/2027-2';
const at = staffedSchool();
const heading = { subject: 'Fikih', term, kind: 'daily', title: 'UH 1', date: '2027-01-11' };
const assess = (score, { comment, ...fields } = {}, user = at.teacher) =>
  user.saveAssessment({ ...heading, scores: [{ studentId: at.studentId, score, comment }], ...fields });
const profile = () => at.guardian.getProfile({ studentId: at.studentId });
const grades = async () => (await at.guardian.listGrades({ studentId: at.studentId })).items;
const sheet = async (user = at.teacher) =>
  (await user.getScoreSheet({ ...at.group, subject: 'Fikih', term })).items;
const record = async () =>
  at.guardian.getSubjectRecord({ studentId: at.studentId, term, subjectId: (await grades())[0].subjectId });

const teacherName = async () => (await at.teacher.getMe({})).name;

async function assessUpToMidterm() {
  await assess(55);
  await assess(90, { title: 'UH 2', date: '2027-01-13', comment: 'Jauh lebih teliti.' });
  await assess(80, { kind: 'midterm', title: 'UTS', date: '2027-01-15' });
}
const assessFinal = () => assess(70, { kind: 'final', title: 'UAS', date: '2027-01-18' });

test('a grade is so far until the final, kept from release 0.1.0 until then, and gives way to an entered one', async () => {
  await assessUpToMidterm();
  expect(await profile()).toMatchObject({
    academic: [],
    academicSoFar: [{ term, class: at.group.name, scores: [{ subject: 'Fikih', score: 75, isSoFar: true }] }],
    latestComment: { title: 'UH 2', comment: 'Jauh lebih teliti.', teacherName: await teacherName() },
  });
  expect(await grades()).toMatchObject([{ score: 75, isSoFar: true }]);
  expect(await sheet()).toMatchObject([{ score: null, computed: { score: 75, isSoFar: true } }]);

  await assessFinal();
  expect(await profile()).toMatchObject({ academic: [{ scores: [{ score: 73.75 }] }], academicSoFar: [] });
  expect(await record()).toMatchObject({
    assessments: [{ title: 'UAS' }, { title: 'UTS' }, { score: 90 }, { score: 55, comment: '' }],
    teachers: [await teacherName()],
    isEntered: false,
  });

  await at.teacher.saveGrades({ subject: 'Fikih', scores: [{ studentId: at.studentId, score: 76 }] });
  expect(await grades()).toMatchObject([{ score: 76 }]);
  expect((await record()).isEntered).toBe(true);
});

test("weights are one term's own", async () => {
  const past = '2024/2025-1';
  for (const each of [past, term]) {
    await assess(60, { term: each });
    await assess(90, { term: each, kind: 'final', title: 'UAS' });
  }
  await at.admin.setWeights({ term: past, daily: 1, midterm: 0, final: 2 });
  expect((await profile()).academic.map(({ scores }) => scores[0].score)).toEqual([70, 80]);
  expect(
    (await refusal(at.admin.setWeights({ term, daily: 0, midterm: 0, final: 0 }))).fields,
  ).toHaveProperty('daily');

  const first = await at.guardian.listGrades({ studentId: at.studentId, limit: 1 });
  const second = await at.guardian.listGrades({
    studentId: at.studentId,
    limit: 1,
    cursor: first.nextCursor,
  });
  expect([first, second]).toMatchObject([
    { items: [{ term }] },
    { items: [{ term: past }], nextCursor: null },
  ]);
});

test('an assessment is safe to send again, and can be corrected, renamed and removed', async () => {
  await Promise.all([assess(55, { comment: 'Ulangi bab 2.' }), assess(55, { comment: 'Ulangi bab 2.' })]);
  expect((await assess(55)).changed).toBe(0);
  await assess(65, { title: 'uh1' });
  const renamed = { formerTitle: 'UH 1', title: 'Bab Wudu', date: '2027-01-12' };
  await assess(65, renamed);
  expect((await assess(65, renamed)).changed).toBe(0);
  expect((await record()).assessments).toMatchObject([
    { title: 'Bab Wudu', date: '2027-01-12', score: 65, comment: 'Ulangi bab 2.' },
  ]);

  await assess(70, { title: 'UH 2' });
  expect((await refusal(assess(70, { ...renamed, formerTitle: 'UH 2' }))).fields).toEqual({
    title: { code: 'repeated' },
  });
  for (const title of ['UH 2', 'Bab Wudu']) await assess(null, { title });
  expect(await profile()).toMatchObject({ academic: [], academicSoFar: [], timeline: { items: [] } });
});

test("the timeline has one line for a subject's assessments, the latest", async () => {
  await assessUpToMidterm();
  await assess(60);
  expect((await profile()).timeline.items).toMatchObject([
    { title: 'Fikih · UTS', score: 80, date: '2027-01-15' },
  ]);
});

test('only a teacher of the student and subject enters a score, and only its author or an admin changes it', async () => {
  const stranger = await at.school.addUser({ roles: ['teacher'] });
  expect((await refusal(assess(80, {}, stranger))).code).toBe('not_found');
  expect((await refusal(assess(80, { date: '2027-01-21' }))).fields).toEqual({ date: { code: 'in_future' } });
  await assess(80);
  for (const score of [90, null])
    expect((await refusal(assess(score, {}, at.colleague))).code).toBe('not_author');
  await assess(82, {}, at.admin);
  expect(await sheet()).toMatchObject([{ assessments: [{ score: 82, teacherId: at.teacher.id }] }]);
});

test('an author corrects her score after the student has moved on, and sees nothing newer', async () => {
  await assess(80);
  at.school.clock.set('2027-01-22T03:00:00Z');
  await at.admin.updateStudent({ studentId: at.studentId, class: 'Pindahan' });
  await assess(40, { title: 'UH 2' }, at.admin);
  await assess(85);
  const [line] = await sheet();
  expect(line).toMatchObject({ hasMovedOn: true, assessments: [{ title: 'UH 1', score: 85 }] });
  expect(line.computed).toBeUndefined();
});

test.each(['saveGrades', 'saveAssessment'])(
  '%s skips the one score that a colleague saved meanwhile',
  async (call) => {
    const bilal = await at.school.addStudent({ name: 'Bilal', class: at.group.name });
    const save = (user, scores) =>
      user[call]({ ...(call === 'saveGrades' ? { subject: 'Fikih' } : heading), scores });
    await save(at.colleague, [{ studentId: bilal.id, score: 60 }]);
    const typed = [at.studentId, bilal.id].map((studentId) => ({ studentId, score: 88, was: null }));
    expect(await save(at.teacher, typed)).toMatchObject({ changed: 1, skipped: [bilal.id] });
    expect(await save(at.teacher, typed)).toMatchObject({ changed: 0, skipped: [bilal.id] });
    expect((await sheet()).map(({ score, computed }) => score ?? computed.score)).toEqual([88, 60]);
  },
);

test('a ledger that comes back freezes no grade, even after a newer test', async () => {
  const ledger = async () => ({ file: await at.teacher.exportGrades({ term, class: at.group.name }) });
  const nothing = { added: 0, changed: 0, wrong: 0 };
  await assessUpToMidterm();
  await assess(90, { subject: 'Nahwu', kind: 'final' });
  const early = await ledger();
  await assessFinal();
  expect(await at.teacher.importGrades({ term }, early)).toMatchObject({ ...nothing, unchanged: 1 });
  expect(await at.teacher.importGrades({ term }, await ledger())).toMatchObject({ ...nothing, unchanged: 2 });
  await assess(80, { kind: 'final', title: 'UAS' });
  expect((await grades()).find(({ subject }) => subject === 'Fikih').score).toBe(76.25);

  await at.teacher.importGrades({ term }, csvUpload('NIS,Fikih', `${at.student.studentNo},78`));
  expect((await grades()).find(({ subject }) => subject === 'Fikih').score).toBe(78);
});

test('a merge keeps both scores of one title', async () => {
  await assess(60, { subject: 'MTK' });
  await assess(80, { subject: 'Ilmu Hitung' });
  const idOf = async (name) => (await grades()).find(({ subject }) => subject === name).subjectId;
  const pair = { id: await idOf('MTK'), intoId: await idOf('Ilmu Hitung') };
  expect((await at.admin.previewSubjectMerge(pair)).grades).toBe(1);
  await at.admin.mergeSubject(pair);
  expect(await grades()).toMatchObject([{ subject: 'Ilmu Hitung', score: 70 }]);
  expect((await record()).assessments.map(({ title }) => title).sort()).toEqual(['UH 1', 'UH 1 (2)']);
  expect((await profile()).timeline.items).toMatchObject([{ title: 'Ilmu Hitung · UH 1' }]);
});

test('a score keeps its student from being removed, and its term from starting later', async () => {
  await assess(80);
  const remove = () => at.admin.removeStudent({ studentId: at.studentId });
  expect((await refusal(remove())).code).toBe('student_has_records');
  await assess(null);
  await remove();

  const school = await testSchool();
  const [admin, { id: studentId }] = [await school.addUser({ roles: ['admin'] }), await school.addStudent()];
  await admin.saveAssessment({ ...heading, scores: [{ studentId, score: 80 }] });
  expect((await refusal(admin.moveTerm({ term, first: '2027-01-25' }))).code).toBe('term_has_grades');
});
