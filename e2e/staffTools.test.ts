import { DAY_MS, HOUR_MS, later } from '@pesantren/contract';
import { expect, test } from 'vitest';
import { TEST_NOW } from '../apps/server/test';
import { servedClassroom } from './harness/classroom';

async function chooseAhmad(phone) {
  await phone.tap(/^Santri: /);
  await phone.fill({ 'Cari nama atau nomor induk': 'fauz' });
  await phone.seeNo('Bilal Akbar');
  await phone.tap('Ahmad Fauzan');
}

async function inspect(phone, name) {
  await phone.screenshot(`staff-${name}`);
  expect(await phone.accessFaults()).toEqual([]);
}

test('the next passage is recorded in three taps, comes again after "repeat", and can be corrected', async () => {
  const { teacher, openStaffTab, openProfile } = await servedClassroom();
  const [phone, home] = [await openStaffTab(teacher), await openProfile('recitation')];
  await phone.tap('Setoran hafalan');
  await phone.tap('Ahmad Fauzan', 'A', 'Simpan');
  await home.see("An-Naba' 1–5");

  await phone.tap('Ahmad Fauzan', 'Ulang');
  await phone.fill({ 'Sampai ayat': '41' });
  await phone.tap('Simpan');
  await phone.see('Surah ini hanya 40 ayat.');
  await inspect(phone, 'recitation-form');
  await phone.fill({ 'Sampai ayat': '12', Tanggal: '2027-01-21' });
  await phone.tap('Simpan');
  await phone.see('Tidak boleh di masa depan.');
  await phone.fill({ Tanggal: '2027-01-20' });
  await phone.tap('Simpan');
  await phone.see("Mengulang: An-Naba' 6–12");
  await phone.screenshot('staff-reciters');

  await phone.tap('Ahmad Fauzan', 'Riwayat setoran', "An-Naba' 6–12", 'Ubah', 'B', 'Simpan');
  await phone.see('Riwayat setoran');
  await phone.tap('Kembali');
  await phone.see("Berikutnya: An-Naba' 13–19");
  await phone.tap('Ahmad Fauzan', 'Juz yang sudah dihafal', '30');
  await phone.screenshot('staff-known-juz');
  await phone.tap('Simpan');
  await phone.see('Berikutnya: Al-Mulk 1–7');
  await home.see('1 dari 30 juz');
});

test('two students of one name are told apart by their numbers', async () => {
  const { school, teacher, students, openStaffTab } = await servedClassroom();
  const namesake = await school.addStudent({ name: students[0].name });
  const phone = await openStaffTab(teacher, { language: 'en' });
  for (const tool of [['Attendance roll'], ['Recitations'], ['Activities', 'Record an activity']]) {
    await phone.open('work');
    await phone.tap(...tool);
    await phone.see(
      ...[students[0], namesake].map(({ name, studentNo }) => `${name} · ${studentNo}`),
      'Bilal Akbar',
    );
  }
});

test("a teacher's scores and activities reach the profile, and the journal and notes their lists", async () => {
  const { teacher, guardian, studentId, openStaffTab, openProfile } = await servedClassroom();
  const [phone, home] = [await openStaffTab(teacher), await openProfile('academic')];
  await phone.see('Penilaian');
  await phone.seeNo('Kunjungan klinik');
  await phone.screenshot('staff-tab');

  await phone.tap('Penilaian');
  await phone.select('Mata pelajaran', 'Nahwu');
  await phone.fill({ 'Ahmad Fauzan': '85,5', 'Bilal Akbar': '101' });
  await phone.tap('Simpan 2 nilai');
  await phone.see('Paling banyak 100.', 'Periksa isian yang ditandai.');
  await inspect(phone, 'scores');
  expect((await guardian.listGrades({ studentId })).items).toEqual([]);
  await phone.fill({ 'Bilal Akbar': '70.25' });
  await phone.tap('Simpan 2 nilai');
  await home.see('Nahwu', '85,5');
  const { items } = await teacher.getScoreSheet({
    kind: 'class',
    name: 'VIII-A',
    subject: 'Nahwu',
    term: '2026/2027-2',
  });
  expect(items.map(({ score }) => score)).toEqual([85.5, 70.25, null, null]);
  await phone.select('Semester', '2026/2027 Ganjil');
  await phone.tap('Catatan wali kelas', 'Kembali', 'Impor nilai');
  await phone.see('Pilih berkas');
  expect(await phone.input('Semester').locator(':checked').textContent()).toBe('2026/2027 Ganjil');
  await phone.tap('Kembali');

  await phone.tap('Kembali', 'Kegiatan santri', 'Catat kegiatan');
  await phone.fill({ 'Nama kegiatan': 'Pramuka' });
  await phone.tap('Simpan');
  await phone.see('Pilih sedikitnya satu santri.');
  await phone.tap('Seluruh VIII-A', 'Bilal Akbar');
  await phone.screenshot('staff-activity-form');
  await phone.tap('Simpan', 'Hari ini · 3 santri');
  await inspect(phone, 'activity');
  await phone.tap('Ubah');
  await phone.fill({ 'Nama kegiatan': 'Latihan panahan' });
  await phone.tap('Simpan');
  await home.tap(/^Kegiatan/);
  await home.see('Latihan panahan');
  await phone.see('Latihan panahan');

  await phone.tap('Kembali', 'Jurnal mengajar', 'Tulis jurnal');
  await phone.fill({ Materi: 'Syarat sah salat' });
  await phone.tap('Simpan');
  await phone.see('Syarat sah salat', 'VIII-A · Hari ini');

  await phone.tap('Kembali', 'Catatan pembinaan', 'Tulis catatan');
  await chooseAhmad(phone);
  await phone.fill({ Catatan: 'Rindu rumah' });
  await phone.tap('Simpan', 'VIII-A · Hari ini');
  await phone.see('Rindu rumah');
  await phone.tap('Hapus', 'Ya, hapus');
  await phone.see('Belum ada catatan pembinaan');
  await phone.screenshot('staff-mentoring-empty');

  await phone.tap('Kembali', 'Profil santri', 'Ahmad Fauzan', /^Kegiatan/);
  await phone.see('Latihan panahan');
});

test('the desk files, rejects and approves permits, and the gate checks out and in without seeing why', async () => {
  const { school, guardian, studentId, hire, openStaffTab, openProfile } = await servedClassroom();
  await guardian.requestPermit({
    studentId,
    reason: 'Liburan',
    collectedBy: 'Ibu',
    from: later(TEST_NOW, 5 * DAY_MS),
    to: later(TEST_NOW, 6 * DAY_MS),
  });
  const desk = await openStaffTab(await hire('permits'));
  const gate = await openStaffTab(await hire('security'), { width: 320 });
  await gate.tap('Meja perizinan');
  await gate.see('Tidak ada santri yang akan keluar');

  await desk.tap('Meja perizinan', 'Tolak');
  await desk.fill({ 'Alasan penolakan': 'Pekan ujian' });
  await desk.tap('Tolak izin', 'Buat izin');
  await chooseAhmad(desk);
  await desk.fill({ Keperluan: 'Periksa gigi', 'Dijemput oleh': 'Ayah' });
  await desk.screenshot('staff-permit-form');
  await desk.tap('Simpan');
  await desk.see('Periksa gigi');
  await inspect(desk, 'permit-desk');
  // While the list is slow to follow, the card must not offer the step again.
  await desk.page.route(/stage=waiting/, () => {});
  await desk.tap('Setujui');
  await desk.see('Ahmad Fauzan · Disetujui', 'Periksa gigi');
  await desk.seeNo('Setujui');

  await gate.tap('Catat keluar');
  await gate.see('Tidak ada santri yang akan keluar');
  school.clock.advance(DAY_MS + 8 * HOUR_MS);
  await gate.page.clock.setSystemTime(Date.now() + DAY_MS + 8 * HOUR_MS);
  await school.runJobs();
  await gate.tap('Belum kembali');
  await gate.see('Catat kembali', /^Lewat batas \d/);
  await gate.seeNo('Periksa gigi');
  await gate.screenshot('staff-permit-gate');
  await gate.tap('Catat kembali');
  await gate.see('Tidak ada yang lewat batas');
  await (await openProfile('permits')).see('Periksa gigi', 'Terlambat', 'Ditolak');

  await gate.tap('Kembali', 'Buku gerbang', 'Catat tamu', 'Masuk');
  await gate.fill({ 'Nama tamu': 'Pak Hendra' });
  await gate.screenshot('staff-gate-form');
  await gate.tap('Simpan', 'Catat santri', 'Keluar');
  await chooseAhmad(gate);
  await gate.tap('Simpan');
  await gate.see(
    'Pak Hendra',
    /^Keluar · Santri\s+Hari|^Keluar · Santri\s+Kemarin/,
    /^Masuk · Santri berizin/,
  );
  await gate.screenshot('staff-gate-log');
});

test('a check-out on a permit that has just been cancelled is recorded, with a warning', async () => {
  const { school, guardian, studentId, hire, openStaffTab } = await servedClassroom();
  const officer = await hire('permits');
  const { id } = await guardian.requestPermit({
    studentId,
    reason: 'Pulang',
    collectedBy: 'Ibu',
    from: TEST_NOW,
    to: later(TEST_NOW, DAY_MS),
  });
  await officer.approvePermit({ studentId, id });
  const desk = await openStaffTab(officer, { path: 'staff/permits?stage=approved' });
  await desk.page.route('**/gate/passings', (route) =>
    guardian.cancelPermit({ studentId, id }).then(() => route.fallback()),
  );
  await desk.tap('Catat keluar');
  await desk.see(/^1 santri keluar dengan izin yang tidak berlaku lagi/);
  expect(await school.db.selectFrom('securityLogs').select('permitId').execute()).toEqual([
    { permitId: null },
  ]);
});

test('a clinic visit keeps its text when sending fails, and a book is lent, overdue and returned', async () => {
  const { school, openStaffTab, openProfile } = await servedClassroom();
  const phone = await openStaffTab(await school.addUser({ roles: ['health', 'library'] }));
  await phone.tap('Kunjungan klinik', 'Catat kunjungan');
  await chooseAhmad(phone);
  await phone.fill({ Keluhan: 'Demam ringan', Tindakan: 'Parasetamol' });
  await phone.setNetwork('offline');
  await phone.tap('Simpan');
  await phone.see(/^Server tidak terjangkau/);
  await phone.screenshot('staff-clinic-form');
  await phone.setNetwork('online');
  await phone.tap('Simpan');
  await phone.see(/^Demam ringan/);
  await (await openProfile('health')).see('Demam ringan', /Parasetamol/);

  await phone.tap('Kembali', 'Peminjaman buku', 'Pinjamkan buku');
  await chooseAhmad(phone);
  await phone.fill({
    'Judul buku': 'Bulughul Maram',
    'Tanggal pinjam': '2027-01-04',
    'Jatuh tempo': '2027-01-18',
  });
  await phone.tap('Simpan', 'Terlambat');
  await phone.see('Bulughul Maram');
  await inspect(phone, 'loans');
  await phone.tap('Bulughul Maram', 'Terima pengembalian');
  await phone.see('Tidak ada yang terlambat');
  await phone.tap('Dikembalikan');
  await phone.see(/Dikembalikan: Hari ini/);
});
