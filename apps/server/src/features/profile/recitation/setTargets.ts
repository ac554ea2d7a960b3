import { type Target, termOf } from '@pesantren/contract';
import { isAdmin } from '../../../access/caller';
import type { Handlers } from '../../../access/handlers';
import { covers, holds, inTerm } from '../../../access/teaching';
import { audit } from '../../../platform/audit';
import { found, invalidField, Refusal } from '../../../platform/errors';
import type { Transaction } from '../../../platform/transaction';
import { touchStudents } from '../../students/records/changes';
import { selectMemberships, storedTarget } from './targets';

/** A form that was opened before midnight on a term's last day must not set the next term's target either. */
function requireCurrent({ today, school }: Transaction, term: string): void {
  const current = termOf(today, school);
  if (term !== current) throw invalidField('term', term < current ? 'in_past' : 'in_future');
}

const auditEntry = (term: string, target: Target | null, name?: string) => ({
  action: target ? 'recitation.target_set' : 'recitation.target_removed',
  detail: { name, term, ...(target && { [target.unit]: target.count }) },
});

export const setStudentTarget: Handlers['setStudentTarget'] = ({
  input: { studentId, term, target },
  write,
}) =>
  write(async (tx) => {
    requireCurrent(tx, term);
    await touchStudents(tx, [studentId], 'recitation');
    if (target)
      await tx.db
        .insertInto('studentTargets')
        .values({ studentId, term, ...storedTarget(target) })
        .onConflict((conflict) => conflict.columns(['studentId', 'term']).doUpdateSet(storedTarget(target)))
        .execute();
    else
      await tx.db
        .deleteFrom('studentTargets')
        .where((eb) => eb.and({ studentId, term }))
        .execute();
    await audit(tx, { ...auditEntry(term, target), studentId });
  });

export const setGroupTarget: Handlers['setGroupTarget'] = ({
  caller,
  input: { term, target, ...group },
  write,
}) =>
  write(async (tx) => {
    const { db } = tx;
    requireCurrent(tx, term);
    const groups = await selectMemberships(db, group).select('m.groupId').distinct().execute();
    const groupIds = groups.map(({ groupId }) => groupId);
    const recordId = found(groupIds[0]);
    if (!isAdmin(caller)) {
      const held = await selectMemberships(db, group)
        .innerJoin('assignments as a', (join) => join.on(covers()))
        .select('a.role')
        .distinct()
        .where('a.userId', '=', caller.id)
        .execute();
      found(held[0]);
      if (!held.some(({ role }) => role === 'lead')) throw new Refusal('forbidden');
    }
    // One who has left within the term still has this group's target.
    const members = await db
      .selectFrom('memberships as m')
      .select('studentId')
      .where('groupId', 'in', groupIds)
      .where(holds('m', inTerm(tx, term)))
      .execute();
    await touchStudents(
      tx,
      members.map(({ studentId }) => studentId),
      'recitation',
    );
    if (target)
      await db
        .insertInto('groupTargets')
        .values(groupIds.map((groupId) => ({ groupId, term, ...storedTarget(target) })))
        .onConflict((conflict) => conflict.columns(['groupId', 'term']).doUpdateSet(storedTarget(target)))
        .execute();
    else
      await db.deleteFrom('groupTargets').where('groupId', 'in', groupIds).where('term', '=', term).execute();
    await audit(tx, { ...auditEntry(term, target, group.name), recordId });
  });
