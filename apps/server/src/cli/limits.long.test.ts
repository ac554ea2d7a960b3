import { limits } from '@pesantren/contract';
import JSZip from 'jszip';
import { readFileSync } from 'node:fs';
import { get } from 'node:http';
import { expect, test } from 'vitest';
import { outcomesOf, refusal } from '../../test';
import { blankImage } from '../../test/admission';
import { smallDemo, testCli } from '../../test/cli';
import { demoSignIn, httpClient } from '../../test/clients';
import { authoredPdf, sampleUpload, swollenPdf, swollenWorkbook } from '../../test/documents';
import { DEMO_CODE, DEMO_PIN } from '../demo/people';
import { seededRandom } from '../demo/random';
import { writeSpreadsheet } from '../tools/spreadsheets/write';

const HEAP_MB = 256;
const PEAK_MB = 768;

/** Buffers and images lie outside the heap. Only Linux tells another process's peak. */
function expectPeakUnder(pid, megabytes) {
  if (process.platform !== 'linux') return;
  const peakKb = Number(/VmHWM:\s+(\d+)/.exec(readFileSync(`/proc/${pid}/status`, 'utf8'))[1]);
  console.info(`Peak memory: ${Math.round(peakKb / 1024)} MB`);
  expect(peakKb / 1024).toBeLessThan(megabytes);
}

async function cappedServer() {
  const cli = await testCli({ NODE_OPTIONS: `--max-old-space-size=${HEAP_MB}` });
  const server = await cli.start(...smallDemo);
  return { ...server, admin: await demoSignIn(server.address, 'admin') };
}

test('each limit is refused by name under a memory cap, and the server carries on', async () => {
  const { admin, pid } = await cappedServer();
  const studentId = (await admin.searchDirectory()).items[0].id;
  const over = (bytes) => ({ file: Buffer.alloc(bytes + 1) });
  const post = (length) =>
    admin.publishAnnouncement({ type: 'news', title: 'Uji', body: 'x'.repeat(length + 1) });
  const manyRows = `NIS,Nama\n${'1,a\n'.repeat(limits.importBytes / 5)}`;
  const hugePicture = await blankImage(10_000, 6_000).png().toBuffer();
  const gigabytes = await swollenWorkbook(4096);

  const cases = [
    [/ 1 MB/, () => post(limits.jsonBytes)],
    [/50000/, () => post(limits.articleLength)],
    [/5000 /, () => admin.askQuestion({ text: 'x'.repeat(limits.textLength + 1) })],
    [/1000000000/, () => admin.setTuitionRate({ studentId, amount: limits.amountRupiah + 1 })],
    [/100\b/, () => admin.searchDirectory({ limit: limits.pageRows + 1 })],
    [/10 MB/, () => admin.uploadIdentityPhoto({}, over(limits.imageBytes))],
    [/50 megapixels/, () => admin.uploadIdentityPhoto({}, { file: hugePicture })],
    [/20 MB/, () => admin.uploadReport({ studentId, term: '2020/2021-1' }, over(limits.pdfBytes))],
    [/10 MB/, () => admin.importStudents({}, over(limits.importBytes))],
    [/50000 rows/, () => admin.importStudents({}, { file: Buffer.from(manyRows) })],
    [/100 MB/, () => admin.importStudents({}, { file: gigabytes })],
  ];
  for (const [named, call] of [...cases, ...cases])
    expect((await refusal(call())).message, String(call)).toMatch(named);

  expect((await admin.getProfile({ studentId })).student.id).toBe(studentId);
  expectPeakUnder(pid, PEAK_MB);
});

test('floods of the heaviest photos, workbooks, PDFs and downloads stay under 1 GB', async () => {
  // No heap option, which would also hold the worker threads down.
  const { address, pid } = await (await testCli()).start(...smallDemo);
  const [admin, mother] = [await demoSignIn(address, 'admin'), await demoSignIn(address, 'mother')];
  const card = { studentId: (await mother.listOwnStudents()).items[0].id, term: '2020/2021-1' };
  const strangers = [];
  for (const phone of ['081299990001', '081299990002', '081299990003', '081299990004']) {
    await httpClient(address).requestCode({ phone });
    const { accessToken } = await httpClient(address).verifyCode({ phone, code: DEMO_CODE });
    await httpClient(address, accessToken).setFirstPin({ pin: DEMO_PIN, name: 'Tamu' });
    strangers.push(httpClient(address, accessToken));
  }

  // Their decoders hold every pixel at once.
  const huge = () => blankImage(7000, 7000);
  const jpeg = await huge().jpeg({ progressive: true, chromaSubsampling: '4:4:4' }).toBuffer();
  const png = await huge().ensureAlpha().toColourspace('rgb16').png({ progressive: true }).toBuffer();
  const sendPhoto = (file) => (index) => strangers[index % 4].uploadIdentityPhoto({}, { file });
  expect(await outcomesOf(8, sendPhoto(jpeg))).toEqual({ ok: 8 });

  const denseRow = `<row>${'<c><v>1</v></c>'.repeat(130)}</row>`;
  const zip = await JSZip.loadAsync(sampleUpload('roster-dapodik-layout.xlsx').file);
  const rows = Array.from({ length: 45_000 }, (_, index) =>
    denseRow.replace('<row><c', `<row r="${index + 1}"><c r="A${index + 1}"`),
  );
  const dense = await zip
    .file('xl/worksheets/sheet1.xml', `<worksheet><sheetData>${rows.join('')}</sheetData></worksheet>`)
    .generateAsync({ type: 'nodebuffer', compression: 'DEFLATE' });
  const preview = (file) => admin.importStudents({ dryRun: true }, { file });
  const padded = Buffer.concat([png], limits.imageBytes);
  const [workbooks, photos] = await Promise.all([
    outcomesOf(3, () => preview(dense)),
    outcomesOf(40, sendPhoto(padded)),
  ]);
  expect(workbooks).toEqual({ sheet_too_heavy: 3 });
  expect(photos).toMatchObject({ ok: 6, server_busy: expect.any(Number) });
  expect(await outcomesOf(3, () => admin.uploadReport(card, { file: swollenPdf(4096) }))).toEqual({
    pdf_unpacks_too_large: 3,
  });

  // The longest roster that is allowed still fits.
  const header = ['NIS', 'Nama', 'Kelas', 'Asrama', ...Array.from({ length: 8 }, (_, n) => `Catatan ${n}`)];
  const students = Array.from({ length: limits.importRows }, (_, n) => [
    String(100_000 + n),
    `Santri ${n}`,
    ...Array(10).fill('VII-A'),
  ]);
  const roster = await writeSpreadsheet('', header, students);
  expect((await preview(roster.bytes)).added).toBe(limits.importRows);
  // Once more, now that the process has grown.
  await sendPhoto(png)(0);
  expect((await refusal(preview(dense))).code).toBe('sheet_too_heavy');

  const attach = (pdf) => pdf.ref({}).end(Buffer.alloc(limits.pdfBytes - 2 ** 16));
  const book = await authoredPdf({ compress: false, ownerPassword: 'rahasia' }, attach);
  const { id } = await admin.uploadReport(card, { file: book });
  const headers = { authorization: `Bearer ${mother.accessToken}` };
  const unread = await Promise.all(
    Array.from(
      { length: 80 },
      () => new Promise((resolve) => get(`${address}/reports/${id}/file`, { headers }, resolve)),
    ),
  );
  expect(unread.filter(({ statusCode }) => statusCode === 200)).toHaveLength(10);
  for (const reply of unread) reply.destroy();

  expect((await mother.getProfile({ studentId: card.studentId })).student.id).toBe(card.studentId);
  expectPeakUnder(pid, 1024);
});

test('a damaged workbook is imported whole or refused', async () => {
  const { admin } = await cappedServer();
  const random = seededRandom(1);
  const damage = (bytes) => {
    for (let hits = random.between(1, 6); hits; hits--)
      bytes[random.between(0, bytes.length - 1)] = random.between(0, 255);
    return bytes;
  };
  for (let round = 0; round < 60; round++) {
    let { file } = sampleUpload(
      `roster-${random.pick(['dapodik-layout', 'emis-layout', 'formatted-numbers'])}.xlsx`,
    );
    // Mostly inside the archive, where no checksum gives the damage away.
    if (round % 4) {
      const zip = await JSZip.loadAsync(file);
      const part = random.pick(zip.file(/^xl\/(?!theme)/));
      file = await zip
        .file(part.name, damage(await part.async('nodebuffer')))
        .generateAsync({ type: 'nodebuffer' });
    } else damage(file);

    const before = (await admin.getSetup()).students;
    const { added = 0, httpStatus = 200 } = await admin
      .importStudents({}, { file })
      .catch((error) => ({ httpStatus: error.httpStatus ?? error }));
    expect([200, 413, 422], `round ${round}`).toContain(httpStatus);
    expect((await admin.getSetup()).students).toBe(before + added);
  }
});
