import { DAY_MS, later } from '@pesantren/contract';
import { audit, type AuditEntry } from '../../platform/audit';
import { lockCounter, saveCounter } from '../../platform/counters';
import { Refusal } from '../../platform/errors';
import type { RequestContext } from '../../platform/services';
import type { Transaction } from '../../platform/transaction';

const FAILURES_PER_STUDENT = 5;
const FAILURES_PER_ACCOUNT = 10;

/** Keyed by the typed number, so that an unknown number counts like a known one. */
export const studentCounterKey = (studentNo: string) => `link:student:${studentNo}`;
export const accountCounterKey = (userId: string) => `link:account:${userId}`;

/** Refuses if the number or the account is blocked. Both counts stay locked until the commit. */
export async function beginAttempt(tx: Transaction, userId: string, studentNo: string) {
  const ofAccount = await lockCounter(tx, accountCounterKey(userId), DAY_MS);
  const ofStudent = await lockCounter(tx, studentCounterKey(studentNo), DAY_MS);
  const counters = [
    { ...ofAccount, left: FAILURES_PER_ACCOUNT - ofAccount.count },
    { ...ofStudent, left: FAILURES_PER_STUDENT - ofStudent.count },
  ];
  const blockedUntil = counters
    .filter(({ left }) => left <= 0)
    .map(({ expiresAt }) => expiresAt)
    .sort()
    .pop();
  if (blockedUntil) throw new Refusal('link_blocked', { blockedUntil });

  return {
    async fail(): Promise<Refusal> {
      for (const { key, count, expiresAt, left } of counters) {
        await saveCounter(tx, {
          key,
          count: count + 1,
          expiresAt: left === 1 ? later(tx.now, DAY_MS) : expiresAt,
        });
      }
      return new Refusal('wrong_link_code', {
        attemptsLeft: Math.min(...counters.map(({ left }) => left)) - 1,
      });
    },
    /** One parent's typing mistakes are not held against the next. */
    succeed: () => saveCounter(tx, { ...ofStudent, count: 0 }),
  };
}

export async function studentBlockedUntil(
  { db, now }: RequestContext,
  studentNo: string,
): Promise<string | null> {
  const block = await db
    .selectFrom('counters')
    .select('expiresAt')
    .where('key', '=', studentCounterKey(studentNo))
    .where('count', '>=', FAILURES_PER_STUDENT)
    .where('expiresAt', '>', now)
    .executeTakeFirst();
  return block?.expiresAt ?? null;
}

export async function liftBlock(
  tx: Transaction,
  counterKey: string,
  subject: Pick<AuditEntry, 'studentId' | 'userId'>,
) {
  await tx.db.deleteFrom('counters').where('key', '=', counterKey).execute();
  await audit(tx, { action: 'link.block_lifted', ...subject });
}
