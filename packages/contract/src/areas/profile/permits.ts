import { endpoint } from '../../core/endpoint';
import type { ErrorTable } from '../../core/errors';
import { created, done, freeText, id, instant, label, page, paging, remark } from '../../core/fields';
import { Fault, type Infer, nullable, object, oneOf, optional, orBlank, refine } from '../../core/schema';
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

function endsAfterStart<T extends { from: string; to: string }>(period: T): T {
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
export const permit = object({ ...permitFields, requestedByName: orBlank(label) });
export type Permit = Infer<typeof permit>;

export const isOverdue = ({ status, to }: Pick<Permit, 'status' | 'to'>, now: string): boolean =>
  status === 'out' && now > to;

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

/** Each permit is in exactly one. `closed` also holds those whose period passed unused, and a leaver's. */
export const permitStages = ['waiting', ...gateStages, 'closed'] as const;
export type PermitStage = (typeof permitStages)[number];

const deskPermit = object({ ...permitFields, ...aboutStudent, studentNo: label, reason: optional(freeText) });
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
    summary: 'Request a permit, naming who collects the student',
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
    input: refine(object({ ...onePermit, ...requestFields }), endsAfterStart),
    output: done,
  }),
  cancelPermit: endpoint({
    summary: 'Cancel a permit before the student leaves',
    method: 'POST',
    path: '/students/:studentId/permits/:id/cancel',
    idempotent: true,
    access: { student: 'requestPermit' },
    changes: ['permits', 'attendance'],
    input: object(onePermit),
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
    input: object({ stage: oneOf(permitStages), ...searchable }),
    output: page(deskPermit),
  }),
};
