import { studentGrants } from '@pesantren/contract';
import FileSpreadsheetIcon from 'lucide-react-native/icons/file-spreadsheet';
import GraduationCapIcon from 'lucide-react-native/icons/graduation-cap';
import UsersIcon from 'lucide-react-native/icons/users';
import { studentsScreen } from '../chunks';
import type { RouteTable } from '../route';

export const studentRoutes = {
  Roster: {
    screen: studentsScreen('RosterScreen'),
    path: 'admin/students',
    roles: ['admin'],
    tool: { group: 'students', label: 'students.roster.title', icon: UsersIcon, order: 100 },
  },
  RosterEntry: {
    screen: studentsScreen('RosterEntryScreen'),
    path: 'admin/students/:studentId',
    roles: ['admin'],
  },
  RosterEntryForm: { screen: studentsScreen('RosterEntryFormScreen'), roles: ['admin'] },
  YearEnd: {
    screen: studentsScreen('YearEndScreen'),
    path: 'admin/year-end',
    roles: ['admin'],
    tool: { group: 'students', label: 'yearEnd.title', icon: GraduationCapIcon, order: 140 },
  },
  RosterImport: {
    screen: studentsScreen('RosterImportScreen'),
    path: 'office/roster',
    ...studentGrants.manage,
    tool: { group: 'students', label: 'imports.roster.title', icon: FileSpreadsheetIcon, order: 120 },
  },
} satisfies RouteTable;
