import type { ErrorTable } from '../../core/errors';
import { billEndpoints } from './bills';
import { financeDeskEndpoints } from './desk';
import { paymentEndpoints } from './payments';
import { walletEndpoints } from './wallet';

export * from './bills';
export * from './desk';
export * from './payments';
export * from './rupiah';
export * from './wallet';

export const moneyErrors = {
  identity_not_verified: [403, 'Verify your identity before paying or moving money.'],
  own_money: [403, 'A colleague must handle your own payments and withdrawals, and your children’s.'],
  bill_not_payable: [409, 'A bill is being paid, or is no longer unpaid.'],
  payment_in_progress: [409, 'This charge already has a payment waiting. Resume or cancel it.'],
  account_frozen: [409, 'The account is frozen.'],
  account_closed: [409, 'The account is closed.'],
  already_refunded: [409, 'Part of this payment was refunded, so it can no longer be reversed.'],
  student_still_enrolled: [409, 'Accounts are closed only once the student has left.'],
  amount_mismatch: [422, 'The amount is not what is due.'],
  bills_of_two_students: [422, 'One payment covers the bills of one student.'],
  pocket_money_only: [422, 'This is possible only with pocket money.'],
  exceeds_balance: [422, 'The amount exceeds balance.'],
  exceeds_daily_limit: [422, 'The amount exceeds the daily withdrawal limit.'],
  checkout_not_opened: [502, 'The payment provider did not answer. Nothing was charged.'],
} as const satisfies ErrorTable;

export const moneyEndpoints = {
  ...billEndpoints,
  ...paymentEndpoints,
  ...walletEndpoints,
  ...financeDeskEndpoints,
};
