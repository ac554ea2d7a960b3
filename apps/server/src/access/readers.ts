import { isPermitted, type Role, type StaffRole, type StudentPermission } from '@pesantren/contract';
import { sql } from 'kysely';
import { inBatches } from '../platform/db/batches';
import type { Db } from '../platform/db/tables';
import type { RequestContext } from '../platform/services';
import { parseRoles } from './caller';
import { covers } from './teaching';

export async function staffWithRoles(db: Db): Promise<{ id: string; roles: StaffRole[] }[]> {
  // The literal lets both engines use the partial index on staff.
  const staff = await db
    .selectFrom('users')
    .select(['id', 'roles'])
    .where('roles', '<>', sql.lit('[]'))
    .execute();
  return staff.map(({ id, roles }) => ({ id, roles: parseRoles(roles) }));
}

const tiedUsers = (db: Db, ids: string[]) =>
  db
    .selectFrom('guardianLinks')
    .select(['studentId', 'userId', sql.lit<Role>('guardian').as('role')])
    .where('studentId', 'in', ids)
    .unionAll(
      db
        .selectFrom('users')
        .select([
          sql.ref<string>('studentId').as('studentId'),
          'id as userId',
          sql.lit<Role>('student').as('role'),
        ])
        .where('studentId', 'in', ids),
    )
    .unionAll(
      db
        .selectFrom('memberships as m')
        .innerJoin('assignments as a', (join) => join.on(covers()))
        .select(['m.studentId', 'a.userId', sql.lit<Role>('teacher').as('role')])
        .where('m.studentId', 'in', ids),
    )
    .execute();

/** Who holds a permission over each of these students right now, for events and notices. `only` narrows the roles. */
export async function readersOf(
  { db, flags }: RequestContext,
  studentIds: readonly string[],
  permission: StudentPermission,
  only?: readonly Role[],
): Promise<(studentId: string) => string[]> {
  const counts = (role: Role) => (!only || only.includes(role)) && isPermitted(permission, [role], flags);
  const staff = await staffWithRoles(db);
  const schoolWide = staff
    .filter(({ roles }) => roles.some((role) => role !== 'teacher' && counts(role)))
    .map(({ id }) => id);
  const teachers = new Set(staff.filter(({ roles }) => roles.includes('teacher')).map(({ id }) => id));

  const tied = new Map<string, string[]>();
  for (const { studentId, userId, role } of await inBatches(studentIds, (ids) => tiedUsers(db, ids))) {
    if (counts(role) && (role !== 'teacher' || teachers.has(userId)))
      tied.set(studentId, [...(tied.get(studentId) ?? []), userId]);
  }
  return (studentId) => [...new Set([...schoolWide, ...(tied.get(studentId) ?? [])])];
}
