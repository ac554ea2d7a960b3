import { afterAll, beforeAll, expect, test } from 'vitest';
import { familySchool, refusal } from '../../../../test';
import { csvUpload, sampleUpload, xlsxUpload } from '../../../../test/documents';
import { startSchool } from '../../../../test/school';

const term = '2026/2027-1';
const settings = { subjects: ['Fikih', 'Bahasa Arab', 'Matematika'] };

let school, admin;
beforeAll(async () => {
  school = await startSchool({ settings });
  admin = await school.addUser({ roles: ['admin'] });
  await admin.importStudents({}, sampleUpload('roster-base.csv'));
});
afterAll(() => school.close());

const preview = (upload, answers) => admin.importGrades({ term, dryRun: true, ...answers }, upload);

/** The grades, the assessments and the faults, on one line. */
async function read(upload, answers) {
  const { newRows, assessments, faults } = await preview(upload, answers);
  return [
    ...[...newRows, ...assessments.newRows].map(({ subject, title, to }) => `${title ?? subject} ${to}`),
    ...faults.map(({ code, value }) => `${code} ${value}`.trim()),
  ].join(', ');
}

test.each([
  ['grades-subject-in-title.csv', 'Fikih 80'],
  ['grades-parts-and-final.csv', 'Fikih 79.5, TP 1 70, TP 2 80, UAS 90'],
  ['grades-id-column.csv', 'Fikih 82'],
  ['grades-decorated-subjects.csv', 'Fikih 90, Bahasa Arab 81'],
  ['grades-subject-over-parts.xlsx', 'Fikih 85, Matematika 72.5, P 80, K 90, P 70, K 75'],
])('%s gives %s', async (name, expected) => {
  expect(await read(sampleUpload(name))).toBe(expected);
});

test.each([
  ['Mata Pelajaran : Fiqih\nNIS,Nilai\n0024017,80', 'Fikih 80'],
  ['Kelas,:,VIII-A,Mapel,:,Fikih\nNIS,Nama,Nilai,Predikat\n0024017,,80,B', 'Fikih 80'],
  ['Bidang Studi — Bhs. Arab — Kelas VIII\nNIS,NA\n0024017,80', 'Bahasa Arab 80'],
  [
    'DAFTAR NILAI FIKIH\nTahun Pelajaran 2026/2027\nNIS,UH 1,PTS,Nilai Rapor\n0024017,70,–,80',
    'Fikih 80, UH 1 70',
  ],
  [
    'Mapel,Fikih\nID Guru,NIS,Thaharah,Jumlah,Rata-rata,Nilai,Nilai Akhir\n3,0024017,70,70,70,75,80',
    'Fikih 80, Thaharah 70',
  ],
  [
    'Mapel,Fikih\nNIS,Ulangan Harian,,UAS\n,1,2,\n0024017,70,80,90',
    'Ulangan Harian 1 70, Ulangan Harian 2 80, UAS 90',
  ],
  ['Mapel,Fikih\nNIS,UH 1,UH 2,Rata-rata\n0024017,70,80.5,75.255', 'Fikih 75.26, UH 1 70, UH 2 80.5'],
  [
    'NIS,Kode Guru,NIP,kelas_id,Fikih,Total Nilai,Rata–rata,Nilai Akhir\n0024017,4,1980,2,82,82,82,82',
    'Fikih 82',
  ],
  ['NIS,1. Fikih – KKM 75,Nilai Matematika*,B. ARAB (Ust. Ali)\n0024017,90,70,−', 'Fikih 90, Matematika 70'],
  ['NIS,Fikih (P),Fikih (K),UTS Matematika\n0024017,80,90,70', 'Fikih 85, P 80, K 90, UTS 70'],
  [
    ',,Fikih,,MTK,,\nNIS,Nama,P,K,P,K,Rata-rata\n0024017,,80,90,70,75,78',
    'Fikih 85, Matematika 72.5, P 80, K 90, P 70, K 75',
  ],
  [
    'NIS,Fikih,,,Matematika,\n,UH,UAS,NA,Nilai,Predikat\n0024017,70,80,77,60,C',
    'Fikih 77, Matematika 60, UH 70, UAS 80',
  ],
  ['NIS,Fikih,,Absensi\n,75,,\n,P,K,Sakit\n0024017,80,90,2', 'Fikih 85, P 80, K 90'],
  ['NIS,Mapel,UH,UAS\n0024017,Fiqih,70,80', 'UH 70, UAS 80'],
  ['NIS,Mapel,UH,Nilai\n0024017,Fikih,70,80\n0024017,Nahwu,70,80', 'Fikih 80, unmatched_subject Nahwu'],
  ['NIS/NISN,Fikih\n0024017/0101234501,80\n–/0101234502,70', 'Fikih 80, Fikih 70'],
  [
    'NIS,Fikih,Matematika (Peminatan),UAS\n0024017,80,70,60',
    'Fikih 80, unmatched_subject Matematika (Peminatan), unnamed_subject UAS',
  ],
  ['Nama,: Ust. Ali,Kelas,: VIII-A,Mapel,: Fikih\nNIS,Nilai\n0024017,80', 'Fikih 80'],
  ['NIS,Fikih,,Matematika,\n,P,K,N,P\n0024017,,90,70,B', 'Matematika 70, K 90'],
  ['NIS,Fikih,\n,P,K\n0024017,#REF!,90', 'bad_score #REF!'],
  ['Mapel: Nahwu\nNIS,TP 1,Nilai\n0024017,70,80', 'unmatched_subject Nahwu'],
])('%j gives %s', async (text, expected) => {
  expect(await read(csvUpload(text))).toBe(expected);
});

test('a ledger with a header of four merged rows, and a sheet for each subject', async () => {
  const rows = [
    ['Nomor', null, 'Nama', 'Kelompok A', null, null, null, 'Jumlah'],
    ['Urut', 'Induk', null, 'Fikih'],
    [null, null, null, 'Pengetahuan', null, 'Keterampilan'],
    [null, null, null, 'Nilai', 'Predikat', 'Nilai', 'Predikat'],
    [1, '0024017', 'Santri Satu', 80, 'B', 90, 'A', 170],
  ];
  const file = await xlsxUpload(rows, (sheet, workbook) => {
    for (const range of 'A1:B1 A2:A4 B2:B4 C1:C4 D1:G1 H1:H4 D2:G2 D3:E3 F3:G3'.split(' '))
      sheet.mergeCells(range);
    workbook.addWorksheet('MTK').addRows([
      ['NIS', 'Nilai'],
      ['0024017', 66],
    ]);
    workbook.addWorksheet('Santri').addRows([
      ['NIS', 'Nama'],
      ['0024017', 'Santri Satu'],
    ]);
  });
  expect(await preview(file)).toMatchObject({
    newRows: [
      { subject: 'Fikih', to: 85 },
      { subject: 'Matematika', to: 66 },
    ],
    rules: [{ subject: 'Fikih', rule: 'mean', columns: ['Pengetahuan', 'Keterampilan'] }],
    warnings: [{ sheet: 'Santri', code: 'sheet_skipped' }],
  });
  expect(await read(file, { skip: 'Data' })).toBe('Matematika 66');
});

test('answers name the subject, the columns, and which of them is the grade', async () => {
  expect(await read(csvUpload('NIS,UH,Nilai', '0024017,70,80'), { subjects: 'Fikih' })).toBe(
    'Fikih 80, UH 70',
  );
  const columns = 'Stb=studentNo\nHasil=score\nImla=midterm';
  expect(await read(csvUpload('Stb,Imla,Hasil', '0024017,70,80'), { columns, subjects: 'Fikih' })).toBe(
    'Fikih 80, Imla 70',
  );
  expect(
    await read(csvUpload('0024017,70,80'), {
      columns: '#1=studentNo\n#2=score\n#3=score',
      subjects: '#2=Fikih\n#3=MTK',
    }),
  ).toBe('Fikih 70, Matematika 80');
  expect(await read(sampleUpload('grades-subject-over-parts.xlsx'), { columns: 'Fikih P=score' })).toMatch(
    /^Fikih 80/,
  );
  expect((await refusal(preview(csvUpload('NIS,X', '0024017,1'), { subjects: 'X=Fikh2' }))).code).toBe(
    'invalid_input',
  );
});

test('no column becomes a subject unasked, and a confirmed match is remembered', async () => {
  const { teacher, admin: head } = await familySchool({ settings });
  const file = csvUpload('NIS,Lughah,Nahwu (KKM 70),Sikap', '0024017,80,70,90');
  const refused = await refusal(teacher.importGrades({ term }, file));
  expect(refused.message).toContain('"Lughah=SUBJECT"');
  const subjects = 'Lughah=Bahasa Arab\nNahwu (KKM 70)=new\nSikap=ignore';
  await teacher.importGrades({ term, subjects, remember: true }, file);

  expect((await head.getMe()).school.curriculum).toMatchObject([
    { name: 'Fikih' },
    { name: 'Bahasa Arab', spellings: ['Lughah'] },
    { name: 'Matematika' },
    { name: 'Nahwu' },
  ]);
  expect(await teacher.importGrades({ term, dryRun: true }, file)).toMatchObject({
    unchanged: 2,
    faults: [{ value: 'Sikap' }],
  });
});

test("a school without subjects takes the file's, and says so", async () => {
  const { admin: head } = await familySchool();
  const file = csvUpload('ID_SISWA,NIS,Fikih (KKM 75),,Praktik Ibadah', ',,P,K,', '7,0024017,80,90,70');
  expect((await head.importGrades({ term }, file)).matches).toMatchObject([
    { outcome: 'new', subject: 'Fikih' },
    { outcome: 'new', subject: 'Praktik Ibadah' },
  ]);
  expect((await head.getMe()).school.subjects).toEqual(['Fikih', 'Praktik Ibadah']);
});

test("parts are stored as assessments once, also at the same time, and a colleague's are safe", async () => {
  const family = await familySchool({ settings });
  const { teacher, guardian, studentId } = family;
  await teacher.saveGrades({ term, subject: 'UAS', scores: [{ studentId, score: 1 }] });
  const file = sampleUpload('grades-parts-and-final.csv');
  const results = await Promise.all([1, 2].map(() => teacher.importGrades({ term }, file)));
  expect(results.map(({ assessments }) => assessments.added).sort()).toEqual([0, 3]);
  const { items } = await guardian.listGrades({ studentId });
  expect(items.map(({ subject, score }) => `${subject} ${score}`).sort()).toEqual(['Fikih 79.5', 'UAS 1']);
  expect(
    await family.school.db.selectFrom('assessments').select(['title', 'kind']).orderBy('key').execute(),
  ).toEqual([
    { title: 'TP 1', kind: 'daily' },
    { title: 'TP 2', kind: 'daily' },
    { title: 'UAS', kind: 'final' },
  ]);

  const colleague = await family.school.addUser({ roles: ['teacher'], teaches: ['VIII-A'] });
  const { faults } = await refusal(
    colleague.importGrades({ term }, csvUpload('NIS,Fikih UAS', '0024017,50')),
  );
  expect(faults).toMatchObject([{ code: 'not_author' }]);
});
