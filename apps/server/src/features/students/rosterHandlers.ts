import { rosterEditingEndpoints } from '@pesantren/contract';
import type { HandlersFor } from '../../access/handlers';
import { Refusal } from '../../platform/errors';
import { lockRoster } from './changes';
import { isSameGroupName, readGroupSpeller } from './groupNames';
import { addStudent, changeClass, enrolledIn, updateStudent } from './roster';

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
    return { ...student, nisn: nisn ?? '', account: account ?? null };
  },

  updateStudent: ({ input, write }) => write((tx) => updateStudent(tx, input)),

  moveClass: ({ input: { from, to: typed, merge }, write }) =>
    write(async (tx) => {
      await lockRoster(tx);
      const respell = await readGroupSpeller(tx.db);
      const to = isSameGroupName(from, typed) ? typed : respell({ class: typed }).class;
      // Moving VII up before VIII has left would mix two years, and nothing could part them again.
      const occupant = await tx.db
        .selectFrom('students')
        .select('id')
        .where(enrolledIn(to))
        .limit(1)
        .executeTakeFirst();
      if (occupant && !merge) throw new Refusal('class_not_empty');
      return changeClass(tx, from, { class: to });
    }),

  graduateClass: ({ input, write }) => write((tx) => changeClass(tx, input.class, { status: 'graduated' })),
};
