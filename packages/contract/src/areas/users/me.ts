import { endpoint } from '../../core/endpoint';
import { done, id, instant, label, phone } from '../../core/fields';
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
import { roles } from '../../rules/roles';
import { flagsByKey, schoolSettings } from '../school/settings';
import { assignment, groupKinds, student } from '../students/directory';
import { languages } from './signIn';

export const identityStatuses = ['none', 'pending', 'verified', 'rejected'] as const;
export type IdentityStatus = (typeof identityStatuses)[number];

const me = object({
  id,
  phone,
  name: label,
  roles: list(oneOf(roles)),
  identityStatus: oneOf(identityStatuses),
  language: oneOf(languages),
  /** The number that a teacher gave for the families of the students whom she leads. */
  familyPhone: optional(orBlank(phone)),
  deletionRequestedAt: nullable(instant),
  /** Whether the caller wants unread urgent notices by text message. */
  urgentTexts: boolean,
  /** The student that this account belongs to. */
  studentId: nullable(id),
  students: list(student),
  /** A teacher's groups, and the students in them. The app erases what it holds of any others. */
  groups: list(assignment),
  taughtStudentIds: list(id),
  /** For a teacher, the kinds of group that the school has students in. */
  kindsInUse: list(oneOf(groupKinds)),
  school: schoolSettings,
  flags: flagsByKey,
  isDemo: boolean,
});
export type Me = Infer<typeof me>;

export const meEndpoints = {
  getMe: endpoint({
    summary: "The caller, their students, and the school's settings and flags",
    method: 'GET',
    path: '/me',
    access: 'signedIn',
    reads: ['me', 'school', 'groups'],
    neededOffline: true,
    input: object({}),
    output: me,
  }),
  updateMe: endpoint({
    summary:
      "Change the caller's name, language, urgent texts or, for a teacher, number for families; a blank one withdraws it",
    method: 'PATCH',
    path: '/me',
    access: 'signedIn',
    changes: ['me', 'users'],
    input: object(
      partial({ name: label, language: oneOf(languages), urgentTexts: boolean, familyPhone: orBlank(phone) }),
    ),
    output: done,
  }),
};
