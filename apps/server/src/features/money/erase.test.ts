import { expect, test } from 'vitest';
import { billOrder, moneySchool, topupOrder } from '../../../test/money';

test('a deleted guardian’s payments stay without the name, and money on its way still arrives', async () => {
  const { mother, finance, admin, bills, pocket, pay, gatewaySays, billStatuses, balances, entriesOf } =
    await moneySchool();
  await gatewaySays('paid', await pay(billOrder(bills)));
  const mistaken = await pay(topupOrder(pocket, 5_000));
  await gatewaySays('paid', mistaken);
  await finance.reversePayment({ id: mistaken.id, reason: 'Bukan transfer dari Bu Siti' });
  const onItsWay = await pay(topupOrder(pocket, 70_000));

  await mother.requestDeletion();
  await admin.completeDeletion({ id: mother.id });
  await gatewaySays('paid', onItsWay);

  const { items } = await finance.listDeskPayments({ view: 'all' });
  expect(items.map(({ status, amount }) => [status, amount])).toEqual([
    ['paid', 70_000],
    ['reversed', 5_000],
    ['paid', 950_000],
  ]);
  expect(JSON.stringify([items, await entriesOf(pocket)])).not.toContain('Siti');
  expect(await billStatuses()).toEqual(['paid', 'paid']);
  expect(await balances()).toEqual([70_000, 0]);
});
