import { FOREVER, type Student, termDates, termIn } from '@pesantren/contract';
import { sql, type SqlBool } from 'kysely';
import type { Caller } from '../../access/caller';
import { studentColumns } from '../../access/students';
import { contains } from '../../platform/db/search';
import type { Db } from '../../platform/db/tables';
import { newId } from '../../platform/ids';
import type { RequestContext } from '../../platform/services';
import { type NewStudent } from './history/arrivals';
import { dayAfter } from './history/spans';

export const newStudent = (
  fields: Pick<Student, 'studentNo' | 'name'> & Partial<NewStudent>,
): NewStudent => ({
  id: newId(),
  nisn: null,
  gender: '',
  birthDate: '',
  class: '',
  dorm: '',
  halaqah: '',
  diniyah: '',
  room: '',
  status: 'active',
  linkCode: null,
  linkCodeExpiresAt: null,
  version: 1,
  ...fields,
});

export async function ownStudents(db: Db, user: Pick<Caller, 'id' | 'studentId'>): Promise<Student[]> {
  const students = db.selectFrom('students').select(studentColumns);
  const self = user.studentId ? await students.where('id', '=', user.studentId).execute() : [];
  const children = await students
    .innerJoin('guardianLinks', 'guardianLinks.studentId', 'students.id')
    .where('userId', '=', user.id)
    .orderBy('guardianLinks.id')
    .execute();
  return [...self, ...children];
}

export const matchesStudent = (typed: string) =>
  sql<boolean>`(${contains('students.name', typed)} or ${contains('students.studentNo', typed)})`;

/** A condition on the `students` table. A graduate goes by the year of their class, however late it was closed. */
export function leftInYear({ school, today }: RequestContext, year: number) {
  const [{ first }, { last }] = [termDates(termIn(year, 1), school), termDates(termIn(year, 2), school)];
  const graduatingYear = sql`(select m.year from memberships m
    where m."studentId" = students.id and m.kind = 'class' and e.status = 'graduated' order by m."firstDay" desc limit 1)`;
  return sql<SqlBool>`exists (select 1 from enrolments e where e."studentId" = students.id
    and e.status in ('graduated', 'withdrawn') and e."firstDay" <= ${today} and e."lastDay" = ${FOREVER}
    and coalesce(${graduatingYear} = ${year}, e."firstDay" > ${first} and e."firstDay" <= ${dayAfter(last)}))`;
}
