import { canMovePermit, type PermitMove, schoolDate, type Student } from '@pesantren/contract';
import type { Row } from '../../../platform/db/tables';
import { found, Refusal } from '../../../platform/errors';
import { newId } from '../../../platform/ids';
import type { Transaction } from '../../../platform/transaction';
import { noticeAbout, removeNotices } from '../../notices/send';
import { requireEnrolled } from '../../students/records/guards';
import { announceLateness } from './notices';
import { permitOutOn } from './queries';
import { lockPermit, recordPermit } from './requests';

type PermitRow = Row<'permits'>;

interface MoveRule {
  /** The fields that the move sets. It may refuse. */
  apply(tx: Transaction, permit: PermitRow, note: string): Partial<PermitRow> | Promise<Partial<PermitRow>>;
  gate?: 'in' | 'out';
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
  checkOut: {
    gate: 'out',
    async apply({ db, now, today, school }, permit) {
      // A parent may arrive early on the day, but not days ahead or after the deadline.
      if (today < schoolDate(permit.from, school.timeZone) || now > permit.to)
        throw new Refusal('permit_not_current');
      if (await permitOutOn(db, permit.studentId)) throw new Refusal('already_out');
      return { status: 'out', leftAt: now };
    },
  },
  checkIn: {
    gate: 'in',
    apply: ({ now }, permit) => ({ status: now > permit.to ? 'late' : 'returned', returnedAt: now }),
  },
};

export async function movePermit(
  tx: Transaction,
  student: Student,
  id: string,
  move: PermitMove,
  note = '',
): Promise<PermitRow> {
  const before = await lockPermit(tx, { studentId: student.id, id });
  if (!canMovePermit(before.status, move)) {
    const lacksApproval = move === 'checkOut' && !before.leftAt;
    throw new Refusal(lacksApproval ? 'permit_not_approved' : 'wrong_status', { status: before.status });
  }
  if (move === 'approve' || move === 'checkOut') requireEnrolled(student);
  const { apply, gate } = moveRules[move];
  const changes = await apply(tx, before, note);
  const permit = { ...before, ...changes };
  await tx.db.updateTable('permits').set(changes).where('id', '=', id).execute();
  if (gate) {
    await tx.db
      .insertInto('securityLogs')
      .values({
        id: newId(),
        studentId: student.id,
        permitId: id,
        direction: gate,
        at: tx.now,
        note: '',
        recordedBy: found(tx.actorId),
      })
      .execute();
  }
  await recordPermit(tx, permit.status, permit);

  // A request that was taken back leaves nobody anything to do.
  if (move === 'cancel' && before.status === 'requested') await removeNotices(tx, [id]);
  if (permit.status === 'late') await announceLateness(tx, student, id, 'permit_late');
  if (permit.status === 'approved' || permit.status === 'rejected')
    await noticeAbout(tx, student, 'permits', `permit_${permit.status}`);
  return permit;
}
