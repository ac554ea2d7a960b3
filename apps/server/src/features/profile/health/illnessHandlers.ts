import { illnessEndpoints, illnessOn, type InputOf, latestEntryOf, stagesOf } from '@pesantren/contract';
import type { Caller } from '../../../access/caller';
import type { HandlersFor } from '../../../access/handlers';
import { invalidField, Refusal } from '../../../platform/errors';
import { newId } from '../../../platform/ids';
import type { Transaction } from '../../../platform/transaction';
import { removeNotices } from '../../notices/send';
import { lockStudents } from '../../students/records/changes';
import { refuseFutureInstant, requireOwnRecord } from '../../students/records/guards';
import { checkDates, recordIllness, recoveryId, tellFamily } from './changes';
import { listOpenCases } from './clinic';
import { readIllness, type StoredIllness } from './queries';

async function lockIllness(tx: Transaction, { studentId, visitId }: InputOf<'undoRecovery'>) {
  await lockStudents(tx, [studentId]);
  return readIllness(tx.db, studentId, visitId);
}

async function requireOwnFollowUp(tx: Transaction, caller: Caller, key: InputOf<'removeFollowUp'>) {
  await requireOwnRecord(tx, caller, 'healthFollowUps', 'staffId', key);
  return tx.db.selectFrom('healthFollowUps').selectAll().where('id', '=', key.id).executeTakeFirstOrThrow();
}

function checkedFollowUp(
  tx: Transaction,
  illness: StoredIllness,
  id: string,
  { date, note, outcome, until }: Omit<InputOf<'addFollowUp'>, 'visitId'>,
) {
  const fields = {
    id,
    date,
    note,
    outcome: outcome ?? null,
    until: outcome === 'back' ? null : (until ?? null),
  };
  checkDates(tx, fields);
  if (date < illness.date) throw invalidField('date', 'before_start');
  if (illness.recoveredAt && date > illness.recoveredAt) throw new Refusal('already_recovered');
  const followUps = illness.followUps.filter((other) => other.id !== id && other.date <= date);
  if (until && !outcome && stagesOf({ ...illness, followUps }, tx.school.timeZone).latest.outcome === 'back')
    throw invalidField('outcome', 'required');
  return fields;
}

const setRecovery = ({ db }: Transaction, visitId: string, recoveredAt: string | null) =>
  db.updateTable('healthVisits').set({ recoveredAt }).where('id', '=', visitId).execute();

export const illnessHandlers: HandlersFor<typeof illnessEndpoints> = {
  getIllness: ({ db, input }) => readIllness(db, input.studentId, input.id),

  listOpenCases,

  addFollowUp: ({ caller, input, write }) =>
    write(async (tx) => {
      const { studentId, visitId } = input;
      const followUp = checkedFollowUp(tx, await lockIllness(tx, input), newId(), input);
      await tx.db
        .insertInto('healthFollowUps')
        .values({ ...followUp, studentId, visitId, staffId: caller.id })
        .execute();
      const illness = await recordIllness(tx, studentId, visitId, 'followed_up');
      await tellFamily(tx, illness, followUp.id, 'clinic_follow_up');
      return { id: followUp.id };
    }),

  correctFollowUp: ({ caller, input, write }) =>
    write(async (tx) => {
      const { id, studentId, visitId, outcome } = await requireOwnFollowUp(tx, caller, input);
      const followUp = checkedFollowUp(tx, await readIllness(tx.db, studentId, visitId), id, input);
      await tx.db.updateTable('healthFollowUps').set(followUp).where('id', '=', id).execute();
      const illness = await recordIllness(tx, studentId, visitId, 'follow_up_corrected');
      if (followUp.outcome !== outcome) await tellFamily(tx, illness, id, 'clinic_follow_up');
    }),

  removeFollowUp: ({ caller, input, write }) =>
    write(async (tx) => {
      const { id, studentId, visitId } = await requireOwnFollowUp(tx, caller, input);
      await tx.db.deleteFrom('healthFollowUps').where('id', '=', id).execute();
      await removeNotices(tx, [id]);
      await recordIllness(tx, studentId, visitId, 'follow_up_removed');
    }),

  recordRecovery: ({ input, write }) =>
    write(async (tx) => {
      const { studentId, visitId } = input;
      const stored = await lockIllness(tx, input);
      if (stored.recoveredAt) return;
      if (!illnessOn(tx.today, stored, tx.school.timeZone).isOpen) throw new Refusal('wrong_status');
      // The last entry may come from a phone whose clock runs a little ahead.
      const lastSeenAt = latestEntryOf(stored).at;
      const { recoveredAt = lastSeenAt > tx.now ? lastSeenAt : tx.now } = input;
      refuseFutureInstant(tx, 'recoveredAt', recoveredAt);
      if (recoveredAt < lastSeenAt) throw invalidField('recoveredAt', 'before_last_entry');
      await setRecovery(tx, visitId, recoveredAt);
      const illness = await recordIllness(tx, studentId, visitId, 'recovered');
      await tellFamily(tx, illness, recoveryId(visitId), 'clinic_recovered');
    }),

  undoRecovery: ({ input, write }) =>
    write(async (tx) => {
      const { studentId, visitId } = input;
      if (!(await lockIllness(tx, input)).recoveredAt) return;
      await setRecovery(tx, visitId, null);
      const illness = await recordIllness(tx, studentId, visitId, 'recovery_undone');
      // The family may have read the good news already.
      await tellFamily(tx, illness, recoveryId(visitId), 'clinic_recovery_undone');
    }),
};
