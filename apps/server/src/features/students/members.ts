import { enrolledStatuses, type Group, type Me, type StudentPermission } from '@pesantren/contract';
import { permittedStudents, studentColumns, type Viewer } from '../../access/students';

/** The group's enrolled students over whom the caller has the permission. */
export const selectMembers = (viewer: Viewer, { kind, name }: Group, permission: StudentPermission) =>
  viewer.db
    .selectFrom('students')
    .where(`students.${kind}`, '=', name)
    .where('students.status', 'in', enrolledStatuses)
    .where(permittedStudents(viewer, permission));

/** A group's students by name, and a subquery for their ids. */
export async function readMembers(viewer: Viewer, group: Group, permission: StudentPermission) {
  const members = selectMembers(viewer, group, permission);
  return {
    students: await members.select(studentColumns).orderBy('name').orderBy('id').execute(),
    ids: members.select('students.id'),
  };
}

export const studentCaption = ['students.name as studentName', 'students.class as studentClass'] as const;

export async function teachingOf(viewer: Viewer): Promise<Pick<Me, 'groups' | 'taughtStudentIds'>> {
  const { db, caller } = viewer;
  if (!caller.roles.includes('teacher')) return { groups: [], taughtStudentIds: [] };
  const students = await db
    .selectFrom('students')
    .select('id')
    .where(permittedStudents(viewer, 'directory', ['teacher']))
    .orderBy('id')
    .execute();
  return {
    groups: await db
      .selectFrom('assignments')
      .select(['kind', 'name'])
      .where('userId', '=', caller.id)
      .execute(),
    taughtStudentIds: students.map(({ id }) => id),
  };
}
