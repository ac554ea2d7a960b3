import type { Handlers } from '../../../access/handlers';
import { permittedStudents, type Viewer } from '../../../access/students';
import { inBatches } from '../../../platform/db/batches';
import { mapPage, readPage, wholeList } from '../../../platform/db/paging';
import type { Db } from '../../../platform/db/tables';
import { found } from '../../../platform/errors';
import { readMembers, selectMembers } from '../../students/members';
import { requireOwnActivity } from './participants';
import { activityColumns, activityOf } from './queries';

export const listParticipants: Handlers['listParticipants'] = async (call) =>
  wholeList((await readMembers(call, call.input, 'writeActivities')).students);

const selectShared = (db: Db) => db.selectFrom('activities').select(['id', 'date', ...activityColumns]);

/** An author gets every participant, also one who has moved on. */
const recordsOf = (viewer: Viewer, activityIds: readonly string[]) =>
  inBatches(activityIds, (ids) =>
    viewer.db
      .selectFrom('participants')
      .innerJoin('activities', 'activities.id', 'participants.activityId')
      .innerJoin('students', 'students.id', 'participants.studentId')
      .select(['participants.id', 'activityId', 'studentId', 'name as studentName'])
      .where('activityId', 'in', ids)
      .where((eb) => eb('recordedBy', '=', viewer.caller.id).or(permittedStudents(viewer, 'writeActivities')))
      .orderBy('name')
      .execute(),
  );

export const getActivity: Handlers['getActivity'] = async (call) => {
  const { id } = call.input;
  await requireOwnActivity(call, id);
  const stored = found(await selectShared(call.db).where('id', '=', id).executeTakeFirst());
  return { ...activityOf(stored), records: await recordsOf(call, [id]) };
};

/** The activities that any of the group's students took part in. */
export const listGroupActivities: Handlers['listGroupActivities'] = async (call) => {
  const { db, input } = call;
  const ofMembers = selectMembers(call, input, 'writeActivities')
    .innerJoin('participants', 'participants.studentId', 'students.id')
    .select('activityId');
  const page = await readPage(selectShared(db).where('id', 'in', ofMembers), ['date', 'id'], input);
  const records = await recordsOf(
    call,
    page.items.map(({ id }) => id),
  );
  return mapPage(page, (stored) => ({
    ...activityOf(stored),
    records: records.filter(({ activityId }) => activityId === stored.id),
  }));
};
