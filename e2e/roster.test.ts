import { expect, test } from 'vitest';
import { samplePath } from '../apps/server/test/documents';
import { openPhone, pickFile, servedSchool } from './harness';

async function review(phone, name) {
  await phone.screenshot(`roster-${name}`);
  expect(await phone.accessFaults()).toEqual([]);
}

test('the office imports a full roster, filters it, plans and cancels a move, and removes a mistake', async () => {
  const school = await servedSchool();
  const admin = await school.addUser({ roles: ['admin'] });
  const phone = await openPhone(school, { user: admin, path: 'admin/students' });
  await phone.tap('Tambah santri');
  await phone.see('Kelompok lain');
  await phone.seeNo('Kamar');
  await review(phone, 'new');
  await phone.tap('Kembali', 'Impor atau ekspor');
  await phone.fill({ 'Berlaku mulai': '2027-01-18' });
  await review(phone, 'import');
  await pickFile(phone, 'Pilih berkas', samplePath('roster-full.csv'));
  await phone.see(/Mulai 18 Januari 2027/, /Tanggal lahir: 6 Mei 2012/, /HP wali: 081234567802/);
  await review(phone, 'preview');
  await phone.tap('Simpan', 'Selesai');

  await phone.select('Kamar', 'Fatih 1');
  await phone.seeNo('Aisyah Nur Azizah');
  await review(phone, 'list');
  await phone.tap('Ahmad Fauzan', 'Ubah data atau status');
  await phone.fill({ Kamar: 'Fatih 2', 'Berlaku mulai': '2027-02-01', 'HP ibu': '0812' });
  await review(phone, 'form');
  await phone.tap('Simpan');
  await phone.page.getByRole('alert').first().waitFor();
  await review(phone, 'form-contacts');
  await phone.fill({ 'HP ibu': '0812 3456 7809' });
  await phone.tap('Simpan');
  await phone.see('Ibu · 081234567809', 'Perubahan terjadwal', '14 Juli 2025 – 31 Januari 2027');
  await review(phone, 'entry');
  await phone.text('Hapus santri').scrollIntoViewIfNeeded();
  await review(phone, 'history');
  await phone.tap('Batalkan Kamar: Fatih 2', 'Batalkan perubahan');
  await phone.seeNo('Perubahan terjadwal');

  await phone.tap('Kembali', 'Belum masuk');
  await phone.seeNo('Ahmad Fauzan');
  await phone.tap('Hafiz Ramadhan', 'Hapus santri', 'Hapus santri');
  await phone.see('Santri dihapus');
  expect((await admin.searchDirectory()).items).toHaveLength(3);
  await phone.tap('Lulus');
  await phone.select('Tahun ajaran terakhir', '2025/2026');
  await review(phone, 'leavers');
});
