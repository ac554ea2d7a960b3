import { studentGrants } from '@pesantren/contract';
import { SubjectRecordScreen } from '../../screens/profile/academic/SubjectRecordScreen';
import { schoolScreen, staffScreen } from '../chunks';
import type { RouteTable } from '../route';

export const assessmentRoutes = {
  SubjectRecord: { screen: SubjectRecordScreen, ...studentGrants.academic },
  Assessment: { screen: staffScreen('AssessmentScreen'), ...studentGrants.writeAcademic },
  Weights: { screen: schoolScreen('WeightsScreen'), path: 'admin/school/weights', roles: ['admin'] },
  TermWeights: { screen: schoolScreen('TermWeightsScreen'), roles: ['admin'] },
} satisfies RouteTable;
