import PhoneIcon from 'lucide-react-native/icons/phone';
import StoreIcon from 'lucide-react-native/icons/store';
import { settingsScreen, staffScreen, usersScreen } from '../chunks';
import type { RouteTable } from '../route';

export const peopleRoutes = {
  FamilyPhone: { screen: settingsScreen('FamilyPhoneScreen'), path: 'settings/family-phone' },
  CallFamily: {
    screen: staffScreen('CallFamilyScreen'),
    path: 'staff/call-family',
    roles: ['health', 'permits'],
    tool: { group: 'care', label: 'people.callFamily', icon: PhoneIcon, order: 626 },
  },
  ReviewAccount: {
    screen: usersScreen('ReviewAccountScreen'),
    path: 'admin/store-review',
    roles: ['admin'],
    tool: { group: 'school', label: 'people.review.title', icon: StoreIcon, order: 450 },
  },
} satisfies RouteTable;
