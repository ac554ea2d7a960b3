import { rosterEditingEndpoints } from '@pesantren/contract';
import type { HandlersFor } from '../../access/handlers';
import { removeStudent } from './removal';
import { checkBirthDate } from './records/guards';
import { addStudent, graduateClass, moveClass, updateStudent } from './roster';
import { readRosterEntry } from './rosterEntry';

export const rosterEditingHandlers: HandlersFor<typeof rosterEditingEndpoints> = {
  addStudent: ({ input, write }) =>
    write((tx) => {
      checkBirthDate(tx, input.birthDate);
      return addStudent(tx, input);
    }),

  getStudent: (call) => readRosterEntry(call, call.student),

  removeStudent: ({ student, write }) => write((tx) => removeStudent(tx, student.id)),

  updateStudent: ({ input, write }) => write((tx) => updateStudent(tx, input)),

  moveClass: ({ input, write }) => write((tx) => moveClass(tx, input)),

  graduateClass: ({ input, write }) => write((tx) => graduateClass(tx, input.class)),
};
