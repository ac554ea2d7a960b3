import type { PredicateStarts } from '../areas/profile/cardSettings';
import { hasPassed } from './scores';

/** The madrasah's rule: what lies from the pass mark up is split in three. */
export function predicatesFrom(passMark: number): PredicateStarts {
  const step = Math.ceil((100 - passMark) / 3);
  return { A: Math.min(passMark + 2 * step, 100), B: Math.min(passMark + step, 100), C: passMark };
}

export const predicateOf = (score: number, starts: PredicateStarts) =>
  (['A', 'B', 'C'] as const).find((letter) => hasPassed(score, starts[letter])) ?? 'D';
