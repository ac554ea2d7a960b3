import { adminsOnly, endpoint } from '../../core/endpoint';
import type { ErrorTable } from '../../core/errors';
import { done, id, instant, label, page, paging, phone } from '../../core/fields';
import { type Infer, object, orBlank } from '../../core/schema';
import { DAY_MS, later } from '../../rules/schoolTime';

export const deletionDeadline = (requestedAt: string): string => later(requestedAt, 30 * DAY_MS);

/** Its id is the user's. */
const deletionRequest = object({ id, name: orBlank(label), phone, requestedAt: instant, dueAt: instant });
export type DeletionRequest = Infer<typeof deletionRequest>;

export const deletionEndpoints = {
  requestDeletion: endpoint({
    summary: "Ask the school to delete the caller's personal data within 30 days",
    method: 'POST',
    path: '/me/deletion',
    access: 'signedIn',
    changes: ['me', 'users'],
    input: object({}),
    output: done,
  }),
  cancelDeletion: endpoint({
    summary: "Take the caller's deletion request back",
    method: 'DELETE',
    path: '/me/deletion',
    access: 'signedIn',
    changes: ['me', 'users'],
    input: object({}),
    output: done,
  }),
  listDeletionRequests: endpoint({
    summary: 'Open deletion requests, nearest deadline first',
    method: 'GET',
    path: '/deletion-requests',
    access: adminsOnly,
    reads: ['users'],
    input: object(paging),
    output: page(deletionRequest),
  }),
  completeDeletion: endpoint({
    summary: "Erase a user's personal data, as they asked",
    method: 'POST',
    path: '/deletion-requests/:id/complete',
    access: adminsOnly,
    changes: ['users', 'guardians', 'links', 'identity', 'admission', 'questions', 'answers', 'gate'],
    input: object({ id }),
    output: done,
  }),
};

export const deletionErrors = {
  deletion_not_requested: [409, 'This user has no open deletion request.'],
} as const satisfies ErrorTable;
