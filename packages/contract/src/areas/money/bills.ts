import { adminsOnly, endpoint } from '../../core/endpoint';
import { date, done, id, label, month, page, paging } from '../../core/fields';
import {
  Fault,
  type Infer,
  integer,
  list,
  nullable,
  object,
  oneOf,
  optional,
  orBlank,
  refine,
} from '../../core/schema';
import { student } from '../students/directory';
import { rupiah, rupiahFrom } from './rupiah';

const billStatuses = ['unpaid', 'pending', 'paid', 'void'] as const;
export type BillStatus = (typeof billStatuses)[number];

/** A pending bill is still owed: its money has not been confirmed. */
export const owedBillStatuses: readonly BillStatus[] = ['unpaid', 'pending'];

const bill = object({
  id,
  studentId: id,
  period: month,
  amount: integer(),
  dueDate: date,
  status: oneOf(billStatuses),
  /** The payment that holds a pending bill, or settled a paid one. */
  paymentId: nullable(id),
});
export type Bill = Infer<typeof bill>;

/** Without a class, the whole school. */
const billingScope = { period: month, class: optional(orBlank(label)) };

const billingRun = refine(object({ ...billingScope, amount: rupiah, dueDate: date }), (run) => {
  if (run.dueDate < run.period) throw new Fault('before_start', { field: 'dueDate' });
  return run;
});
export type BillingRun = Infer<typeof billingRun>;

const billingOutcome = object({
  count: integer(),
  total: integer(),
  /** Of `count`, the bills at a student's own amount. */
  atOwnRate: integer(),
  exempt: integer(),
  alreadyBilled: integer(),
});
export type BillingOutcome = Infer<typeof billingOutcome>;

const billingOffice = { access: adminsOnly, feature: 'bills' } as const;
const studentBilling = { access: { student: 'manage' }, feature: 'bills' } as const;

export const billEndpoints = {
  listBills: endpoint({
    summary: "All of a student's bills, latest month first",
    method: 'GET',
    path: '/students/:studentId/bills',
    access: { student: 'bills' },
    reads: ['bills'],
    input: object({ studentId: id }),
    output: page(bill),
  }),
  previewBills: endpoint({
    summary: "What generating a month's bills would add",
    method: 'GET',
    path: '/bills/preview',
    ...billingOffice,
    reads: ['bills', 'tuition', 'roster'],
    input: billingRun,
    output: billingOutcome,
  }),
  generateBills: endpoint({
    summary: 'Bill every enrolled student who has no bill for the month yet',
    method: 'POST',
    path: '/bills',
    ...billingOffice,
    changes: ['bills'],
    input: billingRun,
    output: billingOutcome,
  }),
  voidMonthBills: endpoint({
    summary: "Void a month's bills that are not paid; a checkout that holds one is cancelled",
    method: 'POST',
    path: '/bills/void',
    ...billingOffice,
    changes: ['bills', 'payments'],
    input: object(billingScope),
    output: object({
      count: integer(),
      /** The names of the students whose checkout was cancelled. */
      cancelledFor: list(label),
    }),
  }),
  voidBill: endpoint({
    summary: 'Void one unpaid bill',
    method: 'POST',
    path: '/students/:studentId/bills/:id/void',
    ...studentBilling,
    changes: ['bills'],
    input: object({ studentId: id, id }),
    output: done,
  }),
  listTuitionRates: endpoint({
    summary: 'Students who are billed an amount of their own, by name',
    method: 'GET',
    path: '/tuition-rates',
    ...billingOffice,
    reads: ['tuition', 'roster'],
    input: object(paging),
    output: page(object({ id, student, amount: integer() })),
  }),
  setTuitionRate: endpoint({
    summary: "Set a student's own amount for future bills; 0 exempts them",
    method: 'PUT',
    path: '/students/:studentId/tuition-rate',
    ...studentBilling,
    changes: ['tuition'],
    input: object({ studentId: id, amount: rupiahFrom(0) }),
    output: done,
  }),
  removeTuitionRate: endpoint({
    summary: 'Bill a student the common amount again',
    method: 'DELETE',
    path: '/students/:studentId/tuition-rate',
    ...studentBilling,
    changes: ['tuition'],
    input: object({ studentId: id }),
    output: done,
  }),
};
