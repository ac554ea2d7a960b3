import { formatRupiah, withdrawalMoves } from '@pesantren/contract';
import BanknoteIcon from 'lucide-react-native/icons/banknote';
import { Pill } from '../../../components/Badges';
import { Card } from '../../../components/Card';
import { Grid } from '../../../components/Layout';
import { ListScreen } from '../../../components/ListScreen';
import { Row } from '../../../components/Row';
import { useListSearch } from '../../../hooks/useListSearch';
import { type ItemOf, usePages } from '../../../hooks/usePages';
import { t } from '../../../locales/translate';
import { joinWithDots } from '../../../utils/recordText';
import { momentText } from '../../../utils/timeText';
import { MoneyButton } from '../MoneyButton';
import { withdrawalTones } from '../words';
import { reasonField } from './clerk';

function RequestCard({ request }: { request: ItemOf<'listDeskWithdrawals'> }) {
  const { id, status } = request;
  const facts = { amount: formatRupiah(request.amount), name: request.studentName };
  const title = joinWithDots(facts.amount, facts.name);
  return (
    <Card>
      <Row
        title={title}
        caption={joinWithDots(
          request.class,
          t('money.balanceIs', { amount: formatRupiah(request.balance) }),
          momentText(request.createdAt),
        )}
        trailing={<Pill tone={withdrawalTones[status]} label={t(`money.requestStatus.${status}`)} />}
      />
      <Grid>
        <MoneyButton
          name="rejectWithdrawal"
          kind="danger"
          isSmall
          label={t('finance.reject')}
          initial={{ id }}
          summary={title}
          fields={reasonField}
        />
        {withdrawalMoves.approved.includes(status) && (
          <MoneyButton
            name="approveWithdrawal"
            isSmall
            label={t('finance.approve')}
            initial={{ id }}
            summary={title}
          />
        )}
        {withdrawalMoves.paid.includes(status) && (
          <MoneyButton
            name="payWithdrawal"
            isSmall
            label={t('finance.payOut')}
            initial={{ id }}
            summary={t('finance.payOutText', facts)}
          />
        )}
      </Grid>
    </Card>
  );
}

export function DeskWithdrawalsScreen() {
  const { search, ...list } = useListSearch({ icon: BanknoteIcon, title: t('finance.noRequests') });
  return (
    <ListScreen
      {...list}
      hasCards
      title={t('money.requests')}
      pages={usePages('listDeskWithdrawals', { search })}
      renderItem={(request) => <RequestCard key={request.id} request={request} />}
    />
  );
}
