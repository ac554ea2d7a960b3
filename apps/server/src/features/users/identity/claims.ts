import type { IdentityStatus } from '@pesantren/contract';
import { audit } from '../../../platform/audit';
import type { Db, Row } from '../../../platform/db/tables';
import { found, Refusal } from '../../../platform/errors';
import { newId } from '../../../platform/ids';
import type { Transaction } from '../../../platform/transaction';
import { sendNotice } from '../../notices/send';
import { lockUser } from '../accounts';
import { deletePhoto, photoOf } from './photos';

export const selectWaitingClaims = (db: Db) =>
  db
    .selectFrom('identityClaims')
    .innerJoin('users', 'users.id', 'userId')
    .selectAll('identityClaims')
    .select(['name', 'phone'])
    .where('decidedAt', 'is', null)
    .$narrowType<{ phone: string; sealedNumber: Buffer }>();

export const readWaitingClaim = async (db: Db, id: string) =>
  found(await selectWaitingClaims(db).where('identityClaims.id', '=', id).executeTakeFirst());

/** What an admin is looking at, or has approved, can't be swapped. */
export async function lockUnverifiedUser(tx: Transaction, userId: string): Promise<void> {
  const { identityStatus: status } = await lockUser(tx, userId);
  if (status === 'pending' || status === 'verified') throw new Refusal('wrong_status', { status });
}

async function setIdentityStatus(
  tx: Transaction,
  userId: string,
  identityStatus: IdentityStatus,
): Promise<void> {
  await tx.db.updateTable('users').set({ identityStatus }).where('id', '=', userId).execute();
  await audit(tx, { action: `identity.${identityStatus}`, userId });
  tx.emit([userId], 'me:changed', {});
}

export async function submitClaim(
  tx: Transaction,
  userId: string,
  claim: Pick<Row<'identityClaims'>, 'card' | 'sealedNumber' | 'numberHash'>,
): Promise<void> {
  const { db, now } = tx;
  await lockUnverifiedUser(tx, userId);
  if (!(await photoOf(db, userId).executeTakeFirst())) throw new Refusal('identity_photo_needed');
  await db.deleteFrom('identityClaims').where('userId', '=', userId).execute();
  await db
    .insertInto('identityClaims')
    .values({ id: newId(), userId, ...claim, submittedAt: now, reason: '' })
    .execute();
  await setIdentityStatus(tx, userId, 'pending');
}

/** Works without a submission too, as the command line needs. */
export async function decideIdentity(
  tx: Transaction,
  userId: string,
  status: 'verified' | 'rejected',
  reason = '',
): Promise<void> {
  if (status === 'verified' && userId === tx.actorId) throw new Refusal('own_identity');
  await setIdentityStatus(tx, userId, status);
  await deletePhoto(tx, userId);
  await tx.db
    .updateTable('identityClaims')
    .set({
      decidedAt: tx.now,
      reason,
      ...(status === 'rejected' && { sealedNumber: null, numberHash: null }),
    })
    .where('userId', '=', userId)
    .execute();
  await sendNotice(tx, [userId], { kind: 'identity_decided', path: 'identity' });
}

/** Returns whose claim it is. Of two admins who decide at once, the second finds it gone. */
export async function lockWaitingClaim(tx: Transaction, id: string): Promise<string> {
  const { userId } = await readWaitingClaim(tx.db, id);
  await lockUser(tx, userId);
  return (await readWaitingClaim(tx.db, id)).userId;
}

export async function eraseIdentity(tx: Transaction, { id: userId }: Row<'users'>): Promise<void> {
  await deletePhoto(tx, userId);
  await tx.db.deleteFrom('identityClaims').where('userId', '=', userId).execute();
}
