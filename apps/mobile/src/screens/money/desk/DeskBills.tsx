import { formatRupiah, type Student } from '@pesantren/contract';
import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/Button';
import { LoadedScreen } from '../../../components/Screen';
import type { TopBarProps } from '../../../components/TopBar';
import { useAction } from '../../../hooks/useAction';
import { useIsAdmin } from '../../../hooks/useMe';
import { t } from '../../../locales/translate';
import { api } from '../../../services/api';
import { useIsOnline } from '../../../stores/connection';
import { askToConfirm } from '../../../stores/overlays';
import { dotted } from '../../../utils/recordText';
import { BillChooser, ChosenTotal, useBillChoice } from '../BillChooser';
import { MoneyButton } from '../MoneyButton';
import { billsText } from '../words';

export function DeskBills({ student, ...topBar }: TopBarProps & { student: Student }) {
  const navigation = useNavigation();
  const studentId = student.id;
  const choice = useBillChoice(studentId);
  const { chosen, order } = choice;
  const isAdmin = useIsAdmin();
  const isOnline = useIsOnline();
  const voiding = useAction(async () => {
    const question = {
      title: `${t('finance.void')}?`,
      text: billsText(chosen),
      confirmLabel: t('money.yesCancel'),
    };
    if (!(await askToConfirm({ ...question, isDestructive: true }))) return;
    for (const { id } of chosen) await api.voidBill({ studentId, id });
  });

  return (
    <LoadedScreen
      {...topBar}
      resource={choice.resource}
      footer={
        choice.payable.length > 0 && (
          <>
            <ChosenTotal chosen={chosen} />
            <MoneyButton
              name="recordCash"
              label={t('finance.takeCash')}
              disabled={!chosen.length}
              initial={order}
              summary={dotted(
                formatRupiah(order.amount),
                billsText(chosen),
                student.name,
                chosen.some(({ status }) => status === 'pending') && t('finance.cancelsCheckout'),
              )}
              onDone={({ id }) => navigation.navigate('Payment', { id })}
            />
            {isAdmin && (
              <Button
                kind="danger"
                isSmall
                label={t('finance.void')}
                disabled={!isOnline || !chosen.length || chosen.some(({ status }) => status !== 'unpaid')}
                isBusy={voiding.isBusy}
                onPress={voiding.run}
              />
            )}
          </>
        )
      }
    >
      {() => <BillChooser {...choice} />}
    </LoadedScreen>
  );
}
