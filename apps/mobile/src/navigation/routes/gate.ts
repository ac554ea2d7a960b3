import { studentGrants } from '@pesantren/contract';
import FenceIcon from 'lucide-react-native/icons/fence';
import { staffScreen } from '../chunks';
import type { RouteTable } from '../route';

export const gateRoutes = {
  Gate: {
    ...studentGrants.passGate,
    screen: staffScreen('GateScreen'),
    path: 'staff/passings',
    tool: { group: 'care', label: 'gate.title', icon: FenceIcon, order: 605 },
  },
  GateTrip: { ...studentGrants.passGate, screen: staffScreen('TripScreen') },
} satisfies RouteTable;
