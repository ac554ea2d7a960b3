import { expect, test } from 'vitest';
import { familySchool, refusal } from '../../../test';
import { upgradeIslamic } from '../../migrations/013-islamic';
import { ddlFor } from '../../platform/db/ddl';

const text = 'Saya Bu Tini, ibunya Ahmad Fauzan kelas VIII-A. Bolehkah menjamak salat?';
const safe = { answer: 'Boleh.', publicText: 'Bolehkah menjamak salat?' };

const noticeKinds = async (user) => (await user.listNotices()).items.map(({ kind }) => kind).reverse();

test('neither the question nor the answer is published with anything that gives the asker away', async () => {
  const { school, guardian, teacher } = await familySchool();
  const other = await school.addUser();
  const { id } = await guardian.askQuestion({ text });
  for (const giveaway of [
    text,
    'Bu SITI',
    'Ibu Raḥmah,',
    'ananda fauzan',
    'Bu Tini',
    'Itu sunah Nabi. Ahmad boleh ikut.',
    'santri kelas viii a',
    'NIS 0024017',
    `0${guardian.phone.slice(3, 9)}-${guardian.phone.slice(9)}`,
  ]) {
    const refused = async (change) =>
      (await refusal(teacher.answerQuestion({ id, ...safe, ...change }))).code;
    expect([await refused({ publicText: giveaway }), await refused({ answer: giveaway })], giveaway).toEqual([
      'question_reveals_asker',
      'answer_reveals_asker',
    ]);
  }
  expect((await teacher.listQuestionInbox({ status: 'open' })).items).toHaveLength(1);

  await teacher.answerQuestion({ id, answer: 'Boleh, Bu Siti.' });
  expect(await refusal(teacher.answerQuestion({ id, ...safe, answer: 'Boleh, Bu Siti.' }))).toMatchObject({
    words: 'siti',
  });
  expect((await other.listPublicAnswers()).items).toEqual([]);

  const answer = 'Boleh, Ibu (HR. Ahmad 8). Begitu pula pendapat Imam Ahmad.';
  await teacher.answerQuestion({ id, ...safe, answer });
  expect((await other.listPublicAnswers()).items).toMatchObject([{ text: safe.publicText, answer }]);
});

test("a student's own name and class are kept out too", async () => {
  const { school, studentId, teacher } = await familySchool();
  const student = await school.addUser({ name: 'Ozan', studentId });
  const { id } = await student.askQuestion({ text: 'Bolehkah menjamak salat?' });
  for (const answer of ['Boleh, Ozan.', 'Boleh, Fauzan.', 'Untuk VIII-A boleh.'])
    expect((await refusal(teacher.answerQuestion({ id, ...safe, answer }))).code).toBe(
      'answer_reveals_asker',
    );
});

test('the asker is told of each change once, also when a lost reply makes the teacher send it again', async () => {
  const { guardian, teacher } = await familySchool();
  const { id } = await guardian.askQuestion({ text });
  for (const reply of [{ answer: safe.answer }, safe, { ...safe, answer: 'Ralat.' }, { answer: 'Ralat.' }])
    await Promise.all([1, 2].map(() => teacher.answerQuestion({ id, ...reply })));
  expect(await noticeKinds(guardian)).toEqual([
    'question_answered',
    'question_published',
    'answer_changed',
    'question_withdrawn',
  ]);
});

test('the upgrade takes back what 0.1.0 published unchanged or with a name, and tells each asker', async () => {
  const { school, guardian, teacher } = await familySchool();
  const published = [
    { text: 'si ujang suka mengompol', publicText: 'si ujang suka mengompol' },
    { publicText: 'Bolehkah Fauzan menjamak salat?' },
    { answer: 'Boleh, Bu Siti.' },
    {},
  ].map((changes, index) => ({ id: `q${index}`, text, ...safe, ...changes }));
  const at = school.clock.now();
  const people = { userId: guardian.id, answeredBy: teacher.id, askedAt: at, answeredAt: at };
  await school.db
    .insertInto('questions')
    .values(published.map((question) => ({ ...question, ...people })))
    .execute();
  await school.db.schema.dropTable('schoolTown').execute();

  await upgradeIslamic(ddlFor(school.db, school.services.engine));
  expect((await teacher.listPublicAnswers()).items).toMatchObject([{ id: 'q3' }]);
  expect((await guardian.listMyQuestions()).items.map(({ answer }) => answer).reverse()).toEqual(
    published.map(({ answer }) => answer),
  );
  expect((await noticeKinds(guardian)).sort()).toEqual([
    'question_published',
    ...Array(3).fill('question_withdrawn'),
  ]);
});
