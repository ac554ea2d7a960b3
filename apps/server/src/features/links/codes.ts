import {
  DAY_MS,
  formatLinkCode,
  later,
  LINK_CODE_LENGTH,
  LINK_CODE_VALID_DAYS,
  type Student,
} from '@pesantren/contract';
import { audit } from '../../platform/audit';
import { readableCode } from '../../platform/ids';
import type { Transaction } from '../../platform/transaction';
import { lockStudents } from '../students/records/changes';
import { forgiveStudent } from './blocks';
import { byClass, selectedStudents, type StudentSelection } from '../students/selection';

export interface IssuedCode extends Pick<Student, 'id' | 'studentNo' | 'name' | 'class'> {
  /** As printed: `K7MP-4XRA`. */
  code: string;
  expiresAt: string;
}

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

/** The codes of one student, one class or the school. A valid code stays as it is; a missing or expired one is issued. */
export async function ensureCodes(tx: Transaction, only: StudentSelection): Promise<IssuedCode[]> {
  const query = selectedStudents(tx.db, only)
    .select(['id', 'studentNo', 'name', 'class', 'linkCode', 'linkCodeExpiresAt'])
    .orderBy('studentNo');
  await lockStudents(
    tx,
    (await query.execute()).map(({ id }) => id),
  );

  const codes: IssuedCode[] = [];
  for (const { linkCode, linkCodeExpiresAt, ...student } of await query.execute()) {
    const valid =
      linkCode && linkCodeExpiresAt && linkCodeExpiresAt > tx.now
        ? { linkCode, linkCodeExpiresAt }
        : await reissueCode(tx, student.id);
    codes.push({ ...student, code: formatLinkCode(valid.linkCode), expiresAt: valid.linkCodeExpiresAt });
  }
  return codes.sort(byClass);
}
