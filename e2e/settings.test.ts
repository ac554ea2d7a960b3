import { expect, test } from 'vitest';
import { openPhone, servedFamily } from './harness';

test('a guardian changes her PIN, name, notices and language, and signs out', async () => {
  const { school, mother } = await servedFamily();
  const phone = await openPhone(school, { user: mother, width: 320 });
  await phone.tap('Pengaturan', 'Ganti PIN', 'Kirim kode');
  await phone.fill({
    'Kode SMS': '999999',
    'PIN lama': '123456',
    'PIN baru (6 angka)': '246810',
    'Ulangi PIN': '246810',
  });
  await phone.tap('Simpan');
  await phone.see(/^Kode salah/);
  await phone.fill({ 'Kode SMS': '000000' });
  await phone.tap('Simpan', 'Siti Rahmah');
  await mother.checkPin({ pin: '246810' });

  await phone.fill({ 'Nama lengkap': 'Siti Aminah' });
  await phone.tap('Simpan', 'Tampilkan saat tiba', 'English');
  await expect.poll(() => mother.getMe()).toMatchObject({ name: 'Siti Aminah', language: 'en' });
  await phone.open('settings');
  expect(await phone.control('Show as they arrive').isChecked()).toBe(false);
  expect(await phone.accessFaults()).toEqual([]);

  await phone.tap('Sign out', 'Sign out');
  await phone.see('Phone number');
});

test('a deletion request reaches the admin with its deadline, and completing it signs the user out', async () => {
  const { school, admin, mother } = await servedFamily();
  const home = await openPhone(school, { user: mother, path: 'settings' });
  await home.tap('Hapus data saya', 'Minta penghapusan', 'Minta penghapusan');
  await home.see('Data Anda dihapus paling lambat 19 Februari 2027.');

  const office = await openPhone(school, { user: admin });
  await office.tap('Tenggat 19 Februari 2027', 'Hapus datanya', 'Hapus datanya');
  await office.see('Tidak ada permintaan');
  await home.see('Nomor HP');
  expect((await admin.listUsers({ search: 'Siti' })).items).toEqual([]);
});

test('a PIN change whose reply was lost is not called wrong when it is sent again', async () => {
  const { school, mother } = await servedFamily();
  const phone = await openPhone(school, { user: mother, path: 'settings/pin' });
  await phone.tap('Kirim kode');
  await phone.fill({
    'Kode SMS': '000000',
    'PIN lama': '123456',
    'PIN baru (6 angka)': '246810',
    'Ulangi PIN': '246810',
  });
  await phone.loseNextReply(/pin\/change$/);
  await phone.tap('Simpan');
  await phone.see(/^Server tidak terjangkau/);
  await phone.tap('Simpan');
  await phone.see('Tersimpan');
  expect(await mother.checkPin({ pin: '246810' })).toHaveProperty('pinToken');
});
