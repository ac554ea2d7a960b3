import { expect, test } from 'vitest';
import { familySchool, refusal, testSchool } from '../../../../test';
import { csvUpload, sampleUpload } from '../../../../test/documents';

test.each(['active', 'graduated'])(
  'a row that gives the number of a child who is %s to another is refused, and an admin can still rename',
  async (status) => {
    const school = await testSchool();
    const admin = await school.addUser({ roles: ['admin'] });
    await admin.importStudents({}, sampleUpload('roster-base.csv'));
    const child = await school.db.selectFrom('students').selectAll().orderBy('studentNo').executeTakeFirst();
    const studentId = child.id;
    const guardian = await school.addUser({ children: [child] });
    await admin.updateStudent({ studentId, status });

    const refused = await refusal(admin.importStudents({}, sampleUpload('roster-reused-number.csv')));
    expect(refused.faults).toEqual([
      { row: 2, code: 'other_child', value: 'Anak Lain', other: 'Santri Satu (0024017)' },
    ]);
    expect((await guardian.getProfile({ studentId })).student.name).toBe('Santri Satu');

    await admin.updateStudent({ studentId, name: 'Nama Baru' });
    expect(await admin.importStudents({}, csvUpload('NIS,Nama', '0024017,Nama Baru'))).toMatchObject({
      unchanged: 1,
    });
  },
);

test('the name, the NISN and whether the student has left decide who a row is', async () => {
  const school = await testSchool();
  const admin = await school.addUser({ roles: ['admin'] });
  const name = 'Muhammad Rizki';
  await school.addStudent({ studentNo: '0017', nisn: '0101234501', name });
  await school.addStudent({ studentNo: '0018', nisn: '0101234502', name, status: 'graduated' });
  await school.addStudent({ studentNo: '0101234503', nisn: '0101234503', name });

  for (const [header, row, outcome] of [
    ['NIS,Nama', '0017,Moh. Rizqi', 'changed'],
    ['NIS,Nama', '17,M. Rizki Pratama', 'changed'],
    ['NIS,Nama', '0017,Muhammad Fikri', 'other_child'],
    ['NIS,Nama', '0017,Muhammad R.', 'other_child'],
    ['NIS,NISN,Nama', '0017,0101234501,Muhammad R.', 'changed'],
    ['NIS,NISN,Nama', '0017,0101234501,Muhammad Fikri', 'other_child'],
    ['NIS,NISN,Nama', '0017,0140000099,Muhammad Rizki', 'other_nisn'],
    ['NIS,NISN,Nama', '0017,0101243501,Muhammad Rizki', 'changed'],
    ['NISN,Nama', '0101234501,Anak Lain', 'other_child'],
    ['NISN,Nama', '0101234502,Anak Lain', 'other_child'],
    ['NIS,NISN,Nama', '0019,0101234503,Anak Lain', 'other_child'],
    ['NIS,NISN,Nama', '0019,0101234503,M. Rizki', 'changed'],
    ['NIS,Nama,Kelas', '0018,Muhammad Rizki Pratama,VIII-A', 'changed'],
    ['NIS,Nama,Kelas', '0018,Muhammad Rizki Pratama,VII-A', 'other_child'],
    ['NIS,Nama,Status', '0018,Muhammad Rizki Pratama,Aktif', 'other_child'],
    ['NIS,Nama,Status', '0018,Mohammad Rizky,Aktif', 'changed'],
  ]) {
    const { faults, changed } = await admin.importStudents({ dryRun: true }, csvUpload(header, row));
    expect.soft(changed ? 'changed' : faults[0]?.code, row).toBe(outcome);
  }
});

test("a ledger warns of a sibling's name, and not of a respelt or missing one", async () => {
  const { admin } = await familySchool();
  const warningsFor = async (name) =>
    (
      await admin.importGrades(
        { term: '2026/2027-2', dryRun: true },
        csvUpload('NIS,Nama,Fikih', `0024017,${name},80`),
      )
    ).warnings.map(({ code }) => code);
  expect(await warningsFor('Achmad Faozan')).toEqual([]);
  expect(await warningsFor('')).toEqual([]);
  expect(await warningsFor('Ahmad Fauzani')).toEqual(['name_differs']);
});
