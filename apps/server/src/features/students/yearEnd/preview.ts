import { monthOf, type PlannedStudent, type YearEnd, yearOutcomes } from '@pesantren/contract';
import { hash } from 'node:crypto';
import { inBatches } from '../../../platform/db/batches';
import type { Db } from '../../../platform/db/tables';
import { found } from '../../../platform/errors';
import type { RequestContext } from '../../../platform/services';
import { readHistories } from '../history/history';
import { dayBefore } from '../history/spans';
import { type Decision, decider, isLeaving } from './decide';
import { type Plan, selectInOldClasses } from './plan';
import { hasRecordsAfter } from './records';
import { readPromotions } from './settle';

/** The students of these classes on the old year's last day, or of all. */
export async function studentsOf(db: Db, plan: Plan, groupIds?: readonly string[]): Promise<string[]> {
  let query = selectInOldClasses(db, plan.year, plan.lastDay).select('studentId').distinct();
  if (groupIds) query = query.where('groupId', 'in', groupIds);
  return (await query.orderBy('studentId').execute()).map(({ studentId }) => studentId);
}

/** What the plan did to these students, or would do. */
export async function decisionsFor(db: Db, plan: Plan, studentIds: readonly string[]): Promise<Decision[]> {
  if (plan.appliedAt) return [...(await readPromotions(db, plan.year, studentIds)).values()].flat();
  const decide = decider(plan);
  return [...(await readHistories(db, studentIds))].flatMap(([id, history]) => decide(id, history));
}

export async function withNames(db: Db, decisions: readonly Decision[]): Promise<PlannedStudent[]> {
  const students = await inBatches(
    decisions.map(({ studentId }) => studentId),
    (ids) => db.selectFrom('students').select(['id', 'name', 'studentNo']).where('id', 'in', ids).execute(),
  );
  const byId = new Map(students.map(({ id, ...student }) => [id, student]));
  return decisions
    .map((decision) => ({ ...decision, to: decision.toName, ...found(byId.get(decision.studentId)) }))
    .sort((a, b) => a.name.localeCompare(b.name));
}

async function countLaterBills(db: Db, studentIds: readonly string[], day: string): Promise<number> {
  const bills = await inBatches(studentIds, (ids) =>
    db
      .selectFrom('bills')
      .select('id')
      .where('studentId', 'in', ids)
      .where('period', '>', monthOf(dayBefore(day)))
      .where('status', '<>', 'void')
      .execute(),
  );
  return bills.length;
}

export async function previewOf(context: RequestContext, plan: Plan): Promise<YearEnd> {
  const { db } = context;
  const { year, firstDay, isLate, appliedAt } = plan;
  const classes = [...plan.classes.values()];
  const decisions = await decisionsFor(db, plan, await studentsOf(db, plan));
  // A student whose formal class has already moved up counts by their diniyah class.
  const counted = decisions.filter(({ studentId }, index) => decisions[index - 1]?.studentId !== studentId);
  const leavers = counted.filter(({ isMain, outcome }) => isMain && isLeaving(outcome));
  const isFinal = await hasRecordsAfter(context, plan);
  return {
    year,
    firstDay,
    isLate,
    appliedAt,
    isFinal,
    fingerprint: hash('sha256', JSON.stringify([firstDay, isFinal, classes, decisions]), 'base64url'),
    classes,
    students: await withNames(
      db,
      decisions.filter(({ basis }) => basis === 'name' || basis === 'on_leave'),
    ),
    totals: yearOutcomes
      .map((outcome) => ({ outcome, students: counted.filter((one) => one.outcome === outcome).length }))
      .filter(({ students }) => students),
    newcomers: counted.filter(({ basis }) => basis === 'newcomer').length,
    leaversBills: await countLaterBills(
      db,
      leavers.map(({ studentId }) => studentId),
      firstDay,
    ),
  };
}
