import { endpoint } from '../../core/endpoint';
import type { ErrorTable } from '../../core/errors';
import { done, id } from '../../core/fields';
import { boolean, Fault, object, oneOf, refine, text } from '../../core/schema';
import { LINK_CODE_LENGTH, normaliseLinkCode } from '../../rules/linkCodes';
import { student, studentNo } from '../students/directory';

export const relations = ['father', 'mother', 'guardian'] as const;
export type Relation = (typeof relations)[number];

const linkCode = refine(text(40), (typed) => {
  const code = normaliseLinkCode(typed);
  if (code.length !== LINK_CODE_LENGTH) throw new Fault('bad_link_code');
  return code;
});

const consent = refine(boolean, (given) => {
  if (!given) throw new Fault('consent_needed');
  return given;
});

/** The form catches a half-typed code. The server takes any, and counts it as a wrong one. */
export const linkForm = object({ studentNo, code: linkCode, relation: oneOf(relations), consent });

export const linkErrors = {
  link_blocked: [403, 'Too many wrong attempts. Linking is blocked for 24 hours.'],
  too_many_guardians: [409, 'This student already has four guardians.'],
  own_student_account: [409, "A student's own account cannot be that student's guardian."],
  wrong_link_code: [422, 'The student number or the code is wrong, or the code has expired.'],
} as const satisfies ErrorTable;

export const linkEndpoints = {
  linkStudent: endpoint({
    summary: 'Link the caller to a student with the code that the school issued, or correct the relation',
    method: 'POST',
    path: '/links',
    access: 'signedIn',
    changes: ['me', 'guardians', 'links', 'users'],
    input: object({ studentNo, code: text(40), relation: oneOf(relations), consent }),
    output: object({ studentId: id, student }),
  }),
  unlinkGuardian: endpoint({
    summary: "End a guardian's access and reissue the student's code",
    method: 'DELETE',
    path: '/students/:studentId/guardians/:userId',
    access: { student: 'manage' },
    changes: ['me', 'guardians', 'links', 'users'],
    input: object({ studentId: id, userId: id }),
    output: done,
  }),
};
