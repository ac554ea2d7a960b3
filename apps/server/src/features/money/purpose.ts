import type { FeatureKey, PaymentMethod, PaymentOrder } from '@pesantren/contract';
import { type PaymentPurpose } from '@pesantren/contract';
import type { Caller } from '../../access/caller';
import type { Row } from '../../platform/db/tables';
import type { Transaction } from '../../platform/transaction';

export type PaymentRow = Row<'payments'>;

interface Quote {
  /** What is due. The payment is refused if the payer expects another amount. */
  amount: number;
  /** Public words for the history, such as a program's title. Never a person's name. */
  subject?: string;
  /** Tells a target's charges apart, such as an application's two fees. */
  variant?: string;
  studentId?: string;
  /** Refuses this payment while another one for the same target and variant is open. Lock the target first. */
  isExclusive?: boolean;
}

/** What a payment is for. Each step runs inside the payment's transaction. */
export interface PurposeRules {
  /** Needed to start a payment, where no permission over a student brings its own. */
  feature?: FeatureKey;
  /** Checks the caller's access and the target's state, and prices the order. */
  quote(tx: Transaction, caller: Caller, order: PaymentOrder & { method?: PaymentMethod }): Promise<Quote>;
  /** Reserves what the new payment is for. */
  hold?(tx: Transaction, payment: PaymentRow, order: PaymentOrder): Promise<void>;
  /**
   * The money has arrived, perhaps long after the checkout ended. Runs at most once per payment and
   * never refuses: it returns the rupiah that it could use, and the rest goes on the refund list.
   */
  settle(tx: Transaction, payment: PaymentRow): Promise<number>;
  /** Undoes `settle`, which used `payment.appliedAmount`, more than zero. It may refuse. */
  reverse(tx: Transaction, payment: PaymentRow): Promise<void>;
}

export type PaymentPurposes = Record<PaymentPurpose, PurposeRules>;

declare module '../../platform/services' {
  interface Services {
    /** Handed in at assembly, so that money needs to know none of the features that charge. */
    paymentPurposes: PaymentPurposes;
  }
}
