import type { InputOf, PermitStatus, Student } from '@pesantren/contract';
import type { Row } from '../../../platform/db/tables';
import { found, invalidField, Refusal } from '../../../platform/errors';
import { newId } from '../../../platform/ids';
import type { Transaction } from '../../../platform/transaction';
import { lockStudents, recordChanges } from '../../students/records/changes';
import { requireEnrolled } from '../../students/records/guards';
import { factsOf } from '../../students/records/timelineFacts';
import { settlePassings } from './gate/settle';
import { tellFamilyAndDesk } from './notices';

const openStatuses: readonly PermitStatus[] = ['requested', 'approved', 'out'];

export const untouchedPermit = {
  status: 'requested',
  approvedBy: null,
  decidedAt: null,
  decisionNote: '',
  cancelledAt: null,
  leftAt: null,
  returnedAt: null,
  overdueNotifiedAt: null,
} as const;

export async function recordPermit(tx: Transaction, verb: string, permit: Row<'permits'>): Promise<void> {
  await recordChanges(tx, 'permits', { ...permit, verb, facts: factsOf.permits(permit) });
  await settlePassings(tx, [permit.studentId]);
}

export async function lockPermit(
  tx: Transaction,
  { studentId, id }: { studentId: string; id: string },
): Promise<Row<'permits'>> {
  await lockStudents(tx, [studentId]);
  return found(
    await tx.db
      .selectFrom('permits')
      .selectAll()
      .where((eb) => eb.and({ studentId, id }))
      .executeTakeFirst(),
  );
}

async function checkPeriod(
  { db, now }: Transaction,
  { id, studentId, from, to }: Row<'permits'>,
): Promise<void> {
  if (to <= now) throw invalidField('to', 'in_past');
  const overlapping = await db
    .selectFrom('permits')
    .select(['from', 'to'])
    .where('studentId', '=', studentId)
    .where('id', '<>', id)
    .where('status', 'in', openStatuses)
    .where('from', '<', to)
    .where('to', '>', from)
    .executeTakeFirst();
  if (overlapping) throw new Refusal('permit_overlaps', overlapping);
}

export async function requestPermit(
  tx: Transaction,
  student: Student,
  request: InputOf<'requestPermit'>,
): Promise<Row<'permits'>> {
  requireEnrolled(student);
  const permit = {
    id: newId(),
    ...request,
    ...untouchedPermit,
    requestedBy: found(tx.actorId),
    requestedAt: tx.now,
  };
  await lockStudents(tx, [student.id]);
  await checkPeriod(tx, permit);
  await tx.db.insertInto('permits').values(permit).execute();
  await recordPermit(tx, 'added', permit);
  await tellFamilyAndDesk(tx, student, 'permit_requested', permit.id);
  return permit;
}

export async function correctPermit(tx: Transaction, correction: InputOf<'correctPermit'>): Promise<void> {
  const stored = await lockPermit(tx, correction);
  if (!openStatuses.includes(stored.status)) throw new Refusal('wrong_status', { status: stored.status });
  // An extended permit can become overdue again.
  const permit = { ...stored, ...correction, overdueNotifiedAt: null };
  await checkPeriod(tx, permit);
  await tx.db.updateTable('permits').set(permit).where('id', '=', permit.id).execute();
  await recordPermit(tx, 'corrected', permit);
}
