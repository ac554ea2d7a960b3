import { expect, test } from 'vitest';
import { familySchool, outcomesOf, refusal } from '../../../test';
import { staffWithRoles } from '../../access/readers';

test('a teacher who was added by phone signs in and sees the assigned class and halaqah', async () => {
  const { school, admin, studentId } = await familySchool();
  const reciter = await school.addStudent({ class: 'IX-A', halaqah: 'Halaqah 2' });
  await school.addStudent({ class: 'IX-A' });
  const { id } = await admin.addUser({ phone: '0813-1111-2222', name: 'Mahmud', roles: ['teacher'] });
  const groups = [
    { kind: 'class', name: 'VIII-A' },
    { kind: 'halaqah', name: 'Halaqah 2' },
  ];
  await admin.updateUser({ id, groups: [...groups, groups[0]] });
  expect(await admin.getUser({ id })).toMatchObject({
    name: 'Mahmud',
    roles: ['teacher'],
    groups,
    hasPin: false,
  });

  const teacher = await school.verifyPhone('+6281311112222');
  await teacher.setFirstPin({ name: 'Ust. Mahmud', pin: '123456' });
  expect((await teacher.searchDirectory()).items).toMatchObject([{ id: studentId }, { id: reciter.id }]);
  await admin.updateUser({ id, groups: [] });
  expect((await refusal(teacher.getProfile({ studentId }))).httpStatus).toBe(404);
});

test('adding a number that has an account names its holder, and gives the roles only once that is confirmed', async () => {
  const { admin, guardian, teacher } = await familySchool();
  const add = (role, holderId) =>
    admin.addUser({ phone: guardian.phone, name: 'Lain', roles: [role], holderId });
  for (const holderId of [undefined, teacher.id])
    expect(await refusal(add('finance', holderId))).toMatchObject({
      httpStatus: 409,
      message: expect.stringContaining('Siti Rahmah'),
      holder: { id: guardian.id, name: 'Siti Rahmah', roles: ['guardian'] },
    });

  for (const role of ['library', 'health']) await add(role, guardian.id);
  expect(await guardian.getMe()).toMatchObject({
    name: 'Siti Rahmah',
    roles: ['health', 'library', 'guardian'],
  });
});

test('of two people added under one number at once, the second is asked about; a sign-up without a name is nobody', async () => {
  const { school, admin } = await familySchool();
  const phone = '085700001111';
  await school.verifyPhone(phone);
  const add = (index) => admin.addUser({ phone, name: `Guru ${index}`, roles: ['teacher'] });
  expect(await outcomesOf(2, add)).toEqual({ ok: 1, phone_has_account: 1 });
});

test('users are found by name, by number as people type it, and by kind', async () => {
  const { school, admin, guardian, teacher, studentId } = await familySchool();
  const applicant = await school.addUser({ phone: '085712345678' });
  const student = await school.addUser({ studentId });
  const ids = async (filter) => (await admin.listUsers(filter)).items.map(({ id }) => id);

  expect(await ids({ search: 'rahm' })).toEqual([guardian.id]);
  for (const search of ['0857-1234', '+62 857', '345678'])
    expect(await ids({ search })).toEqual([applicant.id]);
  expect(await ids({ kind: 'staff' })).toEqual([teacher.id, admin.id]);
  for (const [kind, user] of Object.entries({ guardian, student, applicant }))
    expect(await ids({ kind })).toEqual([user.id]);
  expect(JSON.stringify([await admin.listUsers(), await admin.getUser({ id: guardian.id })])).not.toContain(
    'argon2',
  );
});

test("the last admin can't be removed, even when two remove each other at once", async () => {
  const { school, admin } = await familySchool();
  expect((await refusal(admin.updateUser({ id: admin.id, roles: ['teacher'] }))).code).toBe('last_admin');

  const pair = [admin, await school.addUser({ roles: ['admin'] })];
  await outcomesOf(4, () => admin.getMe());
  expect(
    (await outcomesOf(2, (index) => pair[index].updateUser({ id: pair[1 - index].id, roles: [] }))).ok,
  ).toBe(1);
  expect((await staffWithRoles(school.db)).filter(({ roles }) => roles.includes('admin'))).toHaveLength(1);
});

test("a bound account reads its own student, takes no guardian's place, and can be unbound", async () => {
  const { school, admin, guardian, studentId } = await familySchool();
  const [user, other] = [await school.addUser(), await school.addUser()];
  const bind = ({ id }, studentId) => admin.updateUser({ id, studentId });
  expect((await refusal(bind(guardian, studentId))).code).toBe('own_student_account');
  expect((await refusal(bind(user, 'nobody'))).httpStatus).toBe(404);

  await bind(user, studentId);
  expect(await user.getMe()).toMatchObject({ roles: ['student'], students: [{ id: studentId }] });
  expect((await user.getProfile({ studentId })).guardians).toHaveLength(1);
  expect((await admin.getStudent({ studentId })).account.id).toBe(user.id);
  expect((await refusal(bind(other, studentId))).code).toBe('student_has_account');

  await bind(user, null);
  expect((await refusal(user.getProfile({ studentId }))).httpStatus).toBe(404);
});

test("a PIN reset ends the user's sign-ins and keeps their children; nobody resets their own", async () => {
  const { school, admin, guardian, studentId } = await familySchool();
  const { resetCode } = await admin.resetUserPin({ id: guardian.id });
  expect((await refusal(guardian.getMe())).httpStatus).toBe(401);
  const again = await school.verifyPhone(guardian.phone);
  await again.setFirstPin({ pin: '135790', resetCode });
  await again.getProfile({ studentId });

  expect((await refusal(admin.resetUserPin({ id: admin.id }))).code).toBe('not_on_own_account');
});

test('a changed number carries the account and its PIN, and the old number starts from nothing', async () => {
  const { school, admin, guardian, teacher } = await familySchool();
  const phone = '085700001111';
  const triedEarlier = await school.verifyPhone(phone);
  expect((await refusal(admin.changeUserPhone({ id: guardian.id, phone: teacher.phone }))).code).toBe(
    'phone_taken',
  );
  await guardian.getMe();

  await admin.changeUserPhone({ id: guardian.id, phone });
  for (const ended of [guardian, triedEarlier]) expect((await refusal(ended.getMe())).httpStatus).toBe(401);
  expect(await school.verifyPhone(phone)).toMatchObject({ userId: guardian.id, hasPin: true });
  expect((await school.verifyPhone(guardian.phone)).userId).not.toBe(guardian.id);
});
