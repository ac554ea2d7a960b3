import { shiftDate } from '@pesantren/contract';
import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { openPhone, recordEverything, servedFamily } from './harness';

async function openRecorded(tab, reader = 'mother') {
  const family = await servedFamily();
  await recordEverything(family);
  const phone = await openPhone(family.school, {
    user: family[reader],
    path: `students/${family.studentId}/${tab}`,
  });
  return { ...family, phone };
}

test('figures open their tabs, a day its sessions, and a juz its gaps', async () => {
  const { phone } = await openRecorded('summary');
  await phone.tap('Rata-rata nilai');
  await phone.see('75', '74,99');
  expect(await phone.text('Belum tuntas').count()).toBe(1);
  await phone.tap('2025/2026 Genap');
  await phone.seeNo('Nahwu');

  await phone.tap('Ringkasan', 'Kehadiran Januari', '18 S, Sakit');
  await phone.see('Ke klinik 07.10 WIB: Demam ringan', 'Belum tercatat');
  await phone.setNetwork('offline');
  await phone.tap('Bulan sebelumnya');
  await phone.see('Tidak ada sambungan');
  await phone.setNetwork('online');
  await phone.see('Desember 2026', 'Alpa 1');

  await phone.tap('Hafalan', 'Juz 1: 50%');
  await phone.see('74 dari 141 ayat · Belum: ayat 75–141');
  await phone.screenshot('juz');
  await phone.tap('Tutup', 'Arti nilai');
  await phone.see('Belum lancar, disetor lagi');
});

test('a new record arrives by itself, and is marked until it has been seen', async () => {
  const { school, mother, teacher, studentId, aisyah } = await servedFamily();
  const phone = await openPhone(school, { user: mother });
  await phone.tap('Profil santri');
  await phone.see('Belum ada catatan');

  await teacher.addActivity({ studentIds: [studentId, aisyah.id], title: 'Kerja bakti', date: '2027-01-20' });
  await phone.see('Baru sejak kunjungan terakhir', 'Kerja bakti');
  await phone.tap('Kegiatan, ada yang baru', 'Kembali');
  await phone.control('Aisyah, ada yang baru').waitFor();
  expect(await phone.control('Ahmad, ada yang baru').count()).toBe(0);

  await phone.tap('Profil santri');
  await phone.page.reload();
  await phone.see('Catatan terbaru', 'Kerja bakti');
});

test("a slow answer about one child never shows under the sibling's name", async () => {
  const family = await servedFamily();
  await recordEverything(family);
  const phone = await openPhone(family.school, { user: family.mother, network: 'offline' });
  const held = [];
  await phone.page.route(`**/students/${family.studentId}/profile`, (route) => held.push(route));
  await phone.see('Tidak ada sambungan');
  await phone.setNetwork('online');
  await phone.tap('Profil santri');
  await phone.page.getByRole('progressbar').waitFor();
  await phone.tap('Ganti santri', 'Aisyah Zahra');
  await phone.see('Belum ada catatan');

  const answered = phone.page.waitForResponse(`**/students/${family.studentId}/profile`);
  await held[0].continue();
  await (await answered).finished();
  await phone.tap('Kesehatan');
  await phone.see('Aisyah Zahra', 'Belum ada kunjungan klinik yang tercatat');
  expect(await phone.text(/Demam|Ahmad/).count()).toBe(0);
  await phone.tap('Ganti santri', 'Ahmad Fauzan');
  await phone.see('Istirahat dan parasetamol');
});

test('a guardian requests and cancels permits, and cannot miss an overdue one', async () => {
  const { school, mother, admin, studentId } = await servedFamily();
  const phone = await openPhone(school, { user: mother, path: `students/${studentId}/permits` });
  await phone.tap('Ajukan izin');
  await phone.fill({ Keperluan: 'Salah tanggal', 'Batas kembali: jam': '07:00' });
  await phone.tap('Kirim pengajuan');
  await phone.see('Harus sesudah awalnya.');
  await phone.tap('Kembali');
  await phone.see('Buang isian ini?');
  await phone.tap('Tidak');
  await phone.fill({ 'Batas kembali: jam': '17:00' });
  await phone.tap('Kirim pengajuan', 'Batalkan izin');
  await phone.see('Batalkan izin ini?');
  await phone.tap('Batalkan izin');
  await phone.see('Dibatalkan');

  await phone.tap('Ajukan izin');
  await phone.fill({ Keperluan: 'Acara keluarga' });
  await phone.tap('Kirim pengajuan');
  await phone.see('Besok, 08.00 WIB sampai besok, 17.00 WIB');
  const { id, from } = (await mother.listPermits({ studentId })).items.find(
    ({ status }) => status === 'requested',
  );
  expect(from).toBe('2027-01-21T01:00:00.000Z');

  await admin.approvePermit({ studentId, id });
  school.clock.set('2027-01-21T08:10:00+07:00');
  await admin.checkOut({ studentId, id });
  await phone.see('Di luar');
  school.clock.set('2027-01-21T17:40:00+07:00');
  await school.runJobs();
  await phone.see('Lewat batas', /lewat 40 menit$/, 'Ahmad Fauzan · Belum kembali, batas izin sudah lewat');
  await phone.screenshot('overdue');

  await phone.tap('Kembali', 'Dompet', 'Ganti santri');
  await admin.checkIn({ studentId, id });
  await phone.tap('Ahmad Fauzan · Kembali terlambat dari izin');
  await phone.seeNo('Ganti santri');
  await phone.see('Terlambat', /Kembali 40 menit lewat batas/);
});

test('the open permit of a student who has left is not overdue', async () => {
  const { school, mother, admin, studentId } = await servedFamily();
  const period = { from: '2027-01-20T09:00:00+07:00', to: '2027-01-20T17:00:00+07:00' };
  const { id } = await admin.requestPermit({ studentId, reason: 'Pulang', collectedBy: 'Ibu', ...period });
  await admin.approvePermit({ studentId, id });
  await admin.checkOut({ studentId, id });
  school.clock.set('2027-01-25T10:00:00+07:00');
  const phone = await openPhone(school, { user: mother, path: `students/${studentId}/permits` });
  await phone.see('Lewat batas');
  await admin.updateStudent({ studentId, status: 'withdrawn' });
  await phone.seeNo('Lewat batas');
  await phone.see('Pulang');
});

test('a permit request whose reply was lost is sent again, and filed once', async () => {
  const { school, mother, studentId } = await servedFamily();
  const phone = await openPhone(school, { user: mother, path: `students/${studentId}/permits` });
  await phone.tap('Ajukan izin');
  await phone.fill({ Keperluan: 'Acara keluarga' });
  await phone.loseNextReply(/permits$/);
  await phone.tap('Kirim pengajuan');
  await phone.see(/^Server tidak terjangkau/);
  await phone.tap('Kirim pengajuan');
  await phone.see(/tidak dicatat dua kali/, 'Batalkan izin');
  expect((await mother.listPermits({ studentId })).items).toHaveLength(1);

  await phone.tap('Batalkan izin');
  expect(await phone.text(/tidak dicatat dua kali/).count()).toBe(0);
});

test('a refused field is scrolled into sight on a short screen, and its error goes once it is corrected', async () => {
  const { school, mother, studentId } = await servedFamily();
  const phone = await openPhone(school, { user: mother, path: `students/${studentId}/permits` });
  await phone.tap('Ajukan izin');
  await phone.page.setViewportSize({ width: 320, height: 320 });
  const isInSight = () =>
    phone.input('Keperluan').evaluate((input) => {
      const { x, y, width, height } = input.getBoundingClientRect();
      return document.elementFromPoint(x + width / 2, y + height / 2) === input;
    });
  await phone.page.getByRole('textbox').last().scrollIntoViewIfNeeded();
  await expect.poll(isInSight).toBe(false);
  await phone.tap('Kirim pengajuan');
  await expect.poll(isInSight).toBe(true);
  await phone.see('Wajib diisi.');
  await phone.fill({ Keperluan: 'Menjenguk nenek' });
  await phone.seeNo('Wajib diisi.');
});

test('a report card opens in the app, can be saved, and opens again without signal', async () => {
  const { phone } = await openRecorded('reports');
  await phone.tap('Rapor 2026/2027 Ganjil');
  await phone.page.getByAltText('Halaman 1').waitFor();
  await phone.screenshot('report');
  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.tap('Simpan atau bagikan'),
  ]);
  expect(download.suggestedFilename()).toBe('rapor-0024017-2026-2027-1.pdf');
  expect(readFileSync(await download.path(), 'latin1')).toMatch(/^%PDF-/);

  await phone.tap('Kembali');
  await phone.setNetwork('offline');
  await phone.open('profile/reports');
  await phone.tap('Rapor 2026/2027 Ganjil');
  await phone.page.getByAltText('Halaman 1').waitFor();
  await phone.see(/^Luring · .*\d\d\.\d\d/);
  await phone.screenshot('report-offline');
});

test('a long history pages as it scrolls', async () => {
  const { school, mother, teacher, studentId } = await servedFamily();
  for (let day = 1; day <= 45; day++)
    await teacher.addActivity({
      studentIds: [studentId],
      title: `Piket ${day}`,
      date: shiftDate('2027-01-20', -day),
    });
  const phone = await openPhone(school, { user: mother, path: `students/${studentId}/activities` });
  await phone.see('Piket 1');
  const rows = phone.text(/^Piket/);
  await expect.poll(() => rows.count()).toBe(10);
  await rows.first().hover();
  await expect.poll(() => phone.page.mouse.wheel(0, 1000).then(() => rows.count())).toBe(45);
});

test('a teacher sees no health detail, and a student sees their own profile', async () => {
  const { phone, school, studentId } = await openRecorded('attendance', 'teacher');
  await phone.tap('18 S, Sakit');
  await phone.see('Senin, 18 Januari');
  expect(await phone.text(/Demam|klinik|Kesehatan/).count()).toBe(0);
  await phone.tap('Ringkasan');
  await phone.see('Nilai Fikih: 88');
  expect(await phone.text(/Demam|klinik|Kesehatan/).count()).toBe(0);

  const own = await openPhone(school, { user: await school.addUser({ studentId }) });
  await own.tap('Profil santri', 'Kesehatan');
  await own.see('Demam ringan');
  await own.tap('Perizinan');
  await own.see('Periksa gigi');
  expect(await own.control('Ajukan izin').count()).toBe(0);
});
