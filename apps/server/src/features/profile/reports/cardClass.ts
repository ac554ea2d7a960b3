import { termParts, yearOfTerm } from '@pesantren/contract';
import { inTerm, lastGroup } from '../../../access/teaching';
import type { Db } from '../../../platform/db/tables';
import type { RequestContext } from '../../../platform/services';

export async function classDetails(context: RequestContext, studentId: string, term: string) {
  const when = inTerm(context, term);
  const { classId, diniyahId, ...details } = await context.db
    .selectFrom('students')
    .select([
      'nisn',
      lastGroup('name', 'diniyah', when).as('diniyah'),
      lastGroup('groupId', 'class', when).as('classId'),
      lastGroup('groupId', 'diniyah', when).as('diniyahId'),
    ])
    .where('id', '=', studentId)
    .executeTakeFirstOrThrow();
  return { ...details, groupId: classId || diniyahId };
}

/**
 * The class's last lead in the term. If it had several, or got one only afterwards, the lead who wrote the note.
 * Failing that, nobody is guessed.
 */
export async function leadName(
  context: RequestContext,
  groupId: string,
  term: string,
  authorId?: string,
): Promise<string> {
  const when = inTerm(context, term);
  const leads = await context.db
    .selectFrom('assignments as a')
    .innerJoin('users', 'users.id', 'a.userId')
    .select(['users.id', 'users.name', 'a.firstDay', 'a.lastDay'])
    .where('a.groupId', '=', groupId)
    .where('a.role', '=', 'lead')
    .orderBy('a.lastDay', 'desc')
    .execute();
  const then = leads.filter(({ firstDay, lastDay }) => firstDay <= when.last && lastDay >= when.first);
  const last = then.filter(({ lastDay }) => lastDay >= when.last || lastDay === then[0]?.lastDay);
  const lead = last.length === 1 ? last[0] : (last.length ? last : leads).find(({ id }) => id === authorId);
  return lead?.name ?? '';
}

/** What the year's end decided, on the second term's card. */
export async function decisionOn(db: Db, studentId: string, term: string) {
  if (termParts(term).isOdd) return undefined;
  const row = await db
    .selectFrom('promotions')
    .leftJoin('yearEndClasses as planned', 'planned.groupId', 'promotions.groupId')
    .select(['promotions.outcome', 'promotions.toName', 'basis', 'planned.outcome as classOutcome'])
    .where((eb) => eb.and({ studentId, 'promotions.year': yearOfTerm(term), isMain: 1 }))
    .executeTakeFirst();
  // One who comes straight back, from IX to X, has still graduated with his class.
  if (row?.basis === 'placed' && row.outcome === 'promoted' && row.classOutcome === 'graduated')
    return { outcome: row.classOutcome, to: '' };
  return row?.outcome && row.outcome !== 'unchanged' ? { outcome: row.outcome, to: row.toName } : undefined;
}
