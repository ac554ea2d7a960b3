import { DAY_MS } from '@pesantren/contract';
import { announce } from '../../access/announce';
import { staffWithRoles } from '../../access/readers';
import { audit } from '../../platform/audit';
import { lockCounter, saveCounter } from '../../platform/counters';
import type { Transaction } from '../../platform/transaction';
import { sendNotice } from '../notices/send';
import { countsAs, numberLimit, studentsNumbered } from './blocks';

/** Home's count follows each block. The notice comes once a day, so that a run of blocks can't bury the others. */
async function tellAdmins(tx: Transaction): Promise<void> {
  await announce(tx, 'links');
  const told = await lockCounter(tx, 'link:notice', DAY_MS);
  if (told.count) return;
  await saveCounter(tx, { ...told, count: 1 });
  const admins = (await staffWithRoles(tx.db)).filter(({ roles }) => roles.includes('admin'));
  await sendNotice(
    tx,
    admins.map(({ id }) => id),
    { kind: 'link_blocked', path: 'office/link-blocks' },
  );
}

export async function reportAccountBlock(tx: Transaction, userId: string): Promise<void> {
  await audit(tx, { action: 'link.account_blocked', userId });
  await tellAdmins(tx);
}

/** Logs each account that had a part in the block. A number that is nobody's shuts no family out. */
export async function reportNumberBlock(tx: Transaction, studentNo: string): Promise<void> {
  const students = await studentsNumbered(tx, studentNo);
  if (!students.length) return;
  const failures = await tx.db
    .selectFrom('linkFailures')
    .select('userId')
    .where(countsAs(numberLimit, studentNo))
    .orderBy('id', 'desc')
    .limit(numberLimit.failures)
    .execute();
  const userIds = failures.map(({ userId }) => userId);
  await audit(
    tx,
    students.flatMap((student) =>
      [...new Set(userIds)].map((userId) => ({
        action: 'link.blocked',
        studentId: student.id,
        userId,
        detail: { count: userIds.filter((id) => id === userId).length },
      })),
    ),
  );
  await tellAdmins(tx);
}
