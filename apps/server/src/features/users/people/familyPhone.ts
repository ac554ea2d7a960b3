import { audit } from '../../../platform/audit';
import type { Row } from '../../../platform/db/tables';
import { Refusal } from '../../../platform/errors';
import type { Transaction } from '../../../platform/transaction';
import { keepingProfilesCurrent, mayLead } from './leads';

/** A blank number withdraws it, which she can also do after losing her role. The user must be locked. */
export async function setFamilyPhone(
  tx: Transaction,
  user: Row<'users'>,
  familyPhone: string,
): Promise<void> {
  if (familyPhone === user.familyPhone) return;
  if (familyPhone && !mayLead(user)) throw new Refusal('forbidden');
  await keepingProfilesCurrent(tx, user.id, async () => {
    await tx.db.updateTable('users').set({ familyPhone }).where('id', '=', user.id).execute();
  });
  await audit(tx, { action: `family_phone.${familyPhone ? 'set' : 'withdrawn'}`, userId: user.id });
  tx.emit([user.id], 'me:changed', {});
}
