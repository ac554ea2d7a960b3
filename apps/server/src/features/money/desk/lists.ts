import {
  type DeskPaymentView,
  instantAt,
  openPaymentStatuses,
  openWithdrawalStatuses,
  owedBillStatuses,
  type PaymentStatus,
  shiftMonth,
} from '@pesantren/contract';
import { type RawBuilder, sql } from 'kysely';
import type { Handlers } from '../../../access/handlers';
import { studentColumns } from '../../../access/students';
import { readPage } from '../../../platform/db/paging';
import { contains } from '../../../platform/db/search';
import type { Db } from '../../../platform/db/tables';
import type { RequestContext } from '../../../platform/services';
import { matchesStudent } from '../../students/queries';
import { readPayments, selectPayments } from '../payments/queries';

const hasStatus = (statuses: readonly PaymentStatus[]) =>
  sql<boolean>`payments.status in (${sql.join(statuses)})`;

const paymentViews: Record<DeskPaymentView, RawBuilder<boolean>> = {
  waiting: hasStatus(openPaymentStatuses),
  lapsed: hasStatus(['failed', 'expired', 'cancelled']),
  refunds: sql`"refundAmount" > 0 and "refundedAt" is null`,
  all: sql`1 = 1`,
};

export const overdueBills = ({ db, today }: RequestContext) =>
  db
    .selectFrom('bills')
    .innerJoin('students', 'students.id', 'bills.studentId')
    .where('bills.status', 'in', owedBillStatuses)
    .where('dueDate', '<', today);

export function confirmedIn({ school }: RequestContext, month: string) {
  const startOf = (period: string) => instantAt(`${period}-01`, '00:00', school.timeZone);
  return sql<boolean>`"paidAt" >= ${startOf(month)} and "paidAt" < ${startOf(shiftMonth(month, 1))}`;
}

const openWithdrawals = (db: Db) =>
  db.selectFrom('withdrawRequests as request').where('request.status', 'in', openWithdrawalStatuses);

const rowCount = sql<number>`count(*)`;
const sumOf = (column: string) => sql<number>`coalesce(sum(${sql.ref(column)}), 0)`;

export const deskListHandlers = {
  getFinanceSummary(call) {
    const { db } = call;
    const counted = (view: DeskPaymentView) =>
      db.selectFrom('payments').where(paymentViews[view]).select(rowCount.as('n')).$asScalar();
    return db
      .selectNoFrom([
        counted('waiting').as('waitingPayments'),
        counted('refunds').as('openRefunds'),
        openWithdrawals(db).select(rowCount.as('n')).$asScalar().as('openWithdrawals'),
        overdueBills(call).select(sumOf('amount').as('n')).$asScalar().as('arrearsTotal'),
        db.selectFrom('accounts').select(sumOf('balance').as('n')).$asScalar().as('balancesTotal'),
      ])
      .executeTakeFirstOrThrow();
  },

  getPaymentsReceived: (call) =>
    call.db
      .selectFrom('payments')
      .select([rowCount.as('count'), sumOf('amount').as('total')])
      .where(confirmedIn(call, call.input.month))
      // `status = 'paid'` would draw SQLite to the index of every paid payment.
      .where('status', '<>', 'reversed')
      .executeTakeFirstOrThrow(),

  listDeskPayments(call) {
    const { view, search } = call.input;
    let query = selectPayments(call.db).where(paymentViews[view]);
    if (search)
      query = query.where((eb) =>
        eb.or([
          contains('reference', search),
          contains('users.name', search),
          contains('applicantName', search),
          matchesStudent(search),
        ]),
      );
    return readPayments(call, query, call.input);
  },

  listDeskWithdrawals({ db, input }) {
    const requests = openWithdrawals(db)
      .innerJoin('accounts', 'accounts.id', 'accountId')
      .innerJoin('students', 'students.id', 'studentId')
      .selectAll('request')
      .select(['students.name as studentName', 'class', 'balance'])
      .where(matchesStudent(input.search ?? ''));
    return readPage(requests, ['request.id'], input, 'asc');
  },

  listArrears(call) {
    const debtors = overdueBills(call)
      .select([...studentColumns, rowCount.as('billCount'), sumOf('amount').as('total')])
      .where(matchesStudent(call.input.search ?? ''))
      .groupBy('students.id');
    return readPage(debtors, ['students.name', 'students.id'], call.input, 'asc');
  },
} satisfies Partial<Handlers>;
