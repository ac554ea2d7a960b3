export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// Indonesia has no daylight saving, so fixed offsets are exact and need no zone data on the phone.
const zones = {
  'Asia/Jakarta': { label: 'WIB', offsetHours: 7 },
  'Asia/Makassar': { label: 'WITA', offsetHours: 8 },
  'Asia/Jayapura': { label: 'WIT', offsetHours: 9 },
} as const;

export type SchoolZone = keyof typeof zones;
export const schoolZones = Object.keys(zones) as SchoolZone[];
export const zoneLabel = (zone: SchoolZone): string => zones[zone].label;

/** An ISO string or epoch milliseconds. */
export type Moment = string | number;

export const toInstant = (moment: Moment): string => new Date(moment).toISOString();

export const later = (moment: Moment, byMs: number): string => toInstant(new Date(moment).getTime() + byMs);

const KEPT_DATES = 4096;
const dates = new Map<number, string>();

/** The date so many days after 1970-01-01. Formatting is slow, and the same few hundred come up all the time. */
export function dateOfEpochDay(day: number): string {
  let date = dates.get(day);
  if (date) return date;
  if (dates.size >= KEPT_DATES) dates.clear();
  dates.set(day, (date = toInstant(day * DAY_MS).slice(0, 10)));
  return date;
}

const dateAfter = (moment: Moment, byMs: number) =>
  dateOfEpochDay(Math.floor((new Date(moment).getTime() + byMs) / DAY_MS));

const offsetMs = (zone: SchoolZone) => zones[zone].offsetHours * HOUR_MS;

/** `YYYY-MM-DD` at the school. */
export const schoolDate = (moment: Moment, zone: SchoolZone): string => dateAfter(moment, offsetMs(zone));

/** `HH:mm` at the school. */
export const schoolTime = (moment: Moment, zone: SchoolZone): string =>
  later(moment, offsetMs(zone)).slice(11, 16);

/** `HH:mm` as milliseconds since midnight. */
export const msOfDay = (time: string): number =>
  Number(time.slice(0, 2)) * HOUR_MS + Number(time.slice(3, 5)) * MINUTE_MS;

/** How far into that date at the school an instant is. */
export const msIntoDay = (instant: string, date: string, zone: SchoolZone): number =>
  Date.parse(instant) + offsetMs(zone) - Date.parse(date);

/** The instant at which the school's clock shows this date and time. */
export const instantAt = (date: string, time: string, zone: SchoolZone): string =>
  later(`${date}T${time}:00Z`, -offsetMs(zone));

export const shiftDate = (date: string, days: number): string => dateAfter(date, days * DAY_MS);

export function shiftMonth(month: string, months: number): string {
  const first = new Date(`${month}-01`);
  first.setUTCMonth(first.getUTCMonth() + months);
  return first.toISOString().slice(0, 7);
}

export const monthOf = (date: string): string => date.slice(0, 7);

/** 0 for Monday to 6 for Sunday. */
export const weekdayOf = (date: string): number => (new Date(date).getUTCDay() + 6) % 7;

export const mondayOf = (date: string): string => shiftDate(date, -weekdayOf(date));

export const isCalendarDate = (value: string): boolean =>
  /^[12]\d{3}-\d\d-\d\d$/.test(value) && !Number.isNaN(Date.parse(value)) && shiftDate(value, 0) === value;
