import { HOUR_MS, later, MINUTE_MS } from '@pesantren/contract';
import { expect, test } from 'vitest';
import { refusal, TEST_NOW } from '../../../test';
import { staffedSchool } from '../../../test/staffed';

const at = staffedSchool();
const [today, tomorrow] = ['2027-01-20', '2027-01-21'];
const loan = (fields) => ({
  studentId: at.studentId,
  bookTitle: 'Bulughul Maram',
  loanedAt: today,
  dueAt: tomorrow,
  ...fields,
});

const books = {
  Journal: () => ({
    role: 'teacher',
    entry: { class: at.group.name, date: today, topic: 'Wudu' },
    text: 'topic',
    future: { date: tomorrow },
    list: (user) => user.listJournals(),
  }),
  MentoringNote: () => ({
    role: 'teacher',
    entry: { studentId: at.studentId, date: today, note: 'Rindu rumah' },
    text: 'note',
    future: { date: tomorrow },
    list: (user) => user.listMentoringNotes({ search: at.student.name }),
  }),
  GateEntry: () => ({
    role: 'security',
    entry: { visitorName: 'Pak Hendra', direction: 'in', at: TEST_NOW },
    text: 'note',
    future: { at: later(TEST_NOW, HOUR_MS) },
    list: (user) => user.listGateEntries({ search: 'hendra' }),
  }),
  Loan: () => ({
    role: 'library',
    entry: loan(),
    text: 'bookTitle',
    future: { loanedAt: tomorrow },
    list: (user) => user.listLoans({ stage: 'open', search: at.student.name }),
  }),
};

test.each(Object.keys(books))(
  'a %s is listed, audited, and changed only by its author or an admin',
  async (book) => {
    const { role, entry, text, future, list } = books[book]();
    const hire = () => at.school.addUser({ roles: [role], teaches: [at.group.name] });
    const [author, peer] = [await hire(), await hire()];
    const refused = await refusal(author[`add${book}`]({ ...entry, ...future }));
    expect(refused.fields).toEqual({ [Object.keys(future)[0]]: { code: 'in_future' } });

    const { id } = await author[`add${book}`](entry);
    const key = { id, studentId: entry.studentId };
    const correction = { ...entry, id, [text]: 'Diralat' };
    expect((await refusal(peer[`correct${book}`](correction))).code).toBe('not_author');
    expect((await refusal(peer[`remove${book}`](key))).code).toBe('not_author');
    expect((await refusal(author[`correct${book}`]({ ...correction, ...future }))).fields).toEqual(
      refused.fields,
    );
    expect((await list(author)).items).toMatchObject([entry]);

    await author[`correct${book}`](correction);
    expect((await list(author)).items).toMatchObject([correction]);
    await at.admin[`remove${book}`](key);
    expect((await list(author)).items).toEqual([]);
    const log = await at.school.db
      .selectFrom('audit')
      .select('action')
      .where('recordId', '=', id)
      .orderBy('id')
      .execute();
    expect(log.map(({ action }) => action.split('.')[1])).toEqual(['added', 'corrected', 'removed']);
  },
);

test.each(['Journal', 'MentoringNote'])('a %s is read by its author and admins alone', async (book) => {
  const { entry, text, list } = books[book]();
  const { id } = await at.teacher[`add${book}`](entry);
  expect((await list(at.colleague)).items).toEqual([]);
  expect((await list(at.admin)).items).toContainEqual(expect.objectContaining({ id }));
  expect(JSON.stringify(await at.guardian.getProfile({ studentId: at.studentId }))).not.toContain(
    entry[text],
  );
});

test("a journal is for one of the teacher's own groups", async () => {
  await at.school.addStudent({ class: 'IX-Z' });
  const entry = { class: 'IX-Z', date: today, topic: 'Wudu' };
  expect((await refusal(at.teacher.addJournal(entry))).fields).toEqual({ class: { code: 'not_a_choice' } });
  await at.admin.addJournal(entry);
  expect((await refusal(at.admin.addJournal({ ...entry, class: 'Tidak ada' }))).code).toBe('invalid_input');
});

test('a gate entry names one student or one visitor', async () => {
  const passing = { direction: 'out', at: TEST_NOW };
  const log = (who) => at.security.addGateEntry({ ...passing, ...who });
  expect((await refusal(log({}))).fields).toEqual({ visitorName: { code: 'required' } });
  expect((await refusal(log({ studentId: at.studentId, visitorName: 'Tamu' }))).code).toBe('invalid_input');
  expect((await refusal(log({ studentId: 'nobody' }))).code).toBe('not_found');
  await log({ studentId: at.studentId });
  expect((await at.security.listGateEntries({ search: at.student.name })).items).toMatchObject([
    { ...passing, studentName: at.student.name, visitorName: null },
  ]);
});

test('a loan is overdue from the day after it is due, and any librarian takes the book back', async () => {
  const key = { studentId: at.studentId, ...(await at.library.addLoan(loan())) };
  const peer = await at.school.addUser({ roles: ['library'] });
  const count = async (stage) => (await peer.listLoans({ stage, search: at.student.name })).items.length;
  const counts = async () => ({
    open: await count('open'),
    overdue: await count('overdue'),
    returned: await count('returned'),
  });

  at.school.clock.set('2027-01-21T23:59:00+07:00');
  expect(await counts()).toEqual({ open: 1, overdue: 0, returned: 0 });
  at.school.clock.advance(MINUTE_MS);
  expect(await counts()).toEqual({ open: 1, overdue: 1, returned: 0 });
  await peer.returnLoan(key);
  expect(await counts()).toEqual({ open: 0, overdue: 0, returned: 1 });
  expect((await refusal(peer.returnLoan(key))).code).toBe('wrong_status');
  await peer.reopenLoan(key);
  expect(await counts()).toEqual({ open: 1, overdue: 1, returned: 0 });
});

test('a book is neither due before it is lent, nor lent to a student who has left', async () => {
  expect((await refusal(at.library.addLoan(loan({ dueAt: '2027-01-19' })))).fields).toEqual({
    dueAt: { code: 'before_start' },
  });
  const alumnus = await at.school.addStudent({ status: 'graduated' });
  expect((await refusal(at.library.addLoan(loan({ studentId: alumnus.id })))).code).toBe(
    'student_not_enrolled',
  );
});
