import { expect, test } from 'vitest';
import { child, january, submitForm } from '../apps/server/test/admission';
import { withPinEntered } from '../apps/server/test/money';
import { openPhone, servedSchool } from './harness';
import { choosePhoto } from './harness/photos';

test('acceptance check 9: outside the admission window the form is read-only, with the period’s dates', async () => {
  const school = await servedSchool();
  await (await school.addUser({ roles: ['admin'] })).addAdmissionPeriod(january);
  const parent = await school.addUser();
  const draft = await parent.startApplication(child);
  school.clock.set('2027-02-01T00:00:00+07:00');

  const phone = await openPhone(school, { user: parent, language: 'en' });
  await phone.tap('Admission', 'View the form');
  const expectReadOnly = async (name) => {
    await phone.see('The form is read-only', /only during 10 January 2027 – 31 January 2027/);
    expect(await phone.input('Child’s full name').inputValue()).toBe(name);
    const fields = await phone.page.getByRole('textbox').all();
    expect(await Promise.all(fields.map((field) => field.isEditable()))).toEqual(Array(6).fill(false));
    expect(await phone.text('Save and continue').count()).toBe(0);
  };
  await expectReadOnly('');
  await phone.open(`admission/form/${draft.id}`);
  await expectReadOnly(child.applicantName);
  await phone.screenshot('admission-closed');
});

test('the office opens a period, and a family goes from the form to an enrolled student', async () => {
  const school = await servedSchool();
  const admin = await withPinEntered(school, await school.addUser({ roles: ['admin'] }));
  const office = await openPhone(school, { user: admin, path: 'work', language: 'en' });
  await office.tap('Admissions office', 'Add a period');
  await office.fill({
    'Last day': '2027-03-31',
    'Registration fee': '250.000',
    'Re-registration fee': 'Rp 3.500.000',
    Information: 'Seleksi meliputi tes baca Al-Qur’an dan wawancara.',
  });
  await office.screenshot('admission-period-form');
  await office.tap('Save');
  await office.see('0 applicants');
  await office.screenshot('admission-periods');

  const parent = await school.addUser({ name: 'Lilis Suryani', identityStatus: 'verified' });
  const phone = await openPhone(school, { user: parent, width: 320 });
  await phone.tap('Pendaftaran', 'Daftarkan calon santri');
  await phone.fill({
    'Nama lengkap anak': 'Hafiz Ramadhan',
    'Tanggal lahir': '2027-01-20',
    'Sekolah asal': 'MI Miftahul Huda',
    'Alamat rumah': 'Jl. Melati 4, Kediri',
  });
  await phone.tap('Laki-laki', 'Ibu', 'Simpan dan lanjut');
  await phone.see('Periksa tahunnya: usia harus 2 sampai 70 tahun.');
  await phone.screenshot('admission-birth-date');
  await phone.fill({ 'Tanggal lahir': '2014-08-17' });
  await phone.screenshot('admission-child');
  await phone.tap('Simpan dan lanjut');
  await phone.see('Langkah 2 dari 3');

  // The draft waits while the family looks for its papers.
  await phone.tap('Kembali');
  await phone.see('Draf');
  await phone.screenshot('admission');
  await phone.tap('Hafiz Ramadhan', 'Lanjutkan formulir', 'Simpan dan lanjut');
  const gallery = (name) => phone.page.getByRole('group', { name }).getByRole('button', { name: 'Galeri' });
  await choosePhoto(phone, gallery('Akta kelahiran'));
  await phone.see('Terlampir');
  await phone.setNetwork('offline');
  await choosePhoto(phone, gallery('Kartu keluarga'));
  await phone.see(/^Server tidak terjangkau/);
  await phone.screenshot('admission-documents');
  await phone.setNetwork('online');
  await phone.tap('Coba lagi', 'Lanjut');
  await phone.screenshot('admission-review');
  await phone.tap('Kirim');

  async function payFee(button) {
    await phone.tap(button);
    await phone.tap('Transfer bank', button);
    await phone.enterPin();
    await phone.see('Menunggu');
    await phone.tap('Kembali');
    await phone.see('Menunggu pembayaran');
    await admin.confirmPayment({ id: (await parent.listPayments()).items[0].id });
    await phone.seeNo('Menunggu pembayaran');
  }
  await payFee('Bayar Rp250.000');

  await office.tap('School year 2027/2028');
  await office.see('MI Miftahul Huda');
  await office.screenshot('admission-applicants');
  await office.tap('Hafiz Ramadhan', 'Family card');
  await office.control(/^Family card: Zoom/).waitFor();
  await office.tap('Close');
  await office.screenshot('admission-applicant');
  await office.tap('Start selection');
  await office.fill({ 'Message for the family (optional)': 'Tes hari Ahad pukul 08.00.' });
  await office.tap('Start selection');
  await phone.see('Tes hari Ahad pukul 08.00.');
  expect(await phone.accessFaults()).toEqual([]);
  await office.tap('Accept');
  await office.see('Message for the family (optional)');
  await office.tap('Accept');

  await phone.see('Diterima');
  await phone.screenshot('admission-accepted');
  await payFee('Bayar Rp3.500.000');
  await phone.see('Daftar ulang lunas');
  await office.tap(/^Updated/, 'Enrol as a student');
  await office.fill({ 'Student number': '0027001' });
  await office.tap('Save');
  await phone.see('Menjadi santri');
  await phone.tap('Kembali', 'Kembali');
  await phone.see('Profil santri', 'Hafiz Ramadhan');
});

test('a child who is accepted before the fee is paid reads as accepted, and a new price changes no finished step', async () => {
  const school = await servedSchool();
  const admin = await withPinEntered(school, await school.addUser({ roles: ['admin'] }));
  const period = { ...january, reRegisterFee: 0 };
  const { id: periodId } = await admin.addAdmissionPeriod(period);
  const parent = await school.addUser({ name: 'Lilis Suryani', identityStatus: 'verified' });
  const id = await submitForm(parent);
  for (const status of ['rejected', 'accepted']) await admin.decideApplication({ id, status });

  const phone = await openPhone(school, { user: parent, language: 'en', path: `applications/${id}` });
  await phone.see(/^Alhamdulillah/, 'The registration fee is still to be paid.');
  expect(await phone.text(/Fee unpaid|In selection/).count()).toBe(0);
  await phone.screenshot('admission-accepted-unpaid');
  await phone.tap('Pay Rp250.000');
  await phone.see('Registration fee · Hafiz Ramadhan');
  await phone.tap('Pay Rp250.000');
  await phone.enterPin();
  await phone.see('Pending');
  await admin.confirmPayment({ id: (await parent.listPayments()).items[0].id });
  await phone.see('Paid', 'Applicant', 'Hafiz Ramadhan');
  await phone.screenshot('admission-receipt');

  await phone.tap('Back', 'Confirm re-registration');
  await phone.see('Re-registered');
  await admin.changeAdmissionPeriod({ id: periodId, ...january, fee: 0 });
  const later = await openPhone(school, { user: parent, language: 'en', path: `applications/${id}` });
  await later.see('Re-registered', 'Registration fee paid', 'Re-registration');
  await later.screenshot('admission-repriced');
});
