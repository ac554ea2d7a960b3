import type { PaymentPurpose } from '@pesantren/contract';
import { Refusal } from '../../../platform/errors';
import type { Work } from '../../../platform/work';
import { admissionPurpose } from '../../admission/fees';
import { donationPurpose } from '../../donations/giving';
import { billPurpose } from '../bills/billPurpose';
import type { PaymentRow, PurposeRules } from '../purpose';
import { topupPurpose } from '../wallet/topupPurpose';
import { changePayment, requirePaymentMove, tellPayer } from './status';

export const purposeRules: Record<PaymentPurpose, PurposeRules> = {
  bill: billPurpose,
  topup: topupPurpose,
  donation: donationPurpose,
  admission: admissionPurpose,
};

/** The money of a locked payment has arrived. What can no longer do its job goes on the refund list. */
export async function settlePayment(work: Work, payment: PaymentRow): Promise<void> {
  requirePaymentMove(payment, 'paid');
  const appliedAmount = await purposeRules[payment.purpose].settle(work, payment);
  await changePayment(work, payment, {
    status: 'paid',
    paidAt: work.now,
    note: '',
    appliedAmount,
    refundAmount: payment.amount - appliedAmount,
  });
  await tellPayer(work, payment, 'payment_paid');
}

export async function reversePayment(work: Work, payment: PaymentRow, note: string): Promise<void> {
  requirePaymentMove(payment, 'reversed');
  if (payment.refundedAt) throw new Refusal('already_refunded');
  if (payment.appliedAmount) await purposeRules[payment.purpose].reverse(work, { ...payment, note });
  await changePayment(work, payment, { status: 'reversed', note, appliedAmount: 0, refundAmount: 0 });
  await tellPayer(work, payment, 'payment_failed');
}

export async function markRefunded(work: Work, payment: PaymentRow): Promise<void> {
  if (!payment.refundAmount || payment.refundedAt) throw new Refusal('wrong_status');
  await changePayment(work, payment, { refundedAt: work.now }, 'refunded');
}
