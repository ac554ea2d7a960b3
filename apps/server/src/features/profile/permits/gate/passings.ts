import { mayLeaveAt, type Passing, type PermitStatus, type Student } from '@pesantren/contract';
import type { Caller } from '../../../../access/caller';
import { requireStudents } from '../../../../access/students';
import { audit } from '../../../../platform/audit';
import { inBatches, insertMany } from '../../../../platform/db/batches';
import { Refusal } from '../../../../platform/errors';
import { newId } from '../../../../platform/ids';
import type { Transaction } from '../../../../platform/transaction';
import { lockStudents } from '../../../students/records/changes';
import { requireEnrolled } from '../../../students/records/guards';
import { permitOutOn } from '../queries';
import { lockPermit } from '../requests';
import {
  atLatestNow,
  auditOf,
  correctEntry,
  newEntry,
  refuseCrossing,
  requireMayChange,
  undoEntry,
} from './entries';
import { settlePassings } from './settle';
import type { Entry } from './trips';

async function checkPassings(tx: Transaction, caller: Caller, passings: readonly Passing[]): Promise<void> {
  const studentsOf = (some: readonly Passing[]) => some.map(({ studentId }) => studentId);
  const unpermitted = passings.filter(({ permitId, direction }) => !permitId && direction === 'out');
  await requireStudents({ ...tx, caller }, studentsOf(passings), 'passGate', true);
  await requireStudents({ ...tx, caller }, studentsOf(unpermitted), 'logGate', true);
  const permits = await inBatches(
    passings.flatMap(({ permitId }) => permitId ?? []),
    (ids) => tx.db.selectFrom('permits').select(['id', 'studentId']).where('id', 'in', ids).execute(),
  );
  const holders = new Map(permits.map(({ id, studentId }) => [id, studentId]));
  for (const { permitId, studentId } of passings)
    if (permitId && holders.get(permitId) !== studentId) throw new Refusal('not_found', { studentId });
}

/** What the gate saw is recorded whatever has become of the permit. Returns how many left on none. */
export async function recordPassings(
  tx: Transaction,
  caller: Caller,
  passings: readonly Passing[],
): Promise<number> {
  const { db } = tx;
  await checkPassings(tx, caller, passings);
  const studentIds = passings.map(({ studentId }) => studentId);
  await lockStudents(tx, studentIds);
  const ids = passings.map(({ id }) => id);
  const readEntries = (wanted: string[]) =>
    inBatches(wanted, (batch) =>
      db.selectFrom('securityLogs').selectAll().where('id', 'in', batch).execute(),
    );
  const stored = new Map((await readEntries(ids)).map((entry) => [entry.id, entry]));
  const undone = await inBatches(ids, (batch) =>
    db.selectFrom('undonePassings').select('id').where('id', 'in', batch).execute(),
  );
  const undoneIds = new Set(undone.map(({ id }) => id));

  const [added, corrected, gone]: [Entry[], Entry[], Entry[]] = [[], [], []];
  for (const { id, studentId, permitId, direction, isUndone, ...times } of passings) {
    if (undoneIds.has(id)) continue;
    const at = atLatestNow(tx, times.at);
    const revisedAt = times.revisedAt ? atLatestNow(tx, times.revisedAt) : null;
    const known = stored.get(id);
    if (known && known.studentId !== studentId) throw new Refusal('not_found', { studentId });
    if (known && (isUndone || revisedAt)) requireMayChange(caller, known);
    const entry =
      known ?? newEntry(tx, { id, studentId, direction, at, revisedAt, namedPermitId: permitId ?? null });
    if (isUndone) {
      await undoEntry(tx, entry);
      gone.push(entry);
    } else if (!known) added.push(entry);
    else if (revisedAt && revisedAt >= (known.revisedAt ?? '')) {
      if (revisedAt === known.revisedAt && at === known.at) continue;
      await correctEntry(tx, known, { at, revisedAt });
      corrected.push(known);
    }
  }
  for (const entry of corrected) await refuseCrossing(tx, entry);
  await insertMany(db, 'securityLogs', added);
  await settlePassings(tx, studentIds, gone);

  // A permit audits its own steps.
  const onNoPermit = (await readEntries(added.map(({ id }) => id))).filter(({ permitId }) => !permitId);
  await audit(
    tx,
    onNoPermit.map((entry) => auditOf('added', entry)),
  );
  return onNoPermit.filter(({ direction, namedPermitId }) => direction === 'out' && namedPermitId).length;
}

/** A check-out or check-in at this moment, which, unlike one that has already happened, can be refused. */
export async function passNow(
  tx: Transaction,
  student: Student,
  id: string,
  direction: Entry['direction'],
): Promise<{ status: PermitStatus }> {
  const key = { studentId: student.id, id };
  const permit = await lockPermit(tx, key);
  const { status } = permit;
  if (direction === 'out' && !permit.leftAt) {
    if (status !== 'approved') throw new Refusal('permit_not_approved', { status });
    requireEnrolled(student);
    if (!mayLeaveAt(permit, tx.now, tx.school.timeZone)) throw new Refusal('permit_not_current');
    if (await permitOutOn(tx.db, student.id)) throw new Refusal('already_out');
  } else if (direction === 'out' || status !== 'out') throw new Refusal('wrong_status', { status });

  const entry = newEntry(tx, {
    id: newId(),
    studentId: student.id,
    namedPermitId: id,
    direction,
    at: tx.now,
  });
  await tx.db.insertInto('securityLogs').values(entry).execute();
  await settlePassings(tx, [student.id]);
  return lockPermit(tx, key);
}
