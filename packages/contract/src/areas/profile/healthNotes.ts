import { endpoint } from '../../core/endpoint';
import { created, done, id, instant } from '../../core/fields';
import { limits } from '../../core/limits';
import { boolean, type Infer, list, object, oneOf, text } from '../../core/schema';

export const healthNoteKinds = ['allergy', 'condition', 'medicine'] as const;

const noteFields = { kind: oneOf(healthNoteKinds), text: text(limits.healthNoteLength) };

/** What holds until someone takes it back. The clinic changes the clinic's notes, and guardians the family's. */
const healthNote = object({
  id,
  ...noteFields,
  source: oneOf(['clinic', 'family']),
  updatedAt: instant,
  canChange: boolean,
});
export type HealthNote = Infer<typeof healthNote>;

export const healthNotes = object({ items: list(healthNote), canAdd: boolean });
export type HealthNotes = Infer<typeof healthNotes>;

// The lead of a room reads them without hearing of `health`, and no other teacher may learn that there are any.
const noteWrite = { access: { student: 'writeHealthNotes' }, changes: ['roster'] } as const;

export const healthNoteEndpoints = {
  listHealthNotes: endpoint({
    summary: "A student's standing notes. The lead of their room or dorm gets them with the profile",
    method: 'GET',
    path: '/students/:studentId/health-notes',
    access: { student: 'health' },
    reads: ['roster'],
    input: object({ studentId: id }),
    output: healthNotes,
  }),
  addHealthNote: endpoint({
    summary: 'Note an allergy, a condition or a medicine',
    method: 'POST',
    path: '/students/:studentId/health-notes',
    idempotent: true,
    ...noteWrite,
    input: object({ studentId: id, ...noteFields }),
    output: created,
  }),
  changeHealthNote: endpoint({
    summary: 'Change a standing note',
    method: 'PUT',
    path: '/students/:studentId/health-notes/:id',
    ...noteWrite,
    input: object({ studentId: id, id, ...noteFields }),
    output: done,
  }),
  removeHealthNote: endpoint({
    summary: 'Remove a standing note',
    method: 'DELETE',
    path: '/students/:studentId/health-notes/:id',
    ...noteWrite,
    input: object({ studentId: id, id }),
    output: done,
  }),
};
