// Rebuilds one student's classes from the names that 0.1.0 stamped on marks and grades. A migration never
// changes, so this keeps its own calendar: 0.1.0 knew only terms of July to December and January to June.
import { classLevel, shiftDate } from '@pesantren/contract';

export interface Stamp {
  date: string;
  name: string;
}

export interface ClassSpan {
  firstDay: string;
  lastDay: string;
  name: string;
  year: number;
}

export const yearOn = (date: string): number => Number(date.slice(0, 4)) - Number(date.slice(5) < '07');
const termStart = (date: string) => `${date.slice(0, 4)}-${date.slice(5) < '07' ? '01' : '07'}-01`;

export const daysOf = (term: string) =>
  term.endsWith('1')
    ? { first: `${term.slice(0, 4)}-07-01`, last: `${term.slice(0, 4)}-12-31` }
    : { first: `${term.slice(5, 9)}-01-01`, last: `${term.slice(5, 9)}-06-30` };

const byDate = (a: Stamp, b: Stamp) => (a.date < b.date ? -1 : Number(a.date > b.date));

/** A graded term was shown under its grades' class, so that must be its last. */
function withGradedTerm(stamps: Stamp[], term: string, name: string, today: string): Stamp[] {
  const { first, last } = daysOf(term);
  const within = stamps.filter(({ date }) => date >= first && date <= last);
  const agreeing = within.findLastIndex((stamp) => stamp.name === name);
  if (last >= today)
    return within.length || first > today ? stamps : [...stamps, { date: first, name }].sort(byDate);
  if (agreeing < 0) {
    const latest = within.at(-1)?.date;
    const date = !latest ? first : latest < last ? shiftDate(latest, 1) : last;
    return [...stamps.filter((stamp) => stamp.date !== date), { date, name }].sort(byDate);
  }
  const later = new Set(within.slice(agreeing + 1));
  const postponed = later.size ? [{ date: shiftDate(last, 1), name: within.at(-1)?.name ?? name }] : [];
  return [...postponed, ...stamps.filter((stamp) => !later.has(stamp))].sort(byDate);
}

interface Evidence {
  /** The class of each day with marks, in order. */
  marked: Stamp[];
  /** By term, in order. */
  graded: [term: string, name: string][];
  /** Today's class, and the day of the last logged move. */
  current: string;
  movedOn?: string;
  firstDay: string;
  lastDay: string;
  today: string;
}

export function classSpans({
  marked,
  graded,
  current,
  movedOn,
  firstDay,
  lastDay,
  today,
}: Evidence): ClassSpan[] {
  const stamps = graded.reduce((known, [term, name]) => withGradedTerm(known, term, name, today), marked);
  const changes: Stamp[] = [];
  for (const [index, stamp] of stamps.entries()) {
    const previous = stamps[index - 1];
    // Between two terms, the move was at the start of the later one.
    const date = previous && previous.date < termStart(stamp.date) ? termStart(stamp.date) : stamp.date;
    if (stamp.name !== previous?.name) changes.push({ date, name: stamp.name });
  }
  if (changes.at(-1)?.name !== current) {
    const latest = stamps.at(-1)?.date ?? '';
    const [lastGraded] = graded.at(-1) ?? [];
    const afterGrades =
      lastGraded && daysOf(lastGraded).last < today ? shiftDate(daysOf(lastGraded).last, 1) : '';
    const earliest =
      [latest && shiftDate(latest, 1), afterGrades, movedOn ?? termStart(today)].sort().at(-1) ?? today;
    changes.push({ date: [earliest, today, lastDay].sort()[0] ?? today, name: current });
  }

  const lastYear = yearOn(lastDay < today ? lastDay : today);
  return changes.flatMap(({ date, name }, index) => {
    const next = changes[index + 1];
    const days = { firstDay: index ? date : firstDay, lastDay: next ? shiftDate(next.date, -1) : lastDay };
    const movedUpEarly =
      date.slice(5, 7) >= '05' &&
      date.slice(5, 7) <= '06' &&
      (classLevel(name) ?? 0) > (classLevel(changes[index - 1]?.name ?? '') ?? Infinity);
    const fromYear = Math.min(yearOn(date), lastYear) + Number(movedUpEarly);
    const toYear = Math.max(fromYear, Math.min(yearOn(days.lastDay), lastYear));
    const spans = Array.from({ length: toYear - fromYear + 1 }, (_, offset) => {
      const year = fromYear + offset;
      return {
        name,
        year,
        firstDay: offset ? `${year}-07-01` : days.firstDay,
        lastDay: year < toYear ? `${year + 1}-06-30` : days.lastDay,
      };
    });
    return name ? spans.filter((span) => span.firstDay <= span.lastDay) : [];
  });
}
