import { FOREVER, shiftDate } from '@pesantren/contract';
import type { Dated } from '../../../tables/history';

// A list of spans is in order, and no two overlap.

export const dayBefore = (date: string): string => shiftDate(date, -1);
export const dayAfter = (date: string): string => shiftDate(date, 1);

export const spanOn = <Span extends Dated>(spans: readonly Span[], date: string): Span | undefined =>
  spans.find(({ firstDay, lastDay }) => firstDay <= date && date <= lastDay);

/** The parts of the spans that lie outside these days. */
export const without = <Span extends Dated>(spans: readonly Span[], { firstDay, lastDay }: Dated): Span[] =>
  spans.flatMap((span) => {
    if (span.lastDay < firstDay || span.firstDay > lastDay) return span;
    return [
      ...(span.firstDay < firstDay ? [{ ...span, lastDay: dayBefore(firstDay) }] : []),
      ...(span.lastDay > lastDay ? [{ ...span, firstDay: dayAfter(lastDay) }] : []),
    ];
  });

const valueOf = ({ firstDay, lastDay, ...value }: Dated) => JSON.stringify(Object.entries(value).sort());

/** Puts a span over the others, and joins neighbours that say the same. */
export function overlay<Span extends Dated>(spans: readonly Span[], added: Span): Span[] {
  const joined: Span[] = [];
  for (const span of [...without(spans, added), added].sort((a, b) => (a.firstDay < b.firstDay ? -1 : 1))) {
    const previous = joined.at(-1);
    if (previous && dayAfter(previous.lastDay) === span.firstDay && valueOf(previous) === valueOf(span))
      joined[joined.length - 1] = { ...previous, lastDay: span.lastDay };
    else joined.push(span);
  }
  return joined;
}

/** The day before the first change that is planned after `date`. */
export function untilNextChange(spans: readonly Dated[], date: string): string {
  const next = spans.find(({ firstDay }) => firstDay > date);
  return next ? dayBefore(next.firstDay) : FOREVER;
}
