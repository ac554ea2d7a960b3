import { signedAmount } from '@pesantren/contract';
import { announceStudents } from '../../../access/announce';
import { audit } from '../../../platform/audit';
import type { Row } from '../../../platform/db/tables';
import { Refusal } from '../../../platform/errors';
import { newId } from '../../../platform/ids';
import type { Transaction } from '../../../platform/transaction';
import { type AccountRow, accountsOf, lockAccount, requireActiveAccount } from './accounts';

type EntryRow = Row<'transactions'>;

export type EntryDraft = Pick<EntryRow, 'kind' | 'amount'> &
  Partial<Pick<EntryRow, 'moveId' | 'paymentId' | 'reversesId' | 'note'>>;

const POSITION_DIGITS = 9;

/** The entry that would come next in an account, and the account's totals after it. */
export function nextEntry(account: AccountRow, draft: EntryDraft, createdAt: string) {
  requireActiveAccount(account);
  const totals = { balance: account.balance + signedAmount(draft), entryCount: account.entryCount + 1 };
  if (totals.balance < 0) throw new Refusal('exceeds_balance', { available: account.balance });
  const id = newId();
  const entry: EntryRow = {
    id,
    accountId: account.id,
    position: String(totals.entryCount).padStart(POSITION_DIGITS, '0'),
    balanceAfter: totals.balance,
    moveId: draft.paymentId ?? id,
    paymentId: null,
    reversesId: null,
    note: '',
    createdAt,
    ...draft,
  };
  return { entry, totals };
}

/** The only place where a balance changes. No entry is ever removed, nor its figures edited. */
export async function appendEntry(tx: Transaction, accountId: string, draft: EntryDraft): Promise<void> {
  const account = await lockAccount(tx, accountId);
  const { entry, totals } = nextEntry(account, draft, tx.now);
  await tx.db.insertInto('transactions').values(entry).execute();
  await tx.db.updateTable('accounts').set(totals).where('id', '=', accountId).execute();
  const { studentId } = account;
  await audit(tx, {
    action: `ledger.${entry.kind}`,
    studentId,
    recordId: entry.id,
    detail: { amount: entry.amount },
  });
  await announceStudents(tx, 'accounts', [studentId]);
}

export async function moveSavingsToPocket(tx: Transaction, studentId: string, amount: number): Promise<void> {
  const { pocket, savings } = await accountsOf(tx.db, studentId);
  const moveId = newId();
  await appendEntry(tx, savings.id, { kind: 'transfer_out', amount, moveId });
  await appendEntry(tx, pocket.id, { kind: 'transfer_in', amount, moveId });
}

/** Appends the opposite of each entry of a move. The student must be locked already. */
export async function reverseMove(tx: Transaction, moveId: string, note: string): Promise<void> {
  const entries = await tx.db.selectFrom('transactions').selectAll().where('moveId', '=', moveId).execute();
  if (entries.some(({ reversesId }) => reversesId)) throw new Refusal('wrong_status', { status: 'reversed' });
  for (const entry of entries) {
    const { id, accountId, amount, paymentId } = entry;
    const kind = signedAmount(entry) > 0 ? 'reversal_out' : 'reversal_in';
    await appendEntry(tx, accountId, { kind, amount, moveId, paymentId, reversesId: id, note });
  }
}
