import { DAY_MS, LINK_CODE_VALID_DAYS } from '@pesantren/contract';
import type { TimedColumn } from '../platform/clockWatch';
import { LONGEST_PAUSE_MS } from './messages/delivery';
import { CHECKOUT_LIFETIME_MS } from './money/payments/create';
import { ABSENCE_GRACE_MS } from './profile/attendance/absences';
import { CODE_LIFETIME_MS } from './users/auth/codeLimits';
import { LOCK_MS } from './users/auth/guesses';
import { PIN_TOKEN_LIFETIME_MS } from './users/auth/pins';
import { ACCESS_LIFETIME_MS, REFRESH_LIFETIME_MS } from './users/auth/signIns';

/** Every deadline and lock that the server sets by its clock belongs here. */
export const timedColumns: TimedColumn[] = [
  { table: 'counters', column: 'expiresAt', kind: 'brief', aheadMs: DAY_MS },
  { table: 'oneTimeCodes', column: 'expiresAt', kind: 'brief', aheadMs: CODE_LIFETIME_MS },
  { table: 'codeBlocks', column: 'endsAt', kind: 'brief', aheadMs: DAY_MS },
  { table: 'pinTokens', column: 'expiresAt', kind: 'brief', aheadMs: PIN_TOKEN_LIFETIME_MS },
  { table: 'users', column: 'pinLockedUntil', kind: 'brief', aheadMs: LOCK_MS },
  { table: 'users', column: 'signInLockedUntil', kind: 'brief', aheadMs: LOCK_MS },
  { table: 'signIns', column: 'accessExpiresAt', kind: 'brief', aheadMs: ACCESS_LIFETIME_MS },
  { table: 'signIns', column: 'refreshExpiresAt', kind: 'lease', aheadMs: REFRESH_LIFETIME_MS },
  { table: 'idempotencyKeys', column: 'createdAt', kind: 'lease', aheadMs: 0 },
  { table: 'identityPhotos', column: 'uploadedAt', kind: 'lease', aheadMs: 0 },
  { table: 'students', column: 'linkCodeExpiresAt', kind: 'lasting', aheadMs: LINK_CODE_VALID_DAYS * DAY_MS },
  { table: 'payments', column: 'expiresAt', kind: 'lasting', aheadMs: CHECKOUT_LIFETIME_MS },
  { table: 'pendingAbsences', column: 'dueAt', kind: 'lasting', aheadMs: ABSENCE_GRACE_MS },
  { table: 'textMessages', column: 'dueAt', kind: 'lasting', aheadMs: LONGEST_PAUSE_MS },
  { table: 'textMessages', column: 'createdAt', kind: 'lasting', aheadMs: 0 },
  { table: 'textMessages', column: 'settledAt', kind: 'lasting', aheadMs: 0 },
  { table: 'users', column: 'pinResetAt', kind: 'lasting', aheadMs: 0 },
  { table: 'users', column: 'deletionRequestedAt', kind: 'lasting', aheadMs: 0 },
  // The last tap wins, so one from the future could never be corrected.
  { table: 'attendance', column: 'markedAtMs', kind: 'lasting', aheadMs: 0, isEpochMs: true },
  { table: 'removedMarks', column: 'markedAt', kind: 'lasting', aheadMs: 0 },
  { table: 'securityLogs', column: 'revisedAt', kind: 'lasting', aheadMs: 0 },
  { table: 'permits', column: 'overdueNotifiedAt', kind: 'done', aheadMs: 0 },
  { table: 'permits', column: 'lapseNotedAt', kind: 'done', aheadMs: 0 },
];
