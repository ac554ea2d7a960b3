import { expect, test } from 'vitest';
import { familySchool, outcomesOf, refusal } from '../../../test';
import { csvUpload } from '../../../test/documents';
import { eventsFor } from '../../../test/sockets';

test('an admin adds a student, who is found by part of the name or number', async () => {
  const { admin } = await familySchool();
  const { id } = await admin.addStudent({
    studentNo: '00123',
    name: 'Ma’ruf 100%',
    class: 'VII-A',
    nisn: '0012345678',
  });
  expect(await admin.getStudent({ studentId: id })).toMatchObject({
    studentNo: '00123',
    nisn: '0012345678',
    status: 'active',
    account: null,
  });
  for (const search of ['MA’RUF', '0012', '%'])
    expect((await admin.searchDirectory({ search })).items).toMatchObject([{ id }]);
});

test('two students never share a number', async () => {
  const { admin, studentId } = await familySchool();
  expect(await outcomesOf(4, () => admin.addStudent({ studentNo: '7', name: 'Zaid' }))).toEqual({
    ok: 1,
    student_no_taken: 3,
  });
  expect((await refusal(admin.updateStudent({ studentId, studentNo: '7' }))).code).toBe('student_no_taken');
});

test("another student's NISN is refused", async () => {
  const { admin, studentId } = await familySchool();
  const zaid = { studentNo: '7', name: 'Zaid', nisn: '0012345678' };
  const { id } = await admin.addStudent(zaid);
  await admin.updateStudent({ ...zaid, studentId: id, dorm: 'Al-Fatih' });
  expect((await refusal(admin.addStudent({ ...zaid, studentNo: '8' }))).code).toBe('nisn_taken');
  expect((await refusal(admin.updateStudent({ studentId, nisn: zaid.nisn }))).code).toBe('nisn_taken');
});

test('an edit changes only what it names, and the guardian of a student who left still reads', async () => {
  const { admin, guardian, teacher, studentId } = await familySchool();
  await admin.updateStudent({ studentId });
  await admin.updateStudent({ studentId, name: 'Ahmad Fauzan', class: 'VIII-B', status: 'withdrawn' });

  expect((await guardian.getProfile({ studentId })).student).toMatchObject({
    studentNo: '0024017',
    class: 'VIII-B',
    status: 'withdrawn',
  });
  expect((await refusal(teacher.getProfile({ studentId }))).httpStatus).toBe(404);
  expect((await admin.listAudit({ actorId: admin.id })).items).toMatchObject([
    { action: 'student.changed', detail: '{"fields":["class","status"],"from":"active","to":"withdrawn"}' },
  ]);
});

test("at year's end the top class graduates and the next moves up, and records keep their class", async () => {
  const { school, admin, teacher, studentId } = await familySchool();
  const senior = await school.addStudent({ class: 'IX-A' });
  const leaver = await school.addStudent({ status: 'withdrawn' });
  await school.addStudent({ status: 'on_leave' });
  await teacher.saveGrades({ subject: 'Fikih', scores: [{ studentId, score: 88 }] });
  const up = { from: 'VIII-A', to: 'IX-A' };

  expect((await refusal(admin.moveClass({ ...up, to: up.from }))).code).toBe('same_class');
  expect((await refusal(admin.moveClass(up))).code).toBe('class_not_empty');
  expect(await admin.graduateClass({ class: 'IX-A' })).toEqual({ students: 1 });
  expect(await admin.moveClass(up)).toEqual({ students: 2 });

  expect(await admin.getStudent({ studentId })).toMatchObject({ class: 'IX-A', status: 'active' });
  expect(await admin.getStudent({ studentId: senior.id })).toMatchObject({
    class: 'IX-A',
    status: 'graduated',
  });
  expect((await admin.getStudent({ studentId: leaver.id })).class).toBe('VIII-A');
  expect((await admin.listGrades({ studentId })).items).toMatchObject([{ class: 'VIII-A' }]);
});

test('classes merge only when asked to, and an empty class is not found', async () => {
  const { school, admin } = await familySchool();
  await school.addStudent({ class: 'VIII-B' });
  await admin.moveClass({ from: 'VIII-B', to: 'VIII-A', merge: true });
  expect((await admin.listGroups()).items).toMatchObject([{ kind: 'class', name: 'VIII-A', size: 2 }]);
  expect((await refusal(admin.graduateClass({ class: 'VIII-B' }))).httpStatus).toBe(404);
});

test('a class typed in another letter case or with other separators is the same class', async () => {
  const { school, admin, teacher } = await familySchool();
  const moved = await school.addStudent({ class: 'VII-A', halaqah: 'Halaqah 1' });
  await admin.addStudent({ studentNo: '7', name: 'Zaid', class: 'viii a' });
  await admin.updateStudent({ studentId: (await school.addStudent({ class: 'IX' })).id, class: 'Viii.A' });
  await admin.importStudents(
    {},
    csvUpload(
      'NIS,Nama,Kelas,Halaqah',
      '8,Umar,viii - a,HALAQAH1',
      '9,Ali,X IPA,',
      '10,Hasan,x-ipa,',
      '11,Husain,XI PA,',
    ),
  );
  expect((await refusal(admin.moveClass({ from: moved.class, to: 'viii-a' }))).code).toBe('class_not_empty');
  await admin.moveClass({ from: moved.class, to: 'viii-a', merge: true });

  expect((await teacher.searchDirectory()).items).toHaveLength(5);
  const sizes = (await admin.listGroups()).items.map(({ name, size }) => [name, size]);
  expect(Object.fromEntries(sizes)).toEqual({ 'VIII-A': 5, 'X IPA': 2, 'XI PA': 1, 'Halaqah 1': 2 });
});

test("a class's spelling is corrected by moving it, or by editing its only student", async () => {
  const { admin } = await familySchool();
  const { id: studentId } = await admin.addStudent({ studentNo: '7', name: 'Zaid', class: 'vii a' });
  await admin.updateStudent({ studentId, class: 'VII A' });
  await admin.moveClass({ from: 'VII A', to: 'VII-A' });
  expect((await admin.getStudent({ studentId })).class).toBe('VII-A');
});

test("a class's teacher does not get the graduates who once sat in it", async () => {
  const { admin, guardian, teacher, studentId } = await familySchool();
  await admin.graduateClass({ class: 'VIII-A' });
  expect((await refusal(teacher.getProfile({ studentId }))).httpStatus).toBe(404);
  expect((await teacher.searchDirectory()).items).toEqual([]);
  expect((await guardian.getProfile({ studentId })).student.status).toBe('graduated');
});

test('an import and the form, used at once, add a student once', async () => {
  const { admin } = await familySchool();
  const nisn = '0012345678';
  const outcomes = await outcomesOf(6, (index) =>
    index
      ? admin.addStudent({ studentNo: `10${index}`, name: 'Zaid', nisn })
      : admin.importStudents({}, csvUpload('NIS,NISN,Nama', `100,${nisn},Zaid`)),
  );
  expect(outcomes.ok).toBe(1);
});

test("an import that moves a student refreshes the family's switcher", async () => {
  const { school, admin, guardian } = await familySchool();
  const eventsOf = await eventsFor(school, guardian);
  await admin.importStudents({}, csvUpload('NIS,Nama,Kelas', '0024017,Ahmad Fauzan,IX-A'));
  expect(await eventsOf('me:changed')).toHaveLength(1);
});
