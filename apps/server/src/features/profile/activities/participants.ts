import { isAdmin } from '../../../access/caller';
import { viewStudents, type Viewer } from '../../../access/students';
import { inBatches, insertMany } from '../../../platform/db/batches';
import { lock } from '../../../platform/db/lock';
import type { Row } from '../../../platform/db/tables';
import { found, Refusal } from '../../../platform/errors';
import { newId } from '../../../platform/ids';
import type { Transaction } from '../../../platform/transaction';
import { recordChanges } from '../../students/records/changes';
import { factsOf } from '../../students/records/timelineFacts';

type Participant = Row<'participants'>;

export interface WholeActivity {
  activity: Row<'activities'>;
  participants: Participant[];
}

/** An activity that the caller may change. One whose participants she may not see is not found. */
export async function requireOwnActivity(viewer: Viewer, id: string): Promise<WholeActivity> {
  const { db, caller } = viewer;
  const activity = found(
    await db.selectFrom('activities').selectAll().where('id', '=', id).executeTakeFirst(),
  );
  const participants = await db.selectFrom('participants').selectAll().where('activityId', '=', id).execute();
  if (activity.recordedBy === caller.id || isAdmin(caller)) return { activity, participants };
  const seen = await viewStudents(viewer, studentIdsOf(participants));
  throw new Refusal(seen.size ? 'not_author' : 'not_found');
}

/** Every change of an activity starts here, so that two of them take turns. */
export async function lockOwnActivity(
  tx: Transaction,
  caller: Viewer['caller'],
  id: string,
): Promise<WholeActivity> {
  await lock(tx, { table: 'activities', ids: [id] });
  return requireOwnActivity({ ...tx, caller }, id);
}

/** The activities that these students' records belong to. */
export async function lockActivitiesOf(
  tx: Transaction,
  caller: Viewer['caller'],
  recordIds: readonly string[],
): Promise<WholeActivity[]> {
  const records = await tx.db
    .selectFrom('participants')
    .select('activityId')
    .where('id', 'in', recordIds)
    .execute();
  if (records.length < new Set(recordIds).size) throw new Refusal('not_found');
  const locked = [];
  for (const id of [...new Set(records.map(({ activityId }) => activityId))].sort())
    locked.push(await lockOwnActivity(tx, caller, id));
  return locked;
}

export const studentIdsOf = (participants: readonly Participant[]) =>
  participants.map(({ studentId }) => studentId);

export const participantsIn = (
  { id: activityId, date, isAchievement }: Row<'activities'>,
  studentIds: readonly string[],
): Participant[] =>
  studentIds.map((studentId) => ({ id: newId(), activityId, studentId, date, isAchievement }));

export const recordActivity = (tx: Transaction, verb: string, { activity, participants }: WholeActivity) =>
  recordChanges(
    tx,
    'activities',
    participants.map(({ id, studentId }) => ({
      id,
      studentId,
      verb,
      facts: verb === 'removed' ? undefined : factsOf.activities(activity),
    })),
  );

export async function addParticipants(tx: Transaction, joining: WholeActivity): Promise<void> {
  await insertMany(tx.db, 'participants', joining.participants);
  await recordActivity(tx, 'added', joining);
}

/** An activity goes with its last participant, and its photos with it. */
export async function removeParticipants(tx: Transaction, leaving: WholeActivity): Promise<void> {
  const { db } = tx;
  const { id } = leaving.activity;
  await inBatches(
    leaving.participants.map((participant) => participant.id),
    (ids) => db.deleteFrom('participants').where('id', 'in', ids).execute(),
  );
  await db
    .deleteFrom('activities')
    .where('id', '=', id)
    .where(({ not, exists }) =>
      not(exists(db.selectFrom('participants').select('id').where('activityId', '=', id))),
    )
    .execute();
  await recordActivity(tx, 'removed', leaving);
}
