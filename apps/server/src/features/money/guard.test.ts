import { endpoints, MINUTE_MS, moneyHeaders } from '@pesantren/contract';
import { expect, test } from 'vitest';
import { refusal } from '../../../test';
import { billOrder, moneyOptions, moneySchool, tally, topupOrder } from '../../../test/money';

test('every money call is refused without a PIN token, with a spent one, or without a key', async () => {
  const { studentId, pocket, pay, addPayer } = await moneySchool();
  const admin = await addPayer({ roles: ['admin'] });
  const { pinToken } = await admin.checkPin({ pin: '123456' });
  await pay(topupOrder(pocket, 1_000), admin, moneyOptions(pinToken));

  const samples = { studentId, purpose: 'topup', method: 'e_wallet', billIds: [] };
  for (const [name, { input }] of Object.entries(endpoints).filter(([, { money }]) => money)) {
    const fields = Object.fromEntries(
      Object.keys(input.joi.describe().keys).map((key) => [key, samples[key] ?? '1']),
    );
    const codeWith = async (options) => (await refusal(admin[name](fields, options))).code;
    expect([
      name,
      await codeWith({ headers: { [moneyHeaders.idempotencyKey]: name } }),
      await codeWith(moneyOptions(pinToken)),
      await codeWith(await admin.pinned('')),
    ]).toEqual([name, 'pin_token_invalid', 'pin_token_invalid', 'idempotency_key_needed']);
  }
});

test('a PIN token serves one call, of its own user, for two minutes', async () => {
  const { school, mother, finance, pocket, pay } = await moneySchool();
  const payWith = ({ pinToken }) => pay(topupOrder(pocket, 1_000), mother, moneyOptions(pinToken));
  const pin = '123456';
  const shared = await mother.checkPin({ pin });
  expect(await tally([1, 2, 3].map(() => payWith(shared)))).toEqual({ ok: 1, pin_token_invalid: 2 });
  expect((await refusal(payWith(await finance.checkPin({ pin })))).code).toBe('pin_token_invalid');
  const stale = await mother.checkPin({ pin });
  school.clock.advance(2 * MINUTE_MS);
  expect((await refusal(payWith(stale))).code).toBe('pin_token_invalid');
});

test('an unverified guardian reads bills and balances, but moves no money', async () => {
  const { student, studentId, bills, pocket, pay, addPayer } = await moneySchool();
  for (const identityStatus of ['none', 'pending', 'rejected']) {
    const guardian = await addPayer({ children: [student], identityStatus });
    expect(
      await tally([
        guardian.listBills({ studentId }),
        guardian.listAccounts({ studentId }),
        pay(billOrder(bills), guardian),
        guardian.transferToPocket({ studentId, amount: 1 }),
        guardian.requestWithdrawal({ accountId: pocket.id, amount: 1 }),
      ]),
    ).toEqual({ ok: 2, identity_not_verified: 3 });
  }
});

test('a repeat returns the first result, and the same key with another body is refused', async () => {
  const { student, studentId, mother, pocket, deposit, addPayer } = await moneySchool();
  const request = { accountId: pocket.id, amount: 10_000 };
  const options = await mother.pinned('one-key');
  expect((await refusal(mother.requestWithdrawal(request, options))).code).toBe('exceeds_balance');

  await deposit(pocket, 30_000);
  const first = await mother.requestWithdrawal(request, options);
  expect(await mother.requestWithdrawal({ amount: '10.000', accountId: pocket.id }, options)).toEqual(first);
  expect(await mother.requestWithdrawal(request, await mother.pinned('one-key'))).toEqual(first);
  expect(await refusal(mother.requestWithdrawal({ ...request, amount: 5_000 }, options))).toMatchObject({
    httpStatus: 409,
    code: 'idempotency_key_reused',
  });

  const father = await addPayer({ children: [student] });
  await father.requestWithdrawal(request, await father.pinned('one-key'));
  expect((await mother.listWithdrawals({ studentId })).items).toHaveLength(2);
});
