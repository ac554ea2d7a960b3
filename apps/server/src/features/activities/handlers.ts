import { activityEndpoints } from '@pesantren/contract';
import type { HandlersFor } from '../../access/handlers';
import { requireStudents } from '../../access/students';
import { insertMany } from '../../platform/db/batches';
import { type PageRequest, readPage } from '../../platform/db/paging';
import type { Db } from '../../platform/db/tables';
import { newId } from '../../platform/ids';
import { recordChanges } from '../records/changes';
import { refuseFutureDate, requireOwnRecord } from '../records/guards';
import { factsOf } from '../records/timelineFacts';

export const activitiesOf = (db: Db, studentId: string, request: PageRequest) =>
  readPage(
    db.selectFrom('activities').selectAll().where('studentId', '=', studentId),
    ['date', 'id'],
    request,
  );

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
    await call.write(async (work) => {
      await insertMany(work.db, 'activities', activities);
      await recordChanges(
        work,
        'activities',
        activities.map((activity) => ({ ...activity, verb: 'added', facts: factsOf.activities(activity) })),
      );
    });
    return { ids: activities.map(({ id }) => id) };
  },

  correctActivity: ({ caller, input, write }) =>
    write(async (work) => {
      refuseFutureDate(work, 'date', input.date);
      await requireOwnRecord(work, caller, 'activities', 'recordedBy', input);
      const activity = await work.db
        .updateTable('activities')
        .set(input)
        .where('id', '=', input.id)
        .returningAll()
        .executeTakeFirstOrThrow();
      await recordChanges(work, 'activities', {
        ...activity,
        verb: 'corrected',
        facts: factsOf.activities(activity),
      });
    }),

  removeActivity: ({ caller, input, write }) =>
    write(async (work) => {
      await requireOwnRecord(work, caller, 'activities', 'recordedBy', input);
      await work.db.deleteFrom('activities').where('id', '=', input.id).execute();
      await recordChanges(work, 'activities', { ...input, verb: 'removed' });
    }),
};
