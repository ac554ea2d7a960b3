import { holidayOn, type Profile, type SchoolSettings } from '@pesantren/contract';

export type DayOff = { reason: 'beforeArrival' | 'notEnrolled' } | { reason: 'holiday'; name: string };

/** Why no roll at all is expected for the student on that day, if so. */
export function dayOffOn(
  { stays, arrivesOn }: Profile,
  school: SchoolSettings,
  date: string,
): DayOff | undefined {
  const isEnrolled =
    stays.some(({ first, last }) => first <= date && date <= last) || (arrivesOn && arrivesOn <= date);
  if (!isEnrolled)
    return { reason: date < (stays[0]?.first ?? arrivesOn ?? '') ? 'beforeArrival' : 'notEnrolled' };
  const holiday = holidayOn(school, date);
  return holiday && { reason: 'holiday', name: holiday.name };
}
