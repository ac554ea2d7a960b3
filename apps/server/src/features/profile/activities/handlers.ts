import type { activityEndpoints, InputOf } from '@pesantren/contract';
import { isDeepStrictEqual } from 'node:util';
import type { Caller } from '../../../access/caller';
import type { HandlersFor } from '../../../access/handlers';
import { requireStudents, type Viewer } from '../../../access/students';
import type { Row } from '../../../platform/db/tables';
import { newId } from '../../../platform/ids';
import type { Transaction } from '../../../platform/transaction';
import { lockStudents } from '../../students/records/changes';
import { refuseFutureDate } from '../../students/records/guards';
import { getActivity, listGroupActivities, listParticipants } from './groupActivities';
import {
  addParticipants,
  lockActivitiesOf,
  participantsIn,
  recordActivity,
  removeParticipants,
  studentIdsOf,
  type WholeActivity,
} from './participants';
import { addActivityPhoto, getActivityPhoto, removeActivityPhoto } from './photos';
import { activitiesOf } from './queries';

const requireTaughtSince = (viewer: Viewer, date: string, studentIds: readonly string[]) =>
  requireStudents({ ...viewer, when: { first: date, last: viewer.today } }, studentIds, 'writeActivities');

async function correct(
  tx: Transaction,
  caller: Caller,
  { activity: stored, participants }: WholeActivity,
  input: InputOf<'correctActivity'>,
): Promise<void> {
  const { title, date, note = stored.note, studentIds = studentIdsOf(participants) } = input;
  const isAchievement = (input.isAchievement ?? stored.isAchievement) ? 1 : 0;
  const activity: Row<'activities'> = { ...stored, title, date, note, isAchievement };
  const [before, after] = [new Set(studentIdsOf(participants)), new Set(studentIds)];
  const joining = [...after].filter((id) => !before.has(id));
  await requireTaughtSince({ ...tx, caller }, date, joining);
  await lockStudents(tx, [...before, ...joining]);

  if (!isDeepStrictEqual(activity, { ...stored })) {
    await tx.db
      .updateTable('activities')
      .set({ title, date, note, isAchievement })
      .where('id', '=', stored.id)
      .execute();
    await tx.db
      .updateTable('participants')
      .set({ date, isAchievement })
      .where('activityId', '=', stored.id)
      .execute();
    const staying = participants.filter(({ studentId }) => after.has(studentId));
    await recordActivity(tx, 'corrected', { activity, participants: staying });
  }
  await addParticipants(tx, { activity, participants: participantsIn(activity, joining) });
  const leaving = participants.filter(({ studentId }) => !after.has(studentId));
  await removeParticipants(tx, { activity, participants: leaving });
}

export const activityHandlers: HandlersFor<typeof activityEndpoints> = {
  listActivities: ({ db, input }) => activitiesOf(db, input.studentId, input),

  async addActivity(call) {
    const { studentIds, title, date, note = '', isAchievement } = call.input;
    refuseFutureDate(call, 'date', date);
    await requireTaughtSince(call, date, studentIds);
    const activity: Row<'activities'> = {
      id: newId(),
      title,
      date,
      note,
      isAchievement: isAchievement ? 1 : 0,
      recordedBy: call.caller.id,
    };
    const participants = participantsIn(activity, [...new Set(studentIds)]).map((participant, index) =>
      index ? participant : { ...participant, id: activity.id },
    );
    return call.write(async (tx) => {
      await lockStudents(tx, studentIds);
      await tx.db.insertInto('activities').values(activity).execute();
      await addParticipants(tx, { activity, participants });
      return { ids: participants.map(({ id }) => id) };
    });
  },

  correctActivity: ({ caller, input, write }) =>
    write(async (tx) => {
      refuseFutureDate(tx, 'date', input.date);
      for (const whole of await lockActivitiesOf(tx, caller, input.ids))
        await correct(tx, caller, whole, input);
    }),

  removeActivity: ({ caller, input: { ids }, write }) =>
    write(async (tx) => {
      for (const { activity, participants } of await lockActivitiesOf(tx, caller, ids)) {
        const leaving = participants.filter(({ id }) => ids.includes(id));
        await lockStudents(tx, studentIdsOf(leaving));
        await removeParticipants(tx, { activity, participants: leaving });
      }
    }),

  getActivity,
  addActivityPhoto,
  removeActivityPhoto,
  getActivityPhoto,
  listParticipants,
  listGroupActivities,
};
