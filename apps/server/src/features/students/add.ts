import { audit } from '../../platform/audit';
import type { Row } from '../../platform/db/tables';
import { Refusal } from '../../platform/errors';
import type { Work } from '../../platform/work';
import { newStudent } from './queries';

export async function addStudent(
  work: Work,
  fields: Parameters<typeof newStudent>[0],
): Promise<Row<'students'>> {
  const student = await work.db
    .insertInto('students')
    .values(newStudent(fields))
    .onConflict((conflict) => conflict.column('studentNo').doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!student) throw new Refusal('student_no_taken');
  await audit(work, { action: 'student.added', studentId: student.id });
  return student;
}
