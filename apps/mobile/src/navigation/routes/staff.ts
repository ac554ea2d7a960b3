import { studentGrants } from '@pesantren/contract';
import BookOpenIcon from 'lucide-react-native/icons/book-open';
import ClipboardCheckIcon from 'lucide-react-native/icons/clipboard-check';
import DoorOpenIcon from 'lucide-react-native/icons/door-open';
import FileUpIcon from 'lucide-react-native/icons/file-up';
import HeartHandshakeIcon from 'lucide-react-native/icons/heart-handshake';
import HistoryIcon from 'lucide-react-native/icons/history';
import LibraryIcon from 'lucide-react-native/icons/library';
import ListOrderedIcon from 'lucide-react-native/icons/list-ordered';
import NotebookPenIcon from 'lucide-react-native/icons/notebook-pen';
import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import SparklesIcon from 'lucide-react-native/icons/sparkles';
import StethoscopeIcon from 'lucide-react-native/icons/stethoscope';
import UsersIcon from 'lucide-react-native/icons/users';
import {
  ActivitiesScreen,
  ActivityCorrectionScreen,
  NewActivityScreen,
} from '../../screens/staff/ActivityScreens';
import { ClinicFormScreen, ClinicScreen } from '../../screens/staff/ClinicScreens';
import { GradeCorrectionScreen, MarkCorrectionScreen } from '../../screens/staff/CorrectionScreens';
import { FormerStudentsScreen, OwnEntriesScreen } from '../../screens/staff/FormerStudentScreens';
import { GateFormScreen, GateLogScreen } from '../../screens/staff/GateScreens';
import { GradeImportScreen } from '../../screens/staff/GradeImportScreen';
import { JournalFormScreen, JournalScreen } from '../../screens/staff/JournalScreens';
import { KnownJuzScreen } from '../../screens/staff/KnownJuzScreen';
import { LoanFormScreen, LoansScreen } from '../../screens/staff/LoanScreens';
import { MentoringFormScreen, MentoringScreen } from '../../screens/staff/MentoringScreens';
import { OutboxPrompt } from '../../screens/staff/OutboxPrompt';
import { OutboxScreen } from '../../screens/staff/OutboxScreen';
import { OverduePrompt, PermitDeskScreen } from '../../screens/staff/PermitDeskScreen';
import { DeskPermitFormScreen, PermitRejectionScreen } from '../../screens/staff/PermitFormScreens';
import { RecitationFormScreen } from '../../screens/staff/RecitationFormScreen';
import { RecitationLogScreen } from '../../screens/staff/RecitationLogScreen';
import { RecitersScreen } from '../../screens/staff/RecitersScreen';
import { RollScreen } from '../../screens/staff/RollScreen';
import { ScoreSheetScreen } from '../../screens/staff/ScoreSheetScreen';
import { StudentRecordsScreen } from '../../screens/staff/StudentRecordsScreen';
import { UserImportScreen } from '../../screens/users/UserImportScreen';
import type { RouteTable } from '../route';

const { writeAttendance, writeRecitation, writeAcademic, writeActivities, mentor } = studentGrants;
const { passGate, decidePermit, writeHealth, logGate, lend } = studentGrants;
const writeJournal = { roles: ['teacher'], feature: 'journals' } as const;

export const staffRoutes = {
  Roll: {
    ...writeAttendance,
    screen: RollScreen,
    path: 'staff/roll',
    tool: { group: 'teaching', label: 'staff.roll.title', icon: ClipboardCheckIcon, order: 500 },
  },

  Reciters: {
    ...writeRecitation,
    screen: RecitersScreen,
    path: 'staff/recitations',
    tool: { group: 'teaching', label: 'staff.recitation.title', icon: BookOpenIcon, order: 510 },
  },
  RecitationForm: { ...writeRecitation, screen: RecitationFormScreen },
  RecitationLog: { ...writeRecitation, screen: RecitationLogScreen },
  KnownJuz: { ...writeRecitation, screen: KnownJuzScreen },

  ScoreSheet: {
    ...writeAcademic,
    screen: ScoreSheetScreen,
    path: 'staff/scores',
    tool: { group: 'teaching', label: 'staff.scores.title', icon: ListOrderedIcon, order: 550 },
  },

  GroupActivities: {
    ...writeActivities,
    screen: ActivitiesScreen,
    path: 'staff/activities',
    tool: { group: 'teaching', label: 'staff.activity.title', icon: SparklesIcon, order: 530 },
  },
  NewActivity: { ...writeActivities, screen: NewActivityScreen },
  ActivityCorrection: { ...writeActivities, screen: ActivityCorrectionScreen },

  Journal: {
    ...writeJournal,
    screen: JournalScreen,
    path: 'staff/journal',
    tool: { group: 'teaching', label: 'staff.journal.title', icon: NotebookPenIcon, order: 520 },
  },
  JournalForm: { ...writeJournal, screen: JournalFormScreen },

  Mentoring: {
    ...mentor,
    screen: MentoringScreen,
    path: 'staff/mentoring',
    tool: { group: 'teaching', label: 'staff.mentoring.title', icon: HeartHandshakeIcon, order: 540 },
  },
  MentoringForm: { ...mentor, screen: MentoringFormScreen },

  StudentRecords: {
    roles: ['teacher'],
    screen: StudentRecordsScreen,
    path: 'staff/students',
    tool: { group: 'teaching', label: 'staff.studentRecords', icon: UsersIcon, order: 590 },
  },

  FormerStudents: {
    roles: ['teacher'],
    screen: FormerStudentsScreen,
    path: 'staff/former-students',
    tool: { group: 'teaching', label: 'staff.former.title', icon: HistoryIcon, order: 595 },
  },
  OwnEntries: { roles: ['teacher'], screen: OwnEntriesScreen },
  MarkCorrection: { ...writeAttendance, screen: MarkCorrectionScreen },
  GradeCorrection: { ...writeAcademic, screen: GradeCorrectionScreen },

  PermitDesk: {
    ...passGate,
    screen: PermitDeskScreen,
    path: 'staff/permits',
    tool: { group: 'care', label: 'staff.permit.title', icon: DoorOpenIcon, order: 600 },
    homeCard: { component: OverduePrompt, order: -95 },
  },
  DeskPermitForm: { ...decidePermit, screen: DeskPermitFormScreen },
  PermitRejection: { ...decidePermit, screen: PermitRejectionScreen },

  Clinic: {
    ...writeHealth,
    screen: ClinicScreen,
    path: 'staff/clinic',
    tool: { group: 'care', label: 'staff.clinic.title', icon: StethoscopeIcon, order: 620 },
  },
  ClinicForm: { ...writeHealth, screen: ClinicFormScreen },

  GateLog: {
    ...logGate,
    screen: GateLogScreen,
    path: 'staff/gate',
    tool: { group: 'care', label: 'staff.gate.title', icon: ShieldCheckIcon, order: 610 },
  },
  GateForm: { ...logGate, screen: GateFormScreen },

  Loans: {
    ...lend,
    screen: LoansScreen,
    path: 'staff/loans',
    tool: { group: 'care', label: 'staff.loan.title', icon: LibraryIcon, order: 630 },
  },
  LoanForm: { ...lend, screen: LoanFormScreen },

  // Open to everyone: entries can outlast the role that they were made in.
  Outbox: { screen: OutboxScreen, path: 'staff/unsent', homeCard: { component: OutboxPrompt, order: -100 } },
  GradeImport: {
    screen: GradeImportScreen,
    path: 'office/grades',
    ...writeAcademic,
    tool: { group: 'teaching', label: 'imports.grades.title', icon: FileUpIcon, order: 560 },
  },
  UserImport: { screen: UserImportScreen, path: 'office/staff', roles: ['admin'] },
} satisfies RouteTable;
