import { adminsOnly, endpoint } from '../../core/endpoint';
import type { ErrorTable } from '../../core/errors';
import { done, id, label, token } from '../../core/fields';
import { limits } from '../../core/limits';
import { type Infer, integer, list, object, oneOf, optional, orBlank, text } from '../../core/schema';
import { studentNo } from './directory';

const photoOutcomes = [
  'new',
  'replaces',
  /** This very file is the student's photo already. */
  'unchanged',
  /** The name comes near a student's number, or fits several. */
  'ambiguous',
  /** Another file is for the same student. */
  'repeated',
  'unmatched',
  'not_a_photo',
  'too_large',
] as const;
export type PhotoOutcome = (typeof photoOutcomes)[number];

const fileName = text(255);
const photoFile = object({ name: fileName, sizeBytes: integer() });
export type PhotoFile = Infer<typeof photoFile>;

const photoMatch = object({
  name: fileName,
  outcome: oneOf(photoOutcomes),
  /** Whom the file is for, or may be for. */
  students: list(object({ id, studentNo, name: label, class: orBlank(label) })),
  /** Sent with the upload, it lets a later preview see that this file is done. */
  source: token,
});
export type PhotoMatch = Infer<typeof photoMatch>;

/** The student whose photo the file is to become, if any. */
export const photoRecipient = ({ outcome, students }: PhotoMatch) =>
  outcome === 'new' || outcome === 'replaces' ? students[0] : undefined;

export const studentPhotoErrors = {
  not_photographer: [403, "Only an admin or one of the student's leads can change the photo."],
} as const satisfies ErrorTable;

export const studentPhotoEndpoints = {
  getStudentPhoto: endpoint({
    summary: "A student's photo, as a small square JPEG",
    method: 'GET',
    path: '/students/:studentId/photo',
    access: { student: 'profile' },
    reads: ['roster'],
    input: object({ studentId: id }),
    output: 'file',
  }),
  setStudentPhoto: endpoint({
    summary: "Add or replace a student's photo, as an admin or one of the student's leads",
    method: 'PUT',
    path: '/students/:studentId/photo',
    access: { student: 'writePhoto' },
    changes: ['roster'],
    upload: { maxBytes: limits.imageBytes },
    input: object({ studentId: id, source: optional(token) }),
    output: done,
  }),
  removeStudentPhoto: endpoint({
    summary: "Remove a student's photo, as an admin or one of the student's leads",
    method: 'DELETE',
    path: '/students/:studentId/photo',
    access: { student: 'writePhoto' },
    changes: ['roster'],
    input: object({ studentId: id }),
    output: done,
  }),
  matchStudentPhotos: endpoint({
    summary: 'Whose photo each file would become, by the student number in its name; stores nothing',
    method: 'POST',
    path: '/student-photos/matches',
    access: adminsOnly,
    changes: [],
    input: object({ files: list(photoFile, { min: 1, max: limits.batchRows }) }),
    output: object({ matches: list(photoMatch) }),
  }),
};
