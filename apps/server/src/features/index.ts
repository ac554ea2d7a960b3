import type { Handlers } from '../access/handlers';
import { dropExpiredCounters } from '../platform/counters';
import type { Job } from '../platform/jobs';
import { dropOldIdempotencyKeys } from '../platform/resends';
import { activityHandlers } from './activities/handlers';
import { adminHandlers } from './admin';
import { admissionHandlers } from './admission';
import { attendanceHandlers } from './attendance/handlers';
import { authHandlers } from './auth/handlers';
import { dropExpiredSignIns } from './auth/sessions';
import { deletionHandlers } from './deletion/handlers';
import { donationHandlers } from './donations/handlers';
import { gradeHandlers } from './grades/handlers';
import { healthHandlers } from './health/handlers';
import { identityHandlers } from './identity/handlers';
import { dropUnsubmittedPhotos } from './identity/photos';
import { importHandlers } from './imports';
import { islamicHandlers } from './islamic';
import { linkDeskHandlers } from './linkDesk/handlers';
import { linkHandlers } from './links/handlers';
import { meHandlers } from './me/handlers';
import { moneyHandlers } from './money';
import { expirePayments } from './money/payments/status';
import { newsHandlers } from './news/handlers';
import { noticeHandlers } from './notices/handlers';
import { permitHandlers } from './permits/handlers';
import { announceOverduePermits } from './permits/overdue';
import { profileHandlers } from './profile/handlers';
import { reportCardHandlers } from './publishing/handlers';
import { resumePublishing } from './publishing/publisher';
import { recitationHandlers } from './recitations/handlers';
import { reportHandlers } from './reports/handlers';
import { schoolHandlers } from './school/handlers';
import { staffHandlers } from './staff';
import { studentHandlers } from './students/handlers';

export const handlers: Handlers = {
  ...authHandlers,
  ...schoolHandlers,
  ...meHandlers,
  ...studentHandlers,
  ...linkHandlers,
  ...gradeHandlers,
  ...attendanceHandlers,
  ...recitationHandlers,
  ...permitHandlers,
  ...healthHandlers,
  ...activityHandlers,
  ...reportHandlers,
  ...profileHandlers,
  ...noticeHandlers,
  ...importHandlers,
  ...linkDeskHandlers,
  ...reportCardHandlers,
  ...staffHandlers,
  ...adminHandlers,
  ...newsHandlers,
  ...deletionHandlers,
  ...moneyHandlers,
  ...identityHandlers,
  ...admissionHandlers,
  ...donationHandlers,
  ...islamicHandlers,
};

export const jobs: Job[] = [
  announceOverduePermits,
  dropExpiredSignIns,
  dropExpiredCounters,
  resumePublishing,
  expirePayments,
  dropOldIdempotencyKeys,
  dropUnsubmittedPhotos,
];
