import { healthEndpoints } from '@pesantren/contract';
import type { HandlersFor } from '../../access/handlers';
import { studentPages } from '../../platform/db/paging';
import type { Db } from '../../platform/db/tables';
import { newId } from '../../platform/ids';
import { noticeAbout } from '../notices/send';
import { recordChanges } from '../records/changes';
import { refuseFutureInstant, requireOwnRecord } from '../records/guards';
import { factsOf } from '../records/timelineFacts';

export const selectHealthVisits = (db: Db) =>
  db
    .selectFrom('healthVisits')
    .innerJoin('users', 'users.id', 'healthVisits.staffId')
    .selectAll('healthVisits')
    .select('users.name as staffName');

export const healthVisitsOf = studentPages(
  (db, studentId) => selectHealthVisits(db).where('healthVisits.studentId', '=', studentId),
  ['healthVisits.date', 'healthVisits.id'],
);

export const healthHandlers: HandlersFor<typeof healthEndpoints> = {
  listHealthVisits: ({ db, input }) => healthVisitsOf(db, input.studentId, input),

  addHealthVisit: ({ caller, student, input, write }) =>
    write(async (work) => {
      refuseFutureInstant(work, 'date', input.date);
      const visit = { id: newId(), ...input, staffId: caller.id };
      await work.db.insertInto('healthVisits').values(visit).execute();
      await recordChanges(work, 'health', { ...visit, verb: 'added', facts: factsOf.health(visit) });
      await noticeAbout(work, student, 'health', 'clinic_visit');
      return visit;
    }),

  correctHealthVisit: ({ caller, input, write }) =>
    write(async (work) => {
      refuseFutureInstant(work, 'date', input.date);
      await requireOwnRecord(work, caller, 'healthVisits', 'staffId', input);
      const visit = await work.db
        .updateTable('healthVisits')
        .set(input)
        .where('id', '=', input.id)
        .returningAll()
        .executeTakeFirstOrThrow();
      await recordChanges(work, 'health', { ...visit, verb: 'corrected', facts: factsOf.health(visit) });
    }),

  removeHealthVisit: ({ caller, input, write }) =>
    write(async (work) => {
      await requireOwnRecord(work, caller, 'healthVisits', 'staffId', input);
      await work.db.deleteFrom('healthVisits').where('id', '=', input.id).execute();
      await recordChanges(work, 'health', { ...input, verb: 'removed' });
    }),
};
