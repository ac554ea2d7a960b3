import { adminsOnly, endpoint } from '../../core/endpoint';
import type { ErrorTable } from '../../core/errors';
import { done, id, instant, label, page, paging, phone, token } from '../../core/fields';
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
} from '../../core/schema';
import { student, studentFields } from '../students/directory';
import { relations } from './linking';

/** The accounts that entered wrong codes for a number in the last two days, each with its own block. */
const triedBy = list(
  object({
    userId: id,
    name: orBlank(label),
    phone: nullable(token),
    failures: integer(),
    blockedUntil: nullable(instant),
  }),
);

const studentLinks = object({
  student,
  /** Null if none was issued, or it has expired. */
  code: nullable(object({ text: token, expiresAt: instant })),
  blockedUntil: nullable(instant),
  triedBy,
  guardians: list(
    object({
      userId: id,
      name: orBlank(label),
      phone: nullable(token),
      relation: oneOf(relations),
      linkedAt: instant,
    }),
  ),
});
export type StudentLinks = Infer<typeof studentLinks>;

/** A blank class means the students who have none. */
const selection = { class: optional(orBlank(label)), withoutGuardian: optional(boolean) };

export const linkDeskErrors = {
  unknown_phone: [422, 'No account has this number.'],
} as const satisfies ErrorTable;

export const linkDeskEndpoints = {
  listLinkProgress: endpoint({
    summary: 'For each class, how many enrolled students it has and how many of them have a guardian',
    method: 'GET',
    path: '/link-desk/classes',
    access: adminsOnly,
    reads: ['links', 'guardians', 'roster'],
    input: object({}),
    output: page(object({ class: orBlank(label), students: integer(), linked: integer() })),
  }),
  listLinkDeskStudents: endpoint({
    summary: 'Enrolled students by name, each with their number of guardians',
    method: 'GET',
    path: '/link-desk/students',
    access: adminsOnly,
    reads: ['links', 'guardians', 'roster'],
    input: object({ ...selection, search: optional(orBlank(label)), ...paging }),
    output: page(object({ id, ...studentFields, guardians: integer() })),
  }),
  printLinkSlips: endpoint({
    summary:
      'Link slips as a PDF, for a student, a class or the school; missing and expired codes are issued',
    method: 'POST',
    path: '/link-desk/slips',
    access: adminsOnly,
    changes: ['links'],
    input: object({ ...selection, studentId: optional(id) }),
    output: 'file',
    heavy: true,
  }),
  getStudentLinks: endpoint({
    summary: "A student's link code, block and guardians",
    method: 'GET',
    path: '/students/:studentId/links',
    access: { student: 'manage' },
    reads: ['links', 'guardians', 'roster'],
    input: object({ studentId: id }),
    output: studentLinks,
  }),
  reissueLinkCode: endpoint({
    summary: 'Give a student a new link code, which kills the old one and lifts a block',
    method: 'POST',
    path: '/students/:studentId/link-code',
    access: { student: 'manage' },
    changes: ['links'],
    input: object({ studentId: id }),
    output: object({ code: token, expiresAt: instant }),
  }),
  countLinkBlocks: endpoint({
    summary: 'How many students and accounts are blocked from linking now',
    method: 'GET',
    path: '/link-desk/blocks',
    access: adminsOnly,
    reads: ['links'],
    input: object({}),
    output: object({ students: integer(), accounts: integer() }),
  }),
  listBlockedStudents: endpoint({
    summary: 'Students whose number is blocked, by name, each with the accounts that entered wrong codes',
    method: 'GET',
    path: '/link-desk/blocks/students',
    access: adminsOnly,
    reads: ['links', 'roster'],
    input: object(paging),
    output: page(object({ id, ...studentFields, blockedUntil: instant, triedBy })),
  }),
  listBlockedAccounts: endpoint({
    summary: 'Accounts that are blocked from linking, by name, each with the numbers that it tried',
    method: 'GET',
    path: '/link-desk/blocks/accounts',
    access: adminsOnly,
    reads: ['links', 'users'],
    input: object(paging),
    output: page(
      object({ id, name: orBlank(label), phone: token, blockedUntil: instant, studentNos: list(token) }),
    ),
  }),
  liftAllStudentBlocks: endpoint({
    summary: "Lift the block on every student's number, and leave the accounts' blocks",
    method: 'DELETE',
    path: '/link-desk/blocks/students',
    access: adminsOnly,
    changes: ['links'],
    input: object({}),
    output: done,
  }),
  liftStudentBlock: endpoint({
    summary: "Forget the wrong attempts on a student's number, also on the accounts that made them",
    method: 'DELETE',
    path: '/students/:studentId/link-block',
    access: { student: 'manage' },
    changes: ['links'],
    input: object({ studentId: id }),
    output: done,
  }),
  liftAccountBlock: endpoint({
    summary: 'Forget the wrong linking attempts that one account has made, also on the numbers that it tried',
    method: 'POST',
    path: '/link-desk/unblock',
    access: adminsOnly,
    changes: ['links'],
    input: object({ phone }),
    output: done,
  }),
};
