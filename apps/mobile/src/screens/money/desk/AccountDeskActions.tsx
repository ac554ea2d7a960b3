import { type Account, formatRupiah, type LedgerEntry, type Student } from '@pesantren/contract';
import Undo2Icon from 'lucide-react-native/icons/undo-2';
import { StyleSheet, View } from 'react-native';
import { RupiahField, TextField } from '../../../components/form/TextFields';
import { Grid } from '../../../components/Layout';
import { t } from '../../../locales/translate';
import { space } from '../../../theme';
import { joinWithDots } from '../../../utils/recordText';
import { MoneyButton } from '../MoneyButton';
import { signedRupiah } from '../words';
import { reasonField } from './clerk';

export function AccountDeskActions({ student, account }: { student: Student; account: Account }) {
  const { id, type, status, balance, dailyWithdrawLimit } = account;
  const look = {
    kind: 'outline',
    isSmall: true,
    summary: joinWithDots(
      student.name,
      t(`money.account.${type}`),
      t('money.balanceIs', { amount: formatRupiah(balance) }),
    ),
  } as const;
  const hasLeft = student.status === 'graduated' || student.status === 'withdrawn';

  if (status !== 'active')
    return <MoneyButton {...look} name="activateAccount" label={t('finance.activate')} initial={{ id }} />;
  return (
    <Grid>
      <MoneyButton
        {...look}
        name="recordCash"
        label={t('finance.cashDeposit')}
        initial={{ purpose: 'topup', targetId: id }}
        fields={(form) => <RupiahField form={form} name="amount" label={t('money.amount')} />}
      />
      {type === 'pocket' && (
        <MoneyButton
          {...look}
          name="recordSpend"
          label={t('finance.spend')}
          initial={{ id }}
          fields={(form) => (
            <>
              <RupiahField form={form} name="amount" label={t('money.amount')} />
              <TextField
                form={form}
                name="note"
                label={t('finance.spentOn')}
                hint={t('staff.shownToFamily')}
              />
            </>
          )}
        />
      )}
      {type === 'pocket' && (
        <MoneyButton
          {...look}
          name="setWithdrawLimit"
          label={t('finance.setLimit')}
          initial={{ id, dailyWithdrawLimit }}
          fields={(form) => (
            <RupiahField form={form} name="dailyWithdrawLimit" label={t('finance.dailyLimit')} />
          )}
        />
      )}
      <MoneyButton
        {...look}
        name="freezeAccount"
        kind="danger"
        label={t('finance.freeze')}
        initial={{ id }}
        fields={reasonField}
      />
      {hasLeft && (
        <MoneyButton
          {...look}
          name="closeAccount"
          kind="danger"
          label={t('finance.close')}
          initial={{ id, amount: balance }}
          summary={t('finance.closeText', { amount: formatRupiah(balance), name: student.name })}
        />
      )}
    </Grid>
  );
}

export function ReverseEntryButton({ entry }: { entry: LedgerEntry }) {
  if (entry.isReversed || entry.reversesId) return null;
  return (
    <View style={styles.end}>
      <MoneyButton
        name="reverseTransaction"
        kind="plain"
        isSmall
        icon={Undo2Icon}
        label={t('finance.reverse')}
        initial={{ id: entry.id }}
        summary={t('finance.reverseEntryText', {
          entry: `${t(`money.entry.${entry.kind}`)} ${signedRupiah(entry)}`,
        })}
        fields={reasonField}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  end: { alignSelf: 'flex-end', marginTop: -space.m, marginRight: -space.l },
});
