import { DAY_MS } from '@pesantren/contract';
import { expect, test } from 'vitest';
import { refusal } from '../../../test';
import { admissionSchool, child, january, submitForm } from '../../../test/admission';
import { tally } from '../../../test/money';

const { fee, reRegisterFee } = january;

test('an applicant pays, is selected, re-registers and is enrolled, all after the form has closed', async () => {
  const { school, admin, parent, startFee, payFee } = await admissionSchool();
  const id = await submitForm(parent);
  const decide = (status, note) => admin.decideApplication({ id, status, note });
  school.clock.set('2027-02-15');

  expect((await refusal(decide('in_selection'))).code).toBe('fee_unpaid');
  expect((await refusal(decide('accepted'))).code).toBe('wrong_status');
  expect(await refusal(startFee(id, reRegisterFee))).toMatchObject({ code: 'amount_mismatch', due: fee });
  await payFee(id, fee);
  await decide('in_selection', 'Tes hari Ahad');
  expect(await parent.getApplication({ id })).toMatchObject({
    status: 'in_selection',
    note: 'Tes hari Ahad',
  });
  expect((await refusal(startFee(id, reRegisterFee))).code).toBe('no_fee_due');

  await decide('accepted');
  expect((await parent.listNotices()).items[0]).toMatchObject({
    kind: 'application_decided',
    path: `applications/${id}`,
  });
  const enrol = (studentNo) => admin.enrolApplicant({ id, studentNo, class: 'VII-A' });
  expect((await refusal(enrol('0027001'))).code).toBe('wrong_status');
  expect((await refusal(parent.reRegisterForFree({ id }))).code).toBe('fee_unpaid');
  await payFee(id, reRegisterFee);
  expect((await parent.getApplication({ id })).status).toBe('re_registered');

  expect((await refusal(enrol('0024017'))).code).toBe('student_no_taken');
  expect(await tally([enrol('0027001'), enrol('0027001')])).toMatchObject({ already_enrolled: 1 });
  expect(await parent.getMe()).toMatchObject({
    roles: ['guardian'],
    students: [{ studentNo: '0027001', name: 'Hafiz Ramadhan', class: 'VII-A', status: 'active' }],
  });
});

test('a draft, a rejected application and another family’s take no payment', async () => {
  const { admin, parent, addPayer, startFee } = await admissionSchool();
  const draft = await parent.startApplication({ ...child, applicantName: 'Salma' });
  expect((await refusal(startFee(draft.id, fee))).code).toBe('no_fee_due');
  const id = await submitForm(parent);
  expect((await refusal(startFee(id, fee, await addPayer()))).code).toBe('not_found');
  await admin.decideApplication({ id, status: 'rejected' });
  expect((await refusal(startFee(id, fee))).code).toBe('no_fee_due');
  expect((await refusal(parent.changeApplication({ id, ...child }))).code).toBe('selection_started');
  await admin.setFlag({ key: 'admission', enabled: false });
  expect((await refusal(startFee(id, fee))).code).toBe('feature_off');
});

test('a fee is taken once: a second checkout is refused, and late money for a paid fee is refunded', async () => {
  const { school, parent, startFee, confirm, payFee } = await admissionSchool();
  const id = await submitForm(parent);
  const checkouts = [startFee(id, fee), startFee(id, fee)];
  expect(await tally(checkouts)).toMatchObject({ payment_in_progress: 1 });
  school.clock.advance(DAY_MS);
  await school.runJobs();

  await payFee(id, fee);
  const expired = await Promise.any(checkouts);
  expect(await confirm(expired)).toMatchObject({
    status: 'paid',
    refundAmount: fee,
  });
});

test('late money for a fee cancels the checkout that followed it', async () => {
  const { parent, startFee, confirm } = await admissionSchool();
  const id = await submitForm(parent);
  const first = await startFee(id, fee);
  await parent.cancelPayment({ id: first.id });
  await startFee(id, fee);
  await confirm(first);
  expect((await parent.listPayments()).items).toMatchObject([{ status: 'cancelled' }, { status: 'paid' }]);
});

test('a fee that was 0 at the selection is not due once it is raised, and one that was paid stays paid', async () => {
  const { admin, parent, periodId, startFee, payFee } = await admissionSchool();
  const charge = (fees) => admin.changeAdmissionPeriod({ id: periodId, ...january, ...fees });
  const [id, waiting] = [await submitForm(parent), await submitForm(parent, { applicantName: 'Salma' })];
  const checkout = await startFee(id, fee);
  await charge({ fee: 0 });
  expect((await parent.getPayment({ id: checkout.id })).status).toBe('cancelled');
  for (const status of ['in_selection', 'accepted']) await admin.decideApplication({ id, status });
  await payFee(id, reRegisterFee);

  await charge({ reRegisterFee: 0 });
  expect((await refusal(startFee(id, fee))).code).toBe('no_fee_due');
  expect((await parent.getApplication({ id })).paidFees).toEqual(['re_registration']);
  expect((await startFee(waiting, fee)).status).toBe('pending');
});

test('a checkout keeps its price when the fee changes', async () => {
  const { admin, parent, periodId, startFee, confirm } = await admissionSchool();
  const id = await submitForm(parent);
  const checkout = await startFee(id, fee);
  await admin.changeAdmissionPeriod({ id: periodId, ...january, fee: 400_000 });
  await confirm(checkout);
  expect((await refusal(startFee(id, 400_000))).code).toBe('no_fee_due');
});

test('a rejection ends the checkout, and re-registration money that still arrives is refunded', async () => {
  const { school, admin, parent, startFee, confirm, acceptForm } = await admissionSchool();
  const id = await acceptForm();
  const checkout = await startFee(id, reRegisterFee);
  await admin.decideApplication({ id, status: 'rejected' });
  expect((await school.app.inject(checkout.checkoutUrl)).body).toContain('Pembayaran dibatalkan');
  expect((await confirm(checkout)).refundAmount).toBe(reRegisterFee);
  expect((await parent.getApplication({ id })).status).toBe('rejected');
});

test('a reversed fee is due again, unless the child has been enrolled on it', async () => {
  const { admin, finance, parent, payFee, acceptForm } = await admissionSchool();
  const reverse = ({ id }) => finance.reversePayment({ id, reason: 'Salah rekening' });
  const submitted = await submitForm(parent, { applicantName: 'Salma' });
  await reverse(await payFee(submitted, fee));
  expect((await parent.getApplication({ id: submitted })).feePaidAt).toBeNull();

  const id = await acceptForm();
  await reverse(await payFee(id, reRegisterFee));
  expect(await parent.getApplication({ id })).toMatchObject({ status: 'accepted', reRegisteredAt: null });
  const second = await payFee(id, reRegisterFee);
  await admin.enrolApplicant({ id, studentNo: '0027001' });
  expect((await refusal(reverse(second))).code).toBe('already_enrolled');
});

test('a school that charges nothing admits a child without a payment or a verified identity', async () => {
  const { school, admin } = await admissionSchool({ fee: 0, reRegisterFee: 0 });
  const parent = await school.addUser();
  const id = await submitForm(parent);
  expect((await refusal(parent.reRegisterForFree({ id }))).code).toBe('wrong_status');
  for (const status of ['in_selection', 'accepted']) await admin.decideApplication({ id, status });
  await parent.reRegisterForFree({ id });
  expect((await parent.getApplication({ id })).status).toBe('re_registered');
});
