import { endpoint } from '../../core/endpoint';
import { created, date, done, freeText, id, label, page } from '../../core/fields';
import { type Infer, object, orBlank } from '../../core/schema';
import { aboutStudent, searchable } from '../students/directory';

const noteFields = { studentId: id, date, note: freeText };

const mentoringNote = object({
  id,
  ...noteFields,
  ...aboutStudent,
  mentorId: id,
  mentorName: orBlank(label),
});
export type MentoringNote = Infer<typeof mentoringNote>;

export const mentoringEndpoints = {
  listMentoringNotes: endpoint({
    summary: "The caller's mentoring notes, latest first; an admin reads every mentor's",
    method: 'GET',
    path: '/mentoring-notes',
    access: { roles: ['teacher'] },
    feature: 'mentoring',
    reads: ['mentoring', 'roster'],
    input: object(searchable),
    output: page(mentoringNote),
  }),
  addMentoringNote: endpoint({
    summary: 'Write a mentoring note, which only its author and admins can read',
    method: 'POST',
    path: '/students/:studentId/mentoring-notes',
    idempotent: true,
    access: { student: 'mentor' },
    changes: ['mentoring'],
    input: object(noteFields),
    output: created,
  }),
  correctMentoringNote: endpoint({
    summary: 'Correct a mentoring note',
    method: 'PUT',
    path: '/students/:studentId/mentoring-notes/:id',
    access: { student: 'mentor', formerTeachers: true },
    changes: ['mentoring'],
    input: object({ id, ...noteFields }),
    output: done,
  }),
  removeMentoringNote: endpoint({
    summary: 'Remove a mentoring note',
    method: 'DELETE',
    path: '/students/:studentId/mentoring-notes/:id',
    access: { student: 'mentor', formerTeachers: true },
    changes: ['mentoring'],
    input: object({ studentId: id, id }),
    output: done,
  }),
};
