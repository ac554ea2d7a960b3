import { formatRupiah, type Payment } from '@pesantren/contract';
import { useNavigation } from '@react-navigation/native';
import { Pill } from '../../components/Badges';
import { Row } from '../../components/Row';
import { t } from '../../locales/translate';
import { joinWithDots } from '../../utils/recordText';
import { dayOfText } from '../../utils/timeText';
import { paymentTitle, paymentTones } from './words';

export function PaymentRow({ payment }: { payment: Payment }) {
  const navigation = useNavigation();
  const { id, status, amount, refundAmount, refundedAt } = payment;
  return (
    <Row
      title={joinWithDots(formatRupiah(amount), payment.studentName ?? payment.payerName)}
      caption={`${paymentTitle(payment)}\n${joinWithDots(dayOfText(payment.createdAt), payment.reference)}`}
      trailing={
        refundAmount && !refundedAt ? (
          <Pill tone="info" label={t('money.refundOf', { amount: formatRupiah(refundAmount) })} />
        ) : (
          <Pill tone={paymentTones[status]} label={t(`money.paymentStatus.${status}`)} />
        )
      }
      onPress={() => navigation.navigate('Payment', { id })}
    />
  );
}
