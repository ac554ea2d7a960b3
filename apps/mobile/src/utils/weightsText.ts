import { assessmentKinds, type Weights } from '@pesantren/contract';
import { t } from '../locales/translate';

/** "harian 50%, tengah semester 25%, akhir semester 25%" */
export function weightsText(weights: Weights): string {
  const total = weights.daily + weights.midterm + weights.final;
  return assessmentKinds
    .map(
      (kind) =>
        `${t(`assessments.kind.${kind}`).toLowerCase()} ${Math.round((weights[kind] * 100) / total)}%`,
    )
    .join(', ');
}
