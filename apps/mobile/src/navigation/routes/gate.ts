import { studentGrants } from '@pesantren/contract';
import FenceIcon from 'lucide-react-native/icons/fence';
import { GateScreen } from '../../screens/staff/gate/GateScreen';
import { TripScreen } from '../../screens/staff/gate/TripScreen';
import type { RouteTable } from '../route';

export const gateRoutes = {
  Gate: {
    ...studentGrants.passGate,
    screen: GateScreen,
    path: 'staff/passings',
    tool: { group: 'care', label: 'gate.title', icon: FenceIcon, order: 605 },
  },
  GateTrip: { ...studentGrants.passGate, screen: TripScreen },
} satisfies RouteTable;
