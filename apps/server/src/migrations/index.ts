import type { Migrations } from '../platform/db/migrate';
import { createSchoolTables } from './001-school';
import { createRecordTables } from './002-records';
import { createPublishingTables } from './003-publishing';
import { createStaffTables } from './004-staff';
import { createAdminTables } from './005-admin';
import { createMoneyTables } from './006-money';
import { createAdmissionTables } from './007-admission';
import { createIslamicTables } from './008-islamic';
import { upgradeSignIns } from './009-sign-ins';
import { createUpkeepTable } from './010-upkeep';
import { createLinkFailures } from './011-link-failures';
import { linkNoticesToRecords } from './012-notice-records';
import { upgradeIslamic } from './013-islamic';
import { addHistory } from './014-history';
import { makeRecordsLean } from './015-lean-records';
import { createYearEndTables } from './016-year-end';
import { addContacts } from './017-contacts';
import { addCardTemplates } from './018-card-templates';
import { createStudentPhotos } from './019-student-photos';
import { addSpells } from './020-spells';
import { addIllness } from './021-illness';
import { addPermitChanges } from './022-permit-changes';
import { addPassings } from './023-gate';
import { createTodayTables } from './024-today';
import { createAssessmentTables } from './025-assessments';
import { deepenRecitation } from './026-recitation';
import { upgradeActivities } from './027-activities';
import { addCardParts } from './028-report-cards';
import { createUploadedReports } from './029-uploaded-reports';
import { createTextMessages } from './030-text-messages';
import { countLinkFailuresWithoutZeros } from './031-link-counters';
import { addPeople } from './032-people';
import { keepWaivedFees } from './033-waived-fees';

/** Applied in the order of their names. A released migration never changes. */
export const migrations: Migrations = {
  '001-school': createSchoolTables,
  '002-records': createRecordTables,
  '003-publishing': createPublishingTables,
  '004-staff': createStaffTables,
  '005-admin': createAdminTables,
  '006-money': createMoneyTables,
  '007-admission': createAdmissionTables,
  '008-islamic': createIslamicTables,
  '009-sign-ins': upgradeSignIns,
  '010-upkeep': createUpkeepTable,
  '011-link-failures': createLinkFailures,
  '012-notice-records': linkNoticesToRecords,
  '013-islamic': upgradeIslamic,
  '014-history': addHistory,
  '015-lean-records': makeRecordsLean,
  '016-year-end': createYearEndTables,
  '017-contacts': addContacts,
  '018-card-templates': addCardTemplates,
  '019-student-photos': createStudentPhotos,
  '020-spells': addSpells,
  '021-illness': addIllness,
  '022-permit-changes': addPermitChanges,
  '023-gate': addPassings,
  '024-today': createTodayTables,
  '025-assessments': createAssessmentTables,
  '026-recitation': deepenRecitation,
  '027-activities': upgradeActivities,
  '028-report-cards': addCardParts,
  '029-uploaded-reports': createUploadedReports,
  '030-text-messages': createTextMessages,
  '031-link-counters': countLinkFailuresWithoutZeros,
  '032-people': addPeople,
  '033-waived-fees': keepWaivedFees,
};
