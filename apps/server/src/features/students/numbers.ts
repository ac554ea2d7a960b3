import { sql } from 'kysely';
import type { Db } from '../../platform/db/tables';
import { invalidField, Refusal } from '../../platform/errors';

export const isNisn = (value: string): boolean => /^\d{10}$/.test(value);

/** For a new or changed one only: what an earlier release stored must not bar other edits. */
export async function requireFreeNisn(db: Db, nisn?: string | null): Promise<void> {
  if (!nisn) return;
  if (!isNisn(nisn)) throw invalidField('nisn', 'digits', 10);
  // An import may match students by NISN alone.
  if (await db.selectFrom('students').select('id').where('nisn', '=', nisn).executeTakeFirst())
    throw new Refusal('nisn_taken');
}

/** A spreadsheet drops leading zeros, after which `0026001` and `26001` can't be told apart. */
export async function refuseAlikeNumber(db: Db, studentNo?: string, ownId = ''): Promise<void> {
  if (!studentNo) return;
  const alike = await db
    .selectFrom('students')
    .select('studentNo')
    .where(sql`ltrim("studentNo", '0')`, '=', studentNo.replace(/^0+/, ''))
    .where('studentNo', '<>', studentNo)
    .where('id', '<>', ownId)
    .executeTakeFirst();
  if (alike)
    throw new Refusal('student_no_taken', {
      cause: 'student_no_alike',
      other: alike.studentNo,
      message: `Another student has the number ${alike.studentNo}, which differs only in leading zeros.`,
    });
}
