import { expect, test } from 'vitest';
import { refusal, testSchool } from '../../../../test';
import { billOrder, moneySchool, withPinEntered } from '../../../../test/money';
import { ledgerFaults } from '../verify';

test('the checkout page shows where to pay, as text, and names nobody', async () => {
  const { school, mother, admin, bills, pay } = await moneySchool();
  const { id, checkoutUrl, reference } = await pay(billOrder(bills));
  const page = async () => (await school.app.inject(checkoutUrl)).body;
  expect(await page()).toContain('belum mencantumkan rekening');

  await admin.setPaymentDestination({
    method: 'bank_transfer',
    provider: '<b>BSI</b>',
    accountNumber: '007 123',
    accountName: 'Yayasan',
  });
  for (const shown of ['Rp950.000', reference, '&lt;b&gt;BSI', '007 123', '21/01/2027 10:00 WIB'])
    expect(await page()).toContain(shown);
  expect(await page()).not.toMatch(/Siti|Ahmad/);

  await mother.updateMe({ language: 'en' });
  await mother.cancelPayment({ id });
  expect(await page()).toContain('Payment cancelled');
  expect(await page()).not.toContain('007 123');
  expect((await school.app.inject(`/checkout/${id}`)).statusCode).toBe(404);
});

test('in a real school a payer has no way to confirm their own payment', async () => {
  const { school, mother, bills, pay } = await moneySchool();
  const { id, checkoutUrl } = await pay(billOrder(bills));
  expect((await school.app.inject(checkoutUrl)).body).not.toContain('<button');
  expect((await school.app.inject({ method: 'POST', url: `${checkoutUrl}/paid` })).statusCode).toBe(403);
  expect((await refusal(mother.confirmPayment({ id }))).httpStatus).toBe(403);
  expect((await mother.getPayment({ id })).status).toBe('pending');
});

test('the demo has the money that the docs describe, and its payer settles a checkout', async () => {
  const school = await testSchool({ demo: { students: 8, years: 0.1 }, now: '2027-02-01T00:30:00+07:00' });
  const { users, firstChild, secondChild } = school.demo;
  const mother = await withPinEntered(school, await school.signIn(users.mother));
  const pocketOf = async ({ id }) => (await mother.listAccounts({ studentId: id })).items[0];
  const unpaid = (await mother.listBills({ studentId: firstChild.id })).items.filter(
    ({ status }) => status !== 'paid',
  );
  expect(unpaid.map(({ amount }) => amount)).toEqual([500_000, 450_000]);
  expect(await pocketOf(firstChild)).toMatchObject({ balance: 30_000, status: 'active' });
  expect(await pocketOf(secondChild)).toMatchObject({
    status: 'frozen',
    frozenReason: expect.stringContaining('Kartu'),
  });

  const { id, checkoutUrl } = await mother.createPayment({ ...billOrder(unpaid), method: 'e_wallet' });
  expect((await school.app.inject({ method: 'POST', url: `${checkoutUrl}/paid` })).statusCode).toBe(303);
  expect((await mother.getPayment({ id })).status).toBe('paid');
  expect(await ledgerFaults(school.db)).toEqual([]);
});
