import type { Handlers } from '../access/handlers';
import { dropExpiredCounters } from '../platform/counters';
import type { Job } from '../platform/jobs';
import { activityHandlers } from './activities/handlers';
import { adminHandlers } from './admin';
import { admissionHandlers, admissionJobs } from './admission';
import { attendanceHandlers } from './attendance/handlers';
import { authHandlers } from './auth/handlers';
import { dropExpiredSignIns } from './auth/sessions';
import { gradeHandlers } from './grades/handlers';
import { healthHandlers } from './health/handlers';
import { importHandlers } from './imports';
import { islamicHandlers } from './islamic';
import { linkHandlers } from './links/handlers';
import { meHandlers } from './me/handlers';
import { moneyHandlers, moneyJobs } from './money';
import { noticeHandlers } from './notices/handlers';
import { permitHandlers } from './permits/handlers';
import { announceOverduePermits } from './permits/overdue';
import { profileHandlers } from './profile/handlers';
import { publishingHandlers, publishingJobs } from './publishing';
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
  ...publishingHandlers,
  ...staffHandlers,
  ...adminHandlers,
  ...moneyHandlers,
  ...admissionHandlers,
  ...islamicHandlers,
};

export const jobs: Job[] = [
  announceOverduePermits,
  dropExpiredSignIns,
  dropExpiredCounters,
  ...publishingJobs,
  ...moneyJobs,
  ...admissionJobs,
];
