import {
  type Contact,
  enrolledStatuses,
  groupKinds,
  groupNameKey,
  type InputOf,
  type Student,
} from '@pesantren/contract';
import { isDeepStrictEqual } from 'node:util';
import { type AuditEntry } from '../../platform/audit';
import { onDuplicate } from '../../platform/db/duplicates';
import { type Db } from '../../platform/db/tables';
import { found, Refusal } from '../../platform/errors';
import type { Transaction } from '../../platform/transaction';
import { lockRoster, recordRosterChanges } from './changes';
import { readContacts, storeContacts, tidyContacts } from './contacts';
import { enrolStudents } from './history/arrivals';
import { GroupDirectory } from './history/groups';
import { type Placement, placeStudents } from './history/placement';
import { renameGroup } from './history/rename';
import { refuseAlikeNumber, requireFreeNisn } from './numbers';
import { newStudent } from './queries';
import { checkBirthDate } from './records/guards';

/** Returns whether they differ from the stored ones. */
async function replaceContacts(
  { db }: Transaction,
  id: string,
  contacts: readonly Contact[],
): Promise<boolean> {
  if (isDeepStrictEqual(tidyContacts(contacts), (await readContacts(db, [id]))(id))) return false;
  await storeContacts(db, [{ id, contacts }]);
  return true;
}

export async function updateStudent(
  tx: Transaction,
  { studentId, from, firstDay, contacts, ...input }: InputOf<'updateStudent'>,
) {
  await lockRoster(tx);
  const stored = found(
    await tx.db.selectFrom('students').selectAll().where('id', '=', studentId).executeTakeFirst(),
  );
  const typed = {
    ...(await GroupDirectory.read(tx)).respell(input),
    ...(input.nisn !== undefined && { nisn: input.nisn || null }),
  };
  // The app of 0.1.0 sends its unchanged fields too. With a day, today's group may well be a change.
  const isDated = (key: string) => from !== undefined && [...groupKinds, 'status'].includes(key);
  const changes: Partial<typeof typed> = Object.fromEntries(
    Object.entries(typed).filter(
      ([key, value]) => isDated(key) || value !== stored[key as keyof typeof typed],
    ),
  );
  const { studentNo, name, nisn, gender, birthDate, ...placement } = changes;
  checkBirthDate(tx, birthDate);
  await requireFreeNisn(tx.db, nisn);
  await refuseAlikeNumber(tx.db, studentNo, studentId);
  const details = { studentNo, name, nisn, gender, birthDate };
  const filledKeys = (values: object) =>
    Object.entries(values).flatMap(([key, value]) => (value === undefined ? [] : key));
  if (filledKeys(details).length)
    await tx.db
      .updateTable('students')
      .set(details)
      .where('id', '=', studentId)
      .execute()
      .catch(onDuplicate('student_no_taken'));
  const isPlaced = (await placeStudents(tx, [{ studentId, from, firstDay, ...placement }])).length > 0;
  const fields = [
    ...filledKeys({ ...details, ...(isPlaced && { ...placement, firstDay }) }),
    ...(contacts && (await replaceContacts(tx, studentId, contacts)) ? ['contacts'] : []),
  ];
  if (!fields.length) return;
  const statuses = fields.includes('status') && { from: stored.status, to: changes.status };
  await recordRosterChanges(tx, [
    { action: 'student.changed', studentId, detail: { fields, date: from, ...statuses } },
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
  if (from === typed) throw new Refusal('same_class');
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

export async function addStudent(
  tx: Transaction,
  { contacts = [], ...input }: InputOf<'addStudent'>,
): Promise<Student> {
  await lockRoster(tx);
  await requireFreeNisn(tx.db, input.nisn);
  await refuseAlikeNumber(tx.db, input.studentNo);
  const [student] = await enrolStudents(tx, [newStudent({ ...input, nisn: input.nisn || null })]).catch(
    onDuplicate('student_no_taken'),
  );
  await storeContacts(tx.db, [{ id: found(student).id, contacts }]);
  await recordRosterChanges(tx, [{ action: 'student.added', studentId: found(student).id }]);
  return found(student);
}
