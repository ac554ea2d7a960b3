import { endpoint } from '../core/endpoint';
import { id, label, page, paging, term } from '../core/fields';
import { limits } from '../core/limits';
import {
  decimal,
  Fault,
  integer,
  list,
  nullable,
  object,
  optional,
  orBlank,
  refine,
  type Infer,
} from '../core/schema';
import { roundScore } from '../rules/scores';

export const score = refine(decimal(0, 100), (value) => {
  if (roundScore(value) !== value) throw new Fault('too_precise', { limit: 2 });
  return value;
});

const grade = object({
  id,
  studentId: id,
  subject: label,
  term,
  score,
  class: orBlank(label),
  teacherId: nullable(id),
});
export type Grade = Infer<typeof grade>;

export const termResult = object({
  term,
  class: orBlank(label),
  scores: list(object({ subject: label, score })),
});
export type TermResult = Infer<typeof termResult>;

export const gradeEndpoints = {
  listGrades: endpoint({
    summary: "A student's grades, latest term first",
    method: 'GET',
    path: '/students/:studentId/grades',
    access: { student: 'academic' },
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
    input: object({
      subject: label,
      term: optional(term),
      scores: list(object({ studentId: id, score: nullable(score) }), { min: 1, max: limits.batchRows }),
    }),
    output: object({ term, changed: integer() }),
  }),
};
