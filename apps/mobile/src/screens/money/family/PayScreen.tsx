import { type CheckoutMethod, checkoutMethods, formatRupiah, type PaymentOrder } from '@pesantren/contract';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Card, Rows, Section } from '../../../components/Card';
import { Labelled } from '../../../components/form/Labelled';
import { Chips } from '../../../components/inputs/Chips';
import { Stack } from '../../../components/Layout';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useResource } from '../../../hooks/useResource';
import { t } from '../../../locales/translate';
import { joinWithDots } from '../../../utils/recordText';
import { MoneyButton } from '../MoneyButton';
import { PaymentRow } from '../PaymentRow';
import { MoneyLock, useMayMoveMoney } from './MoneyLock';

/** Serves every purpose. `title` says what is being paid for. */
export function PayScreen({ order, title }: { order: PaymentOrder; title: string }) {
  const navigation = useNavigation();
  const mayPay = useMayMoveMoney();
  const [method, setMethod] = useState<CheckoutMethod>('bank_transfer');
  const { targetId } = order;
  const earlier = useResource('listPayments', targetId ? { targetId } : null).data?.items ?? [];
  const unfinished = earlier.filter(({ checkoutUrl }) => checkoutUrl);
  const amount = formatRupiah(order.amount);

  return (
    <Screen
      title={t('money.pay')}
      footer={
        <MoneyButton
          name="createPayment"
          label={t('money.payAmount', { amount })}
          disabled={!mayPay}
          initial={{ ...order, method }}
          summary={joinWithDots(title, t(`money.methods.${method}`))}
          onDone={({ id }) => navigation.dispatch(StackActions.replace('Payment', { id, isNew: true }))}
        />
      }
    >
      <Card>
        <Stack gap="none">
          <Text variant="caption">{title}</Text>
          <Text variant="display">{amount}</Text>
        </Stack>
      </Card>
      <MoneyLock />
      <Labelled label={t('money.method')} hint={t('money.payHint')}>
        <Chips
          label={t('money.method')}
          choices={checkoutMethods.map((value) => ({ value, label: t(`money.methods.${value}`) }))}
          value={method}
          onPress={setMethod}
        />
      </Labelled>
      {unfinished.length > 0 && (
        <Section title={t('money.unfinished')}>
          <Rows>
            {unfinished.map((payment) => (
              <PaymentRow key={payment.id} payment={payment} />
            ))}
          </Rows>
        </Section>
      )}
    </Screen>
  );
}
