import type { Handlers } from '../access/handlers';
import { dropExpiredCounters } from '../platform/counters';
import { dropOldIdempotencyKeys } from '../platform/idempotency';
import type { Job } from '../platform/jobs';
import { admissionHandlers } from './admission';
import { admissionPurpose } from './admission/fees';
import { donationPurpose } from './donations/giving';
import { donationHandlers } from './donations/handlers';
import { erasers } from './erasers';
import { islamicHandlers } from './islamic';
import { dropOldLinkFailures } from './links/blocks';
import { linkDeskHandlers } from './links/deskHandlers';
import { linkHandlers } from './links/handlers';
import { invitationHandlers } from './links/invitations/handlers';
import { journalHandlers } from './logbooks/journals';
import { loanHandlers } from './logbooks/loans';
import { mentoringHandlers } from './logbooks/mentoring';
import { textHandlers } from './messages/handlers';
import { dropOldTexts } from './messages/retention';
import { moneyHandlers } from './money';
import { billPurpose } from './money/bills/billPurpose';
import { expirePayments } from './money/payments/status';
import { type PaymentPurposes } from './money/purpose';
import { topupPurpose } from './money/wallet/topupPurpose';
import { newsHandlers } from './news/handlers';
import { dropOldNotices } from './notices/expiry';
import { noticeHandlers } from './notices/handlers';
import { assessmentHandlers } from './profile/academic/assessmentHandlers';
import { gradeHandlers } from './profile/academic/handlers';
import { gradeImportHandlers } from './profile/academic/importHandlers';
import { subjectMergeHandlers } from './profile/academic/merge';
import { subjectRemovalHandlers } from './profile/academic/removeSubject';
import { activityHandlers } from './profile/activities/handlers';
import { announceAbsences } from './profile/attendance/absences';
import { attendanceHandlers } from './profile/attendance/handlers';
import { recapHandlers } from './profile/attendance/recap';
import { dropOldTakenRolls } from './profile/attendance/takenRolls';
import { profileHandlers } from './profile/handlers';
import { healthHandlers } from './profile/health/handlers';
import { illnessHandlers } from './profile/health/illnessHandlers';
import { healthNoteHandlers } from './profile/health/noteHandlers';
import { askAboutDueCases } from './profile/health/openCases';
import { ownEntryHandlers } from './profile/ownEntries';
import { gateHandlers } from './profile/permits/gate/handlers';
import { permitHandlers } from './profile/permits/handlers';
import { noteLapsedPermits } from './profile/permits/lapse';
import { leaveHandlers } from './profile/permits/leaves/handlers';
import { announceOverduePermits } from './profile/permits/overdue';
import { recitationHandlers } from './profile/recitation/handlers';
import { cardSettingHandlers } from './profile/reports/cardSettings';
import { reportHandlers } from './profile/reports/handlers';
import { resumePublishing } from './profile/reports/publisher';
import { reportCardHandlers } from './profile/reports/publishingHandlers';
import { todayHandlers } from './profile/today/handlers';
import { schoolHandlers } from './school/handlers';
import { oversightHandlers } from './school/oversight';
import { groupHandlers } from './students/groupHandlers';
import { studentHandlers } from './students/handlers';
import { termHandlers } from './students/history/moveTerm';
import { turnDay } from './students/history/turnDay';
import { importHandlers } from './students/import/handlers';
import { studentPhotoHandlers } from './students/photos/handlers';
import { rosterEditingHandlers } from './students/rosterHandlers';
import { dropEndedCodeBlocks } from './users/auth/codeBlocks';
import { yearEndHandlers } from './students/yearEnd/handlers';
import { authHandlers } from './users/auth/handlers';
import { dropExpiredSignIns } from './users/auth/signIns';
import { deletionHandlers } from './users/deletion/handlers';
import { userHandlers } from './users/handlers';
import { identityHandlers } from './users/identity/handlers';
import { dropUnsubmittedPhotos } from './users/identity/photos';
import { staffImportHandlers } from './users/import/handlers';
import { meHandlers } from './users/me';
import { peopleHandlers } from './users/people/handlers';
import { storeReviewHandlers } from './users/storeReview/handlers';

export const handlers: Handlers = {
  ...authHandlers,
  ...schoolHandlers,
  ...termHandlers,
  ...subjectMergeHandlers,
  ...subjectRemovalHandlers,
  ...gradeImportHandlers,
  ...meHandlers,
  ...studentHandlers,
  ...studentPhotoHandlers,
  ...linkHandlers,
  ...gradeHandlers,
  ...assessmentHandlers,
  ...attendanceHandlers,
  ...recitationHandlers,
  ...permitHandlers,
  ...leaveHandlers,
  ...healthHandlers,
  ...illnessHandlers,
  ...healthNoteHandlers,
  ...activityHandlers,
  ...reportHandlers,
  ...cardSettingHandlers,
  ...profileHandlers,
  ...todayHandlers,
  ...recapHandlers,
  ...noticeHandlers,
  ...textHandlers,
  ...importHandlers,
  ...linkDeskHandlers,
  ...invitationHandlers,
  ...reportCardHandlers,
  ...gateHandlers,
  ...journalHandlers,
  ...mentoringHandlers,
  ...ownEntryHandlers,
  ...loanHandlers,
  ...rosterEditingHandlers,
  ...groupHandlers,
  ...yearEndHandlers,
  ...userHandlers,
  ...staffImportHandlers,
  ...oversightHandlers,
  ...newsHandlers,
  ...deletionHandlers(erasers),
  ...peopleHandlers,
  ...storeReviewHandlers(erasers),
  ...moneyHandlers,
  ...identityHandlers,
  ...admissionHandlers,
  ...donationHandlers,
  ...islamicHandlers,
};

export const jobs: Job[] = [
  turnDay,
  announceOverduePermits,
  askAboutDueCases,
  announceAbsences,
  dropOldTakenRolls,
  noteLapsedPermits,
  dropExpiredSignIns,
  dropEndedCodeBlocks,
  dropExpiredCounters,
  dropOldLinkFailures,
  resumePublishing,
  expirePayments,
  dropOldIdempotencyKeys,
  dropUnsubmittedPhotos,
  dropOldNotices,
  dropOldTexts,
];

export const paymentPurposes: PaymentPurposes = {
  bill: billPurpose,
  topup: topupPurpose,
  donation: donationPurpose,
  admission: admissionPurpose,
};
