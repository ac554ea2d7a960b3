import type { InputOf, Student } from '@pesantren/contract';
import type { Row } from '../../../platform/db/tables';
import { found, Refusal } from '../../../platform/errors';
import { newId } from '../../../platform/ids';
import type { Transaction } from '../../../platform/transaction';
import { noticeAbout } from '../../notices/send';
import { lockStudents, recordChanges } from '../../students/records/changes';
import { requireEnrolled } from '../../students/records/guards';
import { factsOf } from '../../students/records/timelineFacts';
import { amendPermits, correction, noticeOfCorrection } from './changes';
import { settlePassings } from './gate/settle';
import { tellFamilyAndDesk } from './notices';
import { openStatuses, refusePastPeriod, selectOverlapping } from './period';

export const untouchedPermit = {
  status: 'requested',
  approvedBy: null,
  decidedAt: null,
  decisionNote: '',
  cancelledAt: null,
  leftAt: null,
  returnedAt: null,
  overdueNotifiedAt: null,
  lapseNotedAt: null,
  leaveId: null,
} as const;

export async function recordPermit(tx: Transaction, verb: string, permit: Row<'permits'>): Promise<void> {
  await recordChanges(tx, 'permits', { ...permit, verb, facts: factsOf.permits(permit) });
  await settlePassings(tx, [permit.studentId]);
}

export async function lockPermit(
  tx: Transaction,
  { studentId, id }: { studentId: string; id: string },
): Promise<Row<'permits'>> {
  await lockStudents(tx, [studentId]);
  return found(
    await tx.db
      .selectFrom('permits')
      .selectAll()
      .where((eb) => eb.and({ studentId, id }))
      .executeTakeFirst(),
  );
}

async function checkPeriod(
  { db, now }: Transaction,
  permit: Row<'permits'>,
  stored?: Row<'permits'>,
): Promise<void> {
  refusePastPeriod(now, permit, stored);
  const overlapping = await selectOverlapping(db, now, permit)
    .select(['from', 'to'])
    .where('studentId', '=', permit.studentId)
    .where('id', '<>', permit.id)
    .executeTakeFirst();
  if (overlapping) throw new Refusal('permit_overlaps', overlapping);
}

type Request = InputOf<'requestPermit'>;

const requested = ({ actorId, now }: Transaction, request: Request): Row<'permits'> => ({
  id: newId(),
  ...request,
  ...untouchedPermit,
  requestedBy: found(actorId),
  requestedAt: now,
});

export const approvedAtOnce = (tx: Transaction, request: Request): Row<'permits'> => ({
  ...requested(tx, request),
  status: 'approved',
  approvedBy: tx.actorId,
  decidedAt: tx.now,
});

async function addPermit(tx: Transaction, student: Student, permit: Row<'permits'>): Promise<Row<'permits'>> {
  requireEnrolled(student);
  await lockStudents(tx, [student.id]);
  await checkPeriod(tx, permit);
  await tx.db.insertInto('permits').values(permit).execute();
  await recordPermit(tx, 'added', permit);
  return permit;
}

export async function requestPermit(
  tx: Transaction,
  student: Student,
  request: Request,
): Promise<Row<'permits'>> {
  const permit = await addPermit(tx, student, requested(tx, request));
  await tellFamilyAndDesk(tx, student, 'permit_requested', permit.id);
  return permit;
}

/** The desk's own needs no second step. */
export async function filePermit(
  tx: Transaction,
  student: Student,
  request: Request,
): Promise<Row<'permits'>> {
  const permit = await addPermit(tx, student, approvedAtOnce(tx, request));
  await noticeAbout(tx, student, 'permits', 'permit_approved');
  return permit;
}

export async function correctPermit(
  tx: Transaction,
  student: Student,
  { note = '', ...input }: InputOf<'correctPermit'>,
): Promise<void> {
  const stored = await lockPermit(tx, input);
  if (!openStatuses.includes(stored.status)) throw new Refusal('wrong_status', { status: stored.status });
  const amendment = correction(stored, input);
  if (!amendment.changes.length) return;
  const permit = { ...stored, ...amendment.set };
  if (amendment.set.from || amendment.set.to) await checkPeriod(tx, permit, stored);
  await amendPermits(tx, [amendment], note);
  await recordPermit(tx, 'corrected', permit);
  await noticeAbout(tx, student, 'permits', noticeOfCorrection(amendment));
}
