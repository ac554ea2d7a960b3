import { type DeskPaymentView, deskPaymentViews } from '@pesantren/contract';
import ReceiptTextIcon from 'lucide-react-native/icons/receipt-text';
import { useState } from 'react';
import { ListScreen } from '../../../components/ListScreen';
import { TabStrip } from '../../../components/TabStrip';
import { useListSearch } from '../../../hooks/useListSearch';
import { usePages } from '../../../hooks/usePages';
import { t } from '../../../locales/translate';
import { PaymentRow } from '../PaymentRow';

export function DeskPaymentsScreen({ view: firstView }: { view?: DeskPaymentView }) {
  const [view, setView] = useState(deskPaymentViews.find((one) => one === firstView) ?? 'waiting');
  const { search, ...list } = useListSearch(
    { icon: ReceiptTextIcon, title: t(`finance.emptyView.${view}`) },
    t('finance.findPayment'),
  );
  return (
    <ListScreen
      {...list}
      title={t('finance.payments')}
      below={
        <TabStrip
          tabs={deskPaymentViews.map((value) => ({ value, label: t(`finance.view.${value}`) }))}
          value={view}
          onChange={setView}
        />
      }
      pages={usePages('listDeskPayments', { view, search })}
      renderItem={(payment) => <PaymentRow payment={payment} />}
    />
  );
}
