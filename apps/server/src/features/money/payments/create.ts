import {
  DAY_MS,
  isFeatureOn,
  later,
  openPaymentStatuses,
  type PaymentMethod,
  type PaymentOrder,
} from '@pesantren/contract';
import type { Caller } from '../../../access/caller';
import type { Call } from '../../../access/handlers';
import { invalidField, Refusal } from '../../../platform/errors';
import { newId, readableCode } from '../../../platform/ids';
import { logFailure } from '../../../platform/logging';
import type { Transaction } from '../../../platform/transaction';
import type { PaymentRow } from '../purpose';
import { type PaymentPurposes } from '../purpose';
import { changePayment, endCheckout, lockPayment } from './status';

export const CHECKOUT_LIFETIME_MS = DAY_MS;
const REFERENCE_LENGTH = 10;

export const newPayment = (
  fields: Pick<PaymentRow, 'userId' | 'purpose' | 'amount' | 'method' | 'createdAt'> & Partial<PaymentRow>,
): PaymentRow => ({
  id: newId(),
  status: 'created',
  reference: readableCode(REFERENCE_LENGTH),
  providerRef: null,
  checkoutUrl: null,
  targetId: null,
  subject: '',
  variant: '',
  studentId: null,
  appliedAmount: 0,
  refundAmount: 0,
  refundedAt: null,
  note: '',
  expiresAt: later(fields.createdAt, CHECKOUT_LIFETIME_MS),
  paidAt: null,
  ...fields,
});

async function refuseSecondCheckout({ db }: Transaction, { targetId, variant }: PaymentRow): Promise<void> {
  const open = await db
    .selectFrom('payments')
    .select('id as paymentId')
    .where((eb) => eb.and({ targetId, variant }))
    .where('status', 'in', openPaymentStatuses)
    .executeTakeFirst();
  if (open) throw new Refusal('payment_in_progress', open);
}

export async function startPayment(
  tx: Transaction,
  purposes: PaymentPurposes,
  caller: Caller,
  order: PaymentOrder & { method: PaymentMethod },
): Promise<PaymentRow> {
  const { purpose, method } = order;
  if (purpose === 'bill' && order.targetId) throw invalidField('targetId', 'unknown_field');
  if (purpose !== 'bill' && order.billIds?.length) throw invalidField('billIds', 'too_many', 0);

  const rules = purposes[purpose];
  if (!isFeatureOn(tx.flags, rules.feature, caller.roles)) throw new Refusal('feature_off');
  const {
    amount,
    subject = '',
    variant = '',
    studentId = null,
    isExclusive,
  } = await rules.quote(tx, caller, order);
  if (amount !== order.amount) throw new Refusal('amount_mismatch', { due: amount });

  const payment = newPayment({
    userId: method === 'cash' ? null : caller.id,
    targetId: order.targetId ?? null,
    createdAt: tx.now,
    purpose,
    method,
    amount,
    subject,
    variant,
    studentId,
  });
  if (isExclusive) await refuseSecondCheckout(tx, payment);
  await tx.db.insertInto('payments').values(payment).execute();
  await rules.hold?.(tx, payment, order);
  return payment;
}

/** Runs between two transactions, since a gateway may be slow. A retry finishes what a crash cut short. */
export async function openCheckout(
  { services, db, request, write }: Call<'createPayment'>,
  id: string,
): Promise<void> {
  const created = await db
    .selectFrom('payments')
    .selectAll()
    .where('id', '=', id)
    .where('status', '=', 'created')
    .executeTakeFirst();
  if (!created) return;

  const checkout = await services.paymentGateway
    .openCheckout(created, `${request.protocol}://${request.host}`)
    .catch((error: unknown) => logFailure(services.log, 'openCheckout', error));
  await write(async (tx) => {
    const payment = await lockPayment(tx, id);
    if (payment.providerRef) return;
    const isWaiting = payment.status === 'created';
    if (checkout)
      await changePayment(tx, payment, { ...checkout, status: isWaiting ? 'pending' : payment.status });
    else if (isWaiting) await endCheckout(tx, payment, 'failed');
  });
  if (!checkout) throw new Refusal('checkout_not_opened');
}
