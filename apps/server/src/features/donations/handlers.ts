import { donationEndpoints, type InputOf, isTakingDonations, totalOf } from '@pesantren/contract';
import { isAdmin } from '../../access/caller';
import type { HandlersFor } from '../../access/handlers';
import { audit } from '../../platform/audit';
import { mapPage, readPage } from '../../platform/db/paging';
import { invalidField, Refusal } from '../../platform/errors';
import { newId } from '../../platform/ids';
import type { Transaction } from '../../platform/transaction';
import { confirmedDonations, readProgram, selectPrograms, toProgram } from './programs';

async function saveProgram(tx: Transaction, input: InputOf<'changeDonationProgram'>) {
  const { id, title, description = '', target, endsAt, active } = input;
  const terms = { title, description, target, endsAt, active: Number(active) };
  await tx.db
    .insertInto('donationPrograms')
    .values({ id, ...terms, collected: 0 })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(terms))
    .execute();
  await audit(tx, { action: 'donation_program.saved', recordId: id, detail: { target, endsAt, active } });
  return { id };
}

export const donationHandlers: HandlersFor<typeof donationEndpoints> = {
  async listDonations({ db, today, input }) {
    const running = selectPrograms(db).where('active', '=', 1).where('endsAt', '>=', today);
    return mapPage(await readPage(running, ['endsAt', 'id'], input, 'asc'), toProgram);
  },

  async getDonationProgram({ db, today, caller, input }) {
    const program = await readProgram(db, input.id);
    if (!isTakingDonations(program, today) && !isAdmin(caller)) throw new Refusal('not_found');
    const own = await confirmedDonations(db, program.id)
      .select('amount')
      .where('userId', '=', caller.id)
      .execute();
    return { ...program, ownTotal: totalOf(own) };
  },

  listDonationPrograms: async ({ db, input }) =>
    mapPage(await readPage(selectPrograms(db), ['id'], input), toProgram),

  async addDonationProgram({ input, today, write }) {
    if (input.endsAt < today) throw invalidField('endsAt', 'in_past');
    return write((tx) => saveProgram(tx, { id: newId(), ...input }));
  },

  changeDonationProgram: ({ input, write }) =>
    write(async (tx) => saveProgram(tx, { ...(await readProgram(tx.db, input.id)), ...input })),

  async listDonors({ db, input }) {
    const program = await readProgram(db, input.id);
    const query = confirmedDonations(db, program.id)
      .leftJoin('users', 'users.id', 'userId')
      .select(['payments.id', 'name', 'amount', 'paidAt'])
      .$narrowType<{ paidAt: string }>();
    return readPage(query, ['payments.id'], input);
  },
};
