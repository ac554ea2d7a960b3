import { formatRupiah, monthOf, shiftMonth } from '@pesantren/contract';
import CalendarClockIcon from 'lucide-react-native/icons/calendar-clock';
import FileSpreadsheetIcon from 'lucide-react-native/icons/file-spreadsheet';
import WalletIcon from 'lucide-react-native/icons/wallet';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { Card, Rows, Section } from '../../../components/Card';
import { Stack } from '../../../components/Layout';
import { Loaded } from '../../../components/Loaded';
import { MonthStepper } from '../../../components/MonthGrid';
import { Row } from '../../../components/Row';
import { LoadedScreen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useAction } from '../../../hooks/useAction';
import { useOpener } from '../../../hooks/useMenu';
import { useResource } from '../../../hooks/useResource';
import { t } from '../../../locales/translate';
import { api } from '../../../services/api';
import { schoolToday } from '../../../services/clock';
import { shareFile } from '../../../services/shareFile';
import { monthText } from '../../../utils/timeText';

function MonthTotal({ month }: { month: string }) {
  return (
    <Loaded resource={useResource('getPaymentsReceived', { month })}>
      {({ count, total }) => (
        <Stack gap="none">
          <Text variant="title" isCentred>
            {formatRupiah(total)}
          </Text>
          <Text variant="caption" isCentred>
            {t('finance.paymentCount', { count })}
          </Text>
        </Stack>
      )}
    </Loaded>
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
              <MonthTotal month={month} />
              <Button
                kind="outline"
                icon={FileSpreadsheetIcon}
                label={t('common.download')}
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
