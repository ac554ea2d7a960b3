import { enrolledStatuses } from '@pesantren/contract';
import type { ExpressionBuilder } from 'kysely';
import { inBatches } from '../../../platform/db/batches';
import type { Tables } from '../../../platform/db/tables';
import { found } from '../../../platform/errors';
import { groupBy } from '../../../platform/groupBy';
import { readContext, type Services } from '../../../platform/services';
import { transact } from '../../../platform/transaction';
import { lockStudents, recordChanges } from '../../students/records/changes';
import { factsOf } from '../../students/records/timelineFacts';
import { isLeaversPermit } from '../attendance/spells/leavers';
import { announceLeaveOverdue } from './leaves/notices';
import { announceLateness } from './notices';

/** With more of one leave's students overdue at once, the desk gets one notice for them all. */
const NAMED_TO_DESK = 3;

const isUntold = (now: string) => (eb: ExpressionBuilder<Tables, 'permits'>) =>
  eb.and([eb('permits.status', '=', 'out'), eb('to', '<', now), eb('overdueNotifiedAt', 'is', null)]);

/** Tells guardians and the desk, once, about each student who is still out after the deadline. */
export async function announceOverduePermits(services: Services): Promise<void> {
  const context = await readContext(services);
  const due = await context.db
    .selectFrom('permits')
    .innerJoin('students', 'students.id', 'studentId')
    .select(['permits.id', 'leaveId', 'studentId', 'name'])
    .where('students.status', 'in', enrolledStatuses)
    .where(isUntold(context.now))
    .where((eb) => eb.not(isLeaversPermit(context)))
    .execute();
  const names = new Map(due.map(({ studentId, name }) => [studentId, name]));

  for (const together of groupBy(due, ({ id, leaveId }) => leaveId ?? id).values()) {
    await transact(services, null, async (tx) => {
      await lockStudents(
        tx,
        together.map(({ studentId }) => studentId),
      );
      const permits = await inBatches(
        together.map(({ id }) => id),
        (ids) =>
          tx.db
            .updateTable('permits')
            .set({ overdueNotifiedAt: tx.now })
            .where('id', 'in', ids)
            .where(isUntold(tx.now))
            .returningAll()
            .execute(),
      );
      await recordChanges(
        tx,
        'permits',
        permits.map((permit) => ({ ...permit, verb: 'overdue', facts: factsOf.permits(permit) })),
      );
      const overdue = permits.map(({ id, studentId }) => ({
        permitId: id,
        student: { id: studentId, name: found(names.get(studentId)) },
      }));
      if (overdue.length > NAMED_TO_DESK) await announceLeaveOverdue(tx, found(permits[0]?.leaveId), overdue);
      else
        for (const { student, permitId } of overdue)
          await announceLateness(tx, student, permitId, 'permit_overdue');
    });
  }
}
