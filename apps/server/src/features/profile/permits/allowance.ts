import { isPermitted, limits, schoolDate } from '@pesantren/contract';
import type { StudentView } from '../../../access/students';
import { Refusal } from '../../../platform/errors';
import type { Transaction } from '../../../platform/transaction';
import { lockStudents } from '../../students/records/changes';

/** Counted for each guardian apart, so that none can use up another's. The desk has no limit. */
export async function checkPermitAllowance(tx: Transaction, student: StudentView): Promise<void> {
  if (isPermitted('decidePermit', student.roles, tx.flags)) return;
  await lockStudents(tx, [student.id]);
  const own = await tx.db
    .selectFrom('permits')
    .select(['status', 'requestedAt', 'to'])
    .where('studentId', '=', student.id)
    .where('requestedBy', '=', tx.actorId)
    .execute();
  const today = own.filter(({ requestedAt }) => schoolDate(requestedAt, tx.school.timeZone) === tx.today);
  if (today.length >= limits.permitRequestsPerDay)
    throw new Refusal('too_many_permit_requests', { limit: limits.permitRequestsPerDay });
  if (own.filter(({ status, to }) => status === 'requested' && to > tx.now).length >= limits.waitingPermits)
    throw new Refusal('too_many_waiting_permits', { limit: limits.waitingPermits });
}
