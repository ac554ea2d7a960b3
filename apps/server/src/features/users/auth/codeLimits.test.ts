import { DAY_MS, later, MINUTE_MS } from '@pesantren/contract';
import { pino } from 'pino';
import { expect, test } from 'vitest';
import { familySchool, outcomesOf, refusal, TEST_NOW } from '../../../../test';
import { inProcessClient } from '../../../../test/clients';

const HOME = '192.0.2.1';
const STRANGER = '198.51.100.1';
const newNumber = (index) => `0857${String(index).padStart(8, '0')}`;

async function schoolWithSms() {
  const sms = { sent: [], failed: [], isDown: false, logged: '' };
  async function send(phone, code) {
    (sms.isDown ? sms.failed : sms.sent).push({ phone, code });
    if (sms.isDown) throw new Error('down');
  }
  const log = pino({}, { write: (line) => (sms.logged += line) });
  const family = await familySchool({ otpSender: { send }, log });
  const { app, db } = family.school;
  const from = (remoteAddress) =>
    inProcessClient({ inject: (request) => app.inject({ ...request, remoteAddress }) });
  const ask = (address, phone) => from(address).requestCode({ phone });
  const verify = (address, phone, code = sms.sent.at(-1).code) => from(address).verifyCode({ phone, code });
  return {
    ...family,
    sms,
    ask,
    verify,
    signIn: (address, phone) => ask(address, phone).then(() => verify(address, phone)),
    /** Stands for a flood, which would take too long to send. */
    setCount: (key, count) => db.updateTable('counters').set({ count }).where('key', 'like', key).execute(),
  };
}

test("strangers who use up the school's allowance stop nobody whom it knows, and an admin sees and lifts that", async () => {
  const { school, admin, guardian, studentId, sms, ask, signIn, setCount } = await schoolWithSms();
  const abroad = await school.addUser({ phone: '+966501234567', children: [await school.addStudent()] });
  const others = [await school.addUser({ studentId }), await school.addUser({ identityStatus: 'verified' })];
  const selfMade = await school.addUser();
  for (const phone of [newNumber(0), '+60123456789']) await ask(STRANGER, phone);
  await setCount('code:new:%', 3000);
  await setCount('code:foreign:%', 100);
  await setCount('code:network:%', 1000);

  for (const phone of [newNumber(1), selfMade.phone, '+60123456780'])
    expect(await refusal(ask(HOME, phone))).toMatchObject({
      httpStatus: 429,
      retryAt: later(TEST_NOW, DAY_MS),
    });
  for (const { id, phone } of [admin, guardian, abroad, ...others])
    expect((await signIn(STRANGER, phone)).userId).toBe(id);

  const { items } = await admin.listCodeBlocks();
  expect(items).toMatchObject([{ kind: 'foreignNumbers' }, { kind: 'newNumbers', phone: null }]);
  expect(sms.logged.match(/"limit":"newNumbers"/g)).toHaveLength(1);
  expect(sms.logged).not.toMatch(/857000|192\.0\.2/);
  await admin.liftCodeBlock({ id: items[1].id });
  await signIn(HOME, newNumber(1));
  expect((await refusal(ask(HOME, '+60123456780'))).code).toBe('too_many_codes');
  const logged = (await admin.listAudit()).items.map(({ action }) => action);
  expect(logged.slice(0, 3)).toEqual(['code_limit.block_lifted', 'code_limit.reached', 'code_limit.reached']);
});

test('one network gets five codes at once for a number and ten a day, and she still signs in', async () => {
  const { school, guardian, sms, ask, verify, signIn } = await schoolWithSms();
  const flood = () => outcomesOf(12, () => ask(STRANGER, guardian.phone));
  expect(await flood()).toEqual({ ok: 5, too_many_codes: 7 });
  school.clock.advance(5 * MINUTE_MS);
  expect(await flood()).toEqual({ ok: 5, too_many_codes: 7 });
  expect((await refusal(ask(STRANGER, guardian.phone))).retryAt).toBe(later(TEST_NOW, DAY_MS));
  expect(sms.sent).toHaveLength(10);

  // On the stranger's own Wi-Fi, by any code that reached her; elsewhere, by one of her own.
  await verify(STRANGER, guardian.phone, sms.sent[5].code);
  for (let times = 0; times < 3; times++) await signIn(HOME, guardian.phone);
});

test("a stranger's requests and guesses don't kill the code that she asked for, nor add to its five guesses", async () => {
  const { school, guardian, sms, ask, verify } = await schoolWithSms();
  const { phone } = guardian;
  await ask(HOME, phone);
  await ask(STRANGER, phone);
  const wrong = ['111111', '222222', '333333'].find((guess) => sms.sent.every(({ code }) => code !== guess));
  await outcomesOf(12, (index) => verify(`198.51.100.${index + 1}`, phone, wrong));
  expect((await verify(HOME, phone, sms.sent[0].code)).userId).toBe(guardian.id);

  await ask(HOME, phone);
  await outcomesOf(12, (index) => verify(index % 2 ? HOME : STRANGER, phone, '000001'));
  expect(await school.db.selectFrom('oneTimeCodes').select('guesses').execute()).toEqual([{ guesses: 5 }]);
});

test('a number costs at most thirty messages a day, and the office can name it and lift its limit', async () => {
  const { admin, guardian, ask, signIn } = await schoolWithSms();
  const { phone } = guardian;
  // One IPv6 household is one network.
  expect(await outcomesOf(8, (index) => ask(`2001:db8::${index + 1}`, phone))).toEqual({
    ok: 5,
    too_many_codes: 3,
  });
  expect(await outcomesOf(30, (index) => ask(`198.51.100.${index}`, phone))).toEqual({
    ok: 25,
    too_many_codes: 5,
  });

  const { items } = await admin.listCodeBlocks();
  expect(items).toMatchObject([
    { kind: 'number', phone, name: 'Siti Rahmah', endsAt: later(TEST_NOW, DAY_MS) },
  ]);
  expect(await outcomesOf(2, () => admin.liftCodeBlock({ id: items[0].id }))).toEqual({ ok: 2 });
  await signIn(HOME, phone);
  expect((await admin.listCodeBlocks()).items).toEqual([]);
});

test("a block's number is kept neither past its end nor past a deletion", async () => {
  const { school, admin, guardian, ask } = await schoolWithSms();
  const kept = () => school.db.selectFrom('codeBlocks').select('phone').execute();
  for (const phone of [guardian.phone, newNumber(0)]) await outcomesOf(6, () => ask(STRANGER, phone));
  await guardian.requestDeletion();
  await admin.completeDeletion({ id: guardian.id });
  await school.runJobs();
  expect(await kept()).toEqual([{ phone: '+6285700000000' }]);
  school.clock.advance(5 * MINUTE_MS);
  expect((await admin.listCodeBlocks()).items).toEqual([]);
  await school.runJobs();
  expect(await kept()).toEqual([]);
});

test("a used code costs the school's Wi-Fi nothing, and only unused ones reach its limit", async () => {
  const { admin, ask, signIn, setCount } = await schoolWithSms();
  await ask(HOME, newNumber(0));
  await setCount('code:network:%', 999);
  for (let parent = 1; parent <= 5; parent++) await signIn(HOME, newNumber(parent));
  expect(await outcomesOf(3, (index) => ask(HOME, newNumber(10 + index)))).toEqual({
    ok: 1,
    too_many_codes: 2,
  });
  await signIn(STRANGER, newNumber(20));
  expect((await admin.listCodeBlocks()).items).toMatchObject([{ kind: 'network' }]);
});

test('a failed send costs no allowance, leaves the code that arrived good, and gives no code to guess at', async () => {
  const { sms, ask, verify, signIn } = await schoolWithSms();
  const phone = newNumber(0);
  await ask(HOME, phone);
  sms.isDown = true;
  for (let times = 0; times < 12; times++)
    expect((await refusal(ask(HOME, phone))).code).toBe('code_not_sent');
  const unsent = sms.failed.find(({ code }) => code !== sms.sent[0].code);
  expect((await refusal(verify(HOME, phone, unsent.code))).code).toBe('wrong_code');
  await verify(HOME, phone);
  sms.isDown = false;
  await signIn(HOME, phone);
});
