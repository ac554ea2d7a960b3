import { type Bill, formatRupiah, owedBillStatuses, totalOf } from '@pesantren/contract';
import { useNavigation } from '@react-navigation/native';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Pill } from '../../components/Badges';
import { Rows, Section } from '../../components/Card';
import { Checkbox } from '../../components/inputs/Toggles';
import { Inline, Stack } from '../../components/Layout';
import { Placeholder } from '../../components/Placeholder';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useMe } from '../../hooks/useMe';
import { useResource } from '../../hooks/useResource';
import { t } from '../../locales/translate';
import { schoolToday } from '../../services/clock';
import { joinWithDots } from '../../utils/recordText';
import { dateText, monthText } from '../../utils/timeText';
import { billTones } from './words';

/** A student's bills and those ticked. A bill that someone else pays meanwhile drops out of the choice. */
export function useBillChoice(studentId: string) {
  const resource = useResource('listBills', { studentId });
  const [tickedIds, tick] = useState<readonly string[]>([]);
  const isDesk = !useMe().students.some(({ id }) => id === studentId);
  const bills = resource.data?.items ?? [];
  // Cash at the desk also takes over a bill that a checkout holds.
  const payable = bills.filter(({ status }) => status === 'unpaid' || (isDesk && status === 'pending'));
  const chosen = payable.filter(({ id }) => tickedIds.includes(id));
  const order = { purpose: 'bill' as const, amount: totalOf(chosen), billIds: chosen.map(({ id }) => id) };
  return { resource, bills, payable, chosen, order, tickedIds, tick };
}

function BillPill({ bill: { status, dueDate } }: { bill: Bill }) {
  return status === 'unpaid' && dueDate < schoolToday() ? (
    <Pill tone="bad" label={t('money.overdue')} />
  ) : (
    <Pill tone={billTones[status]} label={t(`money.billStatus.${status}`)} />
  );
}

function BillRow({ bill }: { bill: Bill }) {
  const navigation = useNavigation();
  const { paymentId } = bill;
  return (
    <Row
      title={monthText(bill.period)}
      caption={joinWithDots(
        formatRupiah(bill.amount),
        bill.status === 'unpaid' && t('money.dueOn', { date: dateText(bill.dueDate) }),
      )}
      trailing={<BillPill bill={bill} />}
      onPress={paymentId ? () => navigation.navigate('Payment', { id: paymentId }) : undefined}
    />
  );
}

export function BillChooser({ bills, payable, chosen, order, tick }: ReturnType<typeof useBillChoice>) {
  const owed = bills.filter(({ status }) => owedBillStatuses.includes(status)).reverse();
  const settled = bills.filter((bill) => !owed.includes(bill));
  return (
    <>
      {owed.length ? (
        <Section title={t('money.owed')}>
          <Rows>
            {payable.length > 1 && (
              <Checkbox
                label={t('money.chooseAll')}
                value={chosen.length === payable.length}
                onChange={(isOn) => tick(isOn ? payable.map(({ id }) => id) : [])}
              />
            )}
            {owed.map((bill) =>
              payable.includes(bill) ? (
                <Checkbox
                  key={bill.id}
                  label={monthText(bill.period)}
                  caption={t('money.dueOn', { date: dateText(bill.dueDate) })}
                  value={chosen.includes(bill)}
                  onChange={(isOn) =>
                    tick(isOn ? [...order.billIds, bill.id] : order.billIds.filter((id) => id !== bill.id))
                  }
                  trailing={
                    <Stack gap="xs" style={styles.figures}>
                      <Text variant="strong">{formatRupiah(bill.amount)}</Text>
                      <BillPill bill={bill} />
                    </Stack>
                  }
                />
              ) : (
                <BillRow key={bill.id} bill={bill} />
              ),
            )}
          </Rows>
        </Section>
      ) : (
        <Placeholder icon={CircleCheckIcon} title={t('money.allSettled')} text={t('money.allSettledText')} />
      )}
      {settled.length > 0 && (
        <Section title={t('money.earlierBills')}>
          <Rows>
            {settled.map((bill) => (
              <BillRow key={bill.id} bill={bill} />
            ))}
          </Rows>
        </Section>
      )}
    </>
  );
}

export function ChosenTotal({ chosen }: { chosen: Bill[] }) {
  return (
    <Inline wraps aria-live="polite">
      <Stack fills>
        <Text color="inkOnTint">{t('money.chosenTotal', { count: chosen.length })}</Text>
      </Stack>
      <Text variant="title">{formatRupiah(totalOf(chosen))}</Text>
    </Inline>
  );
}

const styles = StyleSheet.create({ figures: { alignItems: 'flex-end', marginLeft: 'auto' } });
