import { slipLink } from '@pesantren/contract';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import QRCode from 'qrcode';
import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';
import {
  keptOnPhone,
  launchChromium,
  linkByTyping,
  openPhone,
  recordEverything,
  servedDemo,
  servedFamily,
  signUp,
} from './harness';

test('acceptance check 2: a valid number and code add the student, whose tabs load', async () => {
  const school = await servedDemo();
  const phone = await openPhone(school, { user: await school.demoUser(12) });
  const { name } = await school.db
    .selectFrom('students')
    .select('name')
    .where('studentNo', '=', '0024099')
    .executeTakeFirst();
  await linkByTyping(phone, '0024099', 'k7mp 4xra');
  await phone.see(name);
  expect(await phone.page.getByRole('radio').count()).toBe(2);

  await phone.tap('Profil santri');
  const landmarks = {
    Akademik: /batas tuntas 75/,
    Kehadiran: /sesi yang tercatat/,
    Hafalan: 'Peta 30 juz',
    Perizinan: 'Riwayat',
    Kesehatan: 'Riwayat sakit',
    Kegiatan: /^\w+ 202\d$/,
    Rapor: /^Rapor 20/,
  };
  for (const [tab, landmark] of Object.entries(landmarks)) {
    await phone.tap(tab);
    await phone.see(landmark);
  }
});

test('acceptance check 3: after five wrong codes, linking is blocked for 24 hours', async () => {
  const { school } = await servedFamily();
  const stranger = await school.addUser();
  const phone = await openPhone(school, { user: stranger });
  await linkByTyping(phone, '0024017', 'AAAA-AAAA');
  for (const left of [4, 3, 2, 1]) {
    await phone.see(new RegExp(`Sisa ${left} percobaan`));
    await phone.tap('Hubungkan');
  }
  await phone.see(/Sisa 0 percobaan/);
  await phone.fill({ 'Kode penghubung': 'K7MP-4XRA' });
  await phone.tap('Hubungkan');
  await phone.see(/diblokir selama 24 jam.*Besok, 10.00\sWIB/);
  expect((await stranger.listOwnStudents()).items).toEqual([]);
  expect(await phone.accessFaults()).toEqual([]);
});

test("a slip's link waits through sign-in, and the other guardian is told", async () => {
  const { school, mother } = await servedFamily();
  const mothers = await openPhone(school, { user: mother });
  const fathers = await openPhone(school, { path: slipLink('', '0024017', 'K7MP4XRA') });
  await signUp(fathers, { name: 'Budi Santoso' });
  await fathers.see('Nomor induk 0024017');
  await fathers.tap('Saya ayahnya');
  await fathers.see('Ahmad Fauzan');

  await mothers.tap('Pemberitahuan, ada yang baru', 'Seorang wali baru terhubung', 'Wali yang terhubung');
  await mothers.see('Budi Santoso', 'Ayah', 'Ibu · Anda');
  await mothers.tap('Tutup', 'Kembali', 'Kembali');
  await expect.poll(async () => (await mother.listNotices()).items[0].readAt).not.toBeNull();
});

test("scanning a slip's QR code fills the form", async () => {
  const { school } = await servedFamily();
  const folder = mkdtempSync(join(tmpdir(), 'camera-'));
  const picture = await QRCode.toBuffer(slipLink('pesantren://', '0024017', 'K7MP4XRA'), { width: 480 });
  await sharp(picture).resize(480, 480).jpeg().toFile(join(folder, 'slip.mjpeg'));
  const ownBrowser = await launchChromium([
    '--use-fake-device-for-media-stream',
    '--use-fake-ui-for-media-stream',
    `--use-file-for-fake-video-capture=${folder}/slip.mjpeg`,
  ]);
  onTestFinished(() => ownBrowser.close().then(() => rmSync(folder, { recursive: true })));

  const phone = await openPhone(school, {
    user: await school.addUser(),
    ownBrowser,
  });
  await phone.tap('Hubungkan santri', 'Pindai kode QR');
  await expect.poll(() => phone.input('Kode penghubung').inputValue()).toBe('K7MP-4XRA');
  expect(await phone.input('Nomor induk santri').inputValue()).toBe('0024017');
});

test('an unlinked guardian loses the profile and its copy, and the old code no longer works', async () => {
  const family = await servedFamily();
  const { school, mother, admin, studentId, aisyah } = family;
  await recordEverything(family);
  const phone = await openPhone(school, { user: mother, path: `students/${studentId}/reports` });
  await phone.tap('Rapor 2026/2027 Ganjil');
  await phone.see('Simpan atau bagikan');
  await phone.tap('Kembali', 'Kesehatan');
  await phone.see('Demam ringan');

  await admin.unlinkGuardian({ studentId, userId: mother.id });
  await phone.see('Tidak tersedia untuk akun Anda');
  await phone.seeNo(/Demam|Ahmad/);
  await expect.poll(() => keptOnPhone(phone)).not.toContain(studentId);
  expect(await keptOnPhone(phone)).toContain(aisyah.id);

  await phone.tap('Kembali');
  await linkByTyping(phone, '0024017', 'K7MP-4XRA');
  await phone.see(/^Nomor atau kode salah/);
});

test('a missing consent is scrolled into sight on a small phone', async () => {
  const school = await servedDemo();
  const phone = await openPhone(school, { user: await school.demoUser(12), path: 'link' });
  await phone.page.setViewportSize({ width: 320, height: 480 });
  await phone.fill({ 'Nomor induk santri': '0024099', 'Kode penghubung': 'K7MP-4XRA' });
  await phone.tap('Ibu', 'Hubungkan');
  const isInSight = () =>
    phone.text('Persetujuan Anda diperlukan.').evaluate((text) => {
      const { x, bottom } = text.getBoundingClientRect();
      return document.elementFromPoint(x + 1, bottom - 1) === text;
    });
  await expect.poll(isInSight).toBe(true);
});
