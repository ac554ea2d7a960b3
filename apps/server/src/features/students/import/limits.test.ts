import fc from 'fast-check';
import JSZip from 'jszip';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { refusal } from '../../../../test';
import { csvUpload, sampleUpload, swollenWorkbook } from '../../../../test/documents';
import { startSchool } from '../../../../test/school';

const MEGABYTE = 2 ** 20;

let school, admin;
beforeAll(async () => {
  school = await startSchool();
  admin = await school.addUser({ roles: ['admin'] });
});
afterAll(() => school.close());

const preview = (file) => admin.importStudents({ dryRun: true }, { file });
const rosterOf = (count) =>
  Buffer.from(
    `NIS,Nama\n${Array.from({ length: count }, (_, index) => `${100_000 + index},Santri\n`).join('')}`,
  );

test('a spreadsheet that unpacks to gigabytes is refused', async () => {
  expect(await refusal(preview(await swollenWorkbook(4096)))).toMatchObject({
    httpStatus: 413,
    code: 'unpacks_too_large',
    message: expect.stringContaining('100 MB'),
  });
});

test('50,000 rows are read, with a short preview; one more, or over 10 MB, is refused', async () => {
  const { added, newRows } = await preview(rosterOf(50_000));
  expect([added, newRows.length]).toEqual([50_000, 200]);
  expect((await refusal(preview(rosterOf(50_001)))).code).toBe('too_many_rows');
  expect((await refusal(preview(Buffer.alloc(10 * MEGABYTE + 1, 'a')))).code).toBe('too_large');
});

test('a ledger with too many grades is refused', async () => {
  const subjects = Array.from({ length: 100 }, (_, index) => `Kitab ${index}`);
  const upload = csvUpload(`NIS,${subjects}`, ...Array(1001).fill(`101${',80'.repeat(100)}`));
  expect((await refusal(admin.importGrades({ term: '2026/2027-1' }, upload))).code).toBe('too_many_grades');
});

test('a workbook with too many rows is refused', async () => {
  const rows = '<row><c><v>1</v></c></row>'.repeat(60_000);
  const file = await new JSZip().file('xl/worksheets/sheet1.xml', rows).generateAsync({ type: 'nodebuffer' });
  expect((await refusal(preview(file))).code).toBe('too_many_rows');
});

test('files of other kinds, and a workbook cut short, are named as such', async () => {
  const { file } = sampleUpload('roster-dapodik-layout.xlsx');
  const wordDocument = await new JSZip()
    .file('word/document.xml', '<w/>')
    .generateAsync({ type: 'nodebuffer' });
  const files = [
    Buffer.from('d0cf11e0a1b11ae1', 'hex'),
    file.subarray(0, 3000),
    wordDocument,
    Buffer.from('NIS,Nama\n1,A\0b'),
  ];
  const refusals = await Promise.all(files.map((bytes) => refusal(preview(bytes))));
  expect(refusals.map(({ code }) => code)).toEqual(['old_spreadsheet', ...Array(3).fill('unreadable_file')]);
});

test('a damaged text file is read or refused, and never fails the server', async () => {
  const names = fc.constantFrom('roster-excel-indonesia.csv', 'roster-unicode-text.txt', 'grades-ledger.csv');
  const damaged = fc
    .tuple(names, fc.array(fc.tuple(fc.nat(), fc.nat(255)), { minLength: 1, maxLength: 40 }))
    .map(([name, hits]) => {
      const { file } = sampleUpload(name);
      for (const [at, byte] of hits) file[at % file.length] = byte;
      return file;
    });
  const statusOf = (call) =>
    call.then(
      () => 200,
      ({ httpStatus }) => httpStatus,
    );
  await fc.assert(
    fc.asyncProperty(fc.oneof(damaged, fc.uint8Array({ minLength: 1, maxLength: 300 })), async (file) => {
      expect([200, 422]).toContain(await statusOf(admin.importStudents({}, { file })));
      expect([200, 422]).toContain(await statusOf(admin.importGrades({ term: '2026/2027-1' }, { file })));
    }),
    { seed: 1, numRuns: 60, examples: [[Buffer.from('\x1b$B\x1b(B'.repeat(9))]] },
  );
});
