import { DAY_MS, HOUR_MS, MINUTE_MS } from '@pesantren/contract';

/** A date as days since 1970. */
export const epochDay = (date: string): number => Date.parse(date) / DAY_MS;

const KEPT_DATES = 4096;
// Not an LRU cache, whose bookkeeping shows when a profile looks up hundreds of days.
const dates = new Map<number, string>();

export function dateOfEpochDay(day: number): string {
  let date = dates.get(day);
  if (date) return date;
  if (dates.size >= KEPT_DATES) dates.clear();
  dates.set(day, (date = new Date(day * DAY_MS).toISOString().slice(0, 10)));
  return date;
}

const digits = (count: number, length: number) =>
  Array.from({ length: count }, (_, value) => String(value).padStart(length, '0'));
const [SIXTIETHS, THOUSANDTHS] = [digits(60, 2), digits(1000, 3)];
const sixtieths = (value: number) => SIXTIETHS[Math.floor(value) % 60];

/** What `toISOString` gives. That alone would take longer than the query for a month's marks. */
export function instantOfEpochMs(ms: number): string {
  const day = Math.floor(ms / DAY_MS);
  const rest = ms - day * DAY_MS;
  const time = `${sixtieths(rest / HOUR_MS)}:${sixtieths(rest / MINUTE_MS)}:${sixtieths(rest / 1000)}`;
  return `${dateOfEpochDay(day)}T${time}.${THOUSANDTHS[rest % 1000]}Z`;
}
