import { endpoint } from '../../core/endpoint';
import type { ErrorTable } from '../../core/errors';
import { created, done, freeText, id, instant, label, page, paging, remark } from '../../core/fields';
import {
  boolean,
  Fault,
  type Infer,
  list,
  nullable,
  object,
  type ObjectOf,
  oneOf,
  optional,
  orBlank,
  refine,
} from '../../core/schema';
import { aboutStudent, searchable } from '../students/directory';

const permitStatuses = ['requested', 'approved', 'rejected', 'cancelled', 'out', 'returned', 'late'] as const;
export type PermitStatus = (typeof permitStatuses)[number];

/** The statuses from which each move is allowed. */
const permitMoves = {
  approve: ['requested'],
  reject: ['requested'],
  cancel: ['requested', 'approved'],
} as const satisfies Record<string, readonly PermitStatus[]>;
export type PermitMove = keyof typeof permitMoves;

export const canMovePermit = (status: PermitStatus, move: PermitMove): boolean =>
  permitMoves[move].some((allowed) => allowed === status);

const requestFields = { reason: freeText, from: instant, to: instant, collectedBy: label };

export function endsAfterStart<T extends { from: string; to: string }>(period: T): T {
  if (period.to <= period.from) throw new Fault('before_start', { field: 'to' });
  return period;
}

export const permitFields = {
  id,
  studentId: id,
  ...requestFields,
  status: oneOf(permitStatuses),
  requestedBy: id,
  requestedAt: instant,
  approvedBy: nullable(id),
  /** When it was approved or rejected. */
  decidedAt: nullable(instant),
  decisionNote: remark,
  cancelledAt: nullable(instant),
  leftAt: nullable(instant),
  returnedAt: nullable(instant),
};
export type PermitFields = ObjectOf<typeof permitFields>;

const permitChangeKinds = [
  'rejected',
  'cancelled',
  /** Cancelled for a group leave, whose reason is the note. */
  'replaced',
  'shortened',
  'extended',
  /** The departure was moved. */
  'rescheduled',
  'collector',
  'reason',
  /** Under release 0.1.0, which did not keep what was changed. */
  'corrected',
] as const;
export type PermitChangeKind = (typeof permitChangeKinds)[number];

const permitChange = object({
  kind: oneOf(permitChangeKinds),
  at: instant,
  byName: orBlank(label),
  note: remark,
  /** The deadline, departure, collector or reason. */
  before: nullable(freeText),
  after: nullable(freeText),
});
export type PermitChange = Infer<typeof permitChange>;

const historyFields = {
  /** The group leave that gave it. */
  leaveId: nullable(id),
  /** Its period passed unused. `status` stays `requested` or `approved`, since older apps know no other. */
  isLapsed: boolean,
  /** Oldest first. */
  changes: list(permitChange),
};

export const permit = object({
  ...permitFields,
  ...historyFields,
  requestedByName: orBlank(label),
  approvedByName: nullable(orBlank(label)),
  checkedOutByName: nullable(orBlank(label)),
  checkedInByName: nullable(orBlank(label)),
});
export type Permit = Infer<typeof permit>;

export const isOverdue = ({ status, to }: Pick<Permit, 'status' | 'to'>, now: string): boolean =>
  status === 'out' && now > to;

export const isUnused = ({ status }: Pick<Permit, 'status'>): boolean =>
  status === 'requested' || status === 'approved';

/** It takes the time as an argument, so that a cached permit lapses without the network. */
export const isLapsed = (permit: Pick<Permit, 'status' | 'to'>, now: string): boolean =>
  isUnused(permit) && now > permit.to;

/** It was approved in the same step, so it never was a request. */
export const isFiledByDesk = ({ requestedBy, requestedAt, approvedBy, decidedAt }: PermitFields): boolean =>
  approvedBy === requestedBy && decidedAt === requestedAt;

export const permitErrors = {
  permit_overlaps: [409, 'The student already has a permit in that period.'],
  too_many_permit_requests: [429, 'A guardian can request 10 permits a day for one student.'],
  too_many_waiting_permits: [429, '10 of your requests for this student are still waiting for a decision.'],
  permit_not_approved: [409, 'A student can leave only on an approved permit.'],
  permit_not_current: [409, 'The permit is not valid at this time.'],
  already_out: [409, 'The student is still out on another permit.'],
} as const satisfies ErrorTable;

const onePermit = { studentId: id, id };
const moved = object({ status: oneOf(permitStatuses) });

/** The lists that the gate may read too. */
export const gateStages = ['approved', 'out', 'overdue'] as const;

export const openPermitStages = ['waiting', ...gateStages] as const;

/** Each permit is in exactly one. `closed` also holds those whose period passed unused, and a leaver's. */
export const permitStages = [...openPermitStages, 'closed'] as const;
export type PermitStage = (typeof permitStages)[number];

const deskPermit = object({
  ...permitFields,
  ...historyFields,
  ...aboutStudent,
  studentNo: label,
  reason: optional(freeText),
});
export type DeskPermit = Infer<typeof deskPermit>;

export const permitEndpoints = {
  listPermits: endpoint({
    summary: "A student's permits, latest start first",
    method: 'GET',
    path: '/students/:studentId/permits',
    access: { student: 'permits' },
    reads: ['permits'],
    input: object({ studentId: id, ...paging }),
    output: page(permit),
  }),
  requestPermit: endpoint({
    summary: 'Request a permit, naming who collects the student; one that the desk files is approved at once',
    method: 'POST',
    path: '/students/:studentId/permits',
    idempotent: true,
    access: { student: 'requestPermit' },
    changes: ['permits', 'attendance'],
    input: refine(object({ studentId: id, ...requestFields }), endsAfterStart),
    output: created,
  }),
  correctPermit: endpoint({
    summary: 'Correct or extend a permit that has not ended',
    method: 'PUT',
    path: '/students/:studentId/permits/:id',
    access: { student: 'decidePermit' },
    changes: ['permits', 'attendance'],
    input: refine(object({ ...onePermit, ...requestFields, note: optional(freeText) }), endsAfterStart),
    output: done,
  }),
  cancelPermit: endpoint({
    summary: 'Cancel a permit before the student leaves',
    method: 'POST',
    path: '/students/:studentId/permits/:id/cancel',
    idempotent: true,
    access: { student: 'requestPermit' },
    changes: ['permits', 'attendance'],
    input: object({ ...onePermit, note: optional(freeText) }),
    output: moved,
  }),
  approvePermit: endpoint({
    summary: 'Approve a requested permit',
    method: 'POST',
    path: '/students/:studentId/permits/:id/approve',
    idempotent: true,
    access: { student: 'decidePermit' },
    changes: ['permits', 'attendance'],
    input: object(onePermit),
    output: moved,
  }),
  rejectPermit: endpoint({
    summary: 'Reject a requested permit, with a reason',
    method: 'POST',
    path: '/students/:studentId/permits/:id/reject',
    idempotent: true,
    access: { student: 'decidePermit' },
    changes: ['permits', 'attendance'],
    input: object({ ...onePermit, note: freeText }),
    output: moved,
  }),
  checkOut: endpoint({
    summary: 'The student leaves, on or after the first day of the permit; also writes the gate log',
    method: 'POST',
    path: '/students/:studentId/permits/:id/check-out',
    idempotent: true,
    access: { student: 'passGate' },
    changes: ['permits', 'attendance', 'gate'],
    input: object(onePermit),
    output: moved,
  }),
  checkIn: endpoint({
    summary: 'The student returns, late if after `to`; also writes the gate log',
    method: 'POST',
    path: '/students/:studentId/permits/:id/check-in',
    idempotent: true,
    access: { student: 'passGate' },
    changes: ['permits', 'attendance', 'gate'],
    input: object(onePermit),
    output: moved,
  }),
  listDeskPermits: endpoint({
    summary:
      "The school's permits at one stage; security reads approved and open ones, without their reasons",
    method: 'GET',
    path: '/permits',
    access: { roles: ['permits', 'security'] },
    feature: 'permits',
    reads: ['permits', 'roster'],
    input: object({
      stage: oneOf(permitStages),
      /** Only the permits of this group leave, or only those of none. */
      leaveId: optional(id),
      withoutLeaves: optional(boolean),
      ...searchable,
    }),
    output: page(deskPermit),
  }),
};
