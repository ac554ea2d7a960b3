import { studentGrants } from '@pesantren/contract';
import FileCheckIcon from 'lucide-react-native/icons/file-check';
import MessageSquareTextIcon from 'lucide-react-native/icons/message-square-text';
import { reportCardsScreen } from '../chunks';
import type { RouteTable } from '../route';

export const reportRoutes = {
  ReportPublishing: {
    screen: reportCardsScreen('ReportPublishingScreen'),
    path: 'office/reports',
    ...studentGrants.publishReports,
    tool: { group: 'students', label: 'reports.cards.title', icon: FileCheckIcon, order: 130 },
  },
  CardGaps: { screen: reportCardsScreen('CardGapsScreen'), ...studentGrants.publishReports },
  OutdatedCards: { screen: reportCardsScreen('OutdatedCardsScreen'), ...studentGrants.publishReports },
  ClassPrint: { screen: reportCardsScreen('ClassPrintScreen'), ...studentGrants.publishReports },
  ReportUpload: { screen: reportCardsScreen('ReportUploadScreen'), ...studentGrants.publishReports },
  ReportCardProof: { screen: reportCardsScreen('ReportCardProofScreen'), ...studentGrants.writeHomeroomNote },
  HomeroomNotes: {
    screen: reportCardsScreen('HomeroomNotesScreen'),
    path: 'office/notes',
    ...studentGrants.writeHomeroomNote,
    tool: { group: 'teaching', label: 'reports.notes.title', icon: MessageSquareTextIcon, order: 570 },
  },
  HomeroomNoteForm: {
    screen: reportCardsScreen('HomeroomNoteFormScreen'),
    ...studentGrants.writeHomeroomNote,
  },
} satisfies RouteTable;
