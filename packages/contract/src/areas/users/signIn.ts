import { adminsOnly, endpoint } from '../../core/endpoint';
import type { ErrorTable } from '../../core/errors';
import { digits, done, id, instant, label, page, paging, phone, pin, token } from '../../core/fields';
import {
  boolean,
  Fault,
  type Infer,
  nullable,
  object,
  oneOf,
  optional,
  orBlank,
  refine,
  text,
} from '../../core/schema';
import { LINK_CODE_LENGTH, normaliseLinkCode } from '../../rules/linkCodes';

export const languages = ['id', 'en'] as const;
export type Language = (typeof languages)[number];

/** `signOutToken` is for `endSignIn`, and never changes. */
const tokens = { accessToken: token, refreshToken: token, signOutToken: token };

/** Written like a link code: `K7MP-4XRA`. */
export const resetCode = refine(text(40), (typed) => {
  if (normaliseLinkCode(typed).length !== LINK_CODE_LENGTH) throw new Fault('bad_link_code');
  return typed;
});

/** A sign-in from release 0.1.0 has neither device nor start. */
const otherSignIn = object({
  id,
  device: nullable(label),
  startedAt: nullable(instant),
  /** Whether the PIN was entered on it. Until then it reads nothing. */
  isUnlocked: boolean,
});
export type OtherSignIn = Infer<typeof otherSignIn>;

/** One number; one network; all Indonesian, or all foreign, numbers that the school doesn't know. */
const codeLimitKinds = ['number', 'network', 'newNumbers', 'foreignNumbers'] as const;
export type CodeLimitKind = (typeof codeLimitKinds)[number];

const codeBlock = object({
  id,
  kind: oneOf(codeLimitKinds),
  /** For the kind `number`, with its holder's name if it has an account. */
  phone: nullable(phone),
  name: nullable(orBlank(label)),
  startedAt: instant,
  endsAt: instant,
});
export type CodeBlock = Infer<typeof codeBlock>;

export const authErrors = {
  wrong_code: [401, 'The code is wrong or has expired.'],
  pin_required: [403, 'Set or enter your PIN first.'],
  pin_token_invalid: [403, 'Enter your PIN again: the PIN token is missing, spent or expired.'],
  reset_code_needed: [403, 'This PIN was reset. A new one takes a valid reset code from the school office.'],
  pin_already_set: [409, 'This account already has a PIN.'],
  pin_not_set: [409, 'This account has no PIN yet.'],
  wrong_pin: [422, 'The PIN is wrong.'],
  pin_unchanged: [422, 'The new PIN is the same as the old one.'],
  wrong_reset_code: [422, 'The reset code is wrong.'],
  pin_locked: [423, 'Too many wrong PINs. PIN actions are locked for 30 minutes.'],
  pin_reset_needed: [423, 'Too many wrong PINs. Ask the school office to reset the PIN.'],
  too_many_codes: [429, 'Too many codes were requested. Try again later.'],
  too_many_pin_checks: [429, 'The PIN was entered too often within a minute. Try again shortly.'],
  code_not_sent: [502, 'The SMS gateway did not take the code. Try again.'],
} as const satisfies ErrorTable;

export const authEndpoints = {
  requestCode: endpoint({
    summary: 'Send a one-time code to a phone',
    method: 'POST',
    path: '/auth/otp',
    access: 'public',
    changes: [],
    input: object({ phone }),
    output: done,
  }),
  verifyCode: endpoint({
    summary: 'Trade a one-time code for a sign-in, which the PIN then unlocks',
    method: 'POST',
    path: '/auth/verify',
    access: 'public',
    changes: [],
    input: object({ phone, code: digits(6), device: optional(label) }),
    output: object({
      ...tokens,
      userId: id,
      hasPin: boolean,
      hasName: boolean,
      needsResetCode: boolean,
      language: oneOf(languages),
    }),
  }),
  refreshTokens: endpoint({
    summary: 'Rotate both tokens; safe to repeat until the new ones are used',
    method: 'POST',
    path: '/auth/refresh',
    access: 'public',
    changes: [],
    input: object({ refreshToken: token }),
    output: object(tokens),
  }),
  setFirstPin: endpoint({
    summary: 'Set the first PIN, with a name if the account has none, and after a reset with the reset code',
    method: 'POST',
    path: '/auth/pin',
    access: 'beforePin',
    changes: ['me', 'users'],
    input: object({ name: optional(label), pin, resetCode: optional(resetCode) }),
    output: done,
  }),
  checkPin: endpoint({
    summary: 'Unlock a new sign-in, and get a single-use token for a money call',
    method: 'POST',
    path: '/auth/pin/check',
    access: 'beforePin',
    changes: [],
    input: object({ pin }),
    output: object({ pinToken: token }),
  }),
  changePin: endpoint({
    summary: "Change the PIN with the old one and a new one-time code, and end the user's other sign-ins",
    method: 'POST',
    path: '/auth/pin/change',
    access: 'signedIn',
    changes: [],
    input: object({ oldPin: pin, newPin: pin, code: digits(6) }),
    output: done,
  }),
  signOut: endpoint({
    summary: 'End this sign-in',
    method: 'POST',
    path: '/auth/sign-out',
    access: 'beforePin',
    changes: [],
    input: object({}),
    output: done,
  }),
  endSignIn: endpoint({
    summary: 'End a sign-in by its sign-out token, from a phone that has erased the other two',
    method: 'POST',
    path: '/auth/end',
    access: 'public',
    changes: [],
    input: object({ signOutToken: token }),
    output: done,
  }),
  listOtherSignIns: endpoint({
    summary: "The caller's sign-ins other than this one, latest first",
    method: 'GET',
    path: '/me/sign-ins',
    access: 'signedIn',
    reads: ['me'],
    input: object(paging),
    output: page(otherSignIn),
  }),
  endOtherSignIns: endpoint({
    summary:
      "End one of the caller's other sign-ins, or without `id` all. Only wrong PINs on this sign-in bar it",
    method: 'POST',
    path: '/me/sign-ins/end',
    access: 'signedIn',
    changes: ['me'],
    input: object({ pin, id: optional(id) }),
    output: done,
  }),
  listCodeBlocks: endpoint({
    summary: 'The limits on one-time codes that are refusing requests, those on single numbers last',
    method: 'GET',
    path: '/code-blocks',
    access: adminsOnly,
    reads: ['users'],
    input: object(paging),
    output: page(codeBlock),
  }),
  liftCodeBlock: endpoint({
    summary: "Give a limit's whole allowance back",
    method: 'DELETE',
    path: '/code-blocks/:id',
    access: adminsOnly,
    changes: ['users'],
    input: object({ id }),
    output: done,
  }),
};
