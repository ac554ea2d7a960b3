import { formatRupiah, monthOf, shiftMonth } from '@pesantren/contract';
import { useNavigation } from '@react-navigation/native';
import BanknoteIcon from 'lucide-react-native/icons/banknote';
import CalendarClockIcon from 'lucide-react-native/icons/calendar-clock';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import FileSpreadsheetIcon from 'lucide-react-native/icons/file-spreadsheet';
import HandCoinsIcon from 'lucide-react-native/icons/hand-coins';
import ReceiptTextIcon from 'lucide-react-native/icons/receipt-text';
import WalletIcon from 'lucide-react-native/icons/wallet';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { Card, Rows, Section } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { ListScreen } from '../../../components/ListScreen';
import { MonthStepper } from '../../../components/MonthGrid';
import { Row } from '../../../components/Row';
import { LoadedScreen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useAction } from '../../../hooks/useAction';
import { useListSearch } from '../../../hooks/useListSearch';
import { useOpener } from '../../../hooks/useMenu';
import { usePages } from '../../../hooks/usePages';
import { useResource } from '../../../hooks/useResource';
import { t } from '../../../locales/translate';
import { api } from '../../../services/api';
import { schoolToday } from '../../../services/clock';
import { shareFile } from '../../../services/shareFile';
import { dotted } from '../../../utils/recordText';
import { monthText } from '../../../utils/timeText';

export function ArrearsScreen() {
  const navigation = useNavigation();
  const { search, ...list } = useListSearch({ icon: CircleCheckIcon, title: t('finance.noArrears') });
  const sheet = useAction(async () =>
    shareFile(`tunggakan-${schoolToday()}.xlsx`, await api.exportArrears()),
  );
  return (
    <ListScreen
      {...list}
      title={t('finance.arrears')}
      action={
        <IconButton
          icon={FileSpreadsheetIcon}
          label={t('finance.exportArrears')}
          disabled={sheet.isBusy}
          onPress={sheet.run}
        />
      }
      pages={usePages('listArrears', { search })}
      renderItem={({ billCount, total, ...student }) => (
        <Row
          title={student.name}
          caption={dotted(student.studentNo, student.class, t('finance.billCount', { count: billCount }))}
          trailing={<Text variant="strong">{formatRupiah(total)}</Text>}
          onPress={() => navigation.navigate('StudentMoney', { student })}
        />
      )}
    />
  );
}

export function FinanceTotalsScreen() {
  const thisMonth = monthOf(schoolToday());
  const [month, setMonth] = useState(thisMonth);
  const openArrears = useOpener('Arrears');
  const sheet = useAction(async () =>
    shareFile(`pembayaran-${month}.xlsx`, await api.exportPayments({ month })),
  );
  return (
    <LoadedScreen title={t('finance.totals')} resource={useResource('getFinanceSummary', {})}>
      {({ arrearsTotal, balancesTotal }) => (
        <>
          <Rows>
            <Row
              icon={CalendarClockIcon}
              title={formatRupiah(arrearsTotal)}
              caption={t('finance.arrears')}
              onPress={openArrears}
            />
            <Row icon={WalletIcon} title={formatRupiah(balancesTotal)} caption={t('finance.balancesHeld')} />
          </Rows>
          <Section title={t('finance.confirmedPayments')}>
            <Card>
              <MonthStepper
                title={monthText(month)}
                onPrevious={() => setMonth(shiftMonth(month, -1))}
                onNext={month < thisMonth ? () => setMonth(shiftMonth(month, 1)) : undefined}
              />
              <Button
                kind="outline"
                icon={FileSpreadsheetIcon}
                label={t('office.download')}
                isBusy={sheet.isBusy}
                onPress={sheet.run}
              />
            </Card>
          </Section>
        </>
      )}
    </LoadedScreen>
  );
}

/** On Home, while anything waits for the desk. */
export function DeskQueueCard() {
  const navigation = useNavigation();
  const openRequests = useOpener('DeskWithdrawals');
  const summary = useResource('getFinanceSummary', {}).data;
  const queues = [
    { key: 'waitingPayments', icon: ReceiptTextIcon, onPress: () => navigation.navigate('DeskPayments') },
    { key: 'openWithdrawals', icon: BanknoteIcon, onPress: openRequests },
    {
      key: 'openRefunds',
      icon: HandCoinsIcon,
      onPress: () => navigation.navigate('DeskPayments', { view: 'refunds' }),
    },
  ] as const;
  const waiting = queues.filter(({ key, onPress }) => summary?.[key] && onPress);
  if (!waiting.length) return null;
  return (
    <Rows>
      {waiting.map(({ key, ...row }) => (
        <Row key={key} {...row} tone="waiting" title={t(`finance.queue.${key}`, { count: summary?.[key] })} />
      ))}
    </Rows>
  );
}
