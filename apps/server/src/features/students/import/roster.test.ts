import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { familySchool, refusal } from '../../../../test';
import { csvUpload, sampleUpload, xlsxUpload } from '../../../../test/documents';
import { startSchool } from '../../../../test/school';

const clean = [
  ['0024017', '0101234501', 'Ahmad Fauzan', 'VIII-A', 'Al-Fatih'],
  ['0024018', '0101234502', 'Muhammad Ma’ruf', 'VIII-A', 'Al-Fatih'],
  ['0024019', '0101234503', 'Sukarno', 'VIII-A', 'Al-Farabi'],
  ['0025001', '0111234504', 'Aisyah Nur Azizah', 'VII-B', 'Khadijah'],
  ['0025002', '0111234505', 'Siti Khodijah, binti Umar', 'VII-B', 'Khadijah'],
];

let school, admin;
beforeAll(async () => {
  school = await startSchool();
  admin = await school.addUser({ roles: ['admin'] });
});
async function emptyRoster() {
  for (const table of ['contacts', 'memberships', 'enrolments', 'assignments', 'groups', 'students', 'audit'])
    await school.db.deleteFrom(table).execute();
}
afterEach(emptyRoster);
afterAll(() => school.close());

const store = (upload) => admin.importStudents({}, upload);
const preview = (upload) => admin.importStudents({ dryRun: true }, upload);
const storedRows = () => school.db.selectFrom('students').selectAll().orderBy('studentNo').execute();
const stored = async () =>
  (await storedRows()).map((row) => [row.studentNo, row.nisn, row.name, row.class, row.dorm]);
const codesByRow = (remarks) => remarks.map(({ row, code }) => `${row} ${code}`);

test.each([
  ['roster-clean.csv', clean],
  ['roster-excel-indonesia.csv', clean],
  ['roster-windows-1252.csv', clean],
  ['roster-unicode-text.txt', clean],
  ['roster-formatted-numbers.xlsx', clean],
  ['roster-dapodik-layout.xlsx', clean.map((row) => row.with(4, ''))],
])('%s gives the five students', async (name, expected) => {
  expect(await store(sampleUpload(name))).toMatchObject({ added: 5, usedNisn: false, warnings: [] });
  expect(await stored()).toEqual(expected);
});

test('00123 and Ma’ruf stay intact in a file with semicolons, and the header is no student', async () => {
  await store(csvUpload('sep=;', 'Student No;Full name', '00123;Ma’ruf'));
  expect(await stored()).toEqual([['00123', null, 'Ma’ruf', '', '']]);
});

test("an EMIS export numbers students by NISN, until a file brings the school's own numbers", async () => {
  expect(await store(sampleUpload('roster-emis-layout.xlsx'))).toMatchObject({ added: 5, usedNisn: true });
  expect(await stored()).toEqual(clean.map(([, nisn, name, className]) => [nisn, nisn, name, className, '']));

  expect(await store(sampleUpload('roster-clean.csv'))).toMatchObject({ added: 0, changed: 5 });
  expect(await stored()).toEqual(clean);
});

test('an EMIS export updates the stored student who has that NISN', async () => {
  await school.addStudent({
    studentNo: '0024017',
    nisn: '0101234501',
    name: 'A. Fauzan',
    class: 'VII-A',
    dorm: 'Al-Fatih',
  });
  expect(await store(sampleUpload('roster-emis-layout.xlsx'))).toMatchObject({ added: 4, changed: 1 });
  expect((await stored())[0]).toEqual(clean[0]);
});

test('a file with bad rows stores nothing, and names each fault by row', async () => {
  const refused = await refusal(store(sampleUpload('roster-faults.csv')));
  expect(refused).toMatchObject({ httpStatus: 422, code: 'bad_rows', wrong: 3 });
  expect(codesByRow(refused.faults)).toEqual(['3 repeated', '4 no_name', '5 scientific_notation']);
  expect(refused.message).toContain('Row 3: NIS 0024017 repeats row 2.');
  expect((await preview(sampleUpload('roster-faults.csv'))).faults).toEqual(refused.faults);
  expect(await stored()).toEqual([]);
});

test('importing a file twice, even at once, changes nothing', async () => {
  const results = await Promise.all([1, 2, 3].map(() => store(sampleUpload('roster-clean.csv'))));
  expect(results.map(({ added }) => added).sort()).toEqual([0, 0, 5]);
  const before = await storedRows();
  expect(await store(sampleUpload('roster-clean.csv'))).toMatchObject({ changed: 0, unchanged: 5 });
  expect(await storedRows()).toEqual(before);
});

test('a preview lists what is new and changed; a missing column or blank cell leaves the stored value', async () => {
  await store(sampleUpload('roster-clean.csv'));
  const file = csvUpload(
    'NIS,Nama,Kelas,Status',
    '0024017,Ahmad Fauzan,IX-A,Cuti',
    '0024019,Sukarno,,',
    '0027001,Baru,VII-A,',
  );
  expect(await preview(file)).toMatchObject({
    unchanged: 1,
    newRows: [{ studentNo: '0027001', name: 'Baru' }],
    changedRows: [
      {
        studentNo: '0024017',
        changes: [
          { field: 'class', from: 'VIII-A', to: 'IX-A' },
          { field: 'status', from: 'active', to: 'on_leave' },
        ],
      },
    ],
  });
  expect(await stored()).toEqual(clean);

  await store(file);
  expect(await stored()).toEqual([
    clean[0].with(3, 'IX-A'),
    ...clean.slice(1),
    ['0027001', null, 'Baru', 'VII-A', ''],
  ]);
});

test('a number that lost its zeros makes no second student', async () => {
  await store(sampleUpload('roster-clean.csv'));
  const result = await preview(
    csvUpload('NIS;NISN;Nama', '24017;101234501;AHMAD FAUZAN', '24.019;;Sukarno', '24018;;Orang Lain'),
  );
  expect(result).toMatchObject({
    added: 0,
    unchanged: 1,
    changedRows: [{ studentNo: '0024017', changes: [{ field: 'name' }] }],
    faults: [{ row: 4, code: 'zeros_lost', other: '0024018' }],
  });
});

test('a NISN gets its lost zeros back, and any other without ten digits is named and left out', async () => {
  await school.addStudent({ studentNo: '104', nisn: '77', name: 'Hamzah' });
  const { warnings } = await store(
    csvUpload('NIS,NISN,Nama', '101,123,Umar', '102,123,Zaid', '103,91234567,Ali'),
  );
  expect(codesByRow(warnings)).toEqual(['2 bad_nisn', '3 bad_nisn']);
  expect((await storedRows()).map(({ nisn }) => nisn)).toEqual([null, null, '0091234567', '77']);

  // As a row's only number it still finds the student who has it, and numbers no new one.
  const { unchanged, faults } = await preview(csvUpload('NISN,Nama', '77,Hamzah', '123,Bilal'));
  expect([unchanged, codesByRow(faults)]).toEqual([1, ['3 bad_nisn']]);
});

test('each kind of bad cell is named', async () => {
  await store(sampleUpload('roster-clean.csv'));
  const { faults } = await preview(
    csvUpload(
      'NIS,NISN,Nama,Status',
      '101,0101234501,Dobel,',
      ',,Tanpa Nomor,',
      '103,,#REF!,',
      `104,,${'x'.repeat(121)},`,
      '105,,Umar,Entah',
    ),
  );
  expect(codesByRow(faults)).toEqual([
    '2 nisn_taken',
    '3 no_student_no',
    '4 garbled',
    '5 too_long',
    '6 bad_status',
  ]);
});

test('repeated headers, totals and signatures are no students, and the preview says what it skipped', async () => {
  const { newRows, warnings, wrong } = await preview(
    csvUpload(
      'Daftar santri, putra',
      'Nama;NIS;Kelas',
      '(1);(2);(3)',
      'Umar;="00101";VII',
      'Nama;NIS;Kelas',
      'Sumber Rejeki;00102;VII',
      'Jumlah;203;',
      ';Kediri, 4 Januari 2027;',
      'Ust. Hakim;;',
    ),
  );
  expect(newRows.map(({ studentNo }) => studentNo)).toEqual(['00101', '00102']);
  expect(codesByRow(warnings)).toEqual(['7 row_skipped', '8 row_skipped', '9 row_skipped']);
  expect(wrong).toBe(0);
});

test('a workbook is read as Excel shows it', async () => {
  const file = await xlsxUpload(
    [
      ['NIS', 'Nama', 'Kelas'],
      [121235780001, { richText: [{ text: 'Umar ' }, { text: 'Faruq', font: { bold: true } }] }, 'VII-A'],
      [{ formula: 'A2+1', result: 121235780002 }, 'Zaid'],
      [121235780001240000, 'Digit Hilang', 'VII-B'],
    ],
    (sheet, workbook) => {
      sheet.mergeCells('C2:C3');
      sheet.getCell('B2').note = 'Pindahan';
      sheet.dataValidations.add('C2:C1048576', { type: 'list', formulae: ['"VII-A,VII-B"'] });
      workbook.addWorksheet('Petunjuk').addRow(['Isi satu santri per baris']);
      workbook.addWorksheet('Lama', { state: 'hidden' }).addRows([
        ['NIS', 'Nama'],
        ['900', 'Tersembunyi'],
      ]);
    },
  );
  expect(await preview(file)).toMatchObject({
    newRows: [
      { studentNo: '121235780001', name: 'Umar Faruq', class: 'VII-A' },
      { studentNo: '121235780002', class: 'VII-A' },
    ],
    faults: [{ sheet: 'Data', row: 4, code: 'scientific_notation' }],
    warnings: [{ sheet: 'Petunjuk', code: 'sheet_skipped' }],
  });
});

test.each([
  [['Nama,Kelas', 'Umar,VII'], { code: 'missing_column', column: 'studentNo' }],
  [['NIS,Nama Ayah', '101,Umar'], { code: 'missing_column', column: 'name' }],
  [
    ['NIS,No. Induk,Nama', '101,102,Umar'],
    { code: 'ambiguous_column', headings: '"NIS" (1), "No. Induk" (2)' },
  ],
  [['NIS,Nama'], { code: 'no_rows' }],
  [['NIS,Nama', '101,"Umar', '102,Zaid'], { code: 'unclosed_quote', row: 2 }],
])('%j is refused with its cause', async (lines, expected) => {
  expect(await refusal(preview(csvUpload(...lines)))).toMatchObject(expected);
});

test('an export imports back to the same students, with long numbers and = names as text', async () => {
  await school.addStudent({
    studentNo: '3507123456789012',
    name: '=1+1',
    status: 'graduated',
    halaqah: 'Halaqah 2',
  });
  await school.addStudent({ studentNo: '00123', nisn: '0012345678', name: 'عبد الله', dorm: 'Al-Fatih' });
  const withoutIds = async () => (await storedRows()).map(({ id: _id, ...row }) => row);
  const before = await withoutIds();
  const file = await admin.exportStudents();

  await emptyRoster();
  await store({ file });
  expect(await withoutIds()).toEqual(before);
});

test('a stored name with U+FFFE leaves the export readable, and an import stores none', async () => {
  await school.addStudent({ studentNo: '101', name: 'Umar\ufffe Faruq' });
  await store({ file: await admin.exportStudents() });
  await store(csvUpload('NIS,Nama', '102,Za\uffffid'));
  expect((await storedRows()).map(({ name }) => name)).toEqual(['Umar Faruq', 'Zaid']);
});

test("a change reaches the guardian's profile at once", async () => {
  const family = await familySchool();
  await family.guardian.getProfile({ studentId: family.studentId });
  await family.admin.importStudents({}, csvUpload('NIS,Nama,Kelas', '0024017,Ahmad Fauzan,IX-A'));
  expect((await family.guardian.getProfile({ studentId: family.studentId })).student.class).toBe('IX-A');
});
