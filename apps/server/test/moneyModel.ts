/**
 * The money rules for one student, with no database and no concurrency. Each rule changes the state and
 * returns nothing, or returns the code that it refuses with.
 */
const isOpen = ({ status }) => status === 'pending';
const isWaiting = ({ status }) => status === 'requested' || status === 'approved';
const sum = (items) => items.reduce((total, { amount }) => total + amount, 0);
const paidToday = (state) =>
  sum(Object.values(state.requests).filter(({ paidOn }) => paidOn === state.today));

function end(state, id, status) {
  state.payments[id].status = status;
  for (const bill of Object.values(state.bills))
    if (bill.paymentId === id) Object.assign(bill, { status: 'unpaid', paymentId: null });
}

function start(state, id, { amount, billIds = [], type = '' }) {
  state.payments[id] = {
    status: 'pending',
    amount,
    billIds: [...billIds].sort(),
    type,
    refund: 0,
    isRefunded: false,
  };
  state.deadlines[id] = state.hour + 24;
}

function debitRefusal(account, amount) {
  if (account.isFrozen) return 'account_frozen';
  if (amount > account.balance) return 'exceeds_balance';
}

export const rules = {
  pay(state, order, id) {
    const bills = (order.billIds ?? []).map((billId) => state.bills[billId]);
    if (bills.some(({ status }) => status !== 'unpaid')) return 'bill_not_payable';
    if (state.accounts[order.type]?.isFrozen) return 'account_frozen';
    start(state, id, order);
    for (const bill of bills) Object.assign(bill, { status: 'pending', paymentId: id });
  },

  cash(state, order, id) {
    if (order.billIds?.some((billId) => ['paid', 'void'].includes(state.bills[billId].status)))
      return 'bill_not_payable';
    if (state.accounts[order.type]?.isFrozen) return 'account_frozen';
    start(state, id, order);
    rules.confirm(state, { id });
  },

  confirm(state, { id }) {
    const payment = state.payments[id];
    if (['paid', 'reversed'].includes(payment.status)) return 'wrong_status';
    payment.status = 'paid';
    for (const bill of payment.billIds.map((billId) => state.bills[billId])) {
      if (isOpen(bill) && bill.paymentId !== id) end(state, bill.paymentId, 'cancelled');
      if (['paid', 'void'].includes(bill.status)) payment.refund += bill.amount;
      else Object.assign(bill, { status: 'paid', paymentId: id });
    }
    const account = state.accounts[payment.type];
    if (account?.isFrozen) payment.refund = payment.amount;
    else if (account) account.balance += payment.amount;
  },

  event(state, { id, outcome }) {
    if (outcome === 'paid') rules.confirm(state, { id });
    else if (isOpen(state.payments[id])) end(state, id, outcome);
  },

  cancel(state, { id }) {
    if (!['pending', 'cancelled'].includes(state.payments[id].status)) return 'wrong_status';
    end(state, id, 'cancelled');
  },

  reverse(state, { id }) {
    const payment = state.payments[id];
    if (payment.status !== 'paid') return 'wrong_status';
    if (payment.isRefunded) return 'already_refunded';
    if (payment.type && !payment.refund) {
      const refusal = rules.spend(state, payment);
      if (refusal) return refusal;
    }
    payment.refund = 0;
    end(state, id, 'reversed');
  },

  refund(state, { id }) {
    const payment = state.payments[id];
    if (!payment.refund || payment.isRefunded) return 'wrong_status';
    payment.isRefunded = true;
  },

  voidBill(state, { id }) {
    if (state.bills[id].status !== 'unpaid') return 'wrong_status';
    state.bills[id].status = 'void';
  },

  voidMonth(state, { id }) {
    const bill = state.bills[id];
    if (isOpen(bill)) end(state, bill.paymentId, 'cancelled');
    if (bill.status === 'unpaid') bill.status = 'void';
  },

  spend({ accounts }, { amount, type = 'pocket' }) {
    const refusal = debitRefusal(accounts[type], amount);
    if (!refusal) accounts[type].balance -= amount;
    return refusal;
  },

  transfer({ accounts: { pocket, savings } }, { amount }) {
    const refusal = debitRefusal(savings, amount) ?? debitRefusal(pocket, 0);
    if (refusal) return refusal;
    savings.balance -= amount;
    pocket.balance += amount;
  },

  freeze(state, { type }) {
    if (state.accounts[type].isFrozen) return 'account_frozen';
    state.accounts[type].isFrozen = true;
    for (const [id, payment] of Object.entries(state.payments))
      if (isOpen(payment) && payment.type === type) end(state, id, 'cancelled');
  },

  activate({ accounts }, { type }) {
    accounts[type].isFrozen = false;
  },

  ask(state, { amount }, id) {
    const claimed = amount + sum(Object.values(state.requests).filter(isWaiting));
    const refusal = debitRefusal(state.accounts.pocket, claimed);
    if (refusal) return refusal;
    if (claimed + paidToday(state) > 50_000) return 'exceeds_daily_limit';
    state.requests[id] = { status: 'requested', amount, paidOn: null };
  },

  approve({ requests, accounts }, { id }) {
    if (requests[id].status !== 'requested') return 'wrong_status';
    if (accounts.pocket.isFrozen) return 'account_frozen';
    requests[id].status = 'approved';
  },

  reject({ requests }, { id }) {
    if (!isWaiting(requests[id])) return 'wrong_status';
    requests[id].status = 'rejected';
  },

  payOut(state, { id }) {
    const request = state.requests[id];
    const refusal = request.status === 'approved' ? rules.spend(state, request) : 'wrong_status';
    if (!refusal) Object.assign(request, { status: 'paid', paidOn: state.today });
    return refusal;
  },
};

export function passHours(state, hours, today) {
  Object.assign(state, { hour: state.hour + hours, today });
  for (const [id, payment] of Object.entries(state.payments))
    if (isOpen(payment) && state.deadlines[id] <= state.hour) end(state, id, 'expired');
}
