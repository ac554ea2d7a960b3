import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { testCli } from '../../test/cli';
import { pdfQrCodes, samplePath } from '../../test/documents';

test('a school starts from its own files on the command line', { timeout: 180_000 }, async () => {
  const { run, dataDir } = await testCli({ PUBLIC_URL: 'https://portal.example.sch.id' });
  await run('init', '--name', 'Pesantren Uji', '--admin-phone', '081234567890');
  const [huge, slips, staffFile, oddFile] = ['huge.csv', 'slips.pdf', 'staff.csv', 'odd.csv'].map((name) =>
    join(dataDir, name),
  );
  writeFileSync(huge, Buffer.alloc(11 * 2 ** 20, 'a'));

  const [dry, faulty, tooLarge] = await Promise.all([
    run(
      'import',
      'students',
      samplePath('roster-formatted-numbers.xlsx'),
      '--dry-run',
      '--from',
      '2027-07-12',
    ),
    run('import', 'students', samplePath('roster-faults.csv')),
    run('import', 'students', huge),
  ]);
  expect(dry).toMatchObject({ exitCode: 0, json: { added: 5, dryRun: true } });
  expect(dry.json.newRows[0].firstDay).toBe('2027-07-12');
  expect(faulty).toMatchObject({ exitCode: 1, stderr: expect.stringMatching(/Row 3.*\nRow 4.*\nRow 5/) });
  expect(tooLarge).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('10 MB') });

  expect((await run('import', 'students', samplePath('roster-excel-indonesia.csv'))).json.added).toBe(5);
  writeFileSync(staffFile, 'Nama,No HP,Memimpin\nHasan,081300000011,VII-B');
  writeFileSync(oddFile, 'Stb,UAS,Hasil\n0025001,70,80');
  const answers = ['--column', 'Stb=studentNo', '--column', 'Hasil=score', '--subject', 'Fikih', '--dry-run'];
  const [future, grades, codes, staff, answered] = await Promise.all([
    run('import', 'grades', samplePath('grades-ledger.csv'), '--term', '2062/2063-1'),
    run('import', 'grades', samplePath('grades-ledger.csv'), '--term', '2026/2027-1'),
    run('link-codes', '--class', 'VII-B', '--pdf', slips),
    run('import', 'staff', staffFile, '--dry-run'),
    run('import', 'grades', oddFile, '--term', '2026/2027-1', ...answers),
  ]);
  expect(answered.json).toMatchObject({ newRows: [{ subject: 'Fikih', to: 80 }], assessments: { added: 1 } });
  expect(staff.json).toMatchObject({
    dryRun: true,
    newRows: [{ roles: ['teacher'], groups: [{ role: 'lead' }] }],
  });
  expect(future).toMatchObject({ exitCode: 1, stderr: expect.stringMatching(/term.*future/) });
  expect(grades.json.added).toBe(7);
  expect(codes.json.map(({ studentNo }) => studentNo)).toEqual(['0025001', '0025002']);
  expect(await pdfQrCodes(readFileSync(slips))).toEqual(
    codes.json.map(
      ({ studentNo, code }) => `https://portal.example.sch.id/app/link?studentNo=${studentNo}&code=${code}`,
    ),
  );
});
