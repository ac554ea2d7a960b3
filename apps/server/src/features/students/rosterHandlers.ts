import { BEGINNING, rosterEditingEndpoints } from '@pesantren/contract';
import type { HandlersFor } from '../../access/handlers';
import { addStudent, graduateClass, moveClass, updateStudent } from './roster';

export const rosterEditingHandlers: HandlersFor<typeof rosterEditingEndpoints> = {
  addStudent: ({ input, write }) => write((tx) => addStudent(tx, input)),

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
    const arrival = await db
      .selectFrom('enrolments')
      .select('firstDay')
      .where('studentId', '=', student.id)
      .orderBy('firstDay')
      .executeTakeFirst();
    const firstDay = arrival && arrival.firstDay !== BEGINNING ? arrival.firstDay : null;
    return { ...student, firstDay, nisn: nisn ?? '', account: account ?? null };
  },

  updateStudent: ({ input, write }) => write((tx) => updateStudent(tx, input)),

  moveClass: ({ input, write }) => write((tx) => moveClass(tx, input)),

  graduateClass: ({ input, write }) => write((tx) => graduateClass(tx, input.class)),
};
