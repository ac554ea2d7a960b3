import { compareGroupNames, enrolledStatuses } from '@pesantren/contract';
import { sql, type SqlBool } from 'kysely';
import { inTerm, lastGroup, overlaps, type When } from '../../access/teaching';
import type { Db } from '../../platform/db/tables';
import { type RequestContext } from '../../platform/services';
import { isInGroup } from './members';
import { matchesStudent } from './queries';
import { scoresGiven } from './records/assessed';

export interface StudentSelection {
  studentId?: string;
  class?: string;
  /** Part of a name or number. */
  search?: string;
  withoutGuardian?: boolean;
}

export const guardianCount = sql<number>`(select count(*) from "guardianLinks" l where l."studentId" = students.id)`;

/** Students who are enrolled or about to arrive. One who has left is found only by id or by a search. */
export function selectedStudents(db: Db, only: StudentSelection) {
  let query = db.selectFrom('students');
  if (only.studentId) query = query.where('students.id', '=', only.studentId);
  else if (only.search) query = query.where(matchesStudent(only.search));
  else query = query.where('students.status', 'in', [...enrolledStatuses, 'incoming']);
  if (only.class !== undefined) query = query.where('students.class', '=', only.class);
  return only.withoutGuardian ? query.where(guardianCount, '=', 0) : query;
}

/** A condition on the `students` table: enrolled on a day of the period. */
export const wasEnrolled = (period: When) =>
  sql<SqlBool>`exists (select 1 from enrolments e where e."studentId" = students.id
    and e.status in (${sql.join(enrolledStatuses.map(sql.lit))}) and ${overlaps('e', period)})`;

/** The students of a term, leavers included, with `class` meaning the term's. A search finds any student. */
export function termStudents(
  context: RequestContext,
  { term, search, class: name }: Pick<StudentSelection, 'class' | 'search'> & { term: string },
) {
  const when = inTerm(context, term);
  const query = context.db
    .selectFrom('students')
    .$if(Boolean(search), (all) => all.where(matchesStudent(search ?? '')));
  if (name) return query.where(isInGroup({ kind: 'class', name }, when));
  if (search) return query;
  // Next year's intake may have arrived early. Grades count, since they can be brought from another school.
  const isOfLaterYear = sql<SqlBool>`${lastGroup('name', 'class', when)} = '' and ${lastGroup('name', 'class', { ...when, year: undefined })} <> ''`;
  return query.where(sql<SqlBool>`((${wasEnrolled(when)} and not (${isOfLaterYear}))
    or ${scoresGiven({ term })})`);
}

export const byClass = (a: { class: string }, b: { class: string }): number =>
  compareGroupNames(a.class, b.class);
