import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { billOrder, moneySchool } from '../../../test/money';
import { ledgerFaults } from './verify';

const damages = {
  'update accounts set balance = balance + 1': /^Account .* not the sum/,
  [`update transactions set "balanceAfter" = 7 where kind = 'deposit'`]: /^Entry /,
  [`delete from transactions where kind = 'transfer_out'`]: /^Transfer /,
  [`update "withdrawRequests" set status = 'paid'`]: /^Withdrawal /,
  'update transactions set "paymentId" = null': /^Deposit /,
  'update payments set amount = amount + 1': /^Payment .* listed for refund/,
  [`delete from transactions where kind = 'deposit'`]: /^Payment .* deposited/,
  'update bills set amount = amount + 1': /^Payment .* the bills/,
  [`update bills set status = 'paid'`]: /^Bill /,
};

test('the ledger check names each kind of damage', async () => {
  const { school, studentId, mother, finance, bills, pocket, savings, deposit } = await moneySchool();
  await finance.recordCash(billOrder([bills[0]]));
  await deposit(savings, 9_000);
  await mother.transferToPocket({ studentId, amount: 4_000 });
  await mother.requestWithdrawal({ accountId: pocket.id, amount: 1_000 });

  for (const [statement, fault] of Object.entries(damages)) {
    const trial = await school.db.startTransaction().execute();
    await sql.raw(statement).execute(trial);
    const faults = await ledgerFaults(trial);
    await trial.rollback().execute();
    expect(faults).toContainEqual(expect.stringMatching(fault));
  }
});
