import { endpoint } from '../../core/endpoint';
import { date, dateOrOpen, done, freeText, id, instant, label, month, term, token } from '../../core/fields';
import { limits } from '../../core/limits';
import {
  boolean,
  type Infer,
  integer,
  list,
  nullable,
  object,
  oneOf,
  optional,
  orBlank,
  text,
} from '../../core/schema';
import { groupFields, student } from '../students/directory';

export const attendanceStatuses = ['present', 'sick', 'permitted', 'absent'] as const;
export type AttendanceStatus = (typeof attendanceStatuses)[number];

const markFields = {
  studentId: id,
  date,
  session: text(40),
  status: oneOf(attendanceStatuses),
  markedAt: instant,
};
/**
 * `isBulk` is set on a mark that nobody tapped: "Mark all present", or a suggestion left as it was. It never
 * replaces another mark, and follows the permits and illnesses that cover its session.
 */
const mark = object({ ...markFields, isBulk: optional(boolean) });
export type Mark = Infer<typeof mark>;

export const attendanceRecord = object({
  ...markFields,
  isBulk: optional(boolean),
  class: orBlank(label),
  recordedBy: id,
});
export type AttendanceRecord = Infer<typeof attendanceRecord>;

/**
 * `permit` is out on one, `approved` has one that is not used yet, and `gate` is out without one. `visit` ended
 * in lessons. A reader who may not see health records gets `sick` for each of the three illnesses.
 */
export const spellKinds = [
  'permit',
  'approved',
  'gate',
  'referred',
  'home',
  'resting',
  'sick',
  'visit',
] as const;
export type SpellKind = (typeof spellKinds)[number];

/** A time in which a student is out or ill. */
export const spell = object({
  kind: oneOf(spellKinds),
  from: instant,
  /** Null until the student is back. */
  to: nullable(instant),
  /** A permit's deadline. */
  due: nullable(instant),
  /** Whether `to` is a recorded return or recovery, and not just time running out. */
  isEnded: boolean,
});
export type Spell = Infer<typeof spell>;

/** What may explain an absence. A reader who may not see health records gets no clinic visits. */
const absenceCause = object({
  kind: oneOf(['permit', 'clinic']),
  from: instant,
  to: instant,
  detail: freeText,
});
export type AbsenceCause = Infer<typeof absenceCause>;

export const attendanceMonth = object({
  month,
  items: list(attendanceRecord),
  nextCursor: nullable(token),
  causes: list(absenceCause),
});
export type AttendanceMonth = Infer<typeof attendanceMonth>;

const termAttendance = object({
  term,
  /** Those in which the student has a mark, each with how many of every status. */
  sessions: list(
    object({
      key: markFields.session,
      name: label,
      present: integer(),
      sick: integer(),
      permitted: integer(),
      absent: integer(),
    }),
  ),
  /** Whether the student has a mark in any earlier term. */
  hasEarlier: boolean,
});
export type TermAttendance = Infer<typeof termAttendance>;

/** A period in which a student is expected to miss roll calls. It never says why. */
const expectedAbsence = object({
  studentId: id,
  status: oneOf(['permitted', 'sick']),
  from: instant,
  /** Null while the student is out. */
  to: nullable(instant),
});
export type ExpectedAbsence = Infer<typeof expectedAbsence>;

const rollSheet = object({
  date,
  students: list(student),
  marks: list(attendanceRecord),
  absences: list(expectedAbsence),
  /** Out of the gate without a permit. "Mark all present" leaves them unmarked. */
  exits: list(object({ studentId: id, from: instant, to: nullable(instant) })),
  /** On the sheet that is asked for without a date, so that a phone without signal can list another day. */
  otherDays: optional(
    object({
      /** Those who left the group in the last week, or join it in the next. */
      students: list(student),
      /** The days on which they, and the sheet's own students, are in the group. */
      stays: list(object({ studentId: id, first: dateOrOpen, last: dateOrOpen })),
    }),
  ),
});
export type RollSheet = Infer<typeof rollSheet>;

export const attendanceEndpoints = {
  getAttendance: endpoint({
    summary: "One whole month of a student's attendance, by default the current one",
    method: 'GET',
    path: '/students/:studentId/attendance',
    access: { student: 'attendance' },
    reads: ['attendance', 'permits', 'health'],
    input: object({ studentId: id, month: optional(month) }),
    output: attendanceMonth,
  }),
  getTermAttendance: endpoint({
    summary: "A student's attendance by session over a term, by default the one that today is in",
    method: 'GET',
    path: '/students/:studentId/attendance/sessions',
    access: { student: 'attendance' },
    reads: ['attendance', 'school'],
    input: object({ studentId: id, term: optional(term) }),
    output: termAttendance,
  }),
  markAttendance: endpoint({
    summary: 'Save marks; per student, date and session the latest `markedAt` wins',
    method: 'POST',
    path: '/attendance',
    access: { roles: ['teacher'] },
    feature: 'attendance',
    changes: ['attendance'],
    input: object({ marks: list(mark, { min: 1, max: limits.batchRows }) }),
    output: object({ changed: integer() }),
  }),
  removeMark: endpoint({
    summary: 'Remove a mark',
    method: 'DELETE',
    path: '/students/:studentId/attendance/:date/:session',
    access: { student: 'writeAttendance', formerTeachers: true },
    changes: ['attendance'],
    input: object({ studentId: id, date, session: markFields.session }),
    output: done,
  }),
  getRollSheet: endpoint({
    summary: "A group's students, their marks on a day (by default today), and who is expected to be away",
    method: 'GET',
    path: '/groups/roll',
    access: { roles: ['teacher'] },
    feature: 'attendance',
    reads: ['attendance', 'roster', 'groups'],
    neededOffline: true,
    input: object({ ...groupFields, date: optional(date) }),
    output: rollSheet,
  }),
};
