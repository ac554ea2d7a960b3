import type { NoticeKind, Student } from '@pesantren/contract';
import { readersOf } from '../../../../access/readers';
import { found } from '../../../../platform/errors';
import { groupBy } from '../../../../platform/groupBy';
import type { Transaction } from '../../../../platform/transaction';
import { sendNotice, sendNotices } from '../../../notices/send';
import { deskFor } from '../notices';
import { requireLeave } from './queries';

type Named = Pick<Student, 'id' | 'name'>;

const guardiansOf = (tx: Transaction, students: readonly Named[]) =>
  readersOf(
    tx,
    students.map(({ id }) => id),
    'permits',
    ['guardian'],
  );

const pathTo = ({ id }: Named) => `students/${id}/permits`;

/** One notice for each guardian. It names the child unless it is about several of hers. */
export async function tellFamilies(
  tx: Transaction,
  reason: string,
  news: readonly { student: Named; kind: NoticeKind }[],
): Promise<void> {
  const guardians = await guardiansOf(
    tx,
    news.map(({ student }) => student),
  );
  const addressed = news.flatMap((item) => guardians(item.student.id).map((userId) => ({ ...item, userId })));
  const byGuardian = groupBy(addressed, ({ userId }) => userId);
  byGuardian.delete(found(tx.actorId));
  await sendNotices(
    tx,
    [...byGuardian].map(([userId, hers]) => {
      const { student, kind } = found(hers[0]);
      return {
        userIds: [userId],
        kind: hers.every((item) => item.kind === kind) ? kind : 'permit_changed',
        subject: reason,
        path: pathTo(student),
        about: hers.length === 1 ? { student, permission: 'permits' } : undefined,
      };
    }),
  );
}

/** A family must know which child is missing, so only the desk's notices are rolled into one. */
export async function announceLeaveOverdue(
  tx: Transaction,
  leaveId: string,
  overdue: readonly { student: Named; permitId: string }[],
): Promise<void> {
  const students = overdue.map(({ student }) => student);
  const guardians = await guardiansOf(tx, students);
  await sendNotices(
    tx,
    students.map((student) => ({
      userIds: guardians(student.id),
      kind: 'permit_overdue',
      path: pathTo(student),
      about: { student, permission: 'permits' },
    })),
  );
  for (const { student, permitId } of overdue)
    tx.emit(guardians(student.id), 'permit:late', { studentId: student.id, permitId });
  await sendNotice(tx, await deskFor(tx, found(students[0]).id), {
    kind: 'permit_overdue',
    subject: `${(await requireLeave(tx.db, leaveId)).reason} (${overdue.length})`,
    path: 'staff/permits?stage=overdue',
  });
}
