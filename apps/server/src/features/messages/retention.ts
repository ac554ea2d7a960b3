import { DAY_MS, later } from '@pesantren/contract';
import type { Row } from '../../platform/db/tables';
import type { Services } from '../../platform/services';
import type { Transaction } from '../../platform/transaction';
import { readNote } from '../../platform/upkeep';

/** Long enough to check a quarter's bill from the gateway. */
const TEXT_LIFETIME_MS = 90 * DAY_MS;

export async function dropOldTexts({ db, clock }: Services): Promise<void> {
  // A clock that has lately leapt may yet be set back.
  if ((await readNote(db, 'clock'))?.leap) return;
  await db
    .deleteFrom('textMessages')
    .where('settledAt', '<', later(clock.now(), -TEXT_LIFETIME_MS))
    .execute();
}

/** An invitation went to the number before it had an account, and an urgent text may have gone to an earlier one. */
export async function eraseTexts({ db }: Transaction, { id, phone }: Row<'users'>): Promise<void> {
  const usedNumbers = db.selectFrom('textMessages').select('phone').where('userId', '=', id);
  await db
    .deleteFrom('textMessages')
    .where((eb) =>
      eb.or([
        eb('userId', '=', id),
        eb('userId', 'is', null).and(eb('phone', '=', phone).or('phone', 'in', usedNumbers)),
      ]),
    )
    .execute();
}
