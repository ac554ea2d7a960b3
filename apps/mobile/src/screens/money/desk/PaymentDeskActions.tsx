import { canMovePayment, formatRupiah, type Payment } from '@pesantren/contract';
import { t } from '../../../locales/translate';
import { MoneyButton } from '../MoneyButton';
import { reasonField } from './clerk';

export function PaymentDeskActions({ payment }: { payment: Payment }) {
  const { id, status, reference, refundAmount, refundedAt } = payment;
  const facts = { amount: formatRupiah(payment.amount), reference };
  return (
    <>
      {canMovePayment(status, 'paid') && (
        <MoneyButton
          name="confirmPayment"
          label={t('finance.confirm')}
          initial={{ id }}
          summary={t('finance.confirmText', facts)}
        />
      )}
      {refundAmount > 0 && !refundedAt && (
        <MoneyButton
          name="markRefunded"
          label={t('finance.refund')}
          initial={{ id }}
          summary={t('finance.refundText', { amount: formatRupiah(refundAmount) })}
        />
      )}
      {canMovePayment(status, 'failed') && (
        <MoneyButton
          name="failPayment"
          kind="danger"
          isSmall
          label={t('finance.fail')}
          initial={{ id }}
          summary={t('finance.failText', facts)}
          fields={reasonField}
        />
      )}
      {canMovePayment(status, 'reversed') && !refundedAt && (
        <MoneyButton
          name="reversePayment"
          kind="danger"
          isSmall
          label={t('finance.reverse')}
          initial={{ id }}
          summary={t('finance.reversePaymentText', facts)}
          fields={reasonField}
        />
      )}
    </>
  );
}
