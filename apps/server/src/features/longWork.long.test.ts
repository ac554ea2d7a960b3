import { DAY_MS, idempotencyHeaders, later, shiftDate, termDates, termIn } from '@pesantren/contract';
import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';
import { familySchool, refusal, TEST_NOW } from '../../test';
import { csvUpload } from '../../test/documents';
import { eventsFor } from '../../test/sockets';
import { emptyStorage } from '../../test/storage';
import { allowImportThreads } from '../../test/ownMemory';
import { longCalls, THREAD_FROM } from './longWork';

const term = '2026/2027-2';
const numbers = Array.from({ length: THREAD_FROM.students * 2 }, (_, index) => 100_000 + index);

test('each long call does on its thread what it does on the server’s, and the server writes nothing', async () => {
  allowImportThreads();
  const { school, studentId, guardian, admin, teacher } = await familySchool({
    location: (await emptyStorage()).location,
    settings: { subjects: ['Fikih', 'Nahwu'] },
  });
  const heard = await eventsFor(school, guardian);
  const transactions = vi.spyOn(school.db, 'transaction');
  const called = new Set();
  const office = Object.fromEntries(
    longCalls.map((name) => [name, (...args) => (called.add(name), admin[name](...args))]),
  );

  const roster = csvUpload('NIS,Nama,Kelas', ...numbers.map((no) => `${no},Santri,VII-A`));
  expect((await office.importStudents({}, roster)).added).toBe(numbers.length);
  const staff = numbers.slice(0, 700).map((no) => `Guru ${no},081570${no},Guru`);
  expect((await office.importStaff({}, csvUpload('Nama,No HP,Peran', ...staff))).added).toBe(700);

  const ledger = (...last) => csvUpload('NIS,Fikih,Nahwu', ...numbers.map((no) => `${no},80,70`), ...last);
  const grades = async () =>
    (await guardian.getProfile({ studentId })).academic.flatMap(({ scores }) => scores);
  expect(await refusal(office.importGrades({ term }, ledger('0024017,90,900')))).toMatchObject({
    httpStatus: 422,
    code: 'bad_rows',
    wrong: 1,
  });
  expect((await refusal(teacher.importGrades({ term }, ledger()))).wrong).toBe(numbers.length);
  // A failure of the database late in the write takes all of it back, and tells nobody.
  await sql`alter table audit rename to hidden`.execute(school.db);
  expect((await refusal(office.importGrades({ term }, ledger('0024017,90,90')))).httpStatus).toBe(500);
  await sql`alter table hidden rename to audit`.execute(school.db);
  expect([await grades(), await heard('student:changed')]).toEqual([[], []]);
  await office.importGrades({ term }, ledger('0024017,90,90'));
  expect(await grades()).toHaveLength(2);
  expect(await heard('student:changed')).toEqual([{ studentId, topic: 'academic' }]);

  const [id, intoId] = (await admin.getMe()).school.curriculum.map((subject) => subject.id);
  const { clashTag } = await office.previewSubjectMerge({ id, intoId });
  await office.mergeSubject({ id, intoId, clashTag, keep: 'score' });
  expect((await admin.getMe()).school.subjects).toEqual(['Nahwu']);
  await office.removeSubject({ id: intoId, tag: (await office.previewSubjectRemoval({ id: intoId })).tag });
  expect(await grades()).toEqual([]);

  // By the school's clock, which is not the machine's.
  const terms = { reason: 'Libur', from: later(TEST_NOW, DAY_MS), to: later(TEST_NOW, 2 * DAY_MS) };
  const { id: leaveId, granted } = await office.grantLeave(terms);
  expect(granted).toBe(numbers.length + 1);
  expect((await heard('notice:new')).map(({ createdAt }) => createdAt.slice(0, 13))).toEqual([
    TEST_NOW.slice(0, 13),
  ]);
  expect((await office.correctLeave({ ...terms, id: leaveId, reason: 'Pulang' })).changed).toBe(granted);
  const resent = { headers: { [idempotencyHeaders.key]: 'first' } };
  for (let round = 0; round < 2; round++)
    expect((await office.cancelLeave({ id: leaveId }, resent)).cancelled).toBe(granted);

  const { year, classes } = await office.getYearEnd();
  await office.planClasses({
    year,
    classes: classes.map(({ groupId }) => ({ groupId, outcome: 'graduated' })),
  });
  await office.applyYearEnd({ year, fingerprint: (await office.getYearEnd()).fingerprint });
  const next = termIn(year + 1, 1);
  const first = shiftDate(termDates(next, (await admin.getMe()).school).first, 7);
  await office.moveTerm({ term: next, first });
  expect(await office.getYearEnd()).toMatchObject({ firstDay: first, appliedAt: expect.any(String) });
  await office.undoYearEnd({ year });
  expect(transactions).not.toHaveBeenCalled();

  const { count } = await admin.generateBills({ period: '2027-02', amount: 500_000, dueDate: '2027-02-10' });
  expect(await office.voidMonthBills({ period: '2027-02' })).toMatchObject({ count });
  expect(called).toEqual(new Set(longCalls));
});
