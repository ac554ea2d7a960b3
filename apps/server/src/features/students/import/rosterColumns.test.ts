import { expect, test } from 'vitest';
import { familySchool, refusal, testSchool } from '../../../../test';
import { csvUpload, sampleUpload, xlsxUpload } from '../../../../test/documents';

const DAY = 86_400_000;
const codesByRow = (remarks) => remarks.map(({ row, code }) => `${row} ${code}`);

async function office(given) {
  const school = given ?? (await testSchool());
  const admin = await school.addUser({ roles: ['admin'] });
  return {
    school,
    admin,
    store: (...lines) => admin.importStudents({}, csvUpload(...lines)),
    entry: async (search) =>
      admin.getStudent({ studentId: (await admin.searchDirectory({ search })).items[0].id }),
  };
}

test('every column of a roster is stored, and its export imports back unchanged, also into another school', async () => {
  const { admin, entry } = await office();
  const file = sampleUpload('roster-full.csv');
  expect(await admin.importStudents({}, file)).toMatchObject({ added: 4, warnings: [], ignoredColumns: [] });
  expect(await entry('0024017')).toMatchObject({
    diniyah: '2 Wustha',
    dorm: 'Al-Fatih',
    room: 'Fatih 1',
    gender: 'male',
    birthDate: '2012-05-06',
    firstDay: '2025-07-14',
    contacts: [
      { relation: 'father', name: 'Budi Santoso', phone: '+6281234567801' },
      { relation: 'mother', name: 'Siti Rahmah', phone: '' },
      { relation: 'guardian', name: '', phone: '+6281234567802' },
    ],
  });
  expect((await entry('0027001')).status).toBe('incoming');

  const exported = { file: await admin.exportStudents() };
  for (const again of [file, exported])
    expect(await admin.importStudents({}, again)).toMatchObject({ unchanged: 4, warnings: [] });
  const other = await office();
  await other.admin.importStudents({}, exported);
  for (const studentNo of ['0024017', '0024018', '0025001', '0027001'])
    expect({ ...(await other.entry(studentNo)), id: '' }).toEqual({ ...(await entry(studentNo)), id: '' });
});

test("one who arrived years ago is in this year's class, with its teacher", async () => {
  const { school, teacher } = await familySchool();
  const { store } = await office(school);
  await store('NIS,Nama,Kelas,Tanggal Masuk', '101,Umar,VIII-A,14 Juli 2024');
  expect(await school.db.selectFrom('groups').select('name').execute()).toEqual([{ name: 'VIII-A' }]);
  expect((await teacher.searchDirectory()).items).toHaveLength(2);
});

test("Dapodik's and EMIS's columns for the parents are read", async () => {
  const { admin, entry } = await office();
  const names = async () => (await entry('0024017')).contacts.map(({ name }) => name);
  await admin.importStudents({}, sampleUpload('roster-dapodik-layout.xlsx'));
  expect(await entry('0024017')).toMatchObject({ gender: 'male', birthDate: '2012-08-17' });
  expect(await names()).toEqual(['Ayah 1', 'Ibu 1']);
  await admin.importStudents({}, sampleUpload('roster-emis-layout.xlsx'));
  expect(await names()).toEqual(['Ayah', 'Ibu', 'Wali']);

  const file = await xlsxUpload([
    ['NIS', 'Nama', 'Tanggal Lahir', 'Telepon', 'HP', 'Data Ayah'],
    ['', '', '', '', '', 'Nama', 'Tanggal Lahir'],
    ['101', 'Faruq', new Date('2013-02-01'), '0354123456', 81234567803, 'Khattab', '3 Maret 1980'],
  ]);
  await admin.importStudents({}, file);
  expect(await entry('Faruq')).toMatchObject({
    birthDate: '2013-02-01',
    contacts: [{ name: 'Khattab' }, { relation: 'guardian', phone: '+6281234567803' }],
  });
});

test('a detail that cannot be read is named and left out, and a first day stops the import', async () => {
  const { store, entry } = await office();
  const { warnings } = await store(
    'NIS;Nama;JK;Tgl Lahir;No HP Wali;Asrama;Kamar',
    '101;Umar;?;8/17/2012;8,12346E+10;Putra;1',
    '102;Zaid;L;5/6/2012;60123456789;Putra;1',
    '103;Hana;P;;0812-3456-7803 / 0813-0000-0000;Putri;2',
  );
  expect(codesByRow(warnings)).toEqual([
    '2 bad_gender',
    '2 bad_date',
    '2 bad_phone',
    '3 ambiguous_date',
    '3 bad_phone',
  ]);
  expect(await entry('Zaid')).toMatchObject({ birthDate: '', contacts: [] });
  expect((await entry('Hana')).contacts).toMatchObject([{ phone: '+6281234567803' }]);

  const { faults } = await refusal(
    store('NIS,Nama,Status,Tanggal Masuk', '104,Ali,,07/12/27', '105,Isa,Calon,'),
  );
  expect(codesByRow(faults)).toEqual(['2 ambiguous_date', '3 no_first_day']);
  const american = await refusal(store('NIS,Nama,TTL,Tanggal Masuk', '104,Ali,8/17/2012,7/12/2027'));
  expect(codesByRow(american.faults)).toEqual(['2 ambiguous_date']);
});

test('rooms of one name in two dorms stay apart, in one file or in several, and on every import', async () => {
  const { store, entry } = await office();
  const file = (...rows) => store('NIS,Nama,Asrama,Kamar', ...rows);
  const rooms = (...names) => Promise.all(names.map(async (name) => (await entry(name)).room));
  const [umar, hana, zaid] = ['101,Umar,Putra,Kamar 1', '102,Hana,Putri,kamar 1', '103,Zaid,Putra,Kamar 2'];
  const { warnings } = await file(umar, hana, zaid);
  expect(codesByRow(warnings)).toEqual(['2 room_in_two_dorms', '3 room_in_two_dorms']);
  const aisyah = '104,Aisyah,Putri,Kamar 2';
  await file(aisyah, '105,Salma,Putri,Kamar 1');
  expect(await rooms('Umar', 'Hana', 'Salma', 'Zaid', 'Aisyah')).toEqual([
    'Putra Kamar 1',
    'Putri kamar 1',
    'Putri kamar 1',
    'Kamar 2',
    'Putri Kamar 2',
  ]);
  expect(await file(umar, hana, zaid, aisyah)).toMatchObject({ unchanged: 4, warnings: [] });
  // A room whose students all change dorm keeps its name.
  await file('103,Zaid,Al-Fatih,Kamar 2');
  expect(await rooms('Zaid')).toEqual(['Kamar 2']);
});

test('a blank cell leaves a contact alone', async () => {
  const { store, entry } = await office();
  await store('NIS,Nama,Nama Ibu,HP Ibu,Nama Ayah', '101,Umar,Aminah,081234567801,Khattab');
  const { changedRows } = await store('NIS,Nama,Nama Ibu,No. WA (Ibu)', '101,Umar,,81234567802');
  expect(changedRows[0].changes).toEqual([
    { field: 'motherPhone', from: '+6281234567801', to: '+6281234567802' },
  ]);
  expect((await entry('Umar')).contacts).toMatchObject([
    { name: 'Khattab' },
    { name: 'Aminah', phone: '+6281234567802' },
  ]);
});

test('Kamar alone is the room, unless the school keeps those names as its dorms', async () => {
  const { school, store, entry } = await office();
  await school.addStudent({ studentNo: '101', name: 'Umar', dorm: 'Kamar 1' });
  expect(await store('NIS,Nama,Kamar', '101,Umar,Kamar 1', '102,Zaid,Kamar 2')).toMatchObject({
    usedRoomAsDorm: true,
    unchanged: 1,
  });
  expect(await entry('Zaid')).toMatchObject({ dorm: 'Kamar 2', room: '' });

  expect(await store('NIS,Nama,Kamar', '102,Zaid,Atas')).toMatchObject({ usedRoomAsDorm: false });
  await store('NIS,Nama,Asrama,Kamar', '101,Umar,,Kamar 1');
  expect(await entry('Zaid')).toMatchObject({ dorm: 'Kamar 2', room: 'Atas' });
  expect(await entry('Umar')).toMatchObject({ room: 'Kamar 1' });
});

test("an import's arrivals and moves wait for its day, and the same import again changes nothing", async () => {
  const { school, admin, entry } = await office();
  await school.addStudent({ studentNo: '101', name: 'Umar' });
  const file = csvUpload('NIS,Nama,Kelas,Status', '101,Umar,VIII-B,Aktif', '102,Zaid,VIII-B,Aktif');
  const from = '2027-01-22';
  expect(await admin.importStudents({ from }, file)).toMatchObject({ added: 1, changed: 1 });
  expect(await admin.importStudents({ from }, file)).toMatchObject({ unchanged: 2 });
  expect(await entry('Umar')).toMatchObject({ class: 'VIII-A' });
  expect(await entry('Zaid')).toMatchObject({ status: 'incoming', firstDay: from });

  school.clock.advance(3 * DAY);
  const later = await office(school);
  expect((await later.admin.searchDirectory({ class: 'VIII-B', status: 'active' })).items).toHaveLength(2);
});

test('a file puts off an arrival into the next year, and leaves the first day of one who is here', async () => {
  const { school, store, entry } = await office();
  await school.addStudent({ studentNo: '101', name: 'Umar' });
  await store('NIS,Nama,Kelas,Tanggal Masuk', '102,Zaid,VII-A,1 Februari 2027');
  const { warnings } = await store(
    'NIS,Nama,Tanggal Masuk',
    '101,Umar,4 Januari 2027',
    '102,Zaid,12 Juli 2027',
  );
  expect(codesByRow(warnings)).toEqual(['2 first_day_kept']);
  expect((await entry('Umar')).firstDay).toBeNull();
  const { id, firstDay } = await entry('Zaid');
  expect(firstDay).toBe('2027-07-12');
  expect(
    await school.db.selectFrom('memberships').select('year').where('studentId', '=', id).execute(),
  ).toEqual([{ year: 2027 }]);
});

test('an old roster revives nobody, and a graduate in a new class returns with their history', async () => {
  const { school, admin, store, entry } = await office();
  const umar = await school.addStudent({ studentNo: '101', name: 'Umar', class: 'IX-A', dorm: 'Al-Fatih' });
  const zaid = await school.addStudent({ studentNo: '102', name: 'Zaid', class: 'IX-A' });
  const oldExport = { file: await admin.exportStudents() };
  await admin.updateStudent({ studentId: umar.id, status: 'graduated', from: '2027-01-05' });
  await admin.updateStudent({ studentId: zaid.id, status: 'withdrawn', from: '2027-01-05' });

  for (const old of [oldExport, csvUpload('NIS,Nama,Kelas', '101,Umar,VII-A', '102,Zaid,X-A')]) {
    const { unchanged, warnings } = await admin.importStudents({}, old);
    expect([unchanged, codesByRow(warnings)]).toEqual([2, ['2 stays_left', '3 stays_left']]);
  }

  const file = ['NIS,Nama,Kelas,Asrama,Tanggal Masuk', '101,Umar,X-A,Al-Fatih,', '102,Zaid,IX-A,,18/01/2027'];
  const { changedRows, warnings } = await store(...file);
  expect(codesByRow(warnings)).toEqual(['2 returns', '3 returns']);
  expect(changedRows[0].changes).toEqual([
    { field: 'class', from: 'IX-A', to: 'X-A' },
    { field: 'status', from: 'graduated', to: 'active' },
  ]);
  const returned = await entry('Umar');
  expect(returned).toMatchObject({ status: 'active', class: 'X-A', dorm: 'Al-Fatih' });
  expect(returned.history).toContainEqual({
    field: 'class',
    value: 'IX-A',
    firstDay: null,
    lastDay: '2027-01-04',
  });
  expect((await entry('Zaid')).history[0]).toMatchObject({ value: 'active', firstDay: '2027-01-18' });
  expect(await store(...file)).toMatchObject({ unchanged: 2, warnings: [] });
});

test.each(['2027-07-01', '2027-07-12'])(
  "a roster for %s, imported in June, keeps on one whom the year's end would graduate",
  async (from) => {
    const { school, admin, entry } = await office(await testSchool({ now: '2027-06-15T03:00:00Z' }));
    await school.addStudent({ studentNo: '101', name: 'Umar', class: 'IX-A' });
    await school.addStudent({ studentNo: '102', name: 'Zaid', class: 'VIII-A' });
    await admin.applyYearEnd({ year: 2026, fingerprint: (await admin.getYearEnd()).fingerprint });
    expect((await entry('Umar')).yearEndDay).toBe('2027-07-01');

    const file = csvUpload('NIS,Nama,Kelas', '101,Umar,X-A', '102,Zaid,IX-A');
    await admin.importStudents({ from }, file);
    expect(await admin.importStudents({ from }, file)).toMatchObject({ unchanged: 2 });
    expect((await entry('Umar')).history).toContainEqual({
      field: 'class',
      value: 'X-A',
      firstDay: '2027-07-01',
      lastDay: null,
    });
  },
);
