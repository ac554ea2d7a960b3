import { verify } from '@node-rs/argon2';
import { DAY_MS, later, MINUTE_MS } from '@pesantren/contract';
import { expect, test } from 'vitest';
import { outcomesOf, refusal, TEST_NOW, testSchool } from '../../../../test';
import { authenticate } from '../../../access/caller';
import { resetPin } from './pinResets';
import { spendPinToken } from './pins';

const right = { pin: '123456' };
const wrong = { pin: '654321' };

async function schoolWithUser() {
  const school = await testSchool();
  const owner = await school.addUser();
  async function spend({ accessToken }, { pinToken }) {
    const { caller } = await authenticate(school.services, accessToken);
    return school.write((tx) => spendPinToken(tx, caller, pinToken));
  }
  return { school, owner, spend, signInAnew: () => school.verifyPhone(owner.phone) };
}

test('a new sign-in serves no data until the PIN is entered, and cannot set another', async () => {
  const { school, owner, signInAnew } = await schoolWithUser();
  const { refreshToken, hasPin } = await signInAnew();
  const fresh = school.withToken((await school.anonymous.refreshTokens({ refreshToken })).accessToken);
  expect(hasPin).toBe(true);
  expect((await refusal(fresh.setFirstPin({ name: 'Orang Lain', ...wrong }))).code).toBe('pin_already_set');
  expect((await refusal(fresh.getMe())).code).toBe('pin_required');

  await fresh.checkPin(right);
  expect(await fresh.getMe()).toEqual(await owner.getMe());
});

test('a stored PIN is an argon2 hash that is useless without the server secret', async () => {
  const { school } = await schoolWithUser();
  const { pinHash } = await school.db.selectFrom('users').select('pinHash').executeTakeFirst();
  expect(pinHash).toMatch(/^\$argon2id\$/);
  expect(await verify(pinHash, right.pin)).toBe(false);
});

test('five wrong PINs lock PIN actions for 30 minutes, and leave reading open', async () => {
  const { school, owner } = await schoolWithUser();
  await refusal(owner.checkPin(wrong));
  await owner.checkPin(right);
  for (const attemptsLeft of [4, 3, 2, 1])
    expect(await refusal(owner.checkPin(wrong))).toMatchObject({ httpStatus: 422, attemptsLeft });
  const locked = { httpStatus: 423, lockedUntil: later(TEST_NOW, 30 * MINUTE_MS) };
  expect(await refusal(owner.checkPin(wrong))).toMatchObject(locked);

  school.clock.advance(30 * MINUTE_MS - 1);
  expect(await refusal(owner.checkPin(right))).toMatchObject(locked);
  await owner.getMe();
  school.clock.advance(1);
  expect((await refusal(owner.checkPin(wrong))).attemptsLeft).toBe(4);
  await owner.checkPin(right);
});

test("parallel guesses can't outrun the PIN count", async () => {
  const { school, owner } = await schoolWithUser();
  expect(await outcomesOf(16, () => owner.checkPin(wrong))).toEqual({ wrong_pin: 4, pin_locked: 12 });
  expect(await school.db.selectFrom('users').select('pinFailCount').execute()).toEqual([{ pinFailCount: 5 }]);
});

test("a stranger with a recycled number gets ten guesses in all, and can't lock the owner out", async () => {
  const { school, owner, signInAnew } = await schoolWithUser();
  const guess = async () => {
    const stranger = await signInAnew();
    return outcomesOf(6, () => stranger.checkPin(wrong));
  };
  expect(await guess()).toEqual({ wrong_pin: 4, pin_locked: 2 });
  await owner.checkPin(right);
  school.clock.advance(30 * MINUTE_MS);
  expect(await guess()).toEqual({ wrong_pin: 4, pin_reset_needed: 2 });
  school.clock.advance(30 * DAY_MS);
  expect((await refusal((await signInAnew()).checkPin(right))).code).toBe('pin_reset_needed');

  const { resetCode } = await school.write((tx) => resetPin(school.services, tx, owner.id));
  expect((await refusal(owner.getMe())).httpStatus).toBe(401);
  await (await signInAnew()).setFirstPin({ pin: '111222', resetCode });
  await (await signInAnew()).checkPin({ pin: '111222' });
});

test('a sign-in that a reset ends while its request is under way cannot choose the new PIN', async () => {
  const school = await testSchool();
  const owner = await school.addUser();
  school.app.addHook('preHandler', async ({ url }) => {
    if (url === '/auth/pin') await school.write((tx) => resetPin(school.services, tx, owner.id));
  });
  const stranger = await school.verifyPhone(owner.phone);
  expect((await refusal(stranger.setFirstPin({ name: 'Orang Lain', ...wrong }))).code).toBe(
    'unauthenticated',
  );
  expect((await school.verifyPhone(owner.phone)).hasPin).toBe(false);
});

test('a PIN token works once, on its own sign-in, for two minutes', async () => {
  const { school, owner, spend } = await schoolWithUser();
  const token = await owner.checkPin(right);
  expect((await refusal(spend(await school.signIn(owner.id), token))).code).toBe('pin_token_invalid');
  expect(await outcomesOf(4, () => spend(owner, token))).toEqual({ ok: 1, pin_token_invalid: 3 });

  const late = await owner.checkPin(right);
  school.clock.advance(2 * MINUTE_MS);
  expect((await refusal(spend(owner, late))).code).toBe('pin_token_invalid');
});

test('neither an earlier token nor a new sign-in gets round a PIN lock', async () => {
  const { owner, spend, signInAnew } = await schoolWithUser();
  const earlier = await owner.checkPin(right);
  await outcomesOf(5, () => owner.checkPin(wrong));
  expect((await refusal(spend(owner, earlier))).code).toBe('pin_locked');
  const fresh = await signInAnew();
  expect((await refusal(spend(fresh, await fresh.checkPin(right)))).code).toBe('pin_locked');
});

test('changing the PIN takes the old PIN and a new one-time code, and ends other sign-ins', async () => {
  const { school, owner, spend } = await schoolWithUser();
  const otherPhone = await school.signIn(owner.id);
  const token = await owner.checkPin(right);
  const change = { oldPin: '123456', newPin: '246810', code: '000000' };
  expect((await refusal(owner.changePin(change))).code).toBe('wrong_code');

  await owner.requestCode({ phone: owner.phone });
  expect(await refusal(owner.changePin({ ...change, oldPin: wrong.pin }))).toMatchObject({
    code: 'wrong_pin',
    attemptsLeft: 4,
  });
  await owner.changePin(change);

  expect((await refusal(owner.checkPin(right))).code).toBe('wrong_pin');
  await owner.checkPin({ pin: '246810' });
  expect((await refusal(otherPhone.getMe())).httpStatus).toBe(401);
  expect((await refusal(spend(owner, token))).code).toBe('pin_token_invalid');
  expect((await refusal(owner.changePin({ ...change, oldPin: '246810', newPin: '135790' }))).code).toBe(
    'wrong_code',
  );
});

test('a PIN change gives no extra guesses at the code or the PIN', async () => {
  const { owner } = await schoolWithUser();
  const change = (fields) =>
    owner.changePin({ oldPin: '123456', newPin: '246810', code: '000000', ...fields });
  await owner.requestCode({ phone: owner.phone });
  await outcomesOf(5, () => change({ code: '999999' }));
  expect((await refusal(change())).code).toBe('wrong_code');
  expect(await outcomesOf(6, () => change({ oldPin: wrong.pin }))).toEqual({ wrong_pin: 4, pin_locked: 2 });
});
