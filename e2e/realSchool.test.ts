import { DAY_MS, later, schoolDate, toInstant } from '@pesantren/contract';
import { fileURLToPath } from 'node:url';
import { expect, test } from 'vitest';
import { testCli } from '../apps/server/test/cli';
import { httpClient } from '../apps/server/test/clients';
import { linkByTyping, openPhone, signUp } from './harness';

const sample = (name) => fileURLToPath(new URL(`../apps/server/test/samples/${name}`, import.meta.url));

test("from a school's own files to a guardian reading her child's records", async () => {
  const cli = await testCli();
  await cli.run(
    'init',
    '--name',
    'Pesantren Al-Hikmah',
    '--admin-phone',
    '081299990001',
    '--timezone',
    'Asia/Makassar',
  );
  await cli.run('import', 'students', sample('roster-excel-indonesia.csv'));
  await cli.run('import', 'grades', sample('grades-ledger.csv'), '--term', '2025/2026-1');
  const { code } = (await cli.run('link-codes')).json.find(({ studentNo }) => studentNo === '0024017');
  const server = await cli.start('serve', '--log-codes');

  async function loggedCode(number) {
    const line = new RegExp(`${number.slice(1)}: (\\d{6})`);
    await expect.poll(server.log).toMatch(line);
    return line.exec(server.log())[1];
  }
  async function signIn(phone, name) {
    const anonymous = httpClient(server.address);
    await anonymous.requestCode({ phone });
    const { accessToken } = await anonymous.verifyCode({ phone, code: await loggedCode(phone) });
    const client = httpClient(server.address, accessToken);
    await client.setFirstPin({ name, pin: '246810' });
    return client;
  }

  const admin = await signIn('081299990001', 'Bu Dewi');
  const [{ id: studentId, class: className }] = (await admin.searchDirectory({ search: '0024017' })).items;
  const { id } = await admin.addUser({
    phone: '081299990002',
    name: 'Ustadz Hasan',
    roles: ['teacher', 'health', 'permits'],
  });
  await admin.updateUser({ id, groups: [{ kind: 'class', name: className }] });
  const staff = await signIn('081299990002', 'Ustadz Hasan');

  const now = toInstant(Date.now());
  const date = schoolDate(now, 'Asia/Makassar');
  await staff.markAttendance({
    marks: [{ studentId, date, session: 'subuh', status: 'sick', markedAt: now }],
  });
  await staff.saveGrades({ term: '2025/2026-1', subject: 'Nahwu', scores: [{ studentId, score: 80.5 }] });
  await staff.addRecitation({ studentId, surah: 78, fromVerse: 1, toVerse: 40, grade: 'B', date });
  await staff.addHealthVisit({ studentId, date: now, complaint: 'Batuk', action: 'Sirup obat batuk' });
  await staff.addActivity({ studentIds: [studentId], title: 'Latihan pramuka', date });
  await staff.requestPermit({
    studentId,
    reason: 'Acara keluarga',
    from: later(now, DAY_MS),
    to: later(now, 2 * DAY_MS),
    collectedBy: 'Ayah',
  });
  await admin.publishReportCard({ studentId, term: '2025/2026-1' });

  const phone = await openPhone(server);
  await signUp(phone, { number: '081299990003', readCode: () => loggedCode('081299990003') });
  await linkByTyping(phone, '0024017', code);
  await phone.tap('Profil santri');
  const records = {
    Akademik: ['Bahasa Arab', '91,5', '80,5'],
    Kehadiran: ['Sakit 1'],
    Hafalan: [/^An-Naba.* 1–40$/],
    Perizinan: ['Acara keluarga'],
    Kesehatan: ['Sirup obat batuk', 'Ustadz Hasan'],
    Kegiatan: ['Latihan pramuka'],
    Rapor: ['Rapor 2025/2026 Ganjil'],
  };
  for (const [tab, texts] of Object.entries(records)) {
    await phone.tap(tab);
    await phone.see(...texts);
  }
});
