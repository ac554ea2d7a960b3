import type { NoticeKind, ProfileSection, Role, Student, StudentPermission } from '@pesantren/contract';
import { readersOf } from '../../access/readers';
import { inBatches, insertMany } from '../../platform/db/batches';
import { newId } from '../../platform/ids';
import type { Transaction } from '../../platform/transaction';

export interface NoticeDraft {
  kind: NoticeKind;
  path: string;
  /** Public words only: never a user's name or a diagnosis. */
  subject?: string;
  about?: { student: Pick<Student, 'id' | 'name'>; permission: StudentPermission };
  /** For `removeNotices`. */
  recordId?: string;
}

/** Stores each notice in its users' inboxes, and shows it at once to those who are connected. */
export async function sendNotices(
  tx: Transaction,
  drafts: readonly (NoticeDraft & { userIds: readonly string[] })[],
): Promise<void> {
  const rows = drafts.flatMap(({ userIds, kind, path, subject = '', about, recordId }) => {
    const notice = { id: newId(), kind, path, subject, createdAt: tx.now, readAt: null };
    const access = { studentId: about?.student.id ?? null, permission: about?.permission ?? null };
    tx.emit(userIds, 'notice:new', { ...notice, studentName: about?.student.name ?? null });
    return userIds.map((userId) => ({ ...notice, ...access, userId, recordId: recordId ?? null }));
  });
  await insertMany(tx.db, 'notices', rows);
}

export const sendNotice = (tx: Transaction, userIds: readonly string[], draft: NoticeDraft): Promise<void> =>
  sendNotices(tx, [{ ...draft, userIds }]);

/** Tells those of `roles` who may read the section, except whoever acted. Returns who was told. */
export async function noticeAbout(
  tx: Transaction,
  student: Pick<Student, 'id' | 'name'>,
  section: ProfileSection,
  kind: NoticeKind,
  { roles = ['guardian'], recordId }: { roles?: readonly Role[]; recordId?: string } = {},
): Promise<string[]> {
  const readers = await readersOf(tx, [student.id], section, roles);
  const userIds = readers(student.id).filter((id) => id !== tx.actorId);
  await sendNotice(tx, userIds, {
    kind,
    path: `students/${student.id}/${section}`,
    about: { student, permission: section },
    recordId,
  });
  return userIds;
}

const selectAbout = ({ db }: Transaction, recordId: string) =>
  db.selectFrom('notices').select('id').where('recordId', '=', recordId);

export const hasNotices = async (tx: Transaction, recordId: string): Promise<boolean> =>
  Boolean(await selectAbout(tx, recordId).executeTakeFirst());

export const hasReadNotices = async (tx: Transaction, recordId: string): Promise<boolean> =>
  Boolean(await selectAbout(tx, recordId).where('readAt', 'is not', null).executeTakeFirst());

/** Takes the notices about these records out of every inbox. */
export async function removeNotices(tx: Transaction, recordIds: readonly string[]): Promise<void> {
  const removed = await inBatches(recordIds, (ids) =>
    tx.db.deleteFrom('notices').where('recordId', 'in', ids).returning('userId').execute(),
  );
  tx.emit([...new Set(removed.map(({ userId }) => userId))], 'data:changed', { topic: 'notices' });
}
