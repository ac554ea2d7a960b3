import { adminsOnly, endpoint } from '../../core/endpoint';
import { done, id, instant, label, month, page, paging, remark } from '../../core/fields';
import { limits } from '../../core/limits';
import {
  type Infer,
  integer,
  list,
  nullable,
  object,
  type ObjectOf,
  oneOf,
  optional,
  orBlank,
  text,
} from '../../core/schema';
import { rupiah } from './rupiah';

const paymentPurposes = ['bill', 'topup', 'donation', 'admission'] as const;
export type PaymentPurpose = (typeof paymentPurposes)[number];

export const checkoutMethods = ['bank_transfer', 'e_wallet'] as const;
export type CheckoutMethod = (typeof checkoutMethods)[number];
const paymentMethods = [...checkoutMethods, 'cash'] as const;
export type PaymentMethod = (typeof paymentMethods)[number];

const paymentStatuses = ['created', 'pending', 'paid', 'failed', 'expired', 'cancelled', 'reversed'] as const;
export type PaymentStatus = (typeof paymentStatuses)[number];

export const openPaymentStatuses: readonly PaymentStatus[] = ['created', 'pending'];

/** The statuses from which each status can be reached. Money that arrives late is still money. */
export const paymentMoves = {
  paid: [...openPaymentStatuses, 'failed', 'expired', 'cancelled'],
  failed: openPaymentStatuses,
  expired: openPaymentStatuses,
  cancelled: openPaymentStatuses,
  reversed: ['paid'],
} as const satisfies Partial<Record<PaymentStatus, readonly PaymentStatus[]>>;

export const canMovePayment = (from: PaymentStatus, to: keyof typeof paymentMoves): boolean =>
  paymentMoves[to].some((allowed) => allowed === from);

export const paymentOrderFields = {
  purpose: oneOf(paymentPurposes),
  amount: rupiah,
  billIds: optional(list(id, { max: limits.pageRows })),
  /** The account of a top-up, the program of a donation, or the application of an admission fee. */
  targetId: optional(id),
};
export type PaymentOrder = ObjectOf<typeof paymentOrderFields>;

export const payment = object({
  id,
  /** The payer. Null for cash taken at the desk. */
  userId: nullable(id),
  payerName: orBlank(label),
  purpose: oneOf(paymentPurposes),
  amount: integer(),
  method: oneOf(paymentMethods),
  status: oneOf(paymentStatuses),
  /** What the payer writes on the transfer. */
  reference: label,
  providerRef: nullable(label),
  /** Only for the payer and the student's guardians, while the payment is open. */
  checkoutUrl: nullable(text(2000)),
  billIds: list(id),
  bills: list(object({ id, period: month, amount: integer() })),
  targetId: nullable(id),
  /** Public words, such as a donation program's title. */
  subject: remark,
  /** Which of its target's charges this is: `pocket`, `savings`, or one of an application's fees. */
  variant: orBlank(label),
  studentId: nullable(id),
  /** For an admission fee, the applicant's. */
  studentName: nullable(label),
  /** The part of a paid amount that could no longer do its job. */
  refundAmount: integer(),
  refundedAt: nullable(instant),
  /** Why it failed or was reversed. */
  note: remark,
  createdAt: instant,
  expiresAt: instant,
  paidAt: nullable(instant),
});
export type Payment = Infer<typeof payment>;

const destinationFields = {
  method: oneOf(checkoutMethods),
  /** The bank or the e-wallet. */
  provider: label,
  accountNumber: text(40),
  accountName: label,
};
const paymentDestination = object(destinationFields);
export type PaymentDestination = Infer<typeof paymentDestination>;

export const paymentEndpoints = {
  createPayment: endpoint({
    summary: 'Start a payment and open its checkout; `amount` must be what is due',
    method: 'POST',
    path: '/payments',
    access: 'signedIn',
    money: true,
    changes: ['payments', 'bills'],
    input: object({ ...paymentOrderFields, method: oneOf(checkoutMethods) }),
    output: payment,
  }),
  listPayments: endpoint({
    summary: "The caller's payments and those for their students, latest first",
    method: 'GET',
    path: '/payments',
    access: 'signedIn',
    reads: ['payments'],
    input: object({ purpose: optional(oneOf(paymentPurposes)), targetId: optional(id), ...paging }),
    output: page(payment),
  }),
  getPayment: endpoint({
    summary: "One payment, for its payer, its student's family and the finance desk",
    method: 'GET',
    path: '/payments/:id',
    access: 'signedIn',
    reads: ['payments'],
    input: object({ id }),
    output: payment,
  }),
  cancelPayment: endpoint({
    summary: "Give up the caller's checkout, or one for the caller's child, which frees its bills",
    method: 'POST',
    path: '/payments/:id/cancel',
    access: 'signedIn',
    changes: ['payments', 'bills'],
    input: object({ id }),
    output: done,
  }),
  listPaymentDestinations: endpoint({
    summary: "The school's bank and e-wallet accounts",
    method: 'GET',
    path: '/payment-destinations',
    access: 'signedIn',
    reads: ['paymentDestinations'],
    input: object({}),
    output: page(paymentDestination),
  }),
  setPaymentDestination: endpoint({
    summary: 'Set the account that the checkout page shows for a method',
    method: 'PUT',
    path: '/payment-destinations/:method',
    access: adminsOnly,
    money: true,
    changes: ['paymentDestinations'],
    input: paymentDestination,
    output: done,
  }),
  removePaymentDestination: endpoint({
    summary: 'Stop showing an account for a method',
    method: 'DELETE',
    path: '/payment-destinations/:method',
    access: adminsOnly,
    changes: ['paymentDestinations'],
    input: object({ method: destinationFields.method }),
    output: done,
  }),
};
