import { canMovePermit, type PermitMove, type Student } from '@pesantren/contract';
import type { Row } from '../../../platform/db/tables';
import { Refusal } from '../../../platform/errors';
import type { Transaction } from '../../../platform/transaction';
import { noticeAbout, removeNotices } from '../../notices/send';
import { requireEnrolled } from '../../students/records/guards';
import { lockPermit, recordPermit } from './requests';

type PermitRow = Row<'permits'>;

interface MoveRule {
  /** The fields that the move sets. It may refuse. */
  apply(tx: Transaction, permit: PermitRow, note: string): Partial<PermitRow> | Promise<Partial<PermitRow>>;
}

const moveRules: Record<PermitMove, MoveRule> = {
  approve: {
    apply({ now, actorId }, permit) {
      if (permit.to <= now) throw new Refusal('permit_not_current');
      return { status: 'approved', approvedBy: actorId, decidedAt: now };
    },
  },
  reject: { apply: ({ now }, _permit, note) => ({ status: 'rejected', decidedAt: now, decisionNote: note }) },
  cancel: { apply: ({ now }) => ({ status: 'cancelled', cancelledAt: now }) },
};

export async function movePermit(
  tx: Transaction,
  student: Student,
  id: string,
  move: PermitMove,
  note = '',
): Promise<PermitRow> {
  const before = await lockPermit(tx, { studentId: student.id, id });
  if (!canMovePermit(before.status, move)) throw new Refusal('wrong_status', { status: before.status });
  if (move === 'approve') requireEnrolled(student);
  const { apply } = moveRules[move];
  const changes = await apply(tx, before, note);
  const permit = { ...before, ...changes };
  await tx.db.updateTable('permits').set(changes).where('id', '=', id).execute();
  await recordPermit(tx, permit.status, permit);

  // A request that was taken back leaves nobody anything to do.
  if (move === 'cancel' && before.status === 'requested') await removeNotices(tx, [id]);
  if (permit.status === 'approved' || permit.status === 'rejected')
    await noticeAbout(tx, student, 'permits', `permit_${permit.status}`);
  return permit;
}
