import { type Account, formatRupiah, type PaymentOrder, rupiah, shape } from '@pesantren/contract';
import { StackActions, useNavigation } from '@react-navigation/native';
import { SubmitButton } from '../../../components/form/FormScreen';
import { RupiahField } from '../../../components/form/TextFields';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useEntryForm } from '../../../hooks/useEntryForm';
import { t } from '../../../locales/translate';
import { joinWithDots } from '../../../utils/recordText';

const depositForm = shape.object({ amount: rupiah });

export function DepositScreen({ account, studentName }: { account: Account; studentName: string }) {
  const navigation = useNavigation();
  const title = t(`money.variant.${account.type}`);
  const form = useEntryForm({
    schema: depositForm,
    initial: {},
    async send({ amount }) {
      const order: PaymentOrder = { purpose: 'topup', targetId: account.id, amount };
      navigation.dispatch(StackActions.replace('Pay', { order, title: joinWithDots(title, studentName) }));
    },
  });
  return (
    <Screen
      title={title}
      subtitle={studentName}
      footer={<SubmitButton form={form} label={t('common.next')} />}
    >
      <RupiahField
        form={form}
        name="amount"
        label={t('money.amount')}
        autoFocus
        onSubmitEditing={form.submit}
      />
      <Text variant="caption">{t('money.depositText', { amount: formatRupiah(account.balance) })}</Text>
    </Screen>
  );
}
