import { isEnrolled, type Student, type WithdrawalStep } from '@pesantren/contract';
import type { Caller } from '../../../access/caller';
import type { Call, Handlers } from '../../../access/handlers';
import { found, Refusal } from '../../../platform/errors';
import type { Work } from '../../../platform/work';
import { onceWithPin, requireDeskStudent } from '../guard';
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

const onPayment = (call: DeskCall, act: (work: Work, payment: PaymentRow) => Promise<void>) =>
  onceWithPin(call, async (work) => {
    const { caller, input } = call;
    const payment = await lockPayment(work, input.id);
    await requireOthersPayment(work, caller, payment);
    await act(work, payment);
  });

// No feature flag is checked: money that is on its way must still be settled after its feature is turned off.
async function requireOthersPayment(work: Work, caller: Caller, { userId, studentId }: PaymentRow) {
  if (userId === caller.id) throw new Refusal('own_money');
  if (studentId) await requireDeskStudent({ ...work, caller }, studentId, 'directory');
}

const onAccount = (
  call: DeskCall,
  act: (work: Work, account: AccountRow, student: Student) => Promise<void>,
) =>
  onceWithPin(call, async (work) => {
    const account = await lockAccount(work, call.input.id);
    await act(
      work,
      account,
      await requireDeskStudent({ ...work, caller: call.caller }, account.studentId, 'accounts'),
    );
  });

const onWithdrawal = (step: WithdrawalStep) => (call: DeskCall & { input: { reason?: string } }) =>
  onceWithPin(call, (work) => moveWithdrawal(work, call.caller, call.input.id, step, call.input.reason));

export const deskActionHandlers = {
  async recordCash(call) {
    const { id } = await onceWithPin(call, async (work) => {
      const payment = await startPayment(work, call.caller, { ...call.input, method: 'cash' });
      await settlePayment(work, payment);
      return { id: payment.id };
    });
    return readPayment(call, id);
  },

  confirmPayment: (call) => onPayment(call, settlePayment),
  failPayment: (call) =>
    onPayment(call, (work, payment) => endCheckout(work, payment, 'failed', call.input.reason)),
  reversePayment: (call) =>
    onPayment(call, (work, payment) => reversePayment(work, payment, call.input.reason)),
  markRefunded: (call) => onPayment(call, markRefunded),

  approveWithdrawal: onWithdrawal('approved'),
  rejectWithdrawal: onWithdrawal('rejected'),
  payWithdrawal: onWithdrawal('paid'),

  recordSpend: (call) =>
    onAccount(call, (work, account) => {
      requirePocket(account);
      return appendEntry(work, account.id, {
        kind: 'spend',
        amount: call.input.amount,
        note: call.input.note,
      });
    }),

  freezeAccount: (call) =>
    onAccount(call, (work, account) => {
      requireActiveAccount(account);
      return changeAccount(work, account, { status: 'frozen', frozenReason: call.input.reason });
    }),

  activateAccount: (call) =>
    onAccount(call, (work, account) => changeAccount(work, account, { status: 'active', frozenReason: '' })),

  closeAccount: (call) =>
    onAccount(call, async (work, account, student) => {
      const { amount } = call.input;
      if (isEnrolled(student)) throw new Refusal('student_still_enrolled');
      requireActiveAccount(account);
      // The clerk hands over the sum on their screen, which a late deposit may have outdated.
      if (amount !== account.balance) throw new Refusal('amount_mismatch', { due: account.balance });
      if (amount) await appendEntry(work, account.id, { kind: 'withdraw', amount });
      await cancelOpenWithdrawals(work, account);
      await changeAccount(work, account, { status: 'closed' });
    }),

  setWithdrawLimit: (call) =>
    onAccount(call, (work, account) => {
      requirePocket(account);
      return changeAccount(work, account, { dailyWithdrawLimit: call.input.dailyWithdrawLimit });
    }),

  reverseTransaction: (call) =>
    onceWithPin(call, async (work) => {
      const { caller, input } = call;
      const entry = found(
        await work.db.selectFrom('transactions').selectAll().where('id', '=', input.id).executeTakeFirst(),
      );
      const { studentId } = await lockAccount(work, entry.accountId);
      await requireDeskStudent({ ...work, caller }, studentId, 'accounts');
      if (entry.paymentId) {
        const payment = await lockPayment(work, entry.paymentId);
        await requireOthersPayment(work, caller, payment);
        return reversePayment(work, payment, input.reason);
      }
      await reverseMove(work, entry.moveId, input.reason);
      if (entry.kind === 'withdraw') await annulPayout(work, entry.moveId, input.reason);
    }),
} satisfies Partial<Handlers>;
