export { CardGapsScreen } from '../../screens/reportCards/CardGapsScreen';
export { ClassPrintScreen } from '../../screens/reportCards/ClassPrintScreen';
export { HomeroomNoteFormScreen, HomeroomNotesScreen } from '../../screens/reportCards/HomeroomNoteScreens';
export { OutdatedCardsScreen } from '../../screens/reportCards/OutdatedCardsScreen';
export { ReportCardProofScreen } from '../../screens/reportCards/ReportCardProofScreen';
export { ReportPublishingScreen } from '../../screens/reportCards/ReportPublishingScreen';
export { ReportUploadScreen } from '../../screens/reportCards/ReportUploadScreen';
