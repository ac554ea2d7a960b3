import type { FaultCode } from '../core/faults';

/** From a playgroup to grown students. Outside these ages the year is a slip. */
const ages = { youngest: 2, oldest: 70 };

/** Why a student or an applicant can't have been born on this date, if they can't. */
export function birthDateFault(birthDate: string, today: string): FaultCode | undefined {
  if (birthDate > today) return 'in_future';
  const hadBirthday = birthDate.slice(5) <= today.slice(5);
  const age = Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4)) - (hadBirthday ? 0 : 1);
  return age < ages.youngest || age > ages.oldest ? 'unlikely_age' : undefined;
}
