import { studentGrants } from '@pesantren/contract';
import { SubjectRecordScreen } from '../../screens/profile/academic/SubjectRecordScreen';
import { TermWeightsScreen, WeightsScreen } from '../../screens/school/WeightScreens';
import { AssessmentScreen } from '../../screens/staff/scores/AssessmentScreen';
import type { RouteTable } from '../route';

export const assessmentRoutes = {
  SubjectRecord: { screen: SubjectRecordScreen, ...studentGrants.academic },
  Assessment: { screen: AssessmentScreen, ...studentGrants.writeAcademic },
  Weights: { screen: WeightsScreen, path: 'admin/school/weights', roles: ['admin'] },
  TermWeights: { screen: TermWeightsScreen, roles: ['admin'] },
} satisfies RouteTable;
