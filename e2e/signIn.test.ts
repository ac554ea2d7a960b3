import { DAY_MS } from '@pesantren/contract';
import { expect, test } from 'vitest';
import { keptOnPhone, openPhone, recordEverything, servedFamily, servedSchool, signUp } from './harness';

test('acceptance check 1: a new user signs in, sets a PIN and sees the Link prompt', async () => {
  const school = await servedSchool();
  const phone = await openPhone(school);
  await phone.see('Pesantren Uji');
  expect(await phone.accessFaults()).toEqual([]);
  await signUp(phone);
  await phone.see('Nur Aini', 'Belum ada santri terhubung');

  // The next day the access token has expired, and the app renews it unasked.
  school.clock.advance(DAY_MS);
  await school.db.updateTable('users').set({ name: 'Nur Aini Putri' }).execute();
  await phone.page.reload();
  await phone.see('Nur Aini Putri');
});

test('sign-in names each mistake, and can be retried when the server is out of reach', async () => {
  const { school, mother } = await servedFamily();
  const phone = await openPhone(school);
  await phone.fill({ 'Nomor HP': '0812' });
  await phone.tap('English', 'Send code');
  await phone.see(/^This is not a phone number/);

  await phone.setNetwork('offline');
  await phone.fill({ 'Phone number': mother.phone });
  await phone.tap('Send code');
  await phone.see(/^The server cannot be reached/);
  await phone.setNetwork('online');
  await phone.tap('Try again');

  await phone.fill({ 'One-time code': '111111' });
  await phone.tap('Continue');
  await phone.see('The code is wrong or has expired.');
  await phone.fill({ 'One-time code': '000000' });
  await phone.tap('Continue');
  await phone.enterPin('654321');
  await phone.see('Wrong PIN. Attempts left: 4.');
  await phone.enterPin();
  await phone.see('Ahmad Fauzan');
  expect(await phone.accessFaults()).toEqual([]);
  await expect.poll(() => mother.getMe()).toMatchObject({ language: 'en' });
});

test('a sign-in that the server ends returns to the start, and keeps no answers', async () => {
  const { school, mother, admin, studentId } = await servedFamily();
  const phone = await openPhone(school, { user: mother });
  await expect.poll(() => keptOnPhone(phone)).toContain(studentId);
  await admin.resetUserPin({ id: mother.id });
  await phone.see('Selamat datang');
  expect(await keptOnPhone(phone)).not.toMatch(/answer|credentials/);
});

test('after signing out, nothing of that user is left for the next one, even offline', async () => {
  const family = await servedFamily();
  const { school, mother, studentId } = family;
  await recordEverything(family);
  const phone = await openPhone(school, { user: mother, path: 'profile/reports' });
  await phone.tap('Rapor 2026/2027 Ganjil');
  await phone.see('Simpan atau bagikan');
  await phone.tap('Kembali', 'Kembali', 'Pengaturan', 'Keluar', 'Keluar');
  await signUp(phone);
  await phone.see('Nur Aini', 'Belum ada santri terhubung');
  await expect.poll(() => keptOnPhone(phone)).toContain('getMe');

  await phone.setNetwork('offline');
  await phone.open(`students/${studentId}/health`);
  await phone.see('Tidak tersedia untuk akun Anda');
  expect(await phone.page.content()).not.toMatch(/Ahmad|Siti|Demam/);
  expect(await keptOnPhone(phone)).not.toMatch(new RegExp(`${studentId}|${mother.id}`));
  await expect(mother.getMe()).rejects.toMatchObject({ code: 'unauthenticated' });
});

test('two browser tabs share what the app has stored', async () => {
  const { school, mother } = await servedFamily();
  const phone = await openPhone(school, { user: mother });
  await phone.see('Ahmad Fauzan');
  const otherTab = await phone.page.context().newPage();
  await otherTab.goto(school.address);
  await otherTab.getByRole('radio', { name: 'Aisyah' }).click();
  await phone.see('Aisyah Zahra');
});
