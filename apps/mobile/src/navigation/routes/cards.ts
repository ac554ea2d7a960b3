import { studentGrants } from '@pesantren/contract';
import { schoolScreen } from '../chunks';
import type { RouteTable } from '../route';

export const cardRoutes = {
  CardSettings: {
    screen: schoolScreen('CardSettingsScreen'),
    path: 'office/card-settings',
    ...studentGrants.publishReports,
  },
} satisfies RouteTable;
