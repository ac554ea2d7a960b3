import { sql } from 'kysely';
import { hasChildren } from '../../access/caller';
import type { Db } from '../../platform/db/tables';

/** Whether the school has vouched for this number. Anyone can make an account, so having one is not enough. */
export async function isKnownNumber(db: Db, phone: string): Promise<boolean> {
  const user = await db
    .selectFrom('users')
    .select('id')
    .where('phone', '=', phone)
    .where((eb) =>
      eb.or([
        eb('roles', '<>', sql.lit('[]')),
        eb('studentId', 'is not', null),
        eb('identityStatus', '=', 'verified'),
        eb('reviewCodeHash', 'is not', null),
        hasChildren,
      ]),
    )
    .executeTakeFirst();
  const onRoster = db.selectFrom('contacts').select('studentId').where('phone', '=', phone).limit(1);
  return Boolean(user ?? (await onRoster.executeTakeFirst()));
}
