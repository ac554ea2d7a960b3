import type { PermitChange } from '@pesantren/contract';
import { t } from '../locales/translate';
import { joinWithDots } from './recordText';
import { inlineMomentText, momentText } from './timeText';

export const periodText = ({ from, to }: { from: string; to: string }): string =>
  t('profile.permits.period', { from: momentText(from), to: inlineMomentText(to) });

/** When a step was taken and by whom, with each detail on a line of its own. */
export const stepText = (
  at: string | null,
  name?: string | null,
  ...details: (string | undefined)[]
): string =>
  [
    joinWithDots(
      at ? momentText(at) : t('profile.notRecorded'),
      name ? t('permits.by', { name }) : undefined,
    ),
    ...details,
  ]
    .filter(Boolean)
    .join('\n');

export function changeText({ kind, at, byName, note, before, after }: PermitChange): string {
  const word = (value: string) => (kind === 'collector' || kind === 'reason' ? value : momentText(value));
  const difference = before && after ? t('permits.fromTo', { before: word(before), after: word(after) }) : '';
  return stepText(at, byName, difference, note);
}
