import type { Student } from '@pesantren/contract';
import { sql } from 'kysely';
import type { Caller } from '../../access/caller';
import { studentColumns } from '../../access/students';
import { contains } from '../../platform/db/search';
import type { Db } from '../../platform/db/tables';
import { newId } from '../../platform/ids';
import { type NewStudent } from './history/arrivals';

export const newStudent = (
  fields: Pick<Student, 'studentNo' | 'name'> & Partial<NewStudent>,
): NewStudent => ({
  id: newId(),
  nisn: null,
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
