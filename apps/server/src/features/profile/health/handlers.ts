import { healthEndpoints } from '@pesantren/contract';
import type { HandlersFor } from '../../../access/handlers';
import { newId } from '../../../platform/ids';
import { noticeAbout } from '../../notices/send';
import { recordChanges } from '../../students/records/changes';
import { refuseFutureInstant, requireOwnRecord } from '../../students/records/guards';
import { factsOf } from '../../students/records/timelineFacts';
import { listClinicVisits } from './clinic';
import { healthVisitsOf } from './queries';

export const healthHandlers: HandlersFor<typeof healthEndpoints> = {
  listHealthVisits: ({ db, input }) => healthVisitsOf(db, input.studentId, input),

  addHealthVisit: ({ caller, student, input, write }) =>
    write(async (tx) => {
      refuseFutureInstant(tx, 'date', input.date);
      const visit = { id: newId(), ...input, staffId: caller.id };
      await tx.db.insertInto('healthVisits').values(visit).execute();
      await recordChanges(tx, 'health', { ...visit, verb: 'added', facts: factsOf.health(visit) });
      await noticeAbout(tx, student, 'health', 'clinic_visit');
      return visit;
    }),

  correctHealthVisit: ({ caller, input, write }) =>
    write(async (tx) => {
      refuseFutureInstant(tx, 'date', input.date);
      await requireOwnRecord(tx, caller, 'healthVisits', 'staffId', input);
      const visit = await tx.db
        .updateTable('healthVisits')
        .set(input)
        .where('id', '=', input.id)
        .returningAll()
        .executeTakeFirstOrThrow();
      await recordChanges(tx, 'health', { ...visit, verb: 'corrected', facts: factsOf.health(visit) });
    }),

  removeHealthVisit: ({ caller, input, write }) =>
    write(async (tx) => {
      await requireOwnRecord(tx, caller, 'healthVisits', 'staffId', input);
      await tx.db.deleteFrom('healthVisits').where('id', '=', input.id).execute();
      await recordChanges(tx, 'health', { ...input, verb: 'removed' });
    }),

  listClinicVisits,
};
