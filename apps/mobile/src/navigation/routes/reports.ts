import { studentGrants } from '@pesantren/contract';
import FileCheckIcon from 'lucide-react-native/icons/file-check';
import MessageSquareTextIcon from 'lucide-react-native/icons/message-square-text';
import { CardGapsScreen } from '../../screens/reportCards/CardGapsScreen';
import { ClassPrintScreen } from '../../screens/reportCards/ClassPrintScreen';
import { HomeroomNoteFormScreen, HomeroomNotesScreen } from '../../screens/reportCards/HomeroomNoteScreens';
import { OutdatedCardsScreen } from '../../screens/reportCards/OutdatedCardsScreen';
import { ReportCardProofScreen } from '../../screens/reportCards/ReportCardProofScreen';
import { ReportPublishingScreen } from '../../screens/reportCards/ReportPublishingScreen';
import { ReportUploadScreen } from '../../screens/reportCards/ReportUploadScreen';
import type { RouteTable } from '../route';

export const reportRoutes = {
  ReportPublishing: {
    screen: ReportPublishingScreen,
    path: 'office/reports',
    ...studentGrants.publishReports,
    tool: { group: 'students', label: 'reports.cards.title', icon: FileCheckIcon, order: 130 },
  },
  CardGaps: { screen: CardGapsScreen, ...studentGrants.publishReports },
  OutdatedCards: { screen: OutdatedCardsScreen, ...studentGrants.publishReports },
  ClassPrint: { screen: ClassPrintScreen, ...studentGrants.publishReports },
  ReportUpload: { screen: ReportUploadScreen, ...studentGrants.publishReports },
  ReportCardProof: { screen: ReportCardProofScreen, ...studentGrants.writeHomeroomNote },
  HomeroomNotes: {
    screen: HomeroomNotesScreen,
    path: 'office/notes',
    ...studentGrants.writeHomeroomNote,
    tool: { group: 'teaching', label: 'reports.notes.title', icon: MessageSquareTextIcon, order: 570 },
  },
  HomeroomNoteForm: { screen: HomeroomNoteFormScreen, ...studentGrants.writeHomeroomNote },
} satisfies RouteTable;
