import { announce } from '../../../access/announce';
import { audit } from '../../../platform/audit';
import type { Counter } from '../../../platform/counters';
import { lock } from '../../../platform/db/lock';
import type { Row } from '../../../platform/db/tables';
import { newId } from '../../../platform/ids';
import type { RequestContext, Services } from '../../../platform/services';
import type { Transaction } from '../../../platform/transaction';
import type { CodeLimit } from './codeLimits';

export const selectCodeBlocks = ({ db, now }: RequestContext) =>
  db.selectFrom('codeBlocks').leftJoin('users', 'users.phone', 'codeBlocks.phone').where('endsAt', '>', now);

async function holderOf({ db }: Transaction, phone: string | null) {
  return (await db.selectFrom('users').select('id').where('phone', '=', phone).executeTakeFirst())?.id;
}

/** Shows admins that a limit has refused someone. Further refusals by it write nothing. */
export async function noteCodeBlock(
  { log }: Services,
  tx: Transaction,
  { scope, kind, count, expiresAt: endsAt }: CodeLimit & Counter,
  askedFor: string,
): Promise<void> {
  await lock(tx, scope);
  const standing = await selectCodeBlocks(tx).select('endsAt').where('scope', '=', scope).executeTakeFirst();
  if (standing && standing.endsAt >= endsAt) return;

  const phone = kind === 'number' ? askedFor : null;
  await tx.db
    .insertInto('codeBlocks')
    .values({ id: newId(), scope, kind, phone, startedAt: tx.now, endsAt })
    .onConflict((conflict) => conflict.column('scope').doUpdateSet({ startedAt: tx.now, endsAt }))
    .execute();
  const userId = phone ? await holderOf(tx, phone) : undefined;
  await audit(tx, { action: 'code_limit.reached', userId, detail: { count } });
  await announce(tx, 'users');
  log.warn({ limit: kind, count, endsAt }, 'sign-in codes are being refused');
}

/** Gives the whole allowance back. */
export async function liftCodeBlock(tx: Transaction, by: 'id' | 'phone', value: string): Promise<void> {
  const { db } = tx;
  const block = await db.deleteFrom('codeBlocks').where(by, '=', value).returningAll().executeTakeFirst();
  if (!block) return;
  // Every key that starts with the scope and a colon, which the semicolon follows in ASCII.
  await db
    .deleteFrom('counters')
    .where('key', '>', `${block.scope}:`)
    .where('key', '<', `${block.scope};`)
    .execute();
  const userId = block.phone ? await holderOf(tx, block.phone) : undefined;
  await audit(tx, { action: 'code_limit.block_lifted', userId });
}

export async function dropEndedCodeBlocks({ db, clock }: Services): Promise<void> {
  await db.deleteFrom('codeBlocks').where('endsAt', '<=', clock.now()).execute();
}

export async function eraseCodeBlock({ db }: Transaction, { phone }: Row<'users'>): Promise<void> {
  await db.deleteFrom('codeBlocks').where('phone', '=', phone).execute();
}
