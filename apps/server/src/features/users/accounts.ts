import { type StaffRole, staffRoles } from '@pesantren/contract';
import { refuseReviewAccount } from '../../access/reviewAccount';
import { audit } from '../../platform/audit';
import { lock } from '../../platform/db/lock';
import type { Db, Row } from '../../platform/db/tables';
import { found, Refusal } from '../../platform/errors';
import { newId } from '../../platform/ids';
import { throwIfRefusal, type Transaction } from '../../platform/transaction';
import { touchProfilesNaming } from './namedOn';

export const withoutPin = {
  pinHash: null,
  pinResetAt: null,
  resetCodeHash: null,
  pinFailCount: 0,
  pinLockedUntil: null,
  signInFailCount: 0,
  signInLockedUntil: null,
};

export const newUser = (phone: string, now: string): Row<'users'> => ({
  id: newId(),
  phone,
  name: '',
  roles: '[]',
  studentId: null,
  identityStatus: 'none',
  language: 'id',
  urgentTexts: 1,
  familyPhone: '',
  reviewCodeHash: null,
  ...withoutPin,
  deletionRequestedAt: null,
  createdAt: now,
});

export const readUser = async (db: Db, id: string): Promise<Row<'users'>> =>
  found(await db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirst());

/** Reads a user, and holds off other changes to them until the commit. */
export async function lockUser(tx: Transaction, id: string): Promise<Row<'users'>> {
  await lock(tx, { table: 'users', ids: [id] });
  return readUser(tx.db, id);
}

export async function findOrAddUser({ db, now }: Transaction, phone: string): Promise<Row<'users'>> {
  await db
    .insertInto('users')
    .values(newUser(phone, now))
    .onConflict((conflict) => conflict.column('phone').doNothing())
    .execute();
  return db.selectFrom('users').selectAll().where('phone', '=', phone).executeTakeFirstOrThrow();
}

/** A name that an admin is comparing with a card stays as it is, whoever asks. */
const renameRefusal = ({ identityStatus }: Row<'users'>) =>
  identityStatus === 'pending' ? new Refusal('name_in_review') : undefined;

/** Why users can't change their own name now, if so. */
export const ownRenameRefusal = (user: Row<'users'>): Refusal | undefined =>
  user.name && user.identityStatus === 'verified' ? new Refusal('name_verified') : renameRefusal(user);

export async function renameUser(tx: Transaction, id: string, name: string): Promise<void> {
  const user = await lockUser(tx, id);
  if (user.name === name) return;
  throwIfRefusal(renameRefusal(user));
  await tx.db.updateTable('users').set({ name }).where('id', '=', id).execute();
  await touchProfilesNaming(tx, user);
}

export async function setStaffRoles(
  tx: Transaction,
  userId: string,
  roles: readonly StaffRole[],
): Promise<void> {
  const granted = staffRoles.filter((role) => roles.includes(role));
  if (granted.length) await refuseReviewAccount(tx.db, userId);
  await tx.db
    .updateTable('users')
    .set({ roles: JSON.stringify(granted) })
    .where('id', '=', userId)
    .execute();
  await audit(tx, { action: 'user.roles_set', userId, detail: { roles: granted } });
  tx.emit([userId], 'me:changed', {});
}
