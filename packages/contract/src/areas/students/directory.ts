import { endpoint } from '../../core/endpoint';
import type { ErrorTable } from '../../core/errors';
import { date, id, label, page, paging, term } from '../../core/fields';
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
  partial,
  text,
} from '../../core/schema';
import { staffRoles } from '../../rules/roles';

/** The statuses that the office sets. */
export const studentStatuses = ['active', 'on_leave', 'graduated', 'withdrawn'] as const;
export type EnrolmentStatus = (typeof studentStatuses)[number];
/** A student is `incoming` until their first day. */
export type StudentStatus = EnrolmentStatus | 'incoming';

/** Students on leave still belong to their class; those who graduated or withdrew do not. */
export const enrolledStatuses: readonly StudentStatus[] = ['active', 'on_leave'];
export const isEnrolled = ({ status }: { status: StudentStatus }): boolean =>
  enrolledStatuses.includes(status);

export const studentNo = text(40);

export const studentFields = {
  studentNo,
  name: label,
  class: orBlank(label),
  dorm: orBlank(label),
  halaqah: orBlank(label),
  diniyah: orBlank(label),
  room: orBlank(label),
  status: oneOf([...studentStatuses, 'incoming']),
};
export const student = object({ id, ...studentFields });
export type Student = Infer<typeof student>;

/** A student is in at most one group of each kind on a day. The student's field of that name holds today's. */
export const groupKinds = ['class', 'diniyah', 'halaqah', 'dorm', 'room'] as const;
export type GroupKind = (typeof groupKinds)[number];
/** The kinds in which subjects are taught. */
export const taughtKinds: readonly GroupKind[] = ['class', 'diniyah', 'halaqah'];
export const groupFields = { kind: oneOf(groupKinds), name: label };
export const group = object(groupFields);
export type Group = Infer<typeof group>;

/** A lead is the wali kelas, musyrif or halaqah teacher. */
export const assignmentRoles = ['lead', 'teacher'] as const;
export type AssignmentRole = (typeof assignmentRoles)[number];

/** No `subjectIds` means any subject. */
const assignmentTerms = { role: oneOf(assignmentRoles), subjectIds: list(id, { max: 100 }), from: date };
export const assignment = object({ ...groupFields, ...assignmentTerms, from: nullable(date) });
export type Assignment = Infer<typeof assignment>;

/** What is left out stays as it is. A new assignment is a lead's, in any subject, from today. */
export const assignmentInput = object({
  ...groupFields,
  ...partial(assignmentTerms),
  from: optional(nullable(date)),
});
export type AssignmentInput = Infer<typeof assignmentInput>;

/** Whom an entry is about, in a list that spans the school. */
export const aboutStudent = { studentId: id, studentName: label, studentClass: orBlank(label) };

/** `search` is part of a student's name or number. */
export const searchable = { search: optional(orBlank(label)), ...paging };

export const studentErrors = {
  student_not_enrolled: [409, 'The student has left the school.'],
  not_enrolled_then: [409, 'The student was not enrolled on that day.'],
  no_students: [422, 'No enrolled student matches. Check the name of the class.'],
} as const satisfies ErrorTable;

export const studentEndpoints = {
  listOwnStudents: endpoint({
    summary: "The caller's linked children, or the student that the caller is",
    method: 'GET',
    path: '/students',
    access: 'signedIn',
    reads: ['me'],
    input: object({}),
    output: page(student),
  }),
  searchDirectory: endpoint({
    summary: 'Students that the caller works with, by name; `search` is part of a name or number',
    method: 'GET',
    path: '/directory',
    access: { roles: staffRoles },
    reads: ['roster'],
    input: object({
      search: optional(orBlank(label)),
      ...partial({ class: label, diniyah: label, halaqah: label, dorm: label, room: label }),
      status: optional(studentFields.status),
      /** The school year in which they left: 2026 for 2026/2027. */
      leftIn: optional(integer(2000, 2998)),
      ...paging,
    }),
    output: page(student),
  }),
  listGroups: endpoint({
    summary: 'The groups that the caller works with and their sizes: today, on a `date` or in a `term`',
    method: 'GET',
    path: '/groups',
    access: { roles: staffRoles },
    reads: ['groups'],
    neededOffline: true,
    input: object({ assignedOnly: optional(boolean), date: optional(date), term: optional(term) }),
    output: page(object({ id, ...groupFields, size: integer() })),
  }),
};
