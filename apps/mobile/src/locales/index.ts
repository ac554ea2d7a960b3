import type { ErrorCode } from '@pesantren/contract';
import { activities, activityErrorTexts } from './activities';
import { admission, admissionErrorTexts } from './admission';
import { appLink } from './appLink';
import { assessments } from './assessments';
import { audit } from './audit';
import { auth, authErrorTexts } from './auth';
import { cards } from './cards';
import { common } from './common';
import { donations } from './donations';
import { coreErrorTexts, fault } from './errors';
import { fileBatch } from './fileBatch';
import { finance } from './finance';
import { gate, gateErrorTexts } from './gate';
import { groups } from './groups';
import { home } from './home';
import { identity, photo } from './identity';
import { illness, illnessErrorTexts } from './illness';
import { importErrorTexts, imports } from './imports';
import { invitations } from './invitations';
import { islamic, islamicErrorTexts } from './islamic';
import { linkErrorTexts, linking } from './linking';
import { money, moneyErrorTexts } from './money';
import { news } from './news';
import { people, peopleErrorTexts } from './people';
import { leaveErrorTexts, permits } from './permits';
import { photoErrorTexts, photoUpload } from './photoUpload';
import { profile } from './profile';
import { recitation } from './recitation';
import { records } from './records';
import { reportErrorTexts, reports } from './reports';
import { school, schoolErrorTexts } from './school';
import { selection } from './selection';
import { settings } from './settings';
import { staff, staffErrorTexts } from './staff';
import { studentErrorTexts, students } from './students';
import { subjectRemoval, subjectRemovalErrorTexts } from './subjectRemoval';
import { texts } from './texts';
import { today } from './today';
import { userErrorTexts, users } from './users';
import type { Phrase } from './wording';
import { yearEnd, yearEndErrorTexts } from './yearEnd';

const error = {
  ...coreErrorTexts,
  ...authErrorTexts,
  ...linkErrorTexts,
  ...importErrorTexts,
  ...illnessErrorTexts,
  ...leaveErrorTexts,
  ...activityErrorTexts,
  ...photoErrorTexts,
  ...reportErrorTexts,
  ...schoolErrorTexts,
  ...subjectRemovalErrorTexts,
  ...staffErrorTexts,
  ...gateErrorTexts,
  ...studentErrorTexts,
  ...yearEndErrorTexts,
  ...userErrorTexts,
  ...peopleErrorTexts,
  ...moneyErrorTexts,
  ...admissionErrorTexts,
  ...islamicErrorTexts,
} satisfies Record<ErrorCode, Phrase>;

export const wording = {
  common,
  error,
  fault,
  records,
  auth,
  appLink,
  home,
  linking,
  invitations,
  profile,
  illness,
  permits,
  assessments,
  recitation,
  activities,
  imports,
  reports,
  cards,
  staff,
  gate,
  today,
  students,
  groups,
  yearEnd,
  users,
  people,
  school,
  subjectRemoval,
  audit,
  news,
  settings,
  texts,
  money,
  finance,
  photo,
  photoUpload,
  fileBatch,
  identity,
  admission,
  selection,
  donations,
  islamic,
};
