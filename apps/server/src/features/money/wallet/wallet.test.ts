import { expect, test } from 'vitest';
import { outcomesOf, refusal } from '../../../../test';
import { billOrder, moneySchool, tally, topupOrder } from '../../../../test/money';

async function walletSchool(pocketBalance) {
  const context = await moneySchool();
  const { studentId, finance, pocket, deposit, addPayer } = context;
  await deposit(pocket, pocketBalance);
  const child = await addPayer({ studentId });
  return {
    ...context,
    child,
    ask: (amount) => child.requestWithdrawal({ accountId: pocket.id, amount }),
    payOut: ({ id }) => finance.approveWithdrawal({ id }).then(() => finance.payWithdrawal({ id })),
  };
}

test('asking for more than the balance is refused, and leaves no trace', async () => {
  const { studentId, child, pocket, ask, entriesOf } = await walletSchool(30_000);
  for (const amount of [40_000, 60_000])
    expect(await refusal(ask(amount))).toMatchObject({
      httpStatus: 422,
      code: 'exceeds_balance',
      available: 30_000,
    });
  expect((await child.listWithdrawals({ studentId })).items).toEqual([]);
  expect(await entriesOf(pocket)).toHaveLength(1);
});

test('a withdrawal is debited once, when the desk pays it out after approving', async () => {
  const { child, finance, pocket, ask, balances, entriesOf } = await walletSchool(30_000);
  const { id } = await ask(20_000);
  expect((await finance.listDeskWithdrawals({ search: 'fauzan' })).items).toMatchObject([
    { id, studentName: 'Ahmad Fauzan', balance: 30_000 },
  ]);
  expect((await refusal(finance.payWithdrawal({ id }))).code).toBe('wrong_status');
  await finance.approveWithdrawal({ id });
  expect((await child.listNotices()).items[0].kind).toBe('withdrawal_decided');
  expect(await balances()).toEqual([30_000, 0]);

  expect(await tally([finance.payWithdrawal({ id }), finance.payWithdrawal({ id })])).toEqual({
    ok: 1,
    wrong_status: 1,
  });
  expect((await entriesOf(pocket))[0]).toMatchObject({
    kind: 'withdraw',
    amount: 20_000,
    balanceAfter: 10_000,
  });
  expect((await refusal(child.cancelWithdrawal({ id }))).code).toBe('wrong_status');
  expect((await finance.listDeskWithdrawals()).items).toEqual([]);
});

test('the daily limit counts open requests and today’s payouts, by the school’s clock', async () => {
  const { school, child, finance, pocket, ask, payOut } = await walletSchool(500_000);
  await payOut(await ask(30_000));
  const open = await ask(15_000);
  expect(await refusal(ask(5_001))).toMatchObject({ code: 'exceeds_daily_limit', available: 5_000 });
  await finance.rejectWithdrawal({ id: open.id, reason: 'Besok saja' });
  await child.cancelWithdrawal({ id: (await ask(20_000)).id });

  school.clock.set('2027-01-20T23:59:00+07:00');
  expect((await refusal(ask(50_000))).available).toBe(20_000);
  school.clock.set('2027-01-21T00:00:00+07:00');
  const nextDay = await ask(50_000);
  await finance.setWithdrawLimit({ id: pocket.id, dailyWithdrawLimit: 10_000 });
  expect((await refusal(payOut(nextDay))).code).toBe('exceeds_daily_limit');
});

test('200 parallel withdrawals never take more than the balance', async () => {
  const { studentId, child, finance, pocket, ask, payOut, balances } = await walletSchool(50);
  expect(await outcomesOf(200, () => ask(1))).toEqual({ ok: 50, exceeds_balance: 150 });

  const { items } = await child.listWithdrawals({ studentId, limit: 100 });
  const spend = () => finance.recordSpend({ id: pocket.id, amount: 1, note: 'Kantin' });
  expect(await outcomesOf(70, (_, index) => (items[index] ? payOut(items[index]) : spend()))).toEqual({
    ok: 50,
    exceeds_balance: 20,
  });
  expect(await balances()).toEqual([0, 0]);
});

test('a transfer moves savings to pocket money, whole or not at all', async () => {
  const { studentId, mother, finance, pocket, savings, deposit, balances } = await walletSchool(1_000);
  await deposit(savings, 100_000);
  await mother.transferToPocket({ studentId, amount: 'Rp 60.000' });
  expect((await refusal(mother.transferToPocket({ studentId, amount: 40_001 }))).code).toBe(
    'exceeds_balance',
  );
  await finance.freezeAccount({ id: pocket.id, reason: 'Kartu hilang' });
  expect((await refusal(mother.transferToPocket({ studentId, amount: 1 }))).code).toBe('account_frozen');
  expect(await balances()).toEqual([61_000, 40_000]);
  expect((await refusal(mother.requestWithdrawal({ accountId: savings.id, amount: 1 }))).code).toBe(
    'pocket_money_only',
  );
});

test('a frozen account gives its reason and takes no transaction, while bills stay payable', async () => {
  const { finance, bills, pocket, ask, pay, deposit } = await walletSchool(30_000);
  const { id } = await ask(1_000);
  await finance.approveWithdrawal({ id });
  await finance.freezeAccount({ id: pocket.id, reason: 'Kartu hilang' });
  for (const call of [
    () => ask(1_000),
    () => pay(topupOrder(pocket, 1_000)),
    () => deposit(pocket, 1_000),
    () => finance.payWithdrawal({ id }),
    () => finance.recordSpend({ id: pocket.id, amount: 1_000, note: 'Kantin' }),
  ])
    expect(await refusal(call())).toMatchObject({ code: 'account_frozen', reason: 'Kartu hilang' });
  expect((await pay(billOrder(bills))).status).toBe('pending');
  await finance.activateAccount({ id: pocket.id });
  expect((await ask(1_000)).status).toBe('requested');
});

test('a mistake is undone once, by entries that say why', async () => {
  const { studentId, mother, finance, pocket, savings, ask, payOut, deposit, balances, entriesOf } =
    await walletSchool(60_000);
  const reverseLatest = async () =>
    finance.reverseTransaction({ id: (await entriesOf(pocket))[0].id, reason: 'Salah santri' });
  await deposit(savings, 9_000);
  const [firstDeposit] = await entriesOf(pocket);

  await finance.recordSpend({ id: pocket.id, amount: 5_000, note: 'Kantin' });
  expect((await refusal(finance.reverseTransaction({ id: firstDeposit.id, reason: 'Keliru' }))).code).toBe(
    'exceeds_balance',
  );
  await reverseLatest();
  expect((await entriesOf(pocket)).slice(0, 2)).toMatchObject([
    { kind: 'reversal_in', note: 'Salah santri', isReversed: false },
    { kind: 'spend', isReversed: true },
  ]);
  expect((await refusal(reverseLatest())).code).toBe('wrong_status');

  await mother.transferToPocket({ studentId, amount: 9_000 });
  await reverseLatest();
  await payOut(await ask(50_000));
  await reverseLatest();
  expect(await balances()).toEqual([60_000, 9_000]);
  await finance.rejectWithdrawal({ id: (await ask(50_000)).id, reason: 'Terlalu sering' });
  expect((await mother.listWithdrawals({ studentId })).items).toMatchObject([
    { status: 'rejected', isReversed: false },
    { status: 'rejected', isReversed: true },
  ]);

  await finance.reverseTransaction({ id: firstDeposit.id, reason: 'Keliru' });
  expect((await mother.getPayment({ id: firstDeposit.paymentId })).status).toBe('reversed');
  expect(await balances()).toEqual([0, 9_000]);
});

test('a leaver’s account is closed by paying out its whole balance', async () => {
  const { school, studentId, mother, finance, admin, pocket, ask, deposit } = await walletSchool(300_000);
  const close = (amount) => finance.closeAccount({ id: pocket.id, amount });
  await ask(1_000);
  expect((await refusal(close(300_000))).code).toBe('student_still_enrolled');
  await school.db.updateTable('students').set({ status: 'graduated' }).execute();
  expect((await refusal(close(200_000))).code).toBe('amount_mismatch');
  await close(300_000);
  expect((await mother.listAccounts({ studentId })).items[0]).toMatchObject({ status: 'closed', balance: 0 });
  expect((await finance.listDeskWithdrawals()).items).toEqual([]);
  expect((await admin.listAudit()).items.map(({ action }) => action)).toContain('withdrawal.cancelled');
  expect((await refusal(deposit(pocket, 1))).code).toBe('account_closed');
});

test('history pages in order, and another family finds nothing of the account', async () => {
  const { school, studentId, mother, pocket, ask, pay, deposit, addPayer } = await walletSchool(1);
  for (let count = 0; count < 11; count++) await deposit(pocket, 1);
  const query = { studentId, accountId: pocket.id, limit: 6 };
  const first = await mother.listTransactions(query);
  const second = await mother.listTransactions({ ...query, cursor: first.nextCursor });
  expect([...first.items, ...second.items].map((entry) => entry.balanceAfter)).toEqual([
    12, 11, 10, 9, 8, 7, 6, 5, 4, 3, 2, 1,
  ]);

  const other = await school.addStudent();
  const stranger = await addPayer({ children: [other] });
  const { id } = await ask(1);
  expect(
    await tally([
      stranger.listTransactions({ ...query, studentId: other.id }),
      stranger.requestWithdrawal({ accountId: pocket.id, amount: 1 }),
      stranger.cancelWithdrawal({ id }),
      pay(topupOrder(pocket, 1), stranger),
    ]),
  ).toEqual({ not_found: 4 });
});

test('an admin who asks for a withdrawal can neither approve it nor pay it out', async () => {
  const { finance, pocket, addPayer } = await walletSchool(30_000);
  const admin = await addPayer({ roles: ['admin'] });
  const { id } = await admin.requestWithdrawal({ accountId: pocket.id, amount: 30_000 });
  expect((await refusal(admin.approveWithdrawal({ id }))).code).toBe('own_money');
  await finance.approveWithdrawal({ id });
  expect((await refusal(admin.payWithdrawal({ id }))).code).toBe('own_money');
});
