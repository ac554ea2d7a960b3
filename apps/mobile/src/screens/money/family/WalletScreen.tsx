import {
  type Account,
  type AccountType,
  formatRupiah,
  openWithdrawalStatuses,
  type Student,
  totalOf,
} from '@pesantren/contract';
import { CommonActions, useNavigation } from '@react-navigation/native';
import BanknoteIcon from 'lucide-react-native/icons/banknote';
import PlusIcon from 'lucide-react-native/icons/plus';
import { Button } from '../../../components/Button';
import { Rows } from '../../../components/Card';
import { RupiahField } from '../../../components/form/TextFields';
import { Grid } from '../../../components/Layout';
import { Row } from '../../../components/Row';
import { TabStrip } from '../../../components/TabStrip';
import { useMe, useSelectedStudent } from '../../../hooks/useMe';
import { usePages } from '../../../hooks/usePages';
import { t } from '../../../locales/translate';
import { showToast } from '../../../stores/overlays';
import { MoneyButton } from '../MoneyButton';
import { AccountHold, accountTabs, Passbook } from '../Passbook';
import { MoneyLock, useMayMoveMoney } from './MoneyLock';
import { FamilyBarActions } from './PaymentHistoryScreen';
import { UnfinishedPayments } from './UnfinishedPayments';

function RequestsLink({ studentId }: { studentId: string }) {
  const navigation = useNavigation();
  const requests = usePages('listWithdrawals', { studentId }).data;
  if (!requests?.length) return null;
  const open = requests.filter(({ status }) => openWithdrawalStatuses.includes(status));
  return (
    <Rows>
      <Row
        icon={BanknoteIcon}
        tone={open.length ? 'waiting' : 'good'}
        title={t('money.requests')}
        caption={open.length ? t('money.notCollected', { amount: formatRupiah(totalOf(open)) }) : undefined}
        onPress={() => navigation.navigate('Withdrawals', { studentId })}
      />
    </Rows>
  );
}

function WalletActions({ student, account, all }: { student: Student; account: Account; all: Account[] }) {
  const navigation = useNavigation();
  const isGuardian = useMe().studentId !== student.id;
  const isPocket = account.type === 'pocket';
  const disabled = !useMayMoveMoney() || account.status !== 'active';
  const held = all.find(({ status }) => status !== 'active');
  const savings = all.find(({ type }) => type === 'savings');
  if (!isGuardian && !isPocket) return null;
  return (
    <>
      {isGuardian && held && account.status === 'active' && <AccountHold account={held} />}
      <MoneyLock />
      {isGuardian && (
        <Button
          icon={PlusIcon}
          label={t('money.deposit')}
          disabled={disabled}
          onPress={() => navigation.navigate('Deposit', { account, studentName: student.name })}
        />
      )}
      <Grid>
        {isGuardian && savings && (
          <MoneyButton
            name="transferToPocket"
            kind="outline"
            isSmall
            label={t('money.transfer')}
            disabled={disabled || Boolean(held)}
            initial={{ studentId: student.id }}
            summary={t('money.transferText', { name: student.name, amount: formatRupiah(savings.balance) })}
            fields={(form) => <RupiahField form={form} name="amount" label={t('money.amount')} />}
            onDone={() => showToast(t('money.transferred'))}
          />
        )}
        {isPocket && (
          <MoneyButton
            name="requestWithdrawal"
            kind={isGuardian ? 'outline' : 'primary'}
            isSmall={isGuardian}
            label={t('money.withdraw')}
            disabled={disabled}
            initial={{ accountId: account.id }}
            summary={t('money.withdrawText', { amount: formatRupiah(account.balance) })}
            fields={(form) => <RupiahField form={form} name="amount" label={t('money.amount')} />}
            onDone={() => showToast(t('money.requestSent'))}
          />
        )}
      </Grid>
      {isPocket && <RequestsLink studentId={student.id} />}
    </>
  );
}

export function WalletScreen({ account: chosen }: { account?: AccountType }) {
  const navigation = useNavigation();
  const student = useSelectedStudent();
  const type = chosen === 'savings' ? chosen : 'pocket';
  if (!student) return null;
  return (
    <Passbook
      title={t('money.wallet')}
      subtitle={student.name}
      action={<FamilyBarActions studentId={student.id} />}
      below={
        <TabStrip
          tabs={accountTabs()}
          value={type}
          onChange={(account) => navigation.dispatch(CommonActions.setParams({ account }))}
        />
      }
      studentId={student.id}
      type={type}
      renderActions={(account, all) => (
        <>
          <WalletActions student={student} account={account} all={all} />
          <UnfinishedPayments targetId={account.id} />
        </>
      )}
    />
  );
}
