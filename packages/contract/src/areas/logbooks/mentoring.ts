import { endpoint } from '../../core/endpoint';
import type { ErrorTable } from '../../core/errors';
import { created, date, done, freeText, id, instant, label, page, paging } from '../../core/fields';
import { type Infer, object, oneOf, optional, orBlank } from '../../core/schema';
import { aboutStudent, searchable } from '../students/directory';

/** Who reads a note besides its author and admins. Each takes in the one before it. */
export const noteAudiences = ['nobody', 'leads', 'family'] as const;
export type NoteAudience = (typeof noteAudiences)[number];

const sharedWith = oneOf(noteAudiences);

/** Without `sharedWith` a new note is private, and a corrected one stays as it is. */
const noteFields = { studentId: id, date, note: freeText, sharedWith: optional(sharedWith) };

const mentoringNote = object({
  id,
  ...noteFields,
  ...aboutStudent,
  sharedWith,
  mentorId: id,
  mentorName: orBlank(label),
});
export type MentoringNote = Infer<typeof mentoringNote>;

export const sharedNote = object({
  id,
  date,
  note: freeText,
  sharedWith,
  sharedAt: instant,
  mentorName: orBlank(label),
});
export type SharedNote = Infer<typeof sharedNote>;

export const mentoringErrors = {
  only_author_shares: [403, 'Only its author can share a note with more readers.'],
} as const satisfies ErrorTable;

export const mentoringEndpoints = {
  listMentoringNotes: endpoint({
    summary:
      "The caller's mentoring notes and those shared with her, latest first; an admin reads every mentor's",
    method: 'GET',
    path: '/mentoring-notes',
    access: { roles: ['teacher'] },
    feature: 'mentoring',
    reads: ['mentoring', 'roster'],
    input: object(searchable),
    output: page(mentoringNote),
  }),
  listSharedNotes: endpoint({
    summary: 'The mentoring notes about a student that are shared with the caller, last shared first',
    method: 'GET',
    path: '/students/:studentId/shared-notes',
    access: { student: 'activities' },
    feature: 'mentoring',
    reads: ['activities', 'mentoring'],
    input: object({ studentId: id, ...paging }),
    output: page(sharedNote),
  }),
  addMentoringNote: endpoint({
    summary: 'Write a mentoring note, which only its author and admins can read unless it is shared',
    method: 'POST',
    path: '/students/:studentId/mentoring-notes',
    idempotent: true,
    access: { student: 'mentor' },
    changes: ['mentoring', 'activities'],
    input: object(noteFields),
    output: created,
  }),
  correctMentoringNote: endpoint({
    summary: 'Correct a mentoring note, share it, or take the sharing back',
    method: 'PUT',
    path: '/students/:studentId/mentoring-notes/:id',
    access: { student: 'mentor', formerTeachers: true },
    changes: ['mentoring', 'activities'],
    input: object({ id, ...noteFields }),
    output: done,
  }),
  removeMentoringNote: endpoint({
    summary: 'Remove a mentoring note',
    method: 'DELETE',
    path: '/students/:studentId/mentoring-notes/:id',
    access: { student: 'mentor', formerTeachers: true },
    changes: ['mentoring', 'activities'],
    input: object({ studentId: id, id }),
    output: done,
  }),
};
