import { staffRoles, studentGrants } from '@pesantren/contract';
import BriefcaseIcon from 'lucide-react-native/icons/briefcase';
import HouseIcon from 'lucide-react-native/icons/house';
import UserRoundIcon from 'lucide-react-native/icons/user-round';
import { HomeScreen } from '../../screens/home/HomeScreen';
import { InboxScreen } from '../../screens/home/InboxScreen';
import { WorkScreen } from '../../screens/home/WorkScreen';
import { PermitRequestScreen } from '../../screens/profile/permits/PermitRequestScreen';
import { ProfileScreen, SelectedProfileScreen } from '../../screens/profile/ProfileScreen';
import { ReportCardScreen } from '../../screens/profile/reports/ReportCardScreen';
import type { RouteTable } from '../route';

export const coreRoutes = {
  Home: { screen: HomeScreen, path: '', tab: { label: 'home.tab', icon: HouseIcon, order: 10 } },
  Work: {
    screen: WorkScreen,
    path: 'work',
    roles: staffRoles,
    tab: { label: 'home.work', icon: BriefcaseIcon, order: 50 },
  },
  Inbox: { screen: InboxScreen, path: 'notices' },
  Profile: { screen: ProfileScreen, path: 'students/:studentId/:tab?', roles: studentGrants.profile.roles },
  SelectedProfile: {
    screen: SelectedProfileScreen,
    path: 'profile/:tab?',
    needsStudent: true,
    tile: { label: 'profile.title', icon: UserRoundIcon, order: 10 },
  },
  PermitRequest: { screen: PermitRequestScreen, ...studentGrants.requestPermit },
  ReportCard: { screen: ReportCardScreen, feature: 'reports' },
} satisfies RouteTable;
