import {
  type FollowUp,
  illnessOn,
  limits,
  type NoticeKind,
  schoolDate,
  shiftDate,
  type VisitOutcome,
} from '@pesantren/contract';
import { invalidField } from '../../../platform/errors';
import type { Transaction } from '../../../platform/transaction';
import { noticeAbout, removeNotices } from '../../notices/send';
import { recordChanges } from '../../students/records/changes';
import { refuseFutureInstant } from '../../students/records/guards';
import { factsOf } from '../../students/records/timelineFacts';
import { refreshSpells } from '../attendance/spells/refresh';
import { trackCase } from './openCases';
import { readIllness, type StoredIllness } from './queries';

/** Checks the time and the last day of a visit or follow-up. */
export function checkDates(tx: Transaction, { date, until }: Pick<FollowUp, 'date' | 'until'>): void {
  refuseFutureInstant(tx, 'date', date);
  if (!until) return;
  if (until < schoolDate(date, tx.school.timeZone)) throw invalidField('until', 'before_start');
  if (until > shiftDate(tx.today, limits.illnessDaysAhead))
    throw invalidField('until', 'too_many_days', limits.illnessDaysAhead);
}

/** Every write to an illness that leaves its visit standing ends here. The student must be locked. */
export async function recordIllness(
  tx: Transaction,
  studentId: string,
  visitId: string,
  verb: string,
): Promise<StoredIllness> {
  const illness = await readIllness(tx.db, studentId, visitId);
  await recordChanges(tx, 'health', { studentId, id: visitId, verb, facts: factsOf.health(illness) });
  await refreshSpells(tx, [studentId]);
  await trackCase(tx, illness);
  return illness;
}

export const recoveryId = (visitId: string) => `${visitId}:recovery`;

const urgentKinds: Partial<Record<VisitOutcome, NoticeKind>> = {
  referred: 'clinic_referred',
  home: 'clinic_sent_home',
};

/** Replaces any earlier notice of this record. "Referred" and "sent home" are said only while they hold. */
export async function tellFamily(
  tx: Transaction,
  illness: StoredIllness,
  recordId: string,
  kind: NoticeKind,
): Promise<void> {
  const stage = illnessOn(tx.today, illness, tx.school.timeZone);
  const urgentKind = stage.state === 'lasting' && stage.recordId === recordId && urgentKinds[stage.outcome];
  const student = { id: illness.studentId, name: illness.studentName };
  await removeNotices(tx, [recordId]);
  await noticeAbout(tx, student, 'health', urgentKind || kind, { recordId });
}
