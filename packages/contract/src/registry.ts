import { activityEndpoints } from './areas/activities';
import { adminEndpoints, adminErrors } from './areas/admin';
import { admissionEndpoints, admissionErrors } from './areas/admission';
import { attendanceEndpoints } from './areas/attendance';
import { authEndpoints, authErrors } from './areas/auth';
import { deletionEndpoints } from './areas/deletion';
import { donationEndpoints, donationErrors } from './areas/donations';
import { gradeEndpoints } from './areas/grades';
import { healthEndpoints } from './areas/health';
import { identityEndpoints, identityErrors } from './areas/identity';
import { importEndpoints, importErrors } from './areas/imports';
import { islamicEndpoints, islamicErrors } from './areas/islamic';
import { linkDeskEndpoints, linkDeskErrors } from './areas/linkDesk';
import { linkEndpoints, linkErrors } from './areas/links';
import { meEndpoints } from './areas/me';
import { moneyEndpoints, moneyErrors } from './areas/money';
import { newsEndpoints } from './areas/news';
import { noticeEndpoints } from './areas/notices';
import { permitEndpoints, permitErrors } from './areas/permits';
import { profileEndpoints } from './areas/profile';
import { recitationEndpoints } from './areas/recitations';
import { reportCardEndpoints, reportCardErrors } from './areas/reportCards';
import { reportEndpoints } from './areas/reports';
import { schoolEndpoints } from './areas/school';
import { staffEndpoints } from './areas/staff';
import { gateErrors } from './areas/staff/gate';
import { studentEndpoints, studentErrors } from './areas/students';
import { coreErrors } from './core/errors';
import type { FieldFaults } from './core/faults';
import type { Infer } from './core/schema';

export const endpoints = {
  ...authEndpoints,
  ...schoolEndpoints,
  ...meEndpoints,
  ...studentEndpoints,
  ...linkEndpoints,
  ...gradeEndpoints,
  ...attendanceEndpoints,
  ...recitationEndpoints,
  ...permitEndpoints,
  ...healthEndpoints,
  ...activityEndpoints,
  ...reportEndpoints,
  ...profileEndpoints,
  ...noticeEndpoints,
  ...importEndpoints,
  ...linkDeskEndpoints,
  ...reportCardEndpoints,
  ...staffEndpoints,
  ...adminEndpoints,
  ...newsEndpoints,
  ...deletionEndpoints,
  ...moneyEndpoints,
  ...identityEndpoints,
  ...admissionEndpoints,
  ...donationEndpoints,
  ...islamicEndpoints,
};

export const errors = {
  ...coreErrors,
  ...authErrors,
  ...studentErrors,
  ...linkErrors,
  ...permitErrors,
  ...importErrors,
  ...linkDeskErrors,
  ...reportCardErrors,
  ...gateErrors,
  ...adminErrors,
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
