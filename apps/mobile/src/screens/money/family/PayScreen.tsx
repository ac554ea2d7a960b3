import { type CheckoutMethod, formatRupiah, type PaymentOrder } from '@pesantren/contract';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Card } from '../../../components/Card';
import { Labelled } from '../../../components/form/Labelled';
import { Chips } from '../../../components/inputs/Chips';
import { Stack } from '../../../components/Layout';
import { Loaded } from '../../../components/Loaded';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useResource } from '../../../hooks/useResource';
import { t } from '../../../locales/translate';
import { joinWithDots } from '../../../utils/recordText';
import { MoneyButton } from '../MoneyButton';
import { MoneyLock, useMayMoveMoney } from './MoneyLock';
import { UnfinishedPayments } from './UnfinishedPayments';

/** Serves every purpose. `title` says what is being paid for. */
export function PayScreen({ order, title }: { order: PaymentOrder; title: string }) {
  const navigation = useNavigation();
  const mayPay = useMayMoveMoney();
  const destinations = useResource('listPaymentDestinations', {});
  // Where the school has listed no account, the checkout page sends the payer to the desk.
  const [first = 'bank_transfer', ...others] = destinations.data?.items.map((one) => one.method) ?? [];
  const offered = [first, ...others];
  const [chosen, choose] = useState<CheckoutMethod>();
  const method = offered.find((one) => one === chosen) ?? first;
  const amount = formatRupiah(order.amount);

  return (
    <Screen
      title={t('money.pay')}
      footer={
        <MoneyButton
          name="createPayment"
          label={t('money.payAmount', { amount })}
          disabled={!mayPay || !destinations.data}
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
      <Loaded resource={destinations}>
        {() => (
          <Labelled label={t('money.method')} hint={t('money.payHint')}>
            <Chips
              label={t('money.method')}
              choices={offered.map((value) => ({ value, label: t(`money.methods.${value}`) }))}
              value={method}
              onPress={choose}
            />
          </Labelled>
        )}
      </Loaded>
      {order.targetId ? <UnfinishedPayments targetId={order.targetId} /> : null}
    </Screen>
  );
}
