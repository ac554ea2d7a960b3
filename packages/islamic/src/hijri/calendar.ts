import table from '../../data/hijri.json';
import { dateOfDay, dayNumber } from '../days';

/** A month's first day. `month` is 1 for Muharram. */
export interface MonthStart {
  year: number;
  month: number;
  startsOn: string;
}

export interface HijriMonth extends MonthStart {
  days: number;
  /** Whether the start was announced, and not only computed. */
  isAnnounced: boolean;
}

export interface HijriDate {
  year: number;
  month: number;
  day: number;
}

const SHORT_MONTH = 29;
const LONG_MONTH = 30;

const tableIndex = ({ year, month }: Omit<MonthStart, 'startsOn'>) =>
  (year - table.year) * 12 + month - table.month;

/**
 * The months of the bundled MABIMS table, with announced starts in place of computed ones. Later months
 * move only as far as it takes to keep each at 29 or 30 days.
 */
export function hijriMonths(announced: readonly MonthStart[] = []): HijriMonth[] {
  const announcedDays = new Map(announced.map((start) => [tableIndex(start), dayNumber(start.startsOn)]));
  let first = dayNumber(table.startsOn);
  let computedNext = first;
  return table.lengths.map((length, index) => {
    computedNext += length;
    const wanted = (announcedDays.get(index + 1) ?? computedNext) - first;
    const sinceMuharram = table.month - 1 + index;
    const month = {
      year: table.year + Math.floor(sinceMuharram / 12),
      month: (sinceMuharram % 12) + 1,
      startsOn: dateOfDay(first),
      days: Math.min(LONG_MONTH, Math.max(SHORT_MONTH, wanted)),
      isAnnounced: announcedDays.get(index) === first,
    };
    first += month.days;
    return month;
  });
}

export const dateInMonth = ({ startsOn }: MonthStart, day: number): string =>
  dateOfDay(dayNumber(startsOn) + day - 1);

/** The two dates on which a month can begin, or none for a month that the table can't place. */
export function possibleStarts(months: readonly HijriMonth[], month: Omit<MonthStart, 'startsOn'>): string[] {
  const previous = months[tableIndex(month) - 1];
  return previous ? [SHORT_MONTH, LONG_MONTH].map((days) => dateInMonth(previous, days + 1)) : [];
}

/** The position of the month that holds a date, or -1 outside the table. */
export const monthIndexOf = (months: readonly HijriMonth[], date: string): number =>
  months.findIndex(
    (month, index) =>
      month.startsOn <= date && date < (months[index + 1]?.startsOn ?? dateInMonth(month, month.days + 1)),
  );

/** The Hijri date of a day's daylight hours. */
export function hijriDateOf(months: readonly HijriMonth[], date: string): HijriDate | undefined {
  const found = months[monthIndexOf(months, date)];
  return (
    found && { year: found.year, month: found.month, day: dayNumber(date) - dayNumber(found.startsOn) + 1 }
  );
}

/** The announced starts that can't hold, since a month before them would not have 29 or 30 days. */
export function overriddenStarts(announced: readonly MonthStart[]): MonthStart[] {
  const months = hijriMonths(announced);
  return announced.filter((start) => !months[tableIndex(start)]?.isAnnounced);
}
