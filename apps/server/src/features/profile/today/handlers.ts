import type { todayEndpoints } from '@pesantren/contract';
import type { HandlersFor } from '../../../access/handlers';
import { mapPage, readPage, wholeList } from '../../../platform/db/paging';
import { found } from '../../../platform/errors';
import { countOpenRolls, openRolls } from './rolls';
import { boardEntries } from './students';

export const todayHandlers: HandlersFor<typeof todayEndpoints> = {
  async getToday(call) {
    const counts = { absent: 0, sick: 0, out: 0, overdue: 0, absentEarlier: 0 };
    for (const { category } of await boardEntries(call)) counts[category]++;
    return { date: call.today, ...counts, openRolls: await countOpenRolls(call) };
  },

  async listToday(call) {
    const entries = (await boardEntries(call)).filter(({ category }) => category === call.input.category);
    const byId = new Map(entries.map((entry) => [entry.studentId, entry]));
    const students = call.db
      .selectFrom('students')
      .select(['id', 'name', 'class'])
      // PostgreSQL takes no empty list.
      .where('id', 'in', ['', ...byId.keys()]);
    return mapPage(await readPage(students, ['class', 'name', 'id'], call.input, 'asc'), (student) => ({
      ...found(byId.get(student.id)),
      studentName: student.name,
      studentClass: student.class,
    }));
  },

  listOpenRolls: async (call) => wholeList(await openRolls(call)),
};
