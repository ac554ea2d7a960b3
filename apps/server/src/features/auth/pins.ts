import { hash, verify } from '@node-rs/argon2';
import { MINUTE_MS, later } from '@pesantren/contract';
import type { Caller } from '../../access/caller';
import { audit } from '../../platform/audit';
import type { Row } from '../../platform/db/tables';
import { Refusal } from '../../platform/errors';
import { hashToken, newToken } from '../../platform/ids';
import type { Services } from '../../platform/services';
import { type Work, transact, unlessRefused } from '../../platform/work';
import { endSessions } from './sessions';
import { lockUser, readUser, withoutPin } from './users';

const GUESSES_PER_LOCK = 5;
const LOCK_MS = 30 * MINUTE_MS;
const PIN_TOKEN_LIFETIME_MS = 2 * MINUTE_MS;

/** A new sign-in may be a stranger with a recycled number, so it can't lock the owner out, and it runs out for good. */
const tallies = {
  owner: { count: 'pinFailCount', until: 'pinLockedUntil', guessesInAll: Infinity },
  newSignIn: { count: 'signInFailCount', until: 'signInLockedUntil', guessesInAll: 10 },
} as const;
type Tally = (typeof tallies)[keyof typeof tallies];

export const hashPin = ({ secrets }: Pick<Services, 'secrets'>, pin: string): Promise<string> =>
  hash(pin, { secret: secrets.key('pins') });

function lockOn(user: Row<'users'>, tally: Tally, now: string): Refusal | undefined {
  if (user[tally.count] >= tally.guessesInAll) return new Refusal('pin_reset_needed');
  const lockedUntil = user[tally.until];
  return lockedUntil && lockedUntil > now ? new Refusal('pin_locked', { lockedUntil }) : undefined;
}

/**
 * Checks a PIN and, if it is right, runs `onRight` in the same transaction. The verdict is given only
 * under the user's row lock, so parallel guesses past the fifth learn nothing.
 */
export async function withPin<T>(
  services: Services,
  caller: Caller,
  pin: string,
  onRight: (work: Work) => Promise<T>,
): Promise<T> {
  const tally = caller.unlocked ? tallies.owner : tallies.newSignIn;
  const before = await readUser(services.db, caller.id);
  if (!before.pinHash) throw new Refusal('pin_not_set');
  unlessRefused(lockOn(before, tally, services.clock.now()));
  const matches = await verify(before.pinHash, pin, { secret: services.secrets.key('pins') });

  const outcome = await transact(services, caller.id, async (work) => {
    const user = await lockUser(work, caller.id);
    unlessRefused(lockOn(user, tally, work.now));

    const isRight = matches && user.pinHash === before.pinHash;
    const failures = isRight ? 0 : user[tally.count] + 1;
    const attemptsLeft = GUESSES_PER_LOCK - (failures % GUESSES_PER_LOCK);
    const startsLock = !isRight && attemptsLeft === GUESSES_PER_LOCK;
    const counted = { [tally.count]: failures, [tally.until]: startsLock ? later(work.now, LOCK_MS) : null };
    await work.db.updateTable('users').set(counted).where('id', '=', user.id).execute();

    if (isRight) return onRight(work);
    return lockOn({ ...user, ...counted }, tally, work.now) ?? new Refusal('wrong_pin', { attemptsLeft });
  });
  return unlessRefused(outcome);
}

export async function issuePinToken({ db, now }: Work, sessionId: string): Promise<string> {
  const token = newToken();
  await db
    .insertInto('pinTokens')
    .values({ tokenHash: hashToken(token), sessionId, expiresAt: later(now, PIN_TOKEN_LIFETIME_MS) })
    .execute();
  return token;
}

export async function spendPinToken({ db, now }: Work, caller: Caller, token: string): Promise<void> {
  unlessRefused(lockOn(await readUser(db, caller.id), tallies.owner, now));
  const { numDeletedRows } = await db
    .deleteFrom('pinTokens')
    .where('tokenHash', '=', hashToken(token))
    .where('sessionId', '=', caller.sessionId)
    .where('expiresAt', '>', now)
    .executeTakeFirstOrThrow();
  if (!numDeletedRows) throw new Refusal('pin_token_invalid');
}

/** Whoever knew the old PIN loses the sign-ins and PIN tokens that it gave them. */
export async function replacePin(work: Work, { id, sessionId }: Caller, pinHash: string): Promise<void> {
  const { db } = work;
  await db
    .updateTable('users')
    .set({ ...withoutPin, pinHash })
    .where('id', '=', id)
    .execute();
  await db.deleteFrom('pinTokens').where('sessionId', '=', sessionId).execute();
  const others = await db
    .selectFrom('sessions')
    .select('id')
    .where('userId', '=', id)
    .where('id', '<>', sessionId)
    .execute();
  for (const other of others) await endSessions(work, 'id', other.id);
  await audit(work, { action: 'user.pin_changed', userId: id });
}

/** Ends the user's sessions. Their next sign-in sets a new PIN. */
export async function resetPin(work: Work, userId: string): Promise<void> {
  await work.db.updateTable('users').set(withoutPin).where('id', '=', userId).execute();
  await endSessions(work, 'userId', userId);
  await audit(work, { action: 'user.pin_reset', userId });
}
