import type { townEndpoints } from '@pesantren/contract';
import { findCity } from '@pesantren/islamic';
import type { HandlersFor } from '../../access/handlers';
import { audit } from '../../platform/audit';
import { Refusal } from '../../platform/errors';

export const townHandlers: HandlersFor<typeof townEndpoints> = {
  getSchoolTown: async ({ db }) => ({
    town: (await db.selectFrom('schoolTown').select(['name', 'province']).executeTakeFirst()) ?? null,
  }),

  setSchoolTown: ({ input, write }) =>
    write(async (tx) => {
      if (!findCity(input)) throw new Refusal('unknown_town');
      await tx.db
        .insertInto('schoolTown')
        .values({ id: 1, ...input })
        .onConflict((conflict) => conflict.column('id').doUpdateSet(input))
        .execute();
      await audit(tx, { action: 'town.set', detail: { to: input.name } });
    }),
};
