import { owedBillStatuses, totalOf } from '@pesantren/contract';
import { requireStudent } from '../../../access/students';
import { invalidField, Refusal } from '../../../platform/errors';
import { lockStudents } from '../../students/records/changes';
import { requireDeskStudent } from '../guard';
import { endCheckout, lockPayment, releaseBills } from '../payments/status';
import type { PurposeRules } from '../purpose';

export const billPurpose: PurposeRules = {
  async quote(tx, caller, { billIds = [], method }) {
    if (!billIds.length) throw invalidField('billIds', 'required');
    if (new Set(billIds).size < billIds.length) throw invalidField('billIds', 'repeated');
    const chosen = tx.db.selectFrom('bills').selectAll().where('id', 'in', billIds);
    const seen = await chosen.execute();
    if (seen.length < billIds.length) throw new Refusal('not_found');

    const studentIds = [...new Set(seen.map(({ studentId }) => studentId))];
    for (const studentId of studentIds) {
      if (method === 'cash') await requireDeskStudent({ ...tx, caller }, studentId, 'bills');
      else await requireStudent({ ...tx, caller }, studentId, 'payBills');
    }
    if (studentIds.length > 1) throw new Refusal('bills_of_two_students');

    await lockStudents(tx, studentIds);
    const bills = await chosen.execute();
    const payable = method === 'cash' ? owedBillStatuses : ['unpaid'];
    if (!bills.every(({ status }) => payable.includes(status))) throw new Refusal('bill_not_payable');
    return { amount: totalOf(bills), studentId: studentIds[0] };
  },

  async hold({ db }, { id: paymentId }, { billIds = [] }) {
    await db
      .insertInto('paymentBills')
      .values(billIds.map((billId) => ({ paymentId, billId })))
      .execute();
    await db
      .updateTable('bills')
      .set({ status: 'pending', paymentId })
      .where('id', 'in', billIds)
      .where('status', '=', 'unpaid')
      .execute();
  },

  async settle(tx, { id }) {
    const bills = await tx.db
      .selectFrom('paymentBills')
      .innerJoin('bills', 'bills.id', 'billId')
      .selectAll('bills')
      .where('paymentBills.paymentId', '=', id)
      .execute();
    const owed = bills.filter(({ status }) => owedBillStatuses.includes(status));
    if (!owed.length) return 0;

    // Money in hand comes before a checkout that may never be paid.
    for (const holderId of new Set(owed.map(({ paymentId }) => paymentId))) {
      if (holderId && holderId !== id) await endCheckout(tx, await lockPayment(tx, holderId), 'cancelled');
    }
    await tx.db
      .updateTable('bills')
      .set({ status: 'paid', paymentId: id })
      .where(
        'id',
        'in',
        owed.map((bill) => bill.id),
      )
      .execute();
    return totalOf(owed);
  },

  reverse: releaseBills,
};
