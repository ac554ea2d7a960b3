import type { CardOutcome, ConductGrade } from '@pesantren/contract';

declare module '../platform/db/tables' {
  interface Tables {
    homeroomNotes: {
      studentId: string;
      term: string;
      note: string;
      conduct: ConductGrade | '';
      authorId: string;
    };
    /** A hash of what a generated card says. A report without a row here was uploaded. */
    generatedReports: { reportId: string; fingerprint: string; templateId: string };
    /** Each `CardTemplate` that a card was drawn with, as JSON. */
    cardTemplates: { id: string; template: string };
    reportRuns: { id: string; term: string; class: string | null; startedBy: string; startedAt: string };
    reportRunCards: { runId: string; studentId: string; outcome: CardOutcome };
  }
}
