import { enrolledStatuses, type InputOf, type Student } from '@pesantren/contract';
import type { ExpressionBuilder } from 'kysely';
import { onDuplicate } from '../../platform/db/duplicates';
import type { Tables } from '../../platform/db/tables';
import { found, Refusal } from '../../platform/errors';
import type { Transaction } from '../../platform/transaction';
import { lockRoster, recordRosterChanges } from './changes';
import { readGroupSpeller } from './groupNames';
import { newStudent } from './queries';

/** An import may match students by NISN alone. */
async function refuseTakenNisn({ db }: Transaction, nisn: string | undefined): Promise<void> {
  if (nisn && (await db.selectFrom('students').select('id').where('nisn', '=', nisn).executeTakeFirst()))
    throw new Refusal('nisn_taken');
}

export async function updateStudent(
  tx: Transaction,
  { studentId, nisn, ...fields }: InputOf<'updateStudent'>,
) {
  await lockRoster(tx);
  const stored = await tx.db
    .selectFrom('students')
    .selectAll()
    .where('id', '=', studentId)
    .executeTakeFirstOrThrow();
  const respell = await readGroupSpeller(tx.db, studentId);
  const changes = { ...respell(fields), ...(nisn !== undefined && { nisn: nisn || null }) };
  const changed = (Object.keys(changes) as (keyof typeof changes)[]).filter(
    (key) => changes[key] !== stored[key],
  );
  if (!changed.length) return;
  if (changed.includes('nisn')) await refuseTakenNisn(tx, nisn);

  await tx.db
    .updateTable('students')
    .set(changes)
    .where('id', '=', studentId)
    .execute()
    .catch(onDuplicate('student_no_taken'));
  await recordRosterChanges(tx, [
    {
      action: 'student.changed',
      studentId,
      detail: {
        fields: changed,
        ...(changed.includes('status') && { from: stored.status, to: changes.status }),
      },
    },
  ]);
}

export const enrolledIn = (name: string) => (eb: ExpressionBuilder<Tables, 'students'>) =>
  eb('class', '=', name).and('status', 'in', enrolledStatuses);

export async function changeClass(
  tx: Transaction,
  from: string,
  change: Pick<Student, 'class'> | Pick<Student, 'status'>,
) {
  const students = await tx.db
    .updateTable('students')
    .set(change)
    .where(enrolledIn(from))
    .returning('id')
    .execute();
  found(students[0]);
  const entry =
    'class' in change
      ? { action: 'student.moved', detail: { from, to: change.class } }
      : { action: 'student.graduated' };
  await recordRosterChanges(
    tx,
    students.map(({ id }) => ({ ...entry, studentId: id })),
  );
  return { students: students.length };
}

export async function addStudent(tx: Transaction, input: InputOf<'addStudent'>) {
  await lockRoster(tx);
  await refuseTakenNisn(tx, input.nisn);
  const respell = await readGroupSpeller(tx.db);
  const student = newStudent({ ...respell(input), nisn: input.nisn || null });
  await tx.db.insertInto('students').values(student).execute().catch(onDuplicate('student_no_taken'));
  await recordRosterChanges(tx, [{ action: 'student.added', studentId: student.id }]);
  return student;
}
