import { groupKinds, staffRoles, studentEndpoints } from '@pesantren/contract';
import type { HandlersFor } from '../../access/handlers';
import { permittedStudents, studentColumns } from '../../access/students';
import { readPage, wholeList } from '../../platform/db/paging';
import { listGroups } from './members';
import { leftInYear, matchesStudent, ownStudents } from './queries';

export const studentHandlers: HandlersFor<typeof studentEndpoints> = {
  listOwnStudents: async ({ db, caller }) => wholeList(await ownStudents(db, caller)),

  searchDirectory(call) {
    const { input } = call;
    let query = call.db
      .selectFrom('students')
      .select(studentColumns)
      .where(permittedStudents(call, 'directory', staffRoles));
    for (const column of [...groupKinds, 'status'] as const) {
      const wanted = input[column];
      if (wanted) query = query.where(column, '=', wanted);
    }
    if (input.leftIn) query = query.where(leftInYear(call, input.leftIn));
    if (input.search) query = query.where(matchesStudent(input.search));
    return readPage(query, ['name', 'id'], input, 'asc');
  },

  listGroups: async (call) => wholeList(await listGroups(call, call.input)),
};
