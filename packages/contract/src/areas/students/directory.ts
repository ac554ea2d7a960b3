import { endpoint } from '../../core/endpoint';
import type { ErrorTable } from '../../core/errors';
import { id, label, page, paging } from '../../core/fields';
import { boolean, type Infer, integer, object, oneOf, optional, orBlank, text } from '../../core/schema';
import { staffRoles } from '../../rules/roles';

export const studentStatuses = ['active', 'on_leave', 'graduated', 'withdrawn'] as const;
export type StudentStatus = (typeof studentStatuses)[number];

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
  status: oneOf(studentStatuses),
};
export const student = object({ id, ...studentFields });
export type Student = Infer<typeof student>;

/** A teacher is assigned to groups, and a student is in the group that the field of that name holds. */
export const groupKinds = ['class', 'halaqah'] as const;
export type GroupKind = (typeof groupKinds)[number];
export const groupFields = { kind: oneOf(groupKinds), name: label };
export const group = object(groupFields);
export type Group = Infer<typeof group>;

/** Whom an entry is about, in a list that spans the school. */
export const aboutStudent = { studentId: id, studentName: label, studentClass: orBlank(label) };

/** `search` is part of a student's name or number. */
export const searchable = { search: optional(orBlank(label)), ...paging };

export const studentErrors = {
  student_not_enrolled: [409, 'The student has left the school.'],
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
      class: optional(label),
      halaqah: optional(label),
      status: optional(studentFields.status),
      ...paging,
    }),
    output: page(student),
  }),
  listGroups: endpoint({
    summary: 'Classes and halaqah groups that the caller works with, and their enrolled students',
    method: 'GET',
    path: '/groups',
    access: { roles: staffRoles },
    reads: ['groups'],
    neededOffline: true,
    input: object({ assignedOnly: optional(boolean) }),
    output: page(object({ ...groupFields, size: integer() })),
  }),
};
