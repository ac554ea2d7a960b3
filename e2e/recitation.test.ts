import { expect, test } from 'vitest';
import { servedClassroom } from './harness/classroom';

async function inspect(phone, name) {
  await phone.screenshot(`recitation-${name}`);
  expect(await phone.accessFaults()).toEqual([]);
}

test('pages, a reason, a juz, an exam and a target all reach the mother', async () => {
  const { teacher, studentId, openStaffTab, openProfile } = await servedClassroom();
  await teacher.addRecitation({
    studentId,
    surah: 78,
    fromVerse: 1,
    toVerse: 40,
    grade: 'A',
    date: '2027-01-04',
  });
  const [phone, home] = [await openStaffTab(teacher), await openProfile('recitation')];
  await home.see('1,4 halaman', '40 ayat dihafal');

  await phone.tap('Setoran hafalan', 'Target semester');
  await phone.fill({ 'Hafalan baru semester ini': '1' });
  await inspect(phone, 'target-form');
  await phone.tap('Simpan');
  await home.see('Target kelas: 1 juz hafalan baru', 'Setoran yang tercatat sesuai dengan target.');
  await inspect(phone, 'reciters');

  await phone.tap('Ahmad Fauzan');
  await inspect(phone, 'form');
  await phone.tap('Halaman');
  await phone.see("An-Naba' 31 – An-Nazi'at 46");
  await phone.fill({ 'Sampai halaman': '605' });
  await phone.tap('Ulang', 'Tajwid perlu diperbaiki', 'Simpan');
  await phone.see('Paling banyak 604.');
  await phone.fill({ 'Sampai halaman': '583' });
  await inspect(phone, 'form-repeat');
  await phone.tap('Simpan');
  await home.see('“Tajwid perlu diperbaiki”', 'Hari ini · Hafalan baru · hlm. 583');
  await inspect(home, 'beginner');
  await phone.tap('Ahmad Fauzan', 'A', 'Simpan');
  await phone.see("Berikutnya: An-Nazi'at 16–46");

  await phone.tap('Ahmad Fauzan', 'Target pribadi', 'Halaman');
  await phone.fill({ 'Hafalan baru semester ini': '60' });
  await phone.tap('Simpan');
  await home.see(
    'Target pribadi: 60 halaman hafalan baru',
    'Setoran yang tercatat masih tertinggal dari target.',
  );

  await phone.tap('Murajaah', 'Ahmad Fauzan', 'Juz', 'B', 'Simpan');
  await home.see('Hari ini · Murajaah');
  await phone.tap('Ujian tasmi’', 'Ahmad Fauzan', 'Lulus · B');
  await inspect(phone, 'form-exam');
  await phone.tap('Simpan');
  await home.see('1 dari 30 juz', 'Lulus tasmi’: Juz 30');
  await inspect(home, 'examined');
  await home.page.getByRole('button', { name: /^Juz 30: 100%/ }).click();
  await home.see('Dimurajaah seluruhnya hari ini');
  await inspect(home, 'juz');
});

test('a waiting entry is corrected without signal, also after its first version arrived unheard', async () => {
  const { teacher, guardian, studentId, openStaffTab } = await servedClassroom();
  const recited = async () => (await guardian.listRecitations({ studentId })).items;
  const phone = await openStaffTab(teacher);
  await phone.tap('Setoran hafalan', 'Ahmad Fauzan', 'A');
  await phone.page.route(
    '**/students/*/recitations',
    async (route) => {
      await route.fetch();
      await phone.setNetwork('offline');
      await route.abort();
    },
    { times: 1 },
  );
  await phone.tap('Simpan');
  await expect.poll(recited).toMatchObject([{ toVerse: 5, grade: 'A' }]);

  await phone.tap('Ahmad Fauzan', 'Belum terkirim · ketuk untuk mengubah');
  await phone.fill({ 'Sampai ayat': '8' });
  await phone.tap('Simpan');
  await phone.see("Berikutnya: An-Naba' 9–16");
  await phone.tap('Belum terkirim');
  await inspect(phone, 'outbox');
  await phone.tap('Ubah', 'C', 'Simpan');

  await phone.setNetwork('online');
  await expect.poll(recited).toMatchObject([{ toVerse: 8, grade: 'C' }]);
});
