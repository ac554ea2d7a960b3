import { adminsOnly, endpoint } from '../../core/endpoint';
import type { ErrorTable } from '../../core/errors';
import { done, id, term, token } from '../../core/fields';
import { integer, list, object } from '../../core/schema';

export const subjectRemovalErrors = {
  subject_scores_changed: [409, "The subject's scores changed after the preview. Look at it again."],
  subject_is_taught: [409, 'A teacher is assigned to this subject alone. Change the assignment first.'],
} as const satisfies ErrorTable;

export const subjectRemovalEndpoints = {
  previewSubjectRemoval: endpoint({
    summary: 'What removing a subject would remove, by term',
    method: 'GET',
    path: '/subjects/:id/removal',
    access: adminsOnly,
    reads: ['academic', 'users'],
    input: object({ id }),
    output: object({
      terms: list(object({ term, students: integer(), grades: integer(), assessmentScores: integer() })),
      /** Teachers who are assigned to this subject alone. While there is one, it can't be removed. */
      teachers: integer(),
      tag: token,
    }),
  }),
  removeSubject: endpoint({
    summary: "Remove a subject with its grades and assessments; `tag` is the preview's",
    method: 'POST',
    path: '/subjects/:id/removal',
    idempotent: true,
    access: adminsOnly,
    changes: ['school', 'academic', 'users'],
    input: object({ id, tag: token }),
    output: done,
  }),
};
