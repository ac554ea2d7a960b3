import { Refusal } from '../../../platform/errors';
import type { Transaction } from '../../../platform/transaction';
import type { PaymentRow } from '../purpose';
import { type PaymentPurposes } from '../purpose';
import { changePayment, requirePaymentMove, tellPayer } from './status';

/** The money of a locked payment has arrived. What can no longer do its job goes on the refund list. */
export async function settlePayment(
  tx: Transaction,
  purposes: PaymentPurposes,
  payment: PaymentRow,
): Promise<void> {
  requirePaymentMove(payment, 'paid');
  const appliedAmount = await purposes[payment.purpose].settle(tx, payment);
  await changePayment(tx, payment, {
    status: 'paid',
    paidAt: tx.now,
    note: '',
    appliedAmount,
    refundAmount: payment.amount - appliedAmount,
  });
  await tellPayer(tx, payment, 'payment_paid');
}

export async function reversePayment(
  tx: Transaction,
  purposes: PaymentPurposes,
  payment: PaymentRow,
  note: string,
): Promise<void> {
  requirePaymentMove(payment, 'reversed');
  if (payment.refundedAt) throw new Refusal('already_refunded');
  if (payment.appliedAmount) await purposes[payment.purpose].reverse(tx, { ...payment, note });
  await changePayment(tx, payment, { status: 'reversed', note, appliedAmount: 0, refundAmount: 0 });
  await tellPayer(tx, payment, 'payment_failed');
}

export async function markRefunded(tx: Transaction, payment: PaymentRow): Promise<void> {
  if (!payment.refundAmount || payment.refundedAt) throw new Refusal('wrong_status');
  await changePayment(tx, payment, { refundedAt: tx.now }, 'refunded');
}
