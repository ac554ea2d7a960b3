import { DAY_MS, formatLinkCode, later, LINK_CODE_LENGTH, normaliseLinkCode } from '@pesantren/contract';
import type { Caller } from '../../../access/caller';
import { audit } from '../../../platform/audit';
import type { Row } from '../../../platform/db/tables';
import { Refusal } from '../../../platform/errors';
import { readableCode } from '../../../platform/ids';
import type { Services } from '../../../platform/services';
import { throwIfRefusal, type Transaction } from '../../../platform/transaction';
import { withoutPin } from '../accounts';
import { countOwnGuess, lockOwnGuesses, ownLock } from './guesses';
import { keyedHash } from './keyedHash';
import { endSignIns } from './signIns';

const RESET_CODE_LIFETIME_MS = 7 * DAY_MS;

const hashResetCode = (services: Services, userId: string, code: string) =>
  keyedHash(services, userId + normaliseLinkCode(code));

/** When the user's reset code runs out, or null if they have none. */
export const resetCodeExpiry = ({ pinResetAt, resetCodeHash }: Row<'users'>): string | null =>
  pinResetAt && resetCodeHash ? later(pinResetAt, RESET_CODE_LIFETIME_MS) : null;

/** Ends the user's sign-ins. Holding their number is not enough to set the next PIN: that takes the code returned here. */
export async function resetPin(services: Services, tx: Transaction, userId: string) {
  const resetCode = formatLinkCode(readableCode(LINK_CODE_LENGTH));
  await tx.db
    .updateTable('users')
    .set({ ...withoutPin, pinResetAt: tx.now, resetCodeHash: hashResetCode(services, userId, resetCode) })
    .where('id', '=', userId)
    .execute();
  await endSignIns(tx, 'userId', userId);
  await audit(tx, { action: 'user.pin_reset', userId });
  return { resetCode, expiresAt: later(tx.now, RESET_CODE_LIFETIME_MS) };
}

/** Wrong codes count against the sign-in alone, so whoever holds the SIM can't use up the owner's tries. */
export async function checkResetCode(
  services: Services,
  tx: Transaction,
  { user, caller, resetCode }: { user: Row<'users'>; caller: Caller; resetCode?: string },
): Promise<Refusal | undefined> {
  if (!user.pinResetAt) return undefined;
  if (!resetCode || (resetCodeExpiry(user) ?? '') <= tx.now) throw new Refusal('reset_code_needed');
  const own = await lockOwnGuesses(tx, caller);
  throwIfRefusal(ownLock(own));
  const isRight = hashResetCode(services, user.id, resetCode) === user.resetCodeHash;
  const attemptsLeft = await countOwnGuess(tx, own, isRight);
  if (attemptsLeft instanceof Refusal) return attemptsLeft;
  return isRight ? undefined : new Refusal('wrong_reset_code', { attemptsLeft });
}
