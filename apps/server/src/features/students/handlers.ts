import { enrolledStatuses, groupKinds, staffRoles, studentEndpoints } from '@pesantren/contract';
import type { HandlersFor } from '../../access/handlers';
import { permittedStudents, studentColumns } from '../../access/students';
import { readPage, wholeList } from '../../platform/db/paging';
import { matchesStudent, ownStudents } from './queries';

export const studentHandlers: HandlersFor<typeof studentEndpoints> = {
  listOwnStudents: async ({ db, caller }) => wholeList(await ownStudents(db, caller)),

  searchDirectory(call) {
    const { input } = call;
    let query = call.db
      .selectFrom('students')
      .select(studentColumns)
      .where(permittedStudents(call, 'directory', staffRoles));
    for (const column of ['class', 'halaqah', 'status'] as const) {
      const wanted = input[column];
      if (wanted) query = query.where(column, '=', wanted);
    }
    if (input.search) query = query.where(matchesStudent(input.search));
    return readPage(query, ['name', 'id'], input, 'asc');
  },

  async listGroups({ db, caller, input }) {
    const seesAll = caller.roles.some(
      (role) => role !== 'teacher' && staffRoles.some((staffRole) => staffRole === role),
    );
    const groups = [];
    for (const kind of groupKinds) {
      const assigned = db
        .selectFrom('assignments')
        .select('name')
        .where('userId', '=', caller.id)
        .where('kind', '=', kind);
      const rows = await db
        .selectFrom('students')
        .select((eb) => [eb.ref(kind).as('name'), eb.fn.countAll<number>().as('size')])
        .where(kind, '<>', '')
        .where('status', 'in', enrolledStatuses)
        .$if(input.assignedOnly || !seesAll, (query) => query.where(kind, 'in', assigned))
        .groupBy(kind)
        .orderBy(kind)
        .execute();
      groups.push(...rows.map((row) => ({ kind, ...row })));
    }
    return wholeList(groups);
  },
};
