import { endpoint } from '../../core/endpoint';
import type { ErrorTable } from '../../core/errors';
import { created, done, id, instant, label, page, remark } from '../../core/fields';
import { limits } from '../../core/limits';
import {
  boolean,
  Fault,
  type Infer,
  integer,
  list,
  nullable,
  object,
  oneOf,
  optional,
  orBlank,
  refine,
} from '../../core/schema';
import { schoolDate, type SchoolZone } from '../../rules/schoolTime';
import { searchable } from '../students/directory';

export const gateDirections = ['in', 'out'] as const;

/** A parent may arrive early on the day, but not days ahead or after the deadline. */
export const mayLeaveAt = (
  { from, to }: { from: string; to: string },
  at: string,
  zone: SchoolZone,
): boolean => schoolDate(from, zone) <= schoolDate(at, zone) && at <= to;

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
  /** The permit on which the student left or returned. */
  permitId: nullable(id),
  recordedBy: id,
});
export type GateEntry = Infer<typeof gateEntry>;

const passing = object({
  /** Chosen by the phone. It becomes the id of the gate log's entry. */
  id,
  studentId: id,
  permitId: optional(id),
  direction: oneOf(gateDirections),
  at: instant,
  /** When `at` was corrected. The latest correction wins. */
  revisedAt: optional(instant),
  /** An undone passing stays so. */
  isUndone: optional(boolean),
});
export type Passing = Infer<typeof passing>;

function hasDistinctIds<T extends { passings: Passing[] }>(input: T): T {
  if (new Set(input.passings.map((one) => one.id)).size < input.passings.length)
    throw new Fault('invalid', { field: 'passings' });
  return input;
}

/** The form that corrects a student's times. */
export const gateTimes = refine(object({ out: instant, in: optional(instant) }), (times) => {
  if (times.in && times.in < times.out) throw new Fault('before_start', { field: 'in' });
  return times;
});

const passed = optional(object({ id, at: instant }));
const gateTrip = object({
  studentId: id,
  permitId: optional(id),
  name: label,
  studentNo: label,
  class: orBlank(label),
  dorm: optional(label),
  room: optional(label),
  out: passed,
  in: passed,
});
export type GateTrip = Infer<typeof gateTrip>;

/** A holiday's permits share their period, which keeps the list small enough to be stored on a phone. */
const gateList = object({
  periods: list(object({ from: instant, to: instant, collectedBy: orBlank(label), trips: list(gateTrip) })),
  withoutPermit: list(gateTrip),
});
export type GateList = Infer<typeof gateList>;

export const gateErrors = {
  return_before_exit: [409, 'A return cannot be earlier than its exit.'],
} as const satisfies ErrorTable;

const forSecurity = { access: { roles: ['security'] }, feature: 'security' } as const;

const forGate = { access: { roles: ['permits', 'security'] }, feature: 'permits' } as const;

export const gateEndpoints = {
  getGateList: endpoint({
    ...forGate,
    summary: 'Who may leave within three days, is out, or came back in the last three; never a reason',
    method: 'GET',
    path: '/gate',
    reads: ['permits', 'gate', 'roster'],
    neededOffline: true,
    input: object({}),
    output: gateList,
  }),
  recordPassings: endpoint({
    ...forGate,
    summary: 'Record, correct or undo passings; safe to repeat, and the same in any order of arrival',
    method: 'POST',
    path: '/gate/passings',
    changes: ['gate', 'permits', 'attendance'],
    input: refine(object({ passings: list(passing, { min: 1, max: limits.batchRows }) }), hasDistinctIds),
    output: object({ leftWithoutPermit: integer() }),
  }),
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
    summary: 'Log a student, whose permit follows, or a visitor; a repeat of an `id` adds nothing',
    method: 'POST',
    path: '/gate-log',
    idempotent: true,
    changes: ['gate', 'permits', 'attendance'],
    input: refine(object({ id: optional(id), ...passingFields }), namesOnePerson),
    output: created,
  }),
  correctGateEntry: endpoint({
    ...forSecurity,
    summary: 'Correct a gate log entry',
    method: 'PUT',
    path: '/gate-log/:id',
    changes: ['gate', 'permits', 'attendance'],
    input: refine(object({ id, ...passingFields }), namesOnePerson),
    output: done,
  }),
  removeGateEntry: endpoint({
    ...forSecurity,
    summary: 'Remove a gate log entry',
    method: 'DELETE',
    path: '/gate-log/:id',
    changes: ['gate', 'permits', 'attendance'],
    input: object({ id }),
    output: done,
  }),
};
