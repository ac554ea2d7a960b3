import LayersIcon from 'lucide-react-native/icons/layers';
import { studentsScreen } from '../chunks';
import type { RouteTable } from '../route';

export const groupRoutes = {
  Groups: {
    screen: studentsScreen('GroupsScreen'),
    path: 'admin/groups',
    roles: ['admin'],
    tool: { group: 'students', label: 'groups.title', icon: LayersIcon, order: 105 },
  },
  Group: { screen: studentsScreen('GroupScreen'), roles: ['admin'] },
  YearEndClass: { screen: studentsScreen('YearEndClassScreen'), roles: ['admin'] },
} satisfies RouteTable;
