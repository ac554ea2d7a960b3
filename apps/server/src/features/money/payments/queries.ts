import { openPaymentStatuses, type Page, type Payment, type Role } from '@pesantren/contract';
import { sql } from 'kysely';
import { isAdmin } from '../../../access/caller';
import { permittedStudents, type Viewer } from '../../../access/students';
import { inBatches } from '../../../platform/db/batches';
import { mapPage, type PageRequest, readPage } from '../../../platform/db/paging';
import type { Db } from '../../../platform/db/tables';
import { found } from '../../../platform/errors';
import { permissionOverPayment } from './status';

/** Names are joined, never copied, so a deleted user's payments stay without one. */
export const selectPayments = (db: Db) =>
  db
    .selectFrom('payments')
    .leftJoin('users', 'users.id', 'payments.userId')
    .leftJoin('students', 'students.id', 'payments.studentId')
    .leftJoin('applications', 'applications.id', 'payments.targetId')
    .selectAll('payments')
    .select(({ fn }) => [
      'users.name as payerName',
      fn.coalesce('students.name', 'applicantName').as('studentName'),
    ]);

type PaymentQuery = ReturnType<typeof selectPayments>;

/** Of these payments, those that the caller may resume or cancel: their own, and any for their child. */
export async function ownCheckouts(viewer: Viewer, ids: readonly string[]): Promise<string[]> {
  const own = await inBatches(ids, (batch) =>
    viewer.db
      .selectFrom('payments')
      .select('id')
      .where('id', 'in', batch)
      .where(paidByOrFor(viewer, ['guardian']))
      .execute(),
  );
  return own.map(({ id }) => id);
}

export async function readPayments(
  viewer: Viewer,
  query: PaymentQuery,
  request: PageRequest = {},
): Promise<Page<Payment>> {
  const page = await readPage(query, ['payments.createdAt', 'payments.id'], request);
  const lines = await inBatches(
    page.items.map(({ id }) => id),
    (ids) =>
      viewer.db
        .selectFrom('paymentBills')
        .innerJoin('bills', 'bills.id', 'billId')
        .select(['paymentBills.paymentId', 'id', 'period', 'amount'])
        .where('paymentBills.paymentId', 'in', ids)
        .orderBy('period')
        .execute(),
  );
  const open = page.items.filter(({ status }) => openPaymentStatuses.includes(status));
  const resumable = await ownCheckouts(
    viewer,
    open.map(({ id }) => id),
  );
  return mapPage(page, (row) => {
    const bills = lines.filter(({ paymentId }) => paymentId === row.id);
    return {
      ...row,
      bills,
      billIds: bills.map(({ id }) => id),
      payerName: row.payerName ?? '',
      checkoutUrl: resumable.includes(row.id) ? row.checkoutUrl : null,
    };
  });
}

/** What the caller paid, and what anyone paid for the caller's own students. */
export function paidByOrFor(viewer: Viewer, roles: readonly Role[] = ['guardian', 'student']) {
  const { id, studentId } = viewer.caller;
  // Spares testing the permission on every student of the school.
  const nearby = sql`select "studentId" from "guardianLinks" where "userId" = ${id} union all select ${studentId}`;
  const forOwnStudents = (['bill', 'topup'] as const).map((purpose) => {
    const isOwn = permittedStudents(viewer, permissionOverPayment(purpose), roles);
    return sql`select p.id from payments p where p.purpose = ${purpose} and p."studentId" in (select id from students where id in (${nearby}) and ${isOwn})`;
  });
  const byCaller = sql`select p.id from payments p where p."userId" = ${id}`;
  // A union, unlike an `or`, lets both engines use an index for each part.
  return sql<boolean>`payments.id in (${sql.join([byCaller, ...forOwnStudents], sql` union all `)})`;
}

export async function readPayment(viewer: Viewer, id: string): Promise<Payment> {
  const { db, caller } = viewer;
  let query = selectPayments(db).where('payments.id', '=', id);
  if (!isAdmin(caller) && !caller.roles.includes('finance')) query = query.where(paidByOrFor(viewer));
  return found((await readPayments(viewer, query)).items[0]);
}
