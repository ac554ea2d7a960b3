import type { AssessmentKind } from '@pesantren/contract';
import type { Generated } from 'kysely';

declare module '../platform/db/tables' {
  interface Tables {
    /** What scores have in common, stored once for all that share it. A row without scores is removed. */
    assessments: {
      key: Generated<number>;
      subjectId: string;
      term: string;
      kind: AssessmentKind;
      title: string;
      date: string;
      teacherId: string | null;
    };
    /** A student has one for each subject, term and title. */
    assessmentScores: {
      studentKey: number;
      assessmentKey: number;
      scoreHundredths: number;
      comment: string | null;
    };
  }
}
