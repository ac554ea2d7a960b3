import { userEndpoints } from '@pesantren/contract';
import type { HandlersFor } from '../../access/handlers';
import { Refusal } from '../../platform/errors';
import type { Work } from '../../platform/work';
import { resetPin } from '../auth/pins';
import { addUser, changePhone, lockLivingUser, updateUser } from './userChanges';
import { readManagedUser, searchUsers } from './userQueries';

/** On one's own account, a reset would let whoever holds the phone skip the old PIN. */
function lockAnotherUser(work: Work, id: string) {
  if (id === work.actorId) throw new Refusal('not_on_own_account');
  return lockLivingUser(work, id);
}

export const userHandlers: HandlersFor<typeof userEndpoints> = {
  listUsers: ({ db, input }) => searchUsers(db, input),
  getUser: ({ db, input }) => readManagedUser(db, input.id),
  addUser: ({ input, write }) => write((work) => addUser(work, input)),
  updateUser: ({ input, write }) => write((work) => updateUser(work, input)),
  resetUserPin: ({ input, write }) =>
    write(async (work) => resetPin(work, (await lockAnotherUser(work, input.id)).id)),
  changeUserPhone: ({ input, write }) =>
    write(async (work) => changePhone(work, await lockAnotherUser(work, input.id), input.phone)),
};
