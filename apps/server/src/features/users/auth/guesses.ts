import { later, MINUTE_MS } from '@pesantren/contract';
import type { Caller } from '../../../access/caller';
import { type Counter, lockCounter, saveCounter } from '../../../platform/counters';
import type { Row } from '../../../platform/db/tables';
import { Refusal } from '../../../platform/errors';
import type { Transaction } from '../../../platform/transaction';

const GUESSES_PER_LOCK = 5;
export const LOCK_MS = 30 * MINUTE_MS;

/** A new sign-in may be a stranger with a recycled number, so it can't lock the owner out, and it runs out for good. */
const accountCounts = {
  owner: { count: 'pinFailCount', until: 'pinLockedUntil', guessesInAll: Infinity },
  newSignIn: { count: 'signInFailCount', until: 'signInLockedUntil', guessesInAll: 10 },
} as const;

const accountCountOf = ({ unlocked }: Caller) => (unlocked ? accountCounts.owner : accountCounts.newSignIn);

/** The lock that the wrong PINs of all the account's sign-ins have earned. */
export function accountLock(user: Row<'users'>, caller: Caller, now: string): Refusal | undefined {
  const { count, until, guessesInAll } = accountCountOf(caller);
  if (user[count] >= guessesInAll) return new Refusal('pin_reset_needed');
  const lockedUntil = user[until];
  return lockedUntil && lockedUntil > now ? new Refusal('pin_locked', { lockedUntil }) : undefined;
}

/** Returns the guesses left, or the lock that this one started. */
export async function countAccountGuess(
  { db, now }: Transaction,
  user: Row<'users'>,
  caller: Caller,
  isRight: boolean,
): Promise<number | Refusal> {
  const standing = accountLock(user, caller, now);
  if (standing && !isRight) return standing;
  const { count, until } = accountCountOf(caller);
  const failures = isRight ? 0 : user[count] + 1;
  const attemptsLeft = GUESSES_PER_LOCK - (failures % GUESSES_PER_LOCK);
  const startsLock = !isRight && attemptsLeft === GUESSES_PER_LOCK;
  const counted = { [count]: failures, [until]: startsLock ? later(now, LOCK_MS) : null };
  await db.updateTable('users').set(counted).where('id', '=', user.id).execute();
  return accountLock({ ...user, ...counted }, caller, now) ?? attemptsLeft;
}

/** One sign-in's own wrong guesses, which nothing done on another phone adds to or clears. */
export const lockOwnGuesses = (tx: Transaction, { signInId }: Caller): Promise<Counter> =>
  lockCounter(tx, `pin:guesses:${signInId}`, LOCK_MS);

export const ownLock = ({ count, expiresAt }: Counter): Refusal | undefined =>
  count >= GUESSES_PER_LOCK ? new Refusal('pin_locked', { lockedUntil: expiresAt }) : undefined;

/** Returns the guesses left, or the lock that this one started. */
export async function countOwnGuess(
  tx: Transaction,
  own: Counter,
  isRight: boolean,
): Promise<number | Refusal> {
  const counted = { ...own, count: isRight ? 0 : own.count + 1, expiresAt: later(tx.now, LOCK_MS) };
  if (counted.count !== own.count) await saveCounter(tx, counted);
  return ownLock(counted) ?? GUESSES_PER_LOCK - counted.count;
}
