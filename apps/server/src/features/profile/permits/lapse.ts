import { type ExpressionBuilder, sql } from 'kysely';
import { inBatches } from '../../../platform/db/batches';
import type { Tables } from '../../../platform/db/tables';
import type { Services } from '../../../platform/services';
import { transact } from '../../../platform/transaction';
import { lockStudents, touchStudents } from '../../students/records/changes';

// The literal lets both engines use the partial index.
const isNewlyLapsed = (now: string) => (eb: ExpressionBuilder<Tables, 'permits'>) =>
  eb.and([
    sql<boolean>`status in ('requested', 'approved')`,
    eb('lapseNotedAt', 'is', null),
    eb('to', '<', now),
  ]);

/**
 * Lapsing is read from the clock and changes no status, since a check-out can still arrive from a gate without
 * signal. This only outdates the answers that were given before it.
 */
export async function noteLapsedPermits(services: Services): Promise<void> {
  const lapsed = await services.db
    .selectFrom('permits')
    .select(['id', 'studentId'])
    .where(isNewlyLapsed(services.clock.now()))
    .execute();
  if (!lapsed.length) return;
  const studentIds = lapsed.map(({ studentId }) => studentId);
  await transact(services, null, async (tx) => {
    await lockStudents(tx, studentIds);
    await inBatches(
      lapsed.map(({ id }) => id),
      (ids) =>
        tx.db
          .updateTable('permits')
          .set({ lapseNotedAt: tx.now })
          .where('id', 'in', ids)
          .where(isNewlyLapsed(tx.now))
          .execute(),
    );
    await touchStudents(tx, studentIds, 'permits');
  });
}
