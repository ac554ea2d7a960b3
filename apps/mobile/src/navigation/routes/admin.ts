import GraduationCapIcon from 'lucide-react-native/icons/graduation-cap';
import HistoryIcon from 'lucide-react-native/icons/history';
import MegaphoneIcon from 'lucide-react-native/icons/megaphone';
import NewspaperIcon from 'lucide-react-native/icons/newspaper';
import SchoolIcon from 'lucide-react-native/icons/school';
import ToggleRightIcon from 'lucide-react-native/icons/toggle-right';
import UserCogIcon from 'lucide-react-native/icons/user-cog';
import UserXIcon from 'lucide-react-native/icons/user-x';
import UsersIcon from 'lucide-react-native/icons/users';
import { AuditTrailScreen } from '../../screens/admin/AuditTrailScreen';
import { DeletionRequestsScreen, DeletionsDueCard } from '../../screens/admin/DeletionRequestsScreen';
import { FeaturesScreen } from '../../screens/admin/FeaturesScreen';
import { FirstStepsCard, FirstStepsScreen } from '../../screens/admin/FirstStepsScreen';
import { RosterEntryFormScreen } from '../../screens/admin/RosterEntryFormScreen';
import { RosterEntryScreen } from '../../screens/admin/RosterEntryScreen';
import { RosterScreen } from '../../screens/admin/RosterScreen';
import { SchoolDetailsScreen } from '../../screens/admin/SchoolDetailsScreen';
import { SchoolSessionsScreen } from '../../screens/admin/SchoolSessionsScreen';
import { SchoolSettingsScreen } from '../../screens/admin/SchoolSettingsScreen';
import { SchoolSubjectsScreen } from '../../screens/admin/SchoolSubjectsScreen';
import { UserFormScreen } from '../../screens/admin/UserFormScreen';
import { UserScreen } from '../../screens/admin/UserScreen';
import { UsersScreen } from '../../screens/admin/UsersScreen';
import { YearEndScreen } from '../../screens/admin/YearEndScreen';
import { AnnouncementScreen } from '../../screens/news/AnnouncementScreen';
import { LatestNews } from '../../screens/news/LatestNews';
import { NewsScreen } from '../../screens/news/NewsScreen';
import { WriteAnnouncementScreen } from '../../screens/news/WriteAnnouncementScreen';
import { ChangePinScreen } from '../../screens/settings/ChangePinScreen';
import { OwnDeletionScreen } from '../../screens/settings/OwnDeletionScreen';
import { OwnNameScreen } from '../../screens/settings/OwnNameScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import type { RouteTable } from '../route';

const roles = ['admin'] as const;

export const adminRoutes = {
  News: {
    screen: NewsScreen,
    path: 'news',
    feature: 'news',
    tab: { label: 'news.tab', icon: NewspaperIcon, order: 30 },
    homeCard: { component: LatestNews, order: 10 },
  },
  Announcement: { screen: AnnouncementScreen, path: 'news/:id', feature: 'news' },
  WriteAnnouncement: {
    screen: WriteAnnouncementScreen,
    roles,
    feature: 'news',
    tool: { group: 'families', label: 'news.write', icon: MegaphoneIcon, order: 200 },
  },

  Settings: { screen: SettingsScreen, path: 'settings' },
  OwnName: { screen: OwnNameScreen, path: 'settings/name' },
  ChangePin: { screen: ChangePinScreen, path: 'settings/pin' },
  OwnDeletion: { screen: OwnDeletionScreen, path: 'settings/deletion' },

  Roster: {
    screen: RosterScreen,
    path: 'admin/students',
    roles,
    tool: { group: 'students', label: 'admin.roster.title', icon: UsersIcon, order: 100 },
  },
  RosterEntry: { screen: RosterEntryScreen, path: 'admin/students/:studentId', roles },
  RosterEntryForm: { screen: RosterEntryFormScreen, roles },
  YearEnd: {
    screen: YearEndScreen,
    path: 'admin/year-end',
    roles,
    tool: { group: 'students', label: 'admin.yearEnd.title', icon: GraduationCapIcon, order: 140 },
  },

  Users: {
    screen: UsersScreen,
    path: 'admin/users',
    roles,
    tool: { group: 'school', label: 'admin.users.title', icon: UserCogIcon, order: 400 },
  },
  User: { screen: UserScreen, path: 'admin/users/:id', roles },
  UserForm: { screen: UserFormScreen, roles },

  FirstSteps: {
    screen: FirstStepsScreen,
    path: 'admin/first-steps',
    roles,
    homeCard: { component: FirstStepsCard, order: -100 },
  },
  SchoolSettings: {
    screen: SchoolSettingsScreen,
    path: 'admin/school',
    roles,
    tool: { group: 'school', label: 'admin.school.title', icon: SchoolIcon, order: 410 },
  },
  SchoolDetails: { screen: SchoolDetailsScreen, path: 'admin/school/details', roles },
  SchoolSubjects: { screen: SchoolSubjectsScreen, path: 'admin/school/subjects', roles },
  SchoolSessions: { screen: SchoolSessionsScreen, path: 'admin/school/sessions', roles },
  Features: {
    screen: FeaturesScreen,
    path: 'admin/features',
    roles,
    tool: { group: 'school', label: 'admin.features.title', icon: ToggleRightIcon, order: 420 },
  },
  AuditTrail: {
    screen: AuditTrailScreen,
    roles,
    tool: { group: 'school', label: 'audit.title', icon: HistoryIcon, order: 430 },
  },
  DeletionRequests: {
    screen: DeletionRequestsScreen,
    path: 'admin/deletions',
    roles,
    tool: { group: 'school', label: 'admin.deletion.title', icon: UserXIcon, order: 440 },
    homeCard: { component: DeletionsDueCard, order: -90 },
  },
} satisfies RouteTable;
