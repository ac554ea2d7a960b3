import { adminsOnly, endpoint } from '../../core/endpoint';
import { done, id, label, term } from '../../core/fields';
import { limits } from '../../core/limits';
import { boolean, type Infer, integer, list, object, optional, orBlank } from '../../core/schema';
import { assessmentFields, comment, score, scoreEntryFields, skipped, weightFields } from './academic';

const signedScoreFields = { ...assessmentFields, score, comment, teacherName: orBlank(label) };
const signedScore = object(signedScoreFields);
export type SignedScore = Infer<typeof signedScore>;

export const commentedScore = object({ ...signedScoreFields, subjectId: id, term });

export const assessmentEndpoints = {
  saveAssessment: endpoint({
    summary:
      "Enter an assessment's scores; the same subject, term and title corrects a student's, and a null score removes it",
    method: 'POST',
    path: '/assessments',
    access: { roles: ['teacher'] },
    feature: 'academic',
    changes: ['academic'],
    input: object({
      subject: label,
      term: optional(term),
      ...assessmentFields,
      /** The title that these scores are stored under, if it changes. */
      formerTitle: optional(label),
      scores: list(object({ ...scoreEntryFields, comment: optional(comment) }), {
        min: 1,
        max: limits.batchRows,
      }),
    }),
    output: object({ term, changed: integer(), skipped }),
  }),
  getSubjectRecord: endpoint({
    summary: "A student's assessments in one subject and term, latest first, and who teaches it",
    method: 'GET',
    path: '/students/:studentId/assessments',
    access: { student: 'academic' },
    reads: ['academic', 'roster', 'school'],
    input: object({ studentId: id, subjectId: id, term }),
    output: object({
      assessments: list(signedScore),
      teachers: list(label),
      /** The grade was entered, so it need not follow from the assessments. */
      isEntered: boolean,
    }),
  }),
  setWeights: endpoint({
    summary: 'Set what each kind of assessment weighs in one term',
    method: 'PUT',
    path: '/school/weights',
    access: adminsOnly,
    changes: ['school'],
    input: object({ term, ...weightFields }),
    output: done,
  }),
};
