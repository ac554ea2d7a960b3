import { endpoint } from '../../core/endpoint';
import { created, date, done, id, label, page } from '../../core/fields';
import { Fault, type Infer, nullable, object, oneOf, refine } from '../../core/schema';
import { aboutStudent, searchable } from '../students/directory';

/** `open` includes the overdue ones. */
export const loanStages = ['open', 'overdue', 'returned'] as const;
export type LoanStage = (typeof loanStages)[number];

const loanFields = { studentId: id, bookTitle: label, loanedAt: date, dueAt: date };

function dueAfterLending<T extends { loanedAt: string; dueAt: string }>(period: T): T {
  if (period.dueAt < period.loanedAt) throw new Fault('before_start', { field: 'dueAt' });
  return period;
}

const libraryLoan = object({
  id,
  ...loanFields,
  ...aboutStudent,
  returnedAt: nullable(date),
  recordedBy: id,
});
export type LibraryLoan = Infer<typeof libraryLoan>;

const oneLoan = { access: { student: 'lend' }, input: object({ studentId: id, id }), output: done } as const;

export const loanEndpoints = {
  listLoans: endpoint({
    summary: 'Library loans: open ones by due date, returned ones latest first; `search` also finds titles',
    method: 'GET',
    path: '/loans',
    access: { roles: ['library'] },
    feature: 'library',
    reads: ['loans', 'roster'],
    input: object({ stage: oneOf(loanStages), ...searchable }),
    output: page(libraryLoan),
  }),
  addLoan: endpoint({
    summary: 'Lend a book',
    method: 'POST',
    path: '/students/:studentId/loans',
    idempotent: true,
    access: { student: 'lend' },
    changes: ['loans'],
    input: refine(object(loanFields), dueAfterLending),
    output: created,
  }),
  correctLoan: endpoint({
    ...oneLoan,
    summary: 'Correct or extend a loan',
    method: 'PUT',
    path: '/students/:studentId/loans/:id',
    changes: ['loans'],
    input: refine(object({ id, ...loanFields }), dueAfterLending),
  }),
  removeLoan: endpoint({
    ...oneLoan,
    summary: 'Remove a loan',
    method: 'DELETE',
    path: '/students/:studentId/loans/:id',
    changes: ['loans'],
  }),
  returnLoan: endpoint({
    ...oneLoan,
    summary: 'The book comes back today, to any librarian',
    method: 'POST',
    path: '/students/:studentId/loans/:id/return',
    changes: ['loans'],
  }),
  reopenLoan: endpoint({
    ...oneLoan,
    summary: 'Undo a return that was recorded by mistake',
    method: 'DELETE',
    path: '/students/:studentId/loans/:id/return',
    changes: ['loans'],
  }),
};
