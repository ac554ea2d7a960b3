import { hash, verify } from '@node-rs/argon2';
import { later, MINUTE_MS } from '@pesantren/contract';
import type { Caller } from '../../../access/caller';
import { audit } from '../../../platform/audit';
import { lockCounter, saveCounter } from '../../../platform/counters';
import { Refusal } from '../../../platform/errors';
import { hashToken, newToken } from '../../../platform/ids';
import type { Services } from '../../../platform/services';
import { throwIfRefusal, transact, type Transaction } from '../../../platform/transaction';
import { lockUser, readUser, withoutPin } from '../accounts';
import { accountLock, countAccountGuess, countOwnGuess, lockOwnGuesses, ownLock } from './guesses';
import { endOtherSignIns, requireSignIn } from './signIns';
import { inTurn } from './turns';

export const PIN_TOKEN_LIFETIME_MS = 2 * MINUTE_MS;
/** Each costs a hash. Wrong ones have their locks, and don't count here, where a finder could use them up. */
const RIGHT_PINS_PER_MINUTE = 300;

/** The account's lock bars `access`. It must not bar shutting out the phone whose guesses caused it. */
type Purpose = 'access' | 'shutOut';

export const hashPin = ({ secrets }: Pick<Services, 'secrets'>, pin: string): Promise<string> =>
  hash(pin, { secret: secrets.key('pins') });

async function admitGuess(tx: Transaction, caller: Caller, purpose: Purpose) {
  const user = await lockUser(tx, caller.id);
  await requireSignIn(tx, caller.signInId);
  if (!user.pinHash) throw new Refusal('pin_not_set');
  if (purpose === 'access') throwIfRefusal(accountLock(user, caller, tx.now));
  const own = await lockOwnGuesses(tx, caller);
  throwIfRefusal(ownLock(own));
  const rightPins = await lockCounter(tx, `pin:right:${user.id}`, MINUTE_MS);
  if (rightPins.count >= RIGHT_PINS_PER_MINUTE)
    throw new Refusal('too_many_pin_checks', { limit: RIGHT_PINS_PER_MINUTE, retryAt: rightPins.expiresAt });
  return { user, pinHash: user.pinHash, own, rightPins };
}

/**
 * Checks a PIN and, if it is right, runs `onRight` in the same transaction. The verdict is given only
 * under the user's row lock, so parallel guesses past the fifth learn nothing, even on two servers.
 */
export function withPin<T>(
  services: Services,
  caller: Caller,
  pin: string,
  purpose: Purpose,
  onRight: (tx: Transaction) => Promise<T>,
): Promise<T> {
  return inTurn(caller.id, async () => {
    const before = await transact(services, caller.id, (tx) => admitGuess(tx, caller, purpose));
    const matches = await verify(before.pinHash, pin, { secret: services.secrets.key('pins') });

    const outcome = await transact(services, caller.id, async (tx) => {
      const { user, pinHash, own, rightPins } = await admitGuess(tx, caller, purpose);
      const isRight = matches && pinHash === before.pinHash;
      const onAccount = await countAccountGuess(tx, user, caller, isRight);
      const onSignIn = await countOwnGuess(tx, own, isRight);
      if (isRight) {
        await saveCounter(tx, { ...rightPins, count: rightPins.count + 1 });
        return onRight(tx);
      }
      const left = purpose === 'access' ? [onAccount, onSignIn] : [onSignIn];
      const attemptsLeft = Math.min(...left.filter((each) => typeof each === 'number'));
      return left.find((each) => each instanceof Refusal) ?? new Refusal('wrong_pin', { attemptsLeft });
    });
    return throwIfRefusal(outcome);
  });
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
  throwIfRefusal(accountLock(await readUser(db, caller.id), caller, now));
  const { numDeletedRows } = await db
    .deleteFrom('pinTokens')
    .where('tokenHash', '=', hashToken(token))
    .where('signInId', '=', caller.signInId)
    .where('expiresAt', '>', now)
    .executeTakeFirstOrThrow();
  if (!numDeletedRows) throw new Refusal('pin_token_invalid');
}

/** Whoever knew the old PIN loses the sign-ins and PIN tokens that it gave them. */
export async function replacePin(tx: Transaction, caller: Caller, pinHash: string): Promise<void> {
  const { db } = tx;
  const { id, signInId } = caller;
  await lockUser(tx, id);
  // A reset, or a change on another phone, has ended this sign-in if it came first.
  await requireSignIn(tx, signInId);
  await db
    .updateTable('users')
    .set({ ...withoutPin, pinHash })
    .where('id', '=', id)
    .execute();
  await db.deleteFrom('pinTokens').where('signInId', '=', signInId).execute();
  await endOtherSignIns(tx, caller);
  await audit(tx, { action: 'user.pin_changed', userId: id });
}
