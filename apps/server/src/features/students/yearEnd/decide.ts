import {
  classLevel,
  groupNameKey,
  isEnrolled,
  type PlannedClass,
  shiftDate,
  yearlyKinds,
  type YearOutcome,
} from '@pesantren/contract';
import type { Row } from '../../../platform/db/tables';
import type { History } from '../history/history';
import { dayBefore, spanOn } from '../history/spans';
import { exceptionKey, type Plan } from './plan';

export type Decision = Omit<Row<'promotions'>, 'toGroupId' | 'replaced'>;
type Verdict = Pick<Decision, 'basis' | 'outcome' | 'toName'>;

/** Who first came this near to the year's end is next year's intake, entered early. */
const NEWCOMER_DAYS = 30;

export const isLeaving = (outcome: YearOutcome | null): outcome is 'graduated' | 'withdrawn' =>
  outcome === 'graduated' || outcome === 'withdrawn';

/** What the office has set for the new year outside the plan, which the plan keeps. */
function placedVerdict(plan: Plan, history: History, { kind, name, to }: PlannedClass): Verdict | undefined {
  const { year, firstDay, lastDay } = plan;
  const next = history[kind].find((span) => span.year > year && span.lastDay >= firstDay);
  const leaving = history.enrolments.find((span) => span.firstDay > lastDay && !isEnrolled(span));
  if (
    leaving &&
    (leaving.firstDay <= firstDay || leaving.status === 'graduated') &&
    (!next || leaving.firstDay < next.firstDay)
  )
    return {
      basis: 'placed',
      outcome: leaving.status === 'graduated' ? 'graduated' : 'withdrawn',
      toName: '',
    };
  if (!next)
    return spanOn(history[kind], firstDay)
      ? undefined
      : { basis: 'placed', outcome: 'unchanged', toName: '' };
  const hasMovedUp =
    (classLevel(next.name) ?? 0) > (classLevel(name) ?? Infinity) ||
    groupNameKey(next.name) === groupNameKey(to);
  return { basis: 'placed', outcome: hasMovedUp ? 'promoted' : 'unchanged', toName: next.name };
}

/** Decides students whose histories do not yet show the plan. The main class comes first. */
export function decider(plan: Plan): (studentId: string, history: History) => Decision[] {
  const { year, lastDay } = plan;
  const eve = dayBefore(plan.firstDay);
  const newSince = shiftDate(lastDay, -NEWCOMER_DAYS);

  function verdictOf(studentId: string, history: History, planned: PlannedClass): Verdict {
    const { kind, name } = planned;
    const placed = placedVerdict(plan, history, planned);
    if (placed) return placed;
    const verdict = (basis: Verdict['basis'], outcome: Verdict['outcome'], to = '') => ({
      basis,
      outcome,
      toName: isLeaving(outcome) ? '' : to || name,
    });
    const exception = plan.exceptions.get(exceptionKey({ studentId, kind }));
    if (exception) return verdict('name', exception.outcome, exception.toName);
    if (spanOn(history.enrolments, eve)?.status === 'on_leave') return verdict('on_leave', null);
    if ((history.enrolments[0]?.firstDay ?? '') > newSince) return verdict('newcomer', 'unchanged');
    return verdict('class', planned.outcome, planned.to);
  }

  return (studentId, history) => {
    const mainKind = spanOn(history.class, lastDay) ? 'class' : 'diniyah';
    const decisions = yearlyKinds.flatMap((kind) => {
      const planned = plan.classes.get(spanOn(history[kind], lastDay)?.groupId ?? '');
      if (!planned) return [];
      const verdict = verdictOf(studentId, history, planned);
      return {
        studentId,
        year,
        kind,
        groupId: planned.groupId,
        isMain: Number(kind === mainKind),
        ...verdict,
      };
    });
    // One who leaves the school joins no diniyah class.
    const leaves = decisions.some(({ isMain, outcome }) => isMain && isLeaving(outcome));
    return decisions.filter(
      ({ isMain, basis, outcome }) => isMain || (isLeaving(outcome) ? basis !== 'placed' : !leaves),
    );
  };
}
