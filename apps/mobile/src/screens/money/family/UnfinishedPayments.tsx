import { openPaymentStatuses } from '@pesantren/contract';
import { Rows, Section } from '../../../components/Card';
import { useResource } from '../../../hooks/useResource';
import { t } from '../../../locales/translate';
import { PaymentRow } from '../PaymentRow';

/** The family's open checkouts for an account, a donation program or an application. */
export function UnfinishedPayments({ targetId }: { targetId: string }) {
  const payments = useResource('listPayments', { targetId }).data?.items ?? [];
  const unfinished = payments.filter(({ status }) => openPaymentStatuses.includes(status));
  if (!unfinished.length) return null;
  return (
    <Section title={t('money.unfinished')}>
      <Rows>
        {unfinished.map((payment) => (
          <PaymentRow key={payment.id} payment={payment} />
        ))}
      </Rows>
    </Section>
  );
}
