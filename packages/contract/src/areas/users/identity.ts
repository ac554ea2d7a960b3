import { adminsOnly, endpoint } from '../../core/endpoint';
import type { ErrorTable } from '../../core/errors';
import { done, freeText, id, instant, label, page, paging, phone, remark } from '../../core/fields';
import { limits } from '../../core/limits';
import { boolean, Fault, nullable, object, oneOf, refine, text } from '../../core/schema';
import { identityStatuses } from './me';

/** An adult shows a KTP. A minor shows a child's card (KIA) or the family card. */
export const identityCards = ['ktp', 'kia', 'family_card'] as const;
export type IdentityCard = (typeof identityCards)[number];

const ID_NUMBER_DIGITS = 16;

/** The national ID number (NIK), which people type in groups. */
const idNumber = refine(text(40), (typed) => {
  const digits = typed.replace(/[\s.-]/g, '');
  if (!/^\d+$/.test(digits) || digits.length !== ID_NUMBER_DIGITS)
    throw new Fault('digits', { limit: ID_NUMBER_DIGITS });
  return digits;
});

const ownIdentity = object({
  status: oneOf(identityStatuses),
  maskedNumber: nullable(label),
  submittedAt: nullable(instant),
  /** Why it was rejected. */
  reason: remark,
});

/** `id` names one submission, so that a decision can't land on a later one. */
const claimFields = { id, userId: id, name: label, phone, card: oneOf(identityCards), submittedAt: instant };
const identityClaim = object({
  ...claimFields,
  idNumber,
  /** Whether another account was verified with the same number. */
  isNumberInUse: boolean,
});

export const identityErrors = {
  own_identity: [403, 'Another admin must approve your identity.'],
  name_verified: [403, 'A name that was checked against an ID card can be changed only by an admin.'],
  identity_photo_needed: [409, 'Send a photo of the card first.'],
} as const satisfies ErrorTable;

export const identityEndpoints = {
  getIdentity: endpoint({
    summary: "The state of the caller's identity verification",
    method: 'GET',
    path: '/identity',
    access: 'signedIn',
    reads: ['identity', 'me'],
    input: object({}),
    output: ownIdentity,
  }),
  uploadIdentityPhoto: endpoint({
    summary: 'Send the photo of the ID card. It is dropped after a day unless `POST /identity` follows',
    method: 'PUT',
    path: '/identity/photo',
    access: 'signedIn',
    changes: ['identity'],
    input: object({}),
    output: done,
    upload: { maxBytes: limits.imageBytes },
  }),
  // Apart from the upload, whose input travels in the address, where a proxy would log the number.
  submitIdentity: endpoint({
    summary: 'Ask for verification, with the number on the card whose photo was sent',
    method: 'POST',
    path: '/identity',
    access: 'signedIn',
    changes: ['identity', 'me'],
    input: object({ card: oneOf(identityCards), idNumber }),
    output: done,
  }),
  listIdentityClaims: endpoint({
    summary: 'Identities that wait for a decision, oldest first',
    method: 'GET',
    path: '/identity-claims',
    access: adminsOnly,
    reads: ['identity'],
    input: object(paging),
    output: page(object(claimFields)),
  }),
  getIdentityClaim: endpoint({
    summary: 'A waiting identity with its whole number, to compare with the photo',
    method: 'GET',
    path: '/identity-claims/:id',
    access: adminsOnly,
    reads: ['identity'],
    input: object({ id }),
    output: identityClaim,
  }),
  getIdentityPhoto: endpoint({
    summary: 'The photo of a waiting identity',
    method: 'GET',
    path: '/identity-claims/:id/photo',
    access: adminsOnly,
    reads: [],
    input: object({ id }),
    output: 'file',
  }),
  approveIdentity: endpoint({
    summary: "Verify another user's identity, and delete the photo",
    method: 'POST',
    path: '/identity-claims/:id/approve',
    idempotent: true,
    access: adminsOnly,
    changes: ['identity'],
    input: object({ id }),
    output: done,
  }),
  rejectIdentity: endpoint({
    summary: 'Reject an identity with a reason, and delete the photo and the number',
    method: 'POST',
    path: '/identity-claims/:id/reject',
    idempotent: true,
    access: adminsOnly,
    changes: ['identity'],
    input: object({ id, reason: freeText }),
    output: done,
  }),
};
