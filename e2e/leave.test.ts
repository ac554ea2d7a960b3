import { DAY_MS, later } from '@pesantren/contract';
import { expect, test } from 'vitest';
import { TEST_NOW } from '../apps/server/test';
import { servedClassroom } from './harness/classroom';

const request = (studentId, from, to) => ({
  studentId,
  reason: 'Acara keluarga',
  collectedBy: 'Ibu',
  from: later(TEST_NOW, from * DAY_MS),
  to: later(TEST_NOW, to * DAY_MS),
});

test('the desk grants a holiday in five taps, changes one permit, and corrects and cancels the rest', async () => {
  const { school, students, guardian, studentId, hire, openStaffTab, openProfile } = await servedClassroom();
  const [admin, officer] = [await hire('admin'), await hire('permits')];
  await admin.addHoliday({ name: 'Libur Isra Mikraj', first: '2027-01-25', last: '2027-01-29' });
  await guardian.requestPermit(request(studentId, 6, 7));
  await officer.requestPermit(request(students[1].id, 3, 6));

  const desk = await openStaffTab(officer);
  await desk.tap('Izin bersama', 'Beri izin bersama', 'Libur Isra Mikraj');
  await desk.screenshot('leave-form');
  await desk.tap('Tinjau');
  await desk.see('3 santri mendapat izin', 'Bilal Akbar · VIII-A', 'Ahmad Fauzan · VIII-A');
  await desk.screenshot('leave-review');
  await desk.tap('Berikan izin');
  await desk.seeNo('Tinjau');

  await desk.tap('Kembali', 'Meja perizinan', 'Disetujui');
  await desk.see('Bilal Akbar', /^3 santri\s+\S+,? /);
  await desk.seeNo('Daffa Hidayat');
  await desk.screenshot('leave-folded');
  await desk.tap(/^Libur Isra Mikraj/);
  await desk.see('Disetujui 3');
  await desk.screenshot('leave');
  await desk.page.getByRole('group', { name: 'Ahmad Fauzan' }).getByLabel('Ubah atau perpanjang').click();
  await desk.fill({ 'Dijemput oleh': 'Paman Umar', 'Alasan perubahan': 'Ibu sedang dinas' });
  await desk.tap('Simpan', 'Ubah semua');
  await desk.fill({ 'Batas kembali: jam': '12:00', 'Alasan perubahan': 'Ada apel sore' });
  await desk.tap('Tinjau');
  await desk.see('3 izin ikut berubah');
  await desk.page.getByRole('dialog').getByRole('button', { name: 'Simpan' }).click();

  const phone = await openProfile('permits');
  await phone.see('Dipersingkat', /oleh Pengguna.*Ada apel sore/s, /Orang tua\/wali → Paman Umar/);
  await phone.screenshot('leave-permit');
  await desk.tap('Batalkan semua');
  await desk.fill({ 'Alasan pembatalan': 'Banjir' });
  await desk.tap('Ya, batalkan');
  await phone.see('Ahmad Fauzan · Izin dibatalkan · Libur Isra Mikraj');
  expect((await school.db.selectFrom('leaves').selectAll().execute())[0].cancelledAt).not.toBeNull();
});

test('a leave for some groups needs one ticked', async () => {
  const { school, hire, openStaffTab } = await servedClassroom();
  await school.addStudent({ class: 'IX-A' });
  const desk = await openStaffTab(await hire('permits'), { path: 'staff/leaves', width: 320 });
  await desk.tap('Beri izin bersama', 'Kelompok tertentu');
  await desk.fill({ Keperluan: 'Rihlah' });
  await desk.tap('Tinjau');
  await desk.see('Pilih paling sedikit satu kelompok.');
  await desk.tap('IX-A');
  await desk.screenshot('leave-groups');
  await desk.tap('Tinjau');
  await desk.see('1 santri mendapat izin');
  await desk.tap('Tutup', 'Seluruh santri', 'Tinjau');
  await desk.see('5 santri mendapat izin');
});

test('a permit lapses on a profile that the server has not refreshed', async () => {
  const { school, guardian, studentId, openProfile } = await servedClassroom();
  await guardian.requestPermit(request(studentId, 0, 0.1));
  const phone = await openProfile('permits');
  await phone.see('Menunggu', 'Batalkan izin');
  await phone.page.route(/\/profile$/, (route) => route.abort());
  school.clock.advance(0.2 * DAY_MS);
  await phone.page.reload();
  await phone.tap('Kedaluwarsa');
  await phone.see(/Belum diputuskan sampai batas waktunya/);
  await phone.seeNo('Batalkan izin');
  await phone.screenshot('permit-lapsed');
});

test('while the list is slow to follow, an approved card does not offer the step again', async () => {
  const { guardian, studentId, hire, openStaffTab } = await servedClassroom();
  await guardian.requestPermit(request(studentId, 1, 2));
  const desk = await openStaffTab(await hire('permits'), { path: 'staff/permits' });
  await desk.see('Acara keluarga');
  await desk.page.route(/stage=waiting/, () => {});
  await desk.tap('Setujui');
  await desk.see('Ahmad Fauzan · Disetujui', 'Acara keluarga');
  await desk.seeNo('Setujui');
});
