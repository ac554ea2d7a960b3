import { userEndpoints } from '@pesantren/contract';
import type { HandlersFor } from '../../access/handlers';
import { refuseReviewAccount } from '../../access/reviewAccount';
import { Refusal } from '../../platform/errors';
import type { Transaction } from '../../platform/transaction';
import { resetPin } from './auth/pinResets';
import { addUser, changePhone, lockLivingUser, updateUser } from './changes';
import { readManagedUser, searchUsers } from './queries';

/** On one's own account, a reset would let whoever holds the phone skip the old PIN. */
async function lockAnotherUser(tx: Transaction, id: string) {
  if (id === tx.actorId) throw new Refusal('not_on_own_account');
  await refuseReviewAccount(tx.db, id);
  return lockLivingUser(tx, id);
}

export const userHandlers: HandlersFor<typeof userEndpoints> = {
  listUsers: ({ db, input }) => searchUsers(db, input),
  getUser: ({ db, input }) => readManagedUser(db, input.id),
  addUser: ({ input, write }) => write((tx) => addUser(tx, input)),
  updateUser: ({ input, write }) => write((tx) => updateUser(tx, input)),
  resetUserPin: ({ services, input, write }) =>
    write(async (tx) => resetPin(services, tx, (await lockAnotherUser(tx, input.id)).id)),
  changeUserPhone: ({ input, write }) =>
    write(async (tx) => changePhone(tx, await lockAnotherUser(tx, input.id), input.phone)),
};
