import { DAY_MS, HOUR_MS } from '@pesantren/contract';
import { expect, test, vi } from 'vitest';
import { jobs } from '../..';
import { refusal } from '../../../../test';
import { billOrder, moneySchool, tally, topupOrder } from '../../../../test/money';
import { scheduleJobs } from '../../../platform/jobs';

test('two bills are held by one payment, and paid when the desk confirms it', async () => {
  const { school, mother, finance, bills, pay, billStatuses } = await moneySchool();
  const payment = await pay(billOrder(bills));
  expect(payment).toMatchObject({
    amount: 950_000,
    status: 'pending',
    checkoutUrl: expect.stringMatching(/^http:.*\/checkout\//),
  });
  expect(await billStatuses()).toEqual(['pending', 'pending']);

  const emit = vi.spyOn(school.services.realtime, 'emit');
  await finance.confirmPayment({ id: payment.id });
  expect(emit).toHaveBeenCalledWith(expect.arrayContaining([mother.id]), 'payment:update', {
    id: payment.id,
    status: 'paid',
  });
  expect(await billStatuses()).toEqual(['paid', 'paid']);
  expect((await mother.listPayments()).items).toMatchObject([
    {
      status: 'paid',
      checkoutUrl: null,
      refundAmount: 0,
      bills: [{ period: '2026-12' }, { period: '2027-01' }],
    },
  ]);
  expect((await mother.listNotices()).items[0]).toMatchObject({
    kind: 'payment_paid',
    path: `payments/${payment.id}`,
  });
});

test('the server prices the order, and takes only one own student’s unpaid bills', async () => {
  const { school, student, admin, bills, pay, addPayer, billStatuses } = await moneySchool();
  const sibling = await school.addStudent();
  await admin.generateBills({ period: '2027-01', amount: 500_000, dueDate: '2027-01-25' });
  const siblings = (await admin.listBills({ studentId: sibling.id })).items;
  const father = await addPayer({ children: [student, sibling] });

  expect(await refusal(pay({ ...billOrder(bills), amount: 1 }))).toMatchObject({
    code: 'amount_mismatch',
    due: 950_000,
  });
  expect((await refusal(pay(billOrder([bills[0], bills[0]])))).fields.billIds.code).toBe('repeated');
  expect((await refusal(pay({ purpose: 'bill', amount: 1 }))).fields.billIds.code).toBe('required');
  expect((await refusal(pay(billOrder(siblings)))).httpStatus).toBe(404);
  expect((await refusal(pay(billOrder([bills[0], ...siblings]), father))).code).toBe('bills_of_two_students');
  expect((await refusal(pay(billOrder(bills), await addPayer({ studentId: student.id })))).code).toBe(
    'forbidden',
  );
  await admin.setFlag({ key: 'bills', enabled: false });
  expect((await refusal(pay(billOrder(bills)))).code).toBe('feature_off');
  await admin.setFlag({ key: 'bills', enabled: true });
  expect(await billStatuses()).toEqual(['unpaid', 'unpaid']);
});

test('of two guardians who pay one bill at once, one is refused', async () => {
  const { student, mother, bills, pay, addPayer } = await moneySchool();
  const payers = [mother, await addPayer({ children: [student] })];
  expect(await tally(payers.map((payer) => pay(billOrder(bills), payer)))).toEqual({
    ok: 1,
    bill_not_payable: 1,
  });
});

test('the family reads a payment, but only its guardians resume or cancel it', async () => {
  const { school, student, mother, bills, pay, addPayer, billStatuses } = await moneySchool();
  const { id, checkoutUrl } = await pay(billOrder(bills));
  const father = await addPayer({ children: [student] });
  expect(await father.getPayment({ id })).toMatchObject({ payerName: 'Siti Rahmah', checkoutUrl });
  for (const reader of [await addPayer({ studentId: student.id }), await addPayer({ roles: ['admin'] })]) {
    expect((await reader.getPayment({ id })).checkoutUrl).toBeNull();
    expect((await refusal(reader.cancelPayment({ id }))).httpStatus).toBe(404);
  }
  for (const outsider of [
    { children: [await school.addStudent()] },
    { roles: ['teacher'], teaches: [student.class] },
  ]) {
    const user = await addPayer(outsider);
    expect((await refusal(user.getPayment({ id }))).httpStatus).toBe(404);
    expect((await refusal(user.cancelPayment({ id }))).httpStatus).toBe(404);
    expect((await user.listPayments()).items).toEqual([]);
  }
  expect((await mother.getPayment({ id })).checkoutUrl).toBe(checkoutUrl);
  const emit = vi.spyOn(school.services.realtime, 'emit');
  await father.cancelPayment({ id });
  expect(emit).toHaveBeenCalledWith(expect.arrayContaining([mother.id, father.id]), 'payment:update', {
    id,
    status: 'cancelled',
  });
  expect((await mother.listNotices()).items[0].kind).toBe('payment_failed');
  await mother.cancelPayment({ id });
  expect(await billStatuses()).toEqual(['unpaid', 'unpaid']);
});

test('a failed payment frees its bills and tells the payer why', async () => {
  const { mother, finance, bills, pay, billStatuses } = await moneySchool();
  const { id } = await pay(billOrder(bills));
  await finance.failPayment({ id, reason: 'Tidak ada di mutasi' });
  expect(await billStatuses()).toEqual(['unpaid', 'unpaid']);
  expect(await mother.getPayment({ id })).toMatchObject({ status: 'failed', note: 'Tidak ada di mutasi' });
  expect((await mother.listNotices()).items[0].kind).toBe('payment_failed');
});

test('the expiry of an abandoned payment leaves its bill with the payment that followed', async () => {
  const { mother, bills, pay, gatewaySays, billStatuses } = await moneySchool();
  const abandoned = await pay(billOrder(bills));
  await mother.cancelPayment({ id: abandoned.id });
  await gatewaySays('paid', await pay(billOrder([bills[0]])));
  await pay(billOrder([bills[1]]));
  await gatewaySays('expired', abandoned);
  expect(await billStatuses()).toEqual(['paid', 'pending']);
});

test('money confirmed after expiry pays what is still owed, and the rest is listed for refund', async () => {
  const { finance, bills, pay, gatewaySays, billStatuses } = await moneySchool();
  const late = await pay(billOrder(bills));
  const { id } = late;
  await gatewaySays('expired', late);
  await finance.recordCash(billOrder([bills[0]]));
  expect(
    (await finance.listDeskPayments({ view: 'lapsed', search: late.reference.toLowerCase() })).items,
  ).toMatchObject([{ id }]);

  await finance.confirmPayment({ id });
  expect(await billStatuses()).toEqual(['paid', 'paid']);
  expect((await finance.listDeskPayments({ view: 'refunds' })).items).toMatchObject([
    { id, refundAmount: 500_000 },
  ]);

  await finance.markRefunded({ id });
  expect((await finance.listDeskPayments({ view: 'refunds' })).items).toEqual([]);
  expect((await refusal(finance.markRefunded({ id }))).code).toBe('wrong_status');
  expect((await refusal(finance.reversePayment({ id, reason: 'Keliru' }))).code).toBe('already_refunded');
});

test('freezing an account cancels its checkout, and a deposit that still arrives is listed for refund', async () => {
  const { mother, finance, pocket, pay, gatewaySays, balances } = await moneySchool();
  const payment = await pay(topupOrder(pocket, 70_000));
  await finance.freezeAccount({ id: pocket.id, reason: 'Kartu hilang' });
  expect((await mother.getPayment({ id: payment.id })).status).toBe('cancelled');
  await gatewaySays('paid', payment);
  expect(await balances()).toEqual([0, 0]);
  expect(await mother.getPayment({ id: payment.id })).toMatchObject({ status: 'paid', refundAmount: 70_000 });
});

test('a payment expires at 24 hours and not before', async () => {
  const { school, bills, pay, billStatuses } = await moneySchool();
  await pay(billOrder(bills));
  school.clock.advance(DAY_MS - 1);
  await school.runJobs();
  expect(await billStatuses()).toEqual(['pending', 'pending']);
  school.clock.advance(1);
  await Promise.all([school.runJobs(), school.runJobs()]);
  expect(await billStatuses()).toEqual(['unpaid', 'unpaid']);
});

test('a server that was down at the deadline expires the payment when it starts', async () => {
  const { school, mother, bills, pay, billStatuses } = await moneySchool();
  const { id } = await pay(billOrder(bills));
  school.clock.advance(25 * HOUR_MS);
  const stop = scheduleJobs(school.services, jobs);
  await stop();
  expect((await mother.getPayment({ id })).status).toBe('expired');
  expect(await billStatuses()).toEqual(['unpaid', 'unpaid']);
});

test('a double tap makes one payment, and a confirmation delivered twice one credit', async () => {
  const { mother, pocket, pay, gatewaySays, entriesOf } = await moneySchool();
  const sameTap = await mother.pinned();
  const [first, second] = await Promise.all(
    [1, 2].map(() => pay(topupOrder(pocket, 70_000), mother, sameTap)),
  );
  expect(second).toEqual(first);
  await Promise.all([gatewaySays('paid', first), gatewaySays('paid', first)]);
  await gatewaySays('failed', first);
  expect((await mother.listPayments()).items).toMatchObject([{ status: 'paid' }]);
  expect(await entriesOf(pocket)).toMatchObject([
    { kind: 'deposit', amount: 70_000, balanceAfter: 70_000, paymentId: first.id },
  ]);
});

test('cash for a pending bill cancels that checkout and frees its other bills', async () => {
  const { mother, finance, bills, pay, billStatuses } = await moneySchool();
  await pay(billOrder(bills));
  await finance.recordCash(billOrder([bills[1]]));
  expect(await billStatuses()).toEqual(['unpaid', 'paid']);
  expect((await mother.listPayments()).items).toMatchObject([
    { method: 'cash', status: 'paid', amount: 450_000 },
    { status: 'cancelled' },
  ]);
});

test('a reversed payment reopens its bills, and a repeated confirmation does not bring it back', async () => {
  const { finance, bills, pay, gatewaySays, billStatuses } = await moneySchool();
  const payment = await pay(billOrder(bills));
  await gatewaySays('paid', payment);
  await finance.reversePayment({ id: payment.id, reason: 'Salah kode' });
  await gatewaySays('paid', payment);
  expect(await billStatuses()).toEqual(['unpaid', 'unpaid']);
});

test('a gateway that does not answer leaves the bills payable', async () => {
  const paymentGateway = { mount() {}, openCheckout: () => Promise.reject(new Error('timeout')) };
  const { bills, pay, billStatuses } = await moneySchool({ paymentGateway, log: { error() {} } });
  expect((await refusal(pay(billOrder(bills)))).code).toBe('checkout_not_opened');
  expect(await billStatuses()).toEqual(['unpaid', 'unpaid']);
});

test('a clerk can not handle their own payment or their child’s money', async () => {
  const { student, bills, pocket, pay, addPayer } = await moneySchool();
  const clerk = await addPayer({ roles: ['finance', 'admin'], children: [student] });
  const own = await pay(billOrder([bills[0]]), clerk);
  const spouses = await pay(billOrder([bills[1]]));
  expect(
    await tally([
      clerk.confirmPayment({ id: own.id }),
      clerk.confirmPayment({ id: spouses.id }),
      clerk.recordCash(billOrder(bills)),
      clerk.recordCash(topupOrder(pocket, 1_000)),
      clerk.setWithdrawLimit({ id: pocket.id, dailyWithdrawLimit: 900_000 }),
    ]),
  ).toEqual({ own_money: 5 });

  const admin = await addPayer({ roles: ['admin'] });
  const { id } = await pay(topupOrder(pocket, 1_000), admin);
  expect((await refusal(admin.confirmPayment({ id }))).code).toBe('own_money');
});
