import { studentGrants } from '@pesantren/contract';
import { CardSettingsScreen } from '../../screens/school/CardSettingsScreen';
import type { RouteTable } from '../route';

export const cardRoutes = {
  CardSettings: { screen: CardSettingsScreen, path: 'office/card-settings', ...studentGrants.publishReports },
} satisfies RouteTable;
