import { DAY_MS, HOUR_MS, later } from '@pesantren/contract';
import type { Caller } from '../../../access/caller';
import { Refusal } from '../../../platform/errors';
import { hashToken, newId, newToken } from '../../../platform/ids';
import type { RequestContext, Services } from '../../../platform/services';
import type { Transaction } from '../../../platform/transaction';

export const ACCESS_LIFETIME_MS = 12 * HOUR_MS;
export const REFRESH_LIFETIME_MS = 180 * DAY_MS;

function issueTokens(now: string) {
  const tokens = { accessToken: newToken(), refreshToken: newToken() };
  const columns = {
    accessHash: hashToken(tokens.accessToken),
    accessExpiresAt: later(now, ACCESS_LIFETIME_MS),
    refreshHash: hashToken(tokens.refreshToken),
    refreshExpiresAt: later(now, REFRESH_LIFETIME_MS),
  };
  return { tokens, columns };
}

/** The sign-in serves no data until its PIN is set or entered. */
export async function startSignIn({ db, now }: Transaction, userId: string, device?: string) {
  const { tokens, columns } = issueTokens(now);
  const signInId = newId();
  await db
    .insertInto('signIns')
    .values({ id: signInId, userId, unlocked: 0, device, startedAt: now, ...columns })
    .execute();
  return { ...tokens, signInId };
}

/** Refuses a sign-in that was ended while its request was under way. */
export async function requireSignIn({ db }: Transaction, signInId: string): Promise<void> {
  if (!(await db.selectFrom('signIns').select('id').where('id', '=', signInId).executeTakeFirst()))
    throw new Refusal('unauthenticated');
}

export async function unlockSignIn({ db }: Transaction, signInId: string): Promise<void> {
  await db.updateTable('signIns').set({ unlocked: 1 }).where('id', '=', signInId).execute();
}

export async function rotateTokens({ db, now }: RequestContext, refreshToken: string) {
  const presented = hashToken(refreshToken);
  const { tokens, columns } = issueTokens(now);
  const rotated = await db
    .updateTable('signIns')
    .set({ ...columns, previousRefreshHash: presented })
    .where((eb) => eb('refreshHash', '=', presented).or('previousRefreshHash', '=', presented))
    .where('refreshExpiresAt', '>', now)
    .returning('id')
    .executeTakeFirst();
  if (!rotated) throw new Refusal('unauthenticated');
  return { ...tokens, signInId: rotated.id };
}

export async function endSignIns(tx: Transaction, by: 'id' | 'userId', value: string): Promise<void> {
  await tx.db.deleteFrom('signIns').where(by, '=', value).execute();
  tx.afterCommit((realtime) => realtime.disconnect([value]));
}

/** Ends all but the caller's own, or only that with `onlyId`. Returns how many. */
export async function endOtherSignIns(tx: Transaction, caller: Caller, onlyId?: string): Promise<number> {
  const all = await tx.db.selectFrom('signIns').select('id').where('userId', '=', caller.id).execute();
  const others = all.filter(({ id }) => id !== caller.signInId && id === (onlyId ?? id));
  for (const { id } of others) await endSignIns(tx, 'id', id);
  return others.length;
}

export async function dropExpiredSignIns({ db, clock }: Services): Promise<void> {
  const now = clock.now();
  await db.deleteFrom('signIns').where('refreshExpiresAt', '<=', now).execute();
  await db.deleteFrom('oneTimeCodes').where('expiresAt', '<=', now).execute();
  await db.deleteFrom('pinTokens').where('expiresAt', '<=', now).execute();
}
