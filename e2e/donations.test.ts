import { expect, test } from 'vitest';
import { withPinEntered } from '../apps/server/test/money';
import { openPhone, servedSchool } from './harness';

async function schoolWithOffice() {
  const school = await servedSchool();
  const admin = await withPinEntered(school, await school.addUser({ roles: ['admin'] }));
  const guardian = await school.addUser({
    name: 'Siti Rahmah',
    identityStatus: 'verified',
    children: [await school.addStudent()],
  });
  return { school, admin, guardian, office: await openPhone(school, { user: admin, path: 'work' }) };
}

test('acceptance check 12: when the admin turns Donations off, its tile disappears for guardians', async () => {
  const { school, guardian, office } = await schoolWithOffice();
  const phone = await openPhone(school, { user: guardian, language: 'en' });
  await phone.see('Donations');
  await office.tap('Fitur', 'Donasi');
  await phone.seeNo('Donations');
  await phone.see('Admission');
  await phone.open('donations');
  await phone.see('Not available for your account');
});

test('the admin opens a program, and a guardian’s gift moves its progress', async () => {
  const { school, admin, guardian, office } = await schoolWithOffice();
  await office.tap('Program donasi', 'Tambah program');
  await office.fill({
    'Nama program': 'Wakaf pembangunan asrama putri',
    'Tentang program': 'Dinding, atap dan kamar mandi untuk 120 santri.',
    'Target dana': '1.000.000',
    'Hari terakhir': '2027-03-31',
  });
  await office.screenshot('donation-form');
  await office.tap('Simpan', 'Wakaf pembangunan asrama putri');
  await office.see('Belum ada donasi');

  const phone = await openPhone(school, { user: guardian, width: 320 });
  await phone.tap('Donasi', 'Wakaf pembangunan asrama putri');
  await phone.fill({ 'Jumlah donasi': '9.999' });
  await phone.tap('Lanjut ke pembayaran');
  await phone.page.getByRole('alert').getByText('Paling sedikit Rp10.000.').waitFor();
  await phone.fill({ 'Jumlah donasi': '10,000' });
  await phone.see('Tulis seperti 50000 atau 50.000.');
  await phone.tap('Rp100.000');
  expect(await phone.accessFaults()).toEqual([]);
  await phone.tap('Lanjut ke pembayaran', 'Bayar Rp100.000');
  await phone.enterPin();
  await phone.see('Menunggu');
  await admin.confirmPayment({ id: (await guardian.listPayments()).items[0].id });
  await phone.tap('Kembali');
  await phone.see('dari Rp1.000.000 (10%)', /^Anda telah berdonasi Rp100\.000/);
  await phone.screenshot('donation');

  await office.tap(/^Diperbarui/);
  await office.see('Siti Rahmah');
  await office.screenshot('donation-donors');
  await phone.setNetwork('offline');
  await expect.poll(() => phone.control('Lanjut ke pembayaran').isDisabled()).toBe(true);
});

test('a list that could not load keeps saying why while the next try hangs', async () => {
  const school = await servedSchool();
  const phone = await openPhone(school, { user: await school.addUser(), language: 'en' });
  await phone.see('Donations');
  await phone.setNetwork('offline');
  await phone.tap('Donations');
  await phone.see('No connection');
  await phone.setNetwork('stalled');
  await Promise.all([phone.page.waitForRequest(/donation/), phone.tap('Try again')]);
  expect(await phone.text('No connection').count()).toBe(1);
});
