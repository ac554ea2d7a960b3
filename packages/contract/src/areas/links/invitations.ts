import { adminsOnly, endpoint } from '../../core/endpoint';
import { freeText, id, instant, label, page, paging, token } from '../../core/fields';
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
import { STUDENTS_PER_LINK } from '../../rules/linkCodes';
import { textCauses } from '../../rules/textMessages';
import { studentFields } from '../students/directory';
import { relations } from './linking';

/** How far a student's family has come. The first that fits one of the contacts counts. */
export const invitationStages = ['linked', 'sent', 'waiting', 'failed', 'unsent', 'noNumber'] as const;
export type InvitationStage = (typeof invitationStages)[number];

export const contactStates = [
  /** The gateway took the text. */
  'sent',
  'waiting',
  'failed',
  'unsent',
  /** The code that it was sent has since expired or been replaced. */
  'outdated',
  /** Never texted: the office unlinked this number's owner from the student. */
  'unlinked',
  /** Never texted: too many students have this number for it to be a family's. */
  'overused',
] as const;
export type ContactState = (typeof contactStates)[number];

const invitedStudent = object({
  id,
  ...studentFields,
  stage: oneOf(invitationStages),
  guardians: integer(),
  contacts: list(
    object({
      relation: oneOf(relations),
      phone: token,
      state: oneOf(contactStates),
      cause: nullable(oneOf(textCauses)),
      httpStatus: nullable(integer()),
      at: nullable(instant),
    }),
  ),
});
export type InvitedStudent = Infer<typeof invitedStudent>;

/** `parts` is what the school pays for: a text past 160 characters counts as several. */
const cost = object({ messages: integer(), parts: integer() });
export type InvitationCost = Infer<typeof cost>;

const count = integer();
const inClass = optional(orBlank(label));
const reads = ['links', 'guardians', 'roster', 'texts'] as const;

export const invitationEndpoints = {
  getInvitations: endpoint({
    summary: 'How far the families of a class or the school have come, and how many texts would go out now',
    method: 'GET',
    path: '/link-desk/invitations',
    access: adminsOnly,
    reads,
    input: object({ class: inClass }),
    output: object({
      students: object({
        linked: count,
        sent: count,
        waiting: count,
        failed: count,
        unsent: count,
        noNumber: count,
      }),
      due: cost,
      withReminders: cost,
      /** One of the texts, with its codes blanked. */
      sample: nullable(freeText),
      /** False without `PUBLIC_URL`. A text then holds the number and the code, to be typed. */
      hasLinks: boolean,
    }),
  }),
  listInvitedStudents: endpoint({
    summary: "Students by name, each with what became of the texts to the roster's contacts",
    method: 'GET',
    path: '/link-desk/invitations/students',
    access: adminsOnly,
    reads,
    input: object({ class: inClass, stage: optional(oneOf(invitationStages)), ...paging }),
    output: page(invitedStudent),
  }),
  sendInvitations: endpoint({
    summary:
      'Text each contact of a student who has no guardian yet, once, with siblings in one message; `remind` repeats texts that are three days old',
    method: 'POST',
    path: '/link-desk/invitations',
    access: adminsOnly,
    changes: ['links', 'texts'],
    idempotent: true,
    input: object({ class: inClass, remind: optional(boolean) }),
    output: cost,
  }),
  shareLink: endpoint({
    summary:
      'The codes for a link that the office or a guardian passes on; a missing or expired one is issued',
    method: 'POST',
    path: '/links/share',
    access: { roles: ['guardian'] },
    changes: ['links'],
    input: object({ studentIds: list(id, { min: 1, max: STUDENTS_PER_LINK }) }),
    output: object({
      webAddress: nullable(freeText),
      students: list(object({ name: label, studentNo: token, code: token, expiresAt: instant })),
    }),
  }),
};
