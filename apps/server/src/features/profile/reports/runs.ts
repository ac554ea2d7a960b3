import type { InputOf, ReportRun } from '@pesantren/contract';
import { insertMany } from '../../../platform/db/batches';
import type { Db, Row } from '../../../platform/db/tables';
import { Refusal } from '../../../platform/errors';
import { newId } from '../../../platform/ids';
import type { Transaction } from '../../../platform/transaction';
import { termStudents } from '../../students/selection';
import { withGeneratedCards } from './outdated';

async function studentsOfRun(tx: Transaction, { revise, ...only }: InputOf<'startReportRun'>) {
  if (!revise) return termStudents(tx, only).select('id').execute();
  const wanted = new Set(revise);
  return (await withGeneratedCards(tx, only).select('id').execute()).filter(({ id }) => wanted.has(id));
}

export async function queueRun(
  tx: Transaction,
  startedBy: string,
  input: InputOf<'startReportRun'>,
): Promise<Row<'reportRuns'>> {
  const students = await studentsOfRun(tx, input);
  if (!students.length) throw new Refusal('no_students');
  const run = { id: newId(), term: input.term, class: input.class ?? null, startedBy, startedAt: tx.now };
  await tx.db.insertInto('reportRuns').values(run).execute();
  await insertMany(
    tx.db,
    'reportRunCards',
    students.map(({ id }) => ({ runId: run.id, studentId: id, outcome: 'waiting' as const })),
  );
  return run;
}

export async function withProgress(db: Db, run: Row<'reportRuns'>): Promise<ReportRun> {
  const groups = await db
    .selectFrom('reportRunCards')
    .select((eb) => ['outcome', eb.fn.countAll<number>().as('cards')])
    .where('runId', '=', run.id)
    .groupBy('outcome')
    .execute();
  const outcomes = { waiting: 0, published: 0, unchanged: 0, uploaded: 0, empty: 0, failed: 0, withdrawn: 0 };
  for (const { outcome, cards } of groups) outcomes[outcome] = cards;
  return { ...run, outcomes, total: groups.reduce((total, { cards }) => total + cards, 0) };
}
