import fc from 'fast-check';
import JSZip from 'jszip';
import { expect, test } from 'vitest';
import { familySchool, refusal } from '../../../../test';
import { sampleUpload } from '../../../../test/documents';

const SHEET = 'xl/worksheets/sheet1.xml';

/** A sample workbook with some of its XML parts rewritten. */
async function rewritten(edits) {
  const zip = await JSZip.loadAsync(sampleUpload('roster-dapodik-layout.xlsx').file);
  for (const [part, edit] of Object.entries(edits))
    zip.file(part, edit(await zip.file(part).async('string')));
  return { file: await zip.generateAsync({ type: 'nodebuffer' }) };
}

test('prefixed tags, and a filter over whole columns, are read like any other workbook', async () => {
  const { admin } = await familySchool();
  const filter = `<definedNames><definedName name="_xlnm._FilterDatabase">Data!$A$1:$ZZ$1048576</definedName></definedNames>`;
  const upload = await rewritten({
    [SHEET]: (xml) => xml.replace(/<(\/?)(?=\w)/g, '<$1x:').replace('xmlns=', 'xmlns:x='),
    'xl/workbook.xml': (xml) =>
      xml.replace(/<definedNames ?\/>/, '').replace('</sheets>', (tag) => tag + filter),
  });
  expect((await admin.importStudents({}, upload)).added).toBe(4);
});

test('merges over more than 500,000 cells are refused, and a title across a whole row is not', async () => {
  const { admin } = await familySchool();
  const merging = (range) =>
    rewritten({
      [SHEET]: (xml) => xml.replace('</mergeCells>', (tag) => `<mergeCell ref="${range}"/>${tag}`),
    });
  for (const range of ['A20:XFD1048576', 'A21:AX10021'])
    expect((await refusal(admin.importStudents({}, await merging(range)))).code).toBe('sheet_too_heavy');
  expect((await admin.importStudents({}, await merging('A20:XFD20'))).added).toBe(4);
});

test('a damaged workbook is read or refused, and never fails the server', { timeout: 300_000 }, async () => {
  const { admin } = await familySchool();
  const part = fc.constantFrom(SHEET, 'xl/workbook.xml', 'xl/styles.xml', 'the zip itself');
  await fc.assert(
    fc.asyncProperty(part, fc.noBias(fc.nat()), fc.nat(40), async (name, at, length) => {
      const cut = (xml) => xml.slice(0, at % xml.length) + xml.slice((at % xml.length) + length);
      const upload = await rewritten(name.endsWith('.xml') ? { [name]: cut } : {});
      if (!name.endsWith('.xml'))
        upload.file
          .subarray(at % upload.file.length)
          .subarray(0, length)
          .fill(255);
      const status = await admin.importStudents({}, upload).then(
        () => 200,
        (error) => error.httpStatus,
      );
      expect([200, 422]).toContain(status);
    }),
    { seed: 1, numRuns: 30 },
  );
});
