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
