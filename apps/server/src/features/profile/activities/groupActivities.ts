import type { Handlers } from '../../../access/handlers';
import { inBatches } from '../../../platform/db/batches';
import { mapPage, readPage, wholeList } from '../../../platform/db/paging';
import { readMembers, selectMembers } from '../../students/members';

export const listParticipants: Handlers['listParticipants'] = async (call) =>
  wholeList((await readMembers(call, call.input, 'writeActivities')).students);

const sharedColumns = ['date', 'title', 'note', 'recordedBy'] as const;

/** Each student has a record of their own. Those that say the same are one activity to the teacher. */
export const listGroupActivities: Handlers['listGroupActivities'] = async (call) => {
  const records = selectMembers(call, call.input, 'writeActivities')
    .innerJoin('activities', 'activities.studentId', 'students.id')
    .select(sharedColumns);
  const distinct = records.select((eb) => eb.fn.min<string>('activities.id').as('id')).groupBy(sharedColumns);
  const page = await readPage(
    call.db.selectFrom(distinct.as('shared')).selectAll(),
    ['date', 'id'],
    call.input,
  );
  const onPage = await inBatches([...new Set(page.items.map(({ date }) => date))], (dates) =>
    records
      .select(['activities.id', 'name as studentName'])
      .where('date', 'in', dates)
      .orderBy('name')
      .execute(),
  );
  return mapPage(page, (activity) => ({
    ...activity,
    records: onPage.filter((record) => sharedColumns.every((column) => record[column] === activity[column])),
  }));
};
