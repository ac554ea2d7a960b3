import { endpoint } from '../../core/endpoint';
import type { ErrorTable } from '../../core/errors';
import { created, done, id, instant, label, page, remark } from '../../core/fields';
import { Fault, type Infer, nullable, object, oneOf, optional, refine } from '../../core/schema';
import { searchable } from '../students/directory';

export const gateDirections = ['in', 'out'] as const;

const movement = { direction: oneOf(gateDirections), at: instant, note: optional(remark) };
const passingFields = { studentId: optional(id), visitorName: optional(label), ...movement };

/** The two forms that an entry takes. */
export const gatePassing = {
  ofStudent: object({ studentId: id, ...movement }),
  ofVisitor: object({ visitorName: label, ...movement }),
};

function namesOnePerson<T extends { studentId?: string; visitorName?: string }>(entry: T): T {
  if (!entry.studentId === !entry.visitorName)
    throw new Fault(entry.studentId ? 'mismatch' : 'required', { field: 'visitorName' });
  return entry;
}

const gateEntry = object({
  id,
  ...passingFields,
  studentId: nullable(id),
  studentName: nullable(label),
  visitorName: nullable(label),
  note: remark,
  /** Set when a check-out or check-in wrote the entry. */
  permitId: nullable(id),
  recordedBy: id,
});
export type GateEntry = Infer<typeof gateEntry>;

export const gateErrors = {
  out_on_permit: [409, 'The student is out on a permit. Check them in on that permit.'],
  written_by_permit: [409, 'A check-out or check-in wrote this entry, so it cannot be changed.'],
} as const satisfies ErrorTable;

const forSecurity = { access: { roles: ['security'] }, feature: 'security' } as const;

export const gateEndpoints = {
  listGateEntries: endpoint({
    ...forSecurity,
    summary: "The gate log, latest first; `search` also finds visitors' names",
    method: 'GET',
    path: '/gate-log',
    reads: ['gate', 'roster'],
    input: object(searchable),
    output: page(gateEntry),
  }),
  addGateEntry: endpoint({
    ...forSecurity,
    summary: 'Log either a student or a visitor passing the gate',
    method: 'POST',
    path: '/gate-log',
    idempotent: true,
    changes: ['gate', 'attendance'],
    input: refine(object(passingFields), namesOnePerson),
    output: created,
  }),
  correctGateEntry: endpoint({
    ...forSecurity,
    summary: 'Correct a gate log entry',
    method: 'PUT',
    path: '/gate-log/:id',
    changes: ['gate', 'attendance'],
    input: refine(object({ id, ...passingFields }), namesOnePerson),
    output: done,
  }),
  removeGateEntry: endpoint({
    ...forSecurity,
    summary: 'Remove a gate log entry',
    method: 'DELETE',
    path: '/gate-log/:id',
    changes: ['gate', 'attendance'],
    input: object({ id }),
    output: done,
  }),
};
