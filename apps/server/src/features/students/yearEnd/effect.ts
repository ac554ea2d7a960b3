import { BEGINNING, FOREVER, groupKinds, isEnrolled } from '@pesantren/contract';
import type { Row } from '../../../platform/db/tables';
import type { Dated } from '../../../tables/history';
import type { GroupDirectory } from '../history/groups';
import type { History } from '../history/history';
import { dayAfter, dayBefore, overlay, spanOn, untilNextChange, without } from '../history/spans';
import { type Decision, isLeaving } from './decide';

// A decision is written into a history and taken out again in memory. `day` is when the plan takes effect.

export type Promotion = Row<'promotions'>;

const leavesSchool = ({ isMain, outcome }: Decision) => Boolean(isMain) && isLeaving(outcome);

const partsOf = (decision: Decision): (keyof History)[] =>
  leavesSchool(decision) ? ['enrolments', ...groupKinds] : [decision.kind];

/** A change on the day itself is kept without its date, since the calendar can still move that day. */
function laterChanges(history: History, decision: Decision, day: string): string {
  const changes = partsOf(decision).flatMap((part) => {
    const later = history[part]
      .filter(({ firstDay }) => firstDay >= day)
      .map((span) => (span.firstDay === day ? { ...span, firstDay: BEGINNING } : span));
    return later.length ? [[part, later] as const] : [];
  });
  return JSON.stringify(Object.fromEntries(changes));
}

function endGroupsWhileAway(history: History): void {
  for (const absence of history.enrolments)
    if (!isEnrolled(absence)) for (const kind of groupKinds) history[kind] = without(history[kind], absence);
}

/** Replaces the days from `day` on that the student would still spend in the old year's class. */
export function carryOut(
  history: History,
  decision: Decision,
  day: string,
  directory: GroupDirectory,
): Promotion {
  const { studentId, year, kind, outcome, toName, basis } = decision;
  const promotion = { ...decision, toGroupId: null, replaced: laterChanges(history, decision, day) };
  if (basis === 'placed' && !toName) return promotion;
  if (decision.isMain && isLeaving(outcome)) {
    const absences = history.enrolments.filter((span) => !isEnrolled(span));
    const days = { firstDay: day, lastDay: untilNextChange(absences, day) };
    history.enrolments = overlay(history.enrolments, { studentId, status: outcome, ...days });
    endGroupsWhileAway(history);
    return promotion;
  }
  const group = toName ? directory.groupFor(kind, toName, day) : undefined;
  for (const old of history[kind].filter((span) => span.year <= year && span.lastDay >= day)) {
    const days = { firstDay: old.firstDay > day ? old.firstDay : day, lastDay: old.lastDay };
    history[kind] = group
      ? overlay(history[kind], { ...old, ...days, groupId: group.id, name: group.name, year: group.year })
      : without(history[kind], days);
  }
  return group ? { ...promotion, toName: group.name, toGroupId: group.id } : promotion;
}

/** The last day on which the history shows the promotion, if it still does so on `day`. */
export function standsUntil(history: History, promotion: Promotion, day: string): string | undefined {
  if (leavesSchool(promotion)) {
    const enrolment = spanOn(history.enrolments, day);
    return enrolment?.status === promotion.outcome ? enrolment.lastDay : undefined;
  }
  const spans = history[promotion.kind];
  if ((spanOn(spans, day)?.groupId ?? null) !== promotion.toGroupId) return undefined;
  return untilNextChange(
    spans.filter(({ groupId }) => groupId !== promotion.toGroupId),
    day,
  );
}

/** Over `days`, lets the eve's span run on, under the changes that had been set. */
function restored<Span extends Dated>(spans: Span[], days: Dated, later: readonly Span[] = []): Span[] {
  const running = spanOn(spans, dayBefore(days.firstDay));
  const outside = [
    { firstDay: BEGINNING, lastDay: dayBefore(days.firstDay) },
    ...(days.lastDay === FOREVER ? [] : [{ firstDay: dayAfter(days.lastDay), lastDay: FOREVER }]),
  ];
  return outside
    .reduce<Span[]>(without, [...(running ? [{ ...running, ...days }] : []), ...later])
    .reduce<Span[]>(overlay, without(spans, days));
}

/** Takes a promotion out again. Whatever the office has changed since stays. */
export function takeBack(history: History, promotion: Promotion, day: string): void {
  const lastDay = standsUntil(history, promotion, day);
  const enrolment = spanOn(history.enrolments, dayBefore(day));
  const wroteNothing = promotion.basis === 'placed' && !promotion.toGroupId;
  if (!lastDay || wroteNothing || !enrolment || !isEnrolled(enrolment)) return;
  const days = { firstDay: day, lastDay };
  const later = JSON.parse(promotion.replaced) as Partial<History>;
  for (const part of partsOf(promotion))
    if (part === 'enrolments') history[part] = restored(history[part], days, later[part]);
    else history[part] = restored(history[part], days, later[part]);
  endGroupsWhileAway(history);
}
