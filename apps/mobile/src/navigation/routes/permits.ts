import { studentGrants } from '@pesantren/contract';
import UsersIcon from 'lucide-react-native/icons/users';
import { PermitCancellationScreen } from '../../screens/profile/permits/PermitCancellationScreen';
import { staffScreen } from '../chunks';
import type { RouteTable } from '../route';

const { requestPermit, decidePermit } = studentGrants;

export const permitRoutes = {
  PermitCancellation: { ...requestPermit, screen: PermitCancellationScreen },
  Leaves: {
    ...decidePermit,
    screen: staffScreen('LeavesScreen'),
    path: 'staff/leaves',
    tool: { group: 'care', label: 'permits.leave.title', icon: UsersIcon, order: 602 },
  },
  Leave: { ...decidePermit, screen: staffScreen('LeaveScreen') },
  LeaveForm: { ...decidePermit, screen: staffScreen('LeaveFormScreen') },
  LeaveCorrection: { ...decidePermit, screen: staffScreen('LeaveCorrectionScreen') },
  LeaveCancellation: { ...decidePermit, screen: staffScreen('LeaveCancellationScreen') },
} satisfies RouteTable;
