import { studentGrants } from '@pesantren/contract';
import BedIcon from 'lucide-react-native/icons/bed';
import PillIcon from 'lucide-react-native/icons/pill';
import { HealthNoteScreen } from '../../screens/profile/health/HealthNoteScreen';
import { FollowUpScreen, RecoveryScreen } from '../../screens/staff/clinic/CaseForms';
import { CaseScreen } from '../../screens/staff/clinic/CaseScreen';
import { DueCasesPrompt, OpenCasesScreen } from '../../screens/staff/clinic/OpenCasesScreen';
import { PatientNotesScreen } from '../../screens/staff/clinic/PatientFacts';
import type { RouteTable } from '../route';

const { writeHealth, writeHealthNotes } = studentGrants;

export const illnessRoutes = {
  OpenCases: {
    ...writeHealth,
    screen: OpenCasesScreen,
    path: 'staff/cases',
    tool: { group: 'care', label: 'illness.clinic.openCases', icon: BedIcon, order: 622 },
    homeCard: { component: DueCasesPrompt, order: -94 },
  },
  ClinicCase: { ...writeHealth, screen: CaseScreen, path: 'staff/cases/:studentId/:id' },
  FollowUpForm: { ...writeHealth, screen: FollowUpScreen },
  RecoveryForm: { ...writeHealth, screen: RecoveryScreen },
  PatientNotes: {
    ...writeHealth,
    screen: PatientNotesScreen,
    path: 'staff/health-notes',
    tool: { group: 'care', label: 'illness.notes.tool', icon: PillIcon, order: 624 },
  },
  HealthNoteForm: { ...writeHealthNotes, screen: HealthNoteScreen },
} satisfies RouteTable;
