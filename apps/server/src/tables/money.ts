import type { Payment } from '@pesantren/contract';

declare module '../platform/db/tables' {
  interface Tables {
    payments: Omit<Payment, 'payerName' | 'studentName' | 'billIds' | 'bills'> & {
      /** The part of a paid amount that did its job. With `refundAmount` it makes up the whole. */
      appliedAmount: number;
    };
  }
}
