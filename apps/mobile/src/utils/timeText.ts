import {
  DAY_MS,
  MINUTE_MS,
  type Moment,
  schoolDate,
  schoolTime,
  weekdayOf,
  zoneLabel,
} from '@pesantren/contract';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { id } from 'date-fns/locale/id';
import { parseISO } from 'date-fns/parseISO';
import { currentLanguage, t } from '../locales/translate';
import { instantOfPhoneTime, schoolToday, schoolZone } from '../services/clock';

const spell = (date: string, pattern: string) =>
  format(parseISO(date), pattern, { locale: currentLanguage() === 'id' ? id : enUS });

/** `Januari 2027` */
export const monthText = (month: string): string => spell(month, 'MMMM yyyy');

/** `Januari` */
export const monthName = (month: string): string => spell(month, 'MMMM');

/** `8 Januari 2027` */
export const dateText = (date: string): string => spell(date, 'd MMMM yyyy');

/** `Jumat, 8 Januari`, with the year if it is not this one. */
export function weekdayDateText(date: string): string {
  const isThisYear = date.slice(0, 4) === schoolToday().slice(0, 4);
  return `${t('common.weekdays').split(' ')[weekdayOf(date)]}, ${isThisYear ? spell(date, 'd MMMM') : dateText(date)}`;
}

/** `Hari ini`, `Kemarin`, `Besok`, a near day with its weekday, or a plain date. */
export function dayText(date: string): string {
  const daysAway = (Date.parse(date) - Date.parse(schoolToday())) / DAY_MS;
  const near = (['common.yesterday', 'common.today', 'common.tomorrow'] as const)[daysAway + 1];
  if (near) return t(near);
  return Math.abs(daysAway) < 7 ? weekdayDateText(date) : dateText(date);
}

/** `dayText` and `dateText` for an instant, by the school's calendar. */
export const dayOfText = (moment: Moment): string => dayText(schoolDate(moment, schoolZone()));
export const dateOfText = (moment: Moment): string => dateText(schoolDate(moment, schoolZone()));

/** `04:35` as `04.35` in Indonesian. */
export const clockText = (time: string): string =>
  currentLanguage() === 'id' ? time.replace(':', '.') : time;

/** `04.35 WIB`, in the school's zone. */
export const timeText = (moment: Moment): string =>
  `${clockText(schoolTime(moment, schoolZone()))}\u00a0${zoneLabel(schoolZone())}`;

/** `Kemarin, 19.40 WIB` */
export const momentText = (moment: Moment): string => `${dayOfText(moment)}, ${timeText(moment)}`;

/** `kemarin`, for the middle of a sentence. */
export function inlineDayText(date: string): string {
  const nearDays = [t('common.yesterday'), t('common.today'), t('common.tomorrow')];
  return nearDays.reduce((text, word) => text.replace(word, word.toLowerCase()), dayText(date));
}

/** `kemarin, 19.40 WIB` */
export const inlineMomentText = (moment: Moment): string =>
  `${inlineDayText(schoolDate(moment, schoolZone()))}, ${timeText(moment)}`;

/** `2 hari 3 jam` or `4 jam 50 menit` */
export function durationText(ms: number): string {
  const total = Math.max(1, Math.round(ms / MINUTE_MS));
  const counts = { days: Math.floor(total / 1440), hours: Math.floor(total / 60) % 24, minutes: total % 60 };
  const units = counts.days ? (['days', 'hours'] as const) : (['hours', 'minutes'] as const);
  return units
    .flatMap((unit) => (counts[unit] ? t(`common.${unit}`, { count: counts[unit] }) : []))
    .join(' ');
}

/** When an answer arrived, from the phone's own timestamp. */
export const updatedText = (phoneTimeMs: number): string =>
  t('common.updatedAt', { when: inlineMomentText(instantOfPhoneTime(phoneTimeMs)) });
