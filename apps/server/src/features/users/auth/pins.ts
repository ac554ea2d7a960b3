import { hash, verify } from '@node-rs/argon2';
import { later, MINUTE_MS } from '@pesantren/contract';
import type { Caller } from '../../../access/caller';
import { audit } from '../../../platform/audit';
import type { Row } from '../../../platform/db/tables';
import { Refusal } from '../../../platform/errors';
import { hashToken, newToken } from '../../../platform/ids';
import type { Services } from '../../../platform/services';
import { throwIfRefusal, transact, type Transaction } from '../../../platform/transaction';
import { lockUser, readUser, withoutPin } from '../accounts';
import { endSignIns } from './signIns';

const GUESSES_PER_LOCK = 5;
export const LOCK_MS = 30 * MINUTE_MS;
export const PIN_TOKEN_LIFETIME_MS = 2 * MINUTE_MS;

/** A new sign-in may be a stranger with a recycled number, so it can't lock the owner out, and it runs out for good. */
const counters = {
  owner: { count: 'pinFailCount', until: 'pinLockedUntil', guessesInAll: Infinity },
  newSignIn: { count: 'signInFailCount', until: 'signInLockedUntil', guessesInAll: 10 },
} as const;
type GuessCounter = (typeof counters)[keyof typeof counters];

export const hashPin = ({ secrets }: Pick<Services, 'secrets'>, pin: string): Promise<string> =>
  hash(pin, { secret: secrets.key('pins') });

function lockOn(user: Row<'users'>, counter: GuessCounter, now: string): Refusal | undefined {
  if (user[counter.count] >= counter.guessesInAll) return new Refusal('pin_reset_needed');
  const lockedUntil = user[counter.until];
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
  onRight: (tx: Transaction) => Promise<T>,
): Promise<T> {
  const counter = caller.unlocked ? counters.owner : counters.newSignIn;
  const before = await readUser(services.db, caller.id);
  if (!before.pinHash) throw new Refusal('pin_not_set');
  throwIfRefusal(lockOn(before, counter, services.clock.now()));
  const matches = await verify(before.pinHash, pin, { secret: services.secrets.key('pins') });

  const outcome = await transact(services, caller.id, async (tx) => {
    const user = await lockUser(tx, caller.id);
    throwIfRefusal(lockOn(user, counter, tx.now));

    const isRight = matches && user.pinHash === before.pinHash;
    const failures = isRight ? 0 : user[counter.count] + 1;
    const attemptsLeft = GUESSES_PER_LOCK - (failures % GUESSES_PER_LOCK);
    const startsLock = !isRight && attemptsLeft === GUESSES_PER_LOCK;
    const counted = {
      [counter.count]: failures,
      [counter.until]: startsLock ? later(tx.now, LOCK_MS) : null,
    };
    await tx.db.updateTable('users').set(counted).where('id', '=', user.id).execute();

    if (isRight) return onRight(tx);
    return lockOn({ ...user, ...counted }, counter, tx.now) ?? new Refusal('wrong_pin', { attemptsLeft });
  });
  return throwIfRefusal(outcome);
}

export async function issuePinToken({ db, now }: Transaction, signInId: string): Promise<string> {
  const token = newToken();
  await db
    .insertInto('pinTokens')
    .values({ tokenHash: hashToken(token), signInId, expiresAt: later(now, PIN_TOKEN_LIFETIME_MS) })
    .execute();
  return token;
}

export async function spendPinToken({ db, now }: Transaction, caller: Caller, token: string): Promise<void> {
  throwIfRefusal(lockOn(await readUser(db, caller.id), counters.owner, now));
  const { numDeletedRows } = await db
    .deleteFrom('pinTokens')
    .where('tokenHash', '=', hashToken(token))
    .where('signInId', '=', caller.signInId)
    .where('expiresAt', '>', now)
    .executeTakeFirstOrThrow();
  if (!numDeletedRows) throw new Refusal('pin_token_invalid');
}

/** Whoever knew the old PIN loses the sign-ins and PIN tokens that it gave them. */
export async function replacePin(tx: Transaction, { id, signInId }: Caller, pinHash: string): Promise<void> {
  const { db } = tx;
  await db
    .updateTable('users')
    .set({ ...withoutPin, pinHash })
    .where('id', '=', id)
    .execute();
  await db.deleteFrom('pinTokens').where('signInId', '=', signInId).execute();
  const others = await db
    .selectFrom('signIns')
    .select('id')
    .where('userId', '=', id)
    .where('id', '<>', signInId)
    .execute();
  for (const other of others) await endSignIns(tx, 'id', other.id);
  await audit(tx, { action: 'user.pin_changed', userId: id });
}

/** Ends the user's sign-ins. Their next sign-in sets a new PIN. */
export async function resetPin(tx: Transaction, userId: string): Promise<void> {
  await tx.db.updateTable('users').set(withoutPin).where('id', '=', userId).execute();
  await endSignIns(tx, 'userId', userId);
  await audit(tx, { action: 'user.pin_reset', userId });
}
