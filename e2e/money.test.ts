import { DAY_MS, MINUTE_MS } from '@pesantren/contract';
import { expect, test } from 'vitest';
import { topupOrder } from '../apps/server/test/money';
import { openPhone, servedDemo } from './harness';
import { servedMoneySchool } from './harness/money';

const smallDemo = () => servedDemo({ demo: { students: 4, years: 0.05 } });

test('acceptance check 4: two bills total 950,000, show as paid after confirmation, and appear in the history', async () => {
  const school = await smallDemo();
  const phone = await openPhone(school, { user: await school.demoUser(10) });
  await phone.see('Rp30.000', 'Rp750.000', 'Rp950.000');
  await phone.screenshot('money-home');
  await phone.tap(/^Aisyah/, 'Tagihan');
  await phone.see('Semua tagihan lunas');
  await phone.tap('Belum lunas · Rp950.000', /Januari 2027/, /Desember 2026/);
  await phone.see('Total 2 tagihan', 'Rp950.000');
  await phone.screenshot('money-bills');
  expect(await phone.accessFaults()).toEqual([]);

  await phone.tap('Bayar', 'Dompet digital');
  await phone.screenshot('money-pay');
  await phone.tap('Bayar Rp950.000');
  await phone.screenshot('money-pin');
  const [checkout] = await Promise.all([phone.page.waitForEvent('popup'), phone.enterPin()]);
  await phone.see('Menunggu');
  await phone.screenshot('money-pending');
  await checkout.getByText('Dompet Contoh').waitFor();
  await checkout.getByRole('button', { name: 'Simulasikan berhasil' }).click();
  await checkout.getByText('Pembayaran diterima').waitFor();
  await checkout.close();

  await phone.see('Diterima');
  await phone.tap('Kembali');
  await phone.see('Semua tagihan lunas');
  for (const bill of [/Januari 2027.*Lunas/, /Desember 2026.*Lunas/]) await phone.control(bill).waitFor();
  await phone.tap('Riwayat pembayaran');
  await phone.control(/Rp950\.000.*Diterima/).waitFor();
  await phone.screenshot('money-history');
});

test('acceptance check 5: a payment left unconfirmed for 24 hours frees its bills, which polling shows without a socket', async () => {
  const { school, mother } = await servedMoneySchool();
  const phone = await openPhone(school, { user: mother, language: 'en' });
  await phone.page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await phone.page.route(/socket\.io/, (route) => route.abort());
  await phone.page.clock.install();
  await phone.open('bills');
  await phone.tap('Select all', 'Pay', 'Pay Rp950.000');
  await phone.enterPin();
  await phone.see('Payment reference', 'Pending');
  await phone.tap('Back');
  await phone.control(/January 2027.*Pending/).waitFor();

  school.clock.advance(DAY_MS);
  await school.runJobs();
  await phone.page.clock.fastForward(15_000);
  await phone.see('Unpaid', 'Overdue');
  await phone.tap('Payment history');
  await phone.see('Expired');
});

test('acceptance check 6: withdrawing 40,000 of 30,000 exceeds the balance and makes no transaction', async () => {
  const { school, studentId, pocket, deposit, addPayer, entriesOf } = await servedMoneySchool();
  await deposit(pocket, 30_000);
  const child = await addPayer({ studentId });
  const phone = await openPhone(school, { user: child, language: 'en', width: 320 });
  await phone.tap('Wallet', 'Withdraw');
  await phone.fill({ Amount: 'Rp 40.000' });
  await phone.tap('Continue');
  await phone.enterPin();
  await phone.see('The amount exceeds balance. Available: Rp30.000.');
  await phone.screenshot('money-exceeds');
  expect(await entriesOf(pocket)).toHaveLength(1);
  expect((await child.listWithdrawals({ studentId })).items).toEqual([]);

  await phone.fill({ Amount: '20.000' });
  await phone.tap('Continue');
  await phone.enterPin();
  await phone.see('Rp20.000 not collected yet');
  await phone.screenshot('money-student-wallet');
  await phone.tap('Withdrawal requests');
  await phone.see('Requested');
  await phone.screenshot('money-requests');
  await phone.tap('Cancel the request', 'Yes, cancel');
  await phone.see('Cancelled');
});

test('acceptance check 7: a frozen account shows its reason and disables the actions, as being offline does', async () => {
  const school = await smallDemo();
  const phone = await openPhone(school, { user: await school.demoUser(10) });
  const disabled = () =>
    Promise.all(['Setor', 'Kirim ke santri', 'Tarik tunai'].map((name) => phone.control(name).isDisabled()));
  await phone.tap(/^Aisyah/, 'Dompet');
  await phone.see('Uang saku dibekukan', /Kartu santri hilang/, 'Dari tabungan');
  expect(await disabled()).toEqual([true, true, true]);
  await phone.screenshot('money-frozen');

  await phone.tap('Ganti santri', 'Ahmad Fauzan');
  await expect.poll(disabled).toEqual([false, false, false]);
  await phone.see('Dari tabungan');
  await phone.screenshot('money-wallet');
  expect(await phone.accessFaults()).toEqual([]);
  await phone.setNetwork('offline');
  await phone.see('Transaksi tidak dapat dilakukan selama luring.', 'Rp30.000');
  expect(await disabled()).toEqual([true, true, true]);
});

test('acceptance check 8: five wrong PINs on Pay lock PIN actions for 30 minutes', async () => {
  const { school, mother } = await servedMoneySchool();
  const phone = await openPhone(school, { user: mother, language: 'en', path: 'wallet/savings' });
  await phone.tap('Deposit');
  await phone.fill({ Amount: '50000' });
  await phone.screenshot('money-deposit');
  await phone.tap('Continue', 'Pay Rp50.000');
  for (const left of [4, 3, 2, 1]) {
    await phone.enterPin('000000');
    await phone.see(`Wrong PIN. Attempts left: ${left}.`);
  }
  for (const pin of ['000000', '123456']) {
    const [reply] = await Promise.all([phone.page.waitForResponse(/pin\/check/), phone.enterPin(pin)]);
    expect(reply.status()).toBe(423);
    await phone.see(/locked for 30 minutes.*10:30\sWIB/);
  }
  expect((await mother.listPayments()).items).toEqual([]);

  school.clock.advance(30 * MINUTE_MS);
  await phone.enterPin();
  await phone.see('Savings deposit', 'Pending');
  await phone.tap('Cancel the payment', 'Yes, cancel');
  await phone.see('Cancelled');
});

test('a transfer whose answer was lost is retried, after a restart too, and moves the money once', async () => {
  const { school, mother, savings, deposit, balances } = await servedMoneySchool();
  await deposit(savings, 100_000);
  const phone = await openPhone(school, { user: mother, language: 'en', path: 'wallet', width: 320 });
  await phone.loseNextReply(/transfers$/);
  await phone.tap('Transfer to student');
  await phone.fill({ Amount: '25.000' });
  await phone.tap('Continue');
  await phone.enterPin();
  await phone.see(/will not be counted twice/);
  await phone.screenshot('money-unanswered');
  await phone.enterPin();
  await phone.see(/was not recorded twice/);
  expect(await balances()).toEqual([25_000, 75_000]);

  const transfer = async () => {
    await phone.tap('Transfer to student');
    await phone.fill({ Amount: '25.000' });
    await phone.tap('Continue');
    await phone.enterPin();
  };
  await phone.loseNextReply(/transfers$/);
  await transfer();
  await phone.see(/will not be counted twice/);
  await phone.open('wallet');
  await transfer();
  await phone.see(/was not recorded twice/);
  expect(await balances()).toEqual([50_000, 50_000]);
});

test('an unverified guardian is told why paying is locked, and is led to verification', async () => {
  const { school, student, addPayer } = await servedMoneySchool();
  const user = await addPayer({ children: [student], identityStatus: 'none' });
  const phone = await openPhone(school, { user, path: 'bills', width: 320 });
  await phone.tap('Pilih semua');
  await phone.screenshot('money-unverified');
  await phone.tap('Bayar');
  expect(await phone.control('Bayar Rp950.000').isDisabled()).toBe(true);
  await phone.see(/Verifikasi identitas Anda dahulu/);
  await phone.tap('Verifikasi identitas');
  await phone.page.waitForURL(/identity/);
});

test('a father finds the mother’s pending deposit in the wallet, sees where to send it, and cancels it', async () => {
  const { school, student, mother, finance, admin, pocket, pay, deposit, addPayer, entriesOf } =
    await servedMoneySchool();
  await admin.setPaymentDestination({
    method: 'bank_transfer',
    provider: 'BSI',
    accountNumber: '007 123',
    accountName: 'Yayasan',
  });
  await deposit(pocket, 30_000);
  const { id } = await mother.requestWithdrawal({ accountId: pocket.id, amount: 20_000 });
  await finance.approveWithdrawal({ id });
  await finance.payWithdrawal({ id });
  await finance.reverseTransaction({ id: (await entriesOf(pocket))[0].id, reason: 'Salah santri' });

  const phone = await openPhone(school, {
    user: await addPayer({ children: [student] }),
    path: 'wallet',
    width: 320,
  });
  await phone.tap('Permintaan penarikan');
  await phone.see('Dikoreksi');
  await phone.screenshot('money-reversed-payout');
  await phone.tap('Kembali');
  // The checkout's address is the server as its payer reached it.
  const { headers } = await mother.pinned();
  await pay(topupOrder(pocket, 70_000), mother, {
    headers: { ...headers, host: new URL(school.address).host },
  });
  await phone.see('Pembayaran yang belum selesai');
  await phone.screenshot('money-pending-deposit');
  await phone.tap(/Rp70\.000/);
  const [checkout] = await Promise.all([phone.page.waitForEvent('popup'), phone.tap('Buka halaman bayar')]);
  await checkout.getByText('007 123').waitFor();
  await checkout.close();
  await phone.screenshot('money-spouse-payment');
  await phone.tap('Batalkan pembayaran', 'Ya, batalkan');
  await phone.see('Dibatalkan');

  await phone.tap('Kembali', 'Setor');
  await phone.fill({ Jumlah: '50000' });
  await phone.tap('Lanjut');
  await phone.see('Transfer bank');
  expect(await phone.text('Dompet digital').count()).toBe(0);
  await phone.screenshot('money-bank-only');
});
