import { adminsOnly, endpoint } from '../../core/endpoint';
import type { ErrorTable } from '../../core/errors';
import { created, date, done, id, label, phone } from '../../core/fields';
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
  partial,
  refine,
  text,
} from '../../core/schema';
import { genders } from '../admission/application';
import { relations } from '../links/linking';
import { groupKinds, studentFields, studentStatuses } from './directory';

const contact = object({ relation: oneOf(relations), name: orBlank(label), phone: orBlank(phone) });
export type Contact = Infer<typeof contact>;

/** One of each relation at most. One with neither a name nor a phone is dropped. */
const contacts = refine(list(contact, { max: relations.length }), (all) => {
  if (new Set(all.map(({ relation }) => relation)).size < all.length) throw new Fault('repeated');
  return all;
});

/** `nisn` is the national student number. */
const editedFields = {
  ...studentFields,
  status: oneOf(studentStatuses),
  nisn: orBlank(text(40)),
  gender: oneOf([...genders, '']),
  birthDate: orBlank(date),
  contacts,
};
export const studentForm = object({ ...editedFields, from: optional(date), firstDay: optional(date) });

/** The days on which a student had a status or was in a group. An open end is null. */
const studentSpan = object({
  field: oneOf([...groupKinds, 'status']),
  value: label,
  firstDay: nullable(date),
  lastDay: nullable(date),
});
export type StudentSpan = Infer<typeof studentSpan>;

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
    summary: "A student's roster entry, their groups over time, and the account that is bound to it",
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
      history: list(studentSpan),
      /** The day on which an applied year's end takes effect. Its changes are altered in the plan. */
      yearEndDay: nullable(date),
      account: nullable(object({ id, name: orBlank(label) })),
      applicationId: nullable(id),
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
  removeStudent: endpoint({
    summary: 'Remove a student who was entered by mistake and has no records',
    method: 'DELETE',
    path: '/students/:studentId',
    access: { student: 'manage' },
    changes: ['roster', 'groups', 'links', 'users', 'tuition', 'admission'],
    input: object({ studentId: id }),
    output: done,
  }),
  moveClass: endpoint({
    summary: "Move a class's enrolled students to another class, which must be empty unless `merge` is set",
    method: 'POST',
    path: '/classes/move',
    idempotent: true,
    access: adminsOnly,
    changes: ['roster', 'groups'],
    input: object({ from: label, to: label, merge: optional(boolean) }),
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
  student_has_records: [
    409,
    'The student has records, bills, money or an account. Set the status to withdrawn instead.',
  ],
  group_name_taken: [409, 'Another group has this name.'],
  same_class: [422, 'The students are in that class already. Name another class.'],
  class_not_empty: [409, 'That class still has students. Move it first, or merge the two.'],
} as const satisfies ErrorTable;
