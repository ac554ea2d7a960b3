import type { AccountType, Student } from '@pesantren/contract';
import { useNavigation } from '@react-navigation/native';
import LockIcon from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { StudentSearch } from '../../../components/inputs/StudentSearch';
import { Placeholder } from '../../../components/Placeholder';
import { Screen } from '../../../components/Screen';
import { TabStrip } from '../../../components/TabStrip';
import { useIsFeatureOn } from '../../../hooks/useMe';
import { t } from '../../../locales/translate';
import { joinWithDots } from '../../../utils/recordText';
import { accountTabs, Passbook } from '../Passbook';
import { AccountDeskActions, ReverseEntryButton } from './AccountDeskActions';
import { useIsClerkFor } from './clerk';
import { DeskBills } from './DeskBills';

export function CounterScreen() {
  const navigation = useNavigation();
  return (
    <Screen title={t('finance.counter')}>
      <StudentSearch onChoose={(student) => navigation.navigate('StudentMoney', { student })} />
    </Screen>
  );
}

/** One student's bills and accounts, as the desk works on them. */
export function StudentMoneyScreen({ student }: { student: Student }) {
  const hasBills = useIsFeatureOn('bills');
  const hasWallet = useIsFeatureOn('wallet');
  const isClerk = useIsClerkFor({ studentId: student.id });
  const [tab, setTab] = useState<'bills' | AccountType>(hasBills ? 'bills' : 'pocket');
  const heading = { title: student.name, subtitle: joinWithDots(student.studentNo, student.class) };
  if (!isClerk)
    return (
      <Screen {...heading}>
        <Placeholder
          icon={LockIcon}
          tone="neutral"
          title={t('common.notAvailable')}
          text={t('error.own_money')}
        />
      </Screen>
    );

  const tabs = [
    ...(hasBills ? [{ value: 'bills' as const, label: t('money.bills') }] : []),
    ...(hasWallet ? accountTabs() : []),
  ];
  const topBar = { ...heading, below: <TabStrip tabs={tabs} value={tab} onChange={setTab} /> };
  if (tab === 'bills') return <DeskBills {...topBar} student={student} />;
  return (
    <Passbook
      {...topBar}
      studentId={student.id}
      type={tab}
      renderActions={(account) => <AccountDeskActions student={student} account={account} />}
      renderEntryAction={(entry) => <ReverseEntryButton entry={entry} />}
    />
  );
}
