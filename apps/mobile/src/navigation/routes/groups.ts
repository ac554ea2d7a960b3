import LayersIcon from 'lucide-react-native/icons/layers';
import { GroupScreen } from '../../screens/students/GroupScreen';
import { GroupsScreen } from '../../screens/students/GroupsScreen';
import { YearEndClassScreen } from '../../screens/students/YearEndClassScreen';
import type { RouteTable } from '../route';

export const groupRoutes = {
  Groups: {
    screen: GroupsScreen,
    path: 'admin/groups',
    roles: ['admin'],
    tool: { group: 'students', label: 'groups.title', icon: LayersIcon, order: 105 },
  },
  Group: { screen: GroupScreen, roles: ['admin'] },
  YearEndClass: { screen: YearEndClassScreen, roles: ['admin'] },
} satisfies RouteTable;
