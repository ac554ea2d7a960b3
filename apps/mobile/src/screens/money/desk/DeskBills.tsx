import { formatRupiah, type Student } from '@pesantren/contract';
import { useNavigation } from '@react-navigation/native';
import { DestructiveButton } from '../../../components/DestructiveButton';
import { LoadedScreen } from '../../../components/Screen';
import type { TopBarProps } from '../../../components/TopBar';
import { useIsAdmin } from '../../../hooks/useMe';
import { t } from '../../../locales/translate';
import { api } from '../../../services/api';
import { useIsOnline } from '../../../stores/connection';
import { joinWithDots } from '../../../utils/recordText';
import { BillChooser, ChosenTotal, useBillChoice } from '../BillChooser';
import { MoneyButton } from '../MoneyButton';
import { billsText } from '../words';

export function DeskBills({ student, ...topBar }: TopBarProps & { student: Student }) {
  const navigation = useNavigation();
  const studentId = student.id;
  const choice = useBillChoice(studentId);
  const { chosen, order, tickedIds, tick } = choice;
  const isAdmin = useIsAdmin();
  const isOnline = useIsOnline();
  async function voidChosen() {
    for (const { id } of chosen) await api.voidBill({ studentId, id });
    tick([]);
  }

  return (
    <LoadedScreen
      {...topBar}
      resource={choice.resource}
      footer={
        // The sheet lives here, and must outlast its bills' being paid, to say what became of the order.
        (choice.payable.length > 0 || tickedIds.length > 0) && (
          <>
            <ChosenTotal chosen={chosen} />
            <MoneyButton
              name="recordCash"
              label={t('finance.takeCash')}
              disabled={!chosen.length}
              initial={order}
              summary={joinWithDots(
                formatRupiah(order.amount),
                billsText(chosen),
                student.name,
                chosen.some(({ status }) => status === 'pending') && t('finance.cancelsCheckout'),
              )}
              onDone={({ id }) => {
                tick([]);
                navigation.navigate('Payment', { id });
              }}
            />
            {isAdmin && (
              <DestructiveButton
                label={t('finance.void')}
                effect={billsText(chosen)}
                confirmLabel={t('money.yesCancel')}
                disabled={!isOnline || !chosen.length || chosen.some(({ status }) => status !== 'unpaid')}
                act={voidChosen}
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
