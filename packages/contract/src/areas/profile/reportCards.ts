import { adminsOnly, endpoint } from '../../core/endpoint';
import type { ErrorTable } from '../../core/errors';
import { done, id, instant, label, page, paging, remark, term } from '../../core/fields';
import { limits } from '../../core/limits';
import {
  boolean,
  type Infer,
  integer,
  list,
  nullable,
  object,
  oneOf,
  optional,
  orBlank,
  partial,
} from '../../core/schema';
import { studentFields } from '../students/directory';
import { fileMatches, namedFiles } from '../students/namedFiles';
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
  report: nullable(
    object({ id, revision: integer(1), publishedAt: instant, isUploaded: boolean, isOutdated: boolean }),
  ),
});
export type CardStatus = Infer<typeof cardStatus>;

const homeroomNote = object({ id, ...studentFields, note: remark, ...remarkFields, mayEdit: boolean });
export type HomeroomNote = Infer<typeof homeroomNote>;

const cardGap = object({
  /** The class or diniyah class. */
  group: orBlank(label),
  /** `grades` is a class that has none in any subject. */
  kind: oneOf(['note', 'subject', 'grades']),
  subject: nullable(label),
  /** How many students lack it, and how many of those have a grade that is only so far. */
  count: integer(1),
  soFar: integer(),
  /** The names of the first few. */
  students: list(label),
  teachers: list(orBlank(label)),
});
export type CardGap = Infer<typeof cardGap>;

const studentsInTerm = object({ term, class: optional(label), search: optional(orBlank(label)), ...paging });
const oneCard = object({ studentId: id, term });
/** `isNew` is false if the same card was published already. */
const publication = object({ id, revision: integer(1), isNew: boolean });
/** How many published cards were taken back. */
const withdrawal = object({ withdrawn: integer() });

export const reportCardErrors = {
  not_the_lead: [403, "Only the class's lead or an admin writes the homeroom note."],
  nothing_to_report: [422, 'Nothing is recorded for this student in this term.'],
  none_published: [422, 'This class has no published report for this term.'],
  class_pdf_too_large: [413, "The class's reports are too large for one PDF (60 MB). Print them one by one."],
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
  listCardGaps: endpoint({
    summary: "The notes and grades that a term's cards lack, by class, with the teachers who owe them",
    method: 'GET',
    path: '/report-cards/gaps',
    access: adminsOnly,
    feature: 'reports',
    reads: ['reports', 'homeroomNotes', 'academic', 'roster', 'groups'],
    input: object({ term, class: optional(label) }),
    output: object({ gaps: list(cardGap) }),
  }),
  listOutdatedCards: endpoint({
    summary:
      'Students whose generated card no longer says what the records do; a page checks `limit` cards, and so can be empty before the last',
    method: 'GET',
    path: '/report-cards/outdated',
    access: adminsOnly,
    feature: 'reports',
    reads: ['reports', 'homeroomNotes', 'academic'],
    input: object({ term, class: optional(label), ...paging }),
    output: page(object({ id, ...studentFields })),
  }),
  printClassCards: endpoint({
    summary: "A class's published reports as one PDF, by name; `twoSided` fills each card's last sheet",
    method: 'GET',
    path: '/report-cards/print',
    access: adminsOnly,
    feature: 'reports',
    reads: [],
    input: object({ term, class: label, twoSided: optional(boolean) }),
    output: 'file',
    heavy: true,
  }),
  matchReportFiles: endpoint({
    summary: 'Whose report each PDF would become, by the NIS or NISN in its name; stores nothing',
    method: 'POST',
    path: '/report-cards/matches',
    access: adminsOnly,
    feature: 'reports',
    changes: [],
    input: object({ term, files: namedFiles }),
    output: fileMatches,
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
    input: object({
      term,
      class: optional(label),
      /** Only these students, and only while they have a generated card. */
      revise: optional(list(id, { min: 1, max: limits.wholeSchoolRows })),
    }),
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
