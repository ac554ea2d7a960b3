import { type groupEndpoints, type InputOf, isEnrolled } from '@pesantren/contract';
import type { HandlersFor } from '../../access/handlers';
import { studentColumns } from '../../access/students';
import { inBatches } from '../../platform/db/batches';
import { readPage, wholeList } from '../../platform/db/paging';
import { found, Refusal } from '../../platform/errors';
import type { Transaction } from '../../platform/transaction';
import { lockRoster, recordRosterChanges } from './changes';
import { readLeads } from './history/assignments';
import { placeStudents } from './history/placement';
import { renameGroup } from './history/rename';
import { listGroups, selectMembers } from './members';

async function moveStudents(tx: Transaction, { studentIds, kind, name, from }: InputOf<'moveStudents'>) {
  await lockRoster(tx);
  const students = await inBatches(studentIds, (ids) =>
    tx.db.selectFrom('students').select(['id', 'status', kind]).where('id', 'in', ids).execute(),
  );
  const byId = new Map(students.map((student) => [student.id, student]));
  for (const id of studentIds) {
    const student = found(byId.get(id));
    if (!isEnrolled(student) && student.status !== 'incoming') throw new Refusal('student_not_enrolled');
  }
  const moved = await placeStudents(
    tx,
    [...byId.keys()].map((studentId) => ({ studentId, [kind]: name, from })),
  );
  await recordRosterChanges(
    tx,
    moved.map((studentId) => ({
      action: 'student.changed',
      studentId,
      detail: { fields: [kind], from: byId.get(studentId)?.[kind], to: name, date: from },
    })),
  );
  return { students: moved.length };
}

export const groupHandlers: HandlersFor<typeof groupEndpoints> = {
  async listGroupsWithLeads(call) {
    const leads = await readLeads(call);
    return wholeList(
      (await listGroups(call, {})).map((group) => ({
        ...group,
        leads: leads.filter(({ groupId }) => groupId === group.id).map(({ name }) => name),
      })),
    );
  },

  listGroupMembers: (call) =>
    readPage(
      selectMembers(call, call.input, 'directory').select(studentColumns),
      ['name', 'id'],
      call.input,
      'asc',
    ),

  renameGroup: ({ input, write }) =>
    write(async (tx) => ({ students: await renameGroup(tx, input, input.to) })),

  moveStudents: ({ input, write }) => write((tx) => moveStudents(tx, input)),
};
