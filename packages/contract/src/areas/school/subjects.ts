import { adminsOnly, endpoint } from '../../core/endpoint';
import type { ErrorTable } from '../../core/errors';
import { done, id, label, term, token } from '../../core/fields';
import { limits } from '../../core/limits';
import { type Infer, integer, list, nullable, object, oneOf, optional, partial } from '../../core/schema';
import { score } from '../profile/academic';
import { MAX_OFFERED_SUBJECTS, subjectFields } from './settings';

/** A student who has a grade in both subjects in one term. */
const gradeClash = object({ studentId: id, studentNo: label, name: label, term, score, intoScore: score });
export type GradeClash = Infer<typeof gradeClash>;

export const subjectErrors = {
  subject_name_taken: [409, 'Another subject goes by this name. Merge them if they are the same.'],
  too_many_subjects: [409, 'The school has too many subjects. Retire or merge some.'],
  grades_clash: [409, 'Some students have a grade in both subjects in one term. Choose which to keep.'],
} as const satisfies ErrorTable;

// A whole list of spellings, sent again, would drop the one that a renaming has added.
const { spellings, ...plainFields } = subjectFields;

export const subjectEndpoints = {
  addSubjects: endpoint({
    summary: 'Add subjects to those on offer. A retired one of that name comes back',
    method: 'POST',
    path: '/subjects',
    access: adminsOnly,
    changes: ['school'],
    input: object({
      names: list(label, { min: 1, max: MAX_OFFERED_SUBJECTS }),
      section: optional(subjectFields.section),
    }),
    output: done,
  }),
  updateSubject: endpoint({
    summary: 'Rename, retire, bring back or reorder a subject, or set its section and spellings',
    method: 'PATCH',
    path: '/subjects/:id',
    access: adminsOnly,
    changes: ['school'],
    input: object({
      id,
      ...partial({ ...plainFields, addSpellings: spellings, removeSpellings: spellings }),
      /** The subject that it goes in front of, or null for the end. */
      beforeId: optional(nullable(id)),
    }),
    output: done,
  }),
  setPassMarks: endpoint({
    summary: "Change pass marks from the current term on, or correct one past term's alone",
    method: 'PATCH',
    path: '/school/pass-marks',
    access: adminsOnly,
    changes: ['school'],
    input: object({
      term,
      passMark: optional(score),
      /** Null gives a subject the usual pass mark again. Subjects that are left out keep theirs. */
      subjects: optional(list(object({ id, passMark: nullable(score) }), { max: limits.subjects })),
    }),
    output: done,
  }),
};

export const subjectMergeEndpoints = {
  previewSubjectMerge: endpoint({
    summary: 'How many grades a merge would move, and the students who have both subjects in one term',
    method: 'GET',
    path: '/subjects/:id/merge',
    access: adminsOnly,
    reads: ['academic', 'roster'],
    input: object({ id, intoId: id }),
    output: object({ grades: integer(), clashes: list(gradeClash), clashTag: token }),
  }),
  mergeSubject: endpoint({
    summary: "Give a subject's grades, teachers, pass marks and spellings to another, and remove it",
    method: 'POST',
    path: '/subjects/:id/merge',
    idempotent: true,
    access: adminsOnly,
    changes: ['school', 'academic', 'users'],
    input: object({
      id,
      intoId: id,
      /** Which grade stays where a student has both. It holds only for the clashes of the preview with this tag. */
      keep: optional(oneOf(['score', 'intoScore'])),
      clashTag: optional(token),
    }),
    output: done,
  }),
};
