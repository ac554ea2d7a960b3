import {
  DAY_MS,
  formatLinkCode,
  later,
  LINK_CODE_LENGTH,
  LINK_CODE_VALID_DAYS,
  SENT_LINK_VALID_DAYS,
  type Student,
} from '@pesantren/contract';
import { audit } from '../../platform/audit';
import { inBatches } from '../../platform/db/batches';
import type { Row } from '../../platform/db/tables';
import { readableCode } from '../../platform/ids';
import type { RequestContext } from '../../platform/services';
import type { Transaction } from '../../platform/transaction';
import { lockStudents } from '../students/records/changes';
import { forgiveStudent } from './blocks';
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

/** Gives the student a new code, which kills the old one, and with it the guesses at it. */
export async function reissueCode(tx: Transaction, studentId: string) {
  const issued = {
    linkCode: readableCode(LINK_CODE_LENGTH),
    linkCodeExpiresAt: later(tx.now, LINK_CODE_VALID_DAYS * DAY_MS),
  };
  const student = await tx.db
    .updateTable('students')
    .set(issued)
    .where('id', '=', studentId)
    .returning(['id', 'studentNo'])
    .executeTakeFirstOrThrow();
  await forgiveStudent(tx, student);
  await audit(tx, { action: 'link.code_issued', studentId });
  return issued;
}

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
  const codes: IssuedCode[] = [];
  for (const { linkCode, linkCodeExpiresAt, ...student } of students) {
    const valid = validCode(tx, { linkCode, linkCodeExpiresAt }) ?? (await reissueCode(tx, student.id));
    codes.push({ ...student, code: formatLinkCode(valid.linkCode), expiresAt: valid.linkCodeExpiresAt });
  }
  return codes;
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
