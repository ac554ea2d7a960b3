import { dateInMonth, type HijriMonth, monthIndexOf } from './calendar';

const observances = [
  { key: 'newYear', month: 1, day: 1 },
  { key: 'ashura', month: 1, day: 10 },
  { key: 'mawlid', month: 3, day: 12 },
  { key: 'israMiraj', month: 7, day: 27 },
  { key: 'midShaban', month: 8, day: 15 },
  { key: 'ramadan', month: 9, day: 1 },
  { key: 'nuzulQuran', month: 9, day: 17 },
  { key: 'eidFitr', month: 10, day: 1 },
  { key: 'arafah', month: 12, day: 9 },
  { key: 'eidAdha', month: 12, day: 10 },
] as const;

export type Observance = (typeof observances)[number];

export const observancesIn = (month: number): Observance[] =>
  observances.filter((day) => day.month === month);

/** The next time that each one falls, on `from` or later. */
export const comingObservances = (months: readonly HijriMonth[], from: string) =>
  months
    .slice(monthIndexOf(months, from))
    .flatMap((month) =>
      observancesIn(month.month).map(({ key, day }) => ({ key, month, day, date: dateInMonth(month, day) })),
    )
    .filter(({ date }) => date >= from)
    .slice(0, observances.length);
