import { billEndpoints } from '@pesantren/contract';
import type { HandlersFor } from '../../../access/handlers';
import { studentColumns } from '../../../access/students';
import { audit } from '../../../platform/audit';
import { mapPage, readPage, wholeList } from '../../../platform/db/paging';
import { found, Refusal } from '../../../platform/errors';
import { lockStudents } from '../../students/records/changes';
import { generateBills, planBills, voidBills, voidMonth } from './billing';

export const billHandlers: HandlersFor<typeof billEndpoints> = {
  listBills: ({ db, student }) =>
    db
      .selectFrom('bills')
      .selectAll()
      .where('studentId', '=', student.id)
      .orderBy('period', 'desc')
      .orderBy('id', 'desc')
      .execute()
      .then(wholeList),

  previewBills: async ({ db, input }) => (await planBills(db, input)).outcome,

  generateBills: ({ input, write }) => write((tx) => generateBills(tx, input)),

  voidMonthBills: ({ input, write }) => write((tx) => voidMonth(tx, input)),

  voidBill: ({ input, write }) =>
    write(async (tx) => {
      await lockStudents(tx, [input.studentId]);
      if (await voidBills(tx, (eb) => eb.and(input))) return;
      const bill = await tx.db
        .selectFrom('bills')
        .select('status')
        .where((eb) => eb.and(input))
        .executeTakeFirst();
      throw new Refusal('wrong_status', found(bill));
    }),

  async listTuitionRates({ db, input }) {
    const rates = db
      .selectFrom('tuitionRates')
      .innerJoin('students', 'students.id', 'studentId')
      .select([...studentColumns, 'amount']);
    return mapPage(await readPage(rates, ['name', 'id'], input, 'asc'), ({ amount, ...student }) => ({
      id: student.id,
      student,
      amount,
    }));
  },

  setTuitionRate: ({ input: { studentId, amount }, write }) =>
    write(async (tx) => {
      await tx.db
        .insertInto('tuitionRates')
        .values({ studentId, amount })
        .onConflict((conflict) => conflict.column('studentId').doUpdateSet({ amount }))
        .execute();
      await audit(tx, { action: 'tuition.set', studentId, detail: { amount } });
    }),

  removeTuitionRate: ({ input: { studentId }, write }) =>
    write(async (tx) => {
      await tx.db.deleteFrom('tuitionRates').where('studentId', '=', studentId).execute();
      await audit(tx, { action: 'tuition.removed', studentId });
    }),
};
