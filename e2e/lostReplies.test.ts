import { expect, test } from 'vitest';
import { openPhone } from './harness';
import { servedMoneySchool } from './harness/money';

async function openSpending() {
  const money = await servedMoneySchool();
  await money.deposit(money.pocket, 90_000);
  const desk = await openPhone(money.school, { user: money.finance, language: 'en', path: 'work' });
  await desk.tap('Bills and balances', 'Ahmad Fauzan', 'Pocket money');
  async function spend(note) {
    await desk.tap('Add spending');
    await desk.fill({ Amount: '15.000', 'What for': note });
    await desk.tap('Continue');
    await desk.enterPin();
  }
  return { ...money, desk, spend };
}

test('a money sheet that is discarded while the PIN is being checked moves nothing', async () => {
  const { desk, spend, balances } = await openSpending();
  const held = [];
  await desk.page.route('**/auth/pin/check', (route) => held.push(route), { times: 1 });
  await spend('Kantin');
  await expect.poll(() => held.length).toBe(1);
  await desk.tap('Close', 'Discard');
  await Promise.all([desk.page.waitForResponse('**/auth/pin/check'), held[0].continue()]);

  await spend('Fotokopi');
  await desk.see('Rp75.000');
  expect(await balances()).toEqual([75_000, 0]);
});

test('a spend whose reply was lost is not called unsaved, and retyping it charges again only if that is meant', async () => {
  const { desk, spend, balances } = await openSpending();
  await desk.loseNextReply('**/spend');
  await spend('Kantin');
  await desk.see(/answer did not arrive/);
  await desk.tap('Close');
  await desk.see(/may have gone through/);
  await desk.tap('Discard');

  await spend('kantin siang');
  await desk.see('Your earlier entry did go through');
  await desk.screenshot('recorded-earlier');
  expect(await balances()).toEqual([75_000, 0]);
  await desk.tap('Record it as well');
  await desk.see('Rp60.000');
});

test('an announcement that is edited after a lost reply is posted once', async () => {
  const { school, admin } = await servedMoneySchool();
  const office = await openPhone(school, { user: admin, path: 'news' });
  await office.tap('Tulis pengumuman');
  await office.fill({ Judul: 'Libur', Isi: 'Mulai Kamis.' });
  await office.loseNextReply('**/news');
  await office.tap('Terbitkan');
  await office.see(/mungkin sudah tercatat/);
  await office.fill({ Isi: 'Mulai hari Kamis.' });
  await office.tap('Terbitkan');
  await office.see('Isian sebelumnya ternyata tercatat');
  await office.tap('Tidak');
  await office.see('Isian sebelumnya sudah tercatat. Yang ini tidak dicatat.');
  expect((await admin.listNews()).items).toMatchObject([{ body: 'Mulai Kamis.' }]);
});
