import { expect, test } from 'vitest';
import { keptOnPhone, openPhone, servedFamily } from './harness';

const settings = { officePhone: '+62354771234', address: 'Jl. Pesantren 1, Kediri' };

/** Taps a control, and returns the `tel:` address that the page then hands to the system. */
async function dialled({ page, tap }, name) {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Page.enable');
  const request = new Promise((resolve) => devtools.once('Page.frameRequestedNavigation', resolve));
  await tap(name);
  return (await request).url;
}

test('a lead gives and withdraws her number, and the mother can call her and the office without signal', async () => {
  const { school, mother, teacher, studentId } = await servedFamily({ settings });
  const home = await openPhone(school, { user: mother, path: `students/${studentId}`, width: 320 });
  await home.see('Ustadz Hasan', 'Wali kelas VIII-A', 'Kantor pesantren');
  expect(await home.control('Telepon Ustadz Hasan').count()).toBe(0);

  const staff = await openPhone(school, { user: teacher, path: 'settings', language: 'en' });
  await staff.see('None is shown');
  await staff.screenshot('people-settings');
  await staff.tap('Number for families', /^Use 0812/, 'Save');
  await home.control('Telepon Ustadz Hasan').waitFor();
  await staff.tap('Number for families');
  await staff.see('Withdraw my number');
  await staff.screenshot('people-number');
  await staff.tap('Withdraw my number');
  await home.control('Telepon Ustadz Hasan').waitFor({ state: 'detached' });

  await teacher.updateMe({ familyPhone: '081311112222' });
  await home.see(/081311112222/);
  await home.page.reload();
  await home.see(/081311112222/);
  await home.setNetwork('offline');
  await home.page.reload();
  await home.control('Telepon Kantor pesantren').scrollIntoViewIfNeeded();
  await home.screenshot('people-profile');
  expect(await home.accessFaults()).toEqual([]);
  expect(await dialled(home, 'Telepon Ustadz Hasan')).toBe('tel:+6281311112222');
});

test("the Health tab offers the office's number where the clinic has none", async () => {
  const { school, mother, studentId } = await servedFamily({ settings });
  const home = await openPhone(school, { user: mother, path: `students/${studentId}/health` });
  expect(await dialled(home, 'Telepon kantor')).toBe(`tel:${settings.officePhone}`);
});

test('the clinic, the permit desk and a lead call the family from their own screens', async () => {
  const { school, admin, mother, teacher, studentId } = await servedFamily({ settings });
  const date = '2027-01-20T06:00:00+07:00';
  const visit = await admin.addHealthVisit({ studentId, date, complaint: 'Demam', action: 'Istirahat' });
  const period = { from: '2027-01-23T08:00:00+07:00', to: '2027-01-23T12:00:00+07:00' };
  await mother.requestPermit({ studentId, reason: 'Periksa gigi', collectedBy: 'Paman Umar', ...period });

  const nurse = await school.addUser({ roles: ['health'] });
  const clinic = await openPhone(school, {
    user: nurse,
    path: `staff/cases/${studentId}/${visit.id}`,
    width: 320,
  });
  await clinic.see('Demam');
  await clinic.screenshot('people-case');
  await clinic.setNetwork('offline');
  await clinic.tap('Telepon keluarga');
  await clinic.see('Tidak ada sambungan');
  await clinic.setNetwork('online');
  await clinic.tap('Coba lagi');
  await clinic.see('Keluarga Ahmad Fauzan', 'Siti Rahmah');
  await clinic.screenshot('people-family');
  expect(await clinic.accessFaults()).toEqual([]);
  expect(await keptOnPhone(clinic)).not.toContain('lookUpFamily');
  expect(await dialled(clinic, 'Telepon Siti Rahmah')).toBe(`tel:${mother.phone}`);

  await clinic.open('work');
  await clinic.tap('Kunjungan klinik', 'Ahmad Fauzan', 'Telepon keluarga');
  await clinic.see('Keluarga Ahmad Fauzan', 'Siti Rahmah');

  await school.addStudent({ name: 'Zaid Akbar' });
  const officer = await school.addUser({ roles: ['permits'] });
  const desk = await openPhone(school, { user: officer, path: 'staff/permits', language: 'en' });
  await desk.see('Periksa gigi');
  await desk.screenshot('people-desk');
  await desk.tap('Call the family');
  await desk.see('Siti Rahmah');
  await desk.open('staff/call-family');
  await desk.tap('Zaid Akbar');
  await desk.see('No number for this family', /The school office \(0354771234\) can add one/);
  await desk.screenshot('people-no-family');

  const lead = await openPhone(school, { user: teacher, path: `students/${studentId}` });
  await lead.see('Telepon keluarga');
  await lead.screenshot('people-lead');
  await lead.tap('Telepon keluarga');
  await lead.see('Siti Rahmah');
  const { items } = await admin.listAudit({ studentId });
  expect(items.filter(({ action }) => action === 'contacts.looked_up')).toHaveLength(4);
});

test('the deletion page leads through sign-in to a request, and sign-in links the privacy page', async () => {
  const { school, admin, mother } = await servedFamily({ settings });
  const phone = await openPhone(school, { width: 320 });
  const [privacy] = await Promise.all([
    phone.page.context().waitForEvent('page'),
    phone.tap('Kebijakan privasi'),
  ]);
  await privacy.getByRole('link', { name: 'Read in English' }).click();
  await privacy.getByRole('heading', { name: 'What leaves the server' }).waitFor();

  await phone.page.goto(`${school.address}/privacy?lang=en`);
  await phone.screenshot('people-privacy');
  expect(await phone.accessFaults()).toEqual([]);
  await phone.page.goto(`${school.address}/privacy/deletion`);
  await phone.screenshot('people-deletion');
  await phone.page.getByRole('link', { name: 'Masuk dan minta penghapusan' }).click();
  await phone.fill({ 'Nomor HP': mother.phone });
  await phone.tap('Kirim kode');
  await phone.fill({ 'Kode SMS': '000000' });
  await phone.tap('Lanjut');
  await phone.see(/Kantor pesantren \(0354771234\) dapat/, 'Telepon kantor');
  await phone.screenshot('people-pin');
  await phone.enterPin();
  await phone.tap('Minta penghapusan');
  await phone.see('Minta data Anda dihapus?');
  await phone.tap('Minta penghapusan');
  await phone.see('Permintaan sudah diterima');
  expect((await admin.listDeletionRequests()).items).toMatchObject([{ id: mother.id }]);
});

test('an admin makes an account for store reviewers, which signs in and has no student', async () => {
  const { school, admin } = await servedFamily();
  const office = await openPhone(school, { user: admin, path: 'admin/store-review', width: 320 });
  await office.see('Belum ada akun peninjau');
  await office.tap('Buat akun peninjau');
  await office.see('Data masuk peninjau');
  await office.screenshot('people-review-details');
  const [number, code, pin] = await office.text(/^\d{6,}$/).allTextContents();

  const reviewer = await openPhone(school);
  await reviewer.fill({ 'Nomor HP': number });
  await reviewer.tap('Kirim kode');
  await reviewer.fill({ 'Kode SMS': code });
  await reviewer.tap('Lanjut');
  await reviewer.enterPin(pin);
  await reviewer.see('Store Reviewer', 'Link a student');

  await office.page.reload();
  await office.see('Akun peninjau aktif');
  await office.screenshot('people-review');
  await office.tap('Hapus akun peninjau');
  await office.see('Hapus akun peninjau?');
  await office.tap('Hapus akun peninjau');
  await reviewer.see('Welcome');
});
