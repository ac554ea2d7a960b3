import { useNavigation } from '@react-navigation/native';
import BanknoteIcon from 'lucide-react-native/icons/banknote';
import HandCoinsIcon from 'lucide-react-native/icons/hand-coins';
import ReceiptTextIcon from 'lucide-react-native/icons/receipt-text';
import { Rows } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { useOpener } from '../../../hooks/useMenu';
import { useResource } from '../../../hooks/useResource';
import { t } from '../../../locales/translate';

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
