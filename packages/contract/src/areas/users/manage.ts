import { adminsOnly, endpoint } from '../../core/endpoint';
import type { ErrorTable } from '../../core/errors';
import { created, done, id, instant, label, page, paging, phone } from '../../core/fields';
import {
  boolean,
  type Infer,
  list,
  nullable,
  object,
  oneOf,
  optional,
  orBlank,
  partial,
} from '../../core/schema';
import { roles, staffRoles } from '../../rules/roles';
import { assignment, assignmentInput, student } from '../students/directory';
import { identityStatuses } from './me';
import { resetCode } from './signIn';

export const userKinds = ['staff', 'guardian', 'student', 'applicant'] as const;
export type UserKind = (typeof userKinds)[number];

const grantedRoles = list(oneOf(staffRoles), { max: staffRoles.length });

const taughtGroups = list(assignmentInput, { max: 200 });

/** The name is blank until the user or an admin gives one. */
const listedFields = { id, name: orBlank(label), phone, roles: list(oneOf(roles)), hasPin: boolean };
const listedUser = object(listedFields);
export type ListedUser = Infer<typeof listedUser>;

const managedUser = object({
  ...listedFields,
  identityStatus: oneOf(identityStatuses),
  deletionRequestedAt: nullable(instant),
  groups: list(assignment),
  /** The PIN was reset, and no new one is set yet. */
  needsResetCode: boolean,
  /** Null also after a reset by release 0.1.0, which gave no code. */
  resetCodeExpiresAt: nullable(instant),
  /** The student that this account belongs to. */
  student: nullable(student),
  children: list(student),
});
export type ManagedUser = Infer<typeof managedUser>;

/** The `holder` of a `phone_has_account` refusal. */
export type NumberHolder = Pick<ListedUser, 'id' | 'name' | 'roles'>;

export const userEndpoints = {
  listUsers: endpoint({
    summary: 'Users by name; `search` is part of a name or number',
    method: 'GET',
    path: '/users',
    access: adminsOnly,
    reads: ['users', 'identity'],
    input: object({ search: optional(orBlank(label)), kind: optional(oneOf(userKinds)), ...paging }),
    output: page(listedUser),
  }),
  addUser: endpoint({
    summary:
      'Add a user by phone. A number that has an account is refused with its `holder`; sent again with `holderId`, that account keeps its name and gains the rest.',
    method: 'POST',
    path: '/users',
    idempotent: true,
    access: adminsOnly,
    changes: ['users', 'me', 'groups'],
    input: object({
      phone,
      name: label,
      roles: grantedRoles,
      groups: optional(taughtGroups),
      holderId: optional(id),
    }),
    output: created,
  }),
  getUser: endpoint({
    summary: 'One user, with their groups and students',
    method: 'GET',
    path: '/users/:id',
    access: adminsOnly,
    reads: ['users', 'identity', 'roster'],
    input: object({ id }),
    output: managedUser,
  }),
  updateUser: endpoint({
    summary: "Set a user's name, staff roles or teaching groups, or bind the account to a student",
    method: 'PATCH',
    path: '/users/:id',
    access: adminsOnly,
    changes: ['users', 'me', 'groups'],
    input: object({
      id,
      ...partial({
        name: label,
        roles: grantedRoles,
        groups: taughtGroups,
        studentId: nullable(id),
      }),
    }),
    output: done,
  }),
  resetUserPin: endpoint({
    summary:
      "Clear another user's PIN and end their sign-ins. The next PIN takes the code, which is shown only here",
    method: 'DELETE',
    path: '/users/:id/pin',
    access: adminsOnly,
    changes: ['users'],
    input: object({ id }),
    output: object({ resetCode, expiresAt: instant }),
  }),
  changeUserPhone: endpoint({
    summary: "Move another user's account to a new number and end their sign-ins",
    method: 'PUT',
    path: '/users/:id/phone',
    access: adminsOnly,
    changes: ['users'],
    input: object({ id, phone }),
    output: done,
  }),
};

export const userErrors = {
  not_on_own_account: [403, 'Another admin must do this for your own account.'],
  last_admin: [409, "The school's last admin cannot be removed."],
  phone_taken: [409, 'Another account uses this number.'],
  phone_has_account: [409, 'This number has an account already.'],
  name_in_review: [
    409,
    'This name is being compared with an ID card, and can be changed once that is decided.',
  ],
  student_has_account: [409, 'Another account is bound to this student.'],
} as const satisfies ErrorTable;
