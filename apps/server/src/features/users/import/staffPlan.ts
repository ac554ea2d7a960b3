import {
  type Assignment,
  type StaffChange,
  type StaffImport,
  staffRoles,
  subjectNames,
} from '@pesantren/contract';
import { parseRoles } from '../../../access/caller';
import { inBatches } from '../../../platform/db/batches';
import type { Db, Row } from '../../../platform/db/tables';
import type { RequestContext } from '../../../platform/services';
import { assignmentsOf, groupKey } from '../../students/history/assignments';
import { GroupDirectory } from '../../students/history/groups';
import { Remarks } from '../../students/import/remarks';
import type { ImportFile } from '../../students/import/table';
import { groupFinder } from './groupFinder';
import { isSamePerson, staffNameKey } from './staffNames';
import { type ListedPerson, listPeople } from './staffRows';

/** What one person gains. */
export interface Gain extends Omit<StaffChange, 'groups'> {
  holderId?: string;
  isNew: boolean;
  groups: Omit<Assignment, 'from'>[];
}

export const readStaff = (db: Db) =>
  db
    .selectFrom('users')
    .select(['id', 'name', 'phone', 'roles'])
    .where('roles', '<>', '[]')
    .where('phone', 'is not', null)
    .$narrowType<{ phone: string }>()
    .orderBy('name')
    .orderBy('id')
    .execute();

/** A mistyped digit would hand the roles to someone else. */
async function checkHolder(db: Db, { name, row }: ListedPerson, holder: Row<'users'>): Promise<void> {
  const student =
    holder.studentId && !holder.name
      ? await db.selectFrom('students').select('name').where('id', '=', holder.studentId).executeTakeFirst()
      : undefined;
  const other = student?.name ?? holder.name;
  if (name && other && !isSamePerson(name, other)) row.fault('phone_held', { value: name, other });
}

/** A file only adds: what it leaves out or blank stays as it is. */
async function gainOf(db: Db, person: ListedPerson, holder: Row<'users'> | undefined): Promise<Gain> {
  const roles = holder ? parseRoles(holder.roles) : [];
  const assignments = holder && roles.includes('teacher') ? await assignmentsOf(db, holder.id) : [];
  const groups = [...person.groups].flatMap(([key, { kind, name, ...listed }]) => {
    const held = assignments.find((assignment) => groupKey(assignment) === key);
    const role = listed.role ?? held?.role ?? 'teacher';
    const subjectIds = listed.subjectIds.size ? [...listed.subjectIds].sort() : (held?.subjectIds ?? []);
    const isHeld = held?.role === role && String(held.subjectIds.toSorted()) === String(subjectIds);
    return isHeld ? [] : { kind, name, role, subjectIds };
  });
  return {
    holderId: holder?.id,
    isNew: !roles.length,
    name: holder?.name || person.name,
    phone: person.phone,
    roles: staffRoles.filter((role) => person.roles.has(role) && !roles.includes(role)),
    groups,
  };
}

export async function planStaff(
  context: RequestContext,
  { tables, warnings }: ImportFile,
): Promise<{ gains: Gain[]; phones: string[]; preview: StaffImport }> {
  const { db, school } = context;
  const remarks = new Remarks(warnings);
  const people = listPeople(tables, school, groupFinder(await GroupDirectory.read(context)), remarks);
  const phones = people.map(({ phone }) => phone);
  const users = await inBatches(phones, (batch) =>
    db.selectFrom('users').selectAll().where('phone', 'in', batch).execute(),
  );
  const holders = new Map(users.map((user) => [user.phone, user]));
  const numbers = new Map((await readStaff(db)).map(({ name, phone }) => [staffNameKey(name), phone]));

  const gains: Gain[] = [];
  for (const person of people) {
    const { name, phone, row } = person;
    const holder = holders.get(phone);
    if (holder) await checkHolder(db, person, holder);
    const gain = await gainOf(db, person, holder);
    // The first admin may have no name yet, and is exported without one.
    if (!name && (gain.isNew || gain.roles.length || gain.groups.length)) row.fault('no_name');
    if (gain.isNew && !gain.roles.length && !row.isWrong) row.fault('no_role', { value: name });
    if (row.isWrong) continue;
    const other = numbers.get(staffNameKey(name));
    if (gain.isNew && other) row.warn('staff_namesake', { value: name, other });
    gains.push(gain);
  }

  const changes = gains.filter(({ roles, groups }) => roles.length || groups.length);
  const rowsOf = (areNew: boolean) =>
    changes
      .filter(({ isNew }) => isNew === areNew)
      .map(({ name, phone, roles, groups }) => ({
        name,
        phone,
        roles,
        groups: groups.map(({ subjectIds, ...group }) => ({
          ...group,
          subjects: subjectNames(school, subjectIds),
        })),
      }));
  const [newRows, changedRows] = [rowsOf(true), rowsOf(false)];
  remarks.faults.sort((a, b) => (a.sheet ?? '').localeCompare(b.sheet ?? '') || a.row - b.row);
  return {
    gains: changes,
    phones,
    preview: {
      ...remarks.summarise(tables, ({ byKind }) => Object.values(byKind)),
      added: newRows.length,
      changed: changedRows.length,
      unchanged: gains.length - changes.length,
      newRows,
      changedRows,
    },
  };
}
