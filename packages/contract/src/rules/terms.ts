/** `2026/2027-1` is Ganjil, July to December; `2026/2027-2` is Genap. Terms sort as text. */
export function isTerm(value: string): boolean {
  const match = /^(2\d{3})\/(\d{4})-[12]$/.exec(value);
  return match !== null && Number(match[2]) === Number(match[1]) + 1;
}

export function termOf(date: string): string {
  const year = Number(date.slice(0, 4));
  return date.slice(5, 7) >= '07' ? `${year}/${year + 1}-1` : `${year - 1}/${year}-2`;
}

export const termParts = (term: string) => ({ year: term.slice(0, 9), isOdd: term.endsWith('1') });

export const termDates = (term: string) =>
  termParts(term).isOdd
    ? { first: `${term.slice(0, 4)}-07-01`, last: `${term.slice(0, 4)}-12-31` }
    : { first: `${term.slice(5, 9)}-01-01`, last: `${term.slice(5, 9)}-06-30` };

export const previousTerm = (term: string): string =>
  termParts(term).isOdd ? termOf(`${term.slice(0, 4)}-01-01`) : `${termParts(term).year}-1`;

/** The term that the school has pinned, or else the calendar's. */
export const activeTerm = (school: { currentTerm: string | null }, today: string): string =>
  school.currentTerm ?? termOf(today);
