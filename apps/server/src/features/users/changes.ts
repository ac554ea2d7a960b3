import type { InputOf } from '@pesantren/contract';
import { type AssignmentInput } from '@pesantren/contract';
import { isDeepStrictEqual } from 'node:util';
import { parseRoles } from '../../access/caller';
import { staffWithRoles } from '../../access/readers';
import { refuseReviewAccount } from '../../access/reviewAccount';
import { audit } from '../../platform/audit';
import { onDuplicate } from '../../platform/db/duplicates';
import { lock } from '../../platform/db/lock';
import type { Row } from '../../platform/db/tables';
import { found, Refusal } from '../../platform/errors';
import type { Transaction } from '../../platform/transaction';
import { guardiansOf } from '../links/guardians';
import { assignGroups, assignmentsOf } from '../students/history/assignments';
import { lockStudents } from '../students/records/changes';
import { findOrAddUser, lockUser, renameUser, setStaffRoles } from './accounts';
import { endSignIns } from './auth/signIns';
import { setFamilyPhone } from './people/familyPhone';
import { keepingProfilesCurrent } from './people/leads';
import { readManagedUser } from './queries';

/** A deleted user answers 404, so that their blank row can't be brought back to life. */
export async function lockLivingUser(tx: Transaction, id: string): Promise<Row<'users'>> {
  const user = await lockUser(tx, id);
  found(user.phone);
  return user;
}

export async function refuseLastAdmin(tx: Transaction, user: Row<'users'>): Promise<void> {
  if (!parseRoles(user.roles).includes('admin')) return;
  // Two admins must not remove each other at once.
  await lock(tx, 'admins');
  const staff = await staffWithRoles(tx.db);
  if (!staff.some(({ id, roles }) => id !== user.id && roles.includes('admin')))
    throw new Refusal('last_admin');
}

async function setGroups(
  tx: Transaction,
  userId: string,
  groups: readonly AssignmentInput[],
  endsOthers: boolean,
): Promise<void> {
  const before = await assignmentsOf(tx.db, userId);
  await assignGroups(tx, userId, groups, { endsOthers });
  if (!isDeepStrictEqual(before, await assignmentsOf(tx.db, userId)))
    await audit(tx, { action: 'user.groups_set', userId, detail: { count: groups.length } });
}

async function bindStudent(tx: Transaction, user: Row<'users'>, studentId: string | null): Promise<void> {
  const { db } = tx;
  if (studentId) {
    await refuseReviewAccount(db, user.id);
    await lockStudents(tx, [studentId]);
    found(await db.selectFrom('students').select('id').where('id', '=', studentId).executeTakeFirst());
    if ((await guardiansOf(db, studentId)).some(({ userId }) => userId === user.id))
      throw new Refusal('own_student_account');
  }
  await db
    .updateTable('users')
    .set({ studentId })
    .where('id', '=', user.id)
    .execute()
    .catch(onDuplicate('student_has_account'));
  if (user.studentId) await audit(tx, { action: 'user.unbound', userId: user.id, studentId: user.studentId });
  if (studentId) await audit(tx, { action: 'user.bound', userId: user.id, studentId });
}

export async function addUser(tx: Transaction, { phone, name, roles, groups, holderId }: InputOf<'addUser'>) {
  const user = await lockUser(tx, (await findOrAddUser(tx, phone)).id);
  const isHeld = user.name || user.studentId || parseRoles(user.roles).length;
  // A mistyped digit would hand the roles to someone else.
  if (isHeld && holderId !== user.id) {
    const holder = await readManagedUser(tx.db, user.id);
    throw new Refusal('phone_has_account', {
      holder: { id: holder.id, name: holder.name, roles: holder.roles },
      message: `This number belongs to ${holder.name || 'a user without a name'}. To give them the roles, send their id as holderId.`,
    });
  }
  if (!user.name) await renameUser(tx, user.id, name);
  await keepingProfilesCurrent(tx, user.id, async () => {
    await setStaffRoles(tx, user.id, [...parseRoles(user.roles), ...roles]);
    if (groups?.length) await setGroups(tx, user.id, groups, false);
  });
  return user;
}

export async function updateUser(
  tx: Transaction,
  { id, name, roles, groups, studentId }: InputOf<'updateUser'>,
) {
  const user = await lockLivingUser(tx, id);
  await keepingProfilesCurrent(tx, id, async () => {
    if (name && name !== user.name) {
      await renameUser(tx, id, name);
      await audit(tx, { action: 'user.renamed', userId: id });
    }
    if (roles) {
      if (!roles.includes('admin')) await refuseLastAdmin(tx, user);
      await setStaffRoles(tx, id, roles);
    }
    if (groups) await setGroups(tx, id, groups, true);
  });
  if (studentId !== undefined && studentId !== user.studentId) await bindStudent(tx, user, studentId);
  tx.emit([id], 'me:changed', {});
}

/** Someone who tried their new number, and stopped at being asked for a name, holds it with an empty account. */
async function releaseUnusedNumber(tx: Transaction, phone: string): Promise<void> {
  const released = await tx.db
    .updateTable('users')
    .set({ phone: null })
    .where((eb) => eb.and({ phone, name: '', roles: '[]' }))
    .where('studentId', 'is', null)
    .returning('id')
    .executeTakeFirst();
  if (released) await endSignIns(tx, 'userId', released.id);
}

/** The PIN stays, or the need for a reset code. Guesses made from the old number are forgotten, since they may be its next owner's. */
export async function changePhone(tx: Transaction, user: Row<'users'>, phone: string): Promise<void> {
  if (phone === user.phone) return;
  await releaseUnusedNumber(tx, phone);
  await tx.db
    .updateTable('users')
    .set({ phone, signInFailCount: 0, signInLockedUntil: null })
    .where('id', '=', user.id)
    .execute()
    .catch(onDuplicate('phone_taken'));
  // Families would be calling the old number's next owner. Whether they get the new one is her choice.
  if (user.familyPhone === user.phone) await setFamilyPhone(tx, user, '');
  await endSignIns(tx, 'userId', user.id);
  await audit(tx, { action: 'user.phone_changed', userId: user.id });
}
