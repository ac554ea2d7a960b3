import { later } from '@pesantren/contract';
import type { Row } from './db/tables';
import type { Services } from './services';
import type { Work } from './work';

export type Counter = Row<'counters'>;

/** Reads a counter that starts again once it expires, and locks it until the commit. */
export async function lockCounter({ db, now }: Work, key: string, windowMs: number): Promise<Counter> {
  const fresh = { key, count: 0, expiresAt: later(now, windowMs) };
  const stored = await db
    .insertInto('counters')
    .values(fresh)
    .onConflict((conflict) => conflict.column('key').doUpdateSet({ key }))
    .returningAll()
    .executeTakeFirstOrThrow();
  return stored.count > 0 && stored.expiresAt > now ? stored : fresh;
}

/** Makes every other transaction that takes this name wait until the commit. */
export const takeTurn = (work: Work, name: string): Promise<unknown> => lockCounter(work, name, 0);

export async function saveCounter({ db }: Work, { key, count, expiresAt }: Counter): Promise<void> {
  await db.updateTable('counters').set({ count, expiresAt }).where('key', '=', key).execute();
}

export async function dropExpiredCounters({ db, clock }: Services): Promise<void> {
  await db.deleteFrom('counters').where('expiresAt', '<=', clock.now()).execute();
}
