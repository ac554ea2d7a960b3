import {
  type Account,
  type AccountType,
  accountTypes,
  formatRupiah,
  type LedgerEntry,
  signedAmount,
} from '@pesantren/contract';
import { useNavigation } from '@react-navigation/native';
import LockIcon from 'lucide-react-native/icons/lock';
import SnowflakeIcon from 'lucide-react-native/icons/snowflake';
import WalletIcon from 'lucide-react-native/icons/wallet';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Callout } from '../../components/Callout';
import { Card, Section } from '../../components/Card';
import { Stack } from '../../components/Layout';
import { ListScreen } from '../../components/ListScreen';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import type { TopBarProps } from '../../components/TopBar';
import { usePages } from '../../hooks/usePages';
import { useResource } from '../../hooks/useResource';
import { t } from '../../locales/translate';
import { joinWithDots } from '../../utils/recordText';
import { dayOfText } from '../../utils/timeText';
import { signedRupiah } from './words';

interface Props extends TopBarProps {
  studentId: string;
  type: AccountType;
  renderActions: (account: Account, all: Account[]) => ReactNode;
  /** Under an entry. */
  renderEntryAction?: (entry: LedgerEntry) => ReactNode;
}

export const accountTabs = () => accountTypes.map((value) => ({ value, label: t(`money.account.${value}`) }));

export function AccountHold({ account: { status, type, frozenReason } }: { account: Account }) {
  if (status === 'active') return null;
  const title = t(`money.hold.${status}`, { account: t(`money.account.${type}`) });
  return (
    <Callout
      tone="waiting"
      icon={status === 'frozen' ? SnowflakeIcon : LockIcon}
      title={title}
      text={frozenReason}
    />
  );
}

function EntryRow({ entry }: { entry: LedgerEntry }) {
  const navigation = useNavigation();
  const { paymentId } = entry;
  const isCredit = signedAmount(entry) > 0;
  return (
    <Row
      title={joinWithDots(t(`money.entry.${entry.kind}`), entry.isReversed && t('money.wasReversed'))}
      caption={[entry.note, dayOfText(entry.createdAt)].join('\n').trim()}
      trailing={
        <View style={styles.figures}>
          <Text variant="strong" color={isCredit ? 'accentInk' : 'ink'}>
            {signedRupiah(entry)}
          </Text>
          <Text variant="caption">{t('money.balanceIs', { amount: formatRupiah(entry.balanceAfter) })}</Text>
        </View>
      }
      onPress={paymentId ? () => navigation.navigate('Payment', { id: paymentId }) : undefined}
    />
  );
}

/** One account's balance and history, for the family and for the desk. */
export function Passbook({ studentId, type, renderActions, renderEntryAction, ...topBar }: Props) {
  const accounts = useResource('listAccounts', { studentId });
  const all = accounts.data?.items ?? [];
  const account = all.find((one) => one.type === type);
  const entries = usePages('listTransactions', account ? { studentId, accountId: account.id } : null);
  const reload = () => Promise.all([accounts.reload(), account && entries.reload()]);

  return (
    <ListScreen
      {...topBar}
      pages={{ ...entries, error: accounts.error ?? entries.error, reload }}
      empty={{ icon: WalletIcon, title: t('money.noEntries'), text: t('money.noEntriesText') }}
      renderItem={(entry) => (
        // The key keeps a recycled cell from carrying an open sheet over to another entry.
        <Fragment key={entry.id}>
          <EntryRow entry={entry} />
          {renderEntryAction?.(entry)}
        </Fragment>
      )}
      header={
        account && (
          <Stack key={account.id}>
            <Card>
              <Stack gap="none">
                <Text variant="caption">{t('money.balance')}</Text>
                <Text variant="display">{formatRupiah(account.balance)}</Text>
                {type === 'pocket' && (
                  <Text variant="caption">
                    {t('money.limitIs', { amount: formatRupiah(account.dailyWithdrawLimit) })}
                  </Text>
                )}
              </Stack>
            </Card>
            <AccountHold account={account} />
            {renderActions(account, all)}
            <Section title={t('money.entries')} />
          </Stack>
        )
      }
    />
  );
}

const styles = StyleSheet.create({ figures: { alignItems: 'flex-end', marginLeft: 'auto' } });
