import type { InputOf } from '@pesantren/contract';
import type { Caller } from '../../../access/caller';
import { invalidField, Refusal } from '../../../platform/errors';
import type { Services } from '../../../platform/services';
import { throwIfRefusal, transact, type Transaction } from '../../../platform/transaction';
import { lockUser, ownRenameRefusal, renameUser, withoutPin } from '../accounts';
import { checkResetCode } from './pinResets';
import { hashPin } from './pins';
import { requireSignIn, unlockSignIn } from './signIns';
import { inTurn } from './turns';

/** Sets the PIN of an account that has none: a new one, or one that was reset. */
export function setFirstPin(
  services: Services,
  caller: Caller,
  { name, pin, resetCode }: InputOf<'setFirstPin'>,
): Promise<void> {
  async function admit(tx: Transaction) {
    const user = await lockUser(tx, caller.id);
    await requireSignIn(tx, caller.signInId);
    if (user.pinHash) throw new Refusal('pin_already_set');
    if (!name && !user.name) throw invalidField('name', 'required');
    return (await checkResetCode(services, tx, { user, caller, resetCode })) ?? user;
  }

  return inTurn(caller.id, async () => {
    throwIfRefusal(await transact(services, caller.id, admit));
    const pinHash = await hashPin(services, pin);
    await transact(services, caller.id, async (tx) => {
      const user = throwIfRefusal(await admit(tx));
      if (name && !ownRenameRefusal(user)) await renameUser(tx, user.id, name);
      await tx.db
        .updateTable('users')
        .set({ ...withoutPin, pinHash })
        .where('id', '=', user.id)
        .execute();
      await unlockSignIn(tx, caller.signInId);
    });
  });
}
