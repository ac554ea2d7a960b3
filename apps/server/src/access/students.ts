import {
  isPermitted,
  type Role,
  type Student,
  studentGrants,
  type StudentPermission,
} from '@pesantren/contract';
import { sql, type SqlBool } from 'kysely';
import { inBatches } from '../platform/db/batches';
import { prepared } from '../platform/db/prepared';
import type { Db } from '../platform/db/tables';
import { found, Refusal } from '../platform/errors';
import type { RequestContext } from '../platform/services';
import { type Caller, requireAuthor, requireGrant } from './caller';
import { isTaughtBy, type When } from './teaching';

export const studentColumns = [
  'students.id',
  'students.studentNo',
  'students.name',
  'students.class',
  'students.dorm',
  'students.halaqah',
  'students.diniyah',
  'students.room',
  'students.status',
] as const;

/** A student as one caller stands to them. */
export interface StudentView extends Student {
  version: number;
  /** The caller's roles that count for this student. */
  roles: Role[];
}

export interface Viewer extends RequestContext {
  caller: Caller;
  /** A teacher counts for the students that she had then. By default, today. */
  when?: When;
}

interface Ties {
  guardian: SqlBool;
  teacher: SqlBool;
  student: SqlBool;
}

/** Roles that count only for the students that a user is tied to. The others cover the whole school. */
const tiedRoles = ['guardian', 'teacher', 'student'] as const;
const isTied = (role: Role): role is keyof Ties => tiedRoles.some((tied) => tied === role);

/** The one definition of whose students are whose, as conditions on the `students` table. */
const tiesTo = (userId: string, when?: When) => ({
  guardian: sql<SqlBool>`exists (select 1 from "guardianLinks" l where l."userId" = ${userId} and l."studentId" = students.id)`,
  teacher: isTaughtBy(userId, when),
  student: sql<SqlBool>`exists (select 1 from users u where u.id = ${userId} and u."studentId" = students.id)`,
});

const rolesOver = (held: readonly Role[], ties: Ties): Role[] =>
  held.filter((role) => (isTied(role) ? ties[role] : role !== 'applicant'));

function selectViews(db: Db, userId: string, when?: When) {
  const ties = tiesTo(userId, when);
  return db
    .selectFrom('students')
    .select([
      ...studentColumns,
      'version',
      ties.guardian.as('guardian'),
      ties.teacher.as('teacher'),
      ties.student.as('student'),
    ]);
}

const selectView = prepared(['userId', 'id'], (db, { userId, id }) =>
  selectViews(db, userId).where('id', '=', id),
);

/** The students among these that the caller may see at all. */
export async function viewStudents(
  { db, caller, when }: Viewer,
  ids: readonly string[],
): Promise<Map<string, StudentView>> {
  const rows = await inBatches([...new Set(ids)], (batch) =>
    !when && batch.length === 1 && batch[0]
      ? selectView(db, { userId: caller.id, id: batch[0] })
      : selectViews(db, caller.id, when).where('id', 'in', batch).execute(),
  );
  const views = new Map<string, StudentView>();
  for (const row of rows) {
    const roles = rolesOver(caller.roles, row);
    if (roles.length) views.set(row.id, Object.assign(row, { roles }));
  }
  return views;
}

/** A student that the caller may not see answers 404, like one that does not exist. */
export async function requireStudents(
  viewer: Viewer,
  ids: readonly string[],
  permission: StudentPermission,
  namesStudent = ids.length > 1,
) {
  const views = await viewStudents(viewer, ids);
  for (const studentId of ids) {
    const details = namesStudent ? { studentId } : undefined;
    const view = views.get(studentId);
    if (!view) throw new Refusal('not_found', details);
    requireGrant(studentGrants[permission], view.roles, viewer.flags, details);
  }
  return (id: string): StudentView => found(views.get(id));
}

export const requireStudent = async (viewer: Viewer, id: string, permission: StudentPermission) =>
  (await requireStudents(viewer, [id], permission))(id);

/** A condition on the `students` table: those over whom the caller has the permission, through one of `roles`. */
export function permittedStudents(
  { caller, flags, when }: Viewer,
  permission: StudentPermission,
  roles: readonly Role[] = caller.roles,
) {
  const granting = caller.roles.filter(
    (role) => roles.includes(role) && isPermitted(permission, [role], flags),
  );
  const ties = tiesTo(caller.id, when);
  const conditions = granting.map((role) => (isTied(role) ? ties[role] : sql<SqlBool>`1 = 1`));
  return sql<SqlBool>`(${sql.join([sql`1 = 0`, ...conditions], sql` or `)})`;
}

/** An author may correct her record also after the student has moved on. Anyone else must be an admin. */
export async function requireAuthorOf(
  viewer: Viewer,
  studentId: string,
  authorId: string | null,
): Promise<void> {
  if (authorId === viewer.caller.id) return;
  found((await viewStudents(viewer, [studentId])).get(studentId));
  requireAuthor(viewer.caller, authorId);
}
