import type { genders, RosterField, StudentStatus } from '@pesantren/contract';
import { t } from '../../locales/translate';
import { phoneText } from '../../utils/recordText';
import { dateText } from '../../utils/timeText';

export function rosterValueText(field: RosterField, value: string | null | undefined): string {
  if (!value) return '–';
  if (field === 'status') return t(`records.studentStatus.${value as StudentStatus}`);
  if (field === 'gender') return t(`admission.genders.${value as (typeof genders)[number]}`);
  if (field === 'birthDate' || field === 'firstDay') return dateText(value);
  return field.endsWith('Phone') ? phoneText(value) : value;
}

/** `Kamar: Umar 2` */
export const rosterFactText = (field: RosterField, value: string): string =>
  `${t(`students.roster.${field}`)}: ${rosterValueText(field, value)}`;
