import { healthEndpoints, type InputOf, schoolDate } from '@pesantren/contract';
import type { HandlersFor } from '../../../access/handlers';
import { invalidField } from '../../../platform/errors';
import { newId } from '../../../platform/ids';
import { type Transaction } from '../../../platform/transaction';
import { removeNotices } from '../../notices/send';
import { lockStudents, recordChanges } from '../../students/records/changes';
import { requireOwnRecord } from '../../students/records/guards';
import { refreshSpells } from '../attendance/spells/refresh';
import { checkDates, recordIllness, recoveryId, tellFamily } from './changes';
import { listClinicVisits } from './clinic';
import { closeCase } from './openCases';
import { healthVisitsOf, readIllness } from './queries';

function checkedOutcome(
  tx: Transaction,
  { date, outcome = 'back', until }: Pick<InputOf<'addHealthVisit'>, 'date' | 'outcome' | 'until'>,
) {
  const lastDay = outcome === 'back' ? null : (until ?? schoolDate(date, tx.school.timeZone));
  checkDates(tx, { date, until: lastDay });
  return { outcome, until: lastDay };
}

export const healthHandlers: HandlersFor<typeof healthEndpoints> = {
  listHealthVisits: ({ db, input }) => healthVisitsOf(db, input.studentId, input),

  addHealthVisit: ({ caller, input, write }) =>
    write(async (tx) => {
      const id = newId();
      const visit = { id, ...input, ...checkedOutcome(tx, input), recoveredAt: null, staffId: caller.id };
      await lockStudents(tx, [input.studentId]);
      await tx.db.insertInto('healthVisits').values(visit).execute();
      await tellFamily(tx, await recordIllness(tx, input.studentId, id, 'added'), id, 'clinic_visit');
      return visit;
    }),

  correctHealthVisit: ({ caller, input, write }) =>
    write(async (tx) => {
      const { studentId, id } = input;
      await requireOwnRecord(tx, caller, 'healthVisits', 'staffId', input);
      const stored = await readIllness(tx.db, studentId, id);
      const outcome = checkedOutcome(tx, {
        outcome: stored.outcome,
        until: stored.until ?? undefined,
        ...input,
      });
      const nextEntry = stored.followUps[0]?.date ?? stored.recoveredAt;
      if (nextEntry && input.date > nextEntry) throw invalidField('date', 'after_next_entry');
      await tx.db
        .updateTable('healthVisits')
        .set({ ...input, ...outcome })
        .where('id', '=', id)
        .execute();
      const illness = await recordIllness(tx, studentId, id, 'corrected');
      if (illness.outcome !== stored.outcome) await tellFamily(tx, illness, id, 'clinic_visit');
    }),

  removeHealthVisit: ({ caller, input, write }) =>
    write(async (tx) => {
      const { studentId, id } = input;
      await requireOwnRecord(tx, caller, 'healthVisits', 'staffId', input);
      const followUps = await tx.db
        .deleteFrom('healthFollowUps')
        .where('visitId', '=', id)
        .returning('id')
        .execute();
      await closeCase(tx, id);
      await tx.db.deleteFrom('healthVisits').where('id', '=', id).execute();
      await removeNotices(tx, [id, recoveryId(id), ...followUps.map((followUp) => followUp.id)]);
      await recordChanges(tx, 'health', { studentId, id, verb: 'removed' });
      await refreshSpells(tx, [studentId]);
    }),

  listClinicVisits,
};
