import { roles } from '@pesantren/contract';
import { expect, test } from 'vitest';
import { keptOnPhone, openPhone, servedDemo, servedFamily } from './harness';

test('a second phone says when to ask for a new code, and takes the account’s language', async () => {
  const { school, admin, mother } = await servedFamily({ settings: { officePhone: '+62354771234' } });
  await mother.updateMe({ language: 'en' });
  const { resetCode } = await admin.resetUserPin({ id: mother.id });
  const phone = await openPhone(school, { width: 320 });
  await phone.fill({ 'Nomor HP': mother.phone });
  await phone.tap('Kirim kode');
  await phone.see('Masukkan kode');
  for (let guess = 0; guess < 4; guess++)
    await expect(school.anonymous.verifyCode({ phone: mother.phone, code: '111111' })).rejects.toThrow();
  await phone.fill({ 'Kode SMS': '111111' });
  await phone.tap('Lanjut');
  await phone.see(/Ketuk Kirim ulang kode/);
  await phone.tap('Kirim ulang kode');
  await phone.seeNo(/Ketuk Kirim ulang kode/);
  await phone.fill({ 'Kode SMS': '000000' });
  await phone.tap('Lanjut');

  await phone.see('Set a new PIN', /ask the school office \(0354771234\)/, 'Call the office');
  await phone.screenshot('people-reset');
  expect(await phone.input('Full name').count()).toBe(0);
  await phone.fill({ 'Reset code': resetCode, 'New PIN (6 digits)': '246810', 'Repeat the PIN': '246810' });
  await phone.tap('Get started');
  await phone.see('Siti Rahmah', 'Ahmad Fauzan');
  const firstPhone = await school.signIn(mother.id);
  expect((await firstPhone.getMe()).language).toBe('en');

  await phone.tap('Settings', 'Change PIN', 'Send code');
  const pins = { 'Old PIN': '246810', 'New PIN (6 digits)': '246810', 'Repeat the PIN': '246810' };
  await phone.fill({ 'One-time code': '000000', ...pins });
  await phone.tap('Save');
  await phone.see('The new PIN must differ from the old one.');
});

test('notices are read once they are on the screen, and stand out until she leaves', async () => {
  const { school, mother, ahmad } = await servedFamily();
  await school.addUser({ children: [ahmad] });
  const phone = await openPhone(school, { user: mother, path: 'notices' });
  const unread = async () => (await mother.listNotices()).items.filter(({ readAt }) => !readAt).length;
  await phone.see('Baru');
  await expect.poll(unread).toBe(0);

  await phone.page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await school.addUser({ children: [ahmad] });
  await expect.poll(() => phone.text('Baru').count()).toBe(2);
  expect(await unread()).toBe(1);
});

test('a sign-out without signal reaches the server later, even after a restart, and the bar goes', async () => {
  const { school, mother } = await servedFamily();
  const phone = await openPhone(school);
  await phone.fill({ 'Nomor HP': mother.phone });
  await phone.tap('Kirim kode');
  await phone.fill({ 'Kode SMS': '000000' });
  await phone.tap('Lanjut');
  await phone.enterPin();
  await phone.tap('Pengaturan');
  const otherSignIns = async () => (await mother.listOtherSignIns()).items.length;
  await phone.setNetwork('offline');
  await phone.tap('Keluar', 'Keluar');
  await phone.see('Selamat datang');
  await phone.page.reload();
  await phone.page.getByRole('status').waitFor();
  expect(await keptOnPhone(phone)).not.toMatch(/accessToken|refreshToken/);
  expect(await otherSignIns()).toBe(1);

  await phone.setNetwork('online');
  await phone.see('Pesantren Uji');
  expect(await phone.page.getByRole('status').count()).toBe(0);
  await expect.poll(otherSignIns).toBe(0);
});

test('the demo’s sign-in offers an account of every role', async () => {
  const school = await servedDemo({ demo: { students: 30, years: 0.1 } });
  const phone = await openPhone(school, { language: 'en' });
  await phone.see('Demo school');
  const offered = [];
  for (const chip of await phone.page
    .getByRole('radiogroup', { name: 'Sign in as' })
    .getByRole('radio')
    .all()) {
    await chip.click();
    const { userId } = await school.verifyPhone(await phone.input('Phone number').inputValue());
    offered.push(...(await (await school.signIn(userId)).getMe()).roles);
  }
  await phone.screenshot('people-demo');
  expect(offered.sort()).toEqual([...roles].sort());

  await phone.tap('Guardian', 'Send code');
  await phone.fill({ 'One-time code': '000000' });
  await phone.tap('Continue');
  await phone.enterPin();
  await phone.see('Siti Rahmah');
  await phone.open('profile');
  await phone.control('Call School office').scrollIntoViewIfNeeded();
  await phone.see('Ust. Mahmud Yunus', 'Ust. Fahmi Idris');
  await phone.screenshot('people-demo-profile');
});
