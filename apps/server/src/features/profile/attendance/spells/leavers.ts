import { holidayOn, shiftDate } from '@pesantren/contract';
import { expressionBuilder } from 'kysely';
import type { Row, Tables } from '../../../../platform/db/tables';
import type { RequestContext } from '../../../../platform/services';

/** Students often come back on the weekend before lessons start. */
const DAYS_BEFORE_LESSONS = 2;

/**
 * The permits from a group leave of students who leave the school before lessons start again. They go home with
 * everyone else and are enrolled until the year's last day, but nobody waits for them.
 */
export function isLeaversPermit({ school, today }: RequestContext) {
  const eb = expressionBuilder<Tables, 'permits'>();
  const resumesBy = shiftDate(holidayOn(school, today)?.last ?? today, DAYS_BEFORE_LESSONS);
  return eb.and([
    eb('permits.leaveId', 'is not', null),
    eb.exists(
      eb
        .selectFrom('enrolments')
        .select('enrolments.studentId')
        .whereRef('enrolments.studentId', '=', 'permits.studentId')
        .where('enrolments.status', 'in', ['graduated', 'withdrawn'])
        .where('enrolments.firstDay', '<=', resumesBy)
        .where('enrolments.lastDay', '>=', today),
    ),
  ]);
}

/** Takes the deadline off the spells of those permits, so that they never turn overdue. */
export async function excuseLeavers<S extends Row<'spells'>>(
  context: RequestContext,
  spells: S[],
  studentId?: string,
): Promise<S[]> {
  if (!spells.some(({ due, isEnded }) => due && !isEnded)) return spells;
  let query = context.db
    .selectFrom('permits')
    .select('id')
    .where('status', '=', 'out')
    .where(isLeaversPermit(context));
  if (studentId) query = query.where('studentId', '=', studentId);
  const excused = new Set((await query.execute()).map(({ id }) => id));
  return spells.map((spell) => (excused.has(spell.recordId) ? { ...spell, due: null } : spell));
}
