import { endpoint } from '../../core/endpoint';
import { done, id, instant, page, paging, remark } from '../../core/fields';
import { boolean, type Infer, integer, nullable, object, oneOf } from '../../core/schema';
import { rupiah } from './rupiah';

export const DEFAULT_DAILY_WITHDRAW_LIMIT = 50_000;

export const accountTypes = ['pocket', 'savings'] as const;
export type AccountType = (typeof accountTypes)[number];

const account = object({
  id,
  studentId: id,
  type: oneOf(accountTypes),
  balance: integer(),
  status: oneOf(['active', 'frozen', 'closed']),
  frozenReason: remark,
  dailyWithdrawLimit: integer(),
});
export type Account = Infer<typeof account>;

export const creditKinds = ['deposit', 'transfer_in', 'reversal_in'] as const;
const transactionKinds = [...creditKinds, 'transfer_out', 'withdraw', 'spend', 'reversal_out'] as const;

const transaction = object({
  id,
  accountId: id,
  kind: oneOf(transactionKinds),
  amount: integer(),
  balanceAfter: integer(),
  paymentId: nullable(id),
  reversesId: nullable(id),
  isReversed: boolean,
  note: remark,
  createdAt: instant,
});
export type LedgerEntry = Infer<typeof transaction>;

/** What an entry adds to its account's balance. */
export const signedAmount = ({ kind, amount }: Pick<LedgerEntry, 'kind' | 'amount'>): number =>
  creditKinds.some((credit) => credit === kind) ? amount : -amount;

const withdrawalStatuses = ['requested', 'approved', 'rejected', 'paid', 'cancelled'] as const;
export type WithdrawalStatus = (typeof withdrawalStatuses)[number];

export const openWithdrawalStatuses: readonly WithdrawalStatus[] = ['requested', 'approved'];

export type WithdrawalStep = Exclude<WithdrawalStatus, 'requested'>;

/** The statuses from which each status can be reached. */
export const withdrawalMoves: Record<WithdrawalStep, readonly WithdrawalStatus[]> = {
  approved: ['requested'],
  rejected: openWithdrawalStatuses,
  cancelled: openWithdrawalStatuses,
  paid: ['approved'],
};

export const withdrawalFields = {
  id,
  accountId: id,
  amount: integer(),
  status: oneOf(withdrawalStatuses),
  decisionNote: remark,
  createdAt: instant,
  paidAt: nullable(instant),
};
const withdrawal = object({
  ...withdrawalFields,
  /** It was paid out by mistake, which the desk undid. Its status is then `rejected`. */
  isReversed: boolean,
});
export type Withdrawal = Infer<typeof withdrawal>;

/** The handler checks the caller's permission over the account's student. */
const byAccount = { access: 'signedIn', feature: 'wallet' } as const;

export const walletEndpoints = {
  listAccounts: endpoint({
    summary: "A student's pocket money and savings",
    method: 'GET',
    path: '/students/:studentId/accounts',
    access: { student: 'accounts' },
    reads: ['accounts'],
    input: object({ studentId: id }),
    output: page(account),
  }),
  listTransactions: endpoint({
    summary: "An account's entries, latest first",
    method: 'GET',
    path: '/students/:studentId/accounts/:accountId/transactions',
    access: { student: 'accounts' },
    reads: ['accounts'],
    input: object({ studentId: id, accountId: id, ...paging }),
    output: page(transaction),
  }),
  transferToPocket: endpoint({
    summary: "Move money from a student's savings to their pocket money",
    method: 'POST',
    path: '/students/:studentId/transfers',
    access: { student: 'fundAccounts' },
    money: true,
    changes: ['accounts'],
    input: object({ studentId: id, amount: rupiah }),
    output: done,
  }),
  listWithdrawals: endpoint({
    summary: "A student's withdrawal requests, latest first",
    method: 'GET',
    path: '/students/:studentId/withdraw-requests',
    access: { student: 'accounts' },
    reads: ['accounts'],
    input: object({ studentId: id, ...paging }),
    output: page(withdrawal),
  }),
  requestWithdrawal: endpoint({
    summary: 'Ask for cash from pocket money; the debit happens when the desk pays out',
    method: 'POST',
    path: '/withdraw-requests',
    ...byAccount,
    money: true,
    changes: ['accounts'],
    input: object({ accountId: id, amount: rupiah }),
    output: withdrawal,
  }),
  cancelWithdrawal: endpoint({
    summary: 'Take back a request that was not paid out yet',
    method: 'POST',
    path: '/withdraw-requests/:id/cancel',
    ...byAccount,
    changes: ['accounts'],
    input: object({ id }),
    output: done,
  }),
};
