import { endpoint } from '../../core/endpoint';
import type { ErrorTable } from '../../core/errors';
import { digits, done, id, label, phone, pin, token } from '../../core/fields';
import { boolean, object } from '../../core/schema';

export const languages = ['id', 'en'] as const;
export type Language = (typeof languages)[number];

const tokens = { accessToken: token, refreshToken: token };

export const authErrors = {
  wrong_code: [401, 'The code is wrong or has expired.'],
  pin_required: [403, 'Set or enter your PIN first.'],
  pin_token_invalid: [403, 'Enter your PIN again: the PIN token is missing, spent or expired.'],
  pin_already_set: [409, 'This account already has a PIN.'],
  pin_not_set: [409, 'This account has no PIN yet.'],
  wrong_pin: [422, 'The PIN is wrong.'],
  pin_locked: [423, 'Too many wrong PINs. PIN actions are locked for 30 minutes.'],
  pin_reset_needed: [423, 'Too many wrong PINs. Ask the school office to reset the PIN.'],
  too_many_codes: [429, 'Too many codes were requested. Try again later.'],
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
    input: object({ phone, code: digits(6) }),
    output: object({ ...tokens, userId: id, hasPin: boolean }),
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
    summary: 'Give a name and set the first PIN',
    method: 'POST',
    path: '/auth/pin',
    access: 'beforePin',
    changes: ['me', 'users'],
    input: object({ name: label, pin }),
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
};
