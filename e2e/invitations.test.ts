import { familyLink } from '@pesantren/contract';
import { expect, test } from 'vitest';
import { deliverInvitations } from '../apps/server/test/invitations';
import { openPhone, servedDemo, servedFamily } from './harness';

const webAddress = 'https://portal.example.sch.id/app/';
const pathIn = (message) => message.match(/\/app\/(\S+)/)[1];

test("the office invites a class, and a new user is on her child's profile within seven taps", async () => {
  const { school, admin } = await servedFamily({ webAddress });
  const contacts = [{ relation: 'guardian', name: '', phone: '081355500001' }];
  await admin.addStudent({ studentNo: '0025001', name: 'M. Rizki Pratama', class: 'VII-A', contacts });
  await admin.addStudent({ studentNo: '0025002', name: 'Siti N. Azizah', class: 'IX-B', contacts });
  await admin.addStudent({ studentNo: '0025003', name: 'Yusuf Hakim', class: 'VII-A' });

  const office = await openPhone(school, { user: admin, path: 'office/links' });
  await office.see('Undangan SMS');
  await office.screenshot('invitations-desk');
  await office.tap('Undangan SMS', 'Tanpa nomor HP');
  await office.see('Yusuf Hakim');
  await office.tap('Kembali');
  await office.select('Kelas', 'VII-A');
  await office.see('0 dari 2 santri punya wali');
  await office.screenshot('invitations-before');
  expect(await office.accessFaults()).toEqual([]);
  await office.loseNextReply('**/link-desk/invitations');
  await office.tap('Kirim 1 pesan');
  await office.see(/^Pesantren membayar 1 SMS/);
  await office.tap('Kirim sekarang');
  await office.see('Menunggu dikirim', 'Tidak ada pesan yang perlu dikirim sekarang.');
  const texts = await deliverInvitations(school);
  expect(texts).toHaveLength(1);

  // Keys go only to the field that has the focus, so reaching a field is counted like any other tap.
  const phone = await openPhone(school, { path: pathIn(texts[0].message), width: 320 });
  await phone.page.evaluate(() => {
    const theLink = 1;
    window.taps = theLink;
    addEventListener('pointerdown', () => window.taps++, true);
  });
  async function type(label, keys) {
    await expect.poll(() => phone.input(label).evaluate((box) => box === document.activeElement)).toBe(true);
    await phone.page.keyboard.type(keys);
  }
  await phone.input('Nomor HP').click();
  await type('Nomor HP', '081355500001');
  await phone.tap('Kirim kode');
  await type('Kode SMS', '000000');
  await phone.tap('Lanjut');
  await type('Nama lengkap', 'Nur Aini');
  await phone.input('PIN baru (6 angka)').click();
  await type('PIN baru (6 angka)', '123456');
  await type('Ulangi PIN', '123456');
  await phone.tap('Mulai');
  await phone.see('Nomor induk 0025001', 'Nomor induk 0025002');
  await phone.screenshot('invitations-opened');
  expect(await phone.accessFaults()).toEqual([]);
  await phone.tap('Saya ibunya');
  await phone.see('M. Rizki Pratama', 'Akademik');
  expect(await phone.page.evaluate(() => window.taps)).toBe(7);

  await phone.tap('Kembali');
  await phone.see('Rizki', 'Siti');
  await office.tap('Sudah terhubung');
  await office.see('M. Rizki Pratama');

  await phone.open(pathIn(texts[0].message));
  await phone.see('Tautan ini sudah Anda pakai.');
  await phone.screenshot('invitations-used');
  await phone.tap('Perbaiki hubungan', 'Saya walinya', 'Wali yang terhubung');
  await phone.see('Wali · Anda');

  const [rizki] = (await admin.searchDirectory({ search: '0025001' })).items;
  await admin.reissueLinkCode({ studentId: rizki.id });
  await phone.open(pathIn(texts[0].message));
  await phone.tap('Perbaiki hubungan', 'Saya ibunya');
  await phone.see(/^Anda tetap terhubung/, 'M. Rizki Pratama', /^Kodenya sudah diganti/);
  await phone.screenshot('invitations-uncorrected');
});

test('a guardian passes the link on, and a sibling whose code was replaced holds up no other', async () => {
  const { school, mother, admin, studentId } = await servedFamily({ webAddress });
  const mothers = await openPhone(school, { user: mother, path: `students/${studentId}/summary` });
  await mothers.page.evaluate(() => (navigator.share = async ({ text }) => void (window.shared = text)));
  await mothers.tap('Wali yang terhubung', 'Undang wali lain', 'Aisyah Zahra');
  await mothers.screenshot('invitations-pass-on');
  await mothers.tap('Bagikan tautan');
  const message = await (await mothers.page.waitForFunction(() => window.shared)).jsonValue();
  expect(message).toContain(`Ahmad Fauzan, Aisyah Zahra di ${webAddress}link?`);

  await admin.reissueLinkCode({ studentId });
  const father = await school.addUser();
  const fathers = await openPhone(school, { user: father, path: pathIn(message), language: 'en' });
  await fathers.see('I am the father');
  await fathers.screenshot('invitations-opened-en');
  await fathers.setNetwork('failing');
  await fathers.tap('I am the father');
  await fathers.page.getByRole('alert').first().waitFor();
  await fathers.setNetwork('online');
  await fathers.tap('I am the father');
  await fathers.see('Aisyah Zahra', /^Its code was replaced/, 'Open the profile');
  await fathers.screenshot('invitations-refused-en');
  await fathers.tap('Type another code');
  expect(await fathers.input('Student number').inputValue()).toBe('0024017');
});

test("without a share sheet, the office's link is copied, or else shown", async () => {
  const { school, admin, ahmad, studentId } = await servedFamily();
  const permissions = ['clipboard-read', 'clipboard-write'];
  const office = await openPhone(school, { user: admin, path: `office/links/${studentId}`, permissions });
  await office.tap('Bagikan tautan');
  await office.see(/^Pesan disalin/);
  expect(await office.page.evaluate(() => navigator.clipboard.readText())).toContain(
    familyLink(`${school.address}/app/`, [{ ...ahmad, code: 'K7MP4XRA' }]),
  );
  await office.screenshot('invitations-share');
  await office.page.evaluate(() => Object.defineProperty(navigator, 'clipboard', { value: undefined }));
  await office.tap('Bagikan tautan');
  await office.see(/code=K7MP-4XRA/);
  await office.screenshot('invitations-by-hand');
});

test('the demo has families that were reached, and can remind them', async () => {
  const school = await servedDemo();
  const user = await school.demoUser(1);
  const office = await openPhone(school, { user, path: 'office/invitations', language: 'en', width: 320 });
  const { due, withReminders } = await user.getInvitations();
  await office.see(`Send ${due.messages} messages`);
  await office.tap('Remind those who have not linked');
  await office.see(`Send ${withReminders.messages} messages`);
  await office.screenshot('invitations-demo-en');
  await office.tap('Sent, not linked yet');
  await office.see(/Guardian .* sent /);
  await office.screenshot('invitations-sent-en');
});
