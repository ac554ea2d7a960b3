import { DAY_MS } from '@pesantren/contract';
import { expect, test } from 'vitest';
import { refusal, testSchool } from '../../../../test';

test('reviewers sign in with a lasting code that is never sent, and can reach no student', async () => {
  const sent = [];
  const school = await testSchool({ otpSender: { send: async (phone) => void sent.push(phone) } });
  const { anonymous } = school;
  const admin = await school.addUser({ roles: ['admin'] });
  const student = await school.addStudent({
    linkCode: 'K7MP4XRA',
    linkCodeExpiresAt: '2999-01-01T00:00:00.000Z',
  });
  const codeOf = async (call) => (await refusal(call)).code;
  async function signIn({ phone, code, pin }) {
    await anonymous.requestCode({ phone });
    const client = school.withToken((await anonymous.verifyCode({ phone, code })).accessToken);
    await client.checkPin({ pin });
    return client;
  }
  expect(await admin.getReviewAccount()).toEqual({ account: null });

  const atOnce = await Promise.all([admin.issueReviewAccount(), admin.issueReviewAccount()]);
  expect(atOnce[0].phone).toBe(atOnce[1].phone);
  const first = await admin.issueReviewAccount();
  const { phone, code, pin } = first;
  await signIn(first);
  school.clock.advance(400 * DAY_MS);
  const reviewer = await signIn(first);
  const { id, ...me } = await reviewer.getMe();
  expect(me).toMatchObject({ roles: ['applicant'], students: [] });
  expect(sent).toEqual([]);

  const link = { studentNo: student.studentNo, code: 'K7MP4XRA', relation: 'mother', consent: true };
  for (const attempt of [
    () => reviewer.linkStudent(link),
    () => reviewer.changePin({ oldPin: pin, newPin: pin === '246810' ? '135790' : '246810', code }),
    () => admin.updateUser({ id, roles: ['health'] }),
    () => admin.updateUser({ id, studentId: student.id }),
    () => admin.addUser({ phone, name: 'Guru', roles: ['teacher'], holderId: id }),
    () => admin.changeUserPhone({ id, phone: '081299990000' }),
  ])
    expect(await codeOf(attempt())).toBe('review_account');
  expect(await codeOf(reviewer.getProfile({ studentId: student.id }))).toBe('not_found');

  // It takes no more guesses than a texted code.
  await anonymous.requestCode({ phone });
  const wrong = { phone, code: code === '111111' ? '222222' : '111111' };
  for (let guess = 0; guess < 5; guess++) await refusal(anonymous.verifyCode(wrong));
  expect(await codeOf(anonymous.verifyCode({ phone, code }))).toBe('wrong_code');

  const second = await admin.issueReviewAccount();
  expect(await codeOf(reviewer.getMe())).toBe('unauthenticated');
  expect(await codeOf(signIn(first))).toBe('wrong_code');
  const next = await signIn(second);

  await admin.removeReviewAccount();
  expect(await codeOf(next.getMe())).toBe('unauthenticated');
  expect(await codeOf(signIn(second))).toBe('wrong_code');
  expect(await admin.getReviewAccount()).toEqual({ account: null });
});
