import type { Row } from '../../platform/db/tables';
import type { Transaction } from '../../platform/transaction';

/**
 * Financial records stay, and refer to the user by id alone. The desk's free-text reasons may name the
 * payer, so they go. An open checkout is left to expire, since its money may be on the way.
 */
export async function eraseMoneyTraces({ db }: Transaction, { id: userId }: Row<'users'>): Promise<void> {
  const paymentIds = db.selectFrom('payments').select('id').where('userId', '=', userId);
  await db.updateTable('transactions').set({ note: '' }).where('moveId', 'in', paymentIds).execute();
  await db.updateTable('payments').set({ note: '' }).where('userId', '=', userId).execute();
  await db
    .updateTable('withdrawRequests')
    .set({ decisionNote: '' })
    .where('requestedBy', '=', userId)
    .execute();
}
