import {
  type Bill,
  type BillingOutcome,
  type BillingRun,
  enrolledStatuses,
  totalOf,
} from '@pesantren/contract';
import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';
import { readersOf } from '../../../access/readers';
import { audit } from '../../../platform/audit';
import { takeTurn } from '../../../platform/counters';
import { insertMany } from '../../../platform/db/batches';
import type { Db, Tables } from '../../../platform/db/tables';
import { newId } from '../../../platform/ids';
import type { Work } from '../../../platform/work';
import { sendNotice } from '../../notices/send';
import { lockStudents } from '../../records/changes';
import { announceMoney } from '../announce';
/** The bills that a run would add, and what it would skip. */
export async function planBills(db: Db, { period, amount, dueDate, class: className }: BillingRun) {
  let roll = db
    .selectFrom('students')
    .leftJoin('tuitionRates as rate', 'rate.studentId', 'students.id')
    .leftJoin('bills', (join) =>
      join
        .onRef('bills.studentId', '=', 'students.id')
        .on('period', '=', period)
        .on('bills.status', '<>', 'void'),
    )
    .select(['students.id as studentId', 'rate.amount as ownRate', 'bills.id as billId'])
    .where('students.status', 'in', enrolledStatuses);
  if (className) roll = roll.where('class', '=', className);

  const students = await roll.execute();
  const unbilled = students.filter(({ billId }) => !billId);
  const due = unbilled.filter(({ ownRate }) => ownRate !== 0);
  const bills = due.map(({ studentId, ownRate }) => ({
    studentId,
    period,
    dueDate,
    amount: ownRate ?? amount,
  }));
  const outcome: BillingOutcome = {
    count: bills.length,
    total: totalOf(bills),
    atOwnRate: due.filter(({ ownRate }) => ownRate).length,
    exempt: unbilled.length - due.length,
    alreadyBilled: students.length - unbilled.length,
  };
  return { bills, outcome };
}

export const newBill = (fields: Pick<Bill, 'studentId' | 'period' | 'amount' | 'dueDate'>): Bill => ({
  id: newId(),
  status: 'unpaid',
  paymentId: null,
  ...fields,
});

export async function generateBills(work: Work, run: BillingRun): Promise<BillingOutcome> {
  // A second run for the month waits here, and then finds these students billed.
  await takeTurn(work, `billing:${run.period}`);
  const { bills, outcome } = await planBills(work.db, run);
  if (!bills.length) return outcome;

  await insertMany(work.db, 'bills', bills.map(newBill));
  await audit(work, {
    action: 'bill.generated',
    detail: { period: run.period, count: outcome.count, total: outcome.total },
  });
  const studentIds = bills.map(({ studentId }) => studentId);
  await announceMoney(work, studentIds, 'bills');
  const guardians = await readersOf(work, studentIds, 'bills', ['guardian']);
  await sendNotice(work, [...new Set(studentIds.flatMap(guardians))], {
    kind: 'bills_issued',
    path: 'bills',
  });
  return outcome;
}

/** Voids those of the matching bills that are unpaid, and counts them. */
export async function voidBills(
  work: Work,
  matches: (eb: ExpressionBuilder<Tables, 'bills'>) => Expression<SqlBool>,
): Promise<number> {
  const owners = await work.db.selectFrom('bills').select('studentId').where(matches).execute();
  await lockStudents(
    work,
    owners.map(({ studentId }) => studentId),
  );
  const voided = await work.db
    .updateTable('bills')
    .set({ status: 'void' })
    .where('status', '=', 'unpaid')
    .where(matches)
    .returningAll()
    .execute();
  await audit(
    work,
    voided.map(({ id, studentId, period, amount }) => ({
      action: 'bill.voided',
      studentId,
      recordId: id,
      detail: { period, amount },
    })),
  );
  await announceMoney(
    work,
    voided.map(({ studentId }) => studentId),
    'bills',
  );
  return voided.length;
}
