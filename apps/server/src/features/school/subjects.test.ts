import { expect, test } from 'vitest';
import { familySchool, refusal } from '../../../test';
import { isRespelling } from './respelling';

const [lastYear, odd, even] = ['2025/2026-2', '2026/2027-1', '2026/2027-2'];

async function schoolWith(...subjects) {
  const at = await familySchool({ settings: { subjects } });
  const { admin, guardian, studentId } = at;
  const settings = async () => (await guardian.getMe()).school;
  return {
    ...at,
    settings,
    ids: (await settings()).curriculum.map(({ id }) => id),
    grade: (subject, term, score, id = studentId) =>
      admin.saveGrades({ subject, term, scores: [{ studentId: id, score }] }),
    /** Each term's lines, latest term first, as `subject score/pass mark`. */
    lines: async () =>
      (await guardian.getProfile({ studentId })).academic.map(({ scores }) =>
        scores.map(({ subject, score, passMark }) => `${subject} ${score}/${passMark}`).join(', '),
      ),
    logged: async (kind) =>
      (
        await at.school.db
          .selectFrom('audit')
          .select('action')
          .where('action', 'like', `${kind}.%`)
          .orderBy('id')
          .execute()
      ).map(({ action }) => action),
  };
}

test.each([
  ['Fiqih', 'Fikih', true],
  ['Fiqh', 'Fiqih', true],
  ['Hadits', 'Hadis', true],
  ['Al-Qur’an Hadith', "Al Qur'an Hadits", true],
  ['Ushul Fiqh', 'Usul Fikih', true],
  ['Shorof', 'Sharaf', true],
  ['Bahasa Arab I', 'Bahasa Arab II', false],
  ['Tahfiz 1', 'Tahfiz 11', false],
  ['Ilmu Kalam', 'Ilmu Qalam', false],
  ['Fikih', 'Ushul Fikih', false],
  ['Fikih', 'Fisika', false],
  ['Tarikh', 'Tari', false],
  ['IPA', 'IPS', false],
])('%s and %s are one name: %s', (one, other, isSame) => {
  expect(isRespelling(one, other)).toBe(isSame);
});

test('a typed list keeps the grades of a respelt subject, and gives none to a different one', async () => {
  const { admin, grade, lines } = await schoolWith('Hadits', 'Bahasa Arab I');
  await grade('Hadits', odd, 80);
  await grade('Bahasa Arab I', odd, 70);
  await admin.updateSchool({ subjects: ['Hadis', 'Bahasa Arab II'] });
  expect(await lines()).toEqual(['Hadis 80/75, Bahasa Arab I 70/75']);
});

test('a subject is renamed, respelt, moved, retired and brought back with its grades', async () => {
  const { admin, ids, settings, grade, lines, logged } = await schoolWith('Sejarah', 'Nahwu');
  const [id, nahwu] = ids;
  await grade('Sejarah', odd, 80);
  await grade('Nahwu', odd, 70);
  for (let sent = 0; sent < 2; sent++)
    await admin.updateSubject({
      id,
      name: 'SKI',
      section: 'diniyah',
      addSpellings: ['Tarikh'],
      beforeId: null,
    });
  await grade('tarikh', odd, 81);
  await grade('Sejarah', even, 90);
  expect(await lines()).toEqual(['SKI 90/75', 'Nahwu 70/75, SKI 81/75']);

  const taken = { code: 'subject_name_taken', subject: 'SKI' };
  expect(await refusal(admin.updateSubject({ id: nahwu, name: 'ski' }))).toMatchObject(taken);
  expect(await refusal(admin.updateSubject({ id: nahwu, addSpellings: ['Tarikh'] }))).toMatchObject(taken);
  expect(await refusal(admin.addSubjects({ names: ['Imla', 'Sejarah'] }))).toMatchObject(taken);

  await admin.updateSubject({ id, isRetired: true, removeSpellings: ['Tarikh'] });
  expect((await settings()).subjects).toEqual(['Nahwu']);
  expect(await lines()).toHaveLength(2);
  await admin.addSubjects({ names: ['SKI'] });
  expect((await settings()).curriculum[1]).toMatchObject({
    id,
    section: 'diniyah',
    spellings: ['Sejarah'],
    isRetired: false,
  });
  expect(await logged('subject')).toEqual([
    'subject.renamed',
    'subject.changed',
    'subject.retired',
    'subject.changed',
    'subject.restored',
  ]);
});

test("admins at once keep each other's subjects and pass marks, and cannot take one name twice", async () => {
  const { admin, ids, settings } = await schoolWith('A', 'B');
  await Promise.all([
    admin.addSubjects({ names: ['Imla', 'Khat'] }),
    admin.addSubjects({ names: ['Khat', 'Tajwid'] }),
    ...ids.map((id) => admin.setPassMarks({ term: even, subjects: [{ id, passMark: 60 }] })),
    Promise.allSettled(ids.map((id) => admin.updateSubject({ id, name: 'Fikih' }))),
  ]);
  const { subjects, passMarks } = await settings();
  expect(subjects.slice(2).sort()).toEqual(['Imla', 'Khat', 'Tajwid']);
  expect(subjects.filter((name) => name === 'Fikih')).toHaveLength(1);
  expect(passMarks).toEqual([{ from: '', passMark: 75, bySubject: { [ids[0]]: 60, [ids[1]]: 60 } }]);
});

test('a pass mark holds from the current term on, and a past term is corrected alone', async () => {
  const { school, admin, ids, settings, grade, lines, logged } = await schoolWith('Fikih', 'Nahwu');
  for (const term of [lastYear, odd, even])
    for (const subject of ['Fikih', 'Nahwu']) await grade(subject, term, 77);
  await admin.setPassMarks({ term: even, passMark: 80, subjects: [{ id: ids[1], passMark: 65 }] });
  for (let sent = 0; sent < 2; sent++) await admin.setPassMarks({ term: odd, passMark: 70 });
  const { fields } = await refusal(admin.setPassMarks({ term: '2027/2028-1', passMark: 1 }));
  expect(fields).toEqual({ term: { code: 'in_future' } });
  expect((await settings()).passMark).toBe(80);
  expect(await logged('pass_mark')).toHaveLength(3);

  school.clock.set('2027-08-01T03:00:00Z');
  await grade('Nahwu', '2027/2028-1', 77);
  await admin.setPassMarks({ term: even, subjects: [{ id: ids[1], passMark: null }] });
  expect(await lines()).toEqual([
    'Nahwu 77/65',
    'Fikih 77/80, Nahwu 77/80',
    'Fikih 77/70, Nahwu 77/70',
    'Fikih 77/75, Nahwu 77/75',
  ]);
});

test('grades, teachers, pass marks and the timeline follow a merge, which can be resent', async () => {
  const { admin, teacher, guardian, studentId, ids, settings, grade, lines, logged } = await schoolWith(
    'Fiqih',
    'Fikih',
  );
  const [id, intoId] = ids;
  await admin.updateUser({
    id: teacher.id,
    groups: [{ kind: 'class', name: 'VIII-A', subjectIds: [id] }],
  });
  await grade('Fiqih', odd, 72);
  await grade('Fikih', even, 85);
  await admin.setPassMarks({ term: odd, subjects: [{ id, passMark: 70 }] });
  expect(await admin.previewSubjectMerge({ id, intoId })).toMatchObject({ grades: 1, clashes: [] });
  for (let sent = 0; sent < 2; sent++)
    await admin.mergeSubject({ id, intoId }, { headers: { 'idempotency-key': 'merge' } });

  expect(await lines()).toEqual(['Fikih 85/75', 'Fikih 72/70']);
  expect((await guardian.listTimeline({ studentId })).items.map(({ title }) => title)).toEqual([
    'Fikih',
    'Fikih',
  ]);
  expect((await teacher.getMe()).groups).toMatchObject([{ subjectIds: [intoId] }]);
  await teacher.saveGrades({ subject: 'Fiqih', term: lastYear, scores: [{ studentId, score: 60 }] });
  expect((await settings()).curriculum).toMatchObject([{ id: intoId, spellings: ['Fiqih'] }]);
  expect(JSON.stringify(await settings())).not.toContain(id);
  expect(await logged('subject')).toEqual(['subject.merged']);
});

test.each([
  ['score', 60],
  ['intoScore', 90],
])('a student with both subjects is named, and keeps the %s only once that was seen', async (keep, kept) => {
  const { school, admin, guardian, studentId, ids, grade, lines } = await schoolWith('Fiqih', 'Fikih');
  const pair = { id: ids[0], intoId: ids[1] };
  await grade('Fiqih', odd, 60);
  await grade('Fikih', odd, 90);
  await grade('Fiqih', even, 70);
  await grade('Fikih', lastYear, 80);
  expect(await refusal(admin.mergeSubject(pair))).toMatchObject({
    code: 'grades_clash',
    students: 'Ahmad Fauzan',
  });
  const seen = await admin.previewSubjectMerge(pair);
  expect(seen.clashes).toMatchObject([{ studentId, term: odd, score: 60, intoScore: 90 }]);

  const { id: later } = await school.addStudent({ name: 'Bilal' });
  for (const subject of ['Fiqih', 'Fikih']) await grade(subject, odd, 50, later);
  const stale = await refusal(admin.mergeSubject({ ...pair, keep, clashTag: seen.clashTag }));
  expect(stale.students).toBe('Ahmad Fauzan, Bilal');

  await admin.mergeSubject({ ...pair, keep, clashTag: (await admin.previewSubjectMerge(pair)).clashTag });
  expect(await lines()).toEqual(['Fikih 70/75', `Fikih ${kept}/75`, 'Fikih 80/75']);
  const { items } = await guardian.listTimeline({ studentId });
  expect(items.map(({ score }) => score).sort()).toEqual([kept, 70, 80].sort());
});

test('opposite merges and a grade at once leave one subject, with every grade', async () => {
  const { admin, ids, settings, grade, lines } = await schoolWith('Fiqih', 'Fikih');
  await Promise.all([
    grade('Fiqih', odd, 60),
    Promise.allSettled([
      admin.mergeSubject({ id: ids[0], intoId: ids[1] }),
      admin.mergeSubject({ id: ids[1], intoId: ids[0] }),
    ]),
    grade('Fikih', even, 70),
  ]);
  const [{ name }, ...others] = (await settings()).curriculum;
  expect(others).toEqual([]);
  expect(await lines()).toEqual([`${name} 70/75`, `${name} 60/75`]);
});
