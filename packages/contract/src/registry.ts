import { admissionEndpoints, admissionErrors } from './areas/admission';
import { donationEndpoints, donationErrors } from './areas/donations';
import { islamicEndpoints, islamicErrors } from './areas/islamic';
import { linkDeskEndpoints, linkDeskErrors } from './areas/links/desk';
import { invitationEndpoints } from './areas/links/invitations';
import { linkEndpoints, linkErrors } from './areas/links/linking';
import { journalEndpoints } from './areas/logbooks/journals';
import { loanEndpoints } from './areas/logbooks/loans';
import { mentoringEndpoints, mentoringErrors } from './areas/logbooks/mentoring';
import { moneyEndpoints, moneyErrors } from './areas/money';
import { newsEndpoints } from './areas/news';
import { noticeEndpoints } from './areas/notices';
import { gradeEndpoints, gradeErrors } from './areas/profile/academic';
import { activityEndpoints, activityErrors } from './areas/profile/activities';
import { assessmentEndpoints } from './areas/profile/assessments';
import { attendanceEndpoints } from './areas/profile/attendance';
import { cardSettingEndpoints } from './areas/profile/cardSettings';
import { gateEndpoints, gateErrors } from './areas/profile/gate';
import { healthEndpoints, illnessErrors } from './areas/profile/health';
import { healthNoteEndpoints } from './areas/profile/healthNotes';
import { illnessEndpoints } from './areas/profile/illness';
import { ownEntryEndpoints } from './areas/profile/ownEntries';
import { leaveEndpoints, leaveErrors } from './areas/profile/leaves';
import { permitEndpoints, permitErrors } from './areas/profile/permits';
import { recitationEndpoints } from './areas/profile/recitation';
import { reportCardEndpoints, reportCardErrors } from './areas/profile/reportCards';
import { reportEndpoints } from './areas/profile/reports';
import { profileEndpoints } from './areas/profile/summary';
import { recapEndpoints, todayEndpoints } from './areas/profile/today';
import { calendarErrors, holidayEndpoints, termEndpoints } from './areas/school/calendar';
import { oversightEndpoints } from './areas/school/oversight';
import { schoolEndpoints, schoolErrors } from './areas/school/settings';
import { gradeImportEndpoints } from './areas/profile/gradeImport';
import { subjectRemovalEndpoints, subjectRemovalErrors } from './areas/school/subjectRemoval';
import { subjectEndpoints, subjectErrors, subjectMergeEndpoints } from './areas/school/subjects';
import { studentEndpoints, studentErrors } from './areas/students/directory';
import { groupEndpoints } from './areas/students/groups';
import { importEndpoints, importErrors } from './areas/students/imports';
import { studentPhotoEndpoints, studentPhotoErrors } from './areas/students/photos';
import { rosterEditingEndpoints, rosterErrors } from './areas/students/roster';
import { yearEndEndpoints, yearEndErrors } from './areas/students/yearEnd';
import { textEndpoints } from './areas/texts';
import { deletionEndpoints, deletionErrors } from './areas/users/deletion';
import { identityEndpoints, identityErrors } from './areas/users/identity';
import { userEndpoints, userErrors } from './areas/users/manage';
import { meEndpoints } from './areas/users/me';
import { peopleEndpoints } from './areas/users/people';
import { authEndpoints, authErrors } from './areas/users/signIn';
import { staffImportEndpoints } from './areas/users/staffImport';
import { storeReviewEndpoints, storeReviewErrors } from './areas/users/storeReview';
import { coreErrors } from './core/errors';
import type { FieldFaults } from './core/faults';
import type { Infer } from './core/schema';

export const endpoints = {
  ...authEndpoints,
  ...schoolEndpoints,
  ...termEndpoints,
  ...holidayEndpoints,
  ...subjectEndpoints,
  ...subjectMergeEndpoints,
  ...subjectRemovalEndpoints,
  ...gradeImportEndpoints,
  ...meEndpoints,
  ...studentEndpoints,
  ...studentPhotoEndpoints,
  ...linkEndpoints,
  ...gradeEndpoints,
  ...assessmentEndpoints,
  ...attendanceEndpoints,
  ...recitationEndpoints,
  ...permitEndpoints,
  ...leaveEndpoints,
  ...healthEndpoints,
  ...illnessEndpoints,
  ...healthNoteEndpoints,
  ...activityEndpoints,
  ...reportEndpoints,
  ...cardSettingEndpoints,
  ...profileEndpoints,
  ...todayEndpoints,
  ...recapEndpoints,
  ...noticeEndpoints,
  ...textEndpoints,
  ...importEndpoints,
  ...linkDeskEndpoints,
  ...invitationEndpoints,
  ...reportCardEndpoints,
  ...gateEndpoints,
  ...journalEndpoints,
  ...mentoringEndpoints,
  ...ownEntryEndpoints,
  ...loanEndpoints,
  ...rosterEditingEndpoints,
  ...groupEndpoints,
  ...yearEndEndpoints,
  ...userEndpoints,
  ...staffImportEndpoints,
  ...oversightEndpoints,
  ...newsEndpoints,
  ...deletionEndpoints,
  ...peopleEndpoints,
  ...storeReviewEndpoints,
  ...moneyEndpoints,
  ...identityEndpoints,
  ...admissionEndpoints,
  ...donationEndpoints,
  ...islamicEndpoints,
};

export const errors = {
  ...coreErrors,
  ...authErrors,
  ...schoolErrors,
  ...calendarErrors,
  ...subjectErrors,
  ...subjectRemovalErrors,
  ...studentErrors,
  ...studentPhotoErrors,
  ...activityErrors,
  ...mentoringErrors,
  ...linkErrors,
  ...gradeErrors,
  ...permitErrors,
  ...leaveErrors,
  ...importErrors,
  ...illnessErrors,
  ...linkDeskErrors,
  ...reportCardErrors,
  ...gateErrors,
  ...rosterErrors,
  ...yearEndErrors,
  ...userErrors,
  ...deletionErrors,
  ...storeReviewErrors,
  ...moneyErrors,
  ...identityErrors,
  ...admissionErrors,
  ...donationErrors,
  ...islamicErrors,
};

export type Endpoints = typeof endpoints;
export type EndpointName = keyof Endpoints;
export type InputOf<N extends EndpointName> = Infer<Endpoints[N]['input']>;
export type OutputOf<N extends EndpointName> = Endpoints[N]['output'] extends 'file'
  ? Uint8Array
  : Infer<Endpoints[N]['output']>;

export type ErrorCode = keyof typeof errors;

export interface ErrorDetails {
  message?: string;
  fields?: FieldFaults;
  [detail: string]: unknown;
}

export interface ErrorBody extends ErrorDetails {
  code: ErrorCode;
  message: string;
}
