import {
  type FeatureKey,
  isFeatureOn,
  isPermitted,
  type Notice,
  noticeEndpoints,
  type NoticeKind,
  type Page,
} from '@pesantren/contract';
import type { HandlersFor } from '../../access/handlers';
import { type Viewer, viewStudents } from '../../access/students';
import { type PageRequest, readPage } from '../../platform/db/paging';
import type { Row } from '../../platform/db/tables';

/** For notices that are about no student. The others follow their permission's feature. */
const featureOfKind: Partial<Record<NoticeKind, FeatureKey>> = {
  announcement: 'news',
  note_shared: 'mentoring',
  bills_issued: 'bills',
  application_decided: 'admission',
  application_removed: 'admission',
  question_asked: 'islamic',
  question_answered: 'islamic',
  answer_changed: 'islamic',
  question_published: 'islamic',
  question_withdrawn: 'islamic',
  // A group leave's notice can be about several students.
  permit_approved: 'permits',
  permit_cancelled: 'permits',
  permit_replaced: 'permits',
  permit_shortened: 'permits',
  permit_extended: 'permits',
  permit_changed: 'permits',
  permit_overdue: 'permits',
};

async function stillVisible(viewer: Viewer, stored: Row<'notices'>[]): Promise<Notice[]> {
  const students = await viewStudents(
    viewer,
    stored.flatMap(({ studentId }) => studentId ?? []),
  );
  return stored.flatMap((notice): Notice[] => {
    if (!isFeatureOn(viewer.flags, featureOfKind[notice.kind], viewer.caller.roles)) return [];
    if (!notice.studentId || !notice.permission) return [{ ...notice, studentName: null }];
    const student = students.get(notice.studentId);
    return student && isPermitted(notice.permission, student.roles, viewer.flags)
      ? [{ ...notice, studentName: student.name }]
      : [];
  });
}

/** Reads on past pages that are wholly hidden, which would look like an empty inbox. */
async function readInbox(viewer: Viewer, request: PageRequest): Promise<Page<Notice>> {
  const query = viewer.db.selectFrom('notices').selectAll().where('userId', '=', viewer.caller.id);
  const { items: stored, nextCursor } = await readPage(query, ['id'], request);
  const items = await stillVisible(viewer, stored);
  return items.length || !nextCursor
    ? { items, nextCursor }
    : readInbox(viewer, { ...request, cursor: nextCursor });
}

export const noticeHandlers: HandlersFor<typeof noticeEndpoints> = {
  listNotices: (call) => readInbox(call, call.input),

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
