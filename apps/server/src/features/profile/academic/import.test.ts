import { expect, test } from 'vitest';
import { familySchool, refusal } from '../../../../test';
import { csvUpload, sampleUpload, xlsxUpload } from '../../../../test/documents';
import { subjectName } from './subjects';

const term = '2026/2027-1';

async function rosteredSchool(options) {
  const family = await familySchool(options);
  await family.admin.importStudents({}, sampleUpload('roster-clean.csv'));
  const grades = async () => {
    const rows = await family.school.db
      .selectFrom('grades')
      .innerJoin('students', 'students.id', 'studentId')
      .selectAll()
      .where('term', '=', term)
      .execute();
    const { school } = await family.admin.getMe();
    return rows
      .map((row) => `${row.studentNo} ${subjectName(school, row.subjectId)} ${row.scoreHundredths / 100}`)
      .sort();
  };
  return {
    ...family,
    grades,
    preview: (...lines) => family.teacher.importGrades({ term, dryRun: true }, csvUpload(...lines)),
  };
}

test('grades-ledger.csv gives seven grades, once', async () => {
  const { teacher, guardian, studentId, grades } = await rosteredSchool();
  const ledger = sampleUpload('grades-ledger.csv');
  expect(await teacher.importGrades({ term, dryRun: true }, ledger)).toMatchObject({
    added: 7,
    subjects: ['Fikih', 'Bahasa Arab', 'Matematika'],
  });
  expect(await grades()).toEqual([]);

  await teacher.importGrades({ term }, ledger);
  expect(await teacher.importGrades({ term }, ledger)).toMatchObject({ added: 0, changed: 0, unchanged: 7 });
  expect(await grades()).toEqual([
    '0024017 Bahasa Arab 91.5',
    '0024017 Fikih 88',
    '0024017 Matematika 72',
    '0024018 Fikih 74.99',
    '0024018 Matematika 100',
    '0024019 Fikih 0',
    '0024019 Matematika 83.5',
  ]);
  expect((await guardian.listGrades({ studentId })).items).toHaveLength(3);
});

test("a teacher imports only for their own students, and another class's look unknown", async () => {
  const { teacher, admin, grades } = await rosteredSchool();
  const lines = ['NIS,Fikih', '0024017,80', '0025001,90'];
  const { faults } = await refusal(
    teacher.importGrades({ term }, csvUpload(...lines, '0099999,70', '25002,70')),
  );
  expect(faults).toEqual(
    ['0025001', '0099999', '25002'].map((value, index) => ({
      row: index + 3,
      code: 'unknown_student',
      value,
    })),
  );
  expect(await grades()).toEqual([]);
  expect((await admin.importGrades({ term }, csvUpload(...lines))).added).toBe(2);
});

test("another teacher's grade is a fault; a blank cell removes nothing; a correction shows both scores", async () => {
  const { school, teacher, studentId, preview } = await rosteredSchool();
  const colleague = await school.addUser({ roles: ['teacher'], teaches: ['VIII-A'] });
  await colleague.saveGrades({ term, subject: 'Fikih', scores: [{ studentId, score: 70 }] });
  await teacher.saveGrades({ term, subject: 'Nahwu', scores: [{ studentId, score: 60 }] });

  expect((await preview('NIS,Fikih', '0024017,80')).faults).toEqual([
    { row: 2, code: 'not_author', column: 'Fikih' },
  ]);
  expect(await preview('NIS,Fikih,NAHWU', '0024017,,65')).toMatchObject({
    wrong: 0,
    changedRows: [{ subject: 'Nahwu', from: 60, to: 65 }],
  });
});

test('bad scores, repeats and a wrong term are faults, and a name that differs is a warning', async () => {
  const { preview } = await rosteredSchool();
  const { faults, warnings } = await preview(
    'NIS;Nama;Mapel;Nilai;Semester',
    '0024017;A. Fauzan;Fikih;80;Ganjil',
    '0024017;;fikih;81;',
    '0024018;Sukarno;Fikih;101;',
    '0024018;;Nahwu;B;',
    '0024018;;Hadis;74,996;',
    '0024019;;;80;',
    '0024019;;Fikih;80;2025/2026-2',
  );
  expect(faults.map(({ row, code }) => `${row} ${code}`)).toEqual([
    '3 repeated',
    '4 bad_score',
    '5 bad_score',
    '6 too_precise',
    '7 no_subject',
    '8 other_term',
  ]);
  expect(warnings).toEqual([{ row: 4, code: 'name_differs', value: 'Sukarno', other: 'Muhammad Ma’ruf' }]);

  expect((await preview('NIS,Nama,Nilai', '0024017,Ahmad,80')).faults).toMatchObject([
    { code: 'unnamed_subject' },
  ]);
  expect((await refusal(preview('NIS,Fikih,FIKIH', '0024017,80,81'))).code).toBe('ambiguous_column');
  expect((await preview('Hadis,NIS,Fikih', '80,0024017,8E1')).faults).toMatchObject([
    { code: 'bad_score', column: 'Fikih' },
  ]);
});

test("a ledger's two-row header names its subjects, and its totals and ranks are no grades", async () => {
  const { teacher, grades } = await rosteredSchool({ settings: { subjects: ['Al-Qur’an', 'Fikih'] } });
  const file = await xlsxUpload(
    [
      ['No', 'NISN', 'Nama', 'Mata Pelajaran', null, 'Jumlah', 'Ranking', 'Absensi'],
      [null, null, null, "AL QUR'AN", 'Fikih', null, null, 'S', 'I', 'A'],
      [
        1,
        101234501,
        'Ahmad Fauzan',
        { formula: '250/3', result: 250 / 3 },
        { formula: '1-1', result: 0 },
        83.33,
        1,
        2,
        0,
        0,
      ],
      [null, null, 'Rata-rata', 83.33, 0],
    ],
    (sheet) => {
      for (const range of ['A1:A2', 'B1:B2', 'C1:C2', 'D1:E1', 'H1:J1']) sheet.mergeCells(range);
      sheet.getCell('D3').numFmt = '0.00';
    },
  );
  expect((await teacher.importGrades({ term }, file)).ignoredColumns).toEqual([
    'No',
    'Jumlah',
    'Ranking',
    'S',
    'I',
    'A',
  ]);
  expect(await grades()).toEqual(['0024017 Al-Qur’an 83.33', '0024017 Fikih 0']);
});

test("the ledger to fill in lists only the teacher's students, and imports back unchanged", async () => {
  const { admin, teacher } = await rosteredSchool({ settings: { subjects: ['Nahwu', 'Fikih'] } });
  await admin.importGrades({ term }, csvUpload('NIS;Fikih', '0024017;74,99', '0024019;0', '0025001;90'));
  const file = await teacher.exportGrades({ term });
  expect(await admin.importGrades({ term }, { file })).toMatchObject({ added: 0, changed: 0, unchanged: 2 });
});
