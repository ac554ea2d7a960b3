import { studentGrants } from '@pesantren/contract';
import UsersIcon from 'lucide-react-native/icons/users';
import { PermitCancellationScreen } from '../../screens/profile/permits/PermitCancellationScreen';
import {
  LeaveCancellationScreen,
  LeaveCorrectionScreen,
  LeaveFormScreen,
} from '../../screens/staff/leaves/LeaveFormScreens';
import { LeaveScreen } from '../../screens/staff/leaves/LeaveScreen';
import { LeavesScreen } from '../../screens/staff/leaves/LeavesScreen';
import type { RouteTable } from '../route';

const { requestPermit, decidePermit } = studentGrants;

export const permitRoutes = {
  PermitCancellation: { ...requestPermit, screen: PermitCancellationScreen },
  Leaves: {
    ...decidePermit,
    screen: LeavesScreen,
    path: 'staff/leaves',
    tool: { group: 'care', label: 'permits.leave.title', icon: UsersIcon, order: 602 },
  },
  Leave: { ...decidePermit, screen: LeaveScreen },
  LeaveForm: { ...decidePermit, screen: LeaveFormScreen },
  LeaveCorrection: { ...decidePermit, screen: LeaveCorrectionScreen },
  LeaveCancellation: { ...decidePermit, screen: LeaveCancellationScreen },
} satisfies RouteTable;
