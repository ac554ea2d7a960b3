import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { familySchool, refusal, testSchool } from '../../../test';
import { admissionSchool, submitForm } from '../../../test/admission';
import { isKnownNumber } from '../users/knownNumbers';

const mother = { relation: 'mother', name: 'Siti Rahmah', phone: '+6281234567801' };
const father = { relation: 'father', name: 'Budi Santoso', phone: '+6281234567802' };

test('the office keeps gender, birth date and contacts, whose numbers the school then knows', async () => {
  const { school, admin, studentId } = await familySchool();
  const details = { gender: 'male', birthDate: '2012-05-06' };
  await admin.updateStudent({
    studentId,
    ...details,
    contacts: [{ ...mother, phone: '0812-3456-7801' }, father],
  });
  await admin.updateStudent({ studentId, name: 'Ahmad' });
  expect(await admin.getStudent({ studentId })).toMatchObject({ ...details, contacts: [father, mother] });
  expect(await isKnownNumber(school.db, father.phone)).toBe(true);

  await admin.updateStudent({ studentId, contacts: [mother, { ...father, name: '', phone: '' }] });
  expect((await admin.getStudent({ studentId })).contacts).toEqual([mother]);
  expect(await isKnownNumber(school.db, father.phone)).toBe(false);
  expect((await admin.listAudit({ studentId })).items[0].detail).toBe('{"fields":["contacts"]}');

  const faultsOf = async (input) => (await refusal(admin.updateStudent({ studentId, ...input }))).fields;
  expect(await faultsOf({ birthDate: '2030-01-01' })).toMatchObject({ birthDate: { code: 'in_future' } });
  expect(await faultsOf({ contacts: [mother, mother] })).toMatchObject({ contacts: { code: 'repeated' } });
});

test('a planned move shows in the history, and is cancelled by naming the old group for its day', async () => {
  const { admin, studentId } = await familySchool();
  const classes = async () =>
    (await admin.getStudent({ studentId })).history.filter(({ field }) => field === 'class');
  await admin.updateStudent({ studentId, class: 'VIII-B', from: '2027-02-01' });
  expect(await classes()).toMatchObject([
    { value: 'VIII-B', firstDay: '2027-02-01', lastDay: null },
    { value: 'VIII-A', firstDay: null, lastDay: '2027-01-31' },
  ]);
  await admin.updateStudent({ studentId, class: 'VIII-A', from: '2027-02-01' });
  expect(await classes()).toMatchObject([{ value: 'VIII-A', lastDay: null }]);
});

test("a year's leavers are listed, its graduates too if their class was closed late", async () => {
  const { school, admin } = await familySchool();
  const leave = async (name, status, from) =>
    admin.updateStudent({ studentId: (await school.addStudent({ name })).id, status, from });
  await leave('Lama', 'withdrawn', '2026-07-01');
  await leave('Baru', 'withdrawn', '2026-07-02');
  await leave('Lulus', 'graduated', '2027-07-05');
  const names = async (user, leftIn) =>
    (await user.searchDirectory({ leftIn })).items.map(({ name }) => name);
  expect([await names(admin, 2025), await names(admin, 2026)]).toEqual([['Lama'], ['Baru']]);

  school.clock.advance(200 * 86_400_000);
  const later = await school.addUser({ roles: ['admin'] });
  expect([await names(later, 2026), await names(later, 2027)]).toEqual([['Baru', 'Lulus'], []]);
});

test('a student without records can be removed, with what the entry brought along', async () => {
  const { admin, guardian, studentId } = await familySchool();
  await admin.updateStudent({ studentId, contacts: [mother] });
  await admin.setTuitionRate({ studentId, amount: 250_000 });
  await guardian.listAccounts({ studentId });
  const recitation = { studentId, surah: 78, fromVerse: 1, toVerse: 5, grade: 'A', date: '2027-01-19' };
  const { id } = await admin.addRecitation(recitation);

  expect((await refusal(admin.removeStudent({ studentId }))).code).toBe('student_has_records');
  expect(await admin.getStudent({ studentId })).toMatchObject({ contacts: [mother], class: 'VIII-A' });
  await admin.removeRecitation({ studentId, id });
  await admin.removeStudent({ studentId });

  expect((await guardian.listOwnStudents()).items).toEqual([]);
  expect((await admin.listAudit({ studentId })).items[0].action).toBe('student.removed');
  expect((await refusal(admin.removeStudent({ studentId }))).httpStatus).toBe(404);
  await admin.addStudent({ studentNo: '0024017', name: 'Anak Lain' });
});

test('only the tables that mean to let a student be removed lack the foreign key that stops it', async () => {
  const { db } = await testSchool({ location: { sqlitePath: ':memory:' } });
  const { rows } = await sql`select t.name from sqlite_master t, pragma_table_info(t.name) c
    where t.type = 'table' and c.name in ('studentId', 'studentKey') and not exists (select 1 from pragma_foreign_key_list(t.name) k
      where k."from" = c.name and k.on_delete = 'NO ACTION') order by t.name`.execute(db);
  expect(rows.map(({ name }) => name)).toEqual([
    'applications',
    'audit',
    'promotions',
    'studentPhotos',
    'studentTargets',
    'textMessageStudents',
    'yearEndExceptions',
  ]);
});

test('a deleted user leaves the contacts: by number anywhere, by name beside their own child', async () => {
  const { school, admin } = await familySchool();
  const [own, sibling, other] = [
    await school.addStudent(),
    await school.addStudent(),
    await school.addStudent(),
  ];
  const user = await school.addUser({ name: mother.name, phone: mother.phone, children: [own] });
  const namesake = { ...mother, phone: '+6281234567809' };
  const contacts = [[father, { ...mother, phone: '' }], [{ ...mother, name: 'Umi' }], [namesake]];
  const students = [own, sibling, other];
  for (const [index, { id }] of students.entries())
    await admin.updateStudent({ studentId: id, contacts: contacts[index] });

  await user.requestDeletion();
  await admin.completeDeletion({ id: user.id });
  const left = await Promise.all(students.map(({ id }) => admin.getStudent({ studentId: id })));
  expect(left.map((student) => student.contacts)).toEqual([[father], [], [namesake]]);
});

test('admission carries its fields and the guardian over, and enrols from a named day', async () => {
  const { school, admin } = await admissionSchool({ fee: 0, reRegisterFee: 0 });
  const parent = await school.addUser({ name: mother.name, phone: mother.phone });
  const details = { gender: 'female', birthDate: '2014-03-25' };
  const id = await submitForm(parent, { ...details, relation: 'mother' });
  for (const status of ['in_selection', 'accepted']) await admin.decideApplication({ id, status });
  await parent.reRegisterForFree({ id });

  const placement = { class: 'VII-A', room: 'Khadijah 1', firstDay: '2027-07-12' };
  const { studentId } = await admin.enrolApplicant({ id, studentNo: '0027001', ...placement });
  expect(await admin.getStudent({ studentId })).toMatchObject({
    ...details,
    ...placement,
    status: 'incoming',
    contacts: [mother],
    applicationId: id,
  });

  await admin.removeStudent({ studentId });
  await admin.enrolApplicant({ id, studentNo: '0027002' });
});
