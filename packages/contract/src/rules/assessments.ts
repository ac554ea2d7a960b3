export const assessmentKinds = ['daily', 'midterm', 'final'] as const;
export type AssessmentKind = (typeof assessmentKinds)[number];

/** Only their proportions matter. */
export type Weights = Record<AssessmentKind, number>;
export const USUAL_WEIGHTS: Weights = { daily: 50, midterm: 25, final: 25 };

export const weightsIn = (school: { weights?: Record<string, Weights> }, term: string): Weights =>
  school.weights?.[term] ?? USUAL_WEIGHTS;

/** Letter case and spaces make no other assessment. */
export const titleKey = (title: string): string => title.toLowerCase().replace(/\s/g, '');

/** The mean of each kind's scores, in hundredths and not rounded. Null where the kind has none. */
export type KindMeans = Record<AssessmentKind, number | null>;

export interface SubjectGrade {
  score: number;
  isSoFar: boolean;
}

// A mean of thirds can fall a hair short of the half that it really is.
const FLOAT_SLACK = 1e-7;

/** The grade that assessments give to a subject without an entered one. At least one kind has scores. */
export function weightedGrade(means: KindMeans, weights: Weights): SubjectGrade {
  const scored = assessmentKinds.filter((kind) => means[kind] !== null);
  // While only kinds that weigh nothing have scores, those are all that is known.
  const isWeighed = scored.some((kind) => weights[kind] > 0);
  let [sum, total] = [0, 0];
  for (const kind of scored) {
    const weight = isWeighed ? weights[kind] : 1;
    sum += (means[kind] ?? 0) * weight;
    total += weight;
  }
  return { score: Math.round(sum / total + FLOAT_SLACK) / 100, isSoFar: means.final === null };
}
