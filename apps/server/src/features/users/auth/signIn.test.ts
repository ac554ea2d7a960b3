import { DAY_MS, HOUR_MS, MINUTE_MS } from '@pesantren/contract';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { pino } from 'pino';
import { describe, expect, onTestFinished, test } from 'vitest';
import { outcomesOf, refusal, testSchool } from '../../../../test';
import { sendThrough } from '../../messages/gateway';
import { gatewayFrom } from '../../messages/gatewaySettings';
import { textingSender } from './otpSender';

const phone = '0812-3456-7890';

async function schoolWithSms() {
  const sent = [];
  const school = await testSchool({ otpSender: { send: async (phone, code) => sent.push({ phone, code }) } });
  const api = school.anonymous;
  async function newCode(to = phone) {
    await api.requestCode({ phone: to });
    const { code } = sent.at(-1);
    return { code, wrong: code === '111111' ? '222222' : '111111' };
  }
  return { school, api, sent, newCode };
}

describe('one-time codes', () => {
  test('a new user verifies a code, gives a name and sets PIN 123456 before any data is served', async () => {
    const { school, api, newCode } = await schoolWithSms();
    const { code } = await newCode();
    expect(code).toMatch(/^\d{6}$/);
    const { accessToken, hasPin } = await api.verifyCode({ phone, code });
    const user = school.withToken(accessToken);
    expect(hasPin).toBe(false);
    expect((await refusal(user.listOwnStudents())).code).toBe('pin_required');

    await user.setFirstPin({ name: 'Siti Rahmah', pin: '123456' });
    expect(await user.getMe()).toMatchObject({
      name: 'Siti Rahmah',
      phone: '+6281234567890',
      roles: ['applicant'],
      students: [],
    });
  });

  test('every way of typing a number reaches one account, and a foreign number works', async () => {
    const { api, newCode } = await schoolWithSms();
    const signIn = async (phone) =>
      (await api.verifyCode({ phone, code: (await newCode(phone)).code })).userId;
    const userId = await signIn(phone);
    for (const typed of ['+62 812 3456 7890', '6281234567890', '81234567890', '+62 0812-3456-7890'])
      expect(await signIn(typed)).toBe(userId);
    expect(await signIn('+966 50 123 4567')).not.toBe(userId);
    expect((await refusal(api.requestCode({ phone: '12' }))).fields).toEqual({
      phone: { code: 'bad_phone' },
    });
  });

  test('a number pasted from a contact card, with its invisible direction marks, is the same number', async () => {
    const { api, sent } = await schoolWithSms();
    await api.requestCode({ phone: '\u202a+62\u00a0812\u20113456\u20117890\u202c' });
    expect(sent[0].phone).toBe('+6281234567890');
  });

  test('a code works once, for its own number, for five minutes', async () => {
    const { school, api, newCode } = await schoolWithSms();
    const { code, wrong } = await newCode();
    expect(await refusal(api.verifyCode({ phone, code: wrong }))).toMatchObject({
      httpStatus: 401,
      code: 'wrong_code',
    });
    expect((await refusal(api.verifyCode({ phone: '081299999999', code }))).httpStatus).toBe(401);
    school.clock.advance(5 * MINUTE_MS - 1);
    expect(await outcomesOf(4, () => api.verifyCode({ phone, code }))).toEqual({ ok: 1, wrong_code: 3 });

    const late = await newCode();
    school.clock.advance(5 * MINUTE_MS);
    expect((await refusal(api.verifyCode({ phone, code: late.code }))).code).toBe('wrong_code');
  });

  test("a code allows five guesses, and parallel ones can't outrun the count", async () => {
    const { school, api, newCode } = await schoolWithSms();
    const first = await newCode();
    await outcomesOf(4, () => api.verifyCode({ phone, code: first.wrong }));
    await api.verifyCode({ phone, code: first.code });

    const { code, wrong } = await newCode();
    await outcomesOf(30, () => api.verifyCode({ phone, code: wrong }));
    expect(await school.db.selectFrom('oneTimeCodes').select('guesses').execute()).toEqual([{ guesses: 5 }]);
    expect((await refusal(api.verifyCode({ phone, code }))).code).toBe('wrong_code');
  });

  test("codes go to the school's SMS gateway, and its refusal is reported without logging the code", async () => {
    const received = [];
    let status = 200;
    const gateway = createServer(async (request, response) => {
      received.push({ authorization: request.headers.authorization, ...(await json(request)) });
      response.writeHead(status).end();
    }).listen(0, '127.0.0.1');
    await once(gateway, 'listening');
    onTestFinished(() => void gateway.close());
    let logged = '';
    const { anonymous: api } = await testSchool({
      otpSender: textingSender(
        sendThrough(
          gatewayFrom({
            SMS_GATEWAY_URL: `http://127.0.0.1:${gateway.address().port}/sms`,
            SMS_GATEWAY_TOKEN: 'gateway-token',
          }),
        ),
      ),
      log: pino({}, { write: (line) => (logged += line) }),
    });

    await api.requestCode({ phone });
    const [{ code }] = received;
    expect(received).toEqual([
      {
        authorization: 'Bearer gateway-token',
        phone: '+6281234567890',
        code,
        message: expect.stringContaining(code),
      },
    ]);
    await api.verifyCode({ phone, code });

    status = 500;
    expect(await refusal(api.requestCode({ phone }))).toMatchObject({
      httpStatus: 502,
      code: 'code_not_sent',
    });
    expect(logged).toContain('answered 500');
    expect(logged).not.toMatch(new RegExp(`\\b${received[1].code}\\b|81234567890|gateway-token`));
  });
});

describe('signIns', () => {
  test('a refresh whose reply was lost can be retried, until the new tokens are used', async () => {
    const school = await testSchool();
    const user = await school.addUser();
    const refresh = ({ refreshToken }) => school.anonymous.refreshTokens({ refreshToken });

    const lost = await refresh(user);
    const kept = await refresh(user);
    expect((await school.withToken(kept.accessToken).getMe()).id).toBe(user.id);
    for (const stale of [user, lost]) {
      expect((await refusal(refresh(stale))).code).toBe('unauthenticated');
      expect((await refusal(school.withToken(stale.accessToken).getMe())).code).toBe('unauthenticated');
    }
  });

  test('an access token lasts 12 hours, and an unused sign-in 180 days', async () => {
    const school = await testSchool();
    const refresh = ({ refreshToken }) => school.anonymous.refreshTokens({ refreshToken });
    const first = await refresh(await school.addUser());
    school.clock.advance(12 * HOUR_MS);
    expect((await refusal(school.withToken(first.accessToken).getMe())).httpStatus).toBe(401);
    const second = await refresh(first);
    await school.withToken(second.accessToken).getMe();

    school.clock.advance(180 * DAY_MS);
    expect((await refusal(refresh(second))).httpStatus).toBe(401);
    await school.runJobs();
    expect(await school.db.selectFrom('signIns').select('id').execute()).toEqual([]);
  });

  test("signing out revokes both tokens, and leaves the user's other phone signed in", async () => {
    const school = await testSchool();
    const user = await school.addUser();
    const otherPhone = await school.signIn(user.id);
    await user.signOut();
    expect((await refusal(user.getMe())).httpStatus).toBe(401);
    expect(
      (await refusal(school.anonymous.refreshTokens({ refreshToken: user.refreshToken }))).httpStatus,
    ).toBe(401);
    await otherPhone.getMe();
  });
});
