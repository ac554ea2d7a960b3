import { request } from 'node:http';
import { expect, onTestFinished, test, vi } from 'vitest';
import { familySchool, outcomesOf, refusal } from '../../../test';
import { photo } from '../../../test/admission';
import { swollenPdf } from '../../../test/documents';
import { cardThread } from '../../features/profile/reports/cardThread';

const term = '2026/2027-1';

const outcomeOf = (call) =>
  call.then(
    () => 'ok',
    ({ code }) => code,
  );
const upload = (user) => outcomeOf(user.uploadIdentityPhoto({}, photo));

test('heavy work runs one at a time, the school’s own people first', async () => {
  const { school, teacher, guardian, studentId } = await familySchool();
  const stranger = await school.addUser();
  let finish;
  const draw = vi.spyOn(cardThread, 'draw').mockReturnValue(new Promise((resolve) => (finish = resolve)));
  const preview = teacher.previewReportCard({ studentId, term });
  await expect.poll(() => draw.mock.calls.length).toBe(1);

  // The eleventh is refused at once, which shows that the other ten have their places.
  const done = [];
  for (const user of [stranger, guardian]) {
    const uploads = Array.from({ length: 11 }, async () => {
      const outcome = await upload(user);
      if (outcome === 'ok') done.push(user.id);
      return outcome;
    });
    expect(await Promise.race(uploads)).toBe('too_many_files');
  }
  expect(done).toEqual([]);

  finish(Buffer.from('%PDF'));
  await preview;
  await expect.poll(() => done).toHaveLength(20);
  expect(done.slice(-5)).toEqual(Array(5).fill(stranger.id));
});

test('strangers’ stalled uploads leave room for the school, and give their places back', async () => {
  const { school, guardian } = await familySchool();
  const address = await school.app.listen({ host: '127.0.0.1', port: 0 });
  const stalled = [];
  const answers = [];
  const hangUp = () => stalled.forEach((call) => call.destroy());
  onTestFinished(hangUp);
  for (let account = 0; account < 7; account++) {
    const headers = {
      authorization: `Bearer ${(await school.addUser()).accessToken}`,
      'content-type': 'application/octet-stream',
      'content-length': 10 * 2 ** 20,
    };
    const call = request(`${address}/identity/photo`, { method: 'PUT', headers }).on('error', () => {});
    call.write('x');
    stalled.push(call.on('response', ({ statusCode }) => answers.push(statusCode)));
  }

  const newcomer = await school.addUser();
  await expect.poll(() => answers).toEqual([429]);
  expect(await upload(newcomer)).toBe('server_busy');
  expect(await upload(guardian)).toBe('ok');
  hangUp();
  await expect.poll(() => upload(newcomer)).toBe('ok');
});

test('an account has at most ten downloads under way', async () => {
  const { admin, guardian, studentId } = await familySchool();
  const { id } = await admin.uploadReport({ studentId, term }, { file: Buffer.from('%PDF-1.4\n%%EOF') });
  expect(await outcomesOf(60, () => guardian.getReportFile({ id }))).toHaveProperty('too_many_files');
  await expect.poll(() => outcomesOf(10, () => guardian.getReportFile({ id }))).toEqual({ ok: 10 });
});

test('a PDF that unpacks to gigabytes is refused', async () => {
  const { admin, studentId } = await familySchool();
  expect(await refusal(admin.uploadReport({ studentId, term }, { file: swollenPdf(4096) }))).toMatchObject({
    httpStatus: 413,
    code: 'pdf_unpacks_too_large',
    message: expect.stringContaining('100 MB'),
  });
});
