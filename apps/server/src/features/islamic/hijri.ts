import { hijriEndpoints } from '@pesantren/contract';
import { hijriMonths, possibleStarts } from '@pesantren/islamic';
import type { HandlersFor } from '../../access/handlers';
import { audit } from '../../platform/audit';
import { wholeList } from '../../platform/db/paging';
import type { Db } from '../../platform/db/tables';
import { Refusal } from '../../platform/errors';

const announcedStarts = (db: Db) =>
  db.selectFrom('hijriMonthStarts').selectAll().orderBy('year').orderBy('month').execute();

export const hijriHandlers: HandlersFor<typeof hijriEndpoints> = {
  listMonthStarts: async ({ db }) => wholeList(await announcedStarts(db)),

  setMonthStart: ({ input, write }) =>
    write(async (tx) => {
      const possible = possibleStarts(hijriMonths(await announcedStarts(tx.db)), input);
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
      tx.emit('everyone', 'flags:changed', {});
    }),

  clearMonthStart: ({ input, write }) =>
    write(async (tx) => {
      await tx.db
        .deleteFrom('hijriMonthStarts')
        .where((eb) => eb.and(input))
        .execute();
      await audit(tx, { action: 'hijri.removed', detail: input });
      tx.emit('everyone', 'flags:changed', {});
    }),
};
