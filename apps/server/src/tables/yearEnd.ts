import type { DecisionBasis, YearlyKind, YearOutcome } from '@pesantren/contract';

/** `year` is the school year that ends. */
interface Choice {
  year: number;
  kind: YearlyKind;
  outcome: YearOutcome;
  toName: string;
}

declare module '../platform/db/tables' {
  interface Tables {
    /** A plan that is applied. It takes effect on the new year's first day, unless it has a `lateDay`. */
    yearEnds: { year: number; appliedAt: string; lateDay: string | null };
    yearEndClasses: Choice & { groupId: string };
    yearEndExceptions: Choice & { studentId: string };
    /** What an applied plan decided for each student. */
    promotions: Omit<Choice, 'outcome'> & {
      studentId: string;
      groupId: string;
      outcome: YearOutcome | null;
      basis: DecisionBasis;
      /** The formal class, or the diniyah class of one who has no other. To leave it is to leave the school. */
      isMain: number;
      toGroupId: string | null;
      /** For undoing, as JSON: the student's later changes at the time. */
      replaced: string;
    };
  }
}
