import { endpoint } from '../../core/endpoint';
import { id, label, phone } from '../../core/fields';
import { boolean, type Infer, list, object, oneOf, optional, orBlank } from '../../core/schema';
import { relations } from '../links/linking';
import { groupKinds } from '../students/directory';

/** Someone who leads one or more of a student's groups today. */
export const lead = object({
  userId: id,
  name: orBlank(label),
  groups: list(object({ kind: oneOf(groupKinds), name: label })),
  /** Only if she gave a number for families, and only for guardians and admins. */
  phone: optional(phone),
});
export type Lead = Infer<typeof lead>;

const familyMember = object({
  name: orBlank(label),
  relation: oneOf(relations),
  phone,
  /** A linked guardian, and not only a contact on the roster. */
  isLinked: boolean,
});
export type FamilyMember = Infer<typeof familyMember>;

export const peopleEndpoints = {
  getWelcome: endpoint({
    summary: "What the app shows before sign-in: the school's name and its office's number",
    method: 'GET',
    path: '/welcome',
    access: 'public',
    reads: [],
    input: object({}),
    output: object({ schoolName: label, officePhone: orBlank(phone), isDemo: boolean }),
  }),
  // No GET, whose answer the phone would keep and show again without an entry in the log.
  lookUpFamily: endpoint({
    summary:
      "The numbers of a student's guardians and contacts, for the clinic, the permit desk and the student's leads. Each call is audited",
    method: 'POST',
    path: '/students/:studentId/family-lookups',
    access: { student: 'callFamily' },
    changes: [],
    input: object({ studentId: id }),
    output: object({ items: list(familyMember) }),
  }),
};
