import {
  type AssignmentRole,
  findSubject,
  type Group,
  limits,
  nameWithKind,
  type SchoolSettings,
  type StaffRole,
  staffRoles,
  taughtKinds,
} from '@pesantren/contract';
import { groupKey } from '../../students/history/assignments';
import type { Remarks } from '../../students/import/remarks';
import { phoneIn } from '../../students/import/rosterValues';
import { RowReader } from '../../students/import/rowReader';
import { type Column, missingColumn, type Table } from '../../students/import/table';
import { readLines, readList } from './cellLists';
import { roleNamed, roleWords } from './layout';
import { isSamePerson } from './staffNames';

const MOST_PEOPLE = 2_000;

export interface ListedGroup extends Group {
  /** Left out by a file that has no column of groups led. */
  role?: AssignmentRole;
  subjectIds: Set<string>;
}

/** What all of one person's rows say. */
export interface ListedPerson {
  name: string;
  phone: string;
  /** Their first. */
  row: RowReader;
  roles: Set<StaffRole>;
  groups: Map<string, ListedGroup>;
}

type GroupFinder = (typed: string) => Group[];

const listIn = (row: RowReader, column: Column | undefined) =>
  row.text(column, limits.textLength).slice(0, limits.textLength);

function rolesIn(row: RowReader): StaffRole[] {
  const { items, unknown } = readList(listIn(row, row.table.byKind.roles), roleNamed);
  const other = staffRoles.map((role) => roleWords[role][0]).join(', ');
  for (const value of unknown) row.fault('bad_role', { value, other });
  return items;
}

function groupsIn(row: RowReader, column: Column | undefined, findGroups: GroupFinder): Group[] {
  const { items, unknown } = readLines(listIn(row, column), (typed) => {
    const [group, ...rivals] = findGroups(typed);
    return group && { typed, group, rivals };
  });
  for (const value of unknown) row.fault('unknown_group', { column: column?.heading, value });
  return items.map(({ typed, group, rivals }) => {
    const other = [group, ...rivals].map((choice) => nameWithKind(choice)).join(', ');
    if (rivals.length) row.fault('ambiguous_group', { value: typed, other });
    return group;
  });
}

function assignmentsIn(row: RowReader, school: SchoolSettings, findGroups: GroupFinder): ListedGroup[] {
  const { led, taught, subject } = row.table.byKind;
  const groups = [
    ...groupsIn(row, led, findGroups).map((group) => ({ ...group, role: 'lead' as const })),
    ...groupsIn(row, taught, findGroups).map((group) => ({ ...group, role: led && ('teacher' as const) })),
  ];
  const value = listIn(row, subject);
  if (!groups.some(({ kind }) => taughtKinds.includes(kind))) {
    if (value && !row.isWrong) row.warn('subjects_unused', { value });
    return groups.map((group) => ({ ...group, subjectIds: new Set() }));
  }
  const { items, unknown } = readLines(value, (typed) => findSubject(school, typed)?.id);
  for (const name of unknown) row.fault('unknown_subject', { value: name });
  return groups.map((group) => ({
    ...group,
    subjectIds: new Set(taughtKinds.includes(group.kind) ? items : []),
  }));
}

/** A row without a number goes on with the person above, as under a merged cell, but gives them no further role. */
function personIn(
  row: RowReader,
  roles: readonly StaffRole[],
  people: Map<string, ListedPerson>,
  above: ListedPerson | undefined,
): ListedPerson | undefined {
  const { key, byKind } = row.table;
  const [name, typed] = [row.text(byKind.name), row.identifier(key)];
  if (!typed) {
    const goesOn = name
      ? above && isSamePerson(name, above.name)
      : roles.every((role) => role === 'teacher' || above?.roles.has(role));
    return (goesOn && above) || row.fault('no_phone');
  }
  const phone = phoneIn(typed);
  if (!phone) return row.isWrong ? undefined : row.fault('bad_phone', { column: key.heading, value: typed });
  const listed = people.get(phone);
  if (listed && name && !isSamePerson(name, listed.name))
    return row.fault('phone_held', { value: name, other: listed.name });
  if (listed) return listed;
  if (people.size === MOST_PEOPLE) return row.fault('too_many_staff', { other: String(MOST_PEOPLE) });
  const person: ListedPerson = { name, phone, row, roles: new Set(), groups: new Map() };
  people.set(phone, person);
  return person;
}

function addGroup({ roles, groups }: ListedPerson, group: ListedGroup): void {
  const earlier = groups.get(groupKey(group));
  roles.add('teacher');
  groups.set(groupKey(group), {
    ...group,
    role: earlier?.role === 'lead' ? 'lead' : group.role,
    subjectIds: new Set([...(earlier?.subjectIds ?? []), ...group.subjectIds]),
  });
}

/** Gathers a file's rows into people, by phone number. */
export function listPeople(
  tables: readonly Table[],
  school: SchoolSettings,
  findGroups: GroupFinder,
  remarks: Remarks,
): ListedPerson[] {
  const people = new Map<string, ListedPerson>();
  for (const table of tables) {
    if (!table.byKind.name) throw missingColumn('name', table.sheet);
    let person: ListedPerson | undefined;
    for (const cells of table.rows) {
      const row = new RowReader(table, cells, remarks);
      if (!Object.values(table.byKind).some((column) => row.raw(column))) continue;
      const roles = rolesIn(row);
      person = personIn(row, roles, people, person);
      const groups = assignmentsIn(row, school, findGroups);
      if (!person) continue;
      for (const role of roles) person.roles.add(role);
      for (const group of groups) addGroup(person, group);
    }
  }
  return [...people.values()];
}
