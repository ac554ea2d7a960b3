import { isCalendarDate, shiftDate } from '@pesantren/contract';

/** Indonesian, with its older spellings, and English. */
const MONTHS = [
  'jan|januari|january',
  'feb|peb|februari|pebruari|febuari|february',
  'mar|mrt|maret|march',
  'apr|april',
  'mei|may',
  'jun|juni|june',
  'jul|juli|july',
  'agu|ags|agt|agus|agst|agust|agustus|aug|august',
  'sep|sept|september',
  'okt|oktober|oct|october',
  'nov|nop|november|nopember',
  'des|desember|dec|december',
].map((names) => names.split('|'));

const TIME = /[ t]\d\d?[:.]\d\d([:.]\d\d)?(\.\d+)?( ?[ap]m|z|[+-]\d\d:\d\d)?$/;
// A date may follow a place or a weekday, as in `Kediri, 5 Mei 2012`.
const START = String.raw`(?:^|\p{L}[ ,./-]*)`;
const dateForm = (pattern: string) => new RegExp(`${START}${pattern.replaceAll('_', '[ ,./-]+')}\\.?$`, 'u');
const YEAR_FIRST = dateForm(String.raw`(\d{4})_(\d\d?)_(\d\d?)`);
const IN_FIGURES = dateForm(String.raw`(\d\d?)_(\d\d?)_(\d{4}|\d\d)`);
const DAY_AND_NAME = dateForm(String.raw`(\d\d?)(?:st|nd|rd|th)?[ ./-]*([a-z]+)[ ,./'-]*(\d{4}|\d\d)`);
const NAME_AND_DAY = /([a-z]+)\.? (\d\d?)(?:st|nd|rd|th)?,? (\d{4})$/;
const EXCEL_DAY_NUMBER = /^(\d{5})([.,]\d+)?$/;
const EXCEL_DAY_ZERO = '1899-12-30';

/** An earlier year is a slip, or a Hijri one. */
const EARLIEST = '1940-01-01';
const LONGEST_CELL = 120;
/** Fewer dates than this can fall into a pattern by chance. */
const PATTERN_SIZE = 3;

interface Parts {
  form: 'yearFirst' | 'figures' | 'plain';
  year: string;
  month: number;
  day: number;
}

const monthNumber = (name = '') => MONTHS.findIndex((names) => names.includes(name)) + 1;

function partsOf(cell: string): Parts | undefined {
  if (cell.length > LONGEST_CELL) return undefined;
  const whole = cell
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\p{Pd}/gu, '-');
  const dayNumber = EXCEL_DAY_NUMBER.exec(whole)?.[1];
  if (dayNumber) return partsOf(shiftDate(EXCEL_DAY_ZERO, Number(dayNumber)));

  for (const text of [whole, whole.replace(TIME, '')]) {
    const parts = (form: Parts['form'], pattern: RegExp, order: string): Parts | undefined => {
      const match = pattern.exec(text);
      if (!match) return undefined;
      const [year = '', month, day] = [...'ymd'].map((part) => match[order.indexOf(part) + 1]);
      return { form, year, month: Number(month) || monthNumber(month), day: Number(day) };
    };
    const found = [
      parts('yearFirst', YEAR_FIRST, 'ymd'),
      parts('figures', IN_FIGURES, 'dmy'),
      parts('plain', DAY_AND_NAME, 'dmy'),
      parts('plain', NAME_AND_DAY, 'mdy'),
    ].find((candidate) => candidate?.month);
    if (found) return found;
  }
  return undefined;
}

function dateOf({ year, month, day }: Parts, latest: string): string | undefined {
  const years = year.length === 2 ? [`20${year}`, `19${year}`] : [year];
  return years
    .map((full) => [full, month, day].map((part) => String(part).padStart(2, '0')).join('-'))
    .find((date) => isCalendarDate(date) && EARLIEST <= date && date <= latest);
}

export type DateReading = { date: string; problem?: undefined } | { problem: 'bad_date' | 'ambiguous_date' };

/**
 * Reads the dates of one column, none later than `latest`. Figures are day first, unless the column as a whole,
 * or the other dates `beside` it, cast doubt on that.
 */
export function dateReader(
  column: readonly string[],
  latest: string,
  beside: readonly string[] = [],
): (cell: string) => DateReading {
  const all = new Map([...new Set(column)].map((cell) => [cell, partsOf(cell)]));
  const inForm = (form: Parts['form']) =>
    [...all.values()].flatMap((parts) => (parts?.form === form ? parts : []));
  const [figures, yearFirst] = [inForm('figures'), inForm('yearFirst')];
  const hasMonthFirst = [...figures, ...[...new Set(beside)].flatMap((cell) => partsOf(cell) ?? [])].some(
    ({ form, day, month }) => form === 'figures' && day <= 12 && month > 12 && month <= 31,
  );
  const hasDayFirst = figures.some(({ day }) => day > 12);
  // An American Excel turns a typed 05/06/2012 into 6 May, and leaves 17/08/2012 as text.
  const isSwappedByExcel =
    Math.min(figures.length, yearFirst.length) >= PATTERN_SIZE &&
    figures.every(({ day }) => day > 12) &&
    yearFirst.every(({ day }) => day <= 12);

  function isAmbiguous({ form, year, month, day }: Parts): boolean {
    if (day > 12 || month > 12 || day === month) return false;
    // A year of two digits is how an American Excel saves a date.
    if (form === 'figures') return hasMonthFirst || (year.length === 2 && !hasDayFirst);
    return form === 'yearFirst' && isSwappedByExcel;
  }

  return (cell) => {
    const parts = all.get(cell);
    if (parts && isAmbiguous(parts)) return { problem: 'ambiguous_date' };
    const date = parts && dateOf(parts, latest);
    return date ? { date } : { problem: 'bad_date' };
  };
}
