import { type AssessmentKind, type ScoreLine, titleKey } from '@pesantren/contract';
import { t } from '../../../locales/translate';

export type SheetAssessment = Pick<ScoreLine['assessments'][number], 'kind' | 'title' | 'date'> & {
  count: number;
};

/** The assessments that a sheet's students have, latest first. */
export function assessmentsOn(lines: readonly ScoreLine[]): SheetAssessment[] {
  const byTitle = new Map<string, SheetAssessment>();
  for (const { kind, title, date } of lines.flatMap(({ assessments }) => assessments)) {
    const held = byTitle.get(titleKey(title)) ?? { kind, title, date, count: 0 };
    byTitle.set(titleKey(title), { ...held, count: held.count + 1 });
  }
  return [...byTitle.values()].reverse().sort((a, b) => b.date.localeCompare(a.date));
}

export const isAmong = (assessments: readonly { title: string }[], title: string): boolean =>
  assessments.some((one) => titleKey(one.title) === titleKey(title));

/** The name of an assessment that the teacher leaves unnamed. */
export function usualTitle(kind: AssessmentKind, others: readonly SheetAssessment[]): string {
  const name = t(`assessments.sheet.usualTitle.${kind}`);
  const numbered = (number: number) => (kind === 'daily' || number > 1 ? `${name} ${number}` : name);
  let number = others.filter((one) => one.kind === kind).length + 1;
  while (isAmong(others, numbered(number))) number++;
  return numbered(number);
}
