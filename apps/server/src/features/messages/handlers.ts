import { DAY_MS, instantAt, later, type TextKind, textEndpoints } from '@pesantren/contract';
import type { HandlersFor } from '../../access/handlers';
import { inBatches } from '../../platform/db/batches';
import { mapPage, readPage } from '../../platform/db/paging';

export const textHandlers: HandlersFor<typeof textEndpoints> = {
  async listTexts({ db, input }) {
    let query = db
      .selectFrom('textMessages as m')
      .leftJoin('users', 'users.id', 'm.userId')
      .select(['m.id', 'kind', 'topic', 'm.phone', 'users.name as userName'])
      .select(['status', 'cause', 'httpStatus', 'm.createdAt', 'settledAt']);
    if (input.kind) query = query.where('kind', '=', input.kind);
    if (input.status) query = query.where('status', '=', input.status);
    const page = await readPage(query, ['m.id'], input);
    const students = await inBatches(
      page.items.map(({ id }) => id),
      (ids) =>
        db
          .selectFrom('textMessageStudents')
          .innerJoin('students', 'students.id', 'studentId')
          .select(['messageId', 'name'])
          .where('messageId', 'in', ids)
          .orderBy('name')
          .execute(),
    );
    return mapPage(page, (message) => ({
      ...message,
      studentNames: students.filter(({ messageId }) => messageId === message.id).map(({ name }) => name),
    }));
  },

  getTextTotals: ({ db, now, today, school }) =>
    db
      .selectFrom('textMessages')
      .where((eb) => eb('settledAt', 'is', null).or('settledAt', '>=', later(now, -DAY_MS)))
      .select((eb) => {
        const count = eb.fn.countAll<number>();
        const isToday = eb('settledAt', '>=', instantAt(today, '00:00', school.timeZone));
        const sentToday = (kind: TextKind) =>
          count.filterWhere(eb.and({ kind, status: 'sent' }).and(isToday));
        return [
          sentToday('urgent').as('urgentToday'),
          sentToday('invitation').as('invitationsToday'),
          count.filterWhere(eb('kind', '=', 'urgent').and('cause', 'is not', null)).as('urgentUnsent'),
        ];
      })
      .executeTakeFirstOrThrow(),
};
