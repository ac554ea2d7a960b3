import {
  type AdmissionPeriod,
  type InputOf,
  openPaymentStatuses,
  periodEndpoints,
} from '@pesantren/contract';
import type { HandlersFor } from '../../access/handlers';
import { audit } from '../../platform/audit';
import { lock } from '../../platform/db/lock';
import { readPage } from '../../platform/db/paging';
import type { Db } from '../../platform/db/tables';
import { found, Refusal } from '../../platform/errors';
import { newId } from '../../platform/ids';
import type { RequestContext } from '../../platform/services';
import type { Transaction } from '../../platform/transaction';
import { cancelNeedlessCheckouts } from './fees';

const selectPeriods = (db: Db) => db.selectFrom('admissionPeriods').selectAll();

/** The period that is open, or else the next one, or else the last one. */
export const currentPeriod = async ({ db, today }: RequestContext): Promise<AdmissionPeriod | undefined> =>
  (await selectPeriods(db).where('closesAt', '>=', today).orderBy('opensAt').executeTakeFirst()) ??
  selectPeriods(db).orderBy('opensAt', 'desc').limit(1).executeTakeFirst();

export const readPeriod = async (db: Db, id: string) =>
  found(await selectPeriods(db).where('id', '=', id).executeTakeFirst());

async function savePeriod(
  tx: Transaction,
  { id, information = '', ...terms }: InputOf<'changeAdmissionPeriod'>,
) {
  const { db } = tx;
  // Two admins saving at once must see each other's dates.
  await lock(tx, 'admission-periods');
  const overlapping = selectPeriods(db)
    .where('id', '<>', id)
    .where('opensAt', '<=', terms.closesAt)
    .where('closesAt', '>=', terms.opensAt);
  if (await overlapping.executeTakeFirst()) throw new Refusal('period_overlaps');

  await db
    .insertInto('admissionPeriods')
    .values({ id, ...terms, information })
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ ...terms, information }))
    .execute();
  const beingPaid = await db
    .selectFrom('payments')
    .innerJoin('applications', 'applications.id', 'targetId')
    .select('applications.id')
    .where('payments.status', 'in', openPaymentStatuses)
    .where('periodId', '=', id)
    .execute();
  for (const application of beingPaid) await cancelNeedlessCheckouts(tx, application.id);
  await audit(tx, { action: 'admission_period.saved', recordId: id, detail: terms });
  return { id };
}

export const periodHandlers: HandlersFor<typeof periodEndpoints> = {
  getAdmission: async (call) => ({ period: (await currentPeriod(call)) ?? null }),

  listAdmissionPeriods({ db, input }) {
    const query = selectPeriods(db).select((eb) =>
      eb
        .selectFrom('applications')
        .select(eb.fn.countAll<number>().as('count'))
        .whereRef('periodId', '=', 'admissionPeriods.id')
        .where('status', '<>', 'draft')
        .$asScalar()
        .$notNull()
        .as('applicants'),
    );
    return readPage(query, ['opensAt'], input);
  },

  getAdmissionPeriod: ({ db, input }) => readPeriod(db, input.id),

  addAdmissionPeriod: ({ input, write }) => write((tx) => savePeriod(tx, { id: newId(), ...input })),

  changeAdmissionPeriod: ({ input, write }) =>
    write(async (tx) => savePeriod(tx, { ...(await readPeriod(tx.db, input.id)), ...input })),

  removeAdmissionPeriod: ({ input: { id }, write }) =>
    write(async (tx) => {
      const { db } = tx;
      await readPeriod(db, id);
      if (
        await db
          .selectFrom('applications')
          .select('id')
          .where('periodId', '=', id)
          .limit(1)
          .executeTakeFirst()
      )
        throw new Refusal('period_in_use');
      await db.deleteFrom('admissionPeriods').where('id', '=', id).execute();
      await audit(tx, { action: 'admission_period.removed', recordId: id });
    }),
};
