import { readSlipLink } from '@pesantren/contract';
import { expect, test } from 'vitest';
import { pdfQrCodes, pdfText, samplePath } from '../apps/server/test/documents';
import { download, linkByTyping, openPhone, pickFile, servedSchool, signUp } from './harness';

test('an empty school gets, by tapping alone, to a guardian who sees a roll, a report and an announcement', async () => {
  // What `init` leaves: a school, and an admin's number.
  const school = await servedSchool();
  await school.addUser({ phone: '081300000001', roles: ['admin'], name: '', pinHash: null });
  const [office, classroom, home] = await Promise.all([1, 2, 3].map(() => openPhone(school)));
  await signUp(office, { number: '081300000001', name: 'Bu Dewi' });
  await office.see('0 dari 6 langkah selesai');
  await office.screenshot('admin-new-home');

  await office.tap('Langkah awal', 'Lengkapi data pesantren');
  await office.fill({ Alamat: 'Jl. Pesantren 1, Kediri', 'Telepon kantor': '0354 771234' });
  await office.tap('Simpan', 'Impor daftar santri');
  await pickFile(office, 'Pilih berkas', samplePath('roster-excel-indonesia.csv'));
  await office.tap('Simpan', 'Selesai');
  await office.see('2 dari 6 langkah selesai');
  await office.screenshot('admin-new-steps');
  await office.tap('Tulis mata pelajaran');
  await office.fill({ 'Satu pelajaran per baris': 'Fikih\n\nNahwu ' });
  await office.tap('Simpan', 'Tambahkan guru', 'Tambah pengguna', 'Guru');
  await office.fill({ 'Nomor HP': '0813-0000-0002', 'Nama lengkap': 'Hasan' });
  await office.select('Kelas yang diajar', 'VIII-A');
  await office.tap('Simpan');
  await office.see('081300000002 · Guru');

  await office.tap('Kembali', 'Cetak lembar kode', 'Cetak lembar kode VIII-A');
  const [slip] = (await pdfQrCodes(await download(office, 'Simpan atau bagikan'))).map(readSlipLink);
  await Promise.all([signUp(home), signUp(classroom, { number: '081300000002', name: 'Ustadz Hasan' })]);
  await linkByTyping(home, slip.studentNo, slip.code);
  await home.see('Ahmad Fauzan');

  await classroom.tap('Petugas', 'Absensi', 'Tandai semua hadir');
  await classroom.page
    .getByRole('radiogroup', { name: 'Ahmad Fauzan' })
    .getByRole('radio', { name: 'Sakit' })
    .click();
  await classroom.tap('Simpan · 2 hadir, 1 sakit');
  await home.tap('Profil santri', 'Kehadiran');
  await home.see('Sakit 1');

  await office.tap('Kembali', 'Kembali', /^Diperbarui/);
  await office.see('Pesantren Anda siap');
  await office.tap('Kembali', 'Petugas', 'Terbitkan rapor');
  await office.select('Semester', '2026/2027 Genap');
  await office.select('Kelas', 'VIII-A');
  await office.tap('Terbitkan kelas VIII-A', 'Tetap terbitkan');
  await office.see('3 terbit');
  await office.tap('Kembali', 'Tulis pengumuman');
  await office.fill({ Judul: 'Selamat bergabung', Isi: 'Rapor dapat dibaca di aplikasi.' });
  await office.tap('Terbitkan');

  await home.tap('Rapor', 'Rapor 2026/2027 Genap');
  expect(await pdfText(await download(home, 'Simpan atau bagikan'))).toMatch(/Kediri.*Ahmad Fauzan/s);
  await home.tap('Kembali', 'Kembali', 'Selamat bergabung');
  await home.see('Rapor dapat dibaca di aplikasi.');
}, 300_000);
