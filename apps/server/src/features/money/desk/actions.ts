import { isEnrolled, type Student, type WithdrawalStep } from '@pesantren/contract';
import type { Caller } from '../../../access/caller';
import type { Call, Handlers } from '../../../access/handlers';
import { found, Refusal } from '../../../platform/errors';
import type { Transaction } from '../../../platform/transaction';
import { requireDeskStudent, writeWithPin } from '../guard';
import { startPayment } from '../payments/create';
import { readPayment } from '../payments/queries';
import { markRefunded, reversePayment, settlePayment } from '../payments/settle';
import { endCheckout, lockPayment } from '../payments/status';
import type { PaymentRow } from '../purpose';
import {
  type AccountRow,
  changeAccount,
  lockAccount,
  requireActiveAccount,
  requirePocket,
} from '../wallet/accounts';
import { appendEntry, reverseMove } from '../wallet/ledger';
import { annulPayout, cancelOpenWithdrawals, moveWithdrawal } from '../wallet/withdrawals';

type DeskCall = Call<'confirmPayment'>;

const onPayment = (call: DeskCall, act: (tx: Transaction, payment: PaymentRow) => Promise<void>) =>
  writeWithPin(call, async (tx) => {
    const { caller, input } = call;
    const payment = await lockPayment(tx, input.id);
    await requireOthersPayment(tx, caller, payment);
    await act(tx, payment);
  });

// No feature flag is checked: money that is on its way must still be settled after its feature is turned off.
async function requireOthersPayment(tx: Transaction, caller: Caller, { userId, studentId }: PaymentRow) {
  if (userId === caller.id) throw new Refusal('own_money');
  if (studentId) await requireDeskStudent({ ...tx, caller }, studentId, 'directory');
}

const onAccount = (
  call: DeskCall,
  act: (tx: Transaction, account: AccountRow, student: Student) => Promise<void>,
) =>
  writeWithPin(call, async (tx) => {
    const account = await lockAccount(tx, call.input.id);
    await act(
      tx,
      account,
      await requireDeskStudent({ ...tx, caller: call.caller }, account.studentId, 'accounts'),
    );
  });

const onWithdrawal = (step: WithdrawalStep) => (call: DeskCall & { input: { reason?: string } }) =>
  writeWithPin(call, (tx) => moveWithdrawal(tx, call.caller, call.input.id, step, call.input.reason));

export const deskActionHandlers = {
  async recordCash(call) {
    const { id } = await writeWithPin(call, async (tx) => {
      const payment = await startPayment(tx, call.services.paymentPurposes, call.caller, {
        ...call.input,
        method: 'cash',
      });
      await settlePayment(tx, call.services.paymentPurposes, payment);
      return { id: payment.id };
    });
    return readPayment(call, id);
  },

  confirmPayment: (call) =>
    onPayment(call, (tx, payment) => settlePayment(tx, call.services.paymentPurposes, payment)),
  failPayment: (call) =>
    onPayment(call, (tx, payment) => endCheckout(tx, payment, 'failed', call.input.reason)),
  reversePayment: (call) =>
    onPayment(call, (tx, payment) =>
      reversePayment(tx, call.services.paymentPurposes, payment, call.input.reason),
    ),
  markRefunded: (call) => onPayment(call, markRefunded),

  approveWithdrawal: onWithdrawal('approved'),
  rejectWithdrawal: onWithdrawal('rejected'),
  payWithdrawal: onWithdrawal('paid'),

  recordSpend: (call) =>
    onAccount(call, (tx, account) => {
      requirePocket(account);
      return appendEntry(tx, account.id, {
        kind: 'spend',
        amount: call.input.amount,
        note: call.input.note,
      });
    }),

  freezeAccount: (call) =>
    onAccount(call, (tx, account) => {
      requireActiveAccount(account);
      return changeAccount(tx, account, { status: 'frozen', frozenReason: call.input.reason });
    }),

  activateAccount: (call) =>
    onAccount(call, (tx, account) => changeAccount(tx, account, { status: 'active', frozenReason: '' })),

  closeAccount: (call) =>
    onAccount(call, async (tx, account, student) => {
      const { amount } = call.input;
      if (isEnrolled(student)) throw new Refusal('student_still_enrolled');
      requireActiveAccount(account);
      // The clerk hands over the sum on their screen, which a late deposit may have outdated.
      if (amount !== account.balance) throw new Refusal('amount_mismatch', { due: account.balance });
      if (amount) await appendEntry(tx, account.id, { kind: 'withdraw', amount });
      await cancelOpenWithdrawals(tx, account);
      await changeAccount(tx, account, { status: 'closed' });
    }),

  setWithdrawLimit: (call) =>
    onAccount(call, (tx, account) => {
      requirePocket(account);
      return changeAccount(tx, account, { dailyWithdrawLimit: call.input.dailyWithdrawLimit });
    }),

  reverseTransaction: (call) =>
    writeWithPin(call, async (tx) => {
      const { caller, input } = call;
      const entry = found(
        await tx.db.selectFrom('transactions').selectAll().where('id', '=', input.id).executeTakeFirst(),
      );
      const { studentId } = await lockAccount(tx, entry.accountId);
      await requireDeskStudent({ ...tx, caller }, studentId, 'accounts');
      if (entry.paymentId) {
        const payment = await lockPayment(tx, entry.paymentId);
        await requireOthersPayment(tx, caller, payment);
        return reversePayment(tx, call.services.paymentPurposes, payment, input.reason);
      }
      await reverseMove(tx, entry.moveId, input.reason);
      if (entry.kind === 'withdraw') await annulPayout(tx, entry.moveId, input.reason);
    }),
} satisfies Partial<Handlers>;
