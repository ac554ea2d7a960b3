export const toHundredths = (score: number): number => Math.round(score * 100);

/** The one rounding that screens and report cards use. It never changes a stored score. */
export const roundScore = (score: number): number => toHundredths(score) / 100;

export const formatScore = (score: number, language: 'id' | 'en'): string =>
  String(roundScore(score)).replace('.', language === 'id' ? ',' : '.');

/** Reads `85,5` and `85.5` alike. */
export const parseScore = (typed: string): number | undefined =>
  /^-?\d+([.,]\d+)?$/.test(typed.trim()) ? Number(typed.replace(',', '.')) : undefined;

export const hasPassed = (score: number, passMark: number): boolean => roundScore(score) >= passMark;

export const averageScore = (scores: readonly number[]): number =>
  Math.round(scores.reduce((total, score) => total + toHundredths(score), 0) / scores.length) / 100;
