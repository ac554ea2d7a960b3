import type { InputOf, ListedUser, ManagedUser, Page, UserKind } from '@pesantren/contract';
import { sql } from 'kysely';
import { allRolesOf, hasChildren } from '../../access/caller';
import { mapPage, readPage } from '../../platform/db/paging';
import { contains } from '../../platform/db/search';
import type { Db, Row } from '../../platform/db/tables';
import { found } from '../../platform/errors';
import { assignmentsOf } from '../students/history/assignments';
import { ownStudents } from '../students/queries';
import { resetCodeExpiry } from './auth/pinResets';

const isStaff = sql<boolean>`users.roles <> '[]'`;
const isStudent = sql<boolean>`users."studentId" is not null`;
const isOfKind: Record<UserKind, typeof isStaff> = {
  staff: isStaff,
  guardian: hasChildren,
  student: isStudent,
  applicant: sql`not (${isStaff} or ${hasChildren} or ${isStudent})`,
};

/** A deleted user has no phone, and is listed nowhere. */
const selectUsers = (db: Db) =>
  db
    .selectFrom('users')
    .selectAll()
    .select(hasChildren.as('isGuardian'))
    .where('phone', 'is not', null)
    .$narrowType<{ phone: string }>();

const describeUser = (user: Row<'users'> & { phone: string; isGuardian: boolean }) => ({
  ...user,
  roles: allRolesOf(user, user.isGuardian),
  hasPin: user.pinHash !== null,
});

/** Numbers are stored as +62812…, and people search for 0812-…. */
const matchesUser = (typed: string) =>
  /^[\d\s+().-]*\d[\d\s+().-]*$/.test(typed)
    ? contains('phone', typed.replace(/\D/g, '').replace(/^0/, ''))
    : contains('name', typed);

export async function searchUsers(
  db: Db,
  { search, kind, ...request }: InputOf<'listUsers'>,
): Promise<Page<ListedUser>> {
  let query = selectUsers(db);
  if (kind) query = query.where(isOfKind[kind]);
  if (search) query = query.where(matchesUser(search));
  return mapPage(await readPage(query, ['name', 'id'], request, 'asc'), describeUser);
}

export async function readManagedUser(db: Db, id: string): Promise<ManagedUser> {
  const user = found(await selectUsers(db).where('id', '=', id).executeTakeFirst());
  const students = await ownStudents(db, user);
  return {
    ...describeUser(user),
    groups: await assignmentsOf(db, id),
    needsResetCode: user.pinResetAt !== null,
    resetCodeExpiresAt: resetCodeExpiry(user),
    student: students.find((student) => student.id === user.studentId) ?? null,
    children: students.filter((student) => student.id !== user.studentId),
  };
}
