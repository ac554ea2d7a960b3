import { utils, write } from '@e965/xlsx';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { familySchool, refusal } from '../../../../test';
import { csvUpload, sampleUpload, xlsxUpload } from '../../../../test/documents';
import { startSchool } from '../../../../test/school';

let school, admin;
beforeAll(async () => {
  school = await startSchool();
  admin = await school.addUser({ roles: ['admin'] });
});
afterAll(() => school.close());

const preview = (upload, answers) => admin.importStudents({ dryRun: true, ...answers }, upload);

/** The new students, then the faults and warnings. */
async function read(upload, answers) {
  const { newRows, faults, warnings } = await preview(upload, answers);
  return [
    ...newRows.map((row) => [row.studentNo, row.nisn, row.name, row.class].filter(Boolean).join('|')),
    ...[...faults, ...warnings].map(({ sheet, row, code }) => `${sheet ?? row} ${code}`),
  ];
}

test.each([
  ['roster-two-numbers-in-one.csv', ['0024017|0101234501|Santri Satu|VIII-A']],
  [
    'roster-one-number-missing.csv',
    [
      '0024017|0101234501|Santri Satu|VIII A',
      '0101234502|0101234502|Santri Dua|VIII A',
      '3 numbered_by_nisn',
    ],
  ],
  ['roster-lookup-sheet.xlsx', ['0024017|Santri Satu|7A', 'Kode sheet_skipped']],
  ['roster-example-row.csv', ['0024017|Santri Satu|VIII-A', '2 example_skipped']],
  ['roster-html.xls', ['0024017|Santri Satu|VIII-A']],
])('%s gives its students', async (name, expected) => {
  expect(await read(sampleUpload(name))).toEqual(expected);
});

test.each([
  ['NIS / NISN', '0024017 / 0101234501', '0024017|0101234501'],
  ['NISN/NIS', '0101234501/0024017', '0024017|0101234501'],
  ['No. Induk – NISN', '0024017–0101234501', '0024017|0101234501'],
  ['NIS (NISN)', '0024017 (0101234501)', '0024017|0101234501'],
  ['NIS/NISN', '"0024017\n0101234501"', '0024017|0101234501'],
  ['NIS/NISN', '2024/017/0101234501', '2024/017|0101234501'],
  ['NIS/NISN', '121235780001/101234501', '121235780001|0101234501'],
  ['NIS/NISN', '0024017 / —', '0024017'],
  ['NIS/NISN', '-/0101234501', '0101234501|0101234501'],
])('%s holding %s is %s', async (heading, cell, numbers) => {
  expect(await read(csvUpload(`Nama;${heading}`, `Umar;${cell}`))).toEqual([`${numbers}|Umar`]);
});

test.each([
  [['NIS/NISN,Nama', '0024017/123,Umar'], ['2 unclear_numbers']],
  [
    ['NIS;NISN;Nama;Kelas', '24.017;101.234.501;Umar;−', '24018,00;‒;Zaid;VII–A'],
    ['24017|0101234501|Umar', '24018|Zaid|VII-A', '2 separator_dropped'],
  ],
  [
    ['NIS;Nama', '24.017;Umar', '2024.018;Zaid'],
    ['24.017|Umar', '2024.018|Zaid'],
  ],
  [
    [
      'NIS,Nama,Ket',
      'Wajib diisi,Sesuai ijazah,',
      '901,Fulan (contoh),',
      '902,Fulan,"Contoh, hapus baris ini"',
      '101,Santri Contoh,',
    ],
    ['101|Santri Contoh', '2 example_skipped', '3 example_skipped', '4 example_skipped'],
  ],
  [
    [
      'DAFTAR SANTRI',
      'Nomor,,,Nama Santri,Data Ayah,',
      'Urut,Induk,NISN,,Nama,Pekerjaan',
      '1,2,3,4,5,6',
      '1,101,0101234501,Umar,Khattab,Tani',
    ],
    ['101|0101234501|Umar'],
  ],
  [
    ['Data Santri,,Data Ibu,,Sekolah Asal,', 'NIS,Nama,Nama,NIK,Nama,Kelas', '101,Umar,Hantamah,35,MI 1,6'],
    ['101|Umar'],
  ],
  [['No,Nomor Induk,,Nama', ',Lokal,Nasional,', '1,101,0101234501,Umar'], ['101|0101234501|Umar']],
])('%j', async (lines, expected) => {
  expect(await read(csvUpload(...lines))).toEqual(expected);
});

test('a stored number with a dot of its own stays with its student', async () => {
  const family = await familySchool();
  await family.school.addStudent({ studentNo: '21.001', name: 'Umar' });
  expect(await family.admin.importStudents({}, csvUpload('NIS;Nama', '21.001;Umar'))).toMatchObject({
    unchanged: 1,
    warnings: [],
  });
});

test('a header of four merged rows is read, beside sheets of instructions and examples', async () => {
  const rows = [
    ['Identitas Santri', null, null, 'Orang Tua'],
    ['Nomor', null, 'Nama', 'Ayah'],
    ['Induk', 'NISN', null, 'Nama', 'Tanggal Lahir'],
    [],
    ['101', '0101234501', 'Umar', 'Khattab', '5 Mei 1980'],
  ];
  const file = await xlsxUpload(rows, (sheet, workbook) => {
    for (const range of 'A1:C1 D1:E1 A2:B2 C2:C4 D2:E2 A3:A4 B3:B4 D3:D4 E3:E4'.split(' '))
      sheet.mergeCells(range);
    workbook.addWorksheet('Info').addRows([
      ['Kolom', 'Isi'],
      ['NIS', 'Nomor dari pondok'],
      ['Alamat', 'Rumah'],
    ]);
    workbook.addWorksheet('Contoh').addRows([
      ['NIS', 'Nama'],
      ['999', 'Fulan'],
    ]);
  });
  const { newRows, warnings } = await preview(file);
  expect(newRows).toEqual([
    { studentNo: '101', nisn: '0101234501', name: 'Umar', fatherName: 'Khattab', class: '', dorm: '' },
  ]);
  expect(warnings.map(({ sheet }) => sheet)).toEqual(['Info', 'Contoh']);
});

test('a web page is read with its titles, merges and entities', async () => {
  const page = `<html><head><style>td{color:red}</style></head><body><h2>Daftar Santri</h2><table>
    <tr><th colspan=2>Nomor<th rowspan=2>Nama<th rowspan=2>Kelas<tr><th>Induk<th>NISN
    <tr><td>'00101<td>&nbsp;<td><b>Ma&#039;ruf</b><br>Amin<td rowspan="2">VII-A
    <tr><td>00102<td>0101234502<td>Zaid</table>`;
  expect(await read(csvUpload(page))).toEqual(["00101|Ma'ruf Amin|VII-A", '00102|0101234502|Zaid|VII-A']);
  expect((await refusal(preview(csvUpload('<table><tr><td colspan=9999 rowspan=9999>x')))).code).toBe(
    'sheet_too_heavy',
  );
});

test.each(['biff8', 'xlml'])('an old .xls (%s) is read as Excel shows it', async (bookType) => {
  const sheet = utils.aoa_to_sheet([
    ['NIS', 'Nama', 'Tanggal Lahir'],
    [{ t: 'n', v: 24017, z: '0000000' }, 'Ma’ruf', { t: 'n', v: 41035, z: 'm/d/yy' }],
    [121235780001, 'Zaid'],
  ]);
  const file = Buffer.from(write(utils.book_new(sheet, 'Data'), { bookType, type: 'buffer' }));
  expect((await preview({ file })).newRows).toMatchObject([
    { studentNo: '0024017', name: 'Ma’ruf', birthDate: '2012-05-06' },
    { studentNo: '121235780001' },
  ]);
});

test('a refusal names the sheet and offers its columns, and the answers import it', async () => {
  const file = await xlsxUpload([
    ['Buku Induk'],
    ['Stb', 'Thalib', 'Fashl', 'Lahir'],
    ['101', 'Umar', 'VII-A', '5 Mei 2012'],
  ]);
  const refused = await refusal(preview(file));
  expect(refused).toMatchObject({
    code: 'missing_column',
    sheet: 'Data',
    message: expect.stringContaining('--column'),
  });
  expect(refused.columns[1]).toMatchObject({ key: 'Thalib', samples: ['Umar'] });
  const columns = 'Stb=studentNo\nthalib=name\n#3=class\nLahir=birthDate';
  expect((await preview(file, { columns })).newRows).toMatchObject([
    { studentNo: '101', name: 'Umar', class: 'VII-A', birthDate: '2012-05-05' },
  ]);
});

test('answers read a file without headings, settle rival columns, and are checked', async () => {
  expect(await read(csvUpload('101;Umar, S', '102;Zaid'), { columns: '#1=studentNo\n#2=name' })).toEqual([
    '101|Umar, S',
    '102|Zaid',
  ]);
  const rivals = csvUpload('NIS,No. Induk,Nama', '101,102,Umar');
  expect(await read(rivals, { columns: 'No. Induk=studentNo' })).toEqual(['102|Umar']);
  for (const answers of [{ columns: 'Stb=name' }, { columns: 'NIS=nomor' }, { skip: 'Rekap' }])
    expect((await refusal(preview(rivals, answers))).code).toBe('invalid_input');
});
