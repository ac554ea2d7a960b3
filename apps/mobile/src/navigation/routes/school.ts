import DatabaseBackupIcon from 'lucide-react-native/icons/database-backup';
import HistoryIcon from 'lucide-react-native/icons/history';
import SchoolIcon from 'lucide-react-native/icons/school';
import ToggleRightIcon from 'lucide-react-native/icons/toggle-right';
import { AuditTrailScreen } from '../../screens/school/AuditTrailScreen';
import { BackupAlertCard, BackupsScreen } from '../../screens/school/BackupsScreen';
import { FeaturesScreen } from '../../screens/school/FeaturesScreen';
import { FirstStepsCard, FirstStepsScreen } from '../../screens/school/FirstStepsScreen';
import { HolidayScreen, HolidaysScreen } from '../../screens/school/HolidayScreens';
import { MergeSubjectScreen } from '../../screens/school/MergeSubjectScreen';
import { PassMarksScreen, TermPassMarksScreen } from '../../screens/school/PassMarkScreens';
import { RemoveSubjectScreen } from '../../screens/school/RemoveSubjectScreen';
import { SchoolDetailsScreen } from '../../screens/school/SchoolDetailsScreen';
import { SchoolSessionsScreen } from '../../screens/school/SchoolSessionsScreen';
import { SchoolSettingsScreen } from '../../screens/school/SchoolSettingsScreen';
import { SchoolSubjectsScreen } from '../../screens/school/SchoolSubjectsScreen';
import { AddSubjectsScreen, SubjectScreen } from '../../screens/school/SubjectForms';
import { TermScreen, TermsScreen } from '../../screens/school/TermScreens';
import type { RouteTable } from '../route';

export const schoolRoutes = {
  FirstSteps: {
    screen: FirstStepsScreen,
    path: 'admin/first-steps',
    roles: ['admin'],
    homeCard: { component: FirstStepsCard, order: -100 },
  },
  SchoolSettings: {
    screen: SchoolSettingsScreen,
    path: 'admin/school',
    roles: ['admin'],
    tool: { group: 'school', label: 'school.settings.title', icon: SchoolIcon, order: 410 },
  },
  SchoolDetails: { screen: SchoolDetailsScreen, path: 'admin/school/details', roles: ['admin'] },
  SchoolSubjects: { screen: SchoolSubjectsScreen, path: 'admin/school/subjects', roles: ['admin'] },
  AddSubjects: { screen: AddSubjectsScreen, roles: ['admin'] },
  SchoolSubject: { screen: SubjectScreen, roles: ['admin'] },
  MergeSubject: { screen: MergeSubjectScreen, roles: ['admin'] },
  RemoveSubject: { screen: RemoveSubjectScreen, roles: ['admin'] },
  PassMarks: { screen: PassMarksScreen, path: 'admin/school/pass-marks', roles: ['admin'] },
  TermPassMarks: { screen: TermPassMarksScreen, roles: ['admin'] },
  SchoolTerms: { screen: TermsScreen, path: 'admin/school/terms', roles: ['admin'] },
  SchoolTerm: { screen: TermScreen, roles: ['admin'] },
  SchoolHolidays: { screen: HolidaysScreen, path: 'admin/school/holidays', roles: ['admin'] },
  SchoolHoliday: { screen: HolidayScreen, roles: ['admin'] },
  SchoolSessions: { screen: SchoolSessionsScreen, path: 'admin/school/sessions', roles: ['admin'] },
  Features: {
    screen: FeaturesScreen,
    path: 'admin/features',
    roles: ['admin'],
    tool: { group: 'school', label: 'school.features.title', icon: ToggleRightIcon, order: 420 },
  },
  AuditTrail: {
    screen: AuditTrailScreen,
    roles: ['admin'],
    tool: { group: 'school', label: 'audit.title', icon: HistoryIcon, order: 430 },
  },
  Backups: {
    screen: BackupsScreen,
    path: 'admin/backups',
    roles: ['admin'],
    tool: { group: 'school', label: 'school.backups.title', icon: DatabaseBackupIcon, order: 440 },
    homeCard: { component: BackupAlertCard, order: -92 },
  },
} satisfies RouteTable;
