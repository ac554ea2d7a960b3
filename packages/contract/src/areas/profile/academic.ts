import { endpoint } from '../../core/endpoint';
import { type ErrorTable } from '../../core/errors';
import { date, id, label, page, paging, term } from '../../core/fields';
import { limits } from '../../core/limits';
import {
  boolean,
  decimal,
  Fault,
  type Infer,
  integer,
  list,
  nullable,
  object,
  oneOf,
  optional,
  orBlank,
  refine,
  text,
} from '../../core/schema';
import { assessmentKinds } from '../../rules/assessments';
import { roundScore } from '../../rules/scores';
import { groupFields, student } from '../students/directory';

export const score = refine(decimal(0, 100), (value) => {
  if (roundScore(value) !== value) throw new Fault('too_precise', { limit: 2 });
  return value;
});

const weight = integer(0, 100);
export const weightFields = { daily: weight, midterm: weight, final: weight };

export const assessmentFields = { kind: oneOf(assessmentKinds), title: label, date };

export const comment = orBlank(text(limits.commentLength));

export const scoreEntryFields = {
  studentId: id,
  score: nullable(score),
  /** The score that the sender's sheet showed. If another is stored by now, this student alone is skipped. */
  was: optional(nullable(score)),
};

/** The students whose `was` no longer held, if any. */
export const skipped = optional(list(id));

const grade = object({
  id,
  studentId: id,
  subjectId: id,
  subject: label,
  term,
  score,
  class: orBlank(label),
  teacherId: nullable(id),
  /** The weighted mean of assessments that lack the final. */
  isSoFar: optional(boolean),
});
export type Grade = Infer<typeof grade>;

export const gradeErrors = {
  not_your_subject: [403, 'You do not teach this subject to this student.'],
} as const satisfies ErrorTable;

export const termResult = object({
  term,
  class: orBlank(label),
  passMark: score,
  /** In the school's order. */
  scores: list(
    object({
      subjectId: id,
      subject: label,
      score,
      passMark: score,
      isSoFar: optional(boolean),
    }),
  ),
});
export type TermResult = Infer<typeof termResult>;

const scoreLine = object({
  student,
  /** The entered grade. */
  score: nullable(score),
  teacherId: nullable(id),
  /** What the assessments give. */
  computed: optional(object({ score, isSoFar: boolean })),
  /** Oldest first. */
  assessments: list(object({ ...assessmentFields, score, comment, teacherId: nullable(id) })),
  /** On the sheet only for the caller's own scores. */
  hasMovedOn: boolean,
});
export type ScoreLine = Infer<typeof scoreLine>;

export const gradeEndpoints = {
  listGrades: endpoint({
    summary: "A student's grades, entered or worked out from assessments, latest term first",
    method: 'GET',
    path: '/students/:studentId/grades',
    access: { student: 'academic' },
    reads: ['academic'],
    input: object({ studentId: id, term: optional(term), ...paging }),
    output: page(grade),
  }),
  saveGrades: endpoint({
    summary:
      'Enter or correct grades for one subject; a null score removes one, and the term defaults to the current one',
    method: 'POST',
    path: '/grades',
    access: { roles: ['teacher'] },
    feature: 'academic',
    changes: ['academic'],
    input: object({
      subject: label,
      term: optional(term),
      scores: list(object(scoreEntryFields), { min: 1, max: limits.batchRows }),
    }),
    output: object({ term, changed: integer(), skipped }),
  }),
  listScoreSheets: endpoint({
    summary: 'The groups that the caller teaches in a term, each with her subjects',
    method: 'GET',
    path: '/score-sheets',
    access: { roles: ['teacher'] },
    feature: 'academic',
    reads: ['groups', 'school'],
    input: object({ term }),
    output: page(object({ ...groupFields, subjects: list(label) })),
  }),
  getScoreSheet: endpoint({
    summary: "A group's students, with their scores in one subject and term",
    method: 'GET',
    path: '/groups/scores',
    access: { roles: ['teacher'] },
    feature: 'academic',
    reads: ['academic', 'roster'],
    input: object({ ...groupFields, subject: label, term }),
    output: page(scoreLine),
  }),
  exportGrades: endpoint({
    summary: "A ledger of the caller's students with a term's grades, to fill in and import",
    method: 'GET',
    path: '/exports/grades',
    access: { roles: ['teacher'] },
    feature: 'academic',
    reads: [],
    input: object({ term, class: optional(label) }),
    output: 'file',
    heavy: true,
  }),
};
