import { enrolledStatuses } from '@pesantren/contract';
import { sql } from 'kysely';
import type { Db } from '../../platform/db/tables';
import { matchesStudent } from './queries';

export interface StudentSelection {
  studentId?: string;
  class?: string;
  /** Part of a name or number. */
  search?: string;
  withoutGuardian?: boolean;
}

export const guardianCount = sql<number>`(select count(*) from "guardianLinks" l where l."studentId" = students.id)`;

/** Enrolled students. One who has left is found only by id or by a search. */
export function selectedStudents(db: Db, only: StudentSelection) {
  let query = db.selectFrom('students');
  if (only.studentId) query = query.where('students.id', '=', only.studentId);
  else if (only.search) query = query.where(matchesStudent(only.search));
  else query = query.where('students.status', 'in', enrolledStatuses);
  if (only.class !== undefined) query = query.where('students.class', '=', only.class);
  return only.withoutGuardian ? query.where(guardianCount, '=', 0) : query;
}
