import type { IdentityStatus } from '@pesantren/contract';
import { audit } from '../../platform/audit';
import type { Db, Row } from '../../platform/db/tables';
import { found, Refusal } from '../../platform/errors';
import { newId } from '../../platform/ids';
import type { Work } from '../../platform/work';
import { lockUser } from '../auth/users';
import { sendNotice } from '../notices/send';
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
export async function lockUnverifiedUser(work: Work, userId: string): Promise<void> {
  const { identityStatus: status } = await lockUser(work, userId);
  if (status === 'pending' || status === 'verified') throw new Refusal('wrong_status', { status });
}

async function setIdentityStatus(work: Work, userId: string, identityStatus: IdentityStatus): Promise<void> {
  await work.db.updateTable('users').set({ identityStatus }).where('id', '=', userId).execute();
  await audit(work, { action: `identity.${identityStatus}`, userId });
  work.emit([userId], 'me:changed', {});
}

export async function submitClaim(
  work: Work,
  userId: string,
  claim: Pick<Row<'identityClaims'>, 'card' | 'sealedNumber' | 'numberHash'>,
): Promise<void> {
  const { db, now } = work;
  await lockUnverifiedUser(work, userId);
  if (!(await photoOf(db, userId).executeTakeFirst())) throw new Refusal('identity_photo_needed');
  await db.deleteFrom('identityClaims').where('userId', '=', userId).execute();
  await db
    .insertInto('identityClaims')
    .values({ id: newId(), userId, ...claim, submittedAt: now, reason: '' })
    .execute();
  await setIdentityStatus(work, userId, 'pending');
}

/** Works without a submission too, as the command line needs. */
export async function decideIdentity(
  work: Work,
  userId: string,
  status: 'verified' | 'rejected',
  reason = '',
): Promise<void> {
  if (status === 'verified' && userId === work.actorId) throw new Refusal('own_identity');
  await setIdentityStatus(work, userId, status);
  await deletePhoto(work, userId);
  await work.db
    .updateTable('identityClaims')
    .set({
      decidedAt: work.now,
      reason,
      ...(status === 'rejected' && { sealedNumber: null, numberHash: null }),
    })
    .where('userId', '=', userId)
    .execute();
  await sendNotice(work, [userId], { kind: 'identity_decided', path: 'identity' });
}

/** Returns whose claim it is. Of two admins who decide at once, the second finds it gone. */
export async function lockWaitingClaim(work: Work, id: string): Promise<string> {
  const { userId } = await readWaitingClaim(work.db, id);
  await lockUser(work, userId);
  return (await readWaitingClaim(work.db, id)).userId;
}

export async function eraseIdentity(work: Work, { id: userId }: Row<'users'>): Promise<void> {
  await deletePhoto(work, userId);
  await work.db.deleteFrom('identityClaims').where('userId', '=', userId).execute();
}
