import type { Db } from '../../platform/db/tables';

/** What is wrong in the school's money, as sentences. Empty when every rupiah is accounted for. */
export async function ledgerFaults(db: Db): Promise<string[]> {
  const unaccounted = await db
    .selectFrom('payments')
    .select('id')
    .where('status', '=', 'paid')
    .where((eb) => eb('amount', '<>', eb('appliedAmount', '+', eb.ref('refundAmount'))))
    .execute();
  return unaccounted.map(({ id }) => `Payment ${id} is not fully applied or listed for refund.`);
}
