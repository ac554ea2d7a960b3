import { birthDateFault, isEnrolled, later, MINUTE_MS, type Student, termOf } from '@pesantren/contract';
import { sql } from 'kysely';
import { type Caller, requireAuthor } from '../../../access/caller';
import { requireAuthorOf } from '../../../access/students';
import type { Tables } from '../../../platform/db/tables';
import { found, invalidField, Refusal } from '../../../platform/errors';
import type { RequestContext } from '../../../platform/services';
import type { Transaction } from '../../../platform/transaction';
import { lockStudents } from './changes';

// A phone's clock may run a little ahead of the server's.
const CLOCK_SLACK_MS = 5 * MINUTE_MS;

export function refuseFutureDate({ today }: RequestContext, field: string, date: string): void {
  if (date > today) throw invalidField(field, 'in_future');
}

/** Only for one that was just typed: a stored one must not stand in the way of other changes. */
export function checkBirthDate({ today }: RequestContext, birthDate?: string): void {
  const fault = birthDate && birthDateFault(birthDate, today);
  if (fault) throw invalidField('birthDate', fault);
}

export function refuseFutureInstant({ now }: RequestContext, field: string, instant: string): void {
  if (instant > later(now, CLOCK_SLACK_MS)) throw invalidField(field, 'in_future');
}

export function refuseFutureTerm({ today, school }: RequestContext, term: string): void {
  if (term > termOf(today, school) && term !== school.currentTerm) throw invalidField('term', 'in_future');
}

export function requireEnrolled(student: Student): void {
  if (!isEnrolled(student))
    throw new Refusal(student.status === 'incoming' ? 'not_enrolled_then' : 'student_not_enrolled');
}

export interface RecordKey {
  id: string;
  /** Whose it is, where the record is a student's. */
  studentId?: string;
}

/** Finds a record for a correction or removal, which only its author or an admin may make. */
export async function requireOwnRecord(
  tx: Transaction,
  caller: Caller,
  table: keyof Tables,
  authorColumn: string,
  { studentId, id }: RecordKey,
): Promise<void> {
  if (studentId) await lockStudents(tx, [studentId]);
  const ofStudent = studentId ? sql`and "studentId" = ${studentId}` : sql``;
  const { rows } = await sql<{
    author: string;
  }>`select ${sql.ref(authorColumn)} as author from ${sql.table(table)} where id = ${id} ${ofStudent}`.execute(
    tx.db,
  );
  const { author } = found(rows[0]);
  if (studentId) await requireAuthorOf({ ...tx, caller }, studentId, author);
  else requireAuthor(caller, author);
}
