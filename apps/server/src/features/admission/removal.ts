import { type Application, type InputOf, isRemovable } from '@pesantren/contract';
import { announce } from '../../access/announce';
import { audit } from '../../platform/audit';
import { found, Refusal } from '../../platform/errors';
import type { Transaction } from '../../platform/transaction';
import { removeNotices, sendNotice } from '../notices/send';
import { cancelNeedlessCheckouts } from './fees';
import { deleteApplication } from './forms';
import { lockApplication } from './queries';

async function lockOthers(tx: Transaction, { id, userId }: Application): Promise<Application[]> {
  const others = await tx.db
    .selectFrom('applications')
    .select('id')
    .where('userId', '=', userId)
    .where('id', '<>', id)
    .execute();
  const removable: Application[] = [];
  for (const other of others) {
    const application = await lockApplication(tx, other.id);
    if (application && isRemovable(application)) removable.push(application);
  }
  return removable;
}

/** Money that still arrives for a removed application goes on the refund list. */
export async function removeApplications(
  tx: Transaction,
  { id, wholeAccount }: InputOf<'removeApplication'>,
): Promise<{ removed: number }> {
  const chosen = found(await lockApplication(tx, id));
  if (!isRemovable(chosen)) throw new Refusal('not_removable');
  const removed = [chosen, ...(wholeAccount ? await lockOthers(tx, chosen) : [])];

  for (const { id: recordId, userId } of removed) {
    await deleteApplication(tx, recordId);
    await cancelNeedlessCheckouts(tx, recordId);
    await removeNotices(tx, [recordId]);
    await audit(tx, { action: 'application.removed', userId, recordId });
  }
  await announce(tx, 'admission', [chosen.userId]);
  await sendNotice(tx, [chosen.userId], { kind: 'application_removed', path: 'admission' });
  return { removed: removed.length };
}
