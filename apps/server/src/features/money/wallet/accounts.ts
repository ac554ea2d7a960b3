import { type AccountType, accountTypes, DEFAULT_DAILY_WITHDRAW_LIMIT } from '@pesantren/contract';
import { announceStudents } from '../../../access/announce';
import { audit } from '../../../platform/audit';
import type { Db, Row } from '../../../platform/db/tables';
import { found, Refusal } from '../../../platform/errors';
import { newId } from '../../../platform/ids';
import type { Transaction } from '../../../platform/transaction';
import { lockStudents } from '../../students/records/changes';
import { cancelCheckouts } from '../payments/status';

export type AccountRow = Row<'accounts'>;

export const newAccount = (studentId: string, type: AccountType): AccountRow => ({
  id: newId(),
  studentId,
  type,
  balance: 0,
  entryCount: 0,
  status: 'active',
  frozenReason: '',
  dailyWithdrawLimit: DEFAULT_DAILY_WITHDRAW_LIMIT,
});

/** Opens them on first use, so that no way of adding a student can forget to. */
export async function accountsOf(db: Db, studentId: string): Promise<Record<AccountType, AccountRow>> {
  const [pocket, savings] = await db
    .selectFrom('accounts')
    .selectAll()
    .where('studentId', '=', studentId)
    .orderBy('type')
    .execute();
  if (pocket && savings) return { pocket, savings };
  await db
    .insertInto('accounts')
    .values(accountTypes.map((type) => newAccount(studentId, type)))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return accountsOf(db, studentId);
}

/** All of a student's money changes under the student's lock, so there is no order of locks to get wrong. */
export async function lockAccount(tx: Transaction, id: string): Promise<AccountRow> {
  const account = tx.db.selectFrom('accounts').selectAll().where('id', '=', id);
  await lockStudents(tx, [found(await account.executeTakeFirst()).studentId]);
  return account.executeTakeFirstOrThrow();
}

export function requireActiveAccount({ status, frozenReason }: AccountRow): void {
  if (status !== 'active') throw new Refusal(`account_${status}`, { reason: frozenReason });
}

export function requirePocket({ type }: AccountRow): void {
  if (type !== 'pocket') throw new Refusal('pocket_money_only');
}

type AccountSettings = Partial<Pick<AccountRow, 'status' | 'frozenReason' | 'dailyWithdrawLimit'>>;

export async function changeAccount(
  tx: Transaction,
  { id, studentId }: AccountRow,
  changes: AccountSettings,
): Promise<void> {
  await tx.db.updateTable('accounts').set(changes).where('id', '=', id).execute();
  if (changes.status && changes.status !== 'active')
    await cancelCheckouts(tx, (eb) => eb('targetId', '=', id));
  const { frozenReason, ...detail } = changes;
  await audit(tx, { action: 'account.changed', studentId, recordId: id, detail });
  await announceStudents(tx, 'accounts', [studentId]);
}
