import PhoneIcon from 'lucide-react-native/icons/phone';
import StoreIcon from 'lucide-react-native/icons/store';
import { FamilyPhoneScreen } from '../../screens/settings/FamilyPhoneScreen';
import { CallFamilyScreen } from '../../screens/staff/CallFamilyScreen';
import { ReviewAccountScreen } from '../../screens/users/ReviewAccountScreen';
import type { RouteTable } from '../route';

export const peopleRoutes = {
  FamilyPhone: { screen: FamilyPhoneScreen, path: 'settings/family-phone' },
  CallFamily: {
    screen: CallFamilyScreen,
    path: 'staff/call-family',
    roles: ['health', 'permits'],
    tool: { group: 'care', label: 'people.callFamily', icon: PhoneIcon, order: 626 },
  },
  ReviewAccount: {
    screen: ReviewAccountScreen,
    path: 'admin/store-review',
    roles: ['admin'],
    tool: { group: 'school', label: 'people.review.title', icon: StoreIcon, order: 450 },
  },
} satisfies RouteTable;
