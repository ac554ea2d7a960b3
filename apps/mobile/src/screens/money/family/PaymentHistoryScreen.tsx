import { useNavigation } from '@react-navigation/native';
import HistoryIcon from 'lucide-react-native/icons/history';
import { IconButton } from '../../../components/IconButton';
import { Inline } from '../../../components/Layout';
import { ListScreen } from '../../../components/ListScreen';
import { SiblingSwitch } from '../../../components/SiblingSwitch';
import { usePages } from '../../../hooks/usePages';
import { t } from '../../../locales/translate';
import { selectStudent } from '../../../stores/switcher';
import { PaymentRow } from '../PaymentRow';

export function PaymentHistoryScreen() {
  return (
    <ListScreen
      title={t('money.history')}
      pages={usePages('listPayments', {})}
      empty={{ icon: HistoryIcon, title: t('money.noPayments'), text: t('money.noPaymentsText') }}
      renderItem={(payment) => <PaymentRow payment={payment} />}
    />
  );
}

/** The top bar's buttons on Bills and Wallet. */
export function FamilyBarActions({ studentId }: { studentId: string }) {
  const navigation = useNavigation();
  return (
    <Inline gap="none">
      <SiblingSwitch currentId={studentId} onSwitch={selectStudent} />
      <IconButton
        icon={HistoryIcon}
        label={t('money.history')}
        onPress={() => navigation.navigate('PaymentHistory')}
      />
    </Inline>
  );
}
