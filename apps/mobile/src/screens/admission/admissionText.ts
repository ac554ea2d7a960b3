import { type AdmissionPeriod, type Applicant, applicantFields, formatRupiah } from '@pesantren/contract';
import { t } from '../../locales/translate';
import { dateText } from '../../utils/timeText';

type Period = Omit<AdmissionPeriod, 'information'>;

export const yearText = ({ year }: Period): string =>
  t('admission.schoolYear', { years: `${year}/${year + 1}` });

export const windowText = ({ opensAt, closesAt }: Period): string =>
  `${dateText(opensAt)} – ${dateText(closesAt)}`;

export const feeText = (amount: number): string => (amount ? formatRupiah(amount) : t('admission.free'));

/** The form's labels, each with its answer in words. Without an applicant the answers are blank. */
export function answersOf(child?: Applicant): { label: string; value: string }[] {
  const worded = child && {
    ...child,
    birthDate: dateText(child.birthDate),
    gender: t(`admission.genders.${child.gender}`),
    relation: t(`records.relation.${child.relation}`),
  };
  return (Object.keys(applicantFields) as (keyof Applicant)[]).map((name) => ({
    label: t(`admission.field.${name}`),
    value: worded?.[name] ?? '',
  }));
}
