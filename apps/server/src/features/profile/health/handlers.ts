import { healthEndpoints, type InputOf, schoolDate } from '@pesantren/contract';
import type { HandlersFor } from '../../../access/handlers';
import { invalidField } from '../../../platform/errors';
import { newId } from '../../../platform/ids';
import { type Transaction } from '../../../platform/transaction';
import { noticeAbout } from '../../notices/send';
import { lockStudents, recordChanges } from '../../students/records/changes';
import { refuseFutureInstant, requireOwnRecord } from '../../students/records/guards';
import { factsOf } from '../../students/records/timelineFacts';
import { refreshSpells } from '../attendance/spells/refresh';
import { listClinicVisits } from './clinic';
import { healthVisitsOf } from './queries';

function outcomeOf(
  { school }: Transaction,
  { date, outcome = 'back', until }: Pick<InputOf<'addHealthVisit'>, 'date' | 'outcome' | 'until'>,
) {
  const day = schoolDate(date, school.timeZone);
  if (outcome !== 'back' && until && until < day) throw invalidField('until', 'before_start');
  return { outcome, until: outcome === 'back' ? null : (until ?? day) };
}

export const healthHandlers: HandlersFor<typeof healthEndpoints> = {
  listHealthVisits: ({ db, input }) => healthVisitsOf(db, input.studentId, input),

  addHealthVisit: ({ caller, student, input, write }) =>
    write(async (tx) => {
      refuseFutureInstant(tx, 'date', input.date);
      const visit = { id: newId(), ...input, ...outcomeOf(tx, input), recoveredAt: null, staffId: caller.id };
      await lockStudents(tx, [student.id]);
      await tx.db.insertInto('healthVisits').values(visit).execute();
      await recordChanges(tx, 'health', { ...visit, verb: 'added', facts: factsOf.health(visit) });
      await refreshSpells(tx, [input.studentId]);
      await noticeAbout(tx, student, 'health', 'clinic_visit');
      return visit;
    }),

  correctHealthVisit: ({ caller, input, write }) =>
    write(async (tx) => {
      refuseFutureInstant(tx, 'date', input.date);
      await requireOwnRecord(tx, caller, 'healthVisits', 'staffId', input);
      const stored = await tx.db
        .selectFrom('healthVisits')
        .select(['outcome', 'until'])
        .where('id', '=', input.id)
        .executeTakeFirstOrThrow();
      const outcome = outcomeOf(tx, { outcome: stored.outcome, until: stored.until ?? undefined, ...input });
      const visit = await tx.db
        .updateTable('healthVisits')
        .set({ ...input, ...outcome })
        .where('id', '=', input.id)
        .returningAll()
        .executeTakeFirstOrThrow();
      await recordChanges(tx, 'health', { ...visit, verb: 'corrected', facts: factsOf.health(visit) });
      await refreshSpells(tx, [input.studentId]);
    }),

  removeHealthVisit: ({ caller, input, write }) =>
    write(async (tx) => {
      await requireOwnRecord(tx, caller, 'healthVisits', 'staffId', input);
      await tx.db.deleteFrom('healthVisits').where('id', '=', input.id).execute();
      await recordChanges(tx, 'health', { ...input, verb: 'removed' });
      await refreshSpells(tx, [input.studentId]);
    }),

  listClinicVisits,
};
