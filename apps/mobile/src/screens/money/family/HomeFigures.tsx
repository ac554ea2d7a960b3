import { accountTypes, formatRupiah } from '@pesantren/contract';
import { useNavigation } from '@react-navigation/native';
import { NightFigure } from '../../../components/NightFigure';
import { useResource } from '../../../hooks/useResource';
import { t } from '../../../locales/translate';
import { useOwed } from './useOwed';

export function BalanceFigures({ studentId }: { studentId: string }) {
  const navigation = useNavigation();
  const accounts = useResource('listAccounts', { studentId }).data?.items;
  return accountTypes.map((type) => {
    const account = accounts?.find((one) => one.type === type);
    return (
      <NightFigure
        key={type}
        label={t(`money.account.${type}`)}
        value={account && formatRupiah(account.balance)}
        onPress={() => navigation.navigate('Tabs', { screen: 'Wallet', params: { account: type } })}
      />
    );
  });
}

export function OwedFigure({ studentId }: { studentId: string }) {
  const navigation = useNavigation();
  const owed = useOwed(studentId);
  return (
    <NightFigure
      label={t('money.unpaidTotal')}
      value={owed === undefined ? undefined : formatRupiah(owed)}
      onPress={() => navigation.navigate('Bills')}
    />
  );
}
