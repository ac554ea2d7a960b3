import { expect, test } from 'vitest';
import { openPhone, servedFamily } from './harness';

test("the student form refuses a short NISN and another's number without its zeros", async () => {
  const { school, admin } = await servedFamily();
  const phone = await openPhone(school, { user: admin, path: 'admin/students', width: 320 });
  await phone.tap('Tambah santri');
  await phone.fill({ 'Nama lengkap': 'Zaid', 'Nomor induk': '24017', NISN: '123' });
  await phone.tap('Simpan');
  await phone.see('Isi dengan 10 angka.');
  await phone.fill({ NISN: '0123456789' });
  await phone.tap('Simpan');
  await phone.see(/^Santri lain bernomor 0024017/);
  await phone.screenshot('forms-alike-number');
});

test("a loan's due date follows its date until one is chosen, and the admin's logbooks name their authors", async () => {
  const { school, admin, teacher, studentId } = await servedFamily();
  await teacher.addJournal({ class: 'VIII-A', date: '2027-01-20', topic: 'Syarat sah salat' });
  await teacher.addMentoringNote({ studentId, date: '2027-01-19', note: 'Rindu rumah' });
  const phone = await openPhone(school, { user: admin, path: 'work', width: 320 });
  await phone.tap('Jurnal mengajar');
  await phone.see('Ustadz Hasan · VIII-A · Hari ini');
  await phone.screenshot('forms-journals');
  await phone.tap('Kembali', 'Catatan pembinaan');
  await phone.see('Ustadz Hasan · VIII-A · Kemarin');

  await phone.tap('Kembali', 'Peminjaman buku', 'Pinjamkan buku');
  const dueDate = () => phone.input('Jatuh tempo').inputValue();
  await phone.fill({ 'Tanggal pinjam': '2027-01-04' });
  await expect.poll(dueDate).toBe('2027-01-18');
  await phone.screenshot('forms-loan');
  await phone.fill({ 'Jatuh tempo': '2027-02-01', 'Tanggal pinjam': '2027-01-05', 'Judul buku': 'Safinah' });
  expect(await dueDate()).toBe('2027-02-01');
});
