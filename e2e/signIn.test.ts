import { DAY_MS } from '@pesantren/contract';
import { expect, test } from 'vitest';
import { keptOnPhone, openPhone, servedFamily, servedSchool, signUp } from './harness';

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
});

test('a sign-in that the server ends returns to the start, and keeps no answers', async () => {
  const { school, mother, admin, studentId } = await servedFamily();
  const phone = await openPhone(school, { user: mother });
  await expect.poll(() => keptOnPhone(phone)).toContain(studentId);
  await admin.resetUserPin({ id: mother.id });
  await phone.see('Selamat datang');
  expect(await keptOnPhone(phone)).not.toMatch(/answer|credentials/);
});
