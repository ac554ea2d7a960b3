import type { Leave, PermitStage } from '@pesantren/contract';
import { useNavigation } from '@react-navigation/native';
import UsersIcon from 'lucide-react-native/icons/users';
import { PermitPill } from '../../../components/RecordPills';
import { Row } from '../../../components/Row';
import { t } from '../../../locales/translate';
import { periodText } from '../../../utils/permitText';

export const audienceText = ({ groups }: Pick<Leave, 'groups'>): string =>
  groups?.map(({ name }) => name).join(', ') ?? t('permits.leave.wholeSchool');

/** With a `stage`, it stands for the leave's permits in that list of the desk. */
export function LeaveRow({ leave, stage }: { leave: Leave & { count?: number }; stage?: PermitStage }) {
  const navigation = useNavigation();
  const { id, count } = leave;
  return (
    <Row
      icon={UsersIcon}
      tone={stage === 'overdue' ? 'bad' : undefined}
      title={leave.reason}
      caption={`${count ? t('permits.leave.students', { count }) : audienceText(leave)}\n${periodText(leave)}`}
      trailing={leave.cancelledAt && <PermitPill permit={{ status: 'cancelled' }} />}
      onPress={() => navigation.navigate('Leave', { id, stage })}
    />
  );
}
