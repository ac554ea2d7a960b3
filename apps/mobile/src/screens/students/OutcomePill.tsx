import type { PlannedClass } from '@pesantren/contract';
import { Pill } from '../../components/Badges';
import { t } from '../../locales/translate';

export function OutcomePill({ outcome, to }: Pick<PlannedClass, 'outcome' | 'to'>) {
  if (!outcome) return <Pill tone="waiting" label={t('yearEnd.undecided')} />;
  const label =
    to && outcome !== 'graduated' && outcome !== 'withdrawn'
      ? t(`yearEnd.goesTo.${outcome}`, { to })
      : t(`yearEnd.outcome.${outcome}`);
  return <Pill tone={outcome === 'promoted' ? 'good' : 'neutral'} label={label} />;
}
