import {
  CalculationParameters,
  Coordinates,
  HighLatitudeRule,
  PolarCircleResolution,
  PrayerTimes,
  Rounding,
} from 'adhan';
import { dateOfDay, dayNumber, MINUTE_MS } from '../days';
import { nearestCity, type Terrain } from '../places/cities';
import type { Place } from '../places/place';
import type { Position } from '../places/position';
import { wallClock } from './wallClock';

export const scheduleEntries = [
  'imsak',
  'fajr',
  'sunrise',
  'duha',
  'dhuhr',
  'asr',
  'maghrib',
  'isha',
] as const;
export type ScheduleEntry = (typeof scheduleEntries)[number];

export const dailyPrayers = ['fajr', 'dhuhr', 'asr', 'maghrib', 'isha'] as const;
type DailyPrayer = (typeof dailyPrayers)[number];

/** How far the sun is below the horizon, in degrees, in Kemenag's method. */
const depressions: Record<Terrain, { fajr: number; horizon: number; isha: number }> = {
  lowland: { fajr: 20, horizon: 1, isha: 18 },
  highland: { fajr: 20, horizon: 2, isha: 18 },
  mountain: { fajr: 21, horizon: 2, isha: 19 },
};
const DUHA_DEPRESSION = -4.5;

/** About the reach of a regency around its seat. */
const REGENCY_KM = 60;
const IMSAK_LEAD_MS = 10 * MINUTE_MS;
const SHORTEST_DUHA_WAIT_MS = 20 * MINUTE_MS;

/** adhan finds the moment of any sun angle when it is given as the Fajr (morning) or Isha (evening) angle. */
function sunTimes({ latitude, longitude }: Position, date: string, morning: number, evening = morning) {
  const coordinates = new Coordinates(latitude, longitude);
  const parameters = new CalculationParameters('Other', morning, evening);
  parameters.rounding = Rounding.None;
  parameters.highLatitudeRule = HighLatitudeRule.recommended(coordinates);
  parameters.polarCircleResolution = PolarCircleResolution.AqrabBalad;
  // adhan reads the calendar day from the Date's local fields.
  return new PrayerTimes(coordinates, new Date(`${date}T12:00:00`), parameters);
}

/** Kemenag's margin of caution (ihtiyat): a start is rounded up and delayed, an end rounded down and advanced. */
const safelyAfter = (moment: Date, minutes = 2) => (Math.ceil(+moment / MINUTE_MS) + minutes) * MINUTE_MS;
const safelyBefore = (moment: Date, minutes = 2) => (Math.floor(+moment / MINUTE_MS) - minutes) * MINUTE_MS;

function instantsOn(position: Position, date: string): Record<ScheduleEntry, number> {
  if (!(Math.abs(position.latitude) <= 90 && Math.abs(position.longitude) <= 180))
    throw new RangeError(`${position.latitude}, ${position.longitude} is not a latitude and a longitude.`);
  if (Number.isNaN(dayNumber(date)) || dateOfDay(dayNumber(date)) !== date)
    throw new RangeError(`${date} is not a date such as 2027-01-31.`);

  const depression = depressions[nearestCity(position, REGENCY_KM)?.terrain ?? 'lowland'];
  const day = sunTimes(position, date, depression.fajr, depression.isha);
  const horizon = sunTimes(position, date, depression.horizon);
  const fajr = safelyAfter(day.fajr);
  const sunrise = safelyBefore(horizon.fajr);
  return {
    imsak: fajr - IMSAK_LEAD_MS,
    fajr,
    sunrise,
    // In a far northern winter the sun never climbs to Duha's angle.
    duha: Math.max(
      safelyAfter(sunTimes(position, date, DUHA_DEPRESSION).fajr),
      sunrise + SHORTEST_DUHA_WAIT_MS,
    ),
    dhuhr: safelyAfter(day.dhuhr, 3),
    asr: safelyAfter(day.asr),
    maghrib: safelyAfter(horizon.isha),
    isha: safelyAfter(day.isha),
  };
}

/** One day's times as `HH:mm` in the place's IANA zone. `date` is `YYYY-MM-DD`. */
export function prayerSchedule({ date, ...place }: Place & { date: string }): Record<ScheduleEntry, string> {
  const instants = instantsOn(place, date);
  return Object.fromEntries(
    scheduleEntries.map((entry) => [entry, wallClock(instants[entry], place.timeZone).time]),
  ) as Record<ScheduleEntry, string>;
}

export interface UpcomingPrayer {
  prayer: DailyPrayer;
  /** The day whose schedule lists it. */
  date: string;
  time: string;
  minutesLeft: number;
}

export function upcomingPrayer(place: Place, nowMs: number): UpcomingPrayer {
  // From yesterday, since a northern summer's Isha falls after midnight.
  for (let day = dayNumber(wallClock(nowMs, place.timeZone).date) - 1; ; day++) {
    const date = dateOfDay(day);
    const instants = instantsOn(place, date);
    const prayer = dailyPrayers.find((name) => instants[name] > nowMs);
    if (!prayer) continue;
    const { time } = wallClock(instants[prayer], place.timeZone);
    return { prayer, date, time, minutesLeft: Math.ceil((instants[prayer] - nowMs) / MINUTE_MS) };
  }
}
