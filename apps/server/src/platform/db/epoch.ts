import { dateOfEpochDay, DAY_MS, MINUTE_MS } from '@pesantren/contract';

export { dateOfEpochDay };

/** A date as days since 1970. */
export const epochDay = (date: string): number => Date.parse(date) / DAY_MS;

const digits = (value: number, length: number) => String(value).padStart(length, '0');
const MINUTES = Array.from(
  { length: 24 * 60 },
  (_, n) => `T${digits(Math.floor(n / 60), 2)}:${digits(n % 60, 2)}:`,
);
const SECONDS = Array.from({ length: 60 }, (_, n) => digits(n, 2));
const THOUSANDTHS = Array.from({ length: 1000 }, (_, n) => `.${digits(n, 3)}Z`);

/** What `toISOString` gives. That alone would take longer than the query for a month's marks. */
export function instantOfEpochMs(ms: number): string {
  const day = Math.floor(ms / DAY_MS);
  const rest = ms - day * DAY_MS;
  const [minute, second] = [Math.floor(rest / MINUTE_MS), Math.floor(rest / 1000) % 60];
  return `${dateOfEpochDay(day)}${MINUTES[minute]}${SECONDS[second]}${THOUSANDTHS[rest % 1000]}`;
}
