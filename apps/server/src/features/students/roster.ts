import { enrolledStatuses, groupNameKey, type InputOf, type Student } from '@pesantren/contract';
import { type AuditEntry } from '../../platform/audit';
import { onDuplicate } from '../../platform/db/duplicates';
import { type Db } from '../../platform/db/tables';
import { found, Refusal } from '../../platform/errors';
import type { Transaction } from '../../platform/transaction';
import { lockRoster, recordRosterChanges } from './changes';
import { enrolStudents } from './history/arrivals';
import { GroupDirectory } from './history/groups';
import { type Placement, placeStudents } from './history/placement';
import { renameGroup } from './history/rename';
import { newStudent } from './queries';

/** An import may match students by NISN alone. */
async function refuseTakenNisn({ db }: Transaction, nisn?: string | null): Promise<void> {
  if (nisn && (await db.selectFrom('students').select('id').where('nisn', '=', nisn).executeTakeFirst()))
    throw new Refusal('nisn_taken');
}

export async function updateStudent(
  tx: Transaction,
  { studentId, from, firstDay, ...input }: InputOf<'updateStudent'>,
) {
  await lockRoster(tx);
  const stored = await tx.db
    .selectFrom('students')
    .selectAll()
    .where('id', '=', studentId)
    .executeTakeFirstOrThrow();
  const typed = {
    ...(await GroupDirectory.read(tx)).respell(input),
    ...(input.nisn !== undefined && { nisn: input.nisn || null }),
  };
  // A form sends its unchanged fields too, and those must not be dated anew.
  const changes: Partial<typeof typed> = Object.fromEntries(
    Object.entries(typed).filter(([key, value]) => value !== stored[key as keyof typeof typed]),
  );
  const { studentNo, name, nisn, ...placement } = changes;
  await refuseTakenNisn(tx, nisn);
  const identity = { studentNo, name, nisn };
  if (Object.values(identity).some((value) => value !== undefined))
    await tx.db
      .updateTable('students')
      .set(identity)
      .where('id', '=', studentId)
      .execute()
      .catch(onDuplicate('student_no_taken'));
  const placed = await placeStudents(tx, [{ studentId, from, firstDay, ...placement }]);
  const fields = [...Object.keys(changes), ...(firstDay && placed.length ? ['firstDay'] : [])];
  if (!fields.length) return;
  await recordRosterChanges(tx, [
    {
      action: 'student.changed',
      studentId,
      detail: { fields, date: from, ...(changes.status && { from: stored.status, to: changes.status }) },
    },
  ]);
}

const enrolledIn = (db: Db, className: string) =>
  db
    .selectFrom('students')
    .select('id')
    .where('class', '=', className)
    .where('status', 'in', enrolledStatuses)
    .execute();

async function placeClass(
  tx: Transaction,
  name: string,
  change: Omit<Placement, 'studentId'>,
  entry: AuditEntry,
) {
  const students = await enrolledIn(tx.db, name);
  found(students[0]);
  await placeStudents(
    tx,
    students.map(({ id }) => ({ studentId: id, ...change })),
  );
  await recordRosterChanges(
    tx,
    students.map(({ id }) => ({ ...entry, studentId: id })),
  );
  return { students: students.length };
}

export async function moveClass(tx: Transaction, { from, to: typed, merge }: InputOf<'moveClass'>) {
  if (groupNameKey(from) === groupNameKey(typed))
    return { students: await renameGroup(tx, { kind: 'class', name: from }, typed) };
  await lockRoster(tx);
  const to = (await GroupDirectory.read(tx)).respell({ class: typed }).class;
  // Moving VII up before VIII has left would mix two years.
  if (!merge && (await enrolledIn(tx.db, to)).length) throw new Refusal('class_not_empty');
  return placeClass(tx, from, { class: to }, { action: 'student.moved', detail: { from, to } });
}

export async function graduateClass(tx: Transaction, name: string) {
  await lockRoster(tx);
  return placeClass(tx, name, { status: 'graduated' }, { action: 'student.graduated' });
}

export async function addStudent(tx: Transaction, input: InputOf<'addStudent'>): Promise<Student> {
  await lockRoster(tx);
  await refuseTakenNisn(tx, input.nisn);
  const [student] = await enrolStudents(tx, [newStudent({ ...input, nisn: input.nisn || null })]).catch(
    onDuplicate('student_no_taken'),
  );
  await recordRosterChanges(tx, [{ action: 'student.added', studentId: found(student).id }]);
  return found(student);
}
