import type { InputOf } from '@pesantren/contract';
import { audit } from '../../../platform/audit';
import { insertMany } from '../../../platform/db/batches';
import type { Row } from '../../../platform/db/tables';
import { found, Refusal } from '../../../platform/errors';
import type { Transaction } from '../../../platform/transaction';
import { announceRosterChanges, lockRoster } from '../changes';
import { type Plan, readPlan } from './plan';
import { decisionsFor, previewOf, studentsOf } from './preview';
import { hasRecordsAfter } from './records';
import { settle } from './settle';

async function lockPlan(tx: Transaction, year: number): Promise<Plan> {
  await lockRoster(tx);
  const plan = await readPlan(tx);
  if (plan.year !== year) throw new Refusal('year_end_changed');
  return plan;
}

async function lockUnlessFinal(tx: Transaction, year: number): Promise<Plan> {
  const plan = await lockPlan(tx, year);
  if (plan.appliedAt && (await hasRecordsAfter(tx, plan))) throw new Refusal('year_end_final');
  return plan;
}

/** Carries a change of an applied plan through to these students. */
async function carryThrough(tx: Transaction, studentIds: readonly string[]): Promise<void> {
  const plan = await readPlan(tx);
  if (plan.appliedAt) await announceRosterChanges(tx, await settle(tx, plan, studentIds));
}

type ClassChoice = Pick<Row<'yearEndClasses'>, 'groupId' | 'outcome'> & { to?: string };

async function storeClasses({ db }: Transaction, { year, classes }: Plan, choices: readonly ClassChoice[]) {
  const rows = new Map(
    choices.map(({ groupId, outcome, to = '' }) => [
      groupId,
      {
        year,
        groupId,
        kind: found(classes.get(groupId)).kind,
        outcome,
        toName: outcome === 'promoted' ? to : '',
      },
    ]),
  );
  await db
    .deleteFrom('yearEndClasses')
    .where('year', '=', year)
    .where('groupId', 'in', [...rows.keys()])
    .execute();
  await insertMany(db, 'yearEndClasses', [...rows.values()]);
}

export async function planClasses(tx: Transaction, { year, classes }: InputOf<'planClasses'>): Promise<void> {
  const plan = await lockUnlessFinal(tx, year);
  await storeClasses(tx, plan, classes);
  const groupIds = classes.map(({ groupId }) => groupId);
  await carryThrough(tx, await studentsOf(tx.db, plan, groupIds));
  await audit(tx, { action: 'year_end.changed', detail: { year, count: classes.length } });
}

export async function planStudent(
  tx: Transaction,
  { outcome, to = '', ...key }: InputOf<'planStudent'>,
): Promise<void> {
  const { db } = tx;
  const { year, studentId, kind } = key;
  const plan = await lockUnlessFinal(tx, year);
  const decisions = await decisionsFor(db, plan, [studentId]);
  if (found(decisions.find((decision) => decision.kind === kind)).basis === 'placed')
    throw new Refusal('already_placed');
  await db
    .deleteFrom('yearEndExceptions')
    .where((eb) => eb.and(key))
    .execute();
  const toName = outcome === 'promoted' || outcome === 'retained' ? to : '';
  if (outcome !== 'default') await insertMany(db, 'yearEndExceptions', [{ ...key, outcome, toName }]);
  await carryThrough(tx, [studentId]);
  await audit(tx, { action: 'year_end.changed', studentId, detail: { year, outcome } });
}

export async function applyYearEnd(tx: Transaction, { year, fingerprint }: InputOf<'applyYearEnd'>) {
  const plan = await lockPlan(tx, year);
  if (plan.appliedAt) throw new Refusal('year_end_applied');
  const preview = await previewOf(tx, plan);
  if (preview.fingerprint !== fingerprint) throw new Refusal('year_end_changed');
  if (!preview.classes.length) throw new Refusal('no_students');
  const classes = preview.classes.flatMap(({ outcome, ...planned }) =>
    outcome ? { ...planned, outcome } : [],
  );
  if (classes.length < preview.classes.length || preview.students.some(({ outcome }) => !outcome))
    throw new Refusal('year_end_undecided');

  await storeClasses(tx, plan, classes);
  await insertMany(tx.db, 'yearEnds', [
    { year, appliedAt: tx.now, lateDay: plan.isLate ? plan.firstDay : null },
  ]);
  const studentIds = await studentsOf(tx.db, plan);
  await carryThrough(tx, studentIds);
  await audit(tx, {
    action: 'year_end.applied',
    detail: { year, date: plan.firstDay, count: studentIds.length },
  });
}

export async function undoYearEnd(tx: Transaction, year: number): Promise<void> {
  const plan = await lockUnlessFinal(tx, year);
  if (!plan.appliedAt) throw new Refusal('year_end_not_applied');
  await tx.db.deleteFrom('yearEnds').where('year', '=', year).execute();
  const promoted = await tx.db
    .selectFrom('promotions')
    .select('studentId')
    .where('year', '=', year)
    .execute();
  const changed = await settle(
    tx,
    { ...plan, appliedAt: null },
    promoted.map(({ studentId }) => studentId),
  );
  await announceRosterChanges(tx, changed);
  await audit(tx, { action: 'year_end.undone', detail: { year, count: changed.length } });
}
