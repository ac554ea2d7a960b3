import { expect, test } from 'vitest';
import { openPhone, servedSchool } from './harness';

async function openSettings() {
  const school = await servedSchool({ settings: { subjects: ['Fiqih', 'Nahwu', 'Fikih'] } });
  const admin = await school.addUser({ roles: ['admin'] });
  const { id: studentId } = await school.addStudent({ name: 'Ahmad Fauzan', room: 'Kamar 3' });
  const office = await openPhone(school, { user: admin, path: 'admin/school' });
  return { admin, studentId, office, settings: async () => (await admin.getMe()).school };
}

test('an admin moves a term, keeps the holidays and sets who takes a session on which days', async () => {
  const { admin, studentId, office, settings } = await openSettings();
  await admin.addActivity({ studentIds: [studentId], title: 'Pramuka', date: '2027-01-11' });
  await office.tap('Semester', '2026/2027 Genap');
  await office.fill({ 'Hari pertama': '2027-01-18' });
  await office.tap('Simpan');
  await office.see(/^11 Januari 2027 sudah punya catatan di 2026\/2027 Genap/);
  await office.screenshot('calendar-term');
  await office.fill({ 'Hari pertama': '2027-01-04' });
  await office.tap('Simpan');
  await office.see('1 Juli 2026 – 3 Januari 2027');
  await office.screenshot('calendar-terms');

  await office.tap('Kembali', 'Hari libur', 'Tambah hari libur');
  await office.fill({ 'Nama libur': 'Haul', 'Hari pertama': '2027-02-05' });
  await office.loseNextReply('**/holidays');
  await office.tap('Simpan');
  await office.see(/^Server tidak terjangkau/);
  await office.screenshot('calendar-holiday');
  await office.tap('Simpan');
  await office.see('Mendatang', '5 Februari 2027');
  expect((await settings()).holidays).toHaveLength(1);
  await office.screenshot('calendar-holidays');
  await office.tap('Haul', 'Hapus hari libur');
  await office.see('Hapus hari libur?');
  await office.tap('Hapus hari libur');
  await office.see('Belum ada hari libur');

  await office.tap('Kembali');
  await office.screenshot('calendar-settings');
  await office.tap('Sesi absensi', 'Kamar', 'Jum');
  await office.screenshot('calendar-sessions');
  await office.tap('Simpan');
  await expect
    .poll(async () => (await settings()).sessions[0])
    .toMatchObject({ kind: 'room', weekdays: [0, 1, 2, 3, 5, 6] });
});

test('an admin orders, edits and merges subjects, and corrects a past pass mark', async () => {
  const { admin, studentId, office, settings } = await openSettings();
  const term = '2026/2027-1';
  for (const [subject, score] of Object.entries({ Fiqih: 60, Fikih: 90 }))
    await admin.saveGrades({ term, subject, scores: [{ studentId, score }] });
  await office.tap('Mata pelajaran', 'Naikkan Nahwu', 'Nahwu', 'Diniyah');
  await office.fill({ 'Ejaan lain': 'Jurumiyah' });
  await office.screenshot('subjects-edit');
  await office.tap('Simpan');
  await office.see('Diniyah · Jurumiyah');
  await office.screenshot('subjects-list');

  await office.tap('Fiqih', 'Gabungkan dengan pelajaran lain');
  await office.select('Gabungkan ke', 'Fikih');
  await office.see('Ahmad Fauzan', /Fiqih 60 · Fikih 90/);
  await office.tap('Pakai nilai Fikih');
  await office.screenshot('subjects-merge');
  await office.tap('Gabungkan');
  await office.see('Gabungkan Fiqih ke Fikih?');
  await office.tap('Gabungkan');
  await office.see('Tambah pelajaran');
  expect((await settings()).subjects).toEqual(['Nahwu', 'Fikih']);

  await office.tap('Kembali', 'Batas tuntas per pelajaran', '2026/2027 Ganjil');
  await office.fill({ Fikih: '67,5' });
  await office.screenshot('subjects-pass-mark');
  await office.tap('Simpan');
  await office.see('Batas tuntas 75 · 1 pelajaran punya batas sendiri');
  await office.screenshot('subjects-pass-marks');
  expect((await admin.getProfile({ studentId })).academic[0].scores).toMatchObject([
    { score: 90, passMark: 67.5 },
  ]);
});
