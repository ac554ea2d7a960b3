import {
  formatRupiah,
  type InputOf,
  instantAt,
  openWithdrawalStatuses,
  type Student,
  totalOf,
  withdrawalMoves,
  type WithdrawalStep,
} from '@pesantren/contract';
import { announceStudents } from '../../../access/announce';
import type { Caller } from '../../../access/caller';
import { readersOf } from '../../../access/readers';
import { requireStudent } from '../../../access/students';
import { audit } from '../../../platform/audit';
import type { Row } from '../../../platform/db/tables';
import { found, Refusal } from '../../../platform/errors';
import { newId } from '../../../platform/ids';
import type { Transaction } from '../../../platform/transaction';
import { sendNotice } from '../../notices/send';
import { requireDeskStudent } from '../guard';
import { type AccountRow, lockAccount, requireActiveAccount, requirePocket } from './accounts';
import { appendEntry } from './ledger';

type WithdrawalRow = Row<'withdrawRequests'>;

/** What an account's requests have claimed: the open ones of any day, and those paid out today. */
async function claimsOn({ db, today, school }: Transaction, accountId: string) {
  const requests = await db
    .selectFrom('withdrawRequests')
    .select(['amount', 'status'])
    .where('accountId', '=', accountId)
    .where((eb) =>
      eb('status', 'in', openWithdrawalStatuses).or(
        'paidAt',
        '>=',
        instantAt(today, '00:00', school.timeZone),
      ),
    )
    .execute();
  const paidToday = totalOf(requests.filter(({ status }) => status === 'paid'));
  return { paidToday, open: totalOf(requests) - paidToday };
}

function requireWithin(amount: number, room: number, code: 'exceeds_balance' | 'exceeds_daily_limit'): void {
  if (amount > room) throw new Refusal(code, { available: Math.max(0, room) });
}

async function recordWithdrawal(
  tx: Transaction,
  { studentId }: AccountRow,
  { id, status, amount }: WithdrawalRow,
) {
  await audit(tx, { action: `withdrawal.${status}`, studentId, recordId: id, detail: { amount } });
  await announceStudents(tx, 'accounts', [studentId]);
}

export async function requestWithdrawal(
  tx: Transaction,
  caller: Caller,
  { accountId, amount }: InputOf<'requestWithdrawal'>,
): Promise<WithdrawalRow> {
  const account = await lockAccount(tx, accountId);
  await requireStudent({ ...tx, caller }, account.studentId, 'requestWithdrawal');
  requireActiveAccount(account);
  requirePocket(account);
  const { open, paidToday } = await claimsOn(tx, accountId);
  requireWithin(amount, account.balance - open, 'exceeds_balance');
  requireWithin(amount, account.dailyWithdrawLimit - open - paidToday, 'exceeds_daily_limit');

  const request: WithdrawalRow = {
    id: newId(),
    accountId,
    amount,
    status: 'requested',
    requestedBy: caller.id,
    decisionNote: '',
    createdAt: tx.now,
    paidAt: null,
  };
  await tx.db.insertInto('withdrawRequests').values(request).execute();
  await recordWithdrawal(tx, account, request);
  return request;
}

/** The family cancels; every other step is the desk's. */
export async function moveWithdrawal(
  tx: Transaction,
  caller: Caller,
  id: string,
  status: WithdrawalStep,
  decisionNote = '',
): Promise<void> {
  const stored = tx.db.selectFrom('withdrawRequests').selectAll().where('id', '=', id);
  const account = await lockAccount(tx, found(await stored.executeTakeFirst()).accountId);
  const student =
    status === 'cancelled'
      ? await requireStudent({ ...tx, caller }, account.studentId, 'requestWithdrawal')
      : await requireDeskStudent({ ...tx, caller }, account.studentId, 'accounts');
  const request = await stored.executeTakeFirstOrThrow();
  if (status !== 'cancelled' && request.requestedBy === caller.id) throw new Refusal('own_money');
  if (!withdrawalMoves[status].includes(request.status))
    throw new Refusal('wrong_status', { status: request.status });

  const { amount } = request;
  if (status === 'approved') requireActiveAccount(account);
  if (status === 'paid') {
    await appendEntry(tx, account.id, { kind: 'withdraw', amount, moveId: id });
    // The limit may have been lowered since the request.
    const { paidToday } = await claimsOn(tx, account.id);
    requireWithin(amount, account.dailyWithdrawLimit - paidToday, 'exceeds_daily_limit');
  }
  await tx.db
    .updateTable('withdrawRequests')
    .set({ status, decisionNote, paidAt: status === 'paid' ? tx.now : null })
    .where('id', '=', id)
    .execute();
  await recordWithdrawal(tx, account, { ...request, status });
  if (status === 'approved' || status === 'rejected') await tellRequester(tx, student, request);
}

async function tellRequester(tx: Transaction, student: Student, { requestedBy, amount }: WithdrawalRow) {
  const readers = await readersOf(tx, [student.id], 'accounts');
  await sendNotice(
    tx,
    readers(student.id).filter((id) => id === requestedBy),
    {
      kind: 'withdrawal_decided',
      path: `withdrawals/${student.id}`,
      subject: formatRupiah(amount),
      about: { student, permission: 'accounts' },
    },
  );
}

export async function cancelOpenWithdrawals(tx: Transaction, account: AccountRow): Promise<void> {
  const cancelled = await tx.db
    .updateTable('withdrawRequests')
    .set({ status: 'cancelled' })
    .where('accountId', '=', account.id)
    .where('status', 'in', openWithdrawalStatuses)
    .returningAll()
    .execute();
  for (const request of cancelled) await recordWithdrawal(tx, account, request);
}

/** A reversed payout never happened, so it stops counting against the day's limit. */
export async function annulPayout({ db }: Transaction, id: string, decisionNote: string): Promise<void> {
  await db
    .updateTable('withdrawRequests')
    .set({ status: 'rejected', decisionNote, paidAt: null })
    .where('id', '=', id)
    .execute();
}
