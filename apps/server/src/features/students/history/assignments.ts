import {
  type Assignment,
  type AssignmentInput,
  BEGINNING,
  compareGroupNames,
  FOREVER,
  groupKinds,
  groupNameKey,
} from '@pesantren/contract';
import { onDay, overlaps } from '../../../access/teaching';
import { insertMany } from '../../../platform/db/batches';
import type { Db, Row } from '../../../platform/db/tables';
import { invalidField } from '../../../platform/errors';
import type { RequestContext } from '../../../platform/services';
import type { Transaction } from '../../../platform/transaction';
import { lockRoster } from '../changes';
import { GroupDirectory } from './groups';
import { dayBefore } from './spans';

const selectOpen = (db: Db, userId: string) =>
  db
    .selectFrom('assignments')
    .innerJoin('groups', 'groups.id', 'groupId')
    .selectAll('assignments')
    .select(['kind', 'name', 'year'])
    .where('userId', '=', userId)
    .where('lastDay', '=', FOREVER)
    .orderBy('year');

export const groupKey = ({ kind, name }: Pick<Assignment, 'kind' | 'name'>) =>
  `${kind} ${groupNameKey(name)}`;

export const byKindAndName = (
  a: Pick<Assignment, 'kind' | 'name'>,
  b: Pick<Assignment, 'kind' | 'name'>,
): number => groupKinds.indexOf(a.kind) - groupKinds.indexOf(b.kind) || compareGroupNames(a.name, b.name);

/** A user's assignments that have not ended, one for each name: a class stands for its next years' too. */
export async function assignmentsOf(db: Db, userId: string): Promise<Assignment[]> {
  const latest = new Map((await selectOpen(db, userId).execute()).map((row) => [groupKey(row), row]));
  return [...latest.values()]
    .map(({ kind, name, role, subjectIds, firstDay }) => ({
      kind,
      name,
      role,
      subjectIds: JSON.parse(subjectIds) as string[],
      from: firstDay === BEGINNING ? null : firstDay,
    }))
    .sort(byKindAndName);
}

export const readLeads = ({ db, today }: RequestContext) =>
  db
    .selectFrom('assignments')
    .innerJoin('users', 'users.id', 'userId')
    .select(['groupId', 'users.name'])
    .where('role', '=', 'lead')
    .where(overlaps('assignments', onDay(today)))
    .orderBy('users.name')
    .execute();

/** Leaves the user no assignment to the group on that day or after it. */
async function endAssignments(
  { db }: Transaction,
  userId: string,
  groupId: string,
  day: string,
): Promise<void> {
  await db
    .deleteFrom('assignments')
    .where((eb) => eb.and({ userId, groupId }))
    .where('firstDay', '>=', day)
    .execute();
  await db
    .updateTable('assignments')
    .set({ lastDay: dayBefore(day) })
    .where((eb) => eb.and({ userId, groupId }))
    .where('lastDay', '>=', day)
    .execute();
}

/** Gives a user these groups. With `endsOthers`, the rest end with yesterday. */
export async function assignGroups(
  tx: Transaction,
  userId: string,
  wanted: readonly AssignmentInput[],
  { endsOthers = false } = {},
): Promise<void> {
  const { db, today, school } = tx;
  await lockRoster(tx);
  const directory = await GroupDirectory.read(tx);
  const open = await selectOpen(db, userId).execute();
  const byKey = new Map(wanted.map((input) => [groupKey(input), input]));
  for (const held of open)
    if (endsOthers && !byKey.has(groupKey(held))) await endAssignments(tx, userId, held.groupId, today);

  const added: Row<'assignments'>[] = [];
  for (const [key, { kind, name, role, subjectIds, from }] of byKey) {
    if (subjectIds?.some((id) => !school.curriculum.some((subject) => subject.id === id)))
      throw invalidField('groups', 'not_a_choice');
    const inUse = directory.named(kind, name).filter((group) => directory.isInUse(group));
    const latest = open.findLast((held) => groupKey(held) === key);
    const terms = {
      role: role ?? latest?.role ?? 'lead',
      subjectIds: subjectIds ? JSON.stringify([...new Set(subjectIds)].sort()) : (latest?.subjectIds ?? '[]'),
    };
    const isRedated = Boolean(from) && from !== latest?.firstDay;
    for (const group of inUse.length ? inUse : [directory.groupFor(kind, name, today)]) {
      const held = open.find(({ groupId }) => groupId === group.id);
      const isAlike = held?.role === terms.role && held.subjectIds === terms.subjectIds;
      if (isAlike && !isRedated) continue;
      const firstDay = from && (isRedated || from > today) ? from : today;
      // A new first day alone corrects the old one. With new terms, it is the day on which they change.
      await endAssignments(
        tx,
        userId,
        group.id,
        isAlike && held.firstDay < firstDay ? held.firstDay : firstDay,
      );
      added.push({ userId, groupId: group.id, ...terms, firstDay, lastDay: FOREVER });
    }
  }
  await directory.store(tx);
  for (const row of added)
    // A new year's group may have brought this one along.
    await db
      .deleteFrom('assignments')
      .where((eb) => eb.and({ userId, groupId: row.groupId, lastDay: FOREVER }))
      .execute();
  await insertMany(db, 'assignments', added);
}
