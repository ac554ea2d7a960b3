import { DAY_MS, type Endpoint, idempotencyHeaders, limits, staffRoles } from '@pesantren/contract';
import type { FastifyReply } from 'fastify';
import { lockCounter, saveCounter } from '../platform/counters';
import { Refusal } from '../platform/errors';
import type { Transaction } from '../platform/transaction';
import type { Caller } from './caller';

type Write = <T>(run: (tx: Transaction) => Promise<T>) => Promise<T>;

/** Removing adds nothing without a write that counts, and whoever holds a stolen phone must not use up its owner's defences. */
const isCounted = ({ method, path }: Endpoint, { roles }: Caller) =>
  method !== 'DELETE' && !path.startsWith('/auth/') && !staffRoles.some((role) => roles.includes(role));

/**
 * Each write leaves rows behind, if only in the audit log, so no loop of them may be endless. A
 * request counts once, and not at all if it is rolled back or gets its first answer again.
 */
export function withinAllowance(
  write: Write,
  endpoint: Endpoint,
  caller: Caller,
  reply: FastifyReply,
): Write {
  if (!isCounted(endpoint, caller)) return write;
  const mayBeReplay = endpoint.idempotent ?? endpoint.money;
  let isPaid = false;

  async function count(tx: Transaction): Promise<void> {
    const key = `changes:${tx.today}:${caller.id}:${endpoint.method} ${endpoint.path}`;
    const counter = await lockCounter(tx, key, DAY_MS);
    const limit = limits.changesPerDay;
    if (counter.count >= limit) throw new Refusal('too_many_changes', { limit });
    await saveCounter(tx, { ...counter, count: counter.count + 1 });
  }

  return async (run) => {
    const result = await write(async (tx) => {
      // First where it can be, or past the limit a guess at a code would be answered and then rolled back.
      if (!isPaid && !mayBeReplay) await count(tx);
      const outcome = await run(tx);
      if (!isPaid && mayBeReplay && !reply.hasHeader(idempotencyHeaders.replayed)) await count(tx);
      return outcome;
    });
    isPaid = true;
    return result;
  };
}
