import { studentGrants } from '@pesantren/contract';
import FileSpreadsheetIcon from 'lucide-react-native/icons/file-spreadsheet';
import { RecapScreen } from '../../screens/today/RecapScreen';
import { TodayCard } from '../../screens/today/TodayCard';
import { TodayScreen } from '../../screens/today/TodayScreen';
import type { RouteTable } from '../route';

const { writeAttendance } = studentGrants;

export const todayRoutes = {
  Today: {
    ...writeAttendance,
    screen: TodayScreen,
    path: 'staff/today',
    homeCard: { component: TodayCard, order: -99 },
  },
  AttendanceRecap: {
    ...writeAttendance,
    screen: RecapScreen,
    path: 'staff/attendance-recap',
    tool: { group: 'teaching', label: 'today.recap.title', icon: FileSpreadsheetIcon, order: 590 },
  },
} satisfies RouteTable;
