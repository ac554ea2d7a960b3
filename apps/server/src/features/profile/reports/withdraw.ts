import type { Transaction } from '../../../platform/transaction';
import { removeNotices } from '../../notices/send';
import { lockStudents, recordChanges } from '../../students/records/changes';
import { termStudents } from '../../students/selection';

/**
 * Takes a term's cards back from one student, the term's class or the school, leavers included. Like a replaced
 * card, a withdrawn one stays for admins alone.
 */
export async function withdrawReports(
  tx: Transaction,
  term: string,
  only: { id?: string; class?: string },
): Promise<{ withdrawn: number }> {
  const { db } = tx;
  const students = (only.class ? termStudents(tx, { term, class: only.class }) : db.selectFrom('students'))
    .select('id')
    .where((eb) => eb.and({ id: only.id }));
  await lockStudents(
    tx,
    (await students.execute()).map(({ id }) => id),
  );

  // A run that is still going would publish them again.
  await db
    .updateTable('reportRunCards')
    .set({ outcome: 'withdrawn' })
    .where('runId', 'in', db.selectFrom('reportRuns').select('id').where('term', '=', term))
    .where('studentId', 'in', students)
    .where('outcome', 'in', ['waiting', 'published', 'unchanged', 'uploaded'])
    .execute();

  const revisions = await db
    .selectFrom('reports')
    .select('id')
    .where('term', '=', term)
    .where('studentId', 'in', students)
    .execute();
  const current = await db
    .updateTable('reports')
    .set({ replacedAt: tx.now })
    .where('term', '=', term)
    .where('studentId', 'in', students)
    .where('replacedAt', 'is', null)
    .returning(['id', 'studentId', 'revision'])
    .execute();
  await removeNotices(
    tx,
    revisions.map(({ id }) => id),
  );
  await recordChanges(
    tx,
    'reports',
    current.map(({ id, studentId, revision }) => ({
      id,
      studentId,
      verb: 'withdrawn',
      detail: { term, revision },
    })),
  );
  return { withdrawn: current.length };
}
