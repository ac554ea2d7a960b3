import {
  type Bill,
  type BillingOutcome,
  type BillingRun,
  type InputOf,
  type OutputOf,
  type Period,
  shiftDate,
  shiftMonth,
  totalOf,
} from '@pesantren/contract';
import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';
import { announceStudents } from '../../../access/announce';
import { readersOf } from '../../../access/readers';
import { audit } from '../../../platform/audit';
import { insertMany } from '../../../platform/db/batches';
import { lock } from '../../../platform/db/lock';
import type { Db, Tables } from '../../../platform/db/tables';
import { newId } from '../../../platform/ids';
import type { Transaction } from '../../../platform/transaction';
import { sendNotice } from '../../notices/send';
import { isInGroup } from '../../students/members';
import { lockStudents } from '../../students/records/changes';
import { wasEnrolled } from '../../students/selection';
import { cancelCheckouts } from '../payments/status';

const monthDays = (month: string): Period => ({
  first: `${month}-01`,
  last: shiftDate(`${shiftMonth(month, 1)}-01`, -1),
});

const isInClassThatMonth = (name: string, month: string) =>
  isInGroup({ kind: 'class', name }, monthDays(month));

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
    .where(wasEnrolled(monthDays(period)));
  if (className) roll = roll.where(isInClassThatMonth(className, period));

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

export async function generateBills(tx: Transaction, run: BillingRun): Promise<BillingOutcome> {
  // A second run for the month waits here, and then finds these students billed.
  await lock(tx, `billing:${run.period}`);
  const { bills, outcome } = await planBills(tx.db, run);
  if (!bills.length) return outcome;

  await insertMany(tx.db, 'bills', bills.map(newBill));
  await audit(tx, {
    action: 'bill.generated',
    detail: { period: run.period, count: outcome.count, total: outcome.total },
  });
  const studentIds = bills.map(({ studentId }) => studentId);
  await announceStudents(tx, 'bills', studentIds);
  const guardians = await readersOf(tx, studentIds, 'bills', ['guardian']);
  await sendNotice(tx, [...new Set(studentIds.flatMap(guardians))], {
    kind: 'bills_issued',
    path: 'bills',
  });
  return outcome;
}

/** Voids those of the matching bills that are unpaid, and counts them. Their students must be locked already. */
export async function voidBills(
  tx: Transaction,
  matches: (eb: ExpressionBuilder<Tables, 'bills'>) => Expression<SqlBool>,
): Promise<number> {
  const voided = await tx.db
    .updateTable('bills')
    .set({ status: 'void' })
    .where('status', '=', 'unpaid')
    .where(matches)
    .returningAll()
    .execute();
  await audit(
    tx,
    voided.map(({ id, studentId, period, amount }) => ({
      action: 'bill.voided',
      studentId,
      recordId: id,
      detail: { period, amount },
    })),
  );
  await announceStudents(
    tx,
    'bills',
    voided.map(({ studentId }) => studentId),
  );
  return voided.length;
}

/** A pending bill goes too: if its checkout lapsed, it would be owed again and keep the right bill out. */
export async function voidMonth(
  tx: Transaction,
  { period, class: className }: InputOf<'voidMonthBills'>,
): Promise<OutputOf<'voidMonthBills'>> {
  await lock(tx, `billing:${period}`);
  let bills = tx.db
    .selectFrom('bills')
    .innerJoin('students', 'students.id', 'studentId')
    .where('period', '=', period);
  if (className) bills = bills.where(isInClassThatMonth(className, period));
  const owners = await bills.select('studentId').execute();
  await lockStudents(
    tx,
    owners.map(({ studentId }) => studentId),
  );

  const pending = bills.where('bills.status', '=', 'pending');
  const held = await pending.select('name').orderBy('name').execute();
  await cancelCheckouts(tx, (eb) => eb('id', 'in', pending.select('paymentId')));
  return {
    count: await voidBills(tx, (eb) => eb('id', 'in', bills.select('bills.id'))),
    cancelledFor: held.map(({ name }) => name),
  };
}
