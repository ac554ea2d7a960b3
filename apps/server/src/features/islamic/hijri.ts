import { hijriEndpoints } from '@pesantren/contract';
import { hijriMonths, type MonthStart, overriddenStarts, possibleStarts } from '@pesantren/islamic';
import type { HandlersFor } from '../../access/handlers';
import { audit } from '../../platform/audit';
import { lock } from '../../platform/db/lock';
import { wholeList } from '../../platform/db/paging';
import type { Db } from '../../platform/db/tables';
import { Refusal } from '../../platform/errors';
import type { Transaction } from '../../platform/transaction';

const announcedStarts = (db: Db) =>
  db.selectFrom('hijriMonthStarts').selectAll().orderBy('year').orderBy('month').execute();

/** Makes a change to the announced starts, and refuses it if it pushes another month off its announced day. */
async function changeStarts(tx: Transaction, change: (before: MonthStart[]) => Promise<void>): Promise<void> {
  await lock(tx, 'hijri');
  const before = await announcedStarts(tx.db);
  await change(before);
  const overriddenBefore = overriddenStarts(before).map(({ startsOn }) => startsOn);
  const pushed = overriddenStarts(await announcedStarts(tx.db)).find(
    ({ startsOn }) => !overriddenBefore.includes(startsOn),
  );
  if (pushed) throw new Refusal('later_month_announced', { ...pushed });
  tx.emit('everyone', 'flags:changed', {});
}

export const hijriHandlers: HandlersFor<typeof hijriEndpoints> = {
  listMonthStarts: async ({ db }) => wholeList(await announcedStarts(db)),

  setMonthStart: ({ input, write }) =>
    write((tx) =>
      changeStarts(tx, async (before) => {
        const possible = possibleStarts(hijriMonths(before), input);
        if (!possible.length)
          throw new Refusal('not_found', { message: 'The Hijri table does not reach that month.' });
        if (!possible.includes(input.startsOn)) throw new Refusal('impossible_month_start', { possible });
        await tx.db
          .insertInto('hijriMonthStarts')
          .values(input)
          .onConflict((conflict) =>
            conflict.columns(['year', 'month']).doUpdateSet({ startsOn: input.startsOn }),
          )
          .execute();
        await audit(tx, { action: 'hijri.set', detail: input });
      }),
    ),

  clearMonthStart: ({ input, write }) =>
    write((tx) =>
      changeStarts(tx, async () => {
        await tx.db
          .deleteFrom('hijriMonthStarts')
          .where((eb) => eb.and(input))
          .execute();
        await audit(tx, { action: 'hijri.removed', detail: input });
      }),
    ),
};
