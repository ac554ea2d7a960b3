import { type InputOf, loanEndpoints } from '@pesantren/contract';
import type { HandlersFor } from '../../access/handlers';
import { readPage } from '../../platform/db/paging';
import { contains } from '../../platform/db/search';
import type { Row } from '../../platform/db/tables';
import { found, invalidField, Refusal } from '../../platform/errors';
import { newId } from '../../platform/ids';
import type { Transaction } from '../../platform/transaction';
import { studentCaption } from '../students/members';
import { matchesStudent } from '../students/queries';
import { lockStudents } from '../students/records/changes';
import { refuseFutureDate, requireEnrolled } from '../students/records/guards';
import { logbook } from './logbook';

const loans = logbook('libraryLoans', 'recordedBy', 'loan');

async function lockLoan(
  tx: Transaction,
  { studentId, id }: InputOf<'returnLoan'>,
): Promise<Row<'libraryLoans'>> {
  await lockStudents(tx, [studentId]);
  const loan = tx.db
    .selectFrom('libraryLoans')
    .selectAll()
    .where((eb) => eb.and({ studentId, id }));
  return found(await loan.executeTakeFirst());
}

async function setReturn(
  tx: Transaction,
  key: InputOf<'returnLoan'>,
  returnedAt: string | null,
): Promise<void> {
  const stored = await lockLoan(tx, key);
  if (!stored.returnedAt === !returnedAt) throw new Refusal('wrong_status');
  await tx.db.updateTable('libraryLoans').set({ returnedAt }).where('id', '=', key.id).execute();
  await loans.log(tx, returnedAt ? 'returned' : 'reopened', key);
}

export const loanHandlers: HandlersFor<typeof loanEndpoints> = {
  listLoans({ db, today, input }) {
    const { stage, search } = input;
    let query = db
      .selectFrom('libraryLoans')
      .innerJoin('students', 'students.id', 'libraryLoans.studentId')
      .selectAll('libraryLoans')
      .select(studentCaption)
      .where('returnedAt', stage === 'returned' ? 'is not' : 'is', null);
    if (stage === 'overdue') query = query.where('dueAt', '<', today);
    if (search) query = query.where((eb) => eb.or([matchesStudent(search), contains('bookTitle', search)]));
    return stage === 'returned'
      ? readPage(query, ['returnedAt', 'dueAt', 'libraryLoans.id'], input)
      : readPage(query, ['dueAt', 'libraryLoans.id'], input, 'asc');
  },

  addLoan: ({ caller, student, input, write }) =>
    write((tx) => {
      requireEnrolled(student);
      refuseFutureDate(tx, 'loanedAt', input.loanedAt);
      return loans.add(tx, { id: newId(), ...input, returnedAt: null, recordedBy: caller.id });
    }),

  correctLoan: ({ caller, input, write }) =>
    write(async (tx) => {
      refuseFutureDate(tx, 'loanedAt', input.loanedAt);
      const { returnedAt } = await lockLoan(tx, input);
      if (returnedAt && input.loanedAt > returnedAt) throw invalidField('loanedAt', 'too_large', returnedAt);
      await loans.correct(tx, caller, input, input);
    }),

  removeLoan: ({ caller, input, write }) => write((tx) => loans.remove(tx, caller, input)),
  returnLoan: ({ input, write }) => write((tx) => setReturn(tx, input, tx.today)),
  reopenLoan: ({ input, write }) => write((tx) => setReturn(tx, input, null)),
};
