import type {
  Account,
  Bill,
  LedgerEntry,
  Payment,
  PaymentDestination,
  Withdrawal,
} from '@pesantren/contract';

declare module '../platform/db/tables' {
  interface Tables {
    payments: Omit<Payment, 'payerName' | 'studentName' | 'billIds' | 'bills'> & {
      /** The part of a paid amount that did its job. With `refundAmount` it makes up the whole. */
      appliedAmount: number;
    };
    /** The bills that a payment was made for, whoever ends up settling them. */
    paymentBills: { paymentId: string; billId: string };
    paymentDestinations: PaymentDestination;
    tuitionRates: { studentId: string; amount: number };
    bills: Bill;
    accounts: Account & { entryCount: number };
    transactions: Omit<LedgerEntry, 'isReversed'> & {
      /** The entry's number in its account, padded to sort as text. Unlike a clock, it can't run backwards. */
      position: string;
      /** Shared by both halves of a transfer and by reversals. A payment's or a withdrawal request's own id. */
      moveId: string;
    };
    withdrawRequests: Omit<Withdrawal, 'isReversed'> & { requestedBy: string };
  }
}
