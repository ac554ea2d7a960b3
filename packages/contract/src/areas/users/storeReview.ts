import { adminsOnly, endpoint } from '../../core/endpoint';
import type { ErrorTable } from '../../core/errors';
import { digits, done, instant, phone, pin } from '../../core/fields';
import { nullable, object } from '../../core/schema';

export const storeReviewEndpoints = {
  getReviewAccount: endpoint({
    summary: "The account for the app stores' reviewers, if the school has made one",
    method: 'GET',
    path: '/review-account',
    access: adminsOnly,
    reads: ['users'],
    input: object({}),
    output: object({ account: nullable(object({ phone, createdAt: instant })) }),
  }),
  issueReviewAccount: endpoint({
    summary:
      "Make the reviewers' account, or give it a new code and PIN and end its sign-ins. Both are shown only here",
    method: 'POST',
    path: '/review-account',
    access: adminsOnly,
    changes: ['users'],
    input: object({}),
    output: object({ phone, code: digits(6), pin }),
  }),
  removeReviewAccount: endpoint({
    summary: "Delete the reviewers' account, with all that they entered",
    method: 'DELETE',
    path: '/review-account',
    access: adminsOnly,
    changes: ['users', 'identity', 'admission', 'questions', 'answers'],
    input: object({}),
    output: done,
  }),
};

export const storeReviewErrors = {
  review_account: [403, "The store reviewers' account can have no student, role, or other number or PIN."],
} as const satisfies ErrorTable;
