import type { InputOf, PermitStatus, Student } from '@pesantren/contract';
import type { Row } from '../../platform/db/tables';
import { found, invalidField, Refusal } from '../../platform/errors';
import { newId } from '../../platform/ids';
import type { Work } from '../../platform/work';
import { lockStudents, recordChanges } from '../records/changes';
import { requireEnrolled } from '../records/guards';
import { factsOf } from '../records/timelineFacts';
import { refreshDesks, tellFamilyAndDesk } from './notices';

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

export async function recordPermit(work: Work, verb: string, permit: Row<'permits'>): Promise<void> {
  await recordChanges(work, 'permits', { ...permit, verb, facts: factsOf.permits(permit) });
  await refreshDesks(work, permit.studentId);
}

export async function lockPermit(
  work: Work,
  { studentId, id }: { studentId: string; id: string },
): Promise<Row<'permits'>> {
  await lockStudents(work, [studentId]);
  return found(
    await work.db
      .selectFrom('permits')
      .selectAll()
      .where((eb) => eb.and({ studentId, id }))
      .executeTakeFirst(),
  );
}

async function checkPeriod({ db, now }: Work, { id, studentId, from, to }: Row<'permits'>): Promise<void> {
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
  work: Work,
  student: Student,
  request: InputOf<'requestPermit'>,
): Promise<Row<'permits'>> {
  requireEnrolled(student);
  const permit = {
    id: newId(),
    ...request,
    ...untouchedPermit,
    requestedBy: found(work.actorId),
    requestedAt: work.now,
  };
  await lockStudents(work, [student.id]);
  await checkPeriod(work, permit);
  await work.db.insertInto('permits').values(permit).execute();
  await recordPermit(work, 'added', permit);
  await tellFamilyAndDesk(work, student, 'permit_requested');
  return permit;
}

export async function correctPermit(work: Work, correction: InputOf<'correctPermit'>): Promise<void> {
  const stored = await lockPermit(work, correction);
  if (!openStatuses.includes(stored.status)) throw new Refusal('wrong_status', { status: stored.status });
  // An extended permit can become overdue again.
  const permit = { ...stored, ...correction, overdueNotifiedAt: null };
  await checkPeriod(work, permit);
  await work.db.updateTable('permits').set(permit).where('id', '=', permit.id).execute();
  await recordPermit(work, 'corrected', permit);
}
