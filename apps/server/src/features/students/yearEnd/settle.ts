import { groupNameKey, type YearlyKind } from '@pesantren/contract';
import { isDeepStrictEqual } from 'node:util';
import { inBatches, insertMany } from '../../../platform/db/batches';
import type { Db } from '../../../platform/db/tables';
import type { Transaction } from '../../../platform/transaction';
import { GroupDirectory } from '../history/groups';
import { readHistories, storeHistories } from '../history/history';
import { decider } from './decide';
import { carryOut, type Promotion, standsUntil, takeBack } from './effect';
import { latestApplied, type Plan, readPlan } from './plan';

/** By student, the main class first. */
export async function readPromotions(
  db: Db,
  year: number,
  studentIds: readonly string[],
): Promise<Map<string, Promotion[]>> {
  const byStudent = new Map(studentIds.map((id) => [id, [] as Promotion[]]));
  for (const promotion of await inBatches([...byStudent.keys()], (ids) =>
    db
      .selectFrom('promotions')
      .selectAll()
      .where('studentId', 'in', ids)
      .where('year', '=', year)
      .orderBy('isMain', 'desc')
      .execute(),
  ))
    byStudent.get(promotion.studentId)?.push(promotion);
  return byStudent;
}

/** A new year's class takes over its namesake's teachers when it is made, so an empty one would keep stale ones. */
async function dropEmptied(db: Db, groupIds: readonly string[]): Promise<void> {
  if (!groupIds.length) return;
  const emptied = db
    .selectFrom('groups as new')
    .select('new.id')
    .where('new.id', 'in', groupIds)
    .where(({ not, exists, selectFrom }) =>
      not(exists(selectFrom('memberships').select('groupId').whereRef('groupId', '=', 'new.id'))),
    )
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom('groups as old')
          .select('old.id')
          .whereRef('old.kind', '=', 'new.kind')
          .whereRef('old.name', '=', 'new.name')
          .whereRef('old.year', '<', 'new.year'),
      ),
    );
  await db.deleteFrom('assignments').where('groupId', 'in', emptied).execute();
  await db.deleteFrom('groups').where('id', 'in', emptied).execute();
}

/**
 * Makes these students' histories show the plan if it is applied, and no trace of it if not. With `keepsStanding`,
 * a promotion that the history still shows is not decided again. The roster must be locked. Returns who changed.
 */
export async function settle(
  tx: Transaction,
  plan: Plan,
  studentIds: readonly string[],
  { keepsStanding = false } = {},
): Promise<string[]> {
  const { db } = tx;
  const { year, firstDay: day } = plan;
  const directory = await GroupDirectory.read(tx);
  const decide = decider(plan);
  const stored = await readPromotions(db, year, studentIds);
  const histories = await readHistories(db, studentIds);
  const revised = new Map<string, Promotion[]>();

  for (const [studentId, history] of histories) {
    const before = { ...history };
    const earlier = stored.get(studentId) ?? [];
    const kept = keepsStanding ? earlier.filter((promotion) => standsUntil(history, promotion, day)) : [];
    for (const promotion of earlier) if (!kept.includes(promotion)) takeBack(history, promotion, day);
    const promotions = (plan.appliedAt ? decide(studentId, history) : [])
      .filter(({ kind }) => !kept.some((promotion) => promotion.kind === kind))
      .map((decision) => carryOut(history, decision, day, directory));
    if (promotions.length || kept.length < earlier.length) revised.set(studentId, [...kept, ...promotions]);
    if (isDeepStrictEqual(history, before)) histories.delete(studentId);
  }

  await directory.store(tx);
  await storeHistories(tx, histories);
  await inBatches([...revised.keys()], (ids) =>
    db.deleteFrom('promotions').where('studentId', 'in', ids).where('year', '=', year).execute(),
  );
  await insertMany(db, 'promotions', [...revised.values()].flat());
  const left = [...histories.keys()].flatMap((id) => stored.get(id) ?? []);
  await dropEmptied(db, [...new Set(left.flatMap(({ toGroupId }) => toGroupId ?? []))]);
  return [...histories.keys()];
}

/** Keeps an applied plan true for students who arrive, move, leave or go on leave afterwards. */
export async function followYearEnd(tx: Transaction, studentIds: readonly string[]): Promise<void> {
  if (!studentIds.length || !(await latestApplied(tx.db))) return;
  const plan = await readPlan(tx);
  // Once the new year has begun, a move is only a move.
  if (plan.appliedAt) await settle(tx, plan, studentIds, { keepsStanding: tx.today >= plan.firstDay });
}

/** A plan names the classes that students go to. */
export async function renameInYearEnd(
  tx: Transaction,
  kind: YearlyKind,
  name: string,
  to: string,
): Promise<void> {
  const { year } = await readPlan(tx);
  for (const table of ['yearEndClasses', 'yearEndExceptions'] as const) {
    const named = await tx.db
      .selectFrom(table)
      .select('toName')
      .distinct()
      .where('year', '=', year)
      .execute();
    for (const { toName } of named)
      if (groupNameKey(toName) === groupNameKey(name))
        await tx.db
          .updateTable(table)
          .set({ toName: to })
          .where((eb) => eb.and({ year, kind, toName }))
          .execute();
  }
}
