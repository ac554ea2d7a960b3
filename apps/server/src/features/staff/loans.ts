import { type InputOf, loanEndpoints } from '@pesantren/contract';
import type { HandlersFor } from '../../access/handlers';
import { readPage } from '../../platform/db/paging';
import { contains } from '../../platform/db/search';
import type { Row } from '../../platform/db/tables';
import { found, invalidField, Refusal } from '../../platform/errors';
import { newId } from '../../platform/ids';
import type { Work } from '../../platform/work';
import { lockStudents } from '../records/changes';
import { refuseFutureDate, requireEnrolled } from '../records/guards';
import { matchesStudent } from '../students/queries';
import { logbook } from './logbook';
import { studentCaption } from './members';

const loans = logbook('libraryLoans', 'recordedBy', 'loan');

async function lockLoan(work: Work, { studentId, id }: InputOf<'returnLoan'>): Promise<Row<'libraryLoans'>> {
  await lockStudents(work, [studentId]);
  const loan = work.db
    .selectFrom('libraryLoans')
    .selectAll()
    .where((eb) => eb.and({ studentId, id }));
  return found(await loan.executeTakeFirst());
}

async function setReturn(work: Work, key: InputOf<'returnLoan'>, returnedAt: string | null): Promise<void> {
  const stored = await lockLoan(work, key);
  if (!stored.returnedAt === !returnedAt) throw new Refusal('wrong_status');
  await work.db.updateTable('libraryLoans').set({ returnedAt }).where('id', '=', key.id).execute();
  await loans.log(work, returnedAt ? 'returned' : 'reopened', key);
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
    write((work) => {
      requireEnrolled(student);
      refuseFutureDate(work, 'loanedAt', input.loanedAt);
      return loans.add(work, { id: newId(), ...input, returnedAt: null, recordedBy: caller.id });
    }),

  correctLoan: ({ caller, input, write }) =>
    write(async (work) => {
      refuseFutureDate(work, 'loanedAt', input.loanedAt);
      const { returnedAt } = await lockLoan(work, input);
      if (returnedAt && input.loanedAt > returnedAt) throw invalidField('loanedAt', 'too_large', returnedAt);
      await loans.correct(work, caller, input, input);
    }),

  removeLoan: ({ caller, input, write }) => write((work) => loans.remove(work, caller, input)),
  returnLoan: ({ input, write }) => write((work) => setReturn(work, input, work.today)),
  reopenLoan: ({ input, write }) => write((work) => setReturn(work, input, null)),
};
