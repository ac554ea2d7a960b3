import { HOUR_MS, schoolDate, shiftMonth } from '@pesantren/contract';
import { isDeepStrictEqual } from 'node:util';
import { expect } from 'vitest';
import { seededRandom } from '../src/demo/random';
import { expirePayments } from '../src/features/money/payments/status';
import { billOrder, moneySchool } from './money';
import { passHours, rules } from './moneyModel';

const STUDENTS = 5;
const PARALLEL_PER_STUDENT = 4;
const dayOf = (instant) => instant && schoolDate(instant, 'Asia/Jakarta');

/** One student's money as the database has it, in the model's shape. */
async function observe(db, studentId) {
  const rowsOf = (table) =>
    db.selectFrom(table).selectAll().where('studentId', '=', studentId).orderBy('id').execute();
  const [accounts, bills, payments] = await Promise.all(['accounts', 'bills', 'payments'].map(rowsOf));
  const having = (table, column, rows) =>
    db
      .selectFrom(table)
      .selectAll()
      .where(
        column,
        'in',
        rows.map(({ id }) => id),
      )
      .execute();
  const lines = await having('paymentBills', 'billId', bills);
  const keyed = (rows, view, key = 'id') => Object.fromEntries(rows.map((row) => [row[key], view(row)]));
  return {
    accounts: keyed(
      accounts,
      ({ id, balance, status }) => ({ id, balance, isFrozen: status === 'frozen' }),
      'type',
    ),
    bills: keyed(bills, ({ status, period, amount, paymentId }) => ({ status, period, amount, paymentId })),
    requests: keyed(
      await having('withdrawRequests', 'accountId', accounts),
      ({ status, amount, paidAt }) => ({ status, amount, paidOn: dayOf(paidAt) }),
    ),
    payments: keyed(payments, ({ id, status, amount, variant, refundAmount, refundedAt }) => ({
      status,
      amount,
      billIds: lines
        .filter(({ paymentId }) => paymentId === id)
        .map(({ billId }) => billId)
        .sort(),
      type: variant,
      refund: refundAmount,
      isRefunded: refundedAt !== null,
    })),
  };
}

/** A random operation as [the model's rule, its arguments, the real call]. It favours recent rows, so that operations collide. */
function drawOperation(
  { finance, admin, pay, gatewaySays },
  { studentId, className, guardians, state, checkouts },
  random,
) {
  const recent = (rows) => random.pick([...Object.keys(rows).slice(-4), undefined]);
  const guardian = random.pick(guardians);
  const amount = random.between(1, 30_000);
  const type = random.pick(['pocket', 'savings']);
  const accountId = state.accounts[type].id;
  const pocketId = state.accounts.pocket.id;
  const billIds = [...new Set([recent(state.bills), recent(state.bills)])].filter(Boolean);
  const forBills = billIds.length > 0 && random.chance(0.5);
  const order = forBills
    ? billOrder(billIds.map((id) => ({ ...state.bills[id], id })))
    : { purpose: 'topup', amount: amount * 2, targetId: accountId };
  const modelOrder = forBills ? order : { ...order, type };
  const checkout = checkouts[recent(checkouts)];
  const payment = { id: recent(state.payments) };
  const refund = { id: Object.keys(state.payments).findLast((id) => state.payments[id].refund) };
  const request = { id: recent(state.requests) };
  const outcome = random.pick(['paid', 'paid', 'failed', 'expired']);
  const reason = 'Simulasi';

  async function tapPay(taps) {
    const options = await guardian.pinned();
    const replies = await Promise.allSettled(
      Array.from({ length: taps }, () => pay(order, guardian, options)),
    );
    const made = replies.find(({ value }) => value)?.value;
    if (!made) throw replies[0].reason;
    // One that was cancelled before its checkout opened is unknown to the gateway.
    if (made.providerRef) checkouts[made.id] = made;
    return made;
  }

  const taps = random.between(1, 2);
  const weighted = [
    [6, 'pay', modelOrder, () => tapPay(taps)],
    [2, 'cash', modelOrder, () => finance.recordCash(order)],
    [checkout && 7, 'event', { id: checkout?.id, outcome }, () => gatewaySays(outcome, checkout)],
    [checkout && 1, 'cancel', checkout, () => guardian.cancelPayment({ id: checkout.id })],
    [payment.id && 1, 'confirm', payment, () => finance.confirmPayment(payment)],
    [payment.id && 2, 'reverse', payment, () => finance.reversePayment({ ...payment, reason })],
    [refund.id && 2, 'refund', refund, () => finance.markRefunded(refund)],
    [billIds[0] && 1, 'voidBill', { id: billIds[0] }, () => admin.voidBill({ studentId, id: billIds[0] })],
    [
      billIds[0] && 1,
      'voidMonth',
      { id: billIds[0] },
      () => admin.voidMonthBills({ period: state.bills[billIds[0]].period, class: className }),
    ],
    [2, 'spend', { amount }, () => finance.recordSpend({ id: pocketId, amount, note: reason })],
    [2, 'transfer', { amount }, () => guardian.transferToPocket({ studentId, amount })],
    [1, 'freeze', { type }, () => finance.freezeAccount({ id: accountId, reason })],
    [
      state.accounts[type].isFrozen && 8,
      'activate',
      { type },
      () => finance.activateAccount({ id: accountId }),
    ],
    [3, 'ask', { amount }, () => guardian.requestWithdrawal({ accountId: pocketId, amount })],
    [request.id && 3, 'approve', request, () => finance.approveWithdrawal(request)],
    [request.id && 1, 'reject', request, () => finance.rejectWithdrawal({ ...request, reason })],
    [request.id && 3, 'payOut', request, () => finance.payWithdrawal(request)],
  ];
  return random.pick(weighted.flatMap(([weight, ...operation]) => Array(weight || 0).fill(operation)));
}

/** The model's state after some order of these results that gives the same answers and the observed rows. */
function explain(state, results, observed) {
  if (!results.length) return isDeepStrictEqual({ ...state, ...observed }, state) ? state : undefined;
  for (const result of results) {
    const next = structuredClone(state);
    if (rules[result.rule](next, result.args, result.id) !== result.refusal) continue;
    const final = explain(
      next,
      results.filter((other) => other !== result),
      observed,
    );
    if (final) return final;
  }
}

/**
 * Fires colliding operations at the real server, round by round. Whatever the interleaving, each round must
 * equal the model run in some order. Returns how often each rule ended in each outcome.
 */
export async function simulateMoney({ seed, operations }) {
  const context = await moneySchool();
  const { school, admin, addPayer } = context;
  const random = seededRandom(seed);
  const families = [];
  while (families.length < STUDENTS) {
    const student = await school.addStudent({ class: `IX-${families.length + 1}` });
    const guardians = [await addPayer({ children: [student] }), await addPayer({ children: [student] })];
    await admin.listAccounts({ studentId: student.id });
    families.push({
      studentId: student.id,
      className: student.class,
      guardians,
      checkouts: {},
      state: { hour: 0, today: dayOf(school.clock.now()), deadlines: {} },
    });
  }

  const seen = {};
  async function playRound(family) {
    const drawn = Array.from({ length: PARALLEL_PER_STUDENT }, () => drawOperation(context, family, random));
    const results = await Promise.all(
      drawn.map(([rule, args, call]) =>
        call().then(
          (reply) => ({ rule, args, id: reply?.id }),
          (error) => ({ rule, args, refusal: error.code ?? error.message }),
        ),
      ),
    );
    const observed = await observe(school.db, family.studentId);
    const explained = explain(family.state, results, observed);
    if (!explained)
      expect.fail(
        `Seed ${seed}: no order explains ${JSON.stringify({ results, before: family.state, observed })}`,
      );
    family.state = explained;
    for (const { rule, refusal = 'ok' } of results)
      seen[`${rule} ${refusal}`] = (seen[`${rule} ${refusal}`] ?? 0) + 1;
  }

  for (let round = 0; round * STUDENTS * PARALLEL_PER_STUDENT < operations; round++) {
    if (round % 3 === 0) {
      const period = shiftMonth('2027-02', round / 3);
      await admin.generateBills({
        period,
        amount: random.between(100_000, 900_000),
        dueDate: `${period}-10`,
      });
      for (const { state, studentId } of families) {
        const observed = await observe(school.db, studentId);
        Object.assign(state, { ...observed, ...state, bills: { ...observed.bills, ...state.bills } });
      }
    }
    await Promise.all(families.map(playRound));

    const hours = random.pick([0, 0, 1, 5, 20]);
    school.clock.advance(hours * HOUR_MS);
    await expirePayments(school.services);
    for (const { state } of families) passHours(state, hours, dayOf(school.clock.now()));
  }
  return seen;
}
