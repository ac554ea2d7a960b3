import { expect, test } from 'vitest';
import { refusal, testSchool } from '../../../../test';

test('the fifth wrong code says to ask for a new one, and the old PIN is no new PIN', async () => {
  const school = await testSchool();
  const user = await school.addUser({ language: 'en' });
  const { phone } = user;
  await user.requestCode({ phone });
  const causes = [];
  for (let guess = 0; guess < 6; guess++)
    causes.push((await refusal(user.verifyCode({ phone, code: '111111' }))).cause);
  expect(causes).toEqual([...Array(4).fill(undefined), 'code_used_up', 'code_used_up']);

  await user.requestCode({ phone });
  const same = { oldPin: '123456', newPin: '123456', code: '000000' };
  expect((await refusal(user.changePin(same))).code).toBe('pin_unchanged');
  // That refusal has not spent the code.
  expect(await user.verifyCode({ phone, code: '000000' })).toMatchObject({ language: 'en' });
});

test('a sign-out token ends its own sign-in, and nothing else', async () => {
  const school = await testSchool();
  const kept = await school.addUser();
  const keptId = kept.signInId;
  const { signOutToken, refreshToken } = await school.verifyPhone(kept.phone);
  const lost = await school.anonymous.refreshTokens({ refreshToken });
  expect(lost.signOutToken).toBe(signOutToken);

  for (const guessed of [keptId, `${keptId}.${signOutToken.split('.')[1]}`])
    expect((await refusal(school.anonymous.endSignIn({ signOutToken: guessed }))).code).toBe('not_found');
  expect((await refusal(school.withToken(signOutToken).getMe())).code).toBe('unauthenticated');
  await school.anonymous.endSignIn({ signOutToken });
  await school.anonymous.endSignIn({ signOutToken });
  expect((await refusal(school.anonymous.refreshTokens({ refreshToken: lost.refreshToken }))).code).toBe(
    'unauthenticated',
  );
  expect((await kept.listOtherSignIns()).items).toEqual([]);
});
