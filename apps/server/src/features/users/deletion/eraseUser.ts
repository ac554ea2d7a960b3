import type { Row } from '../../../platform/db/tables';
import type { Transaction } from '../../../platform/transaction';
import { newUser } from '../accounts';
import type { Eraser } from './erasers';

/** The user must be locked. */
export async function eraseUser(
  tx: Transaction,
  user: Row<'users'>,
  erasers: readonly Eraser[],
): Promise<void> {
  for (const erase of erasers) await erase(tx, user);
  await tx.db
    .updateTable('users')
    // Writing the id, even unchanged, makes SQLite search every table that refers to users.
    .set({ ...newUser('', user.createdAt), id: undefined, phone: null })
    .where('id', '=', user.id)
    .execute();
}
