import type { Student } from '@pesantren/contract';
import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/Button';
import { LoadedScreen } from '../../../components/Screen';
import { useMe, useSelectedStudent } from '../../../hooks/useMe';
import { t } from '../../../locales/translate';
import { useIsOnline } from '../../../stores/connection';
import { dotted } from '../../../utils/recordText';
import { BillChooser, ChosenTotal, useBillChoice } from '../BillChooser';
import { billsText } from '../words';
import { MoneyLock } from './MoneyLock';
import { FamilyBarActions } from './PaymentHistoryScreen';

function StudentBills({ student }: { student: Student }) {
  const navigation = useNavigation();
  const choice = useBillChoice(student.id);
  const { chosen, order } = choice;
  const isGuardian = useMe().studentId !== student.id;
  const payable = isGuardian ? choice.payable : [];
  const isOnline = useIsOnline();
  return (
    <LoadedScreen
      title={t('money.bills')}
      subtitle={student.name}
      action={<FamilyBarActions studentId={student.id} />}
      resource={choice.resource}
      footer={
        payable.length > 0 && (
          <>
            <ChosenTotal chosen={chosen} />
            <Button
              label={t('money.pay')}
              disabled={!chosen.length || !isOnline}
              onPress={() =>
                navigation.navigate('Pay', { order, title: dotted(billsText(chosen), student.name) })
              }
            />
          </>
        )
      }
    >
      {() => (
        <>
          {payable.length > 0 && <MoneyLock />}
          <BillChooser {...choice} payable={payable} />
        </>
      )}
    </LoadedScreen>
  );
}

export function BillsScreen() {
  const student = useSelectedStudent();
  return student && <StudentBills key={student.id} student={student} />;
}
