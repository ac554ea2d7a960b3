import { adminsOnly, endpoint } from '../../core/endpoint';
import type { ErrorTable } from '../../core/errors';
import { done, id, token } from '../../core/fields';
import { limits } from '../../core/limits';
import { object, optional } from '../../core/schema';
import { fileMatches, namedFiles } from './namedFiles';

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
    input: object({ files: namedFiles }),
    output: fileMatches,
  }),
};
