import { endpoint } from '../../core/endpoint';
import { created, date, done, id, label, page, paging, remark } from '../../core/fields';
import { type Infer, object, optional, orBlank } from '../../core/schema';

/** `class` names any group, with its kind in brackets where two share a name: `1A (Kelas diniyah)`. */
const journalFields = { class: label, date, topic: label, notes: optional(remark) };

const journal = object({ id, ...journalFields, notes: remark, teacherId: id, teacherName: orBlank(label) });
export type Journal = Infer<typeof journal>;

const forTeachers = { access: { roles: ['teacher'] }, feature: 'journals' } as const;

export const journalEndpoints = {
  listJournals: endpoint({
    ...forTeachers,
    summary: "The caller's teaching journal, latest first; an admin reads every teacher's",
    method: 'GET',
    path: '/journals',
    reads: ['journals'],
    input: object(paging),
    output: page(journal),
  }),
  addJournal: endpoint({
    ...forTeachers,
    summary: "Record a lesson for one of the caller's groups",
    method: 'POST',
    path: '/journals',
    idempotent: true,
    changes: ['journals'],
    input: object(journalFields),
    output: created,
  }),
  correctJournal: endpoint({
    ...forTeachers,
    summary: 'Correct a journal entry',
    method: 'PUT',
    path: '/journals/:id',
    changes: ['journals'],
    input: object({ id, ...journalFields }),
    output: done,
  }),
  removeJournal: endpoint({
    ...forTeachers,
    summary: 'Remove a journal entry',
    method: 'DELETE',
    path: '/journals/:id',
    changes: ['journals'],
    input: object({ id }),
    output: done,
  }),
};
