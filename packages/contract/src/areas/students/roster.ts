import { adminsOnly, endpoint } from '../../core/endpoint';
import type { ErrorTable } from '../../core/errors';
import { created, date, done, id, label } from '../../core/fields';
import {
  boolean,
  Fault,
  integer,
  nullable,
  object,
  oneOf,
  optional,
  orBlank,
  partial,
  refine,
  text,
} from '../../core/schema';
import { studentFields, studentStatuses } from './directory';

/** `nisn` is the national student number. */
const editedFields = { ...studentFields, status: oneOf(studentStatuses), nisn: orBlank(text(40)) };
export const studentForm = object(editedFields);

const affected = object({ students: integer() });

export const rosterEditingEndpoints = {
  addStudent: endpoint({
    summary: 'Add one student, who arrives on `firstDay`, by default today',
    method: 'POST',
    path: '/students',
    idempotent: true,
    access: adminsOnly,
    changes: ['roster', 'groups'],
    input: object({
      ...partial(editedFields),
      firstDay: optional(date),
      studentNo: editedFields.studentNo,
      name: editedFields.name,
    }),
    output: created,
  }),
  getStudent: endpoint({
    summary: "A student's roster entry, and the account that is bound to it",
    method: 'GET',
    path: '/students/:studentId',
    access: { student: 'manage' },
    reads: ['roster', 'users'],
    input: object({ studentId: id }),
    output: object({
      id,
      ...editedFields,
      status: studentFields.status,
      firstDay: nullable(date),
      account: nullable(object({ id, name: orBlank(label) })),
    }),
  }),
  updateStudent: endpoint({
    summary: "Change some of a student's fields; groups and status change on `from`, by default today",
    method: 'PATCH',
    path: '/students/:studentId',
    access: { student: 'manage' },
    changes: ['roster', 'groups'],
    input: object({
      studentId: id,
      ...partial(editedFields),
      from: optional(date),
      firstDay: optional(date),
    }),
    output: done,
  }),
  moveClass: endpoint({
    summary: "Move a class's enrolled students to another class, which must be empty unless `merge` is set",
    method: 'POST',
    path: '/classes/move',
    idempotent: true,
    access: adminsOnly,
    changes: ['roster', 'groups'],
    input: refine(object({ from: label, to: label, merge: optional(boolean) }), (move) => {
      if (move.to === move.from) throw new Fault('repeated', { field: 'to' });
      return move;
    }),
    output: affected,
  }),
  graduateClass: endpoint({
    summary: "Mark a class's enrolled students as graduated",
    method: 'POST',
    path: '/classes/graduate',
    idempotent: true,
    access: adminsOnly,
    changes: ['roster', 'groups'],
    input: object({ class: label }),
    output: affected,
  }),
};

export const rosterErrors = {
  student_no_taken: [409, 'Another student has this number.'],
  nisn_taken: [409, 'Another student has this NISN.'],
  group_name_taken: [409, 'Another group has this name.'],
  class_not_empty: [409, 'That class still has students. Move it first, or merge the two.'],
} as const satisfies ErrorTable;
