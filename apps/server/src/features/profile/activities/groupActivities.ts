import type { Handlers } from '../../../access/handlers';
import { isAdmin } from '../../../access/caller';
import { onDay } from '../../../access/teaching';
import { inBatches } from '../../../platform/db/batches';
import { mapPage, readPage, wholeList } from '../../../platform/db/paging';
import { readMembers, selectMembers, selectStays } from '../../students/members';

export const listParticipants: Handlers['listParticipants'] = async (call) =>
  wholeList((await readMembers(call, call.input, 'writeActivities')).students);

const sharedColumns = ['date', 'title', 'note', 'recordedBy'] as const;

/** Each student has a record of their own. Those that say the same are one activity to the teacher. */
export const listGroupActivities: Handlers['listGroupActivities'] = async (call) => {
  const { db, caller, input, today } = call;
  const members = selectMembers(call, input, 'writeActivities');
  const distinct = members
    .innerJoin('activities', 'activities.studentId', 'students.id')
    .select(sharedColumns)
    .select((eb) => eb.fn.min<string>('activities.id').as('id'))
    .groupBy(sharedColumns);
  const page = await readPage(db.selectFrom(distinct.as('shared')).selectAll(), ['date', 'id'], input);
  const onPage = await inBatches([...new Set(page.items.map(({ date }) => date))], (dates) =>
    db
      .selectFrom('students')
      .innerJoin('activities', 'activities.studentId', 'students.id')
      .select([...sharedColumns, 'activities.id', 'name as studentName'])
      .where('students.id', 'in', selectStays(call, input, onDay(today)).select('m.studentId'))
      // A correction must reach a participant who has moved on too.
      .$if(!isAdmin(caller), (all) =>
        all.where((eb) =>
          eb('recordedBy', '=', caller.id).or('students.id', 'in', members.select('students.id')),
        ),
      )
      .where('date', 'in', dates)
      .orderBy('name')
      .execute(),
  );
  return mapPage(page, (activity) => ({
    ...activity,
    records: onPage.filter((record) => sharedColumns.every((column) => record[column] === activity[column])),
  }));
};
