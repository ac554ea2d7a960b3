import { DAY_MS, HOUR_MS, later } from '@pesantren/contract';
import { expect, test } from 'vitest';
import { familySchool, outcomesOf, refusal, TEST_NOW } from '../../../test';
import { ensureCodes, reissueCode } from './codes';

const wrong = { code: 'AAAA-AAAA' };

async function schoolWithSlip() {
  const family = await familySchool();
  const { school, student, studentId } = family;
  const printCode = async () => (await school.write((tx) => ensureCodes(tx, { studentId })))[0].code;
  const code = await printCode();
  const link = (user, fields) =>
    user.linkStudent({ studentNo: student.studentNo, code, relation: 'father', consent: true, ...fields });
  const addUsers = (count) => Promise.all(Array.from({ length: count }, () => school.addUser()));
  return {
    ...family,
    code,
    printCode,
    link,
    addUsers,
    father: await school.addUser({ name: 'Budi Santoso' }),
  };
}

test('a phone-verified guardian links with the slip, reads the profile, and the other guardians are told', async () => {
  const { school, guardian, father, studentId, code, link } = await schoolWithSlip();
  expect(code).toMatch(/^[A-HJKMNP-Z2-9]{4}-[A-HJKMNP-Z2-9]{4}$/);
  expect((await refusal(father.getProfile({ studentId }))).httpStatus).toBe(404);

  const linked = await link(father, { code: ` ${code.toLowerCase().replace('-', ' ')} ` });
  expect(linked.student).not.toHaveProperty('linkCode');
  expect((await father.listOwnStudents()).items).toEqual([linked.student]);
  expect(await father.getMe()).toMatchObject({ roles: ['guardian'], identityStatus: 'none' });
  expect((await father.getProfile({ studentId })).guardians).toEqual([
    { userId: guardian.id, name: 'Siti Rahmah', relation: 'mother' },
    { userId: father.id, name: 'Budi Santoso', relation: 'father' },
  ]);
  expect(
    await school.db
      .selectFrom('guardianLinks')
      .select('consentedAt')
      .where('userId', '=', father.id)
      .execute(),
  ).toEqual([{ consentedAt: TEST_NOW }]);
  expect((await guardian.listNotices()).items).toMatchObject([
    { kind: 'guardian_linked', studentName: 'Ahmad Fauzan' },
  ]);
  expect((await father.listNotices()).items).toEqual([]);
});

test('linking needs consent, and a student cannot be their own guardian', async () => {
  const { school, father, studentId, link } = await schoolWithSlip();
  expect((await refusal(link(father, { consent: false }))).fields).toEqual({
    consent: { code: 'consent_needed' },
  });
  expect((await refusal(link(await school.addUser({ studentId })))).code).toBe('own_student_account');
});

test('linking twice, even at once, changes nothing but the relation', async () => {
  const { guardian, father, studentId, link } = await schoolWithSlip();
  expect(await outcomesOf(3, () => link(father))).toEqual({ ok: 3 });
  await link(father, { relation: 'guardian' });
  expect((await father.getProfile({ studentId })).guardians.map(({ relation }) => relation)).toEqual([
    'mother',
    'guardian',
  ]);
  expect((await guardian.listNotices()).items).toHaveLength(1);
});

test('a number links without its leading zeros, and its spellings share five attempts', async () => {
  const { school, admin, father, studentId, link } = await schoolWithSlip();
  const namesake = await school.addStudent({ studentNo: '24017' });
  const { code } = await admin.reissueLinkCode({ studentId: namesake.id });
  expect((await link(father, { studentNo: '24017' })).studentId).toBe(studentId);
  expect((await link(father, { studentNo: '024017', code })).studentId).toBe(namesake.id);

  const guesser = await school.addUser();
  expect(
    await outcomesOf(6, (zeros) => link(guesser, { studentNo: `${'0'.repeat(zeros)}24017`, ...wrong })),
  ).toEqual({ wrong_link_code: 5, link_blocked: 1 });
  expect((await admin.getStudentLinks({ studentId })).triedBy).toMatchObject([{ failures: 5 }]);
  await admin.liftStudentBlock({ studentId });
  expect((await refusal(link(guesser, wrong))).attemptsLeft).toBe(4);
});

test('a fifth guardian is refused, however many link at once', async () => {
  const { link, addUsers } = await schoolWithSlip();
  const users = await addUsers(6);
  expect(await outcomesOf(6, (index) => link(users[index]))).toEqual({ ok: 3, too_many_guardians: 3 });
});

test('five wrong codes block the sixth attempt for 24 hours, even with the right code', async () => {
  const { school, father, link } = await schoolWithSlip();
  for (const attemptsLeft of [4, 3, 2, 1, 0]) {
    school.clock.advance(HOUR_MS);
    const refused = await refusal(link(father, wrong));
    expect(refused).toMatchObject({ httpStatus: 422, code: 'wrong_link_code', attemptsLeft });
    expect(refused.blockedUntil).toBe(attemptsLeft ? undefined : later(school.clock.now(), DAY_MS));
    expect(/24 hours.*office/.test(refused.message)).toBe(!attemptsLeft);
  }
  const blocked = { httpStatus: 403, code: 'link_blocked', blockedUntil: later(school.clock.now(), DAY_MS) };
  expect(await refusal(link(father))).toMatchObject(blocked);
  school.clock.advance(DAY_MS - 1);
  await school.runJobs();
  expect(await refusal(link(await school.addUser()))).toMatchObject(blocked);
  school.clock.advance(1);
  await link(father);
});

test('an unknown number, a missing code, an expired code and a wrong code answer and count alike', async () => {
  const { school, link } = await schoolWithSlip();
  await school.addStudent({ studentNo: 'no-code' });
  await school.addStudent({ studentNo: 'other-code', linkCode: 'BBBBBBBB', linkCodeExpiresAt: '2999' });
  school.clock.advance(30 * DAY_MS);
  const answers = [];
  for (const studentNo of ['0024017', 'unknown', 'no-code', 'other-code']) {
    const user = await school.addUser();
    const six = [];
    while (six.length < 6) six.push({ ...(await refusal(link(user, { studentNo }))) });
    answers.push(six);
  }
  expect(answers[0].map(({ httpStatus }) => httpStatus)).toEqual([422, 422, 422, 422, 422, 403]);
  expect(answers).toEqual(Array(4).fill(answers[0]));
});

test("parallel guesses can't outrun the count of a student number or of an account", async () => {
  const { father, link, addUsers } = await schoolWithSlip();
  const users = await addUsers(4);
  expect(await outcomesOf(20, (index) => link(users[index % 4], wrong))).toEqual({
    wrong_link_code: 5,
    link_blocked: 15,
  });
  expect(await outcomesOf(20, (index) => link(father, { studentNo: `N${index}` }))).toEqual({
    wrong_link_code: 10,
    link_blocked: 10,
  });
});

test('a linked guardian cannot win a guesser more tries by linking again', async () => {
  const { guardian, father, link } = await schoolWithSlip();
  await outcomesOf(4, () => link(father, wrong));
  await link(guardian);
  expect((await refusal(link(father, wrong))).attemptsLeft).toBe(0);
});

test('reprinting shows the same code for 30 days, and reissuing kills it', async () => {
  const { school, father, studentId, code, printCode, link } = await schoolWithSlip();
  school.clock.advance(30 * DAY_MS - 1);
  expect(await printCode()).toBe(code);
  await school.write((tx) => reissueCode(tx, studentId));
  expect((await refusal(link(father))).code).toBe('wrong_link_code');
  await link(father, { code: await printCode() });
});

test('unlinking ends access at once and reissues the code', async () => {
  const { admin, guardian, father, studentId, printCode, link } = await schoolWithSlip();
  await link(father);
  await admin.unlinkGuardian({ studentId, userId: guardian.id });

  expect((await refusal(guardian.getProfile({ studentId }))).httpStatus).toBe(404);
  expect(await guardian.getMe()).toMatchObject({ roles: ['applicant'], students: [] });
  expect((await guardian.listNotices()).items).toEqual([]);
  expect((await refusal(link(guardian))).code).toBe('wrong_link_code');
  expect((await father.getProfile({ studentId })).guardians).toHaveLength(1);

  const code = await printCode();
  expect((await refusal(admin.unlinkGuardian({ studentId, userId: guardian.id }))).httpStatus).toBe(404);
  await link(guardian, { code });
});
