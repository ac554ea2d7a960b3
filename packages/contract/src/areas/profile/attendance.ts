import { endpoint } from '../../core/endpoint';
import { date, done, freeText, id, instant, label, month, token } from '../../core/fields';
import { limits } from '../../core/limits';
import {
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
const mark = object(markFields);
export type Mark = Infer<typeof mark>;

export const attendanceRecord = object({ ...markFields, class: orBlank(label), recordedBy: id });
export type AttendanceRecord = Infer<typeof attendanceRecord>;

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
    reads: ['attendance', 'permits', 'health', 'roster'],
    neededOffline: true,
    input: object({ ...groupFields, date: optional(date) }),
    output: rollSheet,
  }),
};
