import type { DonationProgram } from '@pesantren/contract';
import type { Db, Row } from '../../platform/db/tables';
import { found } from '../../platform/errors';

export const selectPrograms = (db: Db) => db.selectFrom('donationPrograms').selectAll();

export const toProgram = (row: Row<'donationPrograms'>): DonationProgram => ({
  ...row,
  active: row.active === 1,
});

export const readProgram = async (db: Db, id: string): Promise<DonationProgram> =>
  toProgram(found(await selectPrograms(db).where('id', '=', id).executeTakeFirst()));

export const confirmedDonations = (db: Db, programId: string) =>
  db
    .selectFrom('payments')
    .where((eb) => eb.and({ targetId: programId, purpose: 'donation', status: 'paid' }));
