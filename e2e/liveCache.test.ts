import { expect, test } from 'vitest';
import { claimIdentity, program } from '../apps/server/test/admission';
import { publishReport } from '../apps/server/src/features/profile/reports/publish';
import { authoredPdf } from '../apps/server/test/documents';
import { openPhone } from './harness';
import { servedClassroom } from './harness/classroom';

const isListening = (school, user) =>
  expect.poll(() => school.services.realtime.io.sockets.adapter.rooms.has(user.id)).toBe(true);

const storedQueries = ({ page }) =>
  page.evaluate(() =>
    Object.keys(localStorage)
      .filter((name) => name.startsWith('vault/answer'))
      .join('\n'),
  );

const storedFiles = ({ page }) =>
  page.evaluate(async () => (await (await caches.open('kept')).keys()).length);

test('a write refetches only what it touched', async () => {
  const { school, hire } = await servedClassroom();
  const admin = await hire('admin');
  const phone = await openPhone(school, { user: admin, language: 'en' });
  await isListening(school, admin);
  await phone.tap('Staff', 'Teaching journal', 'Record a lesson');
  await phone.fill({ Topic: 'Thaharah' });
  const requests = [];
  phone.page.on('request', (request) =>
    requests.push(`${request.method()} ${new URL(request.url()).pathname}`),
  );
  await phone.tap('Save');
  await phone.see('Saved', 'Thaharah');
  expect(new Set(requests)).toEqual(new Set(['POST /journals', 'GET /journals']));
});

test('the identity queue, the question inbox, sermons and donations follow changes', async () => {
  const { school, guardian, hire } = await servedClassroom();
  const [admin, colleague] = [await hire('admin'), await hire('admin')];
  const phone = await openPhone(school, { user: admin, language: 'en' });
  const changes = [
    ['identity-claims', () => claimIdentity(guardian), /^Pengguna/],
    [
      'islamic/inbox',
      () => guardian.askQuestion({ text: 'Bolehkah menjamak salat?' }),
      'Bolehkah menjamak salat?',
    ],
    [
      'islamic/writings/sermon',
      () =>
        colleague.publishWriting({ kind: 'sermon', title: 'Khutbah Jumat', source: 'Kiai', body: 'Isi.' }),
      'Khutbah Jumat',
    ],
    ['donations', () => colleague.addDonationProgram(program), program.title],
  ];
  for (const [path, change, shown] of changes) {
    await phone.open(path);
    await phone.page.waitForLoadState('networkidle');
    await change();
    await phone.see(shown);
  }
});

test('a teacher who loses her class keeps none of its rolls and profiles on the phone', async () => {
  const { school, studentId, teacher, hire } = await servedClassroom();
  const admin = await hire('admin');
  await school.addStudent({ class: 'IX-B' });
  const [kept, lost] = ['IX-B', 'VIII-A'].map((name) => ({ kind: 'class', name }));
  await admin.updateUser({ id: teacher.id, groups: [kept, lost] });
  const phone = await openPhone(school, { user: teacher, path: `students/${studentId}` });
  for (const part of [studentId, 'VIII-A', 'IX-B'])
    await expect.poll(() => storedQueries(phone)).toContain(part);

  await phone.page.goto('about:blank');
  await admin.updateUser({ id: teacher.id, groups: [kept] });
  await phone.open('');
  await expect.poll(() => storedQueries(phone)).not.toMatch(new RegExp(`${studentId}|VIII-A`));
  expect(await storedQueries(phone)).toContain('IX-B');

  await admin.updateUser({ id: teacher.id, roles: [] });
  await expect.poll(() => storedQueries(phone)).not.toMatch(/IX-B|listGroups/);
});

test('an open report card closes, and its copy goes, when it is replaced or the child is unlinked', async () => {
  const { school, students, studentId, guardian, hire, openProfile } = await servedClassroom();
  const pdf = await authoredPdf();
  const publish = () => school.write((tx) => publishReport(tx, students[0], '2026/2027-1', Buffer.from(pdf)));
  await publish();
  const phone = await openProfile('reports');
  async function openCard() {
    await phone.tap('Rapor 2026/2027 Ganjil');
    await phone.see('Simpan atau bagikan');
    expect(await storedFiles(phone)).toBe(1);
  }

  await openCard();
  await publish();
  await phone.see('Rapor ini sudah ditarik atau diganti');
  await expect.poll(() => storedFiles(phone)).toBe(0);

  await phone.tap('Kembali');
  await openCard();
  await (await hire('admin')).unlinkGuardian({ studentId, userId: guardian.id });
  await phone.see('Tidak tersedia untuk akun Anda');
  await phone.seeNo('Simpan atau bagikan');
  await expect.poll(() => storedFiles(phone)).toBe(0);
});
