import { DAY_MS, later } from '@pesantren/contract';
import { lockCounter, saveCounter } from '../../platform/counters';
import { Refusal } from '../../platform/errors';
import { newId } from '../../platform/ids';
import type { Transaction } from '../../platform/transaction';
import { reportAccountBlock, reportNumberBlock } from './blockReports';
import { accountLimit, counterKey, type Limit, numberLimit } from './blocks';

async function lockCount(tx: Transaction, limit: Limit, subject: string) {
  const counter = await lockCounter(tx, counterKey(limit, subject), DAY_MS);
  return { ...counter, left: limit.failures - counter.count };
}

/** Refuses if the number or the account is blocked. Both counts stay locked until the commit. */
export async function beginAttempt(tx: Transaction, userId: string, studentNo: string) {
  const ofAccount = await lockCount(tx, accountLimit, userId);
  const ofNumber = await lockCount(tx, numberLimit, studentNo);
  const counters = [ofAccount, ofNumber];
  const blockedUntil = counters
    .filter(({ left }) => left <= 0)
    .map(({ expiresAt }) => expiresAt)
    .sort()
    .pop();
  if (blockedUntil) throw new Refusal('link_blocked', { blockedUntil });

  return {
    async fail(): Promise<Refusal> {
      const blockEnd = later(tx.now, DAY_MS);
      for (const { key, count, expiresAt, left } of counters)
        await saveCounter(tx, { key, count: count + 1, expiresAt: left === 1 ? blockEnd : expiresAt });
      await tx.db.insertInto('linkFailures').values({ id: newId(), userId, studentNo, at: tx.now }).execute();

      const attemptsLeft = Math.min(ofAccount.left, ofNumber.left) - 1;
      if (attemptsLeft) return new Refusal('wrong_link_code', { attemptsLeft });
      if (ofAccount.left === 1) await reportAccountBlock(tx, userId);
      if (ofNumber.left === 1) await reportNumberBlock(tx, studentNo);
      return new Refusal('wrong_link_code', {
        attemptsLeft,
        blockedUntil: blockEnd,
        message:
          'The student number or the code is wrong. Linking is now blocked for 24 hours; the school office can lift the block sooner.',
      });
    },
    /** One parent's typing mistakes are not held against the next. */
    succeed: () => saveCounter(tx, { ...ofNumber, count: 0 }),
  };
}
