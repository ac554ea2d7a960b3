import { endpoint } from '../../core/endpoint';
import type { ErrorTable } from '../../core/errors';
import { freeText, id, instant, label, page, paging } from '../../core/fields';
import { limits } from '../../core/limits';
import {
  type Infer,
  integer,
  list,
  nullable,
  object,
  type ObjectOf,
  oneOf,
  optional,
  orBlank,
  refine,
} from '../../core/schema';
import { aboutStudent, group } from '../students/directory';
import { endsAfterStart, openPermitStages, permitFields } from './permits';

/** The reason is shown in the families' notices. */
const terms = { reason: label, from: instant, to: instant };
/** Left out for the whole school. */
const groups = optional(list(group, { min: 1, max: limits.batchRows }));

const leaveFields = {
  id,
  ...terms,
  groups,
  grantedAt: instant,
  grantedByName: orBlank(label),
  cancelledAt: nullable(instant),
};
export type Leave = ObjectOf<typeof leaveFields>;

const overlap = object({
  ...aboutStudent,
  id,
  status: permitFields.status,
  from: instant,
  to: instant,
  /** An unused permit that lies inside the leave is cancelled for it. Any other stays, and the leave passes the student by. */
  outcome: oneOf(['replaced', 'kept']),
});
export type LeaveOverlap = Infer<typeof overlap>;

/** In students. Those whose own permit is replaced are among the granted or the changed. */
const effectFields = { granted: integer(), changed: integer(), replaced: integer(), kept: integer() };
const preview = object({
  ...effectFields,
  /** The first hundred. */
  overlaps: list(overlap),
});
export type LeavePreview = Infer<typeof preview>;
const applied = object({ id, ...effectFields });

export const leaveErrors = {
  nobody_in_group: [409, 'That group has no enrolled student on the first day of the leave.'],
} as const satisfies ErrorTable;

const desk = { access: { roles: ['permits'] }, feature: 'permits' } as const;

export const leaveEndpoints = {
  previewLeave: endpoint({
    ...desk,
    summary: 'What granting a group leave, or correcting the one with this `id`, would do; stores nothing',
    method: 'POST',
    path: '/leaves/preview',
    changes: [],
    input: refine(object({ id: optional(id), ...terms, groups }), endsAfterStart),
    output: preview,
  }),
  grantLeave: endpoint({
    ...desk,
    summary:
      'Give each student of the school, or of some groups, an approved permit; a repeat adds only the missing',
    method: 'POST',
    path: '/leaves',
    idempotent: true,
    changes: ['permits', 'attendance'],
    input: refine(object({ ...terms, groups }), endsAfterStart),
    output: applied,
  }),
  correctLeave: endpoint({
    ...desk,
    summary: 'Correct a group leave; its permits follow, except in what was changed for one student',
    method: 'PUT',
    path: '/leaves/:id',
    changes: ['permits', 'attendance'],
    input: refine(object({ id, ...terms, note: optional(freeText) }), endsAfterStart),
    output: applied,
  }),
  cancelLeave: endpoint({
    ...desk,
    summary: 'Cancel a group leave; students who are out already keep their permits',
    method: 'POST',
    path: '/leaves/:id/cancel',
    idempotent: true,
    changes: ['permits', 'attendance'],
    input: object({ id, note: optional(freeText) }),
    output: object({ cancelled: integer(), stillOut: integer() }),
  }),
  listLeaves: endpoint({
    ...desk,
    summary: 'Group leaves, latest start first; with `stage`, those that have permits at it, and how many',
    method: 'GET',
    path: '/leaves',
    reads: ['permits', 'roster'],
    input: object({ stage: optional(oneOf(openPermitStages)), ...paging }),
    output: page(object({ ...leaveFields, count: optional(integer()) })),
  }),
  getLeave: endpoint({
    ...desk,
    summary: 'A group leave, with its permits counted by stage',
    method: 'GET',
    path: '/leaves/:id',
    reads: ['permits', 'roster'],
    input: object({ id }),
    output: object({
      ...leaveFields,
      counts: object({ approved: integer(), out: integer(), overdue: integer(), closed: integer() }),
    }),
  }),
};
