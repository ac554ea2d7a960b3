import { studentGrants } from '@pesantren/contract';
import { staffScreen } from '../chunks';
import type { RouteTable } from '../route';

export const recitationRoutes = {
  GroupTarget: { ...studentGrants.writeRecitation, screen: staffScreen('GroupTargetScreen') },
  StudentTarget: { ...studentGrants.writeRecitation, screen: staffScreen('StudentTargetScreen') },
} satisfies RouteTable;
