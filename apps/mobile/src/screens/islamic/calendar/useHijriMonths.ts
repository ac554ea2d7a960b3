import { type HijriDate, hijriMonths } from '@pesantren/islamic';
import { useMemo } from 'react';
import { useResource } from '../../../hooks/useResource';
import { t } from '../../../locales/translate';

/** The bundled table at once, and the school's announced starts as soon as they are known. */
export function useHijriMonths() {
  const announced = useResource('listMonthStarts', {});
  const months = useMemo(() => hijriMonths(announced.data?.items), [announced.data]);
  return { months, announced };
}

/** `Ramadan 1448 H` */
export const hijriMonthText = ({ year, month }: Omit<HijriDate, 'day'>): string =>
  t('islamic.hijri.monthOfYear', { month: t('islamic.hijri.months').split(', ')[month - 1], year });

export const hijriDateText = (date: HijriDate): string => `${date.day} ${hijriMonthText(date)}`;
