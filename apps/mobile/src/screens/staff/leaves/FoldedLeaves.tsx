import type { PermitStage } from '@pesantren/contract';
import { useNavigation } from '@react-navigation/native';
import UsersIcon from 'lucide-react-native/icons/users';
import type { ComponentProps } from 'react';
import { Rows } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { t } from '../../../locales/translate';
import { LeaveRow } from './LeaveRow';

interface Props {
  leaves: ComponentProps<typeof LeaveRow>['leave'][];
  stage: PermitStage;
}

/** One row for each group leave, in place of its hundreds of permits. */
export function FoldedLeaves({ leaves, stage }: Props) {
  const navigation = useNavigation();
  return (
    <Rows>
      {stage === 'closed' ? (
        <Row
          icon={UsersIcon}
          title={t('permits.leave.title')}
          caption={t('permits.leave.inHistory')}
          onPress={() => navigation.navigate('Leaves')}
        />
      ) : (
        leaves.map((leave) => <LeaveRow key={leave.id} leave={leave} stage={stage} />)
      )}
    </Rows>
  );
}
