import { enrolledStatuses } from '@pesantren/contract';
import type { ExpressionBuilder } from 'kysely';
import type { Tables } from '../../../platform/db/tables';
import type { Services } from '../../../platform/services';
import { transact } from '../../../platform/transaction';
import { lockStudents, recordChanges } from '../../students/records/changes';
import { factsOf } from '../../students/records/timelineFacts';
import { announceLateness } from './notices';

/** Tells guardians and the desk, once, about each student who is still out after the deadline. */
export async function announceOverduePermits(services: Services): Promise<void> {
  const isUntold = (now: string) => (eb: ExpressionBuilder<Tables, 'permits'>) =>
    eb.and([eb('permits.status', '=', 'out'), eb('to', '<', now), eb('overdueNotifiedAt', 'is', null)]);

  const due = await services.db
    .selectFrom('permits')
    .innerJoin('students', 'students.id', 'studentId')
    .select(['permits.id', 'studentId', 'name'])
    .where('students.status', 'in', enrolledStatuses)
    .where(isUntold(services.clock.now()))
    .execute();
  for (const { id, studentId, name } of due) {
    await transact(services, null, async (tx) => {
      await lockStudents(tx, [studentId]);
      const permit = await tx.db
        .updateTable('permits')
        .set({ overdueNotifiedAt: tx.now })
        .where('id', '=', id)
        .where(isUntold(tx.now))
        .returningAll()
        .executeTakeFirst();
      if (!permit) return;
      await recordChanges(tx, 'permits', {
        studentId,
        id,
        verb: 'overdue',
        facts: { ...factsOf.permits(permit), status: 'overdue' },
      });
      await announceLateness(tx, { id: studentId, name }, id, 'permit_overdue');
    });
  }
}
