import { shiftDate } from './schoolTime';

/** Days from the first to the last, both included. */
export interface Period {
  first: string;
  last: string;
}

/** The ends of a period that has none. They compare as text like any date. */
export const BEGINNING = '0001-01-01';
export const FOREVER = '9999-12-31';

export interface TermCalendar {
  /** First days that differ from 1 July and 1 January, by term. */
  termStarts: Record<string, string>;
}

/** `2026/2027-1` is Ganjil and `2026/2027-2` is Genap. Terms sort as text. */
export function isTerm(value: string): boolean {
  const match = /^(2\d{3})\/(\d{4})-[12]$/.exec(value);
  return match !== null && Number(match[2]) === Number(match[1]) + 1;
}

export const termParts = (term: string) => ({ year: term.slice(0, 9), isOdd: term.endsWith('1') });

/** A school year goes by the calendar year in which it starts. */
export const yearOfTerm = (term: string): number => Number(term.slice(0, 4));
export const termIn = (year: number, half: 1 | 2): string =>
  `${String(year).padStart(4, '0')}/${year + 1}-${half}`;

export const previousTerm = (term: string): string =>
  termParts(term).isOdd ? termIn(yearOfTerm(term) - 1, 2) : termIn(yearOfTerm(term), 1);
export const nextTerm = (term: string): string =>
  termParts(term).isOdd ? termIn(yearOfTerm(term), 2) : termIn(yearOfTerm(term) + 1, 1);

const firstDayOf = (term: string, { termStarts }: TermCalendar) =>
  termStarts[term] ?? (termParts(term).isOdd ? `${term.slice(0, 4)}-07-01` : `${term.slice(5, 9)}-01-01`);

export const termDates = (term: string, calendar: TermCalendar): Period => ({
  first: firstDayOf(term, calendar),
  last: shiftDate(firstDayOf(nextTerm(term), calendar), -1),
});

export function termOf(date: string, calendar: TermCalendar): string {
  let term = termIn(Number(date.slice(0, 4)), 1);
  while (firstDayOf(nextTerm(term), calendar) <= date) term = nextTerm(term);
  while (firstDayOf(term, calendar) > date) term = previousTerm(term);
  return term;
}

/** The term that the school has pinned, or else the calendar's. */
export const activeTerm = (school: TermCalendar & { currentTerm: string | null }, today: string): string =>
  school.currentTerm ?? termOf(today, school);

const REPORTING_DAYS = 42;

/** The term whose report cards are being made: in a term's first six weeks, the one that has just ended. */
export function reportingTerm(school: Parameters<typeof activeTerm>[0], today: string): string {
  const term = activeTerm(school, today);
  return today < shiftDate(firstDayOf(term, school), REPORTING_DAYS) ? previousTerm(term) : term;
}
