import { expect, test } from 'vitest';
import { refusal } from '../../../../test';
import { staffedSchool } from '../../../../test/staffed';

const at = staffedSchool();
const recitation = (surah, fromVerse, toVerse, fields) => ({
  studentId: at.studentId,
  surah,
  fromVerse,
  toVerse,
  grade: 'A',
  date: '2027-01-20',
  ...fields,
});
const recite = (...passage) => at.teacher.addRecitation(recitation(...passage));
const progress = () => at.guardian.getMemorisation({ studentId: at.studentId });
const history = async () => (await at.guardian.listRecitations({ studentId: at.studentId })).items;

test('2:141 counts for Juz 1 and 2:142 for Juz 2, each once', async () => {
  await recite(2, 141, 141);
  expect((await progress()).juz).toBeCloseTo(1 / 148, 10);
  await Promise.all([recite(2, 142, 142), recite(2, 142, 142), recite(2, 141, 142)]);
  expect(await progress()).toMatchObject({ verses: 2, juz: expect.closeTo(1 / 148 + 1 / 111, 10) });
});

test('a repeat, a review and a reading add nothing to what is memorised', async () => {
  for (const fields of [{ grade: 'repeat' }, { kind: 'review' }, { kind: 'reading' }])
    await recite(78, 1, 10, fields);
  expect(await history()).toHaveLength(3);
  expect((await progress()).verses).toBe(0);
});

test('a juz that was already known counts whole, until it is taken back', async () => {
  await recite(78, 1, 10);
  await at.teacher.setKnownJuz({ studentId: at.studentId, juz: [30, 30] });
  expect(await progress()).toMatchObject({ juz: 1, verses: 564, knownJuz: [30] });
  await at.teacher.setKnownJuz({ studentId: at.studentId, juz: [] });
  expect((await progress()).verses).toBe(10);
});

test("a recitation that is sent again under the sender's id is stored once", async () => {
  const fields = { id: 'chosen-on-the-phone' };
  await Promise.all([recite(78, 1, 5, fields), recite(78, 1, 5, fields)]);
  await recite(78, 1, 5, fields);
  expect(await history()).toMatchObject([fields]);
});

test.each([
  [[1, 1, 8], { toVerse: { code: 'past_surah_end', limit: 7 } }],
  [[1, 5, 4], { toVerse: { code: 'before_start' } }],
  [[78, 1, 7, { toSurah: 114 }], { toVerse: { code: 'past_surah_end', limit: 6 } }],
  [[78, 1, 7, { toSurah: 77 }], { toSurah: { code: 'before_start' } }],
  [[78, 1, 40, { isExam: true }], { toVerse: { code: 'not_whole_juz' } }],
  [[78, 1, 6, { toSurah: 114, isExam: true, kind: 'reading' }], { kind: { code: 'not_a_choice' } }],
  [[1, 0, 4], { fromVerse: { code: 'too_small', limit: 1 } }],
  [[115, 1, 1], { surah: { code: 'too_large', limit: 114 } }],
  [[1, 1, 7, { date: '2027-01-21' }], { date: { code: 'in_future' } }],
])('%j is refused', async (passage, fields) => {
  expect((await refusal(recite(...passage))).fields).toEqual(fields);
  expect(await history()).toEqual([]);
});

test('only its author or an admin changes a recitation, and the progress follows', async () => {
  const { id } = await recite(78, 1, 10);
  const key = { studentId: at.studentId, id };
  expect((await refusal(at.colleague.correctRecitation(recitation(78, 1, 4, key)))).code).toBe('not_author');
  expect((await refusal(at.colleague.removeRecitation(key))).code).toBe('not_author');
  await at.teacher.correctRecitation(recitation(78, 1, 4, key));
  expect((await progress()).verses).toBe(4);
  await at.admin.removeRecitation(key);
  expect((await progress()).verses).toBe(0);
});

test("the group's list holds each student's latest recitation of each kind", async () => {
  await at.school.addStudent({ name: 'Bilal', class: at.group.name });
  await recite(78, 6, 10);
  await recite(78, 11, 15, { grade: 'repeat' });
  await recite(78, 1, 5, { date: '2027-01-19' });
  await recite(1, 1, 7, { kind: 'reading' });
  const [ahmad, bilal] = (await at.teacher.listReciters(at.group)).items;
  expect(Object.fromEntries(ahmad.latest.map(({ kind, toVerse }) => [kind, toVerse]))).toEqual({
    memorisation: 15,
    reading: 7,
  });
  expect(ahmad.spans).toEqual([[5673, 5682]]);
  expect(bilal).toMatchObject({ student: { name: 'Bilal' }, latest: [], spans: [], knownJuz: [] });
});

test('Juz 30 is one entry, in the history and on the timeline, until it is corrected to one surah', async () => {
  const { id } = await recite(78, 1, 6, { toSurah: 114 });
  const shown = async () => {
    const { recitations, timeline } = await at.guardian.getProfile({ studentId: at.studentId });
    return [recitations.items[0].toSurah, timeline.items[0].toSurah];
  };
  expect(await progress()).toMatchObject({ juz: 1, verses: 564 });
  expect(await shown()).toEqual([114, 114]);
  await at.teacher.correctRecitation(recitation(78, 1, 6, { id }));
  expect((await progress()).verses).toBe(6);
  expect(await shown()).toEqual([undefined, undefined]);
});

test('an ordinary entry has only the fields that the form of 0.1.0 accepts', async () => {
  await recite(78, 1, 5, { toSurah: 78, comment: '', isExam: false });
  expect(
    Object.keys((await history())[0])
      .sort()
      .join(' '),
  ).toBe('date fromVerse grade id kind studentId surah teacherId toVerse');
});

test('a comment reaches the family, outlasts a correction that leaves it out, and can be cleared', async () => {
  const { id } = await recite(78, 1, 5, { grade: 'repeat', comment: 'Mad belum tepat' });
  await at.teacher.correctRecitation(recitation(78, 1, 6, { id }));
  expect(await history()).toMatchObject([{ toVerse: 6, comment: 'Mad belum tepat' }]);
  await at.teacher.correctRecitation(recitation(78, 1, 6, { id, comment: '' }));
  expect((await history())[0].comment).toBeUndefined();
});

test('each juz has its latest exam, and a passed one is known without counting as new', async () => {
  const exam = (surah, toSurah, toVerse, fields) =>
    recite(surah, 1, toVerse, { toSurah, isExam: true, ...fields });
  await exam(67, 114, 6, { grade: 'repeat', date: '2027-01-10' });
  expect((await progress()).verses).toBe(0);
  const { id } = await exam(78, 114, 6, { grade: 'B' });
  const { juz, exams, weeks } = await progress();
  expect([juz, weeks.at(-1).verses]).toEqual([1, 0]);
  expect(exams).toEqual([
    { juz: 29, date: '2027-01-10', grade: 'repeat' },
    { juz: 30, date: '2027-01-20', grade: 'B' },
  ]);
  expect((await history())[0]).toMatchObject({ kind: 'review', isExam: true });
  expect((await at.teacher.listReciters(at.group)).items).toMatchObject([{ exams, latest: [] }]);
  await at.teacher.removeRecitation({ studentId: at.studentId, id });
  expect(await progress()).toMatchObject({ juz: 0, exams: [{ juz: 29 }, { juz: 30, grade: 'repeat' }] });
});

test('each juz has its latest review, which is whole only if that day covered it', async () => {
  await recite(77, 1, 40, { toSurah: 78, kind: 'review', date: '2027-01-05' });
  await recite(78, 1, 46, { toSurah: 79, kind: 'review' });
  await recite(80, 1, 6, { toSurah: 114, kind: 'review' });
  await recite(1, 1, 7, { kind: 'reading' });
  expect((await progress()).reviews).toEqual([
    { juz: 29, date: '2027-01-05', isWhole: false },
    { juz: 30, date: '2027-01-20', isWhole: true },
  ]);
});

test('a deleted guardian is no longer named in a comment', async () => {
  const father = await at.school.addUser({ name: 'Hasan Basri', children: [at.student] });
  await recite(78, 1, 5, { comment: 'Disimak oleh Hasan Basri' });
  await father.requestDeletion();
  await at.admin.completeDeletion({ id: father.id });
  expect((await history())[0].comment).toMatch(/^Disimak oleh (?!.*(Hasan|Basri))/);
});
