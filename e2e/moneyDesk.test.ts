import { expect, test } from 'vitest';
import { openPhone } from './harness';
import { billOrder } from '../apps/server/test/money';
import { servedMoneySchool } from './harness/money';

/** Presses a money button, fills in its fields and enters the PIN. */
async function sign(phone, button, fields) {
  await phone.tap(button);
  if (fields) {
    await phone.fill(fields);
    await phone.tap('Continue');
  }
  await phone.enterPin();
  await phone.seeNo('Enter your PIN');
}

test('the desk takes cash for a pending bill, confirms the late transfer, refunds the rest and exports the month', async () => {
  const { school, finance, bills, pay, billStatuses } = await servedMoneySchool();
  const { reference } = await pay(billOrder(bills));
  const desk = await openPhone(school, { user: finance, language: 'en' });
  await desk.tap('1 payment to confirm', /Rp950\.000/);
  await desk.see(reference);
  await desk.screenshot('desk-payment');
  await desk.tap('Back', 'Back', 'Staff', 'Arrears');
  await desk.see('Rp450.000');
  await desk.screenshot('desk-arrears');
  await desk.tap('Ahmad Fauzan', /December 2026/);
  await desk.screenshot('desk-bills');
  await sign(desk, 'Take cash');
  await desk.see('Cash', 'Paid');

  await desk.tap('Back', 'Back', 'Back', 'Confirm payments', 'Lapsed');
  await desk.fill({ 'Search by reference or name': reference });
  await desk.see('Cancelled');
  await desk.screenshot('desk-payments');
  await desk.tap(/Rp950\.000/);
  await sign(desk, 'The money arrived');
  await desk.see('Refund Rp450.000');
  await sign(desk, 'Mark as refunded');
  await desk.see(/^Given back/);
  expect(await billStatuses()).toEqual(['paid', 'paid']);

  await desk.tap('Back', 'Back', 'Totals and export');
  const [download] = await Promise.all([desk.page.waitForEvent('download'), desk.tap('Export to Excel')]);
  expect(download.suggestedFilename()).toBe('pembayaran-2027-01.xlsx');
  await desk.see('Rp1.400.000', '2 payments');
  await desk.screenshot('desk-totals');
});

test('the desk pays out a withdrawal, undoes a mistaken spend and freezes the account', async () => {
  const { school, mother, finance, pocket, deposit, balances } = await servedMoneySchool();
  await deposit(pocket, 90_000);
  const desk = await openPhone(school, { user: finance, language: 'en', path: 'work', width: 320 });
  await desk.tap('Withdrawal requests');
  await desk.see('No request is waiting');
  await mother.requestWithdrawal({ accountId: pocket.id, amount: 20_000 });
  await sign(desk, 'Approve');
  await desk.see('Approved');
  await desk.screenshot('desk-withdrawals');
  await sign(desk, 'Pay out');

  await desk.tap('Back', 'Bills and balances', 'Ahmad Fauzan', 'Pocket money');
  await sign(desk, 'Add spending', { Amount: '15.000', 'What for': 'Kantin' });
  await desk.see('Rp55.000', '−Rp15.000');
  await sign(desk, 'Reverse', { Reason: 'Wrong student' });
  await desk.see('Spending · reversed');
  await desk.screenshot('desk-account');
  await sign(desk, 'Freeze', { Reason: 'Card lost' });
  await desk.see('Pocket money: frozen', 'Card lost');
  expect(await balances()).toEqual([70_000, 0]);
});

test('an admin sets the bank account and one student’s rate, then previews, generates and voids a month', async () => {
  const { school, studentId, admin } = await servedMoneySchool();
  await school.addStudent();
  const office = await openPhone(school, { user: admin, language: 'en', path: 'work' });
  await office.tap('School’s accounts');
  await sign(office, 'Add', { Bank: 'BSI', 'Account number': '007 123', 'Account holder': 'Yayasan Uji' });
  await office.see('007 123');
  await office.screenshot('desk-destinations');

  await office.tap('Back', 'Monthly bills', 'Special tuition rates', 'Add', /^Student/, 'Ahmad Fauzan');
  await office.fill({ 'Tuition per month': '200.000' });
  await office.screenshot('desk-rate');
  await office.tap('Save');
  await office.see('Rp200.000');
  await office.tap('Back');
  await office.see('27 January 2027');
  await office.tap('Previous month');
  await office.see('10 December 2026', /in arrears at once/);
  await office.tap('Next month', 'Next month');
  await office.fill({ 'Tuition per student': '500000' });
  await office.see('2 bills · Rp700.000', '1 at a special rate');
  await office.screenshot('desk-billing');
  await office.tap('Generate bills', 'Yes, generate');
  await office.see('2 already billed');
  expect((await admin.listBills({ studentId })).items[0]).toMatchObject({
    amount: 200_000,
    dueDate: '2027-02-10',
  });
  await office.tap('Void the bills for February 2027', 'Yes, cancel');
  await office.see('2 bills voided');
});

test('the office winds up a leaver: it fails a payment, voids a bill and closes the account', async () => {
  const { school, studentId, admin, mother, pocket, bills, pay, deposit, balances, billStatuses } =
    await servedMoneySchool();
  await deposit(pocket, 40_000);
  await mother.requestWithdrawal({ accountId: pocket.id, amount: 20_000 });
  const { id } = await pay(billOrder(bills));
  await admin.updateStudent({ studentId, status: 'graduated' });
  const office = await openPhone(school, { user: admin, language: 'en', path: `payments/${id}` });
  await sign(office, 'Mark as failed', { Reason: 'Not on the statement' });
  await office.tap('Back', 'Staff', 'Withdrawal requests');
  await sign(office, 'Reject', { Reason: 'Paid out on closing' });

  await office.tap('Back', 'Arrears');
  const [download] = await Promise.all([office.page.waitForEvent('download'), office.tap('Export arrears')]);
  expect(download.suggestedFilename()).toBe('tunggakan-2027-01-20.xlsx');
  await office.tap('Ahmad Fauzan', /January 2027/, 'Void the bills', 'Yes, cancel');
  await expect.poll(async () => (await billStatuses()).sort()).toEqual(['unpaid', 'void']);

  await office.tap('Pocket money');
  await office.tap('Set limit');
  await office.fill({ 'Daily withdrawal limit': '25.000' });
  await office.tap('Continue');
  await office.see('Enter your PIN', 'Rp25.000');
  await office.screenshot('desk-limit');
  await office.enterPin();
  await office.seeNo('Enter your PIN');
  await sign(office, 'Cash deposit', { Amount: '5.000' });
  await office.see('Rp45.000', /limit Rp25\.000/);
  await sign(office, 'Close account');
  expect(await balances()).toEqual([0, 0]);
  await sign(office, 'Reactivate');
  await office.see('Freeze');
});

test('Take cash goes on showing the order that it sends, after a colleague’s payment and after a lost reply', async () => {
  const { school, finance, admin, bills, billStatuses } = await servedMoneySchool();
  const desk = await openPhone(school, { user: finance, language: 'en', path: 'finance/students' });
  await desk.tap('Ahmad Fauzan', 'Select all', 'Take cash');
  await admin.recordCash(billOrder([bills[0]]));
  await desk.enterPin();
  await desk.see(
    /One of the bills is being paid, is paid/,
    /^Rp950\.000 · Tuition for December 2026, January/,
  );
  await desk.screenshot('desk-cash-overtaken');

  await desk.tap('Close', 'Take cash');
  await desk.loseNextReply(/finance\/cash$/);
  await desk.enterPin();
  await desk.page.getByText('All bills settled').waitFor();
  await desk.see(/will not be counted twice/, /^Rp450\.000 · Tuition for December 2026/);
  await desk.screenshot('desk-cash-unanswered');
  await desk.enterPin();
  await desk.see('Payment reference', 'Rp450.000');
  expect(await billStatuses()).toEqual(['paid', 'paid']);
  expect((await finance.listDeskPayments({ view: 'all' })).items).toHaveLength(2);
});

test('a typed due date outlasts a change of month, and voiding a month names whose payment it cancelled', async () => {
  const { school, admin, bills, pay } = await servedMoneySchool();
  await pay(billOrder(bills));
  const office = await openPhone(school, { user: admin, path: 'finance/billing', width: 320 });
  await office.fill({ 'Jatuh tempo': '2027-02-15' });
  await office.tap('Bulan berikutnya', 'Bulan sebelumnya');
  await office.see('Januari 2027', '15 Februari 2027');
  await office.tap('Batalkan tagihan Januari 2027');
  await office.screenshot('desk-void-question');
  await office.tap('Ya, batalkan');
  await office.see(/pembayarnya diberi tahu: Ahmad Fauzan/);
  await office.screenshot('desk-voided');
});
