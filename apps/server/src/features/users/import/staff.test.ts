import { expect, test } from 'vitest';
import { refusal, testSchool } from '../../../../test';
import { csvUpload, sampleUpload } from '../../../../test/documents';

const HEADER = 'Nama;No HP;Peran;Memimpin;Mengajar;Mapel';

async function office() {
  const school = await testSchool({ settings: { subjects: ['Fikih', 'Nahwu'] } });
  for (const name of ['VII-A', 'VII-B', 'VIII-A'])
    await school.addStudent({ class: name, dorm: 'Al-Fatih', halaqah: 'Al-Fatih' });
  const admin = await school.addUser({ roles: ['admin'], name: '' });
  const staff = async () =>
    (await admin.listUsers({ kind: 'staff' })).items.filter(({ id }) => id !== admin.id);
  const preview = (...rows) => admin.importStaff({ dryRun: true }, csvUpload(HEADER, ...rows));
  return { school, admin, staff, preview };
}

test('a file is previewed, stored once, and its export imports unchanged', async () => {
  const { admin, staff } = await office();
  const { file } = sampleUpload('staff.csv');
  expect(await admin.importStaff({ dryRun: true }, { file })).toMatchObject({ added: 4, wrong: 0 });
  expect(await staff()).toEqual([]);

  const counts = await Promise.all([1, 2].map(() => admin.importStaff({}, { file })));
  expect(counts.map(({ added }) => added).sort()).toEqual([0, 4]);
  const [aminah, umar, hasan] = await staff();
  const [fikih, nahwu] = (await admin.getMe()).school.curriculum.map(({ id }) => id);
  expect(aminah).toMatchObject({ phone: '+6281300000012', roles: ['health', 'permits'] });
  expect((await admin.getUser({ id: umar.id })).groups).toMatchObject([
    { kind: 'dorm', name: 'Al-Fatih', role: 'lead' },
  ]);
  expect((await admin.getUser({ id: hasan.id })).groups).toMatchObject([
    { name: 'VII-A', role: 'teacher', subjectIds: [fikih] },
    { name: 'VII-B', role: 'teacher', subjectIds: [fikih, nahwu].sort() },
    { name: 'VIII-A', role: 'lead', subjectIds: [fikih] },
  ]);

  const exported = Buffer.from(await admin.exportStaff());
  expect(await admin.importStaff({}, { file: exported })).toMatchObject({
    added: 0,
    changed: 0,
    unchanged: 5,
    warnings: [],
  });
});

test("a number that is someone else's names its holder, and nothing is stored", async () => {
  const { school, admin, staff } = await office();
  await school.addUser({
    name: 'Fatimah Zahra',
    phone: '081300000021',
    children: [await school.addStudent()],
  });
  const file = csvUpload(
    HEADER,
    'Zaid;081300000020;Guru;;;',
    'Hasan Basri;+62 813-0000-0021;Admin;;;',
    'Umar;81300000020;Guru;;;',
  );
  expect(await refusal(admin.importStaff({}, file))).toMatchObject({
    code: 'bad_rows',
    faults: [
      { row: 3, code: 'phone_held', other: 'Fatimah Zahra' },
      { row: 4, code: 'phone_held', other: 'Zaid' },
    ],
  });
  expect(await staff()).toEqual([]);
  expect((await admin.listUsers({ search: '081300000020' })).items).toEqual([]);
});

test('a holder with the same name keeps it, and loses nothing that the file leaves out', async () => {
  const { school, admin } = await office();
  const hasan = await school.addUser({
    name: 'Hasan Basri',
    phone: '081300000021',
    roles: ['teacher', 'library'],
    teaches: ['VII-A', 'VIII-A'],
  });
  const file = csvUpload(
    'Name,Phone,Classes,Subjects',
    'Ust. H. Hasan Basri S.Pd.I,6281300000021,vii a / VII-B,Nahwu',
  );
  expect(await admin.importStaff({}, file)).toMatchObject({ added: 0, changed: 1 });
  expect(await admin.getUser({ id: hasan.id })).toMatchObject({
    name: 'Hasan Basri',
    roles: ['teacher', 'library'],
    groups: [
      { name: 'VII-A', role: 'lead' },
      { name: 'VII-B', role: 'teacher' },
      { name: 'VIII-A', role: 'lead', subjectIds: [] },
    ],
  });
});

test('rows under a merged name, and names on lines of their own, are read', async () => {
  const { preview } = await office();
  const { newRows } = await preview(
    'Hasan;081300000021;;Asrama Al-Fatih;;',
    ';;;;"VII-A\nVII-B";Fikih dan Nahwu',
  );
  const subjects = ['Fikih', 'Nahwu'];
  expect(newRows).toMatchObject([
    {
      roles: ['teacher'],
      groups: [{ kind: 'dorm' }, { name: 'VII-A', subjects }, { name: 'VII-B', subjects }],
    },
  ]);
});

test('each fault names its row and cause', async () => {
  const { preview } = await office();
  const { faults } = await preview(
    'Ali;;Guru;;;',
    'Budi;0813;Guru;;;',
    'Citra;8.13E+10;Guru;;;',
    'Dewi;081300000024;Admin Keuangan;;;',
    'Eko;081300000025;;;VII-Z;',
    'Fajar;081300000026;;Al-Fatih;;',
    'Gita;081300000027;;;VII-A;Kimia',
    'Hadi;081300000028;;;;',
    ';;Admin;;;',
    ';081300000029;Guru;;;',
  );
  expect(faults.map(({ row, code }) => `${row} ${code}`)).toEqual([
    '2 no_phone',
    '3 bad_phone',
    '4 scientific_notation',
    '5 bad_role',
    '6 unknown_group',
    '7 ambiguous_group',
    '8 unknown_subject',
    '9 no_role',
    '10 no_phone',
    '11 no_name',
  ]);
  expect(faults[5].other).toMatch(/Al-Fatih \(Asrama\)/);
});

test('a colleague under a new number is warned of, and a file without numbers is refused', async () => {
  const { school, admin, preview } = await office();
  await school.addUser({ name: 'Hasan Basri', phone: '081300000021', roles: ['teacher'] });
  expect((await preview('Ust. Hasan Basri;081300000022;Guru;;;')).warnings).toMatchObject([
    { code: 'staff_namesake', other: '+6281300000021' },
  ]);
  expect(await refusal(admin.importStaff({}, csvUpload('Nama,Peran', 'Hasan,Guru')))).toMatchObject({
    code: 'missing_column',
    column: 'phone',
  });
});
