import { endpoint } from '../../core/endpoint';
import { created, date, done, freeText, id, instant, label, page, paging } from '../../core/fields';
import { type Infer, list, nullable, object, oneOf, optional, orBlank } from '../../core/schema';
import { aboutStudent, searchable } from '../students/directory';

/** All but `back` to lessons last through the day `until`, or until the clinic records recovery. */
export const visitOutcomes = ['back', 'resting', 'referred', 'home'] as const;
export type VisitOutcome = (typeof visitOutcomes)[number];

const visitFields = { date: instant, complaint: freeText, action: freeText };
/** For a visit, by default `back` and its own day. A correction keeps what it leaves out. */
export const outcomeInput = { outcome: optional(oneOf(visitOutcomes)), until: optional(date) };
const author = { staffId: id, staffName: orBlank(label) };

/** `outcome` and `until` are null where it changes neither. */
const followUp = object({
  id,
  date: instant,
  note: freeText,
  outcome: nullable(oneOf(visitOutcomes)),
  until: nullable(date),
  ...author,
});
export type FollowUp = Infer<typeof followUp>;

/** `outcome` and `until` are as decided at the visit. `illnessOn` gives them after the follow-ups. */
export const healthVisitFields = {
  id,
  studentId: id,
  ...visitFields,
  outcome: oneOf(visitOutcomes),
  until: nullable(date),
  /** In order of time. */
  followUps: list(followUp),
  recoveredAt: nullable(instant),
  ...author,
};
export const healthVisit = object(healthVisitFields);
export type HealthVisit = Infer<typeof healthVisit>;

export const clinicVisit = object({ ...healthVisitFields, ...aboutStudent });
export type ClinicVisit = Infer<typeof clinicVisit>;

export const illnessErrors = {
  already_recovered: [409, 'Recovery is recorded before this time. Undo it, or record a new visit.'],
} as const;

export const healthEndpoints = {
  listHealthVisits: endpoint({
    summary: "A student's clinic visits, latest first",
    method: 'GET',
    path: '/students/:studentId/health',
    access: { student: 'health' },
    reads: ['health'],
    input: object({ studentId: id, ...paging }),
    output: page(healthVisit),
  }),
  addHealthVisit: endpoint({
    summary: 'Record a clinic visit',
    method: 'POST',
    path: '/students/:studentId/health',
    idempotent: true,
    access: { student: 'writeHealth' },
    changes: ['health', 'attendance'],
    input: object({ studentId: id, ...visitFields, ...outcomeInput }),
    output: created,
  }),
  correctHealthVisit: endpoint({
    summary: 'Correct a clinic visit',
    method: 'PUT',
    path: '/students/:studentId/health/:id',
    access: { student: 'writeHealth' },
    changes: ['health', 'attendance'],
    input: object({ studentId: id, id, ...visitFields, ...outcomeInput }),
    output: done,
  }),
  removeHealthVisit: endpoint({
    summary: 'Remove a clinic visit',
    method: 'DELETE',
    path: '/students/:studentId/health/:id',
    access: { student: 'writeHealth' },
    changes: ['health', 'attendance'],
    input: object({ studentId: id, id }),
    output: done,
  }),
  listClinicVisits: endpoint({
    summary: "Every student's clinic visits, latest first",
    method: 'GET',
    path: '/clinic-visits',
    access: { roles: ['health'] },
    feature: 'health',
    reads: ['health', 'roster'],
    input: object(searchable),
    output: page(clinicVisit),
  }),
};
