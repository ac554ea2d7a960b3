import { formatRupiah, openPaymentStatuses, type Payment } from '@pesantren/contract';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { openBrowserAsync } from 'expo-web-browser';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import ClockIcon from 'lucide-react-native/icons/clock';
import ExternalLinkIcon from 'lucide-react-native/icons/external-link';
import { useCallback, useEffect } from 'react';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Card, Rows } from '../../components/Card';
import { DestructiveButton } from '../../components/DestructiveButton';
import { Stack } from '../../components/Layout';
import { Fact, Row } from '../../components/Row';
import { LoadedScreen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useResource } from '../../hooks/useResource';
import { t, type TextKey } from '../../locales/translate';
import { api } from '../../services/api';
import { useIsOnline } from '../../stores/connection';
import { showToast } from '../../stores/overlays';
import { inlineMomentText, momentText, monthText } from '../../utils/timeText';
import { useIsClerkFor } from './desk/clerk';
import { PaymentDeskActions } from './desk/PaymentDeskActions';
import { paymentTitle, paymentTones } from './words';

function CheckoutActions({ id, url, opensAtOnce }: { id: string; url: string; opensAtOnce: boolean }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const open = useCallback(
    () => openBrowserAsync(url).catch(() => showToast(t('money.noBrowser'), { isFailure: true })),
    [url],
  );
  useEffect(() => {
    if (!opensAtOnce) return;
    navigation.dispatch(CommonActions.setParams({ isNew: undefined }));
    void open();
  }, [opensAtOnce, navigation, open]);

  return (
    <>
      <Button icon={ExternalLinkIcon} label={t('money.openCheckout')} disabled={!isOnline} onPress={open} />
      <DestructiveButton
        kind="plain"
        label={t('money.cancelPayment')}
        effect={t('money.cancelPaymentEffect')}
        confirmLabel={t('money.yesCancel')}
        disabled={!isOnline}
        act={() => api.cancelPayment({ id })}
      />
    </>
  );
}

function PaymentFacts({ payment }: { payment: Payment }) {
  const { status, refundAmount, refundedAt, paidAt } = payment;
  const isOpen = openPaymentStatuses.includes(status);
  const facts: [TextKey, string | false | null][] = [
    ['money.reference', payment.reference],
    ['money.payBefore', isOpen && momentText(payment.expiresAt)],
    ['money.reason', payment.note],
    [payment.purpose === 'admission' ? 'money.applicant' : 'common.student', payment.studentName],
    ['money.payer', payment.payerName],
    ['money.method', t(`money.methods.${payment.method}`)],
    ['money.createdAt', momentText(payment.createdAt)],
    ['money.paidAt', paidAt && momentText(paidAt)],
  ];
  return (
    <>
      <Callout
        tone={paymentTones[status]}
        icon={isOpen ? ClockIcon : status === 'paid' ? CircleCheckIcon : undefined}
        title={t(`money.paymentStatus.${status}`)}
        text={t(`money.paymentAdvice.${status}`)}
      />
      {refundAmount > 0 && (
        <Callout
          tone="info"
          title={t('money.refundOf', { amount: formatRupiah(refundAmount) })}
          text={
            refundedAt ? t('money.refundedAt', { when: inlineMomentText(refundedAt) }) : t('money.refundDue')
          }
        />
      )}
      <Card>
        <Stack gap="none">
          <Text variant="caption">{paymentTitle(payment)}</Text>
          <Text variant="display">{formatRupiah(payment.amount)}</Text>
        </Stack>
        {facts.map(([label, value]) => (value ? <Fact key={label} label={t(label)} value={value} /> : null))}
      </Card>
      {payment.bills.length > 1 && (
        <Rows>
          {payment.bills.map(({ id, period, amount }) => (
            <Row key={id} title={monthText(period)} trailing={<Text>{formatRupiah(amount)}</Text>} />
          ))}
        </Rows>
      )}
    </>
  );
}

/** Pending until `payment:update`, or the poll that stands in for it, brings the outcome; then the receipt. */
export function PaymentScreen({ id, isNew }: { id: string; isNew?: boolean }) {
  const resource = useResource('getPayment', { id });
  const payment = resource.data;
  const isClerk = useIsClerkFor(payment);
  return (
    <LoadedScreen
      title={t('money.payment')}
      resource={resource}
      footer={
        payment?.checkoutUrl ? (
          <CheckoutActions id={id} url={payment.checkoutUrl} opensAtOnce={isNew === true} />
        ) : (
          payment && isClerk && <PaymentDeskActions payment={payment} />
        )
      }
    >
      {(loaded) => <PaymentFacts payment={loaded} />}
    </LoadedScreen>
  );
}
