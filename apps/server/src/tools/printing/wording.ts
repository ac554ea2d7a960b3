import { termParts } from '@pesantren/contract';

const longDate = new Intl.DateTimeFormat('id', { dateStyle: 'long', timeZone: 'UTC' });

/** `2027-01-20` as `20 Januari 2027`. */
export const printedDate = (date: string): string => longDate.format(new Date(date));

export const printedNumber = new Intl.NumberFormat('id').format;

export function printedTerm(term: string): string {
  const { year, isOdd } = termParts(term);
  return `${isOdd ? 'Ganjil' : 'Genap'} ${year}`;
}
