import { formatRupiah, type Student } from '@pesantren/contract';
import { useNavigation } from '@react-navigation/native';
import { Monogram } from '../../../components/Badges';
import { Button } from '../../../components/Button';
import { Rows } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { LoadedScreen } from '../../../components/Screen';
import { useMe, useSelectedStudent } from '../../../hooks/useMe';
import { t } from '../../../locales/translate';
import { useIsOnline } from '../../../stores/connection';
import { selectStudent } from '../../../stores/switcher';
import { joinWithDots } from '../../../utils/recordText';
import { BillChooser, ChosenTotal, useBillChoice } from '../BillChooser';
import { billsText } from '../words';
import { MoneyLock } from './MoneyLock';
import { FamilyBarActions } from './PaymentHistoryScreen';
import { useOwed } from './useOwed';

/** Keeps "All bills settled" from being read as true of the whole family. */
function SiblingDebt({ sibling }: { sibling: Student }) {
  const owed = useOwed(sibling.id);
  if (!owed) return null;
  return (
    <Rows>
      <Row
        leading={<Monogram name={sibling.name} />}
        title={sibling.name}
        caption={joinWithDots(t('money.unpaidTotal'), formatRupiah(owed))}
        onPress={() => selectStudent(sibling.id)}
      />
    </Rows>
  );
}

function StudentBills({ student }: { student: Student }) {
  const navigation = useNavigation();
  const choice = useBillChoice(student.id);
  const { chosen, order } = choice;
  const me = useMe();
  const isGuardian = me.studentId !== student.id;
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
                navigation.navigate('Pay', { order, title: joinWithDots(billsText(chosen), student.name) })
              }
            />
          </>
        )
      }
    >
      {() => (
        <>
          {payable.length > 0 && <MoneyLock />}
          {me.students.map(
            (other) => other.id !== student.id && <SiblingDebt key={other.id} sibling={other} />,
          )}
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
