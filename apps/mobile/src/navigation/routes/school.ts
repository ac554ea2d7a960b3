import DatabaseBackupIcon from 'lucide-react-native/icons/database-backup';
import HistoryIcon from 'lucide-react-native/icons/history';
import SchoolIcon from 'lucide-react-native/icons/school';
import ToggleRightIcon from 'lucide-react-native/icons/toggle-right';
import { BackupAlertCard } from '../../screens/school/BackupsScreen';
import { FirstStepsCard } from '../../screens/school/FirstStepsScreen';
import { schoolScreen } from '../chunks';
import type { RouteTable } from '../route';

export const schoolRoutes = {
  FirstSteps: {
    screen: schoolScreen('FirstStepsScreen'),
    path: 'admin/first-steps',
    roles: ['admin'],
    homeCard: { component: FirstStepsCard, order: -100 },
  },
  SchoolSettings: {
    screen: schoolScreen('SchoolSettingsScreen'),
    path: 'admin/school',
    roles: ['admin'],
    tool: { group: 'school', label: 'school.settings.title', icon: SchoolIcon, order: 410 },
  },
  SchoolDetails: {
    screen: schoolScreen('SchoolDetailsScreen'),
    path: 'admin/school/details',
    roles: ['admin'],
  },
  SchoolSubjects: {
    screen: schoolScreen('SchoolSubjectsScreen'),
    path: 'admin/school/subjects',
    roles: ['admin'],
  },
  AddSubjects: { screen: schoolScreen('AddSubjectsScreen'), roles: ['admin'] },
  SchoolSubject: { screen: schoolScreen('SubjectScreen'), roles: ['admin'] },
  MergeSubject: { screen: schoolScreen('MergeSubjectScreen'), roles: ['admin'] },
  RemoveSubject: { screen: schoolScreen('RemoveSubjectScreen'), roles: ['admin'] },
  PassMarks: { screen: schoolScreen('PassMarksScreen'), path: 'admin/school/pass-marks', roles: ['admin'] },
  TermPassMarks: { screen: schoolScreen('TermPassMarksScreen'), roles: ['admin'] },
  SchoolTerms: { screen: schoolScreen('TermsScreen'), path: 'admin/school/terms', roles: ['admin'] },
  SchoolTerm: { screen: schoolScreen('TermScreen'), roles: ['admin'] },
  SchoolHolidays: { screen: schoolScreen('HolidaysScreen'), path: 'admin/school/holidays', roles: ['admin'] },
  SchoolHoliday: { screen: schoolScreen('HolidayScreen'), roles: ['admin'] },
  SchoolSessions: {
    screen: schoolScreen('SchoolSessionsScreen'),
    path: 'admin/school/sessions',
    roles: ['admin'],
  },
  Features: {
    screen: schoolScreen('FeaturesScreen'),
    path: 'admin/features',
    roles: ['admin'],
    tool: { group: 'school', label: 'school.features.title', icon: ToggleRightIcon, order: 420 },
  },
  AuditTrail: {
    screen: schoolScreen('AuditTrailScreen'),
    roles: ['admin'],
    tool: { group: 'school', label: 'audit.title', icon: HistoryIcon, order: 430 },
  },
  Backups: {
    screen: schoolScreen('BackupsScreen'),
    path: 'admin/backups',
    roles: ['admin'],
    tool: { group: 'school', label: 'school.backups.title', icon: DatabaseBackupIcon, order: 440 },
    homeCard: { component: BackupAlertCard, order: -92 },
  },
} satisfies RouteTable;
