export {
  ActivitiesScreen,
  ActivityCorrectionScreen,
  NewActivityScreen,
} from '../../screens/staff/ActivityScreens';
export { CallFamilyScreen } from '../../screens/staff/CallFamilyScreen';
export { FollowUpScreen, RecoveryScreen } from '../../screens/staff/clinic/CaseForms';
export { CaseScreen } from '../../screens/staff/clinic/CaseScreen';
export { OpenCasesScreen } from '../../screens/staff/clinic/OpenCasesScreen';
export { PatientNotesScreen } from '../../screens/staff/clinic/PatientFacts';
export { ClinicFormScreen, ClinicScreen } from '../../screens/staff/ClinicScreens';
export { GradeCorrectionScreen, MarkCorrectionScreen } from '../../screens/staff/CorrectionScreens';
export { FormerStudentsScreen, OwnEntriesScreen } from '../../screens/staff/FormerStudentScreens';
export { GateScreen } from '../../screens/staff/gate/GateScreen';
export { TripScreen } from '../../screens/staff/gate/TripScreen';
export { GateFormScreen, GateLogScreen } from '../../screens/staff/GateScreens';
export { GradeImportScreen } from '../../screens/staff/GradeImportScreen';
export { JournalFormScreen, JournalScreen } from '../../screens/staff/JournalScreens';
export { KnownJuzScreen } from '../../screens/staff/KnownJuzScreen';
export {
  LeaveCancellationScreen,
  LeaveCorrectionScreen,
  LeaveFormScreen,
} from '../../screens/staff/leaves/LeaveFormScreens';
export { LeaveScreen } from '../../screens/staff/leaves/LeaveScreen';
export { LeavesScreen } from '../../screens/staff/leaves/LeavesScreen';
export { LoanFormScreen, LoansScreen } from '../../screens/staff/LoanScreens';
export { MentoringFormScreen, MentoringScreen } from '../../screens/staff/MentoringScreens';
export { OutboxScreen } from '../../screens/staff/OutboxScreen';
export { PermitDeskScreen } from '../../screens/staff/PermitDeskScreen';
export { DeskPermitFormScreen, PermitRejectionScreen } from '../../screens/staff/PermitFormScreens';
export { RecitationFormScreen } from '../../screens/staff/RecitationFormScreen';
export { RecitationLogScreen } from '../../screens/staff/RecitationLogScreen';
export { GroupTargetScreen, StudentTargetScreen } from '../../screens/staff/RecitationTargetScreens';
export { RecitersScreen } from '../../screens/staff/RecitersScreen';
export { RollScreen } from '../../screens/staff/RollScreen';
export { AssessmentScreen } from '../../screens/staff/scores/AssessmentScreen';
export { ScoreSheetScreen } from '../../screens/staff/ScoreSheetScreen';
export { StudentRecordsScreen } from '../../screens/staff/StudentRecordsScreen';
