import { DAY_MS, later, MINUTE_MS } from '@pesantren/contract';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { familySchool, outcomesOf, refusal, TEST_NOW, testSchool } from '../../../../test';
import { connectSocket } from '../../../../test/sockets';
import { emptyStorage } from '../../../../test/storage';
import { migrations } from '../../../migrations';
import { migrate } from '../../../platform/db/migrate';
import { withDatabase } from '../../../platform/db/open';
import { Realtime } from '../../../platform/realtime';
import { transact } from '../../../platform/transaction';
import { resetPin } from './pinResets';

const pin = '123456';
const wrong = { pin: '654321' };

async function lostPhone() {
  const family = await familySchool();
  const finder = await family.school.signIn(family.guardian.id);
  expect(await outcomesOf(6, () => finder.checkPin(wrong))).toEqual({ wrong_pin: 4, pin_locked: 2 });
  return { ...family, finder };
}

test("she sees her other sign-ins, and ends one or all, but nobody else's", async () => {
  const { school, guardian, teacher } = await familySchool();
  const { phone } = guardian;
  const second = await school.signIn(guardian.id);
  await school.anonymous.requestCode({ phone });
  await school.anonymous.verifyCode({ phone, code: '000000', device: 'Redmi 9A' });
  const { items } = await guardian.listOtherSignIns();
  expect(items).toMatchObject([
    { device: 'Redmi 9A', startedAt: TEST_NOW, isUnlocked: false },
    { isUnlocked: true },
  ]);

  await teacher.endOtherSignIns({ pin, id: items[1].id });
  await second.getMe();
  // Twice, as after a lost reply.
  for (let times = 0; times < 2; times++) await guardian.endOtherSignIns({ pin, id: items[1].id });
  expect((await refusal(second.getMe())).httpStatus).toBe(401);
  expect((await guardian.listOtherSignIns()).items).toEqual([items[0]]);
  await guardian.endOtherSignIns({ pin });
  expect((await guardian.listOtherSignIns()).items).toEqual([]);
});

test("a finder's wrong PINs don't stop her from shutting that phone out, and she can then pay again", async () => {
  const { guardian, finder } = await lostPhone();
  expect((await refusal(guardian.checkPin({ pin }))).code).toBe('pin_locked');
  expect(await refusal(guardian.endOtherSignIns(wrong))).toMatchObject({
    code: 'wrong_pin',
    attemptsLeft: 4,
  });
  await guardian.endOtherSignIns({ pin });
  expect((await refusal(finder.getMe())).httpStatus).toBe(401);
  await guardian.checkPin({ pin });
});

test("a finder's wrong PINs don't stop her from changing the PIN on a new phone", async () => {
  const { school, guardian, finder } = await lostPhone();
  const newPhone = await school.verifyPhone(guardian.phone);
  await newPhone.checkPin({ pin });
  await newPhone.requestCode({ phone: guardian.phone });
  await newPhone.changePin({ oldPin: pin, newPin: '246810', code: '000000' });
  expect((await refusal(finder.getMe())).httpStatus).toBe(401);
  await newPhone.checkPin({ pin: '246810' });
});

test('the finder gets no more guesses by trying to shut her out, nor from her right PIN', async () => {
  const { school, guardian, finder } = await lostPhone();
  await guardian.endOtherSignIns({ pin, id: 'gone' });
  for (const call of ['checkPin', 'endOtherSignIns'])
    expect((await refusal(finder[call]({ pin }))).code).toBe('pin_locked');
  school.clock.advance(30 * MINUTE_MS);
  expect(await outcomesOf(8, () => finder.endOtherSignIns(wrong))).toEqual({ wrong_pin: 4, pin_locked: 4 });
  await guardian.getMe();
});

test('after a reset the SIM is not enough: the new PIN takes the code that the office gave, once', async () => {
  const { school, admin, guardian, studentId } = await familySchool();
  const { resetCode, expiresAt } = await admin.resetUserPin({ id: guardian.id });
  expect(await admin.getUser({ id: guardian.id })).toMatchObject({
    needsResetCode: true,
    resetCodeExpiresAt: expiresAt,
  });

  const finder = await school.verifyPhone(guardian.phone);
  expect(finder).toMatchObject({ hasPin: false, needsResetCode: true });
  expect((await refusal(finder.setFirstPin({ name: 'Orang Lain', ...wrong }))).code).toBe(
    'reset_code_needed',
  );
  expect(await outcomesOf(7, () => finder.setFirstPin({ ...wrong, resetCode: 'AAAA-AAAA' }))).toEqual({
    wrong_reset_code: 4,
    pin_locked: 3,
  });
  expect((await refusal(finder.getProfile({ studentId }))).code).toBe('pin_required');

  const owner = await school.verifyPhone(guardian.phone);
  await owner.setFirstPin({ pin: '135790', resetCode: resetCode.toLowerCase().replace('-', ' ') });
  expect(await owner.getMe()).toMatchObject({ name: 'Siti Rahmah', students: [{ id: studentId }] });
  expect((await refusal(finder.setFirstPin({ ...wrong, resetCode }))).code).toBe('pin_already_set');
  expect((await admin.getUser({ id: guardian.id })).needsResetCode).toBe(false);
});

test('a reset code lasts seven days or until the next, and follows the account to a new number', async () => {
  const {
    school,
    admin,
    guardian: { id, phone },
  } = await familySchool();
  const setPin = async (number, { resetCode }) =>
    (await school.verifyPhone(number)).setFirstPin({ pin, resetCode });
  const first = await admin.resetUserPin({ id });
  expect(first.expiresAt).toBe(later(TEST_NOW, 7 * DAY_MS));
  school.clock.advance(7 * DAY_MS);
  expect((await refusal(setPin(phone, first))).code).toBe('reset_code_needed');

  const second = await admin.resetUserPin({ id });
  await admin.changeUserPhone({ id, phone: '085700001111' });
  expect((await refusal(setPin('085700001111', {}))).code).toBe('reset_code_needed');
  expect((await refusal(setPin('085700001111', first))).code).toBe('wrong_reset_code');
  await setPin('085700001111', second);
});

test('a PIN that release 0.1.0 reset needs a code too, and one that was never set does not', async () => {
  const { location } = await emptyStorage();
  await withDatabase(location, async (database) => {
    await migrate(database, Object.fromEntries(Object.entries(migrations).slice(0, 8)));
    await sql`
      insert into users (id, phone, name, roles, "identityStatus", language, "pinFailCount", "signInFailCount", "createdAt")
      values ('reset', '+6285700000001', 'Siti', '[]', 'verified', 'id', 0, 0, ${TEST_NOW}),
        ('added', '+6285700000002', 'Mahmud', '["teacher"]', 'none', 'id', 0, 0, ${TEST_NOW})`.execute(
      database.db,
    );
    await database.db
      .insertInto('audit')
      .values({ id: '1', at: TEST_NOW, action: 'user.pin_reset', userId: 'reset' })
      .execute();
    await database.db
      .insertInto('oneTimeCodes')
      .values({ phone: '+6285700000003', codeHash: 'x', guesses: 1, expiresAt: TEST_NOW })
      .execute();
  });
  const school = await testSchool({ location });
  const admin = await school.addUser({ roles: ['admin'] });
  const setPin = async (phone, resetCode) =>
    (await school.verifyPhone(phone)).setFirstPin({ pin, resetCode });

  expect(await school.db.selectFrom('oneTimeCodes').select('guesses').execute()).toEqual([{ guesses: 1 }]);
  await setPin('085700000002');
  for (const guess of [undefined, 'AAAA-AAAA'])
    expect((await refusal(setPin('085700000001', guess))).code).toBe('reset_code_needed');
  expect(await admin.getUser({ id: 'reset' })).toMatchObject({
    needsResetCode: true,
    resetCodeExpiresAt: null,
  });
  await setPin('085700000001', (await admin.resetUserPin({ id: 'reset' })).resetCode);
});

test('a socket whose sign-in another process ended hears nothing more, and is closed', async () => {
  const { school, guardian, teacher, studentId } = await familySchool();
  const address = await school.app.listen({ host: '127.0.0.1', port: 0 });
  const [lost, staff] = await Promise.all(
    [guardian, teacher].map(({ accessToken }) => connectSocket(address, accessToken)),
  );
  const closed = lost.next('disconnect');
  const commandLine = { ...school.services, realtime: new Realtime() };
  await transact(commandLine, null, (tx) => resetPin(commandLine, tx, guardian.id));

  const heard = staff.next('student:changed');
  await teacher.saveGrades({ subject: 'Fikih', scores: [{ studentId, score: 80 }] });
  await heard;
  school.services.realtime.emit('everyone', 'flags:changed', {});
  expect(await closed).toBe('io server disconnect');
  expect(lost.events).toEqual([]);
  expect(staff.socket.connected).toBe(true);
});
