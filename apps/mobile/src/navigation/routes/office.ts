import { studentGrants } from '@pesantren/contract';
import FileCheckIcon from 'lucide-react-native/icons/file-check';
import FileSpreadsheetIcon from 'lucide-react-native/icons/file-spreadsheet';
import FileUpIcon from 'lucide-react-native/icons/file-up';
import MessageSquareTextIcon from 'lucide-react-native/icons/message-square-text';
import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import { GradeImportScreen } from '../../screens/office/GradeImportScreen';
import { HomeroomNoteFormScreen, HomeroomNotesScreen } from '../../screens/office/HomeroomNoteScreens';
import { LinkDeskScreen } from '../../screens/office/LinkDeskScreen';
import { LinkSlipsScreen } from '../../screens/office/LinkSlipsScreen';
import { LinkUnblockScreen } from '../../screens/office/LinkUnblockScreen';
import { ReportCardProofScreen } from '../../screens/office/ReportCardProofScreen';
import { ReportPublishingScreen } from '../../screens/office/ReportPublishingScreen';
import { RosterImportScreen } from '../../screens/office/RosterImportScreen';
import { StudentLinksScreen } from '../../screens/office/StudentLinksScreen';
import type { RouteTable } from '../route';

const { manage, publishReports, writeAcademic, writeHomeroomNote } = studentGrants;

export const officeRoutes = {
  RosterImport: {
    screen: RosterImportScreen,
    path: 'office/roster',
    ...manage,
    tool: { group: 'students', label: 'office.roster.title', icon: FileSpreadsheetIcon, order: 120 },
  },
  LinkDesk: {
    screen: LinkDeskScreen,
    path: 'office/links',
    ...manage,
    tool: { group: 'students', label: 'office.links.title', icon: QrCodeIcon, order: 110 },
  },
  StudentLinks: { screen: StudentLinksScreen, path: 'office/links/:studentId', ...manage },
  LinkSlips: { screen: LinkSlipsScreen, ...manage },
  LinkUnblock: { screen: LinkUnblockScreen, ...manage },
  ReportPublishing: {
    screen: ReportPublishingScreen,
    path: 'office/reports',
    ...publishReports,
    tool: { group: 'students', label: 'office.cards.title', icon: FileCheckIcon, order: 130 },
  },
  ReportCardProof: { screen: ReportCardProofScreen, ...writeHomeroomNote },
  GradeImport: {
    screen: GradeImportScreen,
    path: 'office/grades',
    ...writeAcademic,
    tool: { group: 'teaching', label: 'office.grades.title', icon: FileUpIcon, order: 560 },
  },
  HomeroomNotes: {
    screen: HomeroomNotesScreen,
    path: 'office/notes',
    ...writeHomeroomNote,
    tool: { group: 'teaching', label: 'office.notes.title', icon: MessageSquareTextIcon, order: 570 },
  },
  HomeroomNoteForm: { screen: HomeroomNoteFormScreen, ...writeHomeroomNote },
} satisfies RouteTable;
