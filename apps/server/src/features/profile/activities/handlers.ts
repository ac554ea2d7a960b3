import { type Activity, activityEndpoints } from '@pesantren/contract';
import { type Caller } from '../../../access/caller';
import type { HandlersFor } from '../../../access/handlers';
import { requireAuthorOf, requireStudents } from '../../../access/students';
import { insertMany } from '../../../platform/db/batches';
import { Refusal } from '../../../platform/errors';
import { newId } from '../../../platform/ids';
import type { Transaction } from '../../../platform/transaction';
import { lockStudents, recordChanges } from '../../students/records/changes';
import { refuseFutureDate } from '../../students/records/guards';
import { factsOf } from '../../students/records/timelineFacts';
import { listGroupActivities, listParticipants } from './groupActivities';
import { activitiesOf } from './queries';

const recordActivities = (tx: Transaction, verb: string, activities: readonly Activity[]) =>
  recordChanges(
    tx,
    'activities',
    activities.map((activity) => ({
      ...activity,
      verb,
      facts: verb === 'removed' ? undefined : factsOf.activities(activity),
    })),
  );

async function requireOwnActivities(tx: Transaction, caller: Caller, ids: readonly string[]): Promise<void> {
  const stored = await tx.db
    .selectFrom('activities')
    .select(['studentId', 'recordedBy'])
    .where('id', 'in', ids)
    .execute();
  if (stored.length < new Set(ids).size) throw new Refusal('not_found');
  for (const { studentId, recordedBy } of stored)
    await requireAuthorOf({ ...tx, caller }, studentId, recordedBy);
  await lockStudents(
    tx,
    stored.map(({ studentId }) => studentId),
  );
}

export const activityHandlers: HandlersFor<typeof activityEndpoints> = {
  listActivities: ({ db, input }) => activitiesOf(db, input.studentId, input),

  async addActivity(call) {
    const { studentIds, title, date, note = '' } = call.input;
    refuseFutureDate(call, 'date', date);
    await requireStudents(
      { ...call, when: { first: date, last: call.today } },
      studentIds,
      'writeActivities',
    );
    const activities = [...new Set(studentIds)].map((studentId) => ({
      id: newId(),
      studentId,
      title,
      date,
      note,
      recordedBy: call.caller.id,
    }));
    return call.write(async (tx) => {
      await insertMany(tx.db, 'activities', activities);
      await recordActivities(tx, 'added', activities);
      return { ids: activities.map(({ id }) => id) };
    });
  },

  correctActivity: ({ caller, input: { ids, ...fields }, write }) =>
    write(async (tx) => {
      refuseFutureDate(tx, 'date', fields.date);
      await requireOwnActivities(tx, caller, ids);
      const corrected = await tx.db
        .updateTable('activities')
        .set(fields)
        .where('id', 'in', ids)
        .returningAll()
        .execute();
      await recordActivities(tx, 'corrected', corrected);
    }),

  removeActivity: ({ caller, input: { ids }, write }) =>
    write(async (tx) => {
      await requireOwnActivities(tx, caller, ids);
      const removed = await tx.db.deleteFrom('activities').where('id', 'in', ids).returningAll().execute();
      await recordActivities(tx, 'removed', removed);
    }),

  listParticipants,
  listGroupActivities,
};
