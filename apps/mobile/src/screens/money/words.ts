import {
  type BillStatus,
  formatRupiah,
  type LedgerEntry,
  type Payment,
  type PaymentStatus,
  signedAmount,
  type WithdrawalStatus,
} from '@pesantren/contract';
import { hasText, t } from '../../locales/translate';
import type { Tone } from '../../theme';
import { joinWithDots } from '../../utils/recordText';
import { monthText } from '../../utils/timeText';

export const billTones = {
  unpaid: 'neutral',
  pending: 'waiting',
  paid: 'good',
  void: 'neutral',
} as const satisfies Record<BillStatus, Tone>;

export const paymentTones = {
  created: 'waiting',
  pending: 'waiting',
  paid: 'good',
  failed: 'bad',
  expired: 'neutral',
  cancelled: 'neutral',
  reversed: 'bad',
} as const satisfies Record<PaymentStatus, Tone>;

export const withdrawalTones = {
  requested: 'waiting',
  approved: 'info',
  paid: 'good',
  rejected: 'bad',
  cancelled: 'neutral',
  reversed: 'neutral',
} as const satisfies Record<WithdrawalStatus | 'reversed', Tone>;

/** `SPP Desember 2026, Januari 2027` */
export const billsText = (bills: readonly { period: string }[]): string =>
  t('money.tuitionFor', {
    months: bills
      .map(({ period }) => period)
      .sort()
      .map(monthText)
      .join(', '),
  });

export function paymentTitle({ purpose, bills, subject, variant }: Payment): string {
  if (purpose === 'bill') return billsText(bills);
  const key = `money.variant.${variant}`;
  return joinWithDots(t(hasText(key) ? key : `money.purpose.${purpose}`), subject);
}

export const signedRupiah = (entry: LedgerEntry): string =>
  `${signedAmount(entry) > 0 ? '+' : '−'}${formatRupiah(entry.amount)}`;
