import type { Row } from '../../../platform/db/tables';
import type { Transaction } from '../../../platform/transaction';
import { removeGuardian } from '../../links/guardians';
import { endSignIns } from '../auth/signIns';

/**
 * Removes what one feature holds about a user whose deletion request is being completed. `user` still has
 * its name and phone. The row itself stays, blanked, so records may go on referring to its id.
 */
export type Eraser = (tx: Transaction, user: Row<'users'>) => Promise<void>;

export const eraseLinks: Eraser = async (tx, { id }) => {
  const links = await tx.db
    .selectFrom('guardianLinks')
    .select('studentId')
    .where('userId', '=', id)
    .execute();
  for (const { studentId } of links) await removeGuardian(tx, studentId, id);
  await tx.db.deleteFrom('assignments').where('userId', '=', id).execute();
};

export const eraseSignIns: Eraser = async (tx, { id, phone }) => {
  await endSignIns(tx, 'userId', id);
  await tx.db.deleteFrom('oneTimeCodes').where('phone', '=', phone).execute();
};

export const eraseInbox: Eraser = async ({ db }, { id }) => {
  await db.deleteFrom('notices').where('userId', '=', id).execute();
};
