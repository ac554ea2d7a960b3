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
import { OutboxPrompt } from '../../screens/staff/OutboxPrompt';
import { OverduePrompt } from '../../screens/staff/PermitDeskScreen';
import { staffScreen, usersScreen } from '../chunks';
import type { RouteTable } from '../route';

const { writeAttendance, writeRecitation, writeAcademic, writeActivities, mentor } = studentGrants;
const { passGate, decidePermit, writeHealth, logGate, lend } = studentGrants;
const writeJournal = { roles: ['teacher'], feature: 'journals' } as const;

export const staffRoutes = {
  Roll: {
    ...writeAttendance,
    screen: staffScreen('RollScreen'),
    path: 'staff/roll',
    tool: { group: 'teaching', label: 'staff.roll.title', icon: ClipboardCheckIcon, order: 500 },
  },

  Reciters: {
    ...writeRecitation,
    screen: staffScreen('RecitersScreen'),
    path: 'staff/recitations',
    tool: { group: 'teaching', label: 'staff.recitation.title', icon: BookOpenIcon, order: 510 },
  },
  RecitationForm: { ...writeRecitation, screen: staffScreen('RecitationFormScreen') },
  RecitationLog: { ...writeRecitation, screen: staffScreen('RecitationLogScreen') },
  KnownJuz: { ...writeRecitation, screen: staffScreen('KnownJuzScreen') },

  ScoreSheet: {
    ...writeAcademic,
    screen: staffScreen('ScoreSheetScreen'),
    path: 'staff/scores',
    tool: { group: 'teaching', label: 'staff.scores.title', icon: ListOrderedIcon, order: 550 },
  },

  GroupActivities: {
    ...writeActivities,
    screen: staffScreen('ActivitiesScreen'),
    path: 'staff/activities',
    tool: { group: 'teaching', label: 'staff.activity.title', icon: SparklesIcon, order: 530 },
  },
  NewActivity: { ...writeActivities, screen: staffScreen('NewActivityScreen') },
  ActivityCorrection: { ...writeActivities, screen: staffScreen('ActivityCorrectionScreen') },

  Journal: {
    ...writeJournal,
    screen: staffScreen('JournalScreen'),
    path: 'staff/journal',
    tool: { group: 'teaching', label: 'staff.journal.title', icon: NotebookPenIcon, order: 520 },
  },
  JournalForm: { ...writeJournal, screen: staffScreen('JournalFormScreen') },

  Mentoring: {
    ...mentor,
    screen: staffScreen('MentoringScreen'),
    path: 'staff/mentoring',
    tool: { group: 'teaching', label: 'staff.mentoring.title', icon: HeartHandshakeIcon, order: 540 },
  },
  MentoringForm: { ...mentor, screen: staffScreen('MentoringFormScreen') },

  StudentRecords: {
    roles: ['teacher'],
    screen: staffScreen('StudentRecordsScreen'),
    path: 'staff/students',
    tool: { group: 'teaching', label: 'staff.studentRecords', icon: UsersIcon, order: 590 },
  },

  FormerStudents: {
    roles: ['teacher'],
    screen: staffScreen('FormerStudentsScreen'),
    path: 'staff/former-students',
    tool: { group: 'teaching', label: 'staff.former.title', icon: HistoryIcon, order: 595 },
  },
  OwnEntries: { roles: ['teacher'], screen: staffScreen('OwnEntriesScreen') },
  MarkCorrection: { ...writeAttendance, screen: staffScreen('MarkCorrectionScreen') },
  GradeCorrection: { ...writeAcademic, screen: staffScreen('GradeCorrectionScreen') },

  PermitDesk: {
    ...passGate,
    screen: staffScreen('PermitDeskScreen'),
    path: 'staff/permits',
    tool: { group: 'care', label: 'staff.permit.title', icon: DoorOpenIcon, order: 600 },
    homeCard: { component: OverduePrompt, order: -95 },
  },
  DeskPermitForm: { ...decidePermit, screen: staffScreen('DeskPermitFormScreen') },
  PermitRejection: { ...decidePermit, screen: staffScreen('PermitRejectionScreen') },

  Clinic: {
    ...writeHealth,
    screen: staffScreen('ClinicScreen'),
    path: 'staff/clinic',
    tool: { group: 'care', label: 'staff.clinic.title', icon: StethoscopeIcon, order: 620 },
  },
  ClinicForm: { ...writeHealth, screen: staffScreen('ClinicFormScreen') },

  GateLog: {
    ...logGate,
    screen: staffScreen('GateLogScreen'),
    path: 'staff/gate',
    tool: { group: 'care', label: 'staff.gate.title', icon: ShieldCheckIcon, order: 610 },
  },
  GateForm: { ...logGate, screen: staffScreen('GateFormScreen') },

  Loans: {
    ...lend,
    screen: staffScreen('LoansScreen'),
    path: 'staff/loans',
    tool: { group: 'care', label: 'staff.loan.title', icon: LibraryIcon, order: 630 },
  },
  LoanForm: { ...lend, screen: staffScreen('LoanFormScreen') },

  // Open to everyone: entries can outlast the role that they were made in.
  Outbox: {
    screen: staffScreen('OutboxScreen'),
    path: 'staff/unsent',
    homeCard: { component: OutboxPrompt, order: -100 },
  },
  GradeImport: {
    screen: staffScreen('GradeImportScreen'),
    path: 'office/grades',
    ...writeAcademic,
    tool: { group: 'teaching', label: 'imports.grades.title', icon: FileUpIcon, order: 560 },
  },
  UserImport: { screen: usersScreen('UserImportScreen'), path: 'office/staff', roles: ['admin'] },
} satisfies RouteTable;
