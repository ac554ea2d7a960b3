import type { Row } from '../../../platform/db/tables';
import { found } from '../../../platform/errors';
import type { Transaction } from '../../../platform/transaction';
import { announceRosterChanges, lockRoster } from '../../students/changes';
import { blankersFor } from './blanking';

/** Takes the user off the roster: by number anywhere, and by name among the contacts of their own children. */
export async function eraseContacts(
  tx: Transaction,
  user: Row<'users'>,
  children: readonly { id: string }[],
): Promise<void> {
  await lockRoster(tx);
  const phone = found(user.phone);
  const { inAnyName } = blankersFor(phone, user.name);
  const candidates = await tx.db
    .selectFrom('contacts')
    .selectAll()
    .where((eb) => eb.or([eb('phone', '=', phone), ...children.map(({ id }) => eb('studentId', '=', id))]))
    .execute();
  const theirs = candidates.filter(
    (contact) => contact.phone === phone || inAnyName(contact.name) !== contact.name,
  );
  for (const { studentId, relation } of theirs)
    await tx.db
      .deleteFrom('contacts')
      .where((eb) => eb.and({ studentId, relation }))
      .execute();
  await announceRosterChanges(
    tx,
    theirs.map(({ studentId }) => studentId),
  );
}
