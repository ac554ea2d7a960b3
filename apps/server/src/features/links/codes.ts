import {
  DAY_MS,
  formatLinkCode,
  later,
  LINK_CODE_LENGTH,
  LINK_CODE_VALID_DAYS,
  SENT_LINK_VALID_DAYS,
  type Student,
} from '@pesantren/contract';
import { sql } from 'kysely';
import { audit } from '../../platform/audit';
import { inBatches } from '../../platform/db/batches';
import type { Row } from '../../platform/db/tables';
import { found } from '../../platform/errors';
import { readableCode } from '../../platform/ids';
import type { RequestContext } from '../../platform/services';
import type { Transaction } from '../../platform/transaction';
import { lockStudents } from '../students/records/changes';
import { forgiveStudents } from './blocks';
import { byClass, selectedStudents, type StudentSelection } from '../students/selection';

export interface IssuedCode extends Pick<Student, 'id' | 'studentNo' | 'name' | 'class'> {
  /** As printed: `K7MP-4XRA`. */
  code: string;
  expiresAt: string;
}

export const validCode = (
  { now }: RequestContext,
  { linkCode, linkCodeExpiresAt }: Pick<Row<'students'>, 'linkCode' | 'linkCodeExpiresAt'>,
) => (linkCode && linkCodeExpiresAt && linkCodeExpiresAt > now ? { linkCode, linkCodeExpiresAt } : undefined);

/** Gives each student a new code, which kills the old one, and with it the guesses at it. */
async function reissueCodes(tx: Transaction, studentIds: readonly string[]) {
  const linkCodeExpiresAt = later(tx.now, LINK_CODE_VALID_DAYS * DAY_MS);
  const students = await inBatches(studentIds, (ids) => {
    const cases = ids.map((id) => sql`when ${id} then ${readableCode(LINK_CODE_LENGTH)}`);
    return tx.db
      .updateTable('students')
      .set({ linkCode: sql`case id ${sql.join(cases, sql` `)} end`, linkCodeExpiresAt })
      .where('id', 'in', ids)
      .returning(['id', 'studentNo', 'linkCode', 'linkCodeExpiresAt'])
      .$narrowType<{ linkCode: string; linkCodeExpiresAt: string }>()
      .execute();
  });
  await forgiveStudents(tx, students);
  await audit(
    tx,
    studentIds.map((studentId) => ({ action: 'link.code_issued', studentId })),
  );
  return new Map(students.map((student) => [student.id, student]));
}

export const reissueCode = async (tx: Transaction, studentId: string) =>
  found((await reissueCodes(tx, [studentId])).get(studentId));

/** A valid code stays as it is; a missing or expired one is issued. */
async function codesOf(tx: Transaction, studentIds: readonly string[]): Promise<IssuedCode[]> {
  await lockStudents(tx, studentIds);
  const students = await inBatches(studentIds, (ids) =>
    tx.db
      .selectFrom('students')
      .select(['id', 'studentNo', 'name', 'class', 'linkCode', 'linkCodeExpiresAt'])
      .where('id', 'in', ids)
      .orderBy('studentNo')
      .execute(),
  );
  const issued = await reissueCodes(
    tx,
    students.flatMap((student) => (validCode(tx, student) ? [] : student.id)),
  );
  return students.map(({ linkCode, linkCodeExpiresAt, ...student }) => {
    const valid = found(issued.get(student.id) ?? validCode(tx, { linkCode, linkCodeExpiresAt }));
    return { ...student, code: formatLinkCode(valid.linkCode), expiresAt: valid.linkCodeExpiresAt };
  });
}

/** The codes of one student, one class or the school. */
export async function ensureCodes(tx: Transaction, only: StudentSelection): Promise<IssuedCode[]> {
  const students = await selectedStudents(tx.db, only).select('id').orderBy('studentNo').execute();
  return (
    await codesOf(
      tx,
      students.map(({ id }) => id),
    )
  ).sort(byClass);
}

/** For a link that is about to be sent. A code near its end is prolonged, since a new one would kill the slips. */
export async function codesToSend(tx: Transaction, studentIds: readonly string[]): Promise<IssuedCode[]> {
  const codes = await codesOf(tx, studentIds);
  const linkCodeExpiresAt = later(tx.now, SENT_LINK_VALID_DAYS * DAY_MS);
  const ending = codes.filter(({ expiresAt }) => expiresAt < linkCodeExpiresAt);
  await inBatches(
    ending.map(({ id }) => id),
    (ids) => tx.db.updateTable('students').set({ linkCodeExpiresAt }).where('id', 'in', ids).execute(),
  );
  for (const code of ending) code.expiresAt = linkCodeExpiresAt;
  return codes;
}
