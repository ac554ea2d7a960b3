import { studentGrants } from '@pesantren/contract';
import FileSpreadsheetIcon from 'lucide-react-native/icons/file-spreadsheet';
import { TodayCard } from '../../screens/today/TodayCard';
import { todayScreen } from '../chunks';
import type { RouteTable } from '../route';

const { writeAttendance } = studentGrants;

export const todayRoutes = {
  Today: {
    ...writeAttendance,
    screen: todayScreen('TodayScreen'),
    path: 'staff/today',
    homeCard: { component: TodayCard, order: -99 },
  },
  AttendanceRecap: {
    ...writeAttendance,
    screen: todayScreen('RecapScreen'),
    path: 'staff/attendance-recap',
    tool: { group: 'teaching', label: 'today.recap.title', icon: FileSpreadsheetIcon, order: 590 },
  },
} satisfies RouteTable;
