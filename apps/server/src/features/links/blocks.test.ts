import { DAY_MS, later } from '@pesantren/contract';
import { expect, test } from 'vitest';
import { familySchool, refusal, TEST_NOW } from '../../../test';

const link = (user, studentNo, code) =>
  user.linkStudent({ studentNo, code, relation: 'father', consent: true });

async function guess(user, studentNo, times = 5) {
  for (let count = 0; count < times; count++)
    expect((await refusal(link(user, studentNo, 'WRONG'))).code).toBe('wrong_link_code');
}

/** A father whose ten wrong codes have blocked his child's number and his own account. */
async function blockedFather() {
  const family = await familySchool();
  const { school, admin, studentId } = family;
  await admin.reissueLinkCode({ studentId });
  const father = await school.addUser({ name: 'Budi Santoso' });
  await guess(father, '24071');
  await guess(father, '0024017');
  return { ...family, father };
}

test.each(
  Object.entries({
    "lifting the student's block": ({ admin, studentId }) => admin.liftStudentBlock({ studentId }),
    "lifting the account's block": ({ admin, father }) => admin.liftAccountBlock({ phone: father.phone }),
    'a new code': ({ admin, studentId }) => admin.reissueLinkCode({ studentId }),
    'a slip that replaces an expired code': async ({ school, admin, studentId }) => {
      await school.db.updateTable('students').set({ linkCodeExpiresAt: TEST_NOW }).execute();
      await admin.printLinkSlips({ studentId });
    },
  }),
)('%s ends both blocks', async (_step, lift) => {
  const family = await blockedFather();
  const { admin, father, studentId } = family;
  await lift(family);
  const { code } = await admin.getStudentLinks({ studentId });
  expect((await link(father, '0024017', code.text)).studentId).toBe(studentId);
  expect(await admin.countLinkBlocks()).toEqual({ students: 0, accounts: 0 });
  const { items } = await admin.listAudit();
  expect(items.filter(({ action }) => action === 'link.block_lifted')).toHaveLength(2);
});

test("reprinting a valid code lifts nothing, and the student's page names the account and its block", async () => {
  const { admin, father, studentId } = await blockedFather();
  await admin.printLinkSlips({ studentId });
  const blockedUntil = later(TEST_NOW, DAY_MS);
  expect(await admin.getStudentLinks({ studentId })).toMatchObject({
    blockedUntil,
    triedBy: [{ userId: father.id, name: 'Budi Santoso', phone: father.phone, failures: 5, blockedUntil }],
  });
});

test('the office is told once of a run of blocks, sees who caused each, and frees the students but not the accounts', async () => {
  const { school, admin, teacher } = await familySchool();
  const [first, second] = [
    await school.addUser({ name: 'Akun A' }),
    await school.addUser({ name: 'Akun B' }),
  ];
  const students = [];
  for (const [name, ofFirst] of [
    ['Ali', 5],
    ['Bilal', 2],
    ['Cecep', 3],
    ['Dani', 0],
  ]) {
    const student = await school.addStudent({ name, linkCode: 'K7MP4XRA', linkCodeExpiresAt: '2999' });
    students.push(student);
    await guess(first, student.studentNo, ofFirst);
    await guess(second, student.studentNo, 5 - ofFirst);
  }

  expect((await admin.listNotices()).items).toMatchObject([{ kind: 'link_blocked' }]);
  expect((await teacher.listNotices()).items).toEqual([]);
  expect(await admin.countLinkBlocks()).toEqual({ students: 4, accounts: 2 });
  const { nextCursor } = await admin.listBlockedStudents({ limit: 1 });
  expect((await admin.listBlockedStudents({ limit: 1, cursor: nextCursor })).items).toMatchObject([
    {
      name: 'Bilal',
      triedBy: [
        { name: 'Akun A', failures: 2 },
        { name: 'Akun B', failures: 3 },
      ],
    },
  ]);

  await admin.liftAllStudentBlocks();
  await link(await school.addUser(), students[0].studentNo, 'K7MP4XRA');
  expect((await refusal(link(first, students[0].studentNo, 'WRONG'))).code).toBe('link_blocked');
  const numbers = students.map(({ studentNo }) => studentNo);
  expect((await admin.listBlockedStudents()).items).toEqual([]);
  expect((await admin.listBlockedAccounts()).items).toMatchObject([
    { phone: first.phone, studentNos: numbers.slice(0, 3).sort() },
    { phone: second.phone, studentNos: numbers.slice(1).sort() },
  ]);

  school.clock.advance(2 * DAY_MS + 1);
  await school.runJobs();
  expect(await admin.countLinkBlocks()).toEqual({ students: 0, accounts: 0 });
  expect((await admin.getStudentLinks({ studentId: students[1].id })).triedBy).toEqual([]);
  const { items } = await admin.listAudit({ userId: first.id });
  expect(items.map(({ action, studentName }) => `${action} ${studentName}`).sort()).toEqual([
    'link.account_blocked null',
    'link.blocked Ali',
    'link.blocked Bilal',
    'link.blocked Cecep',
  ]);
});

test('a lift and a wrong code at the same moment leave the count and the list in agreement', async () => {
  const { school, admin, studentId } = await familySchool();
  const father = await school.addUser();
  await guess(father, '0024017', 4);
  await Promise.all([guess(father, '0024017', 1), admin.liftStudentBlock({ studentId })]);
  const { attemptsLeft } = await refusal(link(father, '0024017', 'WRONG'));
  const { triedBy } = await admin.getStudentLinks({ studentId });
  expect([3, 4]).toContain(attemptsLeft);
  expect(triedBy).toMatchObject([{ failures: 5 - attemptsLeft }]);
});

test("a deleted account's wrong codes go with it", async () => {
  const { admin, father, studentId } = await blockedFather();
  await father.requestDeletion();
  await admin.completeDeletion({ id: father.id });
  expect((await admin.getStudentLinks({ studentId })).triedBy).toEqual([]);
  expect((await admin.listBlockedAccounts()).items).toEqual([]);
});
