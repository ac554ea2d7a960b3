import { deletionDeadline, deletionEndpoints } from '@pesantren/contract';
import type { HandlersFor } from '../../access/handlers';
import { audit } from '../../platform/audit';
import { mapPage, readPage } from '../../platform/db/paging';
import { emptyWriteAheadLog } from '../../platform/db/sqlite';
import { Refusal } from '../../platform/errors';
import { touchSchool } from '../../platform/schoolState';
import type { Work } from '../../platform/work';
import { newUser } from '../auth/users';
import { erasers } from './erasers';
import { lockLivingUser, refuseLastAdmin } from '../admin/userChanges';

async function setRequested(work: Work, userId: string, isRequested: boolean): Promise<void> {
  const user = await lockLivingUser(work, userId);
  // Asking again must not move the deadline.
  if (isRequested === (user.deletionRequestedAt !== null)) return;
  await work.db
    .updateTable('users')
    .set({ deletionRequestedAt: isRequested ? work.now : null })
    .where('id', '=', userId)
    .execute();
  await audit(work, { action: isRequested ? 'deletion.requested' : 'deletion.cancelled', userId });
  work.emit([userId], 'me:changed', {});
}

async function eraseUser(work: Work, userId: string): Promise<void> {
  const user = await lockLivingUser(work, userId);
  if (!user.deletionRequestedAt) throw new Refusal('deletion_not_requested');
  await refuseLastAdmin(work, user);

  for (const erase of erasers) await erase(work, user);
  await work.db
    .updateTable('users')
    // Writing the id, even unchanged, makes SQLite search every table that refers to users.
    .set({ ...newUser('', user.createdAt), id: undefined, phone: null })
    .where('id', '=', userId)
    .execute();
  // Cached profiles name guardians and staff.
  await touchSchool(work.db);
  await audit(work, { action: 'deletion.completed', userId });
}

export const deletionHandlers: HandlersFor<typeof deletionEndpoints> = {
  requestDeletion: ({ caller, write }) => write((work) => setRequested(work, caller.id, true)),
  cancelDeletion: ({ caller, write }) => write((work) => setRequested(work, caller.id, false)),

  async listDeletionRequests({ db, input }) {
    const query = db
      .selectFrom('users')
      .select(['id', 'name', 'phone', 'deletionRequestedAt'])
      .where('deletionRequestedAt', 'is not', null)
      .$narrowType<{ phone: string; deletionRequestedAt: string }>();
    return mapPage(await readPage(query, ['deletionRequestedAt', 'id'], input, 'asc'), (user) => ({
      ...user,
      requestedAt: user.deletionRequestedAt,
      dueAt: deletionDeadline(user.deletionRequestedAt),
    }));
  },

  async completeDeletion({ services, input, write }) {
    await write((work) => eraseUser(work, input.id));
    // SQLite zeroes what is deleted, but its write-ahead log still holds the old pages.
    if (services.engine === 'sqlite') await emptyWriteAheadLog(services.db);
  },
};
