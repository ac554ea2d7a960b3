import { limits } from '@pesantren/contract';
import JSZip from 'jszip';
import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { refusal } from '../../test';
import { blankImage } from '../../test/admission';
import { smallDemo, testCli } from '../../test/cli';
import { demoSignIn } from '../../test/clients';
import { sampleUpload, swollenWorkbook } from '../../test/documents';
import { seededRandom } from '../demo/random';

const HEAP_MB = 256;
const PEAK_MB = 768;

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
  // Buffers and images lie outside the heap. Only Linux tells another process's peak.
  if (process.platform !== 'linux') return;
  const peakKb = Number(/VmHWM:\s+(\d+)/.exec(readFileSync(`/proc/${pid}/status`, 'utf8'))[1]);
  expect(peakKb / 1024).toBeLessThan(PEAK_MB);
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
