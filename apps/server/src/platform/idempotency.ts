import { DAY_MS, field, idempotencyHeaders, later, validate } from '@pesantren/contract';
import type { FastifyRequest } from 'fastify';
import { hash } from 'node:crypto';
import { lock } from './db/lock';
import { Refusal } from './errors';
import { hashToken } from './ids';
import type { Services } from './services';
import type { Transaction } from './transaction';

const KEY_LIFETIME_MS = 7 * DAY_MS;

/** Begins the fingerprint of each call that moves no money. Stored keys depend on it. */
const ENTRY_PREFIX = 'entry:';

interface KeyedCall {
  caller: { id: string };
  request: Pick<FastifyRequest, 'headers'> & { routeOptions: { url?: string } };
  reply: { header(name: string, value: string): unknown };
  input: object;
  file?: Buffer;
  write<T>(run: (tx: Transaction) => Promise<T>): Promise<T>;
}

/** Runs the work once per Idempotency-Key: a repeat gets the first result. A refusal rolls the key back. */
export function writeIdempotently<T>(
  kind: 'money' | 'entry',
  { caller, request, reply, input, file, write }: KeyedCall,
  run: (tx: Transaction) => Promise<T>,
): Promise<T> {
  const key = validate(field.token, request.headers[idempotencyHeaders.key]).value;
  if (!key) throw new Refusal('idempotency_key_needed');
  const claim = { userId: caller.id, key };
  const order = JSON.stringify([request.routeOptions.url, Object.entries(input).sort()]);
  const fingerprint =
    (kind === 'entry' ? ENTRY_PREFIX : '') + hashToken(order + (file ? hash('sha256', file) : ''));

  return write(async (tx) => {
    // On PostgreSQL this waits for a twin request that is still running, and then sees its result.
    await lock(tx, `idempotency:${caller.id}:${key}`);
    const stored = await tx.db
      .selectFrom('idempotencyKeys')
      .select(['fingerprint', 'result'])
      .where((eb) => eb.and(claim))
      .executeTakeFirst();
    if (stored) {
      if (stored.fingerprint !== fingerprint) throw new Refusal('idempotency_key_reused');
      reply.header(idempotencyHeaders.replayed, 'true');
      return JSON.parse(stored.result) as T;
    }
    const result = await run(tx);
    await tx.db
      .insertInto('idempotencyKeys')
      .values({ ...claim, fingerprint, result: JSON.stringify(result ?? {}), createdAt: tx.now })
      .execute();
    return result;
  });
}

export async function eraseStoredResults({ db }: Transaction, user: { id: string }): Promise<void> {
  await db.deleteFrom('idempotencyKeys').where('userId', '=', user.id).execute();
}

/** Rewrites the text in everyone's results. Their keys stay, so that a resend still stores nothing. */
export async function editStoredResults(
  { db }: Transaction,
  edit: (field: string, text: string) => string,
): Promise<void> {
  const stored = await db.selectFrom('idempotencyKeys').select(['userId', 'key', 'result']).execute();
  for (const { result, ...claim } of stored) {
    const edited = JSON.stringify(JSON.parse(result), (field, value: unknown) =>
      typeof value === 'string' ? edit(field, value) : value,
    );
    if (edited !== result)
      await db
        .updateTable('idempotencyKeys')
        .set({ result: edited })
        .where((eb) => eb.and(claim))
        .execute();
  }
}

export async function dropOldIdempotencyKeys({ db, clock }: Services): Promise<void> {
  await db
    .deleteFrom('idempotencyKeys')
    .where('createdAt', '<', later(clock.now(), -KEY_LIFETIME_MS))
    .execute();
}
