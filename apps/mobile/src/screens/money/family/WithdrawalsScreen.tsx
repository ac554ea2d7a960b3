import { formatRupiah, type Withdrawal, withdrawalMoves } from '@pesantren/contract';
import BanknoteIcon from 'lucide-react-native/icons/banknote';
import { Pill } from '../../../components/Badges';
import { Button } from '../../../components/Button';
import { ListScreen } from '../../../components/ListScreen';
import { Row } from '../../../components/Row';
import { useAction } from '../../../hooks/useAction';
import { useMe } from '../../../hooks/useMe';
import { usePages } from '../../../hooks/usePages';
import { t } from '../../../locales/translate';
import { api } from '../../../services/api';
import { useIsOnline } from '../../../stores/connection';
import { askToConfirm } from '../../../stores/overlays';
import { dotted } from '../../../utils/recordText';
import { momentText } from '../../../utils/timeText';
import { withdrawalTones } from '../words';

function WithdrawalRow({
  request: { id, status, amount, createdAt, decisionNote },
}: {
  request: Withdrawal;
}) {
  const isOnline = useIsOnline();
  const label = t('money.cancelRequest');
  const cancel = useAction(async () => {
    if (await askToConfirm({ title: `${label}?`, confirmLabel: t('money.yesCancel'), isDestructive: true }))
      await api.cancelWithdrawal({ id });
  });
  return (
    <>
      <Row
        title={formatRupiah(amount)}
        caption={dotted(
          momentText(createdAt),
          status === 'approved' && t('money.collectAtDesk'),
          decisionNote,
        )}
        trailing={<Pill tone={withdrawalTones[status]} label={t(`money.requestStatus.${status}`)} />}
      />
      {withdrawalMoves.cancelled.includes(status) && (
        <Button
          kind="plain"
          isSmall
          label={label}
          disabled={!isOnline}
          isBusy={cancel.isBusy}
          onPress={cancel.run}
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
