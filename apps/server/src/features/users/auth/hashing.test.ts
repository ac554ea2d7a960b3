import { MINUTE_MS } from '@pesantren/contract';
import { expect, test, vi } from 'vitest';
import { familySchool, outcomesOf } from '../../../../test';

const pin = '123456';

/** Makes the call twenty times at once. Each hash, and nothing else, asks for the PINs' key. */
async function flood({ services }, call) {
  const key = vi.spyOn(services.secrets, 'key');
  const outcomes = await outcomesOf(20, call);
  const hashes = key.mock.calls.filter(([purpose]) => purpose === 'pins').length;
  key.mockRestore();
  return { ...outcomes, hashes };
}

test('setting a first PIN hashes once, however often it is sent', async () => {
  const { school, admin, guardian } = await familySchool();
  const fresh = await school.verifyPhone('085700001111');
  expect(await flood(school, () => fresh.setFirstPin({ pin }))).toEqual({ invalid_input: 20, hashes: 0 });
  expect(await flood(school, () => fresh.setFirstPin({ name: 'Nur', pin }))).toEqual({
    ok: 1,
    pin_already_set: 19,
    hashes: 1,
  });

  await admin.resetUserPin({ id: guardian.id });
  const finder = await school.verifyPhone(guardian.phone);
  expect((await flood(school, () => finder.setFirstPin({ pin, resetCode: 'AAAA-AAAA' }))).hashes).toBe(0);
});

test('wrong PINs are hashed only until their lock', async () => {
  const { school, guardian, teacher, admin } = await familySchool();
  for (const call of [
    () => guardian.checkPin({ pin: '000000' }),
    () => teacher.changePin({ oldPin: '000000', newPin: pin, code: '000000' }),
    () => admin.endOtherSignIns({ pin: '000000' }),
  ])
    expect(await flood(school, call)).toEqual({ wrong_pin: 4, pin_locked: 16, hashes: 5 });
});

test("an account's right PIN is checked at most 300 times a minute, over all its sign-ins", async () => {
  const { school, guardian, teacher } = await familySchool();
  const otherPhone = await school.signIn(guardian.id);
  await guardian.checkPin({ pin });
  await school.db.updateTable('counters').set({ count: 298 }).where('key', 'like', 'pin:right:%').execute();
  expect(
    await flood(school, () => otherPhone.changePin({ oldPin: pin, newPin: '246810', code: '999999' })),
  ).toEqual({
    wrong_code: 2,
    too_many_pin_checks: 18,
    hashes: 2,
  });
  expect(await flood(school, () => guardian.checkPin({ pin }))).toEqual({
    too_many_pin_checks: 20,
    hashes: 0,
  });
  await teacher.checkPin({ pin });
  school.clock.advance(MINUTE_MS);
  await guardian.checkPin({ pin });
});
