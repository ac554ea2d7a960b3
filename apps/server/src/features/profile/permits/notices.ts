import type { NoticeKind, PermitStage, Role, Student } from '@pesantren/contract';
import { readersOf } from '../../../access/readers';
import type { Row } from '../../../platform/db/tables';
import type { Transaction } from '../../../platform/transaction';
import { noticeAbout, removeNotices, sendNotice } from '../../notices/send';

/** The desk may not open a profile, so its notices lead to the list that holds the permit. */
const deskStageOf = {
  permit_requested: 'waiting',
  permit_overdue: 'overdue',
  permit_late: 'closed',
  left_without_permit: 'closed',
} as const satisfies Partial<Record<NoticeKind, PermitStage>>;

/** In a small school the admins are the desk. */
export async function deskFor(tx: Transaction, studentId: string): Promise<string[]> {
  const holdersOf = async (role: Role) => (await readersOf(tx, [studentId], 'permits', [role]))(studentId);
  const officers = await holdersOf('permits');
  return officers.length ? officers : holdersOf('admin');
}

/** Returns who was told. */
export async function tellFamilyAndDesk(
  tx: Transaction,
  student: Pick<Student, 'id' | 'name'>,
  kind: keyof typeof deskStageOf,
  recordId?: string,
): Promise<string[]> {
  const family = await noticeAbout(tx, student, 'permits', kind, { recordId });
  const desk = (await deskFor(tx, student.id)).filter((id) => id !== tx.actorId && !family.includes(id));
  await sendNotice(tx, desk, {
    kind,
    path: `staff/permits?stage=${deskStageOf[kind]}`,
    about: { student, permission: 'permits' },
    recordId,
  });
  return [...family, ...desk];
}

export async function announceLateness(
  tx: Transaction,
  student: Pick<Student, 'id' | 'name'>,
  permitId: string,
  kind: 'permit_overdue' | 'permit_late',
  recordId?: string,
): Promise<void> {
  const { leaveId } = await tx.db
    .selectFrom('permits')
    .select('leaveId')
    .where('id', '=', permitId)
    .executeTakeFirstOrThrow();
  // Hundreds come back late from a holiday, and the desk has nothing to do about those who are back.
  const told =
    leaveId && kind === 'permit_late'
      ? await noticeAbout(tx, student, 'permits', kind, { recordId })
      : await tellFamilyAndDesk(tx, student, kind, recordId);
  tx.emit(told, 'permit:late', { studentId: student.id, permitId });
}

/** `permit` is as it was before. */
export async function announceCancellation(
  tx: Transaction,
  student: Pick<Student, 'id' | 'name'>,
  permit: Row<'permits'>,
): Promise<void> {
  // A guardian who keeps taking her own requests back leaves the others one notice, the latest.
  const recordId =
    permit.status === 'requested' && permit.requestedBy === tx.actorId
      ? `withdrawn:${student.id}`
      : undefined;
  // The request leaves nobody anything to do.
  if (permit.status === 'requested') await removeNotices(tx, recordId ? [permit.id, recordId] : [permit.id]);
  await noticeAbout(tx, student, 'permits', 'permit_cancelled', { recordId });
}
