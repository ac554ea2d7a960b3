import {
  type ErrorDetails,
  type Flags,
  type Grant,
  type IdentityStatus,
  refusalOf,
  type Role,
  type StaffRole,
} from '@pesantren/contract';
import { sql } from 'kysely';
import { prepared } from '../platform/db/prepared';
import { Refusal } from '../platform/errors';
import { hashToken } from '../platform/ids';
import { waitBriefly } from '../platform/pace';
import { schoolStateAt } from '../platform/schoolState';
import { contextOf, type RequestContext, type Services } from '../platform/services';

export interface Caller {
  id: string;
  signInId: string;
  /** Whether the PIN was set or entered on this sign-in. */
  unlocked: boolean;
  /** Every role that the user holds over anything. For one student, see `StudentView.roles`. */
  roles: Role[];
  studentId: string | null;
  identityStatus: IdentityStatus;
}

export const parseRoles = (stored: string) => JSON.parse(stored) as StaffRole[];

/** A condition on the `users` table. */
export const hasChildren = sql<boolean>`exists (select 1 from "guardianLinks" l where l."userId" = users.id)`;

export function allRolesOf(user: { roles: string; studentId: string | null }, isGuardian: boolean): Role[] {
  const held: Role[] = parseRoles(user.roles);
  if (isGuardian) held.push('guardian');
  if (user.studentId) held.push('student');
  return held.length ? held : ['applicant'];
}

const selectSignIn = prepared(['accessHash', 'now'], (db, { accessHash, now }) =>
  db
    .selectFrom('signIns')
    .innerJoin('users', 'users.id', 'signIns.userId')
    .select([
      'users.id',
      'signIns.id as signInId',
      'unlocked',
      'previousRefreshHash',
      'roles',
      'studentId',
      'identityStatus',
    ])
    .select((eb) => [
      hasChildren.as('isGuardian'),
      eb.selectFrom('school').select('version').$asScalar().as('schoolVersion'),
    ])
    .where('accessHash', '=', accessHash)
    .where('accessExpiresAt', '>', now),
);

/** Reads the caller's roles and the school's flags afresh, as every request must. */
export async function authenticate(
  { db, clock }: Services,
  accessToken: string,
): Promise<{ caller: Caller; context: RequestContext }> {
  const now = clock.now();
  const accessHash = hashToken(accessToken);
  const [row] = await selectSignIn(db, { accessHash, now });
  if (!row) throw new Refusal('unauthenticated');
  if (row.previousRefreshHash) {
    const forgetting = db
      .updateTable('signIns')
      .set({ previousRefreshHash: null })
      .where('accessHash', '=', accessHash)
      .execute();
    await waitBriefly(clock, forgetting);
  }
  const { id, signInId, studentId, identityStatus } = row;
  return {
    caller: {
      id,
      signInId,
      studentId,
      identityStatus,
      unlocked: row.unlocked === 1,
      roles: allRolesOf(row, Boolean(row.isGuardian)),
    },
    context: contextOf(db, await schoolStateAt(db, row.schoolVersion), now),
  };
}

export const isAdmin = (caller: Caller): boolean => caller.roles.includes('admin');

export function requireAuthor(caller: Caller, authorId: string | null): void {
  if (authorId !== caller.id && !isAdmin(caller)) throw new Refusal('not_author');
}

export function requireGrant(
  grant: Grant,
  held: readonly Role[],
  flags: Flags,
  details?: ErrorDetails,
): void {
  const refusal = refusalOf(grant, held, flags);
  if (refusal) throw new Refusal(refusal, details);
}
