import { isPermitted, noticeEndpoints, type Notice } from '@pesantren/contract';
import type { HandlersFor } from '../../access/handlers';
import { viewStudents } from '../../access/students';
import { readPage } from '../../platform/db/paging';

export const noticeHandlers: HandlersFor<typeof noticeEndpoints> = {
  async listNotices(call) {
    const query = call.db.selectFrom('notices').selectAll().where('userId', '=', call.caller.id);
    const { items, nextCursor } = await readPage(query, ['id'], call.input);
    const students = await viewStudents(
      call,
      items.flatMap(({ studentId }) => studentId ?? []),
    );
    return {
      nextCursor,
      items: items.flatMap((notice): Notice[] => {
        if (!notice.studentId || !notice.permission) return [{ ...notice, studentName: null }];
        const student = students.get(notice.studentId);
        return student && isPermitted(notice.permission, student.roles, call.flags)
          ? [{ ...notice, studentName: student.name }]
          : [];
      }),
    };
  },

  async markNoticesRead({ db, caller, input, now }) {
    await db
      .updateTable('notices')
      .set({ readAt: now })
      .where('userId', '=', caller.id)
      .where('readAt', 'is', null)
      .where('createdAt', '<=', input.through)
      .execute();
  },
};
