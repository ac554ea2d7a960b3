import { studentGrants } from '@pesantren/contract';
import { GroupTargetScreen, StudentTargetScreen } from '../../screens/staff/RecitationTargetScreens';
import type { RouteTable } from '../route';

export const recitationRoutes = {
  GroupTarget: { ...studentGrants.writeRecitation, screen: GroupTargetScreen },
  StudentTarget: { ...studentGrants.writeRecitation, screen: StudentTargetScreen },
} satisfies RouteTable;
