import { studentGrants } from '@pesantren/contract';
import BedIcon from 'lucide-react-native/icons/bed';
import PillIcon from 'lucide-react-native/icons/pill';
import { HealthNoteScreen } from '../../screens/profile/health/HealthNoteScreen';
import { DueCasesPrompt } from '../../screens/staff/clinic/OpenCasesScreen';
import { staffScreen } from '../chunks';
import type { RouteTable } from '../route';

const { writeHealth, writeHealthNotes } = studentGrants;

export const illnessRoutes = {
  OpenCases: {
    ...writeHealth,
    screen: staffScreen('OpenCasesScreen'),
    path: 'staff/cases',
    tool: { group: 'care', label: 'illness.clinic.openCases', icon: BedIcon, order: 622 },
    homeCard: { component: DueCasesPrompt, order: -94 },
  },
  ClinicCase: { ...writeHealth, screen: staffScreen('CaseScreen'), path: 'staff/cases/:studentId/:id' },
  FollowUpForm: { ...writeHealth, screen: staffScreen('FollowUpScreen') },
  RecoveryForm: { ...writeHealth, screen: staffScreen('RecoveryScreen') },
  PatientNotes: {
    ...writeHealth,
    screen: staffScreen('PatientNotesScreen'),
    path: 'staff/health-notes',
    tool: { group: 'care', label: 'illness.notes.tool', icon: PillIcon, order: 624 },
  },
  HealthNoteForm: { ...writeHealthNotes, screen: HealthNoteScreen },
} satisfies RouteTable;
