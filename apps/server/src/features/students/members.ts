import {
  enrolledStatuses,
  type EnrolmentStatus,
  type Group,
  groupKinds,
  type InputOf,
  type Me,
  staffRoles,
  type StudentPermission,
} from '@pesantren/contract';
import { sql, type SqlBool } from 'kysely';
import { permittedStudents, type Viewer } from '../../access/students';
import { covers, holds, inTerm, lastGroup, onDay, type When } from '../../access/teaching';
import { assignmentsOf, byKindAndName } from './history/assignments';

/** The name that the group went by then, which is another if it has been renamed since. */
function nameThen({ kind, name }: Group, when: When) {
  const then = sql`select n.name from memberships n where n.kind = ${kind} and ${holds('n', when)}`;
  return sql<string>`coalesce((${then} and n.name = ${name} limit 1),
    (${then} and n."groupId" in (select id from "groups" where kind = ${kind} and name = ${name}) order by n."lastDay" desc limit 1))`;
}

/** The memberships, past and planned, of the group that went by this name in the period. */
export const selectStays = ({ db }: Viewer, group: Group, when: When) =>
  db.selectFrom('memberships as m').where(sql<SqlBool>`m."groupId" in (select s."groupId" from memberships s
    where s.kind = ${group.kind} and s.name = ${nameThen(group, when)} and ${holds('s', when)})`);

/** A condition on the `students` table: in the group at any time in the period. */
export const wasInGroup = (group: Group, when: When) =>
  sql<SqlBool>`students.id in (select m."studentId" from memberships m
    where m.kind = ${group.kind} and m.name = ${nameThen(group, when)} and ${holds('m', when)})`;

/** A condition on the `students` table: the group is their last of its kind in the period. */
export const isInGroup = (group: Group, when: When) =>
  when.first === when.last
    ? wasInGroup(group, when)
    : sql<SqlBool>`(${wasInGroup(group, when)} and ${lastGroup('name', group.kind, when)} = ${nameThen(group, when)})`;

/** The student's columns, with the groups that they had then. */
export const studentColumnsThen = (when: When) =>
  [
    'students.id',
    'students.studentNo',
    'students.name',
    'students.status',
    ...groupKinds.map((kind) => lastGroup('name', kind, when).as(kind)),
  ] as const;

/** The student's columns as they were on their last day with the group in the period: nothing newer shows. */
export function memberColumns(group: Group, period: When) {
  const last =
    period.first === period.last
      ? period.last
      : sql<string>`(select case when max(s."lastDay") < ${period.last} then max(s."lastDay") else ${period.last} end
          from memberships s where s."studentId" = students.id and s.kind = ${group.kind}
          and s.name = ${nameThen(group, period)} and ${holds('s', period)})`;
  return [
    'students.id',
    'students.studentNo',
    'students.name',
    ...groupKinds.map((kind) => lastGroup('name', kind, { ...period, last }).as(kind)),
    sql<EnrolmentStatus>`coalesce((select e.status from enrolments e where e."studentId" = students.id
      and e."firstDay" <= ${last} and e.status in (${sql.join(enrolledStatuses.map(sql.lit))})
      order by e."firstDay" desc limit 1), 'active')`.as('status'),
  ] as const;
}

/** The group's students over whom the caller has the permission, today or at the viewer's `when`. */
export const selectMembers = (viewer: Viewer, group: Group, permission: StudentPermission) =>
  viewer.db
    .selectFrom('students')
    .where(isInGroup(group, viewer.when ?? onDay(viewer.today)))
    .where(permittedStudents(viewer, permission));

/** A group's students by name, and a subquery for their ids. */
export async function readMembers(viewer: Viewer, group: Group, permission: StudentPermission) {
  const members = selectMembers(viewer, group, permission);
  return {
    students: await members
      .select(memberColumns(group, viewer.when ?? onDay(viewer.today)))
      .orderBy('name')
      .orderBy('id')
      .execute(),
    ids: members.select('students.id'),
  };
}

export const studentCaption = ['students.name as studentName', 'students.class as studentClass'] as const;

export async function listGroups(viewer: Viewer, { assignedOnly, date, term }: InputOf<'listGroups'>) {
  const { db, caller, today } = viewer;
  const when = term ? inTerm(viewer, term) : onDay(date ?? today);
  const seesAll = staffRoles.some((role) => role !== 'teacher' && caller.roles.includes(role));
  let query = db
    .selectFrom('memberships as m')
    .select((eb) => [
      eb.fn.max('m.groupId').as('id'),
      'm.kind',
      'm.name',
      eb.fn.countAll<number>().as('size'),
    ])
    .where(holds('m', when))
    .groupBy(['m.kind', 'm.name']);
  if (term)
    query = query.where(sql<SqlBool>`not exists (select 1 from memberships n
      where n."studentId" = m."studentId" and n.kind = m.kind and n."firstDay" > m."firstDay" and ${holds('n', when)})`);
  if (assignedOnly || !seesAll)
    query = query.where(
      sql<SqlBool>`exists (select 1 from assignments a where a."userId" = ${caller.id} and ${covers(when)})`,
    );
  return (await query.execute()).sort(byKindAndName);
}

export async function teachingOf(
  viewer: Viewer,
): Promise<Pick<Me, 'groups' | 'taughtStudentIds' | 'kindsInUse'>> {
  const { db, caller } = viewer;
  if (!caller.roles.includes('teacher')) return { groups: [], taughtStudentIds: [], kindsInUse: [] };
  const students = await db
    .selectFrom('assignments as a')
    .innerJoin('memberships as m', (join) => join.on(covers()))
    .select('m.studentId')
    .distinct()
    .where('a.userId', '=', caller.id)
    .orderBy('m.studentId')
    .execute();
  const kinds = await db
    .selectFrom('groups')
    .select('kind')
    .distinct()
    .where(
      sql<SqlBool>`exists (select 1 from memberships m where m."groupId" = "groups".id and ${holds('m')})`,
    )
    .orderBy('kind')
    .execute();
  return {
    kindsInUse: kinds.map(({ kind }) => kind),
    groups: await assignmentsOf(db, caller.id),
    taughtStudentIds: students.map(({ studentId }) => studentId),
  };
}
