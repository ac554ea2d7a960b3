import { creditKinds, openPaymentStatuses } from '@pesantren/contract';
import { sql } from 'kysely';
import type { Db } from '../../platform/db/tables';

const signed = sql`case when t.kind in (${sql.join(creditKinds)}) then t.amount else -t.amount end`;
const netOfEntries = sql`select coalesce(sum(${signed}), 0) from transactions t`;
const isOpen = sql`p.status in (${sql.join(openPaymentStatuses)})`;

/** Each finds the ids that break one rule, in a single statement, so that it is exact on a running school. */
const checks = {
  'Account ID has a balance that is not the sum of its entries.': sql`
    select id from accounts a
    where balance <> (${netOfEntries} where t."accountId" = a.id)
      or "entryCount" <> (select count(*) from transactions t where t."accountId" = a.id)`,

  'Entry ID does not follow from the entries before it, or leaves a negative balance.': sql`
    select id from (
      select id, "balanceAfter", sum(${signed}) over (partition by "accountId" order by position) as running
      from transactions t
    ) entries where "balanceAfter" <> running or running < 0`,

  'Transfer ID does not put in what it takes out.': sql`
    select "moveId" as id from transactions t where kind in ('transfer_in', 'transfer_out')
    group by "moveId" having sum(${signed}) <> 0`,

  'Withdrawal ID does not match what was debited.': sql`
    select id from "withdrawRequests" w
    where case when status = 'paid' then -amount else 0 end <> (${netOfEntries} where t."moveId" = w.id)`,

  'Deposit ID has no payment into its account.': sql`
    select t.id from transactions t left join payments p on p.id = t."paymentId" and p."targetId" = t."accountId"
    where t.kind = 'deposit' and p.id is null`,

  'Payment ID is not fully applied or listed for refund.': sql`
    select id from payments
    where case when status = 'paid' then amount else 0 end <> "appliedAmount" + "refundAmount"`,

  'Payment ID does not match what was deposited.': sql`
    select id from payments p
    where purpose = 'topup' and "appliedAmount" <> (${netOfEntries} where t."moveId" = p.id)`,

  'Payment ID does not match the bills that it settled or holds.': sql`
    select id from payments p
    where purpose = 'bill' and case when ${isOpen} then amount else "appliedAmount" end
      <> (select coalesce(sum(b.amount), 0) from bills b where b."paymentId" = p.id)`,

  'Bill ID has a status that its payment does not bear out.': sql`
    select b.id from bills b left join payments p on p.id = b."paymentId"
    where not case when p.id is null then b.status in ('unpaid', 'void')
      when ${isOpen} then b.status = 'pending'
      else p.status = 'paid' and b.status = 'paid' end`,

  'Donation program ID shows a total that is not the sum of its donations.': sql`
    select id from "donationPrograms" d
    where collected <> (select coalesce(sum("appliedAmount"), 0) from payments p where p."targetId" = d.id)`,

  'Application ID has a fee that was taken twice.': sql`
    select "targetId" as id from payments where purpose = 'admission' and "appliedAmount" > 0
    group by "targetId", variant having count(*) > 1`,
};

/** What is wrong in the school's money, as sentences. Empty when every rupiah is accounted for. */
export async function ledgerFaults(db: Db): Promise<string[]> {
  const faults: string[] = [];
  for (const [sentence, offenders] of Object.entries(checks)) {
    const { rows } = await offenders.$castTo<{ id: string }>().execute(db);
    for (const { id } of rows) faults.push(sentence.replace('ID', id));
  }
  return faults;
}
