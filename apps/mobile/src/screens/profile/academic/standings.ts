import { averageScore, previousTerm, type Profile, roundScore, type TermResult } from '@pesantren/contract';
import { t } from '../../../locales/translate';
import { scoreText } from '../../../utils/recordText';

type Grade = TermResult['scores'][number];

const averageOf = (grades: readonly Grade[]) => averageScore(grades.map(({ score }) => score));

/** Terms are compared on these alone: the subjects that are finished in every one of them. */
export function sharedAverages(terms: readonly { scores: readonly Grade[] }[]) {
  const isShared = ({ subjectId }: Grade) =>
    terms.every(({ scores }) => scores.some((grade) => grade.subjectId === subjectId && !grade.isSoFar));
  const shared = terms.map(({ scores }) => scores.filter(isShared));
  const count = shared[0]?.length ?? 0;
  return { count, averages: count ? shared.map(averageOf) : [] };
}

function changeOver(before: readonly Grade[], now: readonly Grade[]) {
  const {
    count,
    averages: [from, to],
  } = sharedAverages([{ scores: before }, { scores: now }]);
  return {
    change: from === undefined || to === undefined ? undefined : roundScore(to - from),
    compared: count,
  };
}

/** Each term's grades against the student's own term just before it, latest first. */
export function termStandings({
  academic = [],
  academicSoFar = [],
}: Pick<Profile, 'academic' | 'academicSoFar'>) {
  const results = new Map<string, TermResult>();
  for (const result of [...academic, ...academicSoFar])
    results.set(result.term, {
      ...result,
      scores: [...(results.get(result.term)?.scores ?? []), ...result.scores],
    });

  return [...results.values()]
    .sort((a, b) => b.term.localeCompare(a.term))
    .map((result) => {
      const before = results.get(previousTerm(result.term))?.scores ?? [];
      const { change, compared } = changeOver(before, result.scores);
      return {
        ...result,
        average: averageOf(result.scores),
        isSoFar: result.scores.some(({ isSoFar }) => isSoFar),
        change,
        compared,
        isWhollyCompared: compared === Math.max(before.length, result.scores.length),
        scores: [...result.scores]
          .sort((a, b) => b.score - a.score)
          .map((grade) => ({ ...grade, change: changeOver(before, [grade]).change })),
      };
    });
}

export type TermStanding = ReturnType<typeof termStandings>[number];
export type SubjectStanding = TermStanding['scores'][number];

export const changeText = (change: number): string =>
  change
    ? t(change > 0 ? 'profile.figures.up' : 'profile.figures.down', { change: scoreText(Math.abs(change)) })
    : t('profile.figures.same');

/** Says what was compared, unless that is all of both terms' subjects. */
export const termChangeText = ({ change, compared, isWhollyCompared }: TermStanding): string | undefined =>
  change === undefined
    ? undefined
    : [changeText(change), !isWhollyCompared && t('assessments.family.onShared', { count: compared })]
        .filter(Boolean)
        .join(', ');

export const signedText = (change: number): string =>
  change ? `${change > 0 ? '+' : '−'}${scoreText(Math.abs(change))}` : '=';
