import { DAY_MS } from '@pesantren/contract';
import { t } from '../../../locales/translate';
import { schoolToday } from '../../../services/clock';

export const daysSince = (date: string): number => (Date.parse(schoolToday()) - Date.parse(date)) / DAY_MS;

/** Each is used from `from` days on. */
const units = [
  { unit: 'years', days: 365, from: 365 },
  { unit: 'months', days: 30.4, from: 61 },
  { unit: 'weeks', days: 7, from: 14 },
  { unit: 'days', days: 1, from: 1 },
] as const;

function timeSince(date: string, words: 'age' | 'ago'): string {
  const passed = daysSince(date);
  const fitting = units.find(({ from }) => passed >= from);
  return t(
    `recitation.${words}.${fitting?.unit ?? 'today'}`,
    fitting && { count: Math.floor(passed / fitting.days) },
  );
}

/** `3 pkn`, short enough for a tile of the map. */
export const ageText = (date: string): string => timeSince(date, 'age');

/** `3 pekan lalu` */
export const agoText = (date: string): string => timeSince(date, 'ago');
