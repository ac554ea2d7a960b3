import type { Group, InputOf } from '@pesantren/contract';
import { parseRoles } from '../../access/caller';
import { staffWithRoles } from '../../access/readers';
import { audit } from '../../platform/audit';
import { onDuplicate } from '../../platform/db/duplicates';
import type { Row } from '../../platform/db/tables';
import { found, Refusal } from '../../platform/errors';
import { touchSchool } from '../../platform/schoolState';
import type { Work } from '../../platform/work';
import { endSessions } from '../auth/sessions';
import { findOrAddUser, lockUser, renameUser, setStaffRoles } from '../auth/users';
import { guardiansOf } from '../links/guardians';
import { lockStudents } from '../records/changes';

/** A deleted user answers 404, so that their blank row can't be brought back to life. */
export async function lockLivingUser(work: Work, id: string): Promise<Row<'users'>> {
  const user = await lockUser(work, id);
  found(user.phone);
  return user;
}

export async function refuseLastAdmin({ db }: Work, user: Row<'users'>): Promise<void> {
  if (!parseRoles(user.roles).includes('admin')) return;
  // The school's lock keeps two admins from removing each other at once.
  await touchSchool(db);
  const staff = await staffWithRoles(db);
  if (!staff.some(({ id, roles }) => id !== user.id && roles.includes('admin')))
    throw new Refusal('last_admin');
}

async function assignGroups(work: Work, userId: string, groups: readonly Group[]): Promise<void> {
  for (const group of groups)
    await work.db
      .insertInto('assignments')
      .values({ userId, ...group })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  await audit(work, { action: 'user.groups_set', userId, detail: { count: groups.length } });
}

async function bindStudent(work: Work, user: Row<'users'>, studentId: string | null): Promise<void> {
  const { db } = work;
  if (studentId) {
    await lockStudents(work, [studentId]);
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
  if (user.studentId)
    await audit(work, { action: 'user.unbound', userId: user.id, studentId: user.studentId });
  if (studentId) await audit(work, { action: 'user.bound', userId: user.id, studentId });
}

export async function addUser(work: Work, { phone, name, roles, groups }: InputOf<'addUser'>) {
  const user = await lockUser(work, (await findOrAddUser(work, phone)).id);
  if (!user.name) await renameUser(work, user.id, name);
  await setStaffRoles(work, user.id, [...parseRoles(user.roles), ...roles]);
  if (groups?.length) await assignGroups(work, user.id, groups);
  return user;
}

export async function updateUser(work: Work, { id, name, roles, groups, studentId }: InputOf<'updateUser'>) {
  const user = await lockLivingUser(work, id);
  if (name && name !== user.name) {
    await renameUser(work, id, name);
    await audit(work, { action: 'user.renamed', userId: id });
  }
  if (roles) {
    if (!roles.includes('admin')) await refuseLastAdmin(work, user);
    await setStaffRoles(work, id, roles);
  }
  if (groups) {
    const { numDeletedRows } = await work.db
      .deleteFrom('assignments')
      .where('userId', '=', id)
      .executeTakeFirstOrThrow();
    if (numDeletedRows || groups.length) await assignGroups(work, id, groups);
  }
  if (studentId !== undefined && studentId !== user.studentId) await bindStudent(work, user, studentId);
  work.emit([id], 'me:changed', {});
}

/** Someone who tried their new number, and stopped at being asked for a name, holds it with an empty account. */
async function releaseUnusedNumber(work: Work, phone: string): Promise<void> {
  const released = await work.db
    .updateTable('users')
    .set({ phone: null })
    .where((eb) => eb.and({ phone, name: '', roles: '[]' }))
    .where('studentId', 'is', null)
    .returning('id')
    .executeTakeFirst();
  if (released) await endSessions(work, 'userId', released.id);
}

/** The PIN stays. Guesses made from the old number are forgotten, since they may be its next owner's. */
export async function changePhone(work: Work, user: Row<'users'>, phone: string): Promise<void> {
  if (phone === user.phone) return;
  await releaseUnusedNumber(work, phone);
  await work.db
    .updateTable('users')
    .set({ phone, signInFailCount: 0, signInLockedUntil: null })
    .where('id', '=', user.id)
    .execute()
    .catch(onDuplicate('phone_taken'));
  await endSessions(work, 'userId', user.id);
  await audit(work, { action: 'user.phone_changed', userId: user.id });
}
