import { enrolledStatuses, type InputOf, rosterEditingEndpoints, type Student } from '@pesantren/contract';
import type { ExpressionBuilder } from 'kysely';
import type { HandlersFor } from '../../access/handlers';
import { onDuplicate } from '../../platform/db/duplicates';
import type { Tables } from '../../platform/db/tables';
import { found, Refusal } from '../../platform/errors';
import type { Work } from '../../platform/work';
import { lockRoster, recordRosterChanges } from '../students/changes';
import { isSameGroupName, readGroupSpeller } from '../students/groupNames';
import { newStudent } from '../students/queries';

/** An import may match students by NISN alone. */
async function refuseTakenNisn({ db }: Work, nisn: string | undefined): Promise<void> {
  if (nisn && (await db.selectFrom('students').select('id').where('nisn', '=', nisn).executeTakeFirst()))
    throw new Refusal('nisn_taken');
}

async function updateStudent(work: Work, { studentId, nisn, ...fields }: InputOf<'updateStudent'>) {
  await lockRoster(work);
  const stored = await work.db
    .selectFrom('students')
    .selectAll()
    .where('id', '=', studentId)
    .executeTakeFirstOrThrow();
  const respell = await readGroupSpeller(work.db, studentId);
  const changes = { ...respell(fields), ...(nisn !== undefined && { nisn: nisn || null }) };
  const changed = (Object.keys(changes) as (keyof typeof changes)[]).filter(
    (key) => changes[key] !== stored[key],
  );
  if (!changed.length) return;
  if (changed.includes('nisn')) await refuseTakenNisn(work, nisn);

  await work.db
    .updateTable('students')
    .set(changes)
    .where('id', '=', studentId)
    .execute()
    .catch(onDuplicate('student_no_taken'));
  await recordRosterChanges(work, [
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

const enrolledIn = (name: string) => (eb: ExpressionBuilder<Tables, 'students'>) =>
  eb('class', '=', name).and('status', 'in', enrolledStatuses);

async function changeClass(
  work: Work,
  from: string,
  change: Pick<Student, 'class'> | Pick<Student, 'status'>,
) {
  const students = await work.db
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
    work,
    students.map(({ id }) => ({ ...entry, studentId: id })),
  );
  return { students: students.length };
}

export async function addStudent(work: Work, input: InputOf<'addStudent'>) {
  await lockRoster(work);
  await refuseTakenNisn(work, input.nisn);
  const respell = await readGroupSpeller(work.db);
  const student = newStudent({ ...respell(input), nisn: input.nisn || null });
  await work.db.insertInto('students').values(student).execute().catch(onDuplicate('student_no_taken'));
  await recordRosterChanges(work, [{ action: 'student.added', studentId: student.id }]);
  return student;
}

export const rosterEditingHandlers: HandlersFor<typeof rosterEditingEndpoints> = {
  addStudent: ({ input, write }) => write((work) => addStudent(work, input)),

  async getStudent({ db, student }) {
    const { nisn } = await db
      .selectFrom('students')
      .select('nisn')
      .where('id', '=', student.id)
      .executeTakeFirstOrThrow();
    const account = await db
      .selectFrom('users')
      .select(['id', 'name'])
      .where('studentId', '=', student.id)
      .executeTakeFirst();
    return { ...student, nisn: nisn ?? '', account: account ?? null };
  },

  updateStudent: ({ input, write }) => write((work) => updateStudent(work, input)),

  moveClass: ({ input: { from, to: typed, merge }, write }) =>
    write(async (work) => {
      await lockRoster(work);
      const respell = await readGroupSpeller(work.db);
      const to = isSameGroupName(from, typed) ? typed : respell({ class: typed }).class;
      // Moving VII up before VIII has left would mix two years, and nothing could part them again.
      const occupant = await work.db
        .selectFrom('students')
        .select('id')
        .where(enrolledIn(to))
        .limit(1)
        .executeTakeFirst();
      if (occupant && !merge) throw new Refusal('class_not_empty');
      return changeClass(work, from, { class: to });
    }),

  graduateClass: ({ input, write }) =>
    write((work) => changeClass(work, input.class, { status: 'graduated' })),
};
