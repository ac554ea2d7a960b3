import { endpoints, moneyHeaders, totalOf } from '@pesantren/contract';
import { randomUUID } from 'node:crypto';
import { expect, onTestFinished } from 'vitest';
import { outcomesOf, testSchool } from '.';
import { authenticate } from '../src/access/caller';
import { applyGatewayEvent } from '../src/features/money/gateway/gateway';
import { ledgerFaults } from '../src/features/money/verify';
import { issuePinToken } from '../src/features/users/auth/pins';

export const moneyOptions = (pinToken, key = randomUUID()) => ({
  headers: { [moneyHeaders.pinToken]: pinToken, [moneyHeaders.idempotencyKey]: key },
});

/** The same user, whose money calls carry a fresh PIN token and key unless given `await user.pinned(key)`. */
export async function withPinEntered(school, user) {
  const { signInId } = (await authenticate(school.services, user.accessToken)).caller;
  const pinned = async (key) =>
    moneyOptions(await issuePinToken({ db: school.db, now: school.clock.now() }, signInId), key);
  const calls = Object.keys(endpoints)
    .filter((name) => endpoints[name].money)
    .map((name) => [name, async (input, options) => user[name](input, options ?? (await pinned()))]);
  return { ...user, ...Object.fromEntries(calls), pinned };
}

/** Counts the outcomes of calls that are under way. */
export const tally = (calls) => outcomesOf(calls.length, (index) => calls[index]);

export const billOrder = (bills) => ({
  purpose: 'bill',
  amount: totalOf(bills),
  billIds: bills.map(({ id }) => id),
});
export const topupOrder = (account, amount) => ({ purpose: 'topup', amount, targetId: account.id });

/** A student with bills of 500,000 and 450,000 and an empty wallet. The test ends by checking the ledger. */
export async function moneySchool(options, start = testSchool) {
  const school = await start(options);
  const addPayer = async (fields) =>
    withPinEntered(school, await school.addUser({ identityStatus: 'verified', ...fields }));
  const student = await school.addStudent({ studentNo: '0024017', name: 'Ahmad Fauzan' });
  const studentId = student.id;
  const mother = await addPayer({ name: 'Siti Rahmah', children: [student] });
  const finance = await addPayer({ roles: ['finance'], identityStatus: 'none' });
  const admin = await addPayer({ roles: ['admin'], identityStatus: 'none' });

  await admin.generateBills({ period: '2026-12', amount: 450_000, dueDate: '2026-12-10' });
  await admin.generateBills({ period: '2027-01', amount: 500_000, dueDate: '2027-01-25' });
  const bills = (await mother.listBills({ studentId })).items;
  const [pocket, savings] = (await mother.listAccounts({ studentId })).items;
  onTestFinished(async () => expect(await ledgerFaults(school.db)).toEqual([]));

  return {
    school,
    student,
    studentId,
    mother,
    finance,
    admin,
    bills,
    pocket,
    savings,
    addPayer,
    pay: (order, payer = mother, options) =>
      payer.createPayment({ ...order, method: 'bank_transfer' }, options),
    deposit: (account, amount) => finance.recordCash(topupOrder(account, amount)),
    gatewaySays: (outcome, { providerRef }) => applyGatewayEvent(school.services, { providerRef, outcome }),
    billStatuses: async () => (await admin.listBills({ studentId })).items.map(({ status }) => status),
    balances: async () => (await admin.listAccounts({ studentId })).items.map(({ balance }) => balance),
    entriesOf: async ({ id }) =>
      (await admin.listTransactions({ studentId, accountId: id, limit: 100 })).items,
  };
}
