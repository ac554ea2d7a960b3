import { formatRupiah, type Withdrawal, withdrawalMoves } from '@pesantren/contract';
import BanknoteIcon from 'lucide-react-native/icons/banknote';
import { Pill } from '../../../components/Badges';
import { DestructiveButton } from '../../../components/DestructiveButton';
import { ListScreen } from '../../../components/ListScreen';
import { Row } from '../../../components/Row';
import { useMe } from '../../../hooks/useMe';
import { usePages } from '../../../hooks/usePages';
import { t } from '../../../locales/translate';
import { api } from '../../../services/api';
import { useIsOnline } from '../../../stores/connection';
import { joinWithDots } from '../../../utils/recordText';
import { momentText } from '../../../utils/timeText';
import { withdrawalTones } from '../words';

function WithdrawalRow({
  request: { id, status, amount, createdAt, decisionNote, isReversed },
}: {
  request: Withdrawal;
}) {
  const isOnline = useIsOnline();
  const outcome = isReversed ? 'reversed' : status;
  return (
    <>
      <Row
        title={formatRupiah(amount)}
        caption={joinWithDots(
          momentText(createdAt),
          status === 'approved' && t('money.collectAtDesk'),
          decisionNote,
        )}
        trailing={<Pill tone={withdrawalTones[outcome]} label={t(`money.requestStatus.${outcome}`)} />}
      />
      {withdrawalMoves.cancelled.includes(status) && (
        <DestructiveButton
          kind="plain"
          label={t('money.cancelRequest')}
          confirmLabel={t('money.yesCancel')}
          disabled={!isOnline}
          act={() => api.cancelWithdrawal({ id })}
        />
      )}
    </>
  );
}

export function WithdrawalsScreen({ studentId }: { studentId: string }) {
  return (
    <ListScreen
      title={t('money.requests')}
      subtitle={useMe().students.find(({ id }) => id === studentId)?.name}
      pages={usePages('listWithdrawals', { studentId })}
      empty={{ icon: BanknoteIcon, title: t('money.noRequests') }}
      renderItem={(request) => <WithdrawalRow key={request.id} request={request} />}
    />
  );
}
