import { deletionDeadline, deletionEndpoints } from '@pesantren/contract';
import type { HandlersFor } from '../../../access/handlers';
import { audit } from '../../../platform/audit';
import { mapPage, readPage } from '../../../platform/db/paging';
import { emptyWriteAheadLog } from '../../../platform/db/sqlite';
import { Refusal } from '../../../platform/errors';
import type { Transaction } from '../../../platform/transaction';
import { lockLivingUser, refuseLastAdmin } from '../changes';
import type { Eraser } from './erasers';
import { eraseUser } from './eraseUser';

async function setRequested(tx: Transaction, userId: string, isRequested: boolean): Promise<void> {
  const user = await lockLivingUser(tx, userId);
  // Asking again must not move the deadline.
  if (isRequested === (user.deletionRequestedAt !== null)) return;
  await tx.db
    .updateTable('users')
    .set({ deletionRequestedAt: isRequested ? tx.now : null })
    .where('id', '=', userId)
    .execute();
  await audit(tx, { action: isRequested ? 'deletion.requested' : 'deletion.cancelled', userId });
  tx.emit([userId], 'me:changed', {});
}

async function completeRequest(tx: Transaction, userId: string, erasers: readonly Eraser[]): Promise<void> {
  const user = await lockLivingUser(tx, userId);
  if (!user.deletionRequestedAt) throw new Refusal('deletion_not_requested');
  await refuseLastAdmin(tx, user);
  await eraseUser(tx, user, erasers);
  await audit(tx, { action: 'deletion.completed', userId });
}

export const deletionHandlers = (erasers: readonly Eraser[]): HandlersFor<typeof deletionEndpoints> => ({
  requestDeletion: ({ caller, write }) => write((tx) => setRequested(tx, caller.id, true)),
  cancelDeletion: ({ caller, write }) => write((tx) => setRequested(tx, caller.id, false)),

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
    await write((tx) => completeRequest(tx, input.id, erasers));
    // SQLite zeroes what is deleted, but its write-ahead log still holds the old pages.
    if (services.engine === 'sqlite') await emptyWriteAheadLog(services.db);
  },
});
