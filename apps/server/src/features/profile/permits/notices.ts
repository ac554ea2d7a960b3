import type { NoticeKind, PermitStage, Role, Student } from '@pesantren/contract';
import { readersOf } from '../../../access/readers';
import type { Transaction } from '../../../platform/transaction';
import { noticeAbout, sendNotice } from '../../notices/send';

/** The desk may not open a profile, so its notices lead to the list that holds the permit. */
const deskStageOf = {
  permit_requested: 'waiting',
  permit_overdue: 'overdue',
  permit_late: 'closed',
  left_without_permit: 'closed',
} as const satisfies Partial<Record<NoticeKind, PermitStage>>;

/** Returns who was told. */
export async function tellFamilyAndDesk(
  tx: Transaction,
  student: Pick<Student, 'id' | 'name'>,
  kind: keyof typeof deskStageOf,
  recordId?: string,
): Promise<string[]> {
  const family = await noticeAbout(tx, student, 'permits', kind, { recordId });
  const holdersOf = async (role: Role) => (await readersOf(tx, [student.id], 'permits', [role]))(student.id);
  const officers = await holdersOf('permits');
  // In a small school the admins are the desk.
  const desk = (officers.length ? officers : await holdersOf('admin')).filter(
    (id) => id !== tx.actorId && !family.includes(id),
  );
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
  tx.emit(await tellFamilyAndDesk(tx, student, kind, recordId), 'permit:late', {
    studentId: student.id,
    permitId,
  });
}
