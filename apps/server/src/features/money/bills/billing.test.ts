import { expect, test } from 'vitest';
import { refusal } from '../../../../test';
import { billOrder, moneySchool } from '../../../../test/money';

const february = { period: '2027-02', amount: 500_000, dueDate: '2027-02-10' };

test('a month is billed as previewed, once, at each enrolled student’s amount', async () => {
  const { school, studentId, mother, admin } = await moneySchool();
  const orphan = await school.addStudent();
  await school.addStudent({ status: 'on_leave', class: 'IX-A' });
  await school.addStudent({ status: 'graduated' });
  await admin.setTuitionRate({ studentId, amount: '250.000' });
  await admin.setTuitionRate({ studentId: orphan.id, amount: 0 });
  expect((await admin.listTuitionRates()).items.map(({ amount }) => amount)).toEqual([250_000, 0]);

  const planned = { count: 2, total: 750_000, atOwnRate: 1, exempt: 1, alreadyBilled: 0 };
  expect(await admin.previewBills(february)).toEqual(planned);
  expect(await admin.previewBills({ ...february, class: 'IX-A' })).toMatchObject({
    count: 1,
    total: 500_000,
  });
  const runs = await Promise.all([admin.generateBills(february), admin.generateBills(february)]);
  expect(runs).toContainEqual(planned);
  expect(runs).toContainEqual({ count: 0, total: 0, atOwnRate: 0, exempt: 1, alreadyBilled: 2 });
  expect((await mother.listBills({ studentId })).items[0]).toMatchObject({
    period: '2027-02',
    amount: 250_000,
    status: 'unpaid',
  });
  expect((await mother.listNotices()).items.map(({ kind }) => kind)).toEqual(Array(3).fill('bills_issued'));

  await admin.removeTuitionRate({ studentId: orphan.id });
  expect(await admin.generateBills(february)).toMatchObject({ count: 1, total: 500_000 });
  expect(
    (await refusal(admin.generateBills({ ...february, dueDate: '2027-01-31' }))).fields.dueDate.code,
  ).toBe('before_start');
});

test('only an unpaid bill is voided, and its month can then be billed again', async () => {
  const { studentId, admin, bills, pay, billStatuses } = await moneySchool();
  await pay(billOrder([bills[1]]));
  expect((await refusal(admin.voidBill({ studentId, id: bills[1].id }))).code).toBe('wrong_status');

  await admin.voidBill({ studentId, id: bills[0].id });
  expect((await refusal(pay(billOrder([bills[0]])))).code).toBe('bill_not_payable');
  await admin.generateBills({ ...february, period: '2027-01' });
  expect(await billStatuses()).toEqual(['unpaid', 'void', 'pending']);
  expect(await admin.voidMonthBills({ period: '2027-01', class: 'IX-A' })).toMatchObject({ count: 0 });
  expect(await admin.voidMonthBills({ period: '2027-01', class: 'VIII-A' })).toEqual({
    count: 1,
    cancelledFor: [],
  });
});

test('voiding a month cancels the checkout that holds its bill, so the right amount can be billed', async () => {
  const { studentId, mother, finance, admin, bills, pay } = await moneySchool();
  const { id } = await pay(billOrder(bills));
  expect(await admin.voidMonthBills({ period: '2027-01' })).toEqual({
    count: 1,
    cancelledFor: ['Ahmad Fauzan'],
  });
  expect((await mother.listNotices()).items[0]).toMatchObject({
    kind: 'payment_failed',
    path: `payments/${id}`,
  });

  await admin.generateBills({ ...february, period: '2027-01', amount: 400_000 });
  await finance.confirmPayment({ id });
  expect((await mother.getPayment({ id })).refundAmount).toBe(500_000);
  expect((await mother.listBills({ studentId })).items).toMatchObject([
    { amount: 400_000, status: 'unpaid' },
    { amount: 500_000, status: 'void' },
    { amount: 450_000, status: 'paid' },
  ]);
});
