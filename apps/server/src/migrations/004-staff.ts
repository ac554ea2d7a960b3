import type { Ddl } from '../platform/db/ddl';

export async function createStaffTables({ table, index }: Ddl): Promise<void> {
  const id = 'text primary key';
  const studentId = 'text references students';
  const user = 'text references users';

  await table('journals', { id, teacherId: user, class: 'text', date: 'text', topic: 'text', notes: 'text' });
  await index('journals', ['date', 'id']);
  await index('journals', ['teacherId', 'date', 'id']);

  await table('mentoringNotes', { id, studentId, mentorId: user, date: 'text', note: 'text' });
  await index('mentoringNotes', ['date', 'id']);
  await index('mentoringNotes', ['mentorId', 'date', 'id']);

  await table('libraryLoans', {
    id,
    studentId,
    bookTitle: 'text',
    loanedAt: 'text',
    dueAt: 'text',
    returnedAt: 'text?',
    recordedBy: user,
  });
  await index('libraryLoans', ['returnedAt', 'dueAt', 'id']);

  await index('healthVisits', ['date', 'id']);
  await index('permits', ['requestedAt', 'id']);
}
