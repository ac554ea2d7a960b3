import { expect, test } from 'vitest';
import { outcomesOf } from '../apps/server/test';
import { openPhone, servedFamily } from './harness';

test('a mother shuts out a lost phone, although its finder has locked her PIN', async () => {
  const { school, mother } = await servedFamily();
  const finder = await school.signIn(mother.id);
  await outcomesOf(5, () => finder.checkPin({ pin: '000000' }));

  const phone = await openPhone(school, {
    width: 320,
    userAgent: 'Mozilla/5.0 (Android 10; Mobile) Firefox/120.0',
  });
  await phone.fill({ 'Nomor HP': mother.phone });
  await phone.tap('Kirim kode');
  await phone.fill({ 'Kode SMS': '000000' });
  await phone.tap('Lanjut');
  await phone.enterPin();
  await phone.tap('Pengaturan', 'HP lain');
  await phone.see('HP tanpa nama');
  expect((await finder.listOtherSignIns()).items[0].device).toBe('Firefox');
  await phone.screenshot('sign-ins');
  expect(await phone.accessFaults()).toEqual([]);
  await phone.tap('Keluarkan semuanya');
  await phone.screenshot('sign-ins-pin');
  await phone.enterPin();
  await phone.see('Hanya di HP ini');
  await expect(finder.getMe()).rejects.toMatchObject({ httpStatus: 401 });
});

test('the office lifts the limit on her number and resets her PIN, and she gets in with its code', async () => {
  const sent = [];
  const { school, mother, admin } = await servedFamily({
    otpSender: { send: async (_, code) => sent.push(code) },
  });
  const office = await openPhone(school, { user: admin });
  await outcomesOf(5, () => school.anonymous.requestCode({ phone: mother.phone }));
  const phone = await openPhone(school);
  await phone.fill({ 'Nomor HP': mother.phone });
  await phone.tap('Kirim kode');
  await phone.see(/^Terlalu sering meminta kode/);
  await phone.screenshot('code-refused');

  await office.tap('Ada permintaan kode masuk yang ditolak');
  await office.see('Buka batas');
  await office.screenshot('code-blocks');
  await office.tap('Buka batas', 'Buka batas');
  await office.see('Tidak ada yang tertahan');
  await office.open(`admin/users/${mother.id}`);
  await office.tap('Atur ulang PIN', 'Atur ulang PIN');
  const resetCode = await office.text(/^\w{4}-\w{4}$/).textContent();
  await office.screenshot('reset-code');

  await phone.tap('Saya sudah menerima kode');
  await phone.fill({ 'Kode SMS': sent[0] });
  await phone.tap('Lanjut');
  await phone.fill({
    'Kode atur ulang': 'AAAA-AAAA',
    'PIN baru (6 angka)': '246810',
    'Ulangi PIN': '246810',
  });
  await phone.tap('Mulai');
  await phone.see('Kode atur ulang salah. Sisa 4 percobaan.');
  await phone.screenshot('reset-pin');
  await phone.fill({ 'Kode atur ulang': resetCode });
  await phone.tap('Mulai');
  await phone.see('Ahmad Fauzan');
});

test("adding a user under a guardian's number names her and asks", async () => {
  const { school, mother, admin } = await servedFamily();
  const office = await openPhone(school, { user: admin, path: 'admin/users' });
  await office.tap('Tambah pengguna');
  await office.fill({ 'Nomor HP': mother.phone, 'Nama lengkap': 'Pak Umar' });
  await office.tap('Admin', 'Simpan');
  await office.see('Nomor ini milik Siti Rahmah');
  await office.screenshot('number-holder');
  await office.tap('Tidak');
  await office.see(/^Nomor ini milik pengguna lain/);
  expect((await mother.getMe()).roles).toEqual(['guardian']);
  await office.tap('Simpan', 'Ya, beri peran');
  await office.see('Tersimpan');
  expect((await mother.getMe()).roles).toEqual(['admin', 'guardian']);
});
