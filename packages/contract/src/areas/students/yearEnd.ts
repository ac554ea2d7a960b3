import { adminsOnly, endpoint } from '../../core/endpoint';
import type { ErrorTable } from '../../core/errors';
import { date, done, id, instant, label, page, token } from '../../core/fields';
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
import { studentNo } from './directory';

/** These kinds of group move up. */
export const yearlyKinds = ['class', 'diniyah'] as const;
export type YearlyKind = (typeof yearlyKinds)[number];

/** `unchanged` goes on under the same name, and unlike `retained` says nothing about the student. */
export const yearOutcomes = ['promoted', 'retained', 'graduated', 'withdrawn', 'unchanged'] as const;
export type YearOutcome = (typeof yearOutcomes)[number];
export const classOutcomes = ['promoted', 'graduated', 'unchanged'] as const;

/** Why a student has their outcome. One who is `placed` was given a class or a leaving day outside the plan. */
export const decisionBases = ['class', 'name', 'on_leave', 'newcomer', 'placed'] as const;
export type DecisionBasis = (typeof decisionBases)[number];

/** The calendar year in which the ending school year started. */
const year = integer(2000, 2998);
const to = optional(orBlank(label));

function withTarget<Choice extends { outcome: string; to?: string }>(choice: Choice): Choice {
  if (choice.outcome === 'promoted' && !choice.to) throw new Fault('required', { field: 'to' });
  return choice;
}

export const classChoice = refine(object({ groupId: id, outcome: oneOf(classOutcomes), to }), withTarget);

/** No `outcome` means that it has yet to be decided. */
const decided = { kind: oneOf(yearlyKinds), outcome: nullable(oneOf(yearOutcomes)), to: orBlank(label) };

const plannedClass = object({ groupId: id, name: label, size: integer(), ...decided });
export type PlannedClass = Infer<typeof plannedClass>;

const plannedStudent = object({
  studentId: id,
  name: label,
  studentNo,
  groupId: id,
  basis: oneOf(decisionBases),
  ...decided,
});
export type PlannedStudent = Infer<typeof plannedStudent>;

const yearEnd = object({
  year,
  /** The new year's first day or, if `isLate`, the day after its last record. */
  firstDay: date,
  isLate: boolean,
  appliedAt: nullable(instant),
  /** The new year has records, so the plan can't be changed or undone once it is applied. */
  isFinal: boolean,
  fingerprint: token,
  classes: list(plannedClass),
  /** Those who were, or have yet to be, decided by name. */
  students: list(plannedStudent),
  totals: list(object({ outcome: oneOf(yearOutcomes), students: integer() })),
  newcomers: integer(),
  /** Bills that leavers already have for later months. */
  leaversBills: integer(),
});
export type YearEnd = Infer<typeof yearEnd>;

export const isYearEndLocked = ({ appliedAt, isFinal }: YearEnd): boolean => Boolean(appliedAt) && isFinal;

const reads = ['groups', 'roster', 'school'] as const;
const changes = ['groups', 'roster'] as const;

export const yearEndEndpoints = {
  getYearEnd: endpoint({
    summary: "The plan for the year's end: each class's successor, and what applying it does or did",
    method: 'GET',
    path: '/year-end',
    access: adminsOnly,
    reads,
    input: object({}),
    output: yearEnd,
  }),
  listYearEndStudents: endpoint({
    summary: "A class's students, each with their outcome in the plan",
    method: 'GET',
    path: '/year-end/students',
    access: adminsOnly,
    reads,
    input: object({ groupId: id }),
    output: page(plannedStudent),
  }),
  planClasses: endpoint({
    summary: 'Set where classes go. In a plan that is applied, their students follow at once',
    method: 'PUT',
    path: '/year-end/classes',
    access: adminsOnly,
    changes,
    input: object({ year, classes: list(classChoice, { min: 1, max: limits.batchRows }) }),
    output: done,
  }),
  planStudent: endpoint({
    summary: 'Decide one student by name, or with the outcome `default` take that back',
    method: 'PUT',
    path: '/year-end/students',
    access: adminsOnly,
    changes,
    input: refine(
      object({
        year,
        studentId: id,
        kind: decided.kind,
        outcome: oneOf([...yearOutcomes, 'default']),
        to,
      }),
      withTarget,
    ),
    output: done,
  }),
  applyYearEnd: endpoint({
    summary: 'Apply the plan, if it is still the one that was previewed with this `fingerprint`',
    method: 'POST',
    path: '/year-end/apply',
    idempotent: true,
    access: adminsOnly,
    changes,
    input: object({ year, fingerprint: token }),
    output: done,
  }),
  undoYearEnd: endpoint({
    summary: 'Undo the plan and keep it as a draft, until the new year has records',
    method: 'POST',
    path: '/year-end/undo',
    idempotent: true,
    access: adminsOnly,
    changes,
    input: object({ year }),
    output: done,
  }),
};

export const yearEndErrors = {
  year_end_changed: [409, 'The plan or its students have changed since the preview. Read it again.'],
  year_end_undecided: [409, 'Some classes or students on leave have yet to be decided.'],
  year_end_applied: [409, 'The plan has already been applied.'],
  year_end_not_applied: [409, 'The plan has not been applied.'],
  year_end_final: [409, 'The new year has records. Move single students instead.'],
  already_placed: [409, "The student's new year was set outside the plan. Change it in their roster entry."],
} as const satisfies ErrorTable;
