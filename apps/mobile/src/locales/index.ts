import type { ErrorCode } from '@pesantren/contract';
import { admin, adminErrorTexts } from './admin';
import { admission, admissionErrorTexts } from './admission';
import { audit } from './audit';
import { news } from './news';
import { settings } from './settings';
import { auth } from './auth';
import { common } from './common';
import { coreErrorTexts, fault } from './errors';
import { finance } from './finance';
import { donations } from './donations';
import { identity, photo } from './identity';
import { selection } from './selection';
import { home } from './home';
import { islamic, islamicErrorTexts } from './islamic';
import { linking } from './linking';
import { money, moneyErrorTexts } from './money';
import { office, officeErrorTexts } from './office';
import { profile } from './profile';
import { records } from './records';
import { staff, staffErrorTexts } from './staff';
import type { Phrase } from './wording';

const error = {
  ...coreErrorTexts,
  ...officeErrorTexts,
  ...staffErrorTexts,
  ...adminErrorTexts,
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
  home,
  linking,
  profile,
  office,
  staff,
  admin,
  audit,
  news,
  settings,
  money,
  finance,
  photo,
  identity,
  admission,
  selection,
  donations,
  islamic,
};
