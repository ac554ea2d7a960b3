import { later } from '@pesantren/contract';
import { lock } from './db/lock';
import type { Row } from './db/tables';
import type { Services } from './services';
import type { Transaction } from './transaction';

export type Counter = Row<'counters'>;

/** Reads a counter that starts again once it expires, and locks it until the commit. */
export async function lockCounter(tx: Transaction, key: string, windowMs: number): Promise<Counter> {
  await lock(tx, `counter:${key}`);
  const stored = await tx.db.selectFrom('counters').selectAll().where('key', '=', key).executeTakeFirst();
  return stored?.count && stored.expiresAt > tx.now
    ? stored
    : { key, count: 0, expiresAt: later(tx.now, windowMs) };
}

export async function saveCounter({ db }: Transaction, { key, count, expiresAt }: Counter): Promise<void> {
  await db
    .insertInto('counters')
    .values({ key, count, expiresAt })
    .onConflict((conflict) => conflict.column('key').doUpdateSet({ count, expiresAt }))
    .execute();
}

export async function dropExpiredCounters({ db, clock }: Services): Promise<void> {
  await db.deleteFrom('counters').where('expiresAt', '<=', clock.now()).execute();
}
