import { limits } from '@pesantren/contract';
import { describe, expect, test } from 'vitest';
import { familySchool, refusal } from '../../../test';
import { authoredPdf } from '../../../test/documents';
import { erasers } from '../erasers';

const pdf = Buffer.from('%PDF-1.4\n1 0 obj<<>>endobj\n%%EOF\n');
const sermon = {
  kind: 'sermon',
  title: 'Menjaga Lisan',
  source: 'KH. Abdul Karim',
  body: 'Baris satu.\n\n<b>Dua</b>',
};
const book = { kind: 'book', title: 'Safinah / Bab 1 & 2', source: 'Salim bin Sumair' };
const titles = ({ items }) => items.map(({ title }) => title);

describe('sermons, the library and additions', () => {
  test('the school publishes, corrects and removes a text, and readers page and search', async () => {
    const { school, admin, guardian } = await familySchool();
    const { id } = await admin.publishWriting(sermon);
    school.clock.advance(1000);
    await admin.publishWriting({ ...sermon, title: 'Ikhlas 100%', source: 'Ustazah Aminah' });

    const first = await guardian.listWritings({ kind: 'sermon', limit: 1 });
    const second = await guardian.listWritings({ kind: 'sermon', cursor: first.nextCursor });
    expect([titles(first), titles(second)]).toEqual([['Ikhlas 100%'], ['Menjaga Lisan']]);
    expect(titles(await guardian.listWritings({ kind: 'sermon', search: 'abdul' }))).toEqual([
      'Menjaga Lisan',
    ]);
    expect(titles(await guardian.listWritings({ kind: 'sermon', search: '%' }))).toEqual(['Ikhlas 100%']);
    expect(titles(await guardian.listWritings({ kind: 'book' }))).toEqual([]);

    await admin.correctWriting({ id, title: 'Lisan', source: sermon.source });
    expect(await guardian.getWriting({ id })).toMatchObject({ ...sermon, title: 'Lisan', pdfBytes: null });
    expect((await refusal(guardian.getWritingFile({ id }))).httpStatus).toBe(404);
    await admin.removeWriting({ id });
    expect((await refusal(guardian.getWriting({ id }))).httpStatus).toBe(404);
  });

  test('a PDF is checked, served byte for byte while the feature is on, and removed with its file', async () => {
    const { school, admin, guardian } = await familySchool();
    for (const [file, code] of [
      [Buffer.alloc(0), 'empty_file'],
      [Buffer.from('<html>'), 'not_a_pdf'],
      [await authoredPdf({ userPassword: 'rahasia' }), 'pdf_needs_password'],
      [pdf.subarray(0, 20), 'not_a_pdf'],
      [Buffer.alloc(limits.pdfBytes + 1), 'too_large'],
    ])
      expect((await refusal(admin.uploadWriting(book, { file }))).code).toBe(code);

    const { id } = await admin.uploadWriting(book, { file: pdf });
    expect((await guardian.listWritings({ kind: 'book' })).items).toMatchObject([
      { ...book, pdfBytes: pdf.length },
    ]);
    expect(await guardian.getWritingFile({ id })).toEqual(pdf);
    expect(
      (await refusal(admin.correctWriting({ id, title: 'A', source: 'B', body: 'C' }))).fields,
    ).toHaveProperty('body');

    await admin.setFlag({ key: 'islamic', enabled: true, roles: ['student'] });
    expect((await refusal(guardian.getWritingFile({ id }))).code).toBe('feature_off');
    await admin.removeWriting({ id });
    expect(await school.db.selectFrom('files').select('id').execute()).toEqual([]);
  });

  test("the school's own prayer needs a source", async () => {
    const { admin, guardian } = await familySchool();
    const fields = {
      title: 'Basmalah',
      arabic: 'بِسْمِ اللَّهِ',
      meaning: 'Dengan nama Allah',
      source: 'Kitab pondok',
    };
    const kind = 'supplication';
    expect((await refusal(admin.addDevotion({ kind, ...fields, source: ' ' }))).fields).toEqual({
      source: { code: 'required' },
    });

    const { id } = await admin.addDevotion({ kind, ...fields });
    await admin.correctDevotion({ id, ...fields, title: 'Sebelum makan' });
    expect((await guardian.listDevotions({ kind })).items).toEqual([
      { id, kind, ...fields, title: 'Sebelum makan' },
    ]);
    expect(titles(await guardian.listDevotions({ kind: 'hadith' }))).toEqual([]);
    await admin.removeDevotion({ id });
    expect((await refusal(admin.correctDevotion({ id, ...fields }))).httpStatus).toBe(404);
  });
});

describe('questions', () => {
  const text = 'Anak saya Ahmad sering lupa rakaat. Bagaimana?';

  test('one stays private until a teacher publishes it, and then shows nothing of the asker', async () => {
    const { school, guardian, teacher } = await familySchool();
    const other = await school.addUser();
    const { id } = await guardian.askQuestion({ text });
    expect((await teacher.listQuestionInbox({ status: 'open' })).items).toMatchObject([
      { id, text, askerName: 'Siti Rahmah' },
    ]);

    await teacher.answerQuestion({ id, answer: 'Sujud sahwi.' });
    expect((await guardian.listMyQuestions()).items).toMatchObject([
      { answer: 'Sujud sahwi.', publicText: null },
    ]);
    expect((await teacher.listQuestionInbox({ status: 'open' })).items).toEqual([]);
    expect([(await other.listMyQuestions()).items, (await other.listPublicAnswers()).items]).toEqual([
      [],
      [],
    ]);

    await teacher.answerQuestion({ id, answer: 'Sujud sahwi.', publicText: 'Bagaimana bila lupa rakaat?' });
    const published = await other.listPublicAnswers({ search: 'SAHWI' });
    expect(published.items).toMatchObject([{ text: 'Bagaimana bila lupa rakaat?', answer: 'Sujud sahwi.' }]);
    expect(JSON.stringify(published)).not.toMatch(new RegExp(`Siti|Ahmad|${guardian.id}`));
    expect((await other.listPublicAnswers({ search: 'Ahmad' })).items).toEqual([]);
    expect((await guardian.listNotices()).items).toMatchObject([
      { kind: 'question_published', subject: '' },
      { kind: 'question_answered', subject: '' },
    ]);

    await teacher.answerQuestion({ id, answer: 'Sujud sahwi.' });
    expect((await other.listPublicAnswers()).items).toEqual([]);
    expect((await refusal(other.removeQuestion({ id }))).httpStatus).toBe(404);
    await guardian.removeQuestion({ id });
    expect((await teacher.listQuestionInbox({ status: 'answered' })).items).toEqual([]);
  });

  test("of two teachers who answer at once one is told, and an admin's rewording carries the admin's name", async () => {
    const { school, guardian, teacher, admin } = await familySchool();
    const teachers = [teacher, await school.addUser({ roles: ['teacher'] })];
    const { id } = await guardian.askQuestion({ text });
    const outcomes = await Promise.allSettled(
      teachers.map((each) => each.answerQuestion({ id, answer: each.id })),
    );
    expect(outcomes.flatMap(({ reason }) => reason?.code ?? [])).toEqual(['already_answered']);

    const stored = async () => (await guardian.listMyQuestions()).items[0];
    const { answer } = await stored();
    await admin.answerQuestion({ id, answer, publicText: 'Umum' });
    expect((await stored()).answeredBy).toBe(answer);
    await admin.answerQuestion({ id, answer: 'Ralat.' });
    expect((await stored()).answeredBy).toBe(admin.id);
  });

  test('teachers are told of a question while it waits, and admins where no teacher would be', async () => {
    const { admin, guardian, teacher } = await familySchool();
    const inboxes = () => Promise.all([teacher, admin].map(async (user) => (await user.listNotices()).items));
    const asked = { kind: 'question_asked', path: 'islamic/inbox', subject: '' };
    const first = await guardian.askQuestion({ text });
    await guardian.askQuestion({ text });
    const second = await guardian.askQuestion({ text: 'Soal kedua' });
    expect(await inboxes()).toMatchObject([[asked, asked], []]);

    await admin.answerQuestion({ id: first.id, answer: 'Baik.' });
    await guardian.removeQuestion(second);
    await teacher.askQuestion({ text });
    expect(await inboxes()).toMatchObject([[], [asked]]);
  });

  test('a question sent twice is stored once, and five may wait at a time', async () => {
    const { guardian, teacher } = await familySchool();
    const [first, again] = await Promise.all([
      guardian.askQuestion({ text }),
      guardian.askQuestion({ text }),
    ]);
    expect(again).toEqual(first);
    const outcomes = await Promise.allSettled(
      [1, 2, 3, 4, 5, 6].map((n) => guardian.askQuestion({ text: `Soal ${n}` })),
    );
    expect(outcomes.flatMap(({ reason }) => reason?.code ?? [])).toEqual([
      'too_many_questions',
      'too_many_questions',
    ]);
    await teacher.answerQuestion({ id: first.id, answer: 'Baik.' });
    expect(await guardian.askQuestion({ text })).not.toEqual(first);
  });

  test("a completed data deletion takes the user's questions, published or not", async () => {
    const { school, guardian, teacher } = await familySchool();
    const { id } = await guardian.askQuestion({ text });
    await teacher.answerQuestion({ id, answer: 'Baik.', publicText: 'Bagaimana bila lupa rakaat?' });
    await guardian.askQuestion({ text: 'Pribadi' });
    const kept = await teacher.askQuestion({ text: 'Milik guru' });
    const user = await school.db
      .selectFrom('users')
      .selectAll()
      .where('id', '=', guardian.id)
      .executeTakeFirst();
    await school.write(async (tx) => {
      for (const erase of erasers) await erase(tx, user);
    });
    expect(await school.db.selectFrom('questions').select('id').execute()).toEqual([kept]);
    expect((await teacher.listNotices()).items).toEqual([]);
  });
});

test('an admin sets a Hijri month to one of its two possible starts, and can take that back', async () => {
  const { admin, guardian } = await familySchool();
  const month = { year: 1447, month: 10 };
  expect(await refusal(admin.setMonthStart({ ...month, startsOn: '2026-03-22' }))).toMatchObject({
    code: 'impossible_month_start',
    possible: ['2026-03-20', '2026-03-21'],
  });
  expect(
    (await refusal(admin.setMonthStart({ year: 2026, month: 3, startsOn: '2026-03-20' }))).httpStatus,
  ).toBe(404);

  for (const startsOn of ['2026-03-21', '2026-03-20']) await admin.setMonthStart({ ...month, startsOn });
  expect((await guardian.listMonthStarts()).items).toEqual([{ ...month, startsOn: '2026-03-20' }]);
  await admin.clearMonthStart(month);
  expect((await guardian.listMonthStarts()).items).toEqual([]);
});

test("correcting or clearing a Hijri month never moves a later month's announced start", async () => {
  const { admin } = await familySchool();
  const shawwal = { year: 1447, month: 10, startsOn: '2026-03-20' };
  const next = { year: 1447, month: 11, startsOn: '2026-04-18' };
  await admin.setMonthStart(shawwal);
  await admin.setMonthStart(next);
  const correct = () => admin.setMonthStart({ ...shawwal, startsOn: '2026-03-21' });

  for (const change of [correct, () => admin.clearMonthStart({ year: 1447, month: 10 })])
    expect(await refusal(change())).toMatchObject({ code: 'later_month_announced', ...next });
  expect((await admin.listMonthStarts()).items).toEqual([shawwal, next]);

  await admin.clearMonthStart({ year: 1447, month: 11 });
  const outcomes = await Promise.allSettled([correct(), admin.setMonthStart(next)]);
  expect(outcomes.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
});

test('a school has no town until an admin picks a listed one, whatever its address says', async () => {
  const { admin, guardian, teacher } = await familySchool({ settings: { address: 'Jl. Batu Ampar, Riau' } });
  expect(await guardian.getSchoolTown()).toEqual({ town: null });
  const depok = { name: 'Depok', province: 'DI Yogyakarta' };
  expect((await refusal(teacher.setSchoolTown(depok))).httpStatus).toBe(403);
  expect((await refusal(admin.setSchoolTown({ ...depok, province: 'Riau' }))).code).toBe('unknown_town');
  for (const town of [{ ...depok, province: 'Jawa Barat' }, depok]) await admin.setSchoolTown(town);
  expect(await guardian.getSchoolTown()).toEqual({ town: depok });
});
