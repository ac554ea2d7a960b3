import { endpoint } from '../../core/endpoint';
import { label, remark, term } from '../../core/fields';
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
} from '../../core/schema';
import { assessmentKinds } from '../../rules/assessments';
import { studentNo } from '../students/directory';
import { fileColumnFields, importAnswerFields, importSummaryFields } from '../students/imports';
import { score } from './academic';

/** What a column of a grade sheet can hold. `subject` names each row's, and `score` is the term's grade. */
export const gradeMeanings = [
  'studentNo',
  'nisn',
  'bothNumbers',
  'name',
  'subject',
  'score',
  ...assessmentKinds,
  'ignore',
] as const;

/** A name in the file that is not plainly one of the school's subjects. */
const subjectMatch = object({
  text: orBlank(label),
  /** False where the file names no subject, and the text is only a sheet's or a column's. */
  isName: boolean,
  outcome: oneOf(['matched', 'answered', 'new', 'ignored', 'unmatched']),
  /** For `unmatched`, only a suggestion. */
  subject: optional(label),
});
export type SubjectMatch = Infer<typeof subjectMatch>;

/** How a subject with parts gets its grade: from one column, as the mean of some, or by the term's weights. */
const gradeRule = object({
  subject: orBlank(label),
  rule: oneOf(['column', 'mean', 'weights']),
  columns: list(remark),
  parts: list(label),
});
export type GradeRule = Infer<typeof gradeRule>;

const scoreRows = list(
  object({
    studentNo,
    name: label,
    subject: label,
    title: optional(label),
    from: nullable(score),
    to: score,
  }),
);
const gradeImport = object({
  ...importSummaryFields,
  ...fileColumnFields,
  term,
  subjects: list(label),
  newRows: scoreRows,
  changedRows: scoreRows,
  /** The scores of the subjects' parts. The counts and rows beside this are of grades alone. */
  assessments: object({
    added: integer(),
    changed: integer(),
    unchanged: integer(),
    newRows: scoreRows,
    changedRows: scoreRows,
  }),
  matches: list(subjectMatch),
  rules: list(gradeRule),
});
export type GradeImport = Infer<typeof gradeImport>;

export const gradeImportEndpoints = {
  importGrades: endpoint({
    summary:
      "Enter a term's grades and assessments for the caller's students from a file, all or nothing; `dryRun` only previews",
    method: 'POST',
    path: '/imports/grades',
    access: { roles: ['teacher'] },
    feature: 'academic',
    upload: { maxBytes: limits.importBytes },
    changes: ['academic', 'school'],
    input: object({
      term,
      dryRun: optional(boolean),
      ...importAnswerFields,
      /** A line for each name: `B. Arab=Bahasa Arab`, `Nahwu=new`, `Sikap=ignore`, or `Fikih` where none is named. */
      subjects: optional(remark),
      /** Keeps each answered name as a spelling of its subject. */
      remember: optional(boolean),
    }),
    output: gradeImport,
  }),
};
