import { formatScore } from '@pesantren/contract';

// As a plain number, a grade so far would come back from the ledger as an entered one, and stop following the tests.

export const soFarCell = (score: number): string => `${formatScore(score, 'id')} (sementara)`;

export const isSoFarCell = (text: string): boolean => /^[\d.,]+\s*\(sementara\)$/i.test(text);
