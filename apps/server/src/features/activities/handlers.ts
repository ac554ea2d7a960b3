import { type Activity, activityEndpoints } from '@pesantren/contract';
import { type Caller, requireAuthor } from '../../access/caller';
import type { HandlersFor } from '../../access/handlers';
import { requireStudents } from '../../access/students';
import { insertMany } from '../../platform/db/batches';
import { studentPages } from '../../platform/db/paging';
import { Refusal } from '../../platform/errors';
import { newId } from '../../platform/ids';
import type { Work } from '../../platform/work';
import { lockStudents, recordChanges } from '../records/changes';
import { refuseFutureDate } from '../records/guards';
import { factsOf } from '../records/timelineFacts';

export const activitiesOf = studentPages(
  (db, studentId) => db.selectFrom('activities').selectAll().where('studentId', '=', studentId),
  ['date', 'id'],
);

const recordActivities = (work: Work, verb: string, activities: readonly Activity[]) =>
  recordChanges(
    work,
    'activities',
    activities.map((activity) => ({
      ...activity,
      verb,
      facts: verb === 'removed' ? undefined : factsOf.activities(activity),
    })),
  );

async function requireOwnActivities(work: Work, caller: Caller, ids: readonly string[]): Promise<void> {
  const stored = await work.db
    .selectFrom('activities')
    .select(['studentId', 'recordedBy'])
    .where('id', 'in', ids)
    .execute();
  if (stored.length < new Set(ids).size) throw new Refusal('not_found');
  const studentIds = stored.map(({ studentId }) => studentId);
  await requireStudents({ ...work, caller }, studentIds, 'writeActivities');
  for (const { recordedBy } of stored) requireAuthor(caller, recordedBy);
  await lockStudents(work, studentIds);
}

export const activityHandlers: HandlersFor<typeof activityEndpoints> = {
  listActivities: ({ db, input }) => activitiesOf(db, input.studentId, input),

  async addActivity(call) {
    const { studentIds, title, date, note = '' } = call.input;
    refuseFutureDate(call, 'date', date);
    await requireStudents(call, studentIds, 'writeActivities');
    const activities = [...new Set(studentIds)].map((studentId) => ({
      id: newId(),
      studentId,
      title,
      date,
      note,
      recordedBy: call.caller.id,
    }));
    return call.write(async (work) => {
      await insertMany(work.db, 'activities', activities);
      await recordActivities(work, 'added', activities);
      return { ids: activities.map(({ id }) => id) };
    });
  },

  correctActivity: ({ caller, input: { ids, ...fields }, write }) =>
    write(async (work) => {
      refuseFutureDate(work, 'date', fields.date);
      await requireOwnActivities(work, caller, ids);
      const corrected = await work.db
        .updateTable('activities')
        .set(fields)
        .where('id', 'in', ids)
        .returningAll()
        .execute();
      await recordActivities(work, 'corrected', corrected);
    }),

  removeActivity: ({ caller, input: { ids }, write }) =>
    write(async (work) => {
      await requireOwnActivities(work, caller, ids);
      const removed = await work.db.deleteFrom('activities').where('id', 'in', ids).returningAll().execute();
      await recordActivities(work, 'removed', removed);
    }),
};
