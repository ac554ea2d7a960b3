import type { Mark } from '@pesantren/contract';
import { findSession } from '@pesantren/contract';
import { type RawBuilder, sql, type SqlBool } from 'kysely';
import { holds, onDay } from '../../../access/teaching';
import { epochDay } from '../../../platform/db/epoch';
import { lock } from '../../../platform/db/lock';
import type { Services } from '../../../platform/services';
import { readContext } from '../../../platform/services';
import type { Transaction } from '../../../platform/transaction';
import { ofStudent } from '../../students/records/keys';

type Roll = Pick<Mark, 'date' | 'session'>;

/** The members `m` of the group `g` whom a roll expects. Nobody need mark a student who is on leave. */
export const rollMembers = (date: string) =>
  sql`memberships m join students s on s.id = m."studentId"
    where m."groupId" = g.id and ${holds('m', onDay(date))} and s.status = 'active'`;

/** A condition on the member `m`. */
export const isUnmarked = (day: number | string, session: string): RawBuilder<SqlBool> =>
  sql`not exists (select 1 from attendance
    where ${ofStudent(sql.ref('m.studentId'))} and day = ${day} and session = ${session})`;

/** Locked, or a removal and the mark that completes the roll could each miss the other. */
async function lockGroupsOf(tx: Transaction, { date, session }: Roll, studentIds: readonly string[]) {
  const kind = findSession(tx.school, session, date)?.kind;
  if (!kind || date !== tx.today) return [];
  const groups = await tx.db
    .selectFrom('memberships as m')
    .select('groupId')
    .distinct()
    .where('studentId', 'in', studentIds)
    .where('kind', '=', kind)
    .where(holds('m', onDay(date)))
    .execute();
  const ids = groups.map(({ groupId }) => groupId);
  await lock(tx, { table: 'groups', ids });
  return ids;
}

/** Notes the rolls that these students' marks have completed, so that the board need not look at their members. */
export async function noteTakenRolls(
  tx: Transaction,
  roll: Roll,
  studentIds: readonly string[],
): Promise<void> {
  const ids = await lockGroupsOf(tx, roll, studentIds);
  if (!ids.length) return;
  const { date, session } = roll;
  const complete = await tx.db
    .selectFrom('groups as g')
    .select('id')
    .where('id', 'in', ids)
    .where(
      sql<SqlBool>`not exists (select 1 from ${rollMembers(date)} and ${isUnmarked(epochDay(date), session)})`,
    )
    .execute();
  if (complete.length)
    await tx.db
      .insertInto('takenRolls')
      .values(complete.map(({ id }) => ({ date, session, groupId: id })))
      .onConflict((conflict) => conflict.doNothing())
      .execute();
}

/** After a mark is removed. */
export async function reopenRoll(tx: Transaction, { date, session }: Roll, studentId: string): Promise<void> {
  for (const groupId of await lockGroupsOf(tx, { date, session }, [studentId]))
    await tx.db
      .deleteFrom('takenRolls')
      .where((eb) => eb.and({ date, session, groupId }))
      .execute();
}

export async function dropOldTakenRolls(services: Services): Promise<void> {
  const { db, today } = await readContext(services);
  await db.deleteFrom('takenRolls').where('date', '<', today).execute();
}
