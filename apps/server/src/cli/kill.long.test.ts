import { monthOf, shiftDate } from '@pesantren/contract';
import { expect, test } from 'vitest';
import { smallDemo, testCli } from '../../test/cli';
import { demoSignIn, httpClient } from '../../test/clients';
import { moneyOptions } from '../../test/money';
import { seededRandom } from '../demo/random';

const KILLS = 20;
const TOPUP = 1_000;

const pinned = async (user) => moneyOptions((await user.checkPin({ pin: '123456' })).pinToken);

test('every acknowledged roll and payment survives 20 SIGKILLs', async () => {
  const cli = await testCli();
  let server = await cli.start(...smallDemo);
  const tokens = [];
  for (const account of ['admin', 'mother', 'finance'])
    tokens.push((await demoSignIn(server.address, account)).accessToken);
  const connect = () => tokens.map((token) => httpClient(server.address, token));
  let [admin, mother, finance] = connect();
  const studentIds = (await admin.searchDirectory()).items.map(({ id }) => id);
  const studentId = (await mother.listOwnStudents()).items[0].id;
  const readPocket = async () => (await mother.listAccounts({ studentId })).items[0];
  const pocket = await readPocket();

  const rolls = [];
  const payments = [];
  async function takeRoll() {
    const roll = { date: shiftDate('2020-01-01', -rolls.length) };
    rolls.push(roll);
    const mark = { date: roll.date, session: 'subuh', status: 'sick', markedAt: '2020-01-01T00:00:00Z' };
    await admin.markAttendance({ marks: studentIds.map((id) => ({ ...mark, studentId: id })) });
    roll.isAcknowledged = true;
  }
  async function topUp() {
    const order = { purpose: 'topup', targetId: pocket.id, amount: TOPUP, method: 'e_wallet' };
    // A top-up that a kill left waiting is finished first, as the desk would.
    const waiting = (await mother.listPayments({ targetId: pocket.id })).items.find(
      ({ status }) => status === 'pending',
    );
    const payment = { id: (waiting ?? (await mother.createPayment(order, await pinned(mother)))).id };
    payments.push(payment);
    await finance.confirmPayment({ id: payment.id }, await pinned(finance));
    payment.isConfirmed = true;
  }

  const random = seededRandom(1);
  for (let kill = 0; kill < KILLS; kill++) {
    let [rollsLeft, killed] = [Infinity, undefined];
    // Only a lost connection may end a writer. A refusal fails the test.
    const untilKilled = async (write) => {
      while (!killed)
        await write().catch((error) =>
          expect([error.message, Boolean(killed)]).toEqual([
            expect.stringMatching(/fetch failed|terminated/),
            true,
          ]),
        );
    };
    const rollAndCount = () => takeRoll().then(() => --rollsLeft <= 0 && (killed ??= server.stop('SIGKILL')));
    await Promise.all([
      untilKilled(() => topUp().then(() => (rollsLeft = Math.min(rollsLeft, random.between(1, 60))))),
      ...[1, 2, 3].map(() => untilKilled(rollAndCount)),
    ]);
    await killed;
    server = await cli.start(...smallDemo);
    [admin, mother, finance] = connect();
  }

  const marksOn = {};
  for (const month of new Set(rolls.map(({ date }) => monthOf(date))))
    for (const id of studentIds)
      for (const { date } of (await admin.getAttendance({ studentId: id, month })).items)
        marksOn[date] = (marksOn[date] ?? 0) + 1;
  for (const { date, isAcknowledged } of rolls)
    expect(isAcknowledged ? [studentIds.length] : [undefined, studentIds.length], date).toContain(
      marksOn[date],
    );
  expect(
    rolls.some(({ isAcknowledged }) => !isAcknowledged),
    'a kill fell amid a roll',
  ).toBe(true);

  const paid = new Set();
  for (const { id, isConfirmed } of payments) {
    const { status } = await mother.getPayment({ id });
    expect(isConfirmed ? ['paid'] : ['pending', 'paid']).toContain(status);
    if (status === 'paid') paid.add(id);
  }
  expect(paid.size).toBeGreaterThanOrEqual(KILLS);
  expect((await readPocket()).balance).toBe(pocket.balance + paid.size * TOPUP);
  expect((await cli.run('verify')).json).toEqual({ ok: true, problems: [] });
});
