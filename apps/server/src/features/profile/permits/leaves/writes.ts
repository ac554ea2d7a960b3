import { type InputOf, instantAt, isLapsed, schoolDate } from '@pesantren/contract';
import { audit } from '../../../../platform/audit';
import { insertMany } from '../../../../platform/db/batches';
import { lock } from '../../../../platform/db/lock';
import type { Db, Row } from '../../../../platform/db/tables';
import { found, Refusal } from '../../../../platform/errors';
import { newId } from '../../../../platform/ids';
import type { Transaction } from '../../../../platform/transaction';
import { removeNotices } from '../../../notices/send';
import { lockStudents } from '../../../students/records/changes';
import { amendPermits, cancellation, noticeOfCorrection, recordInBulk } from '../changes';
import { selectWithStudents } from '../desk';
import { settlePassings } from '../gate/settle';
import { approvedAtOnce } from '../requests';
import { tellFamilies } from './notices';
import { type LeaveTerms, peopleOf, planLeave, previewOf } from './plan';
import { groupsOf, requireLeave } from './queries';

/** "Parent or guardian". It is stored like typed text, and the desk can name someone else for one student. */
const USUAL_COLLECTOR = 'Orang tua/wali';

function storedGroups({ groups }: LeaveTerms): string | null {
  const texts = groups?.map(({ kind, name }) => JSON.stringify({ kind, name }));
  return texts ? `[${[...new Set(texts)].sort().join()}]` : null;
}

/** The leave that these terms were granted as before. */
export const sameLeave = (db: Db, terms: LeaveTerms) =>
  db
    .selectFrom('leaves')
    .selectAll()
    .where((eb) =>
      eb.and({
        reason: terms.reason,
        from: terms.from,
        to: terms.to,
        groups: storedGroups(terms),
        cancelledAt: null,
      }),
    )
    .executeTakeFirst();

/** A correction keeps the leave's groups. */
export async function correctedTerms(db: Db, { id, reason, from, to }: InputOf<'correctLeave'>) {
  const stored = await requireLeave(db, id);
  if (stored.cancelledAt) throw new Refusal('wrong_status', { status: 'cancelled' });
  return { stored, terms: { reason, from, to, groups: groupsOf(stored) } };
}

/** The gate may have let students out before their leave was entered. */
async function settleEarlierExits(
  tx: Transaction,
  permits: readonly Row<'permits'>[],
  from: string,
): Promise<void> {
  const { timeZone } = tx.school;
  const exits = await tx.db
    .selectFrom('securityLogs')
    .select('studentId')
    .where('at', '>=', instantAt(schoolDate(from, timeZone), '00:00', timeZone))
    .where('direction', '=', 'out')
    .where('permitId', 'is', null)
    .execute();
  const gone = new Set(exits.map(({ studentId }) => studentId));
  const studentIds = permits.map(({ studentId }) => studentId).filter((id) => gone.has(id));
  if (studentIds.length) await settlePassings(tx, studentIds);
}

async function applyTerms(tx: Transaction, terms: LeaveTerms, stored?: Row<'leaves'>, note = '') {
  const { db, now } = tx;
  const people = await peopleOf(tx, terms, stored);
  await lockStudents(
    tx,
    people.map(({ id }) => id),
  );
  const plan = await planLeave(tx, people, terms, stored);

  const { reason, from, to } = terms;
  const id = stored?.id ?? newId();
  if (stored) await db.updateTable('leaves').set({ reason, from, to }).where('id', '=', id).execute();
  else
    await db
      .insertInto('leaves')
      .values({
        id,
        reason,
        from,
        to,
        groups: storedGroups(terms),
        grantedBy: found(tx.actorId),
        grantedAt: now,
      })
      .execute();

  const replaced = plan.overlaps.filter(({ outcome }) => outcome === 'replaced');
  const cancelled = await amendPermits(
    tx,
    replaced.map((permit) => cancellation(now, permit, 'replaced')),
    reason,
  );
  await removeNotices(
    tx,
    replaced.filter(({ status }) => status === 'requested').map((permit) => permit.id),
  );
  const corrected = await amendPermits(tx, plan.changed, note);
  const added = plan.granted.map((student) => ({
    ...approvedAtOnce(tx, { studentId: student.id, reason, from, to, collectedBy: USUAL_COLLECTOR }),
    leaveId: id,
  }));
  await insertMany(db, 'permits', added);
  await recordInBulk(tx, { cancelled, corrected, added });

  const giveWay = new Set(replaced.map(({ studentId }) => studentId));
  await tellFamilies(tx, reason, [
    ...plan.granted.map((student) => ({
      student,
      kind: giveWay.has(student.id) ? ('permit_replaced' as const) : ('permit_approved' as const),
    })),
    ...plan.changed.map((amendment) => ({ student: amendment.student, kind: noticeOfCorrection(amendment) })),
  ]);
  await settleEarlierExits(tx, [...added, ...corrected], from);
  const count = added.length + corrected.length;
  const isAsBefore = stored?.reason === reason && stored.from === from && stored.to === to;
  if (count || !isAsBefore)
    await audit(tx, { action: stored ? 'leave.corrected' : 'leave.added', recordId: id, detail: { count } });
  return { id, ...previewOf(plan) };
}

const lockLeaves = (tx: Transaction) => lock(tx, 'leaves');

export async function grantLeave(tx: Transaction, terms: LeaveTerms) {
  await lockLeaves(tx);
  const { overlaps, ...applied } = await applyTerms(tx, terms, await sameLeave(tx.db, terms));
  return applied;
}

export async function correctLeave(tx: Transaction, input: InputOf<'correctLeave'>) {
  await lockLeaves(tx);
  const { stored, terms } = await correctedTerms(tx.db, input);
  return applyTerms(tx, terms, stored, input.note);
}

export async function cancelLeave(tx: Transaction, { id, note = '' }: InputOf<'cancelLeave'>) {
  const { db, now } = tx;
  await lockLeaves(tx);
  const leave = await requireLeave(db, id);
  if (leave.cancelledAt) throw new Refusal('wrong_status', { status: 'cancelled' });
  const given = selectWithStudents(db).where('leaveId', '=', id);
  await lockStudents(
    tx,
    (await given.select('studentId').execute()).map(({ studentId }) => studentId),
  );
  const permits = await given.selectAll('permits').select('name').execute();
  const unused = permits.filter((permit) => permit.status === 'approved' && !isLapsed(permit, now));

  await db.updateTable('leaves').set({ cancelledAt: now }).where('id', '=', id).execute();
  const cancelled = await amendPermits(
    tx,
    unused.map((permit) => cancellation(now, permit, 'cancelled')),
    note,
  );
  await recordInBulk(tx, { cancelled });
  await tellFamilies(
    tx,
    leave.reason,
    unused.map(({ studentId, name }) => ({ student: { id: studentId, name }, kind: 'permit_cancelled' })),
  );
  await audit(tx, { action: 'leave.cancelled', recordId: id, detail: { count: unused.length } });
  return { cancelled: unused.length, stillOut: permits.filter(({ status }) => status === 'out').length };
}
