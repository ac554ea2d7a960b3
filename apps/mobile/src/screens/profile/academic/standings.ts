import { averageScore, previousTerm, roundScore, type TermResult } from '@pesantren/contract';
import { t } from '../../../locales/translate';
import { scoreText } from '../../../utils/recordText';

const averageOf = ({ scores }: TermResult) => averageScore(scores.map(({ score }) => score));

const changeFrom = (before: number | undefined, now: number) =>
  before === undefined ? undefined : roundScore(now - before);

/** Each term's scores against the student's own term just before it, latest first. */
export const termStandings = (results: readonly TermResult[]) =>
  results.map((result) => {
    const before = results.find(({ term }) => term === previousTerm(result.term));
    const average = averageOf(result);
    return {
      term: result.term,
      class: result.class,
      passMark: result.passMark,
      average,
      change: changeFrom(before && averageOf(before), average),
      subjects: [...result.scores]
        .sort((a, b) => b.score - a.score)
        .map((graded) => ({
          ...graded,
          change: changeFrom(
            before?.scores.find((old) => old.subjectId === graded.subjectId)?.score,
            graded.score,
          ),
        })),
    };
  });

export type TermStanding = ReturnType<typeof termStandings>[number];

export const changeText = (change: number): string =>
  change
    ? t(change > 0 ? 'profile.figures.up' : 'profile.figures.down', { change: scoreText(Math.abs(change)) })
    : t('profile.figures.same');

export const signedText = (change: number): string =>
  change ? `${change > 0 ? '+' : '−'}${scoreText(Math.abs(change))}` : '=';
