import { expect, test } from 'vitest';
import { openPhone, pickFile, servedSchool } from './harness';

const csv = (...lines) => ({ name: 'data.csv', mimeType: 'text/csv', buffer: Buffer.from(lines.join('\n')) });

async function review(phone, name) {
  await phone.screenshot(`imports-${name}`);
  expect(await phone.accessFaults()).toEqual([]);
}

test('an admin says what the columns and subjects are, and removes a subject that was a mistake', async () => {
  const school = await servedSchool({ settings: { subjects: ['Fikih', 'Bahasa Arab'] } });
  const admin = await school.addUser({ roles: ['admin'] });
  const phone = await openPhone(school, { user: admin, path: 'office/roster' });
  await pickFile(phone, 'Pilih berkas', csv('Stb;Thalib;Kelas', '0024017;Santri Satu;VIII-A'));
  await phone.see(/Kolom nomor induk tidak ditemukan/, 'Santri Satu');
  await review(phone, 'columns');
  await phone.select('Stb', 'Nomor induk');
  await phone.select('Thalib', 'Nama');
  await phone.tap('Lihat hasilnya');
  await phone.see('Baru 1');
  await phone.tap('Simpan');
  await phone.see('Impor selesai');

  await phone.open('work');
  await phone.tap('Impor nilai');
  await pickFile(phone, 'Pilih berkas', csv('NIS,Fikih,,Bahasa', ',P,K,', '0024017,80,90,70'));
  await phone.see('Mungkin Bahasa Arab');
  await review(phone, 'subjects');
  await phone.select('Bahasa', 'Bahasa Arab');
  await phone.setNetwork('offline');
  await phone.tap('Lihat hasilnya');
  await phone.see(/Luring/);
  await phone.setNetwork('online');
  await phone.tap('Lihat hasilnya');
  await phone.see('Fikih: 85', /nilai akhirnya rata-rata P, K/);
  await review(phone, 'preview');
  await phone.tap('Simpan');
  await phone.see('4 baru, 0 berubah, 0 tetap');
  expect((await admin.getMe()).school.curriculum[1].spellings).toEqual(['Bahasa']);

  await phone.open('admin/school/subjects');
  await phone.tap('Fikih', 'Hapus pelajaran ini');
  await phone.see('1 santri · 1 nilai akhir · 2 nilai penilaian');
  await review(phone, 'removal');
  await phone.tap('Hapus');
  await phone.see('Hapus Fikih?');
  await phone.tap('Hapus');
  await phone.see('Pelajaran dihapus');
  expect((await admin.getMe()).school.subjects).toEqual(['Bahasa Arab']);
});
