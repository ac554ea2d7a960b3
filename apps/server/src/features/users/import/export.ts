import { type Assignment, type AssignmentRole, distinctGroupName, subjectNames } from '@pesantren/contract';
import { parseRoles } from '../../../access/caller';
import type { FileReply } from '../../../platform/files';
import type { RequestContext } from '../../../platform/services';
import { fileName, writeSpreadsheet } from '../../../tools/spreadsheets/write';
import { assignmentsOf, groupKey } from '../../students/history/assignments';
import { GroupDirectory } from '../../students/history/groups';
import { exportHeadings, roleWords } from './layout';
import { readStaff } from './staffPlan';

/** One row for each set of subjects that a person teaches. Groups without students are left out. */
export async function staffSpreadsheet(context: RequestContext): Promise<FileReply> {
  const { db, school, today } = context;
  const groups = (await GroupDirectory.read(context)).inUse();
  const inUse = new Set(groups.map(groupKey));
  const namesOf = (assignments: Assignment[], role: AssignmentRole) =>
    assignments.flatMap((held) => (held.role === role ? distinctGroupName(held, groups) : [])).join(', ');

  const rows: string[][] = [];
  for (const { id, name, phone, ...user } of await readStaff(db)) {
    const roles = parseRoles(user.roles);
    const bySubjects = new Map<string, Assignment[]>();
    for (const held of roles.includes('teacher') ? await assignmentsOf(db, id) : []) {
      const subjects = subjectNames(school, held.subjectIds).join(', ');
      if (inUse.has(groupKey(held))) bySubjects.set(subjects, [...(bySubjects.get(subjects) ?? []), held]);
    }
    if (!bySubjects.size) bySubjects.set('', []);
    const person = [name, phone.replace(/^\+62/, '0'), roles.map((role) => roleWords[role][0]).join(', ')];
    for (const [subjects, held] of bySubjects)
      rows.push([...person, namesOf(held, 'lead'), namesOf(held, 'teacher'), subjects]);
  }
  return writeSpreadsheet(fileName('Petugas', today), exportHeadings, rows);
}
