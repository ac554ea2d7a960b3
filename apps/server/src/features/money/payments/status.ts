import {
  canMovePayment,
  formatRupiah,
  openPaymentStatuses,
  paymentMoves,
  type PaymentPurpose,
  type Role,
} from '@pesantren/contract';
import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';
import { announceStudents } from '../../../access/announce';
import { readersOf, staffWithRoles } from '../../../access/readers';
import { audit } from '../../../platform/audit';
import { lock } from '../../../platform/db/lock';
import type { Tables } from '../../../platform/db/tables';
import { found, Refusal } from '../../../platform/errors';
import type { Services } from '../../../platform/services';
import { transact, type Transaction } from '../../../platform/transaction';
import { sendNotice } from '../../notices/send';
import { lockStudents } from '../../students/records/changes';
import type { PaymentRow } from '../purpose';

/** What lets a family read a payment that was made for their student. */
export const permissionOverPayment = (purpose: PaymentPurpose) => (purpose === 'bill' ? 'bills' : 'accounts');

/** Locks the payment's student first, as every change to a student's money does. */
export async function lockPayment(tx: Transaction, id: string): Promise<PaymentRow> {
  const { studentId } = found(
    await tx.db.selectFrom('payments').select('studentId').where('id', '=', id).executeTakeFirst(),
  );
  if (studentId) await lockStudents(tx, [studentId]);
  await lock(tx, { table: 'payments', ids: [id] });
  return tx.db.selectFrom('payments').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
}

export function requirePaymentMove({ status }: PaymentRow, to: keyof typeof paymentMoves): void {
  if (!canMovePayment(status, to)) throw new Refusal('wrong_status', { status });
}

const familyOf = async (tx: Transaction, { studentId, purpose }: PaymentRow, roles: readonly Role[]) =>
  studentId ? (await readersOf(tx, [studentId], permissionOverPayment(purpose), roles))(studentId) : [];

/** Stores a step, logs it, and tells the payer, the desk and the student's family. */
export async function changePayment(
  tx: Transaction,
  payment: PaymentRow,
  changes: Partial<PaymentRow>,
  verb?: string,
): Promise<void> {
  const { id, status, amount, refundAmount, purpose, studentId, userId } = { ...payment, ...changes };
  await tx.db.updateTable('payments').set(changes).where('id', '=', id).execute();
  await audit(tx, {
    action: `payment.${verb ?? status}`,
    recordId: id,
    studentId: studentId ?? undefined,
    userId: userId ?? undefined,
    detail: { purpose, amount, refundAmount: refundAmount || undefined },
  });

  const desk = (await staffWithRoles(tx.db)).filter(
    ({ roles }) => roles.includes('finance') || roles.includes('admin'),
  );
  const family = await familyOf(tx, payment, ['guardian', 'student']);
  const told = new Set([...desk.map((clerk) => clerk.id), ...family, ...(userId ? [userId] : [])]);
  tx.emit([...told], 'payment:update', { id, status });
  if (studentId) await announceStudents(tx, permissionOverPayment(purpose), [studentId]);
}

/** Cash has no payer on record, so its receipt goes to the student's guardians. */
export async function tellPayer(
  tx: Transaction,
  payment: PaymentRow,
  kind: 'payment_paid' | 'payment_failed',
): Promise<void> {
  const { id, userId, amount } = payment;
  const userIds = userId ? [userId] : await familyOf(tx, payment, ['guardian']);
  await sendNotice(tx, userIds, { kind, path: `payments/${id}`, subject: formatRupiah(amount) });
}

/** Only the bills that this payment still holds: another may have settled the rest. */
export async function releaseBills({ db }: Transaction, { id }: PaymentRow): Promise<void> {
  await db
    .updateTable('bills')
    .set({ status: 'unpaid', paymentId: null })
    .where('paymentId', '=', id)
    .execute();
}

/** Ends a locked payment's checkout without money. */
export async function endCheckout(
  tx: Transaction,
  payment: PaymentRow,
  status: 'failed' | 'expired' | 'cancelled',
  note = '',
): Promise<void> {
  requirePaymentMove(payment, status);
  await releaseBills(tx, payment);
  await changePayment(tx, payment, { status, note });
  if (payment.userId !== tx.actorId) await tellPayer(tx, payment, 'payment_failed');
}

/** For when what they ask money for is no longer due. Money that is already on its way can still be confirmed. */
export async function cancelCheckouts(
  tx: Transaction,
  matches: (eb: ExpressionBuilder<Tables, 'payments'>) => Expression<SqlBool>,
): Promise<void> {
  const open = await tx.db
    .selectFrom('payments')
    .select('id')
    .where('status', 'in', openPaymentStatuses)
    .where(matches)
    .execute();
  for (const { id } of open) {
    const payment = await lockPayment(tx, id);
    if (canMovePayment(payment.status, 'cancelled')) await endCheckout(tx, payment, 'cancelled');
  }
}

/** Goes by the stored deadline, so it needs no word from the gateway and catches up after downtime. */
export async function expirePayments(services: Services): Promise<void> {
  const overdue = await services.db
    .selectFrom('payments')
    .select('id')
    .where('status', 'in', openPaymentStatuses)
    .where('expiresAt', '<=', services.clock.now())
    .execute();
  for (const { id } of overdue) {
    await transact(services, null, async (tx) => {
      const payment = await lockPayment(tx, id);
      if (canMovePayment(payment.status, 'expired')) await endCheckout(tx, payment, 'expired');
    });
  }
}
