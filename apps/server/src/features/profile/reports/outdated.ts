import type { InputOf, Student } from '@pesantren/contract';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { inTerm } from '../../../access/teaching';
import { readPage } from '../../../platform/db/paging';
import type { RequestContext } from '../../../platform/services';
import { studentColumnsThen } from '../../students/members';
import { termStudents } from '../../students/selection';
import { currentReports, reviewCard } from './cards';

/** The selection's students whose published card was generated, not uploaded. */
export const withGeneratedCards = (context: RequestContext, only: { term: string; class?: string }) =>
  termStudents(context, only).where(
    'students.id',
    'in',
    currentReports(context.db, only.term)
      .clearSelect()
      .select('studentId')
      .where('fingerprint', 'is not', null),
  );

/** Asks what a run would ask, so the two never disagree. Readers get a turn after each card. */
export async function outdatedAmong<S extends Student>(
  context: RequestContext,
  students: readonly S[],
  term: string,
): Promise<S[]> {
  const outdated = [];
  for (const student of students) {
    if (!(await reviewCard(context, student, term)).isUnchanged) outdated.push(student);
    await yieldToEventLoop();
  }
  return outdated;
}

export async function outdatedCards(context: RequestContext, input: InputOf<'listOutdatedCards'>) {
  const query = withGeneratedCards(context, input).select(studentColumnsThen(inTerm(context, input.term)));
  const checked = await readPage(query, ['name', 'id'], input, 'asc');
  return { ...checked, items: await outdatedAmong(context, checked.items, input.term) };
}
