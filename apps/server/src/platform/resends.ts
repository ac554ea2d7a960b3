import { DAY_MS, field, later, resendHeaders, validate } from '@pesantren/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { hash } from 'node:crypto';
import { Refusal } from './errors';
import { hashToken } from './ids';
import type { Services } from './services';
import type { Work } from './work';

const KEY_LIFETIME_MS = 7 * DAY_MS;

/** Begins the fingerprint of each call that moves no money. */
const ENTRY_MARK = 'entry:';

interface KeyedCall {
  caller: { id: string };
  request: FastifyRequest;
  reply: FastifyReply;
  input: object;
  file?: Buffer;
  write<T>(run: (work: Work) => Promise<T>): Promise<T>;
}

/** Runs the work once per Idempotency-Key: a repeat gets the first result. A refusal rolls the key back. */
export function writeOnce<T>(
  kind: 'money' | 'entry',
  { caller, request, reply, input, file, write }: KeyedCall,
  run: (work: Work) => Promise<T>,
): Promise<T> {
  const key = validate(field.token, request.headers[resendHeaders.key]).value;
  if (!key) throw new Refusal('idempotency_key_needed');
  const claim = { userId: caller.id, key };
  const order = JSON.stringify([request.routeOptions.url, Object.entries(input).sort()]);
  const fingerprint =
    (kind === 'entry' ? ENTRY_MARK : '') + hashToken(order + (file ? hash('sha256', file) : ''));

  return write(async (work) => {
    // On PostgreSQL this waits for a twin request that is still running, and then sees its result.
    const stored = await work.db
      .insertInto('idempotencyKeys')
      .values({ ...claim, fingerprint, result: '', createdAt: work.now })
      .onConflict((conflict) => conflict.columns(['userId', 'key']).doUpdateSet({ key }))
      .returningAll()
      .executeTakeFirstOrThrow();
    if (stored.fingerprint !== fingerprint) throw new Refusal('idempotency_key_reused');
    if (stored.result) {
      reply.header(resendHeaders.replayed, 'true');
      return JSON.parse(stored.result) as T;
    }

    const result = await run(work);
    await work.db
      .updateTable('idempotencyKeys')
      .set({ result: JSON.stringify(result ?? {}) })
      .where((eb) => eb.and(claim))
      .execute();
    return result;
  });
}

/** The user's own results, and everyone's entries, whose typed text may name the user. */
export async function eraseStoredResults({ db }: Work, user: { id: string }): Promise<void> {
  await db
    .deleteFrom('idempotencyKeys')
    .where((eb) => eb('userId', '=', user.id).or('fingerprint', 'like', `${ENTRY_MARK}%`))
    .execute();
}

export async function dropOldIdempotencyKeys({ db, clock }: Services): Promise<void> {
  await db
    .deleteFrom('idempotencyKeys')
    .where('createdAt', '<', later(clock.now(), -KEY_LIFETIME_MS))
    .execute();
}
