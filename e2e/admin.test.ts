import { expect, test } from 'vitest';
import { newStudent } from '../apps/server/src/features/students/queries';
import { insertMany } from '../apps/server/src/platform/db/batches';
import { openPhone, servedFamily } from './harness';

async function openOffice(path) {
  const family = await servedFamily();
  return { ...family, office: await openPhone(family.school, { user: family.admin, path }) };
}

test('an admin adds and edits a student, and reads that in the audit log', async () => {
  const { office, admin, studentId } = await openOffice('work');
  await admin.setTuitionRate({ studentId, amount: 250_000 });
  await admin.addRecitation({
    studentId,
    surah: 2,
    fromVerse: 1,
    toVerse: 5,
    grade: 'repeat',
    date: '2027-01-19',
  });
  await admin.saveGrades({ term: '2026/2027-1', subject: 'Fikih', scores: [{ studentId, score: 85.5 }] });
  await office.tap('Data santri', 'Tambah santri');
  await office.fill({ 'Nama lengkap': 'Zaid Ma’ruf', 'Nomor induk': '0024017', Kelas: 'IX-A' });
  await office.tap('Simpan');
  await office.see(/sudah dipakai/);
  await office.fill({ 'Nomor induk': '00123' });
  await office.tap('Simpan', 'Zaid Ma’ruf', 'Ubah data atau status', 'Cuti', 'Simpan', 'Riwayat perubahan');
  await office.see('Santri: ditambahkan', /dari: Aktif · menjadi: Cuti/);
  await office.tap(/^Zaid Ma’ruf\s+×/);
  await office.see(
    /jumlah: Rp250\.000/,
    /surah: Al-Baqarah .* jenis: Hafalan baru · tanggal: 19 Januari 2027 · status: Ulang/,
    /semester: 2026\/2027 Ganjil .*menjadi: 85,5/,
  );
  await office.tap('Pilih pengguna', 'Ustadz Hasan');
  await office.see('Tidak ada catatan');
});

test("an admin binds a student's account, changes a number and resets a PIN, and stays an admin", async () => {
  const { school, office, admin, studentId } = await openOffice('work');
  const { id } = await school.addUser({ name: 'Ahmad' });
  await office.tap(
    'Pengguna dan peran',
    'Ahmad',
    /^Jadikan akun santri/,
    'Ahmad Fauzan',
    'Jadikan akun santri',
  );
  await office.tap('Ganti nomor HP');
  await office.fill({ 'Nomor HP baru': '0857-0000-1111' });
  await office.tap('Simpan');
  await office.see('085700001111');
  await office.tap('Atur ulang PIN', 'Atur ulang PIN', 'Sudah saya catat');
  await office.see(/^Menunggu PIN baru/);
  expect(await admin.getUser({ id })).toMatchObject({ roles: ['student'], student: { id: studentId } });

  await office.tap('Kembali', 'Bu Dewi', 'Ubah nama atau peran', 'Admin', 'Simpan');
  await office.see(/^Ini admin terakhir/);
});

test('an admin pins the term and changes the pass mark and the sessions', async () => {
  const { office, admin } = await openOffice('admin/school');
  await office.tap('Data pesantren', 'WITA');
  await office.fill({ 'Batas tuntas': '70,5', 'Telepon klinik': '' });
  await office.select('Semester berjalan', '2026/2027 Ganjil');
  await office.tap('Simpan', 'Sesi absensi', 'Hapus sesi', 'Tambah sesi');
  await office.fill({ 'Nama sesi': 'Tahajud', 'Mulai pukul': '03:15' });
  await office.tap('Simpan');
  await office.see('WITA · 2026/2027 Ganjil · Batas tuntas 70,5', 'Tahajud · Madrasah · Halaqah');
  expect((await admin.getMe()).school).toMatchObject({
    clinicPhone: '',
    sessions: [{ key: 'tahajud' }, { key: 'madrasah' }, { key: 'halaqah' }],
  });
});

test('with 12,000 students the list draws only what is in view, pages as it scrolls, and finds the last', async () => {
  const { school, office } = await openOffice('work');
  const numbers = Array.from({ length: 12_000 }, (_, index) => String(10_000 + index));
  await insertMany(
    school.db,
    'students',
    numbers.map((studentNo) => newStudent({ studentNo, name: `Santri ${studentNo}` })),
  );
  await office.tap('Data santri');
  await office.text('Santri 10001').hover();

  const drawn = async () => (await office.text(/^Santri \d+$/).allTextContents()).sort();
  while ((await drawn()).at(-1) < 'Santri 10200') await office.page.mouse.wheel(0, 1500);
  expect((await drawn()).length).toBeLessThan(60);

  await office.fill({ 'Cari nama atau nomor induk': '21999' });
  await expect.poll(drawn).toEqual(['Santri 21999']);
});
