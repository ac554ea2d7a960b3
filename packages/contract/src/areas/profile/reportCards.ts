import { adminsOnly, endpoint } from '../../core/endpoint';
import type { ErrorTable } from '../../core/errors';
import { done, id, instant, label, page, paging, remark, term } from '../../core/fields';
import { limits } from '../../core/limits';
import {
  boolean,
  type Infer,
  integer,
  nullable,
  object,
  optional,
  orBlank,
  partial,
} from '../../core/schema';
import { studentFields } from '../students/directory';
import { remarkFields } from './cardSettings';

/** How many of a run's students have ended each way. */
const runOutcomes = object({
  waiting: integer(),
  published: integer(),
  /** The published card already says the same. */
  unchanged: integer(),
  /** An uploaded PDF stays in place. */
  uploaded: integer(),
  /** Nothing is recorded in that term. */
  empty: integer(),
  failed: integer(),
  /** Taken back since, or before its turn. */
  withdrawn: integer(),
});
export type CardOutcome = keyof Infer<typeof runOutcomes>;

const reportRun = object({
  id,
  term,
  class: nullable(label),
  startedAt: instant,
  total: integer(),
  outcomes: runOutcomes,
});
export type ReportRun = Infer<typeof reportRun>;

const cardStatus = object({
  id,
  ...studentFields,
  grades: integer(),
  hasNote: boolean,
  report: nullable(object({ id, revision: integer(1), publishedAt: instant, isUploaded: boolean })),
});
export type CardStatus = Infer<typeof cardStatus>;

const homeroomNote = object({ id, ...studentFields, note: remark, ...remarkFields, mayEdit: boolean });
export type HomeroomNote = Infer<typeof homeroomNote>;

const studentsInTerm = object({ term, class: optional(label), search: optional(orBlank(label)), ...paging });
const oneCard = object({ studentId: id, term });
/** `isNew` is false if the same card was published already. */
const publication = object({ id, revision: integer(1), isNew: boolean });
/** How many published cards were taken back. */
const withdrawal = object({ withdrawn: integer() });

export const reportCardErrors = {
  not_the_lead: [403, "Only the class's lead or an admin writes the homeroom note."],
  nothing_to_report: [422, 'Nothing is recorded for this student in this term.'],
} as const satisfies ErrorTable;

export const reportCardEndpoints = {
  listHomeroomNotes: endpoint({
    summary: "The caller's enrolled students by name, each with the term's homeroom note",
    method: 'GET',
    path: '/homeroom-notes',
    access: { roles: ['teacher'] },
    feature: 'reports',
    reads: ['homeroomNotes', 'roster'],
    input: studentsInTerm,
    output: page(homeroomNote),
  }),
  saveHomeroomNote: endpoint({
    summary:
      "Write the note, conduct grade and subject descriptions for a student's card; a blank one removes it",
    method: 'PUT',
    path: '/students/:studentId/homeroom-note',
    access: { student: 'writeHomeroomNote', formerTeachers: true },
    changes: ['homeroomNotes'],
    input: object({ studentId: id, term, note: remark, ...partial(remarkFields) }),
    output: done,
  }),
  previewReportCard: endpoint({
    summary: 'The card that the records would give now, as a PDF marked as a draft',
    method: 'GET',
    path: '/students/:studentId/report-card',
    access: { student: 'writeHomeroomNote', formerTeachers: true },
    reads: [],
    input: oneCard,
    output: 'file',
    heavy: true,
  }),
  listCardStatuses: endpoint({
    summary:
      "Students by name, with what the term's card would hold and what is published; `search` finds leavers too",
    method: 'GET',
    path: '/report-cards',
    access: adminsOnly,
    feature: 'reports',
    reads: ['reports', 'homeroomNotes', 'academic', 'roster'],
    input: studentsInTerm,
    output: page(cardStatus),
  }),
  publishReportCard: endpoint({
    summary: "Generate and publish one student's card, also in place of an uploaded one",
    method: 'POST',
    path: '/students/:studentId/report-card',
    access: { student: 'publishReports' },
    changes: ['reports'],
    input: oneCard,
    output: publication,
  }),
  uploadReport: endpoint({
    summary: "Publish a PDF as one student's report for a term",
    method: 'POST',
    path: '/students/:studentId/reports',
    idempotent: true,
    access: { student: 'publishReports' },
    upload: { maxBytes: limits.pdfBytes },
    changes: ['reports'],
    input: oneCard,
    output: publication,
  }),
  startReportRun: endpoint({
    summary: "Start publishing a term's cards for a class or, without one, the school",
    method: 'POST',
    path: '/report-runs',
    access: adminsOnly,
    feature: 'reports',
    changes: ['reports'],
    input: object({ term, class: optional(label) }),
    output: reportRun,
  }),
  listReportRuns: endpoint({
    summary: "A term's publishing runs with their progress, latest first",
    method: 'GET',
    path: '/report-runs',
    access: adminsOnly,
    feature: 'reports',
    reads: ['reports'],
    input: object({ term, ...paging }),
    output: page(reportRun),
  }),
  withdrawReport: endpoint({
    summary: "Take back one student's published report for a term, with its timeline entry and notices",
    method: 'POST',
    path: '/students/:studentId/reports/withdraw',
    idempotent: true,
    access: { student: 'publishReports' },
    changes: ['reports'],
    input: oneCard,
    output: withdrawal,
  }),
  withdrawReports: endpoint({
    summary: "Take back a term's reports from a class or, without one, the school, and stop publishing them",
    method: 'POST',
    path: '/report-cards/withdraw',
    idempotent: true,
    access: adminsOnly,
    feature: 'reports',
    changes: ['reports'],
    input: object({ term, class: optional(label) }),
    output: withdrawal,
  }),
};
