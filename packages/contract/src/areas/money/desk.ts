import { endpoint } from '../../core/endpoint';
import { done, freeText, id, label, month, page, paging } from '../../core/fields';
import { integer, object, oneOf, optional, orBlank, type Shape } from '../../core/schema';
import { type Topic } from '../../core/topics';
import { studentFields } from '../students/directory';
import { payment, paymentOrderFields } from './payments';
import { rupiah, rupiahFrom } from './rupiah';
import { withdrawalFields } from './wallet';

/** `lapsed` payments expired, failed or were cancelled, and can still be confirmed. */
export const deskPaymentViews = ['waiting', 'lapsed', 'refunds', 'all'] as const;
export type DeskPaymentView = (typeof deskPaymentViews)[number];

const access = { roles: ['finance'] } as const;
const search = optional(orBlank(label));
const withReason = { reason: freeText };

const deskAction =
  (...changes: Topic[]) =>
  <S extends Shape>(path: string, summary: string, fields: S) =>
    endpoint({
      summary,
      method: 'POST',
      path,
      access,
      money: true,
      changes,
      input: object({ id, ...fields }),
      output: done,
    });

const paymentAction = deskAction('payments', 'bills', 'accounts');
const accountAction = deskAction('accounts');
const accountStop = deskAction('accounts', 'payments');

export const financeDeskEndpoints = {
  getFinanceSummary: endpoint({
    summary: 'What waits at the finance desk, what is overdue, and what the school holds for students',
    method: 'GET',
    path: '/finance/summary',
    access,
    reads: ['payments', 'bills', 'accounts'],
    input: object({}),
    output: object({
      waitingPayments: integer(),
      openRefunds: integer(),
      openWithdrawals: integer(),
      arrearsTotal: integer(),
      balancesTotal: integer(),
    }),
  }),
  getPaymentsReceived: endpoint({
    summary: 'The number and the sum of the payments confirmed in a month, less those reversed',
    method: 'GET',
    path: '/finance/payments/received',
    access,
    reads: ['payments'],
    input: object({ month }),
    output: object({ count: integer(), total: integer() }),
  }),
  listDeskPayments: endpoint({
    summary:
      "The school's payments, latest first; `search` is part of a reference, a name or a student number",
    method: 'GET',
    path: '/finance/payments',
    access,
    reads: ['payments'],
    input: object({ view: oneOf(deskPaymentViews), search, ...paging }),
    output: page(payment),
  }),
  listDeskWithdrawals: endpoint({
    summary: 'Withdrawal requests that wait for a decision or a payout, oldest first',
    method: 'GET',
    path: '/finance/withdraw-requests',
    access,
    feature: 'wallet',
    reads: ['accounts'],
    input: object({ search, ...paging }),
    output: page(
      object({ ...withdrawalFields, studentName: label, class: studentFields.class, balance: integer() }),
    ),
  }),
  listArrears: endpoint({
    summary: 'Students with bills past their due date, by name',
    method: 'GET',
    path: '/finance/arrears',
    access,
    feature: 'bills',
    reads: ['bills', 'roster'],
    input: object({ search, ...paging }),
    output: page(object({ id, ...studentFields, billCount: integer(), total: integer() })),
  }),
  exportArrears: endpoint({
    summary: 'A spreadsheet of the bills past their due date',
    method: 'GET',
    path: '/finance/arrears/export',
    access,
    feature: 'bills',
    reads: [],
    input: object({}),
    output: 'file',
    heavy: true,
  }),
  exportPayments: endpoint({
    summary: 'A spreadsheet of the payments confirmed in a month',
    method: 'GET',
    path: '/finance/payments/export',
    access,
    reads: [],
    input: object({ month }),
    output: 'file',
    heavy: true,
  }),
  recordCash: endpoint({
    summary: 'Take cash for bills or a deposit; a checkout that holds one of the bills is cancelled',
    method: 'POST',
    path: '/finance/cash',
    access,
    money: true,
    changes: ['payments', 'bills', 'accounts'],
    input: object({ ...paymentOrderFields, purpose: oneOf(['bill', 'topup']) }),
    output: payment,
  }),
  confirmPayment: paymentAction(
    '/payments/:id/confirm',
    'Record that the money arrived, even after the checkout ended',
    {},
  ),
  failPayment: paymentAction('/payments/:id/fail', 'Record that the money did not arrive', withReason),
  reversePayment: paymentAction(
    '/payments/:id/reverse',
    'Undo a payment that was confirmed by mistake',
    withReason,
  ),
  markRefunded: paymentAction('/payments/:id/refund', 'Record that the unused part was given back', {}),
  approveWithdrawal: accountAction('/withdraw-requests/:id/approve', 'Approve a withdrawal request', {}),
  rejectWithdrawal: accountAction('/withdraw-requests/:id/reject', 'Reject a withdrawal request', withReason),
  payWithdrawal: accountAction('/withdraw-requests/:id/pay', 'Hand over the cash and debit the account', {}),
  recordSpend: accountAction('/accounts/:id/spend', 'Debit pocket money for a purchase', {
    amount: rupiah,
    note: freeText,
  }),
  freezeAccount: accountStop(
    '/accounts/:id/freeze',
    'Stop every transaction on an account, and cancel its checkouts',
    withReason,
  ),
  activateAccount: accountAction('/accounts/:id/activate', 'Unfreeze or reopen an account', {}),
  closeAccount: accountStop(
    '/accounts/:id/close',
    "Pay out a leaver's whole balance, which `amount` must equal, and close the account",
    { amount: integer() },
  ),
  setWithdrawLimit: accountAction('/accounts/:id/limit', 'Set the daily withdrawal limit', {
    dailyWithdrawLimit: rupiahFrom(0),
  }),
  reverseTransaction: paymentAction(
    '/transactions/:id/reverse',
    'Undo an entry, with the other half of a transfer or the payment of a deposit',
    withReason,
  ),
};
